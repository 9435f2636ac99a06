import { expect, type Locator, type Page } from '@playwright/test';
import { getButton } from './appActions';

export function getGestureOption(page: Page, direction: 'Forward' | 'Back', name: string): Locator {
  return page.getByRole('radiogroup', { name: direction }).getByRole('radio', { name });
}

export async function saveSettings(page: Page): Promise<void> {
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Save')).toBeDisabled();
}
