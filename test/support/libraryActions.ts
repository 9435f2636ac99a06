import { expect, type Locator, type Page } from '@playwright/test';
import type { ExpressionName } from '../faces/faceScripts';
import {
  getButton,
  importFiles,
  openApp,
  pickFiles,
  selectTab,
  type UploadFile,
} from './appActions';
import { performGesture } from './faceActions';
import { getClientRect, getPageCanvas } from './readerActions';

/** Starts the app and waits until all `files` have been imported. */
export async function openLibraryWith(page: Page, files: string[] | UploadFile[]): Promise<void> {
  await openApp(page);
  await importFiles(page, files);
  await expect(page.getByRole('button', { name: 'More actions for' })).toHaveCount(files.length);
  await expect(page.getByRole('progressbar')).toBeHidden();
}

export async function pressDialogButton(page: Page, name: string): Promise<void> {
  await getButton(page.getByRole('dialog'), name).click();
}

export async function chooseMenuItem(page: Page, subject: string, label: string): Promise<void> {
  await getButton(page, `More actions for ${subject}`).first().click();
  await pressDialogButton(page, label);
}

/** Fills the fields of the open dialog by their labels, and presses Enter. */
export async function submitDialog(page: Page, fields: Record<string, string>): Promise<void> {
  for (const [name, text] of Object.entries(fields)) {
    await page.getByRole('dialog').getByRole('textbox', { name }).fill(text);
  }
  await page.keyboard.press('Enter');
}

export async function searchLibrary(scope: Page | Locator, query: string): Promise<void> {
  await scope.getByRole('textbox', { name: 'Search' }).fill(query);
}

/** Creates a set list of the documents or tunes with `itemTitles`, and leaves its detail open. */
export async function createSetList(page: Page, name: string, itemTitles: string[]): Promise<void> {
  const dialog = page.getByRole('dialog');
  await selectTab(page, 'Set Lists');
  await getButton(page, 'New set list').click();
  await submitDialog(page, { Name: name });
  await getButton(page, 'Add items').click();
  for (const title of itemTitles) {
    await searchLibrary(dialog, title);
    await dialog.getByRole('button', { name: title }).first().click();
  }
  await expect(dialog.getByRole('status')).toContainText(`${itemTitles.length} item`);
  await pressDialogButton(page, 'Done');
}

/** Picks an index file in the Tunes screen. `file` is a path or an in-memory file. */
export async function pickIndexFile(page: Page, file: string | UploadFile): Promise<void> {
  await pickFiles(page, 'Import index', file);
}

/** Presses the mouse button on `element` and moves by an offset. The caller releases it. */
export async function startMouseDrag(
  element: Locator,
  deltaX: number,
  deltaY: number,
): Promise<void> {
  const { mouse } = element.page();
  await element.hover();
  const { x, y, width, height } = await getClientRect(element);
  await mouse.down();
  await mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, { steps: 20 });
}

/** Makes `gesture` once for each page number, and expects that page to be painted. */
export async function expectGestureTurns(
  page: Page,
  gesture: ExpressionName,
  pageNumbers: number[],
): Promise<void> {
  for (const pageNumber of pageNumbers) {
    await performGesture(page, gesture);
    await expect(getPageCanvas(page, pageNumber)).toBeVisible();
  }
}
