import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './scripts/chromium';
import { TEST_APP_PATH, TEST_ORIGIN } from './test/support/addresses';

export default defineConfig({
  projects: [
    { name: 'browser', testDir: 'test/browser', timeout: 90_000 },
    { name: 'real', testDir: 'test/real', timeout: 300_000 },
  ],
  fullyParallel: true,
  workers: Number(process.env.TEST_WORKERS ?? 2),
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its retry is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  expect: { timeout: 20_000 },
  use: {
    baseURL: TEST_ORIGIN,
    viewport: { width: 820, height: 1180 },
    launchOptions: getChromiumLaunchOptions(),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: 'tsx test/browser/serveTestApp.mts',
    url: TEST_ORIGIN + TEST_APP_PATH,
    timeout: 300_000,
  },
});
