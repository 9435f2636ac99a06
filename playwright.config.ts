import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './scripts/chromium';
import { TEST_APP_PATH, TEST_ORIGIN } from './test/support/addresses';

/** This list replaces the one that Playwright passes, so it repeats the entries that matter. */
const DISABLED_CHROMIUM_FEATURES = [
  // Each starts a renderer for every new browser context: a third of a short test's CPU time.
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // These contact Google.
  'AimEnabled',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
  // These interfere with automation.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'PaintHolding',
];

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
    launchOptions: getChromiumLaunchOptions([
      `--disable-features=${DISABLED_CHROMIUM_FEATURES.join()}`,
    ]),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: 'node --import tsx test/browser/serveTestApp.mts',
    // Workbox never removes its temporary files.
    env: { TMPDIR: path.resolve('build') },
    url: TEST_ORIGIN + TEST_APP_PATH,
    timeout: 300_000,
  },
});
