import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './dev/chromium';

const PORT = 4173;

/** Set it to test a running dev server instead of a new production bundle. */
const serverUrl = process.env.E2E_URL;

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '**/*.spec.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '100%',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: [['list'], ['json', { outputFile: 'test-results/playwright.json' }]],
  use: {
    baseURL: serverUrl ?? `http://127.0.0.1:${PORT}`,
    launchOptions: getLaunchOptions(),
    actionTimeout: 20_000,
    viewport: { width: 375, height: 812 },
    locale: 'en-US',
    timezoneId: 'UTC',
    contextOptions: { reducedMotion: 'reduce' },
  },
  webServer: serverUrl
    ? undefined
    : {
        command: `npm run build:web && sirv dev/dist --host 127.0.0.1 --port ${PORT} --etag --quiet`,
        port: PORT,
        timeout: 600_000,
      },
});
