import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from '@playwright/test';
import { createNovelEpub } from '../fixtures/bookEpub';
import { createScorePdf } from '../fixtures/scorePdf';
import {
  expectPage,
  getDocumentButton,
  importFiles,
  openApp,
  openDocument,
} from '../support/appActions';
import { installApp, startProductionSite, type ProductionSite } from '../support/productionSite';

const UPDATED_TITLE = 'Updated app';

let site: ProductionSite;

test.beforeEach(async ({ page }) => {
  site = await startProductionSite();
  await installApp(page, site);
});

test.afterEach(() => site.stop());

async function publishUpdate(): Promise<void> {
  const replaceInFile = async (fileName: string, pattern: RegExp, replacement: string) => {
    const filePath = path.join(site.directory, fileName);
    await writeFile(filePath, (await readFile(filePath, 'utf8')).replace(pattern, replacement));
  };
  await replaceInFile('index.html', /(?<=<title>)[^<]*/, UPDATED_TITLE);
  await replaceInFile('sw.js', /(?<=url:"index\.html",revision:")\w+/, 'updated');
}

test('the app is installable', async ({ page, context }) => {
  const devTools = await context.newCDPSession(page);

  const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');

  // Playwright's browser contexts are private, and nothing can be installed from one.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
});

test('after one visit, the app starts and reads documents without the server', async ({ page }) => {
  await site.stop();

  await openApp(page, `${site.origin}/?source=home-screen`);
  await importFiles(page, [await createNovelEpub('Voyage'), await createScorePdf('Sonata', 3)]);
  await expect(getDocumentButton(page, 'Voyage')).toBeVisible();
  await openDocument(page, 'Sonata');
  await page.keyboard.press('ArrowRight');

  await expectPage(page, 2, 3);
});

test("the service worker leaves the backend's routes to the network", async ({ page }) => {
  const response = await page.goto(`${site.origin}/files`);

  expect(await response?.text()).toBe('API response');
  expect(response?.fromServiceWorker()).toBe(false);
});

test('an update waits until the app has been closed', async ({ page, context }) => {
  await importFiles(page, [await createScorePdf('Sonata', 3)]);
  await openDocument(page, 'Sonata');

  await publishUpdate();
  const registration = await page.evaluateHandle(() => navigator.serviceWorker.ready);
  // The browser merges a check into one that is already running, which may predate the release.
  const checkForUpdate = () =>
    registration.evaluate(async (value) => (await value.update()).waiting?.state);
  await expect.poll(checkForUpdate, { timeout: 70_000 }).toBe('installed');
  await page.keyboard.press('ArrowRight');
  await expectPage(page, 2, 3);

  await page.close();
  await expect(async () => {
    await using nextPage = await context.newPage();
    await nextPage.goto(site.origin);
    expect(await nextPage.title()).toBe(UPDATED_TITLE);
  }).toPass();
});
