import { expect, test, type Page } from '@playwright/test';
import sharp from 'sharp';
import {
  getButton,
  getViewerFrame,
  openDocument,
  pressReaderButton,
  closeReader,
} from '../support/appActions';
import { enableGestures, performGesture } from '../support/faceActions';
import {
  chooseDisplayOptions,
  expectTurns,
  getClientRect,
  getPageCanvas,
  openScore,
} from '../support/readerActions';

test.beforeEach(({ page }) => openScore(page, 'Rondo', 5));

async function openOrderEditor(page: Page): Promise<void> {
  await pressReaderButton(page, 'Repeats and jumps');
}

async function saveOrder(page: Page): Promise<void> {
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test.describe('a playing order', () => {
  test('recorded by paging plays in seven gestures', async ({ page }) => {
    await openOrderEditor(page);
    await getButton(page, 'Record by paging').click();
    await expect(page.getByText('Recording: 1')).toBeVisible();
    await expectTurns(page, 'ArrowRight', [2]);
    await expectTurns(page, 'ArrowLeft', [1]);
    await expectTurns(page, 'ArrowRight', [2, 3, 4]);
    await expectTurns(page, 'ArrowLeft', [3, 2]);
    await getButton(page, 'Jump to page 5').click();
    await expect(page.getByText('Recording: 1, 2, 1, 2, 3, 4, 2, 5')).toBeVisible();
    await getButton(page, 'Done').click();
    await saveOrder(page);

    await enableGestures(page);
    for (const pageNumber of [2, 1, 2, 3, 4, 2, 5]) {
      await performGesture(page, 'rightWink');
      await expect(getPageCanvas(page, pageNumber)).toBeVisible();
    }
  });

  test('resumes on the same pass after a restart', async ({ page }) => {
    await openOrderEditor(page);
    for (const pageNumber of [2, 1, 2, 3]) await getButton(page, `Add page ${pageNumber}`).click();
    await saveOrder(page);
    await expectTurns(page, 'ArrowRight', [2, 1, 2]);
    // Writes are stored in order, so a saved setting proves that the position is saved too.
    await chooseDisplayOptions(page, 'Sepia');

    await page.reload();
    await openDocument(page, 'Rondo');

    await expectTurns(page, 'ArrowRight', [3]);
  });

  test('flashes its landing mark after the jump', async ({ page }) => {
    await openOrderEditor(page);
    await getButton(page, 'Add page 4').click();
    await getButton(page, 'Landing mark').click();
    await page.getByLabel('Landing mark position').click();
    await getButton(page, 'Set mark').click();
    await saveOrder(page);
    // Paused animations keep the mark on the page for the assertion.
    await (
      await page.context().newCDPSession(page)
    ).send('Animation.setPlaybackRate', { playbackRate: 0 });

    await expectTurns(page, 'ArrowRight', [4]);

    const mark = await getClientRect(getViewerFrame(page).locator('.landing-mark'));
    expect(mark.x + mark.width / 2).toBeCloseTo(410, -1);
    expect(mark.y + mark.height / 2).toBeCloseTo(590, -1);
  });
});

test.describe('half-page turns', () => {
  const getSplit = (page: Page) =>
    getViewerFrame(page).getByRole('slider', { name: 'Half-page split' });

  test.beforeEach(async ({ page }) => {
    await chooseDisplayOptions(page, 'Half turns');
    await expectTurns(page, 'ArrowRight', [2]);
  });

  test('split the page between two systems', async ({ page }) => {
    // The generated page has no print from 42 % to 50 % of its height.
    await expect(getSplit(page)).toHaveAttribute('aria-valuenow', /^4[3-9]$/);
    await expect(getPageCanvas(page, 1)).toBeVisible();
  });

  test('let the split be dragged', async ({ page }) => {
    await getSplit(page).hover();
    await page.mouse.down();
    await page.mouse.move(800, 750, { steps: 3 });
    await page.mouse.up();
    await expect.poll(async () => (await getClientRect(getPageCanvas(page, 1))).top).toBe(750);
  });
});

test('a wide screen shows two pages side by side', async ({ page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await chooseDisplayOptions(page, 'Two pages');
  await expectTurns(page, 'ArrowRight', [4]);
  const leftPage = await getClientRect(getPageCanvas(page, 3));
  expect(leftPage.right).toBeLessThan((await getClientRect(getPageCanvas(page, 4))).left);
});

test('margin cropping is remembered for the document', async ({ page }) => {
  await chooseDisplayOptions(page, 'Crop margins');
  await closeReader(page);
  await openDocument(page, 'Rondo');
  await expectTurns(page, 'ArrowRight', [2]);

  const upperPage = await page.screenshot({ clip: { x: 0, y: 200, width: 820, height: 200 } });
  const { info } = await sharp(upperPage).trim().toBuffer({ resolveWithObject: true });
  // Uncropped, the staves are 600 pixels wide.
  expect(info.width).toBeGreaterThan(760);
  expect(info.width).toBeLessThan(820);
});

test('the night display shows light print on dark paper', async ({ page }) => {
  await chooseDisplayOptions(page, 'Night');
  await expectTurns(page, 'ArrowRight', [2]);
  const [red] = (await sharp(await getPageCanvas(page, 2).screenshot()).stats()).channels;
  expect(red?.mean).toBeLessThan(50);
  expect(red?.max).toBeGreaterThan(200);
});

test.describe('the performance lock', () => {
  test.beforeEach(async ({ page }) => {
    await enableGestures(page);
    await pressReaderButton(page, 'Lock');
  });

  test('keeps turns by tap, pedal and gesture', async ({ page }) => {
    await page.mouse.click(780, 300);
    await page.keyboard.press('Space');
    await performGesture(page, 'rightWink');
    await expect(getPageCanvas(page, 4)).toBeVisible();
  });

  test('ignores stray touches', async ({ page }) => {
    await getButton(page, 'Hold to unlock').click();
    await page.mouse.dblclick(410, 600);
    await expectTurns(page, 'ArrowRight', [2]);
    await page.mouse.click(410, 600);
    await expect(page.getByRole('button')).toHaveAccessibleName('Hold to unlock');
    expect((await getClientRect(getPageCanvas(page, 2))).width).toBe(820);
  });

  test('opens with a deliberate hold', async ({ page }) => {
    await getButton(page, 'Hold to unlock').hover();
    await page.mouse.down();
    await expect(getButton(page, 'Close reader')).toBeVisible();
  });
});
