import {
  test as baseTest,
  expect,
  type FrameLocator,
  type Locator,
  type Page,
} from '@playwright/test';
import { getChromiumLaunchOptions } from '../../scripts/chromium';
import { getButton, openApp, selectTab } from './appActions';
import { InjectedPage } from './InjectedPage';
import {
  LOOPBACK_ADDRESS,
  startLoopbackSite,
  type LoopbackSite,
  type SiteRoutes,
} from './loopbackSite';
import { getClientRect } from './readerActions';

/** Saved pages refer to their real sites. Unlike request routing, this also stops preconnects. */
export const LOOPBACK_ONLY_LAUNCH_OPTIONS = getChromiumLaunchOptions([
  '--no-proxy-server',
  `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_ADDRESS}`,
]);

interface WebFixtures {
  /** The site closes with the test. */
  startSite: (routes: SiteRoutes) => Promise<LoopbackSite>;
  /** Loads `route` into `page` itself, and injects the phones' script. */
  openLivePage: (route: SiteRoutes[string]) => Promise<InjectedPage>;
}

export const test = baseTest.extend<WebFixtures>({
  async startSite({ context }, use) {
    await use(async (routes) => {
      const site = await startLoopbackSite(routes);
      context.on('close', site.close);
      return site;
    });
  },
  async openLivePage({ page, startSite }, use) {
    await use(async (route) => {
      await page.goto((await startSite({ '/': route })).origin);
      const livePage = new InjectedPage((expression) => page.evaluate(expression));
      await livePage.injectScript();
      return livePage;
    });
  },
});

/** Finds the sandboxed frame that is on the screen. A page that is still loading comes before it. */
export function getWebpage(page: Page): FrameLocator {
  return page
    .locator('iframe[title="Webpage"]:visible')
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

export function getWebpageScrollY(page: Page): Promise<number> {
  return getWebpage(page)
    .locator('html')
    .evaluate(() => window.scrollY);
}

export async function expectAtTop(element: Locator): Promise<void> {
  await expect.poll(async () => Math.abs((await getClientRect(element)).y)).toBeLessThan(2);
}

/** Saves `address` through the Library's Import menu. */
export async function importAddress(page: Page, address: string): Promise<void> {
  await getButton(page, 'Import').click();
  await getButton(page, 'Webpage address').click();
  await enterAddress(page, address);
  await expect(page.getByRole('dialog')).toBeHidden();
}
