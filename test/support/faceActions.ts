import { expect, type Locator, type Page } from '@playwright/test';
import type { CameraFailure } from '../../src/ports/FaceTracker';
import {
  createGestureScript,
  type Expression,
  type ExpressionName,
  type FaceScript,
} from '../faces/faceScripts';

export function getGestureSwitch(page: Page): Locator {
  return page.getByRole('switch', { name: 'Gestures', exact: true });
}

export function getCameraStatus(page: Page): Locator {
  return page.getByRole('status').filter({ hasText: /^(Searching|Tracking|Cooldown)$/ });
}

/** Switches gestures on, in the Reader or the Web tab, and waits until the face is tracked. */
export async function enableGestures(page: Page): Promise<void> {
  await getGestureSwitch(page).check();
  await expect(getCameraStatus(page)).toHaveText('Tracking');
}

export function isCameraRunning(page: Page): Promise<boolean> {
  return page.evaluate(() => window.standIns.faceTracker.isCapturing);
}

/** Waits until the camera runs, then plays `script` without waiting for its duration. */
export async function playFaceScript(page: Page, script: FaceScript): Promise<void> {
  await expect.poll(() => isCameraRunning(page)).toBe(true);
  await page.evaluate((steps) => window.standIns.faceTracker.playScript(steps), script);
}

/** Makes one expression and skips the cooldown. By default `rightWink` is Forward. */
export function performGesture(page: Page, name: ExpressionName, holdMs?: number): Promise<void> {
  return playFaceScript(page, createGestureScript(name, holdMs));
}

/** Keeps `expression` on the face, in real time, until it is set again. */
export async function setExpression(page: Page, expression: Expression): Promise<void> {
  await page.evaluate((value) => (window.standIns.faceTracker.expression = value), expression);
}

/** Applies from the next start of the camera. */
export async function setCameraFailure(page: Page, failure: CameraFailure | null): Promise<void> {
  await page.evaluate((value) => (window.standIns.faceTracker.failure = value), failure);
}

export function getHapticTickCount(page: Page): Promise<number> {
  return page.evaluate(() => window.standIns.hapticTickCount);
}
