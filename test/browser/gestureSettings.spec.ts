import { expect, test } from '@playwright/test';
import { EXPRESSIONS } from '../faces/faceScripts';
import { expectNoAxeViolations } from '../support/accessibility';
import { getButton, openApp, selectTab } from '../support/appActions';
import {
  isCameraRunning,
  performGesture,
  playFaceScript,
  setExpression,
} from '../support/faceActions';
import { getGestureOption } from '../support/settingsActions';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await selectTab(page, 'Settings');
});

test('the same gesture for both directions is rejected', async ({ page }) => {
  await getGestureOption(page, 'Forward', 'Mouth open').check();
  await getGestureOption(page, 'Back', 'Mouth open').check();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText(
    'Forward and Back cannot use the same gesture.',
  );

  await page.reload();
  await selectTab(page, 'Settings');
  await expect(getGestureOption(page, 'Forward', 'Right wink')).toBeChecked();
  await expect(getGestureOption(page, 'Back', 'Left wink')).toBeChecked();
});

test('leaving with unsaved changes offers to save them', async ({ page }) => {
  await getGestureOption(page, 'Back', 'None').check();
  await selectTab(page, 'Library');
  await getButton(page, 'Save now').click();
  await expect(page.getByText('Settings saved.')).toBeVisible();
});

test('the preview tries unsaved settings', async ({ page }) => {
  await page.getByRole('switch', { name: 'Swap left and right' }).check();
  await getButton(page, 'Start preview').click();
  await performGesture(page, 'rest');
  await setExpression(page, EXPRESSIONS.rightWink);

  await expect(page.getByRole('meter', { name: 'Left wink level' })).toHaveAttribute(
    'aria-valuenow',
    '90',
  );
  await expect(page.getByText('Turns: 0 forward, 1 back')).toBeVisible();
  await expectNoAxeViolations(page);
});

test('the preview runs the camera only from its start until the tab is left', async ({ page }) => {
  expect(await isCameraRunning(page)).toBe(false);
  await getButton(page, 'Start preview').click();
  await expect.poll(() => isCameraRunning(page)).toBe(true);
  await selectTab(page, 'Library');
  await expect.poll(() => isCameraRunning(page)).toBe(false);
});

test('the guided set-up saves the only gesture that the user can make', async ({ page }) => {
  await page.getByRole('button', { name: 'Guided set-up' }).click();
  // Without a face the steps wait, so only the script advances them.
  await setExpression(page, EXPRESSIONS.noFace);
  await getButton(page, 'Start').click();
  await playFaceScript(page, [[EXPRESSIONS.rest, 60_000]]);
  await expect(page.getByText('Next: Raised brows')).toBeVisible();
  await playFaceScript(page, [[EXPRESSIONS.browRaise, 5000]]);
  await getButton(page, 'Use these gestures').click();

  await expect(getGestureOption(page, 'Forward', 'Raised brows')).toBeChecked();
  await expect(getGestureOption(page, 'Back', 'None')).toBeChecked();
});
