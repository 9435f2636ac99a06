import { by, device, element, waitFor } from 'detox';
import sharp from 'sharp';
import { z } from 'zod';
import type { StandIns } from '../entry/createStandIns';

const TIMEOUT_MS = 30_000;
const MAX_INK_LEVEL = 140;

const frameSchema = z.object({ frame: z.object({ width: z.number(), height: z.number() }) });
const readingSchema = z.object({ text: z.coerce.number() });

/** Detox does not wait for work inside a WebView, so every look-up waits for its element. */
export async function findElement(matcher: Detox.NativeMatcher): Promise<Detox.NativeElement> {
  const match = element(matcher).atIndex(0);
  await waitFor(match).toExist().withTimeout(TIMEOUT_MS);
  return match;
}

export async function expectText(text: string | RegExp): Promise<void> {
  await findElement(by.text(text));
}

export async function expectNoText(text: string): Promise<void> {
  await waitFor(element(by.text(text)))
    .not.toExist()
    .withTimeout(TIMEOUT_MS);
}

export async function tapText(text: string): Promise<void> {
  await (await findElement(by.text(text))).tap();
}

export async function tapLabel(label: string): Promise<void> {
  await (await findElement(by.label(label))).tap();
}

/** Fills in and submits the text field of the open dialog. */
export async function submitDialogText(text: string): Promise<void> {
  const fieldType = device.getPlatform() === 'ios' ? 'UITextField' : 'android.widget.EditText';
  const field = await findElement(by.type(fieldType).withAncestor(by.id('sheet')));
  await field.replaceText(text);
  await field.tapReturnKey();
}

export async function tapDialogText(text: string): Promise<void> {
  await (await findElement(by.text(text).withAncestor(by.id('sheet')))).tap();
}

export function runStandInAction(name: keyof StandIns['actions']): Promise<void> {
  return element(by.id(name)).tap();
}

export async function getStandInReading(name: keyof StandIns['readings']): Promise<number> {
  return readingSchema.parse(await element(by.id(name)).getAttributes()).text;
}

export async function waitForNonZeroReading(name: keyof StandIns['readings']): Promise<number> {
  await waitFor(element(by.id(name)))
    .not.toHaveText('0.00')
    .withTimeout(TIMEOUT_MS);
  return getStandInReading(name);
}

/** Imports "Sonata", of 10 pages, and "Minuet", of 2. */
export async function importScores(): Promise<void> {
  await tapLabel('Import');
  await tapText('Device files');
  await expectText('Minuet');
}

export async function openSonata(pageNumber: number): Promise<void> {
  await tapText('Sonata');
  await goToPage(pageNumber);
}

export async function goToPage(pageNumber: number): Promise<void> {
  await tapLabel('Go to page');
  await submitDialogText(String(pageNumber));
  await expectText(`Page ${pageNumber} of 10`);
}

export async function enableGestures(): Promise<void> {
  await tapLabel('Gestures');
  await expectText('Tracking');
}

/** Scrolls the Settings screen down to the control. */
export async function scrollToSetting(control: Detox.NativeElement): Promise<Detox.NativeElement> {
  await waitFor(control)
    .toBeVisible()
    .whileElement(by.id('screen-scroll-view'))
    .scroll(150, 'down', 0.02, 0.5);
  return control;
}

/** `index` is 0 for the Forward picker and 1 for the Back picker. */
export async function tapSetting(text: string, index = 0): Promise<void> {
  await (await scrollToSetting(element(by.text(text)).atIndex(index))).tap();
}

export async function changeSettings(makeChanges: () => Promise<void>): Promise<void> {
  await tapLabel('Settings');
  await makeChanges();
  await tapLabel('Save');
  await tapLabel('Library');
}

export async function getViewerSize(): Promise<{ width: number; height: number }> {
  return frameSchema.parse(await element(by.id('viewer')).getAttributes()).frame;
}

/** Counts the dark pixels in the middle half of the screen, which shows only the page. */
async function countInkPixels(): Promise<number> {
  const pixels = await sharp(await device.takeScreenshot('page'))
    .extractChannel('green')
    .raw()
    .toBuffer();
  const middleRows = pixels.subarray(
    Math.round(pixels.length * 0.25),
    Math.round(pixels.length * 0.75),
  );
  return middleRows.filter((level) => level < MAX_INK_LEVEL).length;
}

export async function waitForInkPixels(minCount: number): Promise<number> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    const count = await countInkPixels();
    if (count >= minCount) return count;
  }
  throw new Error(`The screen has fewer than ${minCount} ink pixels after ${TIMEOUT_MS} ms`);
}
