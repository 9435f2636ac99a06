import { expect, type Page } from '@playwright/test';
import { PEN_COLORS } from '../../src/storage/schemas/annotationTools';
import { createNovelEpub } from '../fixtures/bookEpub';
import { createScorePdf } from '../fixtures/scorePdf';
import { ApiClient, createForm } from '../server/support/ApiClient';
import { hasTestDatabase } from '../server/support/testDatabase';
import { expectNoAxeViolations } from '../support/accessibility';
import {
  closeReader,
  expectPage,
  getButton,
  getDocumentButton,
  importFiles,
  openApp,
  openDocument,
  selectTab,
  showReaderBars,
} from '../support/appActions';
import { test } from '../support/backendFixtures';
import {
  connectToCloud,
  openCloudScreen,
  restoreLatestBackup,
  submitCredentials,
} from '../support/cloudActions';
import { drawWithPen, openEditor, saveMarkings } from '../support/inkActions';
import { expectSameEdges, findColorEdges } from '../support/inkPixels';
import { getPageCanvas } from '../support/readerActions';
import { respondWith } from '../support/loopbackSite';
import { enterAddress, getWebpage } from '../support/webActions';

const BOTH_COPIES_STATUS = 'In the cloud and on this device';

test.skip(!hasTestDatabase('the Cloud screen'));

async function pressButtons(page: Page, ...names: string[]): Promise<void> {
  for (const name of names) await getButton(page, name).first().click();
}

/** Imports an ebook, and a score with ink, a bookmark, and a tune that is in a set list. */
async function buildLibrary(page: Page): Promise<void> {
  await importFiles(page, [await createNovelEpub('Novel'), await createScorePdf('Sonata', 4)]);
  await openDocument(page, 'Sonata');
  await page.getByRole('switch', { name: 'Bookmark' }).click();
  await openEditor(page);
  await drawWithPen(page, [
    [0.2, 0.3],
    [0.7, 0.6],
  ]);
  await saveMarkings(page);
  await closeReader(page);

  await pressButtons(page, 'More actions for Sonata', 'Tunes', 'Add tune');
  await page.getByRole('textbox', { name: 'Title' }).fill('Allegro');
  await page.getByLabel('First page').fill('1');
  await page.getByLabel('Last page').fill('2');
  await pressButtons(page, 'Save', 'More actions for Allegro', 'Add to set list', 'New set list');
  await page.getByRole('textbox', { name: 'Name' }).fill('Recital');
  await pressButtons(page, 'Create', 'Back');
}

test('an empty profile restores everything, even a file that was removed from the cloud', async ({
  page: oldDevice,
  browser,
  credentials,
}) => {
  await openApp(oldDevice, credentials.baseUrl);
  await buildLibrary(oldDevice);
  await connectToCloud(oldDevice, credentials);
  await oldDevice.getByRole('switch', { name: 'Back up automatically' }).click();
  await expect(oldDevice.getByText('Last backed up just now.')).toBeVisible();
  await pressButtons(oldDevice, 'Remove Sonata from the cloud', 'Remove');
  await expect(getButton(oldDevice, 'Upload Sonata')).toBeVisible();
  await oldDevice.close();

  const page = await browser.newPage();
  await openApp(page, credentials.baseUrl);
  await connectToCloud(page, credentials);
  await restoreLatestBackup(page);
  await expect(page.getByText(BOTH_COPIES_STATUS)).toBeVisible();
  await expect(page.getByText('Only on this device')).toBeVisible();

  await pressButtons(page, 'Back', 'More actions for Sonata', 'Tunes');
  await expect(getDocumentButton(page, 'Allegro')).toBeVisible();
  await pressButtons(page, 'Back');
  await openDocument(page, 'Novel');
  await closeReader(page);
  await selectTab(page, 'Set Lists');
  await getDocumentButton(page, 'Recital').click();
  await pressButtons(page, 'Play set');
  await getPageCanvas(page, 1).waitFor();
  await showReaderBars(page);
  await expect(page.getByRole('switch', { name: 'Bookmark' })).toBeChecked();
  await expect(async () => {
    const image = await getPageCanvas(page, 1).screenshot();
    expectSameEdges(await findColorEdges(image, PEN_COLORS.Red), [0.2, 0.3, 0.7, 0.6]);
  }).toPass();
  await page.close();
});

