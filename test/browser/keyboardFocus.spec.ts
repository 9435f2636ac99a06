import { expect, test } from '@playwright/test';
import { createScorePdf } from '../fixtures/scorePdf';
import { expectPage, getButton, openApp, selectTab } from '../support/appActions';
import { openLibraryWith } from '../support/libraryActions';

test.describe('a text prompt', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page);
    await selectTab(page, 'Set Lists');
    await getButton(page, 'New set list').press('Enter');
    await expect(page.getByRole('dialog').getByRole('textbox')).toBeFocused();
  });

  test('returns the focus to its opener', async ({ page }) => {
    await page.keyboard.press('Escape');

    await expect(getButton(page, 'New set list')).toBeFocused();
  });

  test('accepts typing after a validation error', async ({ page }) => {
    await page.keyboard.press('Enter');
    await expect(page.getByRole('alert')).toBeVisible();

    await page.keyboard.type('Gig');

    await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Gig');
  });
});

test('closing the Reader returns the focus to the row that opened it', async ({ page }) => {
  await openLibraryWith(page, [await createScorePdf('Sonata', 1)]);
  const row = page.getByRole('button', { name: /^Sonata.*opened/i });
  await row.press('Enter');
  await expectPage(page, 1, 1);

  await getButton(page, 'Close reader').press('Enter');

  await expect(row).toBeFocused();
});

test('an arrow key selects the adjacent radio button', async ({ page }) => {
  await openApp(page);
  await selectTab(page, 'Settings');

  await page.getByRole('radio', { name: 'Page' }).press('ArrowRight');

  await expect(page.getByRole('radio', { name: 'Scroll' })).toBeChecked();
});

test('the tabs precede the content in focus order', async ({ page }) => {
  await openApp(page);

  await page.keyboard.press('Tab');

  await expect(page.getByRole('tab', { name: 'Library' })).toBeFocused();
});
