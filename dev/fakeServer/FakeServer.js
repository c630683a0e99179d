import axios from 'axios';
import { createAdapter } from './adapter';
import { createDatabase } from './database';
import { findOperation } from './operations';
import { buildResponseBody, parseRequestBody, Refusal } from './responses';
import { ACCOUNT_ROUTES } from './routes/account';
import { CATALOGUE_ROUTES } from './routes/catalogue';
import { LAB_ROUTES } from './routes/lab';
import { NEWS_ROUTES } from './routes/news';
import { ORDER_ROUTES } from './routes/orders';
import { REPORT_ROUTES } from './routes/reports';

const HANDLERS = {
  ...ACCOUNT_ROUTES,
  ...CATALOGUE_ROUTES,
  ...LAB_ROUTES,
  ...NEWS_ROUTES,
  ...ORDER_ROUTES,
  ...REPORT_ROUTES,
};

const CLIENT_ONLY_PATTERN = /\/(approve|reject|shares)$/;

function isAllowed(template, role) {
  if (template.includes(' /lab/')) {
    return role === 'lab';
  }
  return role === 'client' || !CLIENT_ONLY_PATTERN.test(template);
}

/** An in-memory server with one business, its client, a veterinarian and a lab user. */
export class FakeServer {
  usersByAuthorization = new Map();

  /** @param {{ link?: { autoShare: boolean } | null }} [options] The veterinarian's active link. */
  constructor({ link = { autoShare: false } } = {}) {
    this.database = createDatabase(link);
  }

  /** Returns the token of a new session of `user`. */
  createSession(user, token = `token-${user.id}`) {
    this.usersByAuthorization.set(`Bearer ${token}`, user);
    return token;
  }

  /** Returns an axios instance that is signed in as `user` and resolves to the response body. */
  createClient(user) {
    const client = axios.create({
      adapter: this.adapter,
      headers: { Authorization: `Bearer ${this.createSession(user)}` },
    });
    client.interceptors.response.use(response => response.data);
    return client;
  }

  adapter = createAdapter(request => this.handleRequest(request));

  /** Returns `{ status, data }`, or nothing for a route that is not implemented. */
  handleRequest(request) {
    const operation = findOperation(request.route);
    if (!HANDLERS[operation?.template]) {
      return undefined;
    }
    try {
      return this.runOperation(operation, request);
    } catch (error) {
      if (error instanceof Refusal) {
        return error.response;
      }
      throw error;
    }
  }

  runOperation(operation, { route, params = {}, body, headers }) {
    const { template, status, requestSchema, responseSchema } = operation;
    const user = this.usersByAuthorization.get(headers.Authorization);
    if (!user) {
      throw new Refusal(401, 'session_expired', 'Your session has ended.');
    }
    if (!isAllowed(template, user.role)) {
      throw new Refusal(
        403,
        'role_not_allowed',
        'Your account cannot do this.',
      );
    }
    const view = HANDLERS[template]({
      database: this.database,
      user,
      id: route.match(operation.pattern)[1],
      params,
      body: requestSchema && parseRequestBody(requestSchema, body),
    });
    const data = responseSchema
      ? buildResponseBody(responseSchema, view)
      : view;
    return { status, data };
  }
}
