import { randomUUID } from 'node:crypto';
import { expect, test, type Page } from '@playwright/test';
import { createProtectedPdf } from '../fixtures/protectedPdf';
import { createScorePdf } from '../fixtures/scorePdf';
import { hashContent } from '../server/support/ApiClient';
import { TEST_ORIGIN } from '../support/addresses';
import { closeReader, getButton, openDocument, type UploadFile } from '../support/appActions';
import { listStoredFiles } from '../support/browserStorage';
import { connectToCloud } from '../support/cloudActions';
import { openLibraryWith, pressDialogButton } from '../support/libraryActions';
import { expectTurns } from '../support/readerActions';

const BASE_URL = `${TEST_ORIGIN}/api`;

/** Connects to a mock of the API that lists `file`. The test answers any download itself. */
async function connectToMockCloud(page: Page, { name, buffer }: UploadFile): Promise<void> {
  const sizeBytes = buffer.length;
  const createdAt = new Date().toISOString();
  const responses = {
    '/library': { id: randomUUID(), usedBytes: sizeBytes, quotaBytes: 2 * sizeBytes },
    '/files': [{ id: randomUUID(), name, sizeBytes, sha256: hashContent(buffer), createdAt }],
    '/backups': [],
  };
  for (const [path, json] of Object.entries(responses)) {
    await page.route(BASE_URL + path, (route) => route.fulfill({ json }));
  }
  await connectToCloud(page, { baseUrl: BASE_URL, libraryKey: '0123abcd' });
}

test('a download asks for its password only after the Reader has closed', async ({ page }) => {
  const protectedPdf = await createProtectedPdf('Hire part', 'secret');
  await openLibraryWith(page, [await createScorePdf('Sonata', 6)]);
  await connectToMockCloud(page, protectedPdf);
  await page.route(`${BASE_URL}/files/*`, async (route) => {
    await getButton(page, 'Close reader').waitFor();
    await route.fulfill({ body: protectedPdf.buffer });
  });
  await getButton(page, 'Download Hire part').click();
  await getButton(page, 'Back').click();
  await openDocument(page, 'Sonata');
  await expect.poll(() => listStoredFiles(page, 'temporary')).not.toEqual([]);

  await expectTurns(page, 'ArrowRight', [2, 3, 4, 5, 6]);
  await closeReader(page);

  await expect(page.getByRole('dialog')).toContainText('Password needed');
});

test('removing the cloud copy of a file that is gone from the device warns of the loss', async ({
  page,
}) => {
  const score = await createScorePdf('Sonata', 1);
  await openLibraryWith(page, [score]);
  await connectToMockCloud(page, score);
  await page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    await root.removeEntry('documents', { recursive: true });
  });

  await getButton(page, 'Remove Sonata from the cloud').click();

  await expect(page.getByRole('dialog')).toContainText('This may be the only copy');
  await pressDialogButton(page, 'Cancel');
  await expect(getButton(page, 'Download Sonata')).toBeVisible();
});
