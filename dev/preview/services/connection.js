import axios, { AxiosError } from 'axios';

export const CONNECTION_KEY = 'preview:connection';

/** @returns {'online' | 'offline' | 'unreachable'} The panel's selection. */
export function readConnection() {
  return localStorage.getItem(CONNECTION_KEY) ?? 'online';
}

/** Makes the requests of axios clients created later fail unless the connection is 'online'. */
export function installConnectionAdapter() {
  const sendRequest = axios.getAdapter(axios.defaults.adapter);
  axios.defaults.adapter = config =>
    readConnection() === 'online'
      ? sendRequest(config)
      : Promise.reject(
          new AxiosError('Network Error', AxiosError.ERR_NETWORK, config),
        );
}
