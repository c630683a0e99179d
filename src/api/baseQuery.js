import { isAxiosError } from 'axios';

import { selectToken, sessionExpired } from '../store/sessionSlice';
import { buildApiError, SESSION_ENDED_ERROR } from './errors';

/**
 * Binds a request to the current session: its result is discarded if the
 * session ends first, and a 401 expires the session.
 *
 * @param {import('@reduxjs/toolkit/query').BaseQueryApi} api
 * @param {(token: string | null) => Promise<{ data?: unknown, error?: import('./errors').ApiError }>} sendRequest
 */
export async function runInSession({ dispatch, getState }, sendRequest) {
  const token = selectToken(getState());
  const result = await sendRequest(token);

  if (selectToken(getState()) !== token) {
    return { error: SESSION_ENDED_ERROR };
  }
  if (token && result.error?.status === 401) {
    dispatch(sessionExpired());
    return { error: SESSION_ENDED_ERROR };
  }
  return result;
}

/** @param {string | import('axios').AxiosRequestConfig} request A URL to GET, or `{ url, method, params, data, headers }`. */
export function axiosBaseQuery(request, api) {
  const config = typeof request === 'string' ? { url: request } : request;

  return runInSession(api, async () => {
    try {
      const response = await api.extra.apiClient.request({
        ...config,
        signal: api.signal,
      });
      return { data: response.status === 204 ? null : response.data };
    } catch (error) {
      if (!isAxiosError(error)) {
        throw error;
      }
      return { error: buildApiError(error.response) };
    }
  });
}
