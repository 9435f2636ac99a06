import { expect, test, type Page } from '@playwright/test';
import { createScorePdf } from '../fixtures/scorePdf';
import { expectNoAxeViolations } from '../support/accessibility';
import {
  closeReader,
  expectPage,
  getButton,
  getDocumentButton,
  openApp,
  openDocument,
  showReaderBars,
} from '../support/appActions';
import { listStoredFiles, writeStoredValues } from '../support/browserStorage';
import {
  chooseMenuItem,
  openLibraryWith,
  pressDialogButton,
  searchLibrary,
  startMouseDrag,
  submitDialog,
} from '../support/libraryActions';
import { goToPage, openScore } from '../support/readerActions';

async function bookmarkPages(page: Page, pageNumbers: number[]): Promise<void> {
  for (const pageNumber of pageNumbers) {
    await goToPage(page, pageNumber);
    await expectPage(page, pageNumber, 5);
    await showReaderBars(page);
    const toggle = page.getByRole('switch', { name: 'Bookmark' });
    await toggle.click();
    await expect(toggle).toBeChecked();
  }
  await closeReader(page);
}

test('reading fills Recent, Frequently used and Bookmarks, and a bookmark opens its page', async ({
  page,
}) => {
  await openScore(page, 'Sonata', 5);
  await closeReader(page);
  await openDocument(page, 'Sonata');
  await bookmarkPages(page, [2, 4]);

  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    'Recent',
    'Frequently used',
    'Bookmarks',
    'All Documents',
  ]);
  await expectNoAxeViolations(page);
  await getDocumentButton(page, 'Page 2').click();
  await expectPage(page, 2, 5);
});

test('deleting a document by swipe removes it and both of its bookmarks', async ({ page }) => {
  const bookmarkRows = page.getByRole('button', { name: /^Page \d Sonata/ });
  await openScore(page, 'Sonata', 5);
  await bookmarkPages(page, [2, 4]);
  await expect(bookmarkRows).toHaveCount(2);

  await startMouseDrag(page.getByRole('button', { name: /^Sonata/ }).last(), -120, 0);
  await page.mouse.up();
  await getButton(page, 'Delete').click();
  await pressDialogButton(page, 'Delete');

  await expect(page.getByText('No documents yet')).toBeVisible();
  await expect(bookmarkRows).toHaveCount(0);
  await expect.poll(() => listStoredFiles(page, 'documents')).toEqual([]);
});

test('a renamed document is found by its new title after a restart', async ({ page }) => {
  await openLibraryWith(page, [
    await createScorePdf('scan01', 1),
    await createScorePdf('Waltz', 1),
  ]);
  await chooseMenuItem(page, 'scan01', 'Rename');
  await submitDialog(page, { Title: 'Dvořák <Humoresque>' });
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.reload();

  await searchLibrary(page, 'DVORAK');

  await expect(getDocumentButton(page, 'Dvořák <Humoresque>')).toBeVisible();
  await expect(getDocumentButton(page, 'Waltz')).toBeHidden();
});

test('an unreadable record is reported', async ({ page }) => {
  await openApp(page);
  await writeStoredValues(page, 'records', ['document/damaged'], ['{"version":1,"rec']);

  await page.reload();

  await expect(page.getByRole('alert')).toContainText('1 saved item could not be read');
});
