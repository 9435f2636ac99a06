import type { Page } from '@playwright/test';
import type { CloudCredentials } from '../../src/ports/CloudStore';
import { getButton } from './appActions';

/** Starts in the Library. */
export async function openCloudScreen(page: Page): Promise<void> {
  await getButton(page, 'Import').click();
  await getButton(page, 'Cloud files').click();
}

export async function submitCredentials(page: Page, credentials: CloudCredentials): Promise<void> {
  await page.getByLabel('Server address').fill(credentials.baseUrl);
  await page.getByLabel('Library key').fill(credentials.libraryKey);
  await page.keyboard.press('Enter');
}

/** Starts in the Library, and ends on the Cloud screen. */
export async function connectToCloud(page: Page, credentials: CloudCredentials): Promise<void> {
  await openCloudScreen(page);
  await submitCredentials(page, credentials);
  await page.getByRole('progressbar', { name: 'Storage used' }).waitFor();
}

export async function restoreLatestBackup(page: Page): Promise<void> {
  await getButton(page, 'Restore').click();
  await page
    .getByRole('button', { name: /documents? ·/ })
    .first()
    .click();
  await getButton(page, 'Restore backup').click();
  await page.getByText('Backup restored.').first().waitFor();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}
