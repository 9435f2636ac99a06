import { chromium } from '@playwright/test';
import { getChromiumLaunchOptions } from '../../scripts/chromium';
import type { WebViewDriver } from './WebViewDriver';

/** The engine of Android's WebView. */
export async function launchChromiumWebView(): Promise<WebViewDriver> {
  const browser = await chromium.launch(
    getChromiumLaunchOptions(['--allow-file-access-from-files']),
  );
  const page = await browser.newPage();
  // Android's WebView rejects `fetch` for file:// URLs, which desktop Chromium allows.
  await page.addInitScript('delete window.fetch');
  return {
    async loadUrl(url) {
      await page.goto(url);
    },
    evaluateExpression: (expression) => page.evaluate(expression),
    pressRightArrow: () => page.keyboard.press('ArrowRight'),
    takeScreenshot: () => page.screenshot(),
    close: () => browser.close(),
  };
}
