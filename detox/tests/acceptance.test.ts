import { expect } from '@jest/globals';
import { by, device, element } from 'detox';
import * as app from './appActions';

const A4_HEIGHT_TO_WIDTH_RATIO = 842 / 595;
const MIN_STROKE_PIXEL_COUNT = 300;

beforeEach(async () => {
  await device.launchApp({ delete: true });
  await device.setOrientation('portrait');
});

test('a fresh installation has an empty library', async () => {
  await app.expectText('No documents yet – import a PDF, ebook or webpage.');
  await app.expectNoText('ALL DOCUMENTS');
});

test('a webpage shows the offline message without a connection', async () => {
  await app.runStandInAction('disconnectNetwork');
  await app.tapLabel('Import');
  await app.tapText('Webpage address');
  await app.submitDialogText('https://example.com/recipe');

  await app.tapLabel('Open');

  await app.expectText('Offline – webpage unavailable');
});

describe('with imported scores', () => {
  beforeEach(app.importScores);

  test('a PDF is listed with its page count and opens at page 1', async () => {
    await app.expectText(/10 pages.*/);

    await app.tapText('Sonata');

    await app.expectText('Page 1 of 10');
  });

  test('a right wink turns forward with a haptic tick', async () => {
    await app.openSonata(3);
    await app.enableGestures();

    await app.runStandInAction('winkRight');

    await app.expectText('Page 4 of 10');
    expect(await app.waitForNonZeroReading('hapticTickCount')).toBe(1);
  });

  test('a blink turns nothing', async () => {
    await app.openSonata(3);
    await app.enableGestures();

    await app.runStandInAction('blink');
    // Turns run in order, so a turn by the blink would precede this one.
    await app.runStandInAction('winkRight');

    await app.expectText('Page 4 of 10');
    expect(await app.getStandInReading('hapticTickCount')).toBe(1);
  });

  test('a second gesture within the cooldown turns nothing', async () => {
    // At the shortest hold, only the cooldown keeps the second opening from turning.
    await app.changeSettings(async () => {
      await app.tapSetting('Mouth open');
      await (
        await app.scrollToSetting(element(by.id('Hold time slider')))
      ).adjustSliderToPosition(0);
      await app.expectText('100 ms');
    });
    await app.openSonata(3);
    await app.enableGestures();

    await app.runStandInAction('openMouthTwice');
    await app.expectText('Page 4 of 10');
    await app.runStandInAction('openMouthTwice');

    await app.expectText('Page 5 of 10');
    expect(await app.getStandInReading('hapticTickCount')).toBe(2);
  });

  test('one gesture for both directions is rejected, and the old settings are kept', async () => {
    await app.tapLabel('Settings');
    await app.tapSetting('Mouth open', 0);
    await app.tapSetting('Mouth open', 1);

    await app.tapLabel('Save');

    await app.expectText('Your previous settings are kept.');
    await app.tapLabel('Library');
    await app.openSonata(3);
    await app.enableGestures();
    await app.runStandInAction('winkRight');
    await app.expectText('Page 4 of 10');
  });

  test('a set list continues with its next item', async () => {
    await app.tapLabel('Set Lists');
    await app.tapLabel('New set list');
    await app.submitDialogText('Recital');
    await app.tapLabel('Add items');
    for (const text of ['Minuet', 'Sonata', 'Done']) await app.tapDialogText(text);
    await app.tapLabel('Play set');
    await app.enableGestures();
    await app.runStandInAction('winkRight');
    await app.expectText('Page 2 of 2');

    await app.runStandInAction('winkRight');

    await app.expectText('Page 1 of 10');
  });

  test('a denied camera is explained, and a swipe still turns', async () => {
    await app.runStandInAction('denyCamera');
    await app.openSonata(3);

    await app.tapLabel('Gestures');
    await app.expectText('Camera access is needed for hands-free turning');
    await element(by.id('viewer')).swipe('left', 'fast', 0.5, 0.8, 0.6);

    await app.expectText('Page 4 of 10');
  });

  test('a saved stroke is visible when the document is reopened', async () => {
    // Detox cannot simulate a stylus.
    await app.changeSettings(() => app.tapSetting('Finger draws'));
    await app.openSonata(2);
    const printedPixelCount = await app.waitForInkPixels(MIN_STROKE_PIXEL_COUNT);

    await app.tapLabel('Annotate');
    await (await app.findElement(by.id('pointer-surface'))).swipe('right', 'slow', 0.5, 0.2, 0.5);
    await app.tapLabel('Save');
    await app.tapLabel('Close reader');
    await device.launchApp({ newInstance: true });
    await app.tapText('Sonata');

    await app.expectText('Page 2 of 10');
    await app.waitForInkPixels(printedPixelCount + MIN_STROKE_PIXEL_COUNT);
  });

  test('scroll mode moves a zoomed landscape page by half a screen', async () => {
    await app.openSonata(3);
    await app.tapLabel('Display');
    await app.tapDialogText('Fit width');
    await app.tapDialogText('Scrolls a step');
    await app.tapLabel('Close');
    await device.setOrientation('landscape');
    await app.enableGestures();

    await app.runStandInAction('winkRight');

    const { width, height } = await app.getViewerSize();
    const scrollDistance =
      (await app.waitForNonZeroReading('scrollY')) * width * A4_HEIGHT_TO_WIDTH_RATIO;
    expect(scrollDistance / height).toBeCloseTo(0.5, 1);
  });

  test('deleting a document removes its bookmarks', async () => {
    await app.openSonata(2);
    await app.tapLabel('Bookmark');
    await app.tapLabel('Dismiss');
    await app.goToPage(5);
    await app.tapLabel('Bookmark');
    await app.tapLabel('Close reader');
    await app.expectText('BOOKMARKS');

    await element(by.text('Sonata')).atIndex(0).longPress();
    await app.tapDialogText('Delete');
    await app.expectText('Delete “Sonata”?');
    await app.tapDialogText('Delete');

    await app.expectNoText('Sonata');
    await app.expectNoText('BOOKMARKS');
  });
});
