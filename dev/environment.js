const { existsSync } = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');

const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgresql://localhost:5432/zebulab_dev';
const REDIS_URL = process.env.REDIS_URL ?? 'redis://localhost:6379/0';
const LAB_TIME_ZONE = 'Europe/London';

const DEV_PORTS = {
  preview: Number(process.env.PREVIEW_PORT ?? 5173),
  api: Number(process.env.API_PORT ?? 8000),
  metro: Number(process.env.RCT_METRO_PORT ?? 8081),
  smtp: Number(process.env.SMTP_PORT ?? 2525),
  inbox: Number(process.env.INBOX_PORT ?? 2580),
};

/** Returns the environment of a local server process, migration or seed. */
function buildServerEnvironment({
  databaseUrl,
  redisUrl,
  smtpPort,
  previewPort = DEV_PORTS.preview,
}) {
  return {
    ...process.env,
    PYTHONPATH: [__dirname, SERVER_DIRECTORY].join(path.delimiter),
    PYTHONUNBUFFERED: '1',
    DATABASE_URL: databaseUrl,
    REDIS_URL: redisUrl,
    SECRET_KEY: '5d1c0b7e9a4f48c2b36e7f08d92a41c7e0b85f63a1d4479c',
    LOG_LEVEL: 'WARNING',
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(smtpPort),
    SMTP_SECURITY: 'none',
    MAIL_FROM: 'lab@example.com',
    LAB_NAME: 'Zebu Lab',
    LAB_ADDRESS: '4 Drovers Way, Hereford HR4 9XX',
    LAB_TIME_ZONE,
    PASSKEY_RP_ID: 'localhost',
    PASSKEY_EXTRA_ORIGINS: JSON.stringify([`http://localhost:${previewPort}`]),
    PASSKEY_CHALLENGES_PER_CALLER: '10000',
    CODE_REQUESTS_PER_ADDRESS: '10000',
    CODE_REQUESTS_PER_IP: '10000',
    CODE_ATTEMPTS_PER_ADDRESS: '10000',
    CODE_ATTEMPTS_PER_IP: '10000',
  };
}

/** Returns the arguments of `python` that serve the API on loopback. */
function buildApiArguments(port) {
  return [
    ...['-m', 'uvicorn', '--factory', 'zebulab.main:create_app'],
    ...['--host', '127.0.0.1', '--port', String(port)],
    // Longer than clients keep an idle connection, which avoids ECONNRESET on reuse.
    ...['--timeout-keep-alive', '75'],
  ];
}

/** Arguments of `python` that run the worker and its sweep, with the schedule in memory. */
const WORKER_ARGUMENTS = [
  ...['-m', 'celery', '--quiet', '--app', 'zebulab.worker', 'worker'],
  ...['--beat', '--scheduler', 'celery.beat:Scheduler', '--pool', 'solo'],
  ...['--without-gossip', '--without-mingle', '--without-heartbeat'],
];

function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

function checkPythonEnvironment() {
  if (!existsSync(PYTHON_PATH)) {
    exitWithError('server/.venv is missing: run `poetry -C server install`.');
  }
}

module.exports = {
  DATABASE_URL,
  DEV_PORTS,
  LAB_TIME_ZONE,
  PYTHON_PATH,
  REDIS_URL,
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
  WORKER_ARGUMENTS,
  buildApiArguments,
  buildServerEnvironment,
  checkPythonEnvironment,
  exitWithError,
};
