import { expect, test, type Page } from '@playwright/test';
import { createScorePdf } from '../fixtures/scorePdf';
import { createSongbookPdf } from '../fixtures/songbookPdf';
import { expectNoAxeViolations } from '../support/accessibility';
import {
  closeReader,
  expectPage,
  getButton,
  getDocumentButton,
  selectTab,
} from '../support/appActions';
import { enableGestures, performGesture } from '../support/faceActions';
import {
  chooseMenuItem,
  createSetList,
  expectGestureTurns,
  openLibraryWith,
  pressDialogButton,
  startMouseDrag,
  submitDialog,
} from '../support/libraryActions';
import { expectTurns } from '../support/readerActions';

/** Reel is page 6, Jig pages 2 and 3, and Air page 4. */
async function createSetOfTunes(page: Page): Promise<void> {
  await openLibraryWith(page, [
    await createSongbookPdf('Book', 6, { Air: 4, Jig: 2, Polka: 5, Reel: 6 }),
  ]);
  await createSetList(page, 'Gig', ['Reel', 'Jig', 'Air']);
}

async function expectItemOrder(page: Page, titles: string[]): Promise<void> {
  await expect(page.getByRole('button', { name: /· Book$/ })).toHaveText(
    titles.map((title) => new RegExp(`^${title}`)),
  );
}

test('Forward on the last page of an item opens the next item at its start page', async ({
  page,
}) => {
  await openLibraryWith(page, [await createScorePdf('March', 2), await createScorePdf('Waltz', 5)]);
  await createSetList(page, 'Gig', ['March', 'Waltz']);
  await chooseMenuItem(page, 'Waltz', 'Edit title and pages');
  await submitDialog(page, { 'First page': '3' });
  await getButton(page, 'Play set').click();
  await enableGestures(page);
  await expectGestureTurns(page, 'rightWink', [2]);

  await performGesture(page, 'rightWink');

  await expectPage(page, 3, 5);
});

test('tunes of 1, 2 and 1 pages play in three gestures, and Back retraces them', async ({
  page,
}) => {
  await createSetOfTunes(page);
  await getButton(page, 'Play set').click();
  await expectPage(page, 6, 6);
  await enableGestures(page);

  await expectGestureTurns(page, 'rightWink', [2, 3, 4]);
  await expectGestureTurns(page, 'leftWink', [3, 2, 6]);
});

test('a pedal turns from the moment that a set shows its first page', async ({ page }) => {
  await createSetOfTunes(page);
  await page.evaluate(() => {
    new MutationObserver((_changes, observer) => {
      if (!document.body.textContent.includes('Page 6 of 6')) return;
      observer.disconnect();
      window.dispatchEvent(new KeyboardEvent('keydown', { key: 'ArrowRight' }));
    }).observe(document.body, { childList: true, subtree: true });
  });

  await getButton(page, 'Play set').click();

  await expectPage(page, 2, 6);
});

test('an interrupted set resumes at its page after a restart', async ({ page }) => {
  await createSetOfTunes(page);
  await getButton(page, 'Play set').click();
  await expectPage(page, 6, 6);
  await expectTurns(page, 'ArrowRight', [2, 3]);
  await closeReader(page);
  await expect(page.getByText('You stopped in item 2, “Jig”.')).toBeVisible();

  await page.reload();
  await selectTab(page, 'Set Lists');
  await getButton(page, 'Resume').click();

  await expectPage(page, 3, 6);
});

test('a dragged item keeps its new position after a restart', async ({ page }) => {
  await createSetOfTunes(page);
  const getTop = async (title: string) =>
    (await getDocumentButton(page, title).boundingBox())?.y ?? NaN;
  const secondRowTop = await getTop('Jig');

  await startMouseDrag(page.getByLabel('Drag to reorder Reel'), 0, 150);
  await expect.poll(() => getTop('Air')).toBeCloseTo(secondRowTop, -1);
  await page.mouse.up();

  await expectItemOrder(page, ['Jig', 'Air', 'Reel']);
  await page.reload();
  await selectTab(page, 'Set Lists');
  await expectItemOrder(page, ['Jig', 'Air', 'Reel']);
});

test('the item menu moves and removes an item, and Undo puts it back', async ({ page }) => {
  await createSetOfTunes(page);

  await chooseMenuItem(page, 'Air', 'Move up');
  await expectItemOrder(page, ['Reel', 'Air', 'Jig']);
  await chooseMenuItem(page, 'Air', 'Remove from set');
  await expectItemOrder(page, ['Reel', 'Jig']);
  await getButton(page, 'Undo').click();

  await expectItemOrder(page, ['Reel', 'Air', 'Jig']);
  await expectNoAxeViolations(page);
});

test('on a phone, a set list is renamed and duplicated, and its copy deleted', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await createSetOfTunes(page);

  await chooseMenuItem(page, 'Gig', 'Rename');
  await submitDialog(page, { Name: 'Friday' });
  await chooseMenuItem(page, 'Friday', 'Duplicate');
  await submitDialog(page, { Name: 'Saturday' });
  await expect(page.getByRole('heading', { name: 'Saturday' })).toBeVisible();
  await expectItemOrder(page, ['Reel', 'Jig', 'Air']);
  await chooseMenuItem(page, 'Saturday', 'Delete');
  await pressDialogButton(page, 'Delete');

  await expect(page.getByRole('button', { name: /\d items$/ })).toHaveText(['Friday3 items']);
});
