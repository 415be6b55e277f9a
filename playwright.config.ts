import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

import { API_PORT, PREVIEW_PORT, SERVER_LOG_PATH } from './e2e/support/environment';

function findChromium(): string {
  return (
    process.env.CHROMIUM_PATH ??
    execSync('command -v chromium || command -v chromium-browser', { encoding: 'utf8' }).trim()
  );
}

/** The tests get a database of their own, on the server that `DATABASE_URL` names. */
function getDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres:///ironweek');
  url.pathname += '_e2e';
  return url.href;
}

const REGULAR_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 360, height: 640 };

export default defineConfig({
  outputDir: 'output/playwright',
  fullyParallel: true,
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    viewport: REGULAR_PHONE,
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e' },
    { name: 'screenshots-regular', testDir: 'scripts/screenshots', use: { deviceScaleFactor: 2 } },
    {
      name: 'screenshots-small',
      testDir: 'scripts/screenshots',
      use: { deviceScaleFactor: 2, viewport: SMALL_PHONE },
    },
    { name: 'benchmark', testDir: 'scripts/benchmark', timeout: 900_000 },
  ],
  webServer: [
    {
      command: `serve --single --no-request-logging --no-clipboard --no-compression --listen ${PREVIEW_PORT} dev/dist`,
      env: { NO_UPDATE_CHECK: '1' },
      port: PREVIEW_PORT,
    },
    {
      command: `mkdir -p output && npm run -s manage -- prepare_dev_database && npm run -s manage -- runserver --noreload ${API_PORT} > ${SERVER_LOG_PATH} 2>&1`,
      env: {
        DATABASE_URL: getDatabaseUrl(),
        DJANGO_SETTINGS_MODULE: 'dev.settings',
        PYTHONUNBUFFERED: '1',
      },
      port: API_PORT,
    },
  ],
});
