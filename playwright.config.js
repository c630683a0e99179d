const { existsSync } = require('node:fs');
const path = require('node:path');
const { defineConfig } = require('@playwright/test');
const { LAB_TIME_ZONE, exitWithError } = require('./dev/environment');
const {
  API_URL,
  APP_URL,
  OUTPUT_DIRECTORY,
} = require('./e2e/support/settings');

function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap(directory =>
    ['chromium', 'chromium-browser'].map(name => path.join(directory, name)),
  );
  return (
    process.env.CHROMIUM_PATH ??
    candidates.find(existsSync) ??
    exitWithError('Chromium is not on PATH: install it, or set CHROMIUM_PATH.')
  );
}

module.exports = defineConfig({
  testDir: 'e2e',
  outputDir: path.join(OUTPUT_DIRECTORY, 'artifacts'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  projects: [
    { name: 'journeys', testMatch: '**/*.spec.js' },
    { name: 'screenshots', testMatch: '**/*.scenes.js' },
  ],
  use: {
    baseURL: APP_URL,
    actionTimeout: 15_000,
    locale: 'en-GB',
    timezoneId: LAB_TIME_ZONE,
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--disable-quic'],
    },
  },
  webServer: {
    command: 'node e2e/support/serve.mjs',
    url: `${API_URL}/health/live`,
    timeout: 300_000,
  },
});
