const expectedFailuresByPage = new WeakMap();

/** Returns the HTTP status or 'network' for Chromium's log line of a failed request. */
function parseRequestFailure(text) {
  if (/^WebSocket connection to .* net::/.test(text)) {
    return 'network';
  }
  const match = text.match(
    /^Failed to load resource: (?:net::|.* status of (\d+))/,
  );
  return match && (match[1] ? Number(match[1]) : 'network');
}

/** Appends the uncaught exceptions and console errors of `page` to `errors`. */
export function collectPageErrors(page, errors) {
  const expectedFailures = new Set();
  expectedFailuresByPage.set(page, expectedFailures);
  page.on('pageerror', error => errors.push(error.stack || error.message));
  page.on('console', message => {
    const text = message.text();
    if (
      message.type() === 'error' &&
      !expectedFailures.has(parseRequestFailure(text))
    ) {
      errors.push(`${text} (${message.location().url})`);
    }
  });
}

/**
 * Declares that later requests of `page` may fail.
 *
 * @param {number | 'network'} failure An HTTP status, or 'network' for no response.
 */
export function expectRequestFailure(page, failure) {
  expectedFailuresByPage.get(page).add(failure);
}
