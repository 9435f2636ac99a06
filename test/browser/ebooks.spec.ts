import { expect, test, type Page } from '@playwright/test';
import { createComicEpub, createEpub, createProse, createXhtml } from '../fixtures/bookEpub';
import { createScriptedChapter, createScriptedEpub } from '../fixtures/scriptedEpub';
import {
  closeReader,
  getViewerFrame,
  openDocument,
  openReaderWith,
  pressReaderButton,
  showReaderBars,
} from '../support/appActions';
import {
  expectTextOnScreen,
  getBookLink,
  getBookText,
  getChapterFrame,
} from '../support/bookActions';
import { enableGestures, getHapticTickCount, performGesture } from '../support/faceActions';
import { respondWith, startLoopbackSite } from '../support/loopbackSite';
import {
  chooseDisplayOptions,
  dragFingers,
  getClientRect,
  goToPage,
} from '../support/readerActions';

const TARGET_SENTENCE = 'Sentence 2.90 ';

test.use({ hasTouch: true });

async function openNovel(page: Page, isRightToLeft = false): Promise<void> {
  const links = `<p><a href="chapter2.xhtml#s90">See later</a></p>
    <p><a href="https://publisher.test/">Publisher</a></p>`;
  const file = await createEpub('Novel', {
    chapters: [createXhtml(links), createXhtml(createProse(2, 200))],
    contents: { Start: 'chapter1.xhtml', Turning: 'chapter2.xhtml#s90' },
    isRightToLeft,
  });
  await openReaderWith(page, 'Novel', file);
}

const pollFrameRect = (page: Page, name: 'top' | 'height') =>
  expect.poll(async () => (await getClientRect(getChapterFrame(page)))[name]);

test('a bookmark returns to the same sentence at another font size and rotation', async ({
  page,
}) => {
  await openNovel(page);
  await pressReaderButton(page, 'Contents');
  await page.getByRole('button', { name: /^Turning/ }).click();
  await expectTextOnScreen(page, TARGET_SENTENCE);
  await showReaderBars(page);
  await page.getByRole('switch', { name: 'Bookmark' }).click();
  await goToPage(page, 1);
  await dragFingers(page, [350, 600, 290, 600], [470, 600, 530, 600]);
  await expect(getBookText(page, 'See later')).not.toHaveCSS('font-size', '20px');
  await page.setViewportSize({ width: 1180, height: 820 });

  await pressReaderButton(page, 'Contents');
  await page.getByRole('radio', { name: 'Bookmarks' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Bookmark 1/ })
    .click();

  await expectTextOnScreen(page, TARGET_SENTENCE);
});

test('a book reopens where a link has led', async ({ page }) => {
  await openNovel(page);
  await getBookLink(page, 'See later').press('Enter');
  await expectTextOnScreen(page, TARGET_SENTENCE);

  await closeReader(page);
  await openDocument(page, 'Novel');

  await expectTextOnScreen(page, TARGET_SENTENCE);
});

test('the sentence on the screen stays there on rotation', async ({ page }) => {
  await openNovel(page);
  await getBookLink(page, 'See later').tap();
  await expectTextOnScreen(page, TARGET_SENTENCE);

  await page.setViewportSize({ width: 844, height: 390 });

  await pollFrameRect(page, 'height').toBeLessThan(390);
  await expectTextOnScreen(page, TARGET_SENTENCE);
});

test('an external link asks before it opens', async ({ page }) => {
  await openNovel(page);

  await getBookLink(page, 'Publisher').click();

  await expect(page.getByText('https://publisher.test/')).toBeVisible();
});

test('while locked, a tap on a link at the left turns a right-to-left book forward', async ({
  page,
}) => {
  await openNovel(page, true);
  const { x, y } = await getClientRect(getBookLink(page, 'Publisher'));
  await pressReaderButton(page, 'Lock');
  await expect(getBookLink(page, 'Publisher')).toBeHidden();

  await page.touchscreen.tap(x + 10, y + 10);

  await expectTextOnScreen(page, 'Chapter 2');
});

test('a second double tap restores the font size', async ({ page }) => {
  await openNovel(page);

  for (const fontSize of ['30px', '20px']) {
    await page.mouse.dblclick(410, 600);
    await expect(getBookText(page, 'See later')).toHaveCSS('font-size', fontSize);
  }
});

test("the night theme overrides a book's colours", async ({ page }) => {
  const chapters = [createXhtml('<p style="color: black; background: white">Text</p>')];
  await openReaderWith(page, 'Novel', await createEpub('Novel', { chapters }));

  await chooseDisplayOptions(page, 'Night');

  await expect(getBookText(page, 'Text')).toHaveCSS('color', 'rgb(232, 224, 208)');
  await expect(getBookText(page, 'Text')).toHaveCSS('background-color', 'rgba(0, 0, 0, 0)');
});

test('in scroll mode a gesture moves the text by half the screen, and marks the line', async ({
  page,
}) => {
  await openNovel(page);
  await enableGestures(page);
  await chooseDisplayOptions(page, 'Scrolls a step');
  await performGesture(page, 'rightWink');
  await expectTextOnScreen(page, 'Chapter 2');
  const { top } = await getClientRect(getChapterFrame(page));
  const marker = getViewerFrame(page).locator('#continuation-marker');

  await Promise.all([marker.waitFor(), performGesture(page, 'rightWink')]);

  await pollFrameRect(page, 'top').toBe(top - 1180 / 2);
});

test('a zoomed fixed-layout page scrolls by half the screen', async ({ page }) => {
  await page.setViewportSize({ width: 1000, height: 600 });
  await openReaderWith(page, 'Comic', await createComicEpub('Comic'));
  await enableGestures(page);
  await chooseDisplayOptions(page, 'Scrolls a step');
  await page.mouse.dblclick(500, 200);
  await pollFrameRect(page, 'height').toBeCloseTo(1200, 0);

  await performGesture(page, 'rightWink');

  await pollFrameRect(page, 'top').toBe(-200 - 600 / 2);
});

test("over http, a book's scripts do not run and it loads nothing", async ({ page }) => {
  const site = await startLoopbackSite({
    '/control': respondWith('application/xhtml+xml', createScriptedChapter('')),
  });
  try {
    await openReaderWith(page, 'Scripted', await createScriptedEpub('Scripted', site.origin));
    await getBookLink(page, 'Scripted link').click();

    await expectTextOnScreen(page, 'Scripted link');
    expect(await page.evaluate(() => 'didBookScriptRun' in window)).toBe(false);
    expect(await getHapticTickCount(page)).toBe(0);
    expect(site.requests.map((request) => request.url)).toEqual([]);

    // Outside the viewer, the same chapter does run its script.
    await page.goto(`${site.origin}/control`);
    expect(await page.evaluate(() => 'didBookScriptRun' in window)).toBe(true);
  } finally {
    site.close();
  }
});
