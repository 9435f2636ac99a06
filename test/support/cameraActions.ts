import { chromium, type Browser, type Page } from '@playwright/test';
import { getChromiumLaunchOptions, getFakeCameraArgs } from '../../scripts/chromium';

declare global {
  interface Window {
    cameraTracks: MediaStreamTrack[];
  }
}

/** Launches a Chromium whose camera plays an MJPEG file in a loop. */
export function launchWithCamera(clipPath: string): Promise<Browser> {
  return chromium.launch(getChromiumLaunchOptions(getFakeCameraArgs(clipPath)));
}

/** Collects the tracks that the app opens in `window.cameraTracks`. Call before loading it. */
export async function recordCameraTracks(page: Page): Promise<void> {
  await page.addInitScript(() => {
    window.cameraTracks = [];
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (constraints) => {
      const stream = await getUserMedia(constraints);
      window.cameraTracks.push(...stream.getTracks());
      return stream;
    };
  });
}

export function getCameraTrackStates(page: Page): Promise<MediaStreamTrackState[]> {
  return page.evaluate(() => window.cameraTracks.map(({ readyState }) => readyState));
}

/** Headless Chromium never hides a page, so this reports the change as a browser would. */
export async function setPageVisibility(page: Page, state: DocumentVisibilityState): Promise<void> {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}
