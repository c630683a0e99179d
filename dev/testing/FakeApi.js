import axios from 'axios';
import { createAdapter } from '../fakeServer/adapter';

/** Answers the requests of axios clients that are created after `install()`. */
export class FakeApi {
  handlers = new Map();
  requests = [];

  /** @param {import('../fakeServer/FakeServer').FakeServer} [server] Answers the routes that have no handler. */
  constructor(server) {
    this.server = server;
  }

  install() {
    axios.defaults.adapter = createAdapter(request =>
      this.handleRequest(request),
    );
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

  /** A route that neither a handler nor the server answers is unreachable. */
  handleRequest(request) {
    this.requests.push(request);
    const handler = this.handlers.get(request.route);
    return handler ? handler(request) : this.server?.handleRequest(request);
  }
}
