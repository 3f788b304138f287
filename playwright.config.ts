import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import { findChromium } from './e2e/support/findChromium';

const SERVER_COMMAND = 'cd server && exec .venv/bin/python -m tests.e2e_server';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  outputDir: path.join(__dirname, 'test-results'),
  fullyParallel: true,
  workers: Math.max(2, availableParallelism() - 1),
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  webServer: {
    command: process.env.SKIP_EXPORT ? SERVER_COMMAND : `npm run build:web && ${SERVER_COMMAND}`,
    cwd: __dirname,
    env: { WEB_DIRECTORY: path.join(__dirname, 'dist/web'), EXPO_OFFLINE: '1' },
    // Playwright stores the named groups in the environment before the workers load this file.
    wait: { stderr: /Database: (?<E2E_DATABASE_NAME>\w+).*Uvicorn running on (?<E2E_SERVER_URL>http:\S+)/s },
    timeout: 600_000,
    // Lets the server drop its database.
    gracefulShutdown: { signal: 'SIGINT', timeout: 30_000 },
  },
  use: {
    baseURL: process.env.E2E_SERVER_URL,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Europe/Istanbul',
    actionTimeout: 30_000,
    // Every test has a new browser profile, which would cache the whole app again.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // No host name resolves, so that a WhatsApp or maps link never leaves this machine.
      args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'],
    },
  },
});
