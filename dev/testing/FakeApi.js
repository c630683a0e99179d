import axios, { AxiosError } from 'axios';

/** Answers the requests of axios clients that are created after `install()`. */
export class FakeApi {
  handlers = new Map();
  requests = [];

  install() {
    axios.defaults.adapter = config => this.handleRequest(config);
    return this;
  }

  /**
   * @param {string} route Such as 'GET /orders'.
   * @param {(request: object) => object | Promise<object>} handler
   *   Returns `{ status, data }`, or nothing for a network failure.
   */
  handle(route, handler) {
    this.handlers.set(route, handler);
    return this;
  }

  respond(route, data, status = 200) {
    return this.handle(route, () => ({ status, data }));
  }

  /** @param {{ code?: string, reason: string, fields?: object[] }} error */
  refuse(route, status, error) {
    return this.respond(route, { code: 'refused', ...error }, status);
  }

  disconnect(route) {
    return this.handle(route, () => undefined);
  }

  /** Keeps `route` pending. Returns a function that takes its `{ status, data }`. */
  hold(route) {
    let releaseResponse;
    const response = new Promise(resolve => {
      releaseResponse = resolve;
    });
    this.handle(route, () => response);
    return releaseResponse;
  }

  /** @returns {{ params?: object, body?: object, headers: object }[]} */
  getRequests(route) {
    return this.requests.filter(request => request.route === route);
  }

  /** A route without a handler is unreachable. */
  async handleRequest(config) {
    const request = {
      route: `${config.method.toUpperCase()} ${config.url}`,
      params: config.params,
      body: config.data && JSON.parse(config.data),
      headers: config.headers.toJSON(),
    };
    this.requests.push(request);

    const response = await this.handlers.get(request.route)?.(request);
    if (!response || response.status >= 300) {
      const message = `${request.route} failed with status ${response?.status}`;
      throw new AxiosError(message, undefined, config, request, response);
    }
    return { status: 200, headers: {}, config, ...response };
  }
}
