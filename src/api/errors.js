/**
 * The error of every query and mutation.
 *
 * @typedef {object} ApiError
 * @property {number | null} status HTTP status; null without a usable response.
 * @property {string} code
 * @property {string} reason Sentence for the user.
 * @property {{ path: string, message: string }[]} fields Invalid fields of a 422, by dotted path.
 */

const GATEWAY_STATUSES = [502, 503, 504];
const TOO_LARGE_STATUS = 413;
const ACCESS_DENIED_STATUSES = [403, 404];

/** @type {ApiError} */
export const UNREACHABLE_ERROR = {
  status: null,
  code: 'unreachable',
  reason: 'Could not reach the lab',
  fields: [],
};

/** @type {ApiError} */
export const UNEXPECTED_ERROR = {
  status: null,
  code: 'unexpected_response',
  reason: 'Something went wrong at the lab. Please try again.',
  fields: [],
};

/** @type {ApiError} */
export const SESSION_ENDED_ERROR = {
  status: null,
  code: 'session_ended',
  reason: 'Please sign in again.',
  fields: [],
};

/** @type {ApiError} */
const TOO_LARGE_ERROR = {
  status: TOO_LARGE_STATUS,
  code: 'too_large',
  reason:
    'This is too large to send. Files can be up to 20 MB, and text up to 1 MB.',
  fields: [],
};

/**
 * @param {{ status: number, data: unknown }} [response] Undefined after a network failure or timeout.
 * @returns {ApiError}
 */
export function buildApiError(response) {
  if (!response) {
    return UNREACHABLE_ERROR;
  }
  const { status, data } = response;
  if (data?.code && data.reason) {
    const { code, reason, fields } = data;
    return { status, code, reason, fields: fields ?? [] };
  }
  // The body of a 413 is plain text.
  if (status === TOO_LARGE_STATUS) {
    return TOO_LARGE_ERROR;
  }
  return GATEWAY_STATUSES.includes(status)
    ? { ...UNREACHABLE_ERROR, status }
    : { ...UNEXPECTED_ERROR, status };
}

/**
 * RTK Query reports an exception as a `SerializedError`. The cache reset at the
 * end of a session aborts the running requests.
 *
 * @returns {ApiError}
 */
export function normalizeError(error) {
  if (error.name === 'AbortError') {
    return SESSION_ENDED_ERROR;
  }
  return error.reason ? error : UNEXPECTED_ERROR;
}

export function isUnreachable(error) {
  return error.code === UNREACHABLE_ERROR.code;
}

export function isAccessDenied(error) {
  return ACCESS_DENIED_STATUSES.includes(error.status);
}
