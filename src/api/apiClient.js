import axios from 'axios';

const REQUEST_TIMEOUT_MS = 15000;

export function buildAuthHeaders(token) {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

/** @param {{ apiUrl: string, getToken: () => string | null }} options */
export function createApiClient({ apiUrl, getToken }) {
  const client = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // FastAPI reads a list as `status=a&status=b`, without brackets.
    paramsSerializer: { indexes: null },
  });

  // A synchronous interceptor reads the token of the session that made the call.
  client.interceptors.request.use(
    config => {
      config.headers.set(buildAuthHeaders(getToken()));
      return config;
    },
    null,
    { synchronous: true },
  );

  return client;
}
