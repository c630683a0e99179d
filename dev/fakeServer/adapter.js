import { AxiosError } from 'axios';

/**
 * Returns an axios adapter that sends nothing over the network.
 *
 * @param {(request: object) => object | Promise<object>} handleRequest
 *   Returns `{ status, data }`, or nothing for a network failure.
 */
export function createAdapter(handleRequest) {
  return async config => {
    const { data, validateStatus } = config;
    const request = {
      route: `${config.method.toUpperCase()} ${config.url}`,
      params: config.params,
      body: typeof data === 'string' ? JSON.parse(data) : data,
      headers: config.headers.toJSON(),
    };
    const result = await handleRequest(request);
    const response = result && { status: 200, headers: {}, config, ...result };
    if (!response || validateStatus?.(response.status) === false) {
      const message = `${request.route} failed with status ${response?.status}`;
      throw new AxiosError(message, undefined, config, request, response);
    }
    return response;
  };
}
