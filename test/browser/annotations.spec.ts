import { degrees, PDFDocument } from '@cantoo/pdf-lib';
import { expect, test, type Locator, type Page } from '@playwright/test';
import { PEN_COLORS } from '../../src/storage/schemas/annotationTools';
import { createNovelEpub } from '../fixtures/bookEpub';
import { createScorePdf } from '../fixtures/scorePdf';
import { expectNoAxeViolations } from '../support/accessibility';
import {
  closeReader,
  getButton,
  getViewerFrame,
  importFiles,
  openApp,
  openDocument,
} from '../support/appActions';
import {
  addNote,
  downloadExport,
  drawWithPen,
  getEditorPage,
  openEditor,
  saveMarkings,
  selectOptions,
  type PagePoint,
} from '../support/inkActions';
import {
  drawSampleMarks,
  expectSameEdges,
  findColorEdges,
  measureSampleMarks,
} from '../support/inkPixels';
import {
  chooseDisplayOptions,
  dragFingers,
  expectTurns,
  getClientRect,
  getPageCanvas,
  openScore,
} from '../support/readerActions';

const LINE: PagePoint[] = [
  [0.3, 0.4],
  [0.7, 0.45],
];

async function findRedEdges(element: Locator): Promise<number[]> {
  return findColorEdges(await element.screenshot(), PEN_COLORS.Red);
}

function getStrokePaths(page: Page): Locator {
  return getEditorPage(page).locator('path');
}

test.describe('on a score', () => {
  test.beforeEach(async ({ page }) => {
    await openScore(page, 'Etude', 3);
    await expectTurns(page, 'ArrowRight', [2]);
    await openEditor(page);
  });

  test('a saved stylus stroke is visible on its page after reopening', async ({ page }) => {
    await drawWithPen(page, LINE);
    await saveMarkings(page);
    await closeReader(page);
    await page.reload();
    await openDocument(page, 'Etude');

    expectSameEdges(await findRedEdges(getPageCanvas(page, 2)), LINE.flat());
    await expectTurns(page, 'ArrowRight', [3]);
    expect(await findRedEdges(getPageCanvas(page, 3))).toEqual([]);
  });

  test('a finger pans without drawing until "Finger draws" is on', async ({ page }) => {
    const { y: initialY } = await getClientRect(getEditorPage(page));
    await dragFingers(page, [400, 500, 400, 560]);

    await expect
      .poll(async () => (await getClientRect(getEditorPage(page))).y)
      .toBeCloseTo(initialY + 60, 0);
    await expect(getStrokePaths(page)).toHaveCount(0);

    const fingerSwitch = page.getByRole('switch', { name: 'Finger draws' });
    await fingerSwitch.click();
    await expect(fingerSwitch).toBeChecked();
    await dragFingers(page, [400, 500, 400, 560]);
    await expect(getStrokePaths(page)).toHaveCount(1);
  });

  test('Cancel discards after confirmation, and the tool is remembered', async ({ page }) => {
    await addNote(page, [0.3, 0.3], 'breathe');
    await getButton(page, 'Cancel').click();
    await getButton(page, 'Keep editing').click();
    await expect(getEditorPage(page)).toHaveText('breathe');

    await getButton(page, 'Cancel').click();
    await getButton(page, 'Discard').click();
    await openEditor(page);

    await expect(getEditorPage(page)).toHaveText('');
    await expect(page.getByRole('radio', { name: 'Text note' })).toBeChecked();
  });

  test('a failed Save keeps the work on screen', async ({ page }) => {
    await drawWithPen(page, LINE);
    await page.evaluate(() => {
      IDBObjectStore.prototype.put = () => {
        throw new DOMException('The disk is full', 'QuotaExceededError');
      };
    });
    await getButton(page, 'Save').click();

    await expect(page.getByText(/Your markings were not saved.*no space left/)).toBeVisible();
    await expect(getStrokePaths(page)).toHaveCount(1);
    await expect(getButton(page, 'Save')).toBeEnabled();
  });

  test('the editor works by keyboard and has no accessibility violation', async ({ page }) => {
    await selectOptions(page, 'Stamp');
    await page.getByRole('application').focus();
    for (const key of ['Enter', 'Shift+ArrowRight', 'Enter']) await page.keyboard.press(key);
    await expect(getStrokePaths(page)).toHaveCount(2);
    await page.keyboard.press('Control+z');

    await expect(getStrokePaths(page)).toHaveCount(1);
    await expectNoAxeViolations(page);
  });
});

