// E2E_PORT is the first of ten ports. It also selects the database and the
// output directory, so runs with different values are independent.
const path = require('node:path');
const { DATABASE_URL, ROOT_DIRECTORY } = require('../../dev/environment');

const BASE_PORT = Number(process.env.E2E_PORT ?? 5200);

const PORTS = {
  preview: BASE_PORT,
  api: BASE_PORT + 1,
  smtp: BASE_PORT + 2,
  inbox: BASE_PORT + 3,
  redis: BASE_PORT + 4,
};

function replacePath(url, pathname) {
  return Object.assign(new URL(url), { pathname }).href;
}

const APP_URL = `http://localhost:${PORTS.preview}`;
const API_URL = `http://127.0.0.1:${PORTS.api}`;
const INBOX_URL = `http://127.0.0.1:${PORTS.inbox}`;
const E2E_DATABASE_URL = replacePath(DATABASE_URL, `/zebulab_e2e_${BASE_PORT}`);
const E2E_REDIS_URL = `redis://127.0.0.1:${PORTS.redis}/0`;
const OUTPUT_DIRECTORY = path.join(
  ROOT_DIRECTORY,
  'test-results',
  String(BASE_PORT),
);

module.exports = {
  API_URL,
  APP_URL,
  E2E_DATABASE_URL,
  E2E_REDIS_URL,
  INBOX_URL,
  OUTPUT_DIRECTORY,
  PORTS,
};
