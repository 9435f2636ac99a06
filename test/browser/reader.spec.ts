import { expect, test } from '@playwright/test';
import {
  closeReader,
  expectPage,
  getButton,
  openDocument,
  pressReaderButton,
  selectTab,
} from '../support/appActions';
import { getHapticTickCount } from '../support/faceActions';
import {
  dragFingers,
  expectTurns,
  getPageCanvas,
  goToPage,
  openScore,
} from '../support/readerActions';

test.use({ hasTouch: true });
test.beforeEach(({ page }) => openScore(page, 'Sonata', 10));

test('every standard pedal key turns the page', async ({ page }) => {
  const keys = [
    'ArrowRight',
    'ArrowDown',
    'PageDown',
    'Space',
    'Enter',
    'ArrowLeft',
    'ArrowUp',
    'PageUp',
  ];
  const expectedPages = [2, 3, 4, 5, 6, 5, 4, 3];
  for (const [index, key] of keys.entries())
    await expectTurns(page, key, expectedPages.slice(index, index + 1));
});

test('a held pedal turns once', async ({ page }) => {
  for (let repeat = 0; repeat < 4; repeat++) await page.keyboard.down('ArrowRight');
  await page.keyboard.up('ArrowRight');
  await page.keyboard.press('ArrowLeft');
  await expect.poll(() => getHapticTickCount(page)).toBe(2);
  await expectPage(page, 1, 10);
});

test('a pedal still turns after a button in the bar was clicked', async ({ page }) => {
  await page.getByRole('switch', { name: 'Bookmark' }).click();
  await expectTurns(page, 'Space', [2]);
});

test('taps at the sides turn the page', async ({ page }) => {
  await page.touchscreen.tap(780, 600);
  await expectPage(page, 2, 10);
  await page.touchscreen.tap(40, 600);
  await expectPage(page, 1, 10);
});

test('swipes turn the page', async ({ page }) => {
  await dragFingers(page, [600, 600, 300, 620]);
  await expectPage(page, 2, 10);
  await dragFingers(page, [300, 600, 600, 580]);
  await expectPage(page, 1, 10);
});

test('a turn hides the bars, and a tap in the middle brings them back', async ({ page }) => {
  await expectTurns(page, 'ArrowRight', [2]);
  await expect(getButton(page, 'Close reader')).toBeHidden();
  await page.touchscreen.tap(410, 600);
  await expect(getButton(page, 'Close reader')).toBeVisible();
});

test('Back on the first page gives no tick', async ({ page }) => {
  await page.keyboard.press('ArrowLeft');
  await expectTurns(page, 'ArrowRight', [2]);
  await expectPage(page, 2, 10);
  expect(await getHapticTickCount(page)).toBe(1);
});

test('a reloaded viewer returns to the same page', async ({ page }) => {
  await goToPage(page, 7);
  const reloaded = page.waitForEvent('framenavigated');
  await getPageCanvas(page, 7).evaluate(() => location.reload());
  await reloaded;
  await expect(getPageCanvas(page, 7)).toBeVisible();
});

test('Go to page explains a number that is out of range', async ({ page }) => {
  await pressReaderButton(page, 'Go to page');
  await page.getByLabel('Page number').fill('11');
  await getButton(page, 'Go').click();
  await expect(page.getByText('Enter a page from 1 to 10.')).toBeVisible();
});

test('the scrubber works by keyboard', async ({ page }) => {
  await page.getByRole('slider', { name: 'Page' }).press('End');
  await expect(getPageCanvas(page, 10)).toBeVisible();
});

test('a labelled bookmark leads back to its page', async ({ page }) => {
  await goToPage(page, 4);
  await page.getByRole('switch', { name: 'Bookmark' }).click();
  await getButton(page, 'Add label').click();
  await page.getByRole('textbox', { name: 'Label' }).fill('Trio <b>');
  await getButton(page, 'Save').click();
  await goToPage(page, 9);

  await pressReaderButton(page, 'Contents');
  await page.getByRole('radio', { name: 'Bookmarks' }).click();
  await page.getByRole('button', { name: /^Trio <b>/ }).click();

  await expectPage(page, 4, 10);
});

test('an assigned pedal key overrides its standard direction', async ({ page }) => {
  await closeReader(page);
  await selectTab(page, 'Settings');
  await page.getByRole('button', { name: /^Pedal/ }).click();
  await getButton(page, 'Assign Forward').click();
  await page.keyboard.press('PageUp');
  await expect(page.getByText('Assigned: Page Up')).toBeVisible();
  await getButton(page, 'Close').click();

  await selectTab(page, 'Library');
  await openDocument(page, 'Sonata');
  await expectTurns(page, 'PageUp', [2]);
});
