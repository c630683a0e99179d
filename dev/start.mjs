// `npm run dev`: prepares the database, then runs every process until Ctrl-C.
import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import concurrently from 'concurrently';
import {
  DATABASE_URL,
  DEV_PORTS,
  PYTHON_PATH,
  REDIS_URL,
  SERVER_DIRECTORY,
  WORKER_ARGUMENTS,
  buildApiArguments,
  buildServerEnvironment,
  checkPythonEnvironment,
  exitWithError,
} from './environment.js';

async function checkPort(name, port) {
  const server = createServer().listen(port, '127.0.0.1');
  try {
    await once(server, 'listening');
  } catch {
    exitWithError(
      `Port ${port} (${name}) is in use: stop its process, or choose another port as docs/development.md describes.`,
    );
  }
  await once(server.close(), 'close');
}

checkPythonEnvironment();
for (const [name, port] of Object.entries(DEV_PORTS)) {
  await checkPort(name, port);
}

const env = buildServerEnvironment({
  databaseUrl: DATABASE_URL,
  redisUrl: REDIS_URL,
  smtpPort: DEV_PORTS.smtp,
});
const preparation = spawnSync(PYTHON_PATH, ['-m', 'prepare_database'], {
  env,
  stdio: 'inherit',
});
if (preparation.status !== 0) {
  process.exit(1);
}

const apiArguments = buildApiArguments(DEV_PORTS.api).join(' ');
const { result } = concurrently(
  [
    {
      name: 'api',
      command: `.venv/bin/python ${apiArguments} --reload --reload-dir zebulab`,
      cwd: SERVER_DIRECTORY,
      env,
    },
    {
      name: 'worker',
      command: `.venv/bin/python ${WORKER_ARGUMENTS.join(' ')}`,
      cwd: SERVER_DIRECTORY,
      env,
    },
    { name: 'inbox', command: 'node dev/inbox/main.mjs' },
    {
      name: 'metro',
      command: `react-native start --config dev/metro.config.js --no-interactive --port ${DEV_PORTS.metro}`,
    },
    { name: 'preview', command: 'vite --config dev/preview/vite.config.mjs' },
  ],
  {
    killOthersOn: ['success', 'failure'],
    padPrefix: true,
    prefixColors: ['auto'],
  },
);
await result.catch(() => process.exit(1));