test('a tab killed in mid-edit offers its draft on the next open', async ({ page, context }) => {
  await page.clock.install();
  await openScore(page, 'Etude', 3);
  await openEditor(page);
  await drawWithPen(page, LINE);
  const draftWrite = await page.evaluateHandle(() => ({
    completion: new Promise((resolve) => {
      IDBObjectStore.prototype.put = new Proxy(Reflect.get(IDBObjectStore.prototype, 'put'), {
        apply(put, store: IDBObjectStore, [value, key]: [unknown, string]) {
          if (key.startsWith('annotationDraft/'))
            store.transaction.addEventListener('complete', resolve);
          return put.call(store, value, key);
        },
      });
    }),
  }));
  await page.clock.fastForward(10_000);
  await draftWrite.evaluate(({ completion }) => completion);
  const crash = page.waitForEvent('crash');
  (await context.newCDPSession(page)).send('Page.crash').catch(() => undefined);
  await crash;

  const nextTab = await context.newPage();
  await openApp(nextTab);
  await openDocument(nextTab, 'Etude');
  await getButton(nextTab, 'Restore draft').click();

  await expect(getStrokePaths(nextTab)).toHaveCount(1);
  await saveMarkings(nextTab);
  expectSameEdges(await findRedEdges(getPageCanvas(nextTab, 1)), LINE.flat());
});

test('the editor, the Reader and an export agree on a rotated and cropped page', async ({
  page,
}) => {
  const score = await createScorePdf('Rotated', 1);
  const pdf = await PDFDocument.load(score.buffer);
  pdf.getPage(0).setCropBox(40, 90, 500, 700);
  pdf.getPage(0).setRotation(degrees(90));
  await openApp(page);
  await importFiles(page, [{ ...score, buffer: Buffer.from(await pdf.save()) }]);
  await openDocument(page, 'Rotated');
  await openEditor(page);
  await drawSampleMarks(page);
  const editorEdges = await measureSampleMarks(await getEditorPage(page).screenshot());
  const measureReader = async () => measureSampleMarks(await getPageCanvas(page, 1).screenshot());

  await saveMarkings(page);
  expectSameEdges(await measureReader(), editorEdges);

  const buffer = await downloadExport(page);
  await closeReader(page);
  await importFiles(page, [{ ...score, name: 'Exported.pdf', buffer }]);
  await openDocument(page, 'Exported');
  expectSameEdges(await measureReader(), editorEdges);
});

test.describe('EPUB ink', () => {
  const findInkEdges = (page: Page) => findRedEdges(getViewerFrame(page).locator('body'));

  async function markScreen(page: Page, points: PagePoint[]): Promise<void> {
    await openEditor(page);
    await drawWithPen(page, points);
    await saveMarkings(page);
    expectSameEdges(await findInkEdges(page), points.flat());
  }

  test.beforeEach(async ({ page }) => {
    await openApp(page);
    await importFiles(page, [await createNovelEpub('Novel')]);
    await openDocument(page, 'Novel');
  });

  test('is not shown on the next screen', async ({ page }) => {
    await markScreen(page, LINE);
    await page.keyboard.press('ArrowRight');

    await expect.poll(() => findInkEdges(page)).toEqual([]);
  });

  test('scrolls with its words', async ({ page }) => {
    await chooseDisplayOptions(page, 'Scrolls a step');
    await markScreen(page, [
      [0.3, 0.8],
      [0.7, 0.8],
    ]);
    const paragraph = getViewerFrame(page).frameLocator('iframe:visible').locator('p').first();
    const getTextY = async () => ((await paragraph.boundingBox())?.y ?? NaN) / 1180;
    const inkOffset = 0.8 - (await getTextY());
    await page.keyboard.press('ArrowRight');
    await expect.poll(getTextY).toBeLessThan(-0.2);

    const inkY = (await getTextY()) + inkOffset;
    expectSameEdges(await findInkEdges(page), [0.3, inkY, 0.7, inkY]);
  });

  test('becomes a marker under another layout, which opens it as drawn', async ({ page }) => {
    await markScreen(page, LINE);
    await page.setViewportSize({ width: 560, height: 1100 });
    const marker = getViewerFrame(page).getByRole('button', { name: 'Show markings' });
    await expect(marker).toBeVisible();
    expect(await findInkEdges(page)).toEqual([]);

    await marker.click();
    expectSameEdges(await findRedEdges(getEditorPage(page)), LINE.flat());
    const { width, height } = await getClientRect(getEditorPage(page));
    expect(width / height).toBeCloseTo(820 / 1180);
  });
});
