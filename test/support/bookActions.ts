import { expect, type Locator, type Page } from '@playwright/test';
import { getViewerFrame } from './appActions';

export function getChapterFrame(page: Page): Locator {
  return getViewerFrame(page).locator('iframe:visible');
}

export function getBookText(page: Page, text: string): Locator {
  return getChapterFrame(page).contentFrame().getByText(text);
}

/** Retries with a new locator, because another chapter's frame may become the visible one. */
export async function expectTextOnScreen(page: Page, text: string): Promise<void> {
  await expect(() => expect(getBookText(page, text)).toBeInViewport({ timeout: 1000 })).toPass({
    timeout: 20_000,
  });
}

export function getBookLink(page: Page, name: string): Locator {
  return getViewerFrame(page).getByRole('link', { name });
}
