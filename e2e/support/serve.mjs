// Playwright's web server. The API starts last, so its health check covers the app and the inbox.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { build, mergeConfig, preview } from 'vite';
import {
  PYTHON_PATH,
  SERVER_DIRECTORY,
  WORKER_ARGUMENTS,
  buildApiArguments,
  buildServerEnvironment,
  checkPythonEnvironment,
} from '../../dev/environment.js';
import { startInbox } from '../../dev/inbox/startInbox.mjs';
import { createViteConfig } from '../../dev/preview/vite.config.mjs';
import {
  E2E_DATABASE_URL,
  E2E_REDIS_URL,
  OUTPUT_DIRECTORY,
  PORTS,
} from './settings.js';

async function runProcess(command, commandArguments, options) {
  const child = spawn(command, commandArguments, {
    stdio: 'inherit',
    ...options,
  });
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) {
    process.exit(1);
  }
}

function runPython(pythonArguments) {
  return runProcess(PYTHON_PATH, pythonArguments, {
    cwd: SERVER_DIRECTORY,
    env: buildServerEnvironment({
      databaseUrl: E2E_DATABASE_URL,
      redisUrl: E2E_REDIS_URL,
      smtpPort: PORTS.smtp,
      previewPort: PORTS.preview,
    }),
  });
}

/** A private Redis keeps concurrent runs from consuming each other's tasks. */
function runRedis() {
  return runProcess('redis-server', [
    ...['--bind', '127.0.0.1', '--port', String(PORTS.redis)],
    ...['--save', '', '--loglevel', 'warning'],
  ]);
}

async function serveApp() {
  // React's development build reports warnings, which fail the tests.
  process.env.NODE_ENV = 'development';
  const config = mergeConfig(createViteConfig(PORTS, 'error'), {
    configFile: false,
    mode: 'development',
    build: { outDir: path.join(OUTPUT_DIRECTORY, 'app'), emptyOutDir: true },
  });
  await build(config);
  await preview(config);
}

async function runServer() {
  await Promise.all([
    runPython(['-m', 'prepare_database', '--recreate']),
    startInbox(PORTS),
    serveApp(),
  ]);
  await Promise.all([
    runPython(WORKER_ARGUMENTS),
    runPython([...buildApiArguments(PORTS.api), '--log-level', 'warning']),
  ]);
}

checkPythonEnvironment();
await Promise.all([runRedis(), runServer()]);
