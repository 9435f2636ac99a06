// Runs the script that phones inject in a top-level page, as their WebView does.

import { expect } from '@playwright/test';
import {
  ARTICLE_PAGE,
  createLinesPage,
  createWebpage,
  LINE_COUNT,
  LINE_HEIGHT_PX,
  listReadableLines,
  SCROLL_LAYOUTS,
} from '../fixtures/webpages';
import { dragFingers, getClientRect } from '../support/readerActions';
import { expectAtTop, test } from '../support/webActions';

const SCREEN = { width: 390, height: 750 };
test.use({ viewport: SCREEN, isMobile: true, hasTouch: true });

for (const [name, html] of Object.entries(SCROLL_LAYOUTS)) {
  test(`a page with ${name} loses no line in either direction`, async ({ openLivePage }) => {
    const livePage = await openLivePage(html);
    expect(await livePage.countLinesRead('forward', null)).toBe(LINE_COUNT);
    expect(await livePage.countLinesRead('back', 100)).toBe(LINE_COUNT);
  });
}

test('a pinch-zoomed page loses no line', async ({ page, context, openLivePage }) => {
  const livePage = await openLivePage(createLinesPage('Lines'));
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setPageScaleFactor', { pageScaleFactor: 2 });
  await page.waitForFunction(() => window.visualViewport?.scale === 2);

  expect(await livePage.countLinesRead('forward', null)).toBe(LINE_COUNT);
  expect(await livePage.countLinesRead('back', null)).toBe(LINE_COUNT);
});

test("a header that the site's script adds after a step hides no unread line", async ({
  page,
  openLivePage,
}) => {
  const livePage = await openLivePage(
    createLinesPage(
      'Lines',
      `<header hidden style="position: fixed; inset: 0 0 auto; height: 200px"></header>
       <script>onscroll = () => (document.querySelector('header').hidden = false)</script>`,
    ),
  );
  await livePage.turnPage('forward');
  await expect(page.locator('header')).toBeVisible();

  const firstUnreadLine = SCREEN.height / LINE_HEIGHT_PX + 1;
  await expect.poll(() => page.evaluate(listReadableLines)).toContain(firstUnreadLine);
});

test('a marker shows where reading continues', async ({ page, openLivePage }) => {
  const livePage = await openLivePage(createLinesPage('Lines'));
  // The marker fades out, which a slow machine could miss.
  await (
    await page.context().newCDPSession(page)
  ).send('Animation.setPlaybackRate', { playbackRate: 0 });
  await livePage.turnPage('forward', 40);

  const marker = await getClientRect(page.locator('#continuation-marker'));
  expect(marker.y + marker.height / 2).toBe(SCREEN.height * 0.6);
});

for (const isReadingView of [false, true]) {
  test(`rotation keeps the paragraph at the top, with the Reading view ${isReadingView ? 'on' : 'off'}`, async ({
    page,
    openLivePage,
  }) => {
    const livePage = await openLivePage(ARTICLE_PAGE);
    await livePage.configurePage({ isReadingView });
    const paragraph = page.getByText('Paragraph 12.').last();
    await paragraph.evaluate((element) => element.scrollIntoView());
    await expect.poll(() => livePage.getReportedScrollY()).toBeGreaterThan(0);

    await page.setViewportSize({ width: SCREEN.height, height: SCREEN.width });

    await expectAtTop(paragraph);
  });
}

test('a double tap enlarges and reflows the page', async ({ page, openLivePage }) => {
  await openLivePage(ARTICLE_PAGE);

  await page.mouse.dblclick(SCREEN.width / 2, 200);

  await expect(page.locator('html')).toHaveJSProperty('clientWidth', SCREEN.width / 1.5);
});

test('the Reading view of a desktop page fits the screen, and leaving it keeps the paragraph', async ({
  page,
  openLivePage,
}) => {
  const livePage = await openLivePage(ARTICLE_PAGE.replace(/<meta name="viewport".*?>/, ''));
  await livePage.configurePage({ isReadingView: true });
  await expect(page.locator('html')).toHaveJSProperty('clientWidth', SCREEN.width);
  await page.locator('.reading-view #paragraph-12').evaluate((element) => element.scrollIntoView());
  await expect.poll(() => livePage.getReportedScrollY()).toBeGreaterThan(0);

  await livePage.configurePage({ isReadingView: false });

  await expect(page.locator('html')).toHaveJSProperty('clientWidth', 980);
  await expectAtTop(page.locator('#paragraph-12'));
});

test('a saved position is reached once late content has made the page long enough', async ({
  page,
  openLivePage,
}) => {
  const livePage = await openLivePage(createWebpage('Loading', 'Loading'));
  await livePage.configurePage({}, 1500);

  await page.evaluate(() => (document.body.style.height = '4000px'));

  await expect.poll(() => page.evaluate(() => window.scrollY)).toBe(1500);
});

test('a swipe, a side tap and a pedal are reported, but not typing or a tap on a control', async ({
  page,
  openLivePage,
}) => {
  const livePage = await openLivePage(
    createLinesPage('Form', '<input><div style="cursor: pointer; width: 50px">Menu</div>'),
  );
  await page.getByRole('textbox').pressSequentially('a b');
  await page.getByText('Menu').tap();

  await dragFingers(page, [100, 400, 300, 400]);
  await page.touchscreen.tap(370, 400);
  await page.keyboard.press('PageDown');

  await expect(page.getByRole('textbox')).toHaveValue('a b');
  expect((await livePage.getMessages('input')).map(({ input }) => input)).toEqual([
    { type: 'turnRequested', direction: 'back' },
    { type: 'turnRequested', direction: 'forward' },
    { type: 'keyPressed', key: 'PageDown' },
  ]);
});

test('links do nothing while the Reader is locked', async ({ page, openLivePage }) => {
  const livePage = await openLivePage(createLinesPage('Lines', '<a href="#line-90">Coda</a>'));
  await livePage.configurePage({ isLocked: true });

  await page.getByRole('link').tap();

  expect(await page.evaluate(() => location.hash)).toBe('');
});

test('a page that is entered backwards starts at its end', async ({ page, openLivePage }) => {
  const livePage = await openLivePage(createLinesPage('Lines'));

  await livePage.configurePage({}, 'end');

  expect(await page.evaluate(listReadableLines)).toContain(LINE_COUNT);
  expect(await livePage.turnPage('forward')).toBe(false);
});
