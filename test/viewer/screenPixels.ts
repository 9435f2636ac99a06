import { expect } from '@playwright/test';
import sharp from 'sharp';
import type { WebViewDriver } from './WebViewDriver';

const MAX_DARK_LEVEL = 140;
const MIN_CHANGED_PIXEL_COUNT = 40;

/** Returns one byte per pixel of the screen: 0 if it is dark, and otherwise 255. */
async function captureDarkPixels(driver: WebViewDriver): Promise<Buffer> {
  return sharp(await driver.takeScreenshot())
    .flatten({ background: 'white' })
    .threshold(MAX_DARK_LEVEL)
    .extractChannel(0)
    .raw()
    .toBuffer();
}

/** Runs `action`, and waits until the screen has dark pixels where it had none before. */
export async function expectNewContent<Result>(
  driver: WebViewDriver,
  action: () => Promise<Result>,
): Promise<Result> {
  const previousPixels = await captureDarkPixels(driver);
  const result = await action();
  const countNewPixels = async () =>
    (await captureDarkPixels(driver)).filter(
      (level, index) => level === 0 && previousPixels[index] !== 0,
    ).length;
  await expect.poll(countNewPixels).toBeGreaterThan(MIN_CHANGED_PIXEL_COUNT);
  return result;
}
