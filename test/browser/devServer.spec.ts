import { expect, type Page } from '@playwright/test';
import type { ViteDevServer } from 'vite';
import { createBackendModulePlugin } from '../../dev/backendModulePlugin';
import { test } from '../support/webActions';

const BACKEND = { path: '/backend', libraryId: 'library', libraryKey: '0123abcd' };
const MODULE_PATH = '/@id/__x00__virtual:development-backend';

let vite: ViteDevServer;
let origin: string;

test.beforeEach(async ({ startSite }, { outputDir }) => {
  const { createServer } = await import('vite');
  vite = await createServer({
    configFile: false,
    root: outputDir,
    cacheDir: outputDir,
    plugins: [createBackendModulePlugin(BACKEND)],
    server: { middlewareMode: true, ws: false, watch: null },
    optimizeDeps: { noDiscovery: true },
  });
  ({ origin } = await startSite({ '/': '<title>App</title>', [MODULE_PATH]: vite.middlewares }));
});

test.afterEach(() => vite.close());

function importBackend(page: Page): Promise<unknown> {
  return page.evaluate(`import('${origin}${MODULE_PATH}').then(({ backend }) => backend)`);
}

test('the development app receives its library key', async ({ page }) => {
  await page.goto(origin);

  expect(await importBackend(page)).toEqual(BACKEND);
});

test('a page of another origin does not receive the development library key', async ({
  page,
  startSite,
}) => {
  await page.goto((await startSite({ '/': '<title>Other</title>' })).origin);

  await expect(importBackend(page)).rejects.toThrow('Failed to fetch');
});
