import { expect, test, type Page } from '@playwright/test';
import { createScorePdf } from '../fixtures/scorePdf';
import { expectPage, getButton, getDocumentButton } from '../support/appActions';
import {
  chooseMenuItem,
  openLibraryWith,
  pickIndexFile,
  pressDialogButton,
  searchLibrary,
  submitDialog,
} from '../support/libraryActions';

function pickIndex(page: Page, lines: string[]): Promise<void> {
  return pickIndexFile(page, {
    name: 'index.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\r\n'), 'latin1'),
  });
}

test.beforeEach(async ({ page }) => {
  await openLibraryWith(page, [await createScorePdf('Standards', 10)]);
  await chooseMenuItem(page, 'Standards', 'Tunes');
});

test('a tune added by hand is found in the Library and opens at its page', async ({ page }) => {
  await getButton(page, 'Add tune').click();
  await submitDialog(page, { Title: 'Solar', 'First page': '11' });
  await expect(page.getByRole('alert')).toHaveText('Enter a page from 1 to 10.');
  await submitDialog(page, { 'First page': '7' });
  await getButton(page, 'Back').click();

  await searchLibrary(page, 'sol');
  await getDocumentButton(page, 'Solar').click();

  await expectPage(page, 7, 10);
});

test('the index preview applies the chosen book and offset, and lists unusable rows', async ({
  page,
}) => {
  await pickIndex(page, ['Oleo;Book 1;1', 'Águas;Book 2;1-2', 'Solar;Book 2;3-3', 'Four;Book 2;9']);

  await pressDialogButton(page, 'Book to import: Book 1');
  await pressDialogButton(page, 'Book 2 3 rows');
  await page.getByRole('textbox', { name: 'Page offset' }).fill('2');
  await page.getByRole('radio', { name: '1 unusable row' }).click();
  await expect(page.getByText('Page 11 is not in this PDF, which has 10 pages.')).toBeVisible();
  await pressDialogButton(page, 'Import 2 tunes');

  await expect(page.getByRole('main').getByRole('button', { name: /Pages? \d/ })).toHaveText([
    'ÁguasPages 3–4',
    'SolarPage 5',
  ]);
});

test('the index preview lets the user choose another column', async ({ page }) => {
  await pickIndex(page, ['Rollins,Oleo,9', 'Davis,Solar,10']);

  await pressDialogButton(page, 'Title: Column 1');
  await pressDialogButton(page, 'Column 2 Oleo · Solar');
  await pressDialogButton(page, 'Import 2 tunes');

  await expect(page.getByRole('main').getByRole('button', { name: /Pages? \d/ })).toHaveText([
    'OleoPage 9',
    'SolarPage 10',
  ]);
});

test('one scroll reaches search results far below the screen', async ({ page }) => {
  await pickIndex(
    page,
    Array.from({ length: 80 }, (_, index) => `Reel no ${index + 1};1-1`),
  );
  await pressDialogButton(page, 'Import 80 tunes');
  await getButton(page, 'Back').click();
  await searchLibrary(page, 'reel');

  await getDocumentButton(page, 'Reel no 1').hover();
  await page.mouse.wheel(0, 2400);

  await expect(getDocumentButton(page, 'Reel no 40')).toBeInViewport();
});
