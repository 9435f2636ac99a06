import { expect, test } from '@playwright/test';
import { TEST_APP_PATH } from '../support/addresses';
import { openApp } from '../support/appActions';

test('a second tab waits until the first one closes', async ({ page, context }) => {
  await openApp(page);
  const secondTab = await context.newPage();
  await secondTab.goto(TEST_APP_PATH);
  await expect(secondTab.getByText('Your library is open in another tab')).toBeVisible();

  await page.close();

  await expect(secondTab.getByRole('heading', { name: 'Library' })).toBeVisible();
});
