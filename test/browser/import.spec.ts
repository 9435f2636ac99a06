import { expect, test } from '@playwright/test';
import { createNovelEpub, createZip } from '../fixtures/bookEpub';
import { createProtectedPdf } from '../fixtures/protectedPdf';
import { createScorePdf } from '../fixtures/scorePdf';
import { TEST_ORIGIN } from '../support/addresses';
import {
  expectPage,
  getButton,
  getDocumentButton,
  importFiles,
  openApp,
  selectTab,
} from '../support/appActions';
import { listStoredFiles } from '../support/browserStorage';
import { enableGestures, performGesture } from '../support/faceActions';
import { openLibraryWith, submitDialog } from '../support/libraryActions';

const EMPTY_LIBRARY_MESSAGE = 'No documents yet – import a PDF, ebook or webpage.';

test('a fresh install is empty, and its sample score turns on a wink', async ({ page }) => {
  await openApp(page);
  await expect(page.getByText(EMPTY_LIBRARY_MESSAGE)).toBeVisible();
  expect(await listStoredFiles(page, 'documents')).toEqual([]);

  await getButton(page, 'Try the sample score').click();
  await expectPage(page, 1, 4);
  await enableGestures(page);
  await performGesture(page, 'rightWink');

  await expectPage(page, 2, 4);
});

test('an imported PDF is listed with its page count and thumbnail, and opens at page 1', async ({
  page,
}) => {
  await openLibraryWith(page, [await createScorePdf('Sonata', 10)]);

  const row = getDocumentButton(page, 'Sonata');
  await expect(page.getByRole('heading', { name: 'All Documents' })).toBeVisible();
  await expect(row).toContainText('10 pages');
  await expect(row.locator('img')).toHaveAttribute('src', /^data:image/);
  await row.click();
  await expectPage(page, 1, 10);
});

test('each bad file gets its cause, leaves no file and does not stop the others', async ({
  page,
}) => {
  const score = await createScorePdf('Sonata', 10);
  const novel = await createNovelEpub('Emma');
  const truncate = (buffer: Buffer) => buffer.subarray(0, buffer.length / 2);
  await openApp(page);

  await importFiles(page, [
    { ...score, name: 'empty.pdf', buffer: Buffer.alloc(0) },
    { ...score, name: 'cut.pdf', buffer: truncate(score.buffer) },
    { ...novel, name: 'cut.epub', buffer: truncate(novel.buffer) },
    { ...novel, name: 'letter.epub', buffer: await createZip({ 'word/document.xml': '<w/>' }) },
    { ...novel, name: 'mislabelled.pdf' },
  ]);

  await expect(getDocumentButton(page, 'Emma')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveText([
    /^This file could not be opened.*empty\.pdf: It is empty/,
    /^This file could not be opened.*cut\.pdf: It is damaged or incomplete/,
    /^This file could not be opened.*cut\.epub: It is damaged or incomplete/,
    /^This file could not be opened.*letter\.epub: It is not a PDF or an EPUB/,
  ]);
  expect(await listStoredFiles(page, 'documents')).toHaveLength(1);
  expect(await listStoredFiles(page, 'temporary')).toEqual([]);
});

test('a full disk gives a message and leaves no partial file', async ({ page, context }) => {
  const score = await createScorePdf('Sonata', 2);
  await openApp(page);
  const session = await context.newCDPSession(page);
  await session.send('Storage.overrideQuotaForOrigin', { origin: TEST_ORIGIN, quotaSize: 500_000 });

  await importFiles(page, [{ ...score, buffer: Buffer.concat([score.buffer], 1_000_000) }]);

  await expect(page.getByRole('alert')).toContainText('There is no space left on this device');
  await expect(page.getByText(EMPTY_LIBRARY_MESSAGE)).toBeVisible();
  expect(await listStoredFiles(page, 'temporary')).toEqual([]);
});

test('a file that is already in the library offers that copy', async ({ page }) => {
  const score = await createScorePdf('Sonata', 3);
  await openLibraryWith(page, [score]);

  await importFiles(page, [{ ...score, name: 'download (1).pdf' }]);
  await getButton(page, 'Open that copy').click();

  await expectPage(page, 1, 3);
  expect(await listStoredFiles(page, 'documents')).toHaveLength(1);
});

test('a protected PDF asks for its password until it is right', async ({ page }) => {
  await openApp(page);
  await importFiles(page, [await createProtectedPdf('Hire part', 'secret')]);

  await submitDialog(page, { Password: 'guess' });
  await expect(page.getByRole('alert')).toHaveText('That password is not correct.');
  await submitDialog(page, { Password: 'secret' });

  await expect(getDocumentButton(page, 'Hire part')).toContainText('2 pages');
});

test('a file dropped on another tab is imported and announced', async ({ page }) => {
  const { buffer } = await createScorePdf('Sonata', 1);
  await openApp(page);
  await selectTab(page, 'Set Lists');

  await page.evaluate(
    (bytes) => {
      const dataTransfer = new DataTransfer();
      dataTransfer.items.add(new File([Uint8Array.from(bytes)], 'Dropped.pdf'));
      document.body.dispatchEvent(new DragEvent('drop', { dataTransfer, bubbles: true }));
    },
    [...buffer],
  );

  await expect(page.getByRole('alert')).toHaveText('1 document ready in your Library.');
  await selectTab(page, 'Library');
  await expect(getDocumentButton(page, 'Dropped')).toBeVisible();
});
