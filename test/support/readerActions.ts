import { expect, type Locator, type Page } from '@playwright/test';
import { createScorePdf } from '../fixtures/scorePdf';
import { getButton, getViewerFrame, openReaderWith, pressReaderButton } from './appActions';

/** Starts the app, then imports and opens a generated score. */
export async function openScore(page: Page, title: string, pageCount: number): Promise<void> {
  await openReaderWith(page, title, await createScorePdf(title, pageCount));
}

export function getPageCanvas(page: Page, pageNumber: number): Locator {
  return getViewerFrame(page).getByRole('img', { name: `Page ${pageNumber}`, exact: true });
}

export function getClientRect(element: Locator): Promise<DOMRect> {
  return element.evaluate((node) => node.getBoundingClientRect().toJSON() as DOMRect);
}

/** Presses options and switches in the Display sheet, and closes it. */
export async function chooseDisplayOptions(page: Page, ...names: string[]): Promise<void> {
  await pressReaderButton(page, 'Display');
  for (const name of names) {
    const control = page.getByRole('dialog').getByLabel(name, { exact: true });
    await control.click();
    await expect(control).toBeChecked();
  }
  await getButton(page, 'Close').click();
}

export async function goToPage(page: Page, pageNumber: number): Promise<void> {
  await pressReaderButton(page, 'Go to page');
  await page.getByLabel('Page number').fill(String(pageNumber));
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Presses `key` once for each page number, and expects that page to be painted. */
export async function expectTurns(page: Page, key: string, pageNumbers: number[]): Promise<void> {
  for (const pageNumber of pageNumbers) {
    await page.keyboard.press(key);
    await expect(getPageCanvas(page, pageNumber)).toBeVisible();
  }
}

type TouchPath = [startX: number, startY: number, endX: number, endY: number];

/** Moves one finger along each path, all at the same time. */
export async function dragFingers(page: Page, ...paths: TouchPath[]): Promise<void> {
  // The compositor learns the page's `touch-action` only from a painted frame.
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
  const session = await page.context().newCDPSession(page);
  for (const progress of [0, 0.25, 0.5, 0.75, 1]) {
    await session.send('Input.dispatchTouchEvent', {
      type: progress === 0 ? 'touchStart' : 'touchMove',
      touchPoints: paths.map(([startX, startY, endX, endY], id) => ({
        id,
        x: startX + (endX - startX) * progress,
        y: startY + (endY - startY) * progress,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
