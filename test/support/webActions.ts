import { test as baseTest, expect, type FrameLocator, type Page } from '@playwright/test';
import { getChromiumLaunchOptions } from '../../scripts/chromium';
import { openApp, selectTab } from './appActions';
import {
  LOOPBACK_ADDRESS,
  startLoopbackSite,
  type LoopbackSite,
  type SiteRoutes,
} from './loopbackSite';

/** Saved pages refer to their real sites. Unlike request routing, this also stops preconnects. */
export const LOOPBACK_ONLY_LAUNCH_OPTIONS = getChromiumLaunchOptions([
  '--no-proxy-server',
  `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_ADDRESS}`,
]);

/** Adds `startSite`, whose sites close with the test. */
export const test = baseTest.extend<{ startSite: (routes: SiteRoutes) => Promise<LoopbackSite> }>({
  async startSite({ context }, use) {
    await use(async (routes) => {
      const site = await startLoopbackSite(routes);
      context.on('close', site.close);
      return site;
    });
  },
});

/** Finds the sandboxed frame of the Reader if it is open, and otherwise of the Web tab. */
export function getWebpage(page: Page): FrameLocator {
  return page
    .locator('iframe[title="Webpage"]')
    .last()
    .contentFrame()
    .locator('iframe')
    .last()
    .contentFrame();
}

export function getAddressField(page: Page) {
  return page.getByRole('textbox', { name: 'Address' });
}

export function getReadingViewSwitch(page: Page) {
  return page.getByRole('switch', { name: 'Reading view' });
}

export async function enterAddress(page: Page, address: string): Promise<void> {
  await getAddressField(page).fill(address);
  await page.keyboard.press('Enter');
}

/** Starts the app and opens `address` in the Web tab. */
export async function browseTo(page: Page, address: string): Promise<void> {
  await openApp(page);
  await selectTab(page, 'Web');
  await enterAddress(page, address);
  await expect(getReadingViewSwitch(page)).toBeEnabled();
}
