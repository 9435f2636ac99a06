import { expect, test, type Page } from '@playwright/test';
import { EXPRESSIONS } from '../faces/faceScripts';
import { closeReader, expectPage, getButton, openDocument, selectTab } from '../support/appActions';
import {
  enableGestures,
  getCameraStatus,
  getGestureSwitch,
  getHapticTickCount,
  isCameraRunning,
  performGesture,
  playFaceScript,
  setCameraFailure,
  setExpression,
} from '../support/faceActions';
import { dragFingers, goToPage, openScore } from '../support/readerActions';
import { getGestureOption, saveSettings } from '../support/settingsActions';

test.use({ hasTouch: true });
test.beforeEach(({ page }) => openScore(page, 'Partita', 10));

async function enableGesturesOnPage3(page: Page): Promise<void> {
  await enableGestures(page);
  await goToPage(page, 3);
  await expectPage(page, 3, 10);
}

test('a right wink of 300 ms turns forward with a haptic tick', async ({ page }) => {
  await enableGesturesOnPage3(page);
  await performGesture(page, 'rightWink', 300);
  await expectPage(page, 4, 10);
  await expect.poll(() => getHapticTickCount(page)).toBe(1);
});

test('a blink is ignored', async ({ page }) => {
  await enableGesturesOnPage3(page);
  await performGesture(page, 'blink');
  // Turns run in order, so the wink reaches page 2 only if the blink moved nothing.
  await performGesture(page, 'leftWink');
  await expectPage(page, 2, 10);
  await expect.poll(() => getHapticTickCount(page)).toBe(1);
});

test('a second mouth opening within the cooldown is ignored', async ({ page }) => {
  await closeReader(page);
  await selectTab(page, 'Settings');
  await getGestureOption(page, 'Forward', 'Mouth open').check();
  await page.getByRole('slider', { name: 'Hold time' }).press('Home');
  await saveSettings(page);
  await selectTab(page, 'Library');
  await openDocument(page, 'Partita');
  await enableGestures(page);

  const { rest, mouthOpen } = EXPRESSIONS;
  await playFaceScript(page, [
    [rest, 100],
    [mouthOpen, 170],
    [rest, 130],
    [mouthOpen, 170],
    [rest, 1000],
  ]);
  await expectPage(page, 2, 10);

  await performGesture(page, 'mouthOpen', 170);
  await expectPage(page, 3, 10);
  await expect.poll(() => getHapticTickCount(page)).toBe(2);
});

test('without camera permission, a message is shown and swiping still turns', async ({ page }) => {
  await setCameraFailure(page, 'denied');
  await getGestureSwitch(page).click();
  await expect(page.getByText('Camera access is needed for hands-free turning')).toBeVisible();
  await expect(getGestureSwitch(page)).not.toBeChecked();

  await dragFingers(page, [600, 700, 200, 700]);
  await expectPage(page, 2, 10);
});

test('a busy camera starts when the user tries again', async ({ page }) => {
  await setCameraFailure(page, 'busy');
  await getGestureSwitch(page).click();
  await expect(page.getByText('The camera is in use by another app')).toBeVisible();

  await setCameraFailure(page, null);
  await getButton(page, 'Try again').click();
  await expect(getCameraStatus(page)).toHaveText('Tracking');
});

test('the camera stops outside the Reader, and the switch is remembered', async ({ page }) => {
  await enableGestures(page);
  await closeReader(page);
  await expect.poll(() => isCameraRunning(page)).toBe(false);

  await page.reload();
  await openDocument(page, 'Partita');
  await expect(getCameraStatus(page)).toHaveText('Tracking');
});

test('the indicator says why gestures cannot work', async ({ page }) => {
  await enableGestures(page);
  await setExpression(page, { limitation: 'tooFar' });
  await expect(page.getByText('Too far')).toBeVisible();
});
