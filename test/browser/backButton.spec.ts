import { expect, test } from '@playwright/test';
import { getButton, openApp } from '../support/appActions';

test('Back closes a stacked screen, and then leaves the app', async ({ page }) => {
  await openApp(page);
  await getButton(page, 'Import').click();
  await getButton(page, 'Cloud files').click();
  await expect(page.getByText('Cloud is not set up')).toBeVisible();

  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();

  await page.goBack();
  await expect(page).toHaveURL('about:blank');
});
