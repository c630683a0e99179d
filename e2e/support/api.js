import axios from 'axios';
import { verifyEmail } from './inbox';
import { API_URL } from './settings';

/**
 * Returns an axios instance whose methods resolve to the response body. They
 * reject with an Error that has `status` and `body` when the status is not 2xx.
 */
export function createApiClient(token) {
  const client = axios.create({
    baseURL: API_URL,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    paramsSerializer: { indexes: null },
    proxy: false,
    validateStatus: null,
  });
  client.interceptors.response.use(({ config, status, data }) => {
    if (status >= 300) {
      const request = `${config.method.toUpperCase()} ${config.url}`;
      const error = new Error(
        `${request} returned ${status}: ${JSON.stringify(data)}`,
      );
      throw Object.assign(error, { status, body: data });
    }
    return data;
  });
  return client;
}

export function buildAccount({ token, user }) {
  return { email: user.email, user, token, api: createApiClient(token) };
}

/** Opens a new session of an existing user. */
export async function signIn(email) {
  const { session } = await verifyEmail(email);
  if (!session) {
    throw new Error(`No user has the address ${email}.`);
  }
  return buildAccount(session);
}
