import { expect, test, type Page } from '@playwright/test';
import { enableGestures, performGesture } from '../support/faceActions';
import {
  chooseDisplayOptions,
  dragFingers,
  expectTurns,
  getClientRect,
  getPageCanvas,
  openScore,
} from '../support/readerActions';

const SCREEN = { width: 1000, height: 600 };

test.use({ viewport: SCREEN, deviceScaleFactor: 2, hasTouch: true });
test.beforeEach(({ page }) => openScore(page, 'Sonata', 3));

const getPageRect = (page: Page, pageNumber = 1) => getClientRect(getPageCanvas(page, pageNumber));
const pollPageTop = (page: Page, pageNumber = 1) =>
  expect.poll(async () => (await getPageRect(page, pageNumber)).top);

/** Waits until the page has `height` CSS pixels, with one canvas pixel per device pixel. */
async function expectSharpPage(page: Page, height: number): Promise<void> {
  await expect(getPageCanvas(page, 1)).toHaveAttribute('height', String(2 * height));
  expect((await getPageRect(page)).height).toBeCloseTo(height, 0);
}

test("a page is rendered at the screen's pixel density", async ({ page }) => {
  await expectSharpPage(page, SCREEN.height);
});

test('a pinch zooms, and the page is sharp again afterwards', async ({ page }) => {
  await dragFingers(page, [400, 300, 300, 300], [600, 300, 700, 300]);
  await expectSharpPage(page, 2 * SCREEN.height);
});

test('ctrl+wheel zooms', async ({ page }) => {
  await page.mouse.move(500, 300);
  await page.keyboard.down('Control');
  await page.mouse.wheel(0, -100);
  await expect
    .poll(async () => (await getPageRect(page)).height)
    .toBeGreaterThan(1.2 * SCREEN.height);
});

test('the zoom of a double tap is kept on the next page', async ({ page }) => {
  await page.mouse.dblclick(500, 300);
  await expectSharpPage(page, 2 * SCREEN.height);
  await expectTurns(page, 'ArrowRight', [2]);
  expect((await getPageRect(page, 2)).height).toBeCloseTo(2 * SCREEN.height, 0);
});

test('in scroll mode a page that fits simply turns', async ({ page }) => {
  await chooseDisplayOptions(page, 'Scrolls a step');
  await expectTurns(page, 'ArrowRight', [2]);
});

test.describe('scroll mode on a page taller than the screen', () => {
  const PAGE_HEIGHT = 1415;

  test.beforeEach(async ({ page }) => {
    await chooseDisplayOptions(page, 'Scrolls a step', 'Fit width');
    await expectSharpPage(page, PAGE_HEIGHT);
  });

  test('a gesture moves down by half the screen', async ({ page }) => {
    await enableGestures(page);
    await performGesture(page, 'rightWink');
    await pollPageTop(page).toBe(-SCREEN.height / 2);
  });

  test('Back from the top of a page shows the bottom of the previous one', async ({ page }) => {
    await expectTurns(page, 'ArrowRight', [1, 1, 1, 2]);
    await pollPageTop(page, 2).toBe(0);
    await expectTurns(page, 'ArrowLeft', [1]);
    await pollPageTop(page).toBe(SCREEN.height - PAGE_HEIGHT);
  });

  test('the same line stays at the top when the screen changes size', async ({ page }) => {
    await page.keyboard.press('ArrowRight');
    await pollPageTop(page).toBe(-300);
    await page.setViewportSize({ width: 800, height: 500 });
    await pollPageTop(page).toBe(-240);
  });
});