test('without a server the screen explains the set-up, and names a wrong address or key', async ({
  page,
  credentials,
}) => {
  await openApp(page, credentials.baseUrl);
  await openCloudScreen(page);
  await expect(page.getByRole('heading', { name: 'Cloud is not set up' })).toBeVisible();

  await submitCredentials(page, { ...credentials, baseUrl: `${credentials.baseUrl}/wrong` });
  await expect(page.getByRole('alert')).toContainText('Check the address');
  await submitCredentials(page, { ...credentials, libraryKey: '0123abcd' });
  await expect(page.getByRole('alert')).toContainText('does not accept this library key');
  await expectNoAxeViolations(page);
});

test('an upload that cannot reach the server finishes at the next launch', async ({
  page,
  credentials,
}) => {
  await openApp(page, credentials.baseUrl);
  await importFiles(page, [await createScorePdf('Sonata', 1)]);
  await connectToCloud(page, credentials);
  await page.route('**/files', (route) => route.abort());
  await pressButtons(page, 'Upload Sonata');
  await expect(getButton(page, 'Retry Sonata')).toBeVisible();
  await expectNoAxeViolations(page);

  await page.unrouteAll();
  await page.reload();

  await openCloudScreen(page);
  await expect(page.getByText(BOTH_COPIES_STATUS)).toBeVisible();
});

test.describe('a file that is only in the cloud', () => {
  let api: ApiClient;
  let fileId: string;

  test.beforeEach(async ({ page, credentials }) => {
    const { buffer, name } = await createScorePdf('Sonata', 3);
    api = new ApiClient(credentials.baseUrl, credentials.libraryKey);
    fileId = await api.uploadFile(createForm(new Uint8Array(buffer), name));
    await openApp(page, credentials.baseUrl);
    await connectToCloud(page, credentials);
  });

  test('can be downloaded, and stays readable when its cloud copy goes missing', async ({
    page,
  }) => {
    await pressButtons(page, 'Download Sonata');
    await expect(page.getByText(BOTH_COPIES_STATUS)).toBeVisible();

    await api.sendRequest('DELETE', `/files/${fileId}`);
    await pressButtons(page, 'Refresh', 'Back');

    await expect(page.getByText('cloud copy missing', { exact: true })).toBeVisible();
    await openDocument(page, 'Sonata');
    await expectPage(page, 1, 3);
  });

  test('is removed only after a warning', async ({ page }) => {
    await pressButtons(page, 'Remove Sonata from the cloud');
    await expect(page.getByRole('dialog')).toContainText('This may be the only copy');
    await pressButtons(page, 'Remove');

    await expect(page.getByText('No files yet')).toBeVisible();
    expect(await api.listFiles()).toEqual([]);
  });
});

test("the connected server fetches webpages, whose styles load under the server's headers", async ({
  page,
  credentials,
  startSite,
}) => {
  const site = await startSite({
    '/': '<link rel="stylesheet" href="/style.css"><h1>Lentil soup</h1>',
    '/style.css': respondWith('text/css', 'h1 { color: rgb(0, 128, 0) }'),
  });
  await openApp(page, credentials.baseUrl);
  await connectToCloud(page, credentials);
  await pressButtons(page, 'Back');

  await selectTab(page, 'Web');
  await enterAddress(page, site.origin);

  await expect(getWebpage(page).getByRole('heading')).toHaveCSS('color', 'rgb(0, 128, 0)');
});
