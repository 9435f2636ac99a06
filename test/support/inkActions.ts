import { readFile } from 'node:fs/promises';
import type { CDPSession, Locator, Page } from '@playwright/test';
import type { Point } from '../../protocol/geometry';
import { getButton, pressReaderButton } from './appActions';
import { getClientRect } from './readerActions';

/** A position in fractions of the page. */
export type PagePoint = [x: number, y: number];

export function getEditorPage(page: Page): Locator {
  return page.getByRole('group', { name: 'Marked page' });
}

export async function openEditor(page: Page): Promise<void> {
  await pressReaderButton(page, 'Annotate');
  await getEditorPage(page).waitFor();
}

export async function saveMarkings(page: Page): Promise<void> {
  await getButton(page, 'Save').click();
  await getEditorPage(page).waitFor({ state: 'detached' });
}

export async function selectOptions(page: Page, ...names: string[]): Promise<void> {
  for (const name of names) await page.getByRole('radio', { name, exact: true }).click();
}

export async function convertToScreen(page: Page, points: PagePoint[]): Promise<Point[]> {
  const box = await getClientRect(getEditorPage(page));
  return points.map(([x, y]) => ({ x: box.x + x * box.width, y: box.y + y * box.height }));
}

export async function dispatchPenEvent(
  session: CDPSession,
  type: 'mousePressed' | 'mouseMoved' | 'mouseReleased',
  point: Point,
  pressure = 0.5,
): Promise<void> {
  await session.send('Input.dispatchMouseEvent', {
    ...point,
    type,
    pointerType: 'pen',
    button: 'left',
    buttons: type === 'mouseReleased' ? 0 : 1,
    clickCount: 1,
    force: pressure,
  });
}

export async function drawWithPen(
  page: Page,
  points: PagePoint[],
  pressure?: number,
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (const [index, point] of (await convertToScreen(page, points)).entries()) {
    await dispatchPenEvent(session, index === 0 ? 'mousePressed' : 'mouseMoved', point, pressure);
    if (index === points.length - 1) await dispatchPenEvent(session, 'mouseReleased', point, 0);
  }
  await session.detach();
}

export async function addNote(page: Page, point: PagePoint, text: string): Promise<void> {
  await selectOptions(page, 'Text note');
  await drawWithPen(page, [point]);
  await page.getByRole('textbox', { name: 'Note' }).fill(text);
  await getButton(page, 'Done').click();
}

export async function downloadExport(page: Page): Promise<Buffer> {
  const download = page.waitForEvent('download', { timeout: 120_000 });
  await pressReaderButton(page, 'Export');
  return readFile(await (await download).path());
}
