import { expect } from '@playwright/test';
import { PAGE_FETCHER_PATH } from '../../protocol/web/pageFetcher';
import {
  ARTICLE_PAGE,
  createLinesPage,
  createWebpage,
  RECIPE_PAGES,
  SONG_TEXT,
} from '../fixtures/webpages';
import { PRODUCTION_APP_PATH } from '../support/addresses';
import { getButton, openApp, selectTab } from '../support/appActions';
import {
  enableGestures,
  getHapticTickCount,
  isCameraRunning,
  performGesture,
} from '../support/faceActions';
import { respondWith } from '../support/loopbackSite';
import { getClientRect } from '../support/readerActions';
import {
  browseTo,
  enterAddress,
  expectAtTop,
  getAddressField,
  getReadingViewSwitch,
  getWebpage,
  getWebpageScrollY,
  test,
} from '../support/webActions';

const PICTURE_SVG = '<svg xmlns="http://www.w3.org/2000/svg" width="40" height="40"/>';

test('a wink scrolls by 90% of the screen, and the camera stops on another tab', async ({
  page,
  startSite,
}) => {
  const site = await startSite({ '/': createLinesPage('Lines') });
  await browseTo(page, site.origin);
  await enableGestures(page);

  await performGesture(page, 'rightWink');

  const { height } = await getClientRect(page.getByTitle('Webpage'));
  await expect.poll(() => getWebpageScrollY(page)).toBe(Math.floor(height * 0.9));
  await expect.poll(() => getHapticTickCount(page)).toBe(1);
  await selectTab(page, 'Library');
  await expect.poll(() => isCameraRunning(page)).toBe(false);
});

test('links, Back, Forward and Reload work as in a browser', async ({ page, startSite }) => {
  const site = await startSite({
    '/songs/': createLinesPage(
      'First',
      '<a href="#line-50">Coda</a><a href="next" target="_blank" style="position: fixed; right: 0">Next</a>',
    ),
    '/songs/next': createWebpage('Second', 'Second page'),
  });
  await browseTo(page, `${site.origin.replace('http://', '')}/songs/`);
  const webpage = getWebpage(page);

  await webpage.getByRole('link', { name: 'Coda' }).click();
  await expect(webpage.locator('#line-50')).toBeInViewport();
  await webpage.getByRole('link', { name: 'Next' }).click();
  await expect(webpage.getByText('Second page')).toBeVisible();
  await expect(getAddressField(page)).toHaveValue(`${site.origin}/songs/next`);

  await getButton(page, 'Back').click();
  await expect(webpage.locator('#line-50')).toBeInViewport();
  await getButton(page, 'Forward').click();
  await expect(webpage.getByText('Second page')).toBeVisible();

  await getButton(page, 'Reload').click();
  await expect
    .poll(() => site.requests.map((request) => request.url))
    .toEqual(['/songs/', '/songs/next', '/songs/next']);
});

test("a page's styles and pictures load from its site, without a referrer", async ({
  page,
  startSite,
}) => {
  const site = await startSite({
    '/': createWebpage(
      'Styled',
      `<meta name="referrer" content="unsafe-url"><link rel="stylesheet" href="site.css" crossorigin>
       <h1 id="title">Styled</h1><img data-src="lazy.svg" referrerpolicy="unsafe-url">`,
    ),
    '/site.css': respondWith('text/css', '#title { color: rgb(0, 128, 0) }'),
    '/lazy.svg': respondWith('image/svg+xml', PICTURE_SVG),
  });
  await browseTo(page, site.origin);

  await expect(getWebpage(page).getByRole('heading')).toHaveCSS('color', 'rgb(0, 128, 0)');
  await expect(getWebpage(page).locator('img')).toHaveJSProperty('naturalWidth', 40);
  expect(site.requests.flatMap((request) => request.headers.referer ?? [])).toEqual([]);
});

test('a page runs no script, submits no form and loads no other document', async ({
  page,
  startSite,
}) => {
  const attack = "top.document.title = 'attacked'";
  const site = await startSite({
    '/': createWebpage(
      'Hostile',
      `<script>${attack}</script><script src="/script"></script><svg onload="${attack}"></svg>
       <meta http-equiv="refresh" content="0; url=/refresh"><link rel="prefetch" href="/prefetch">
       <iframe src="/frame"></iframe><object data="/object"></object>
       <a href="javascript:${attack}">Script link</a>
       <form action="/form"><button onclick="${attack}">Send</button></form>
       <a href="/end" ping="/ping" target="_top">End</a>`,
    ),
    '/end': createWebpage('End', 'The end'),
  });
  await browseTo(page, site.origin);

  for (const label of ['Script link', 'Send', 'End']) {
    await getWebpage(page).getByText(label, { exact: true }).click();
  }

  await expect(getWebpage(page).getByText('The end')).toBeVisible();
  await expect(page).toHaveTitle('Hands Free Page Turner');
  expect(site.requests.map((request) => request.url)).toEqual(['/', '/end']);
});

test("a cookie banner closes without the page's script", async ({ page, startSite }) => {
  const banner = '<div id="cookies" style="position: fixed"><button>Accept</button></div>';
  await browseTo(page, (await startSite({ '/': createLinesPage('Lines', banner) })).origin);

  await getWebpage(page).getByRole('button').click();

  await expect(getWebpage(page).locator('#cookies')).toBeHidden();
});

test('a text file stays text', async ({ page, startSite }) => {
  const text = `<b>Intro</b>\n${SONG_TEXT}`;
  await browseTo(page, (await startSite({ '/': respondWith('text/plain', text) })).origin);

  await expect(getWebpage(page).locator('pre')).toHaveJSProperty('textContent', text);
});

test('ctrl+wheel enlarges the text, and keeps the paragraph at the top', async ({
  page,
  startSite,
}) => {
  await browseTo(page, `${(await startSite({ '/': ARTICLE_PAGE })).origin}/#paragraph-12`);
  const paragraph = getWebpage(page).locator('#paragraph-12');
  const { width } = await getClientRect(paragraph);

  await page.mouse.move(400, 500);
  await page.keyboard.down('Control');
  await page.mouse.wheel(0, -100);

  await expect.poll(async () => (await getClientRect(paragraph)).width).toBeLessThan(width * 0.8);
  await expectAtTop(paragraph);
});

test('rotating a tablet keeps the page and the paragraph at its top', async ({
  page,
  startSite,
}) => {
  const site = await startSite({ '/': ARTICLE_PAGE });
  await browseTo(page, `${site.origin}/#paragraph-12`);

  await page.setViewportSize({ width: 1180, height: 820 });

  const paragraph = getWebpage(page).locator('#paragraph-12');
  await expect.poll(async () => (await getClientRect(paragraph)).width).toBeGreaterThan(900);
  await expectAtTop(paragraph);
  expect(site.requests).toHaveLength(1);
});

test('a pedal steps through a recipe after the Reading view switch was clicked', async ({
  page,
  startSite,
}) => {
  await browseTo(page, (await startSite({ '/': RECIPE_PAGES['JSON-LD'] })).origin);
  await getReadingViewSwitch(page).click();
  await expect(getWebpage(page).locator('.reading-view')).toBeVisible();

  await page.keyboard.press('Space');

  await expect(getWebpage(page).getByRole('heading', { name: 'Step 1 of 3' })).toBeVisible();
});

test('a link leaves the Reading view, and Back returns to it', async ({ page, startSite }) => {
  const site = await startSite({ '/': ARTICLE_PAGE, '/pegs': createWebpage('Pegs', 'Sold out') });
  await browseTo(page, site.origin);
  await getReadingViewSwitch(page).click();
  const link = getWebpage(page).locator('.reading-view').getByText('clothes pegs');

  await link.click();
  await expect(getWebpage(page).getByText('Sold out')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(link).toBeVisible();
});

test('each failure names its cause', async ({ page, startSite }) => {
  const site = await startSite({
    '/app': createWebpage('App', '<noscript>Enable JavaScript</noscript><div id="root"></div>'),
    '/score.pdf': respondWith('application/pdf', '%PDF-1.7'),
  });
  await openApp(page);
  await selectTab(page, 'Web');

  for (const [address, expectedMessage] of Object.entries({
    'pea soup': 'Enter a web address',
    [`${site.origin}/missing`]: 'The site answered with error 404',
    [`${site.origin}/app`]: 'This page shows nothing without its scripts',
    [`${site.origin}/score.pdf`]: 'This address is a file, not a webpage',
    [`http://unlisted.test:${site.port}/app`]: 'This address is not public',
  })) {
    await enterAddress(page, address);
    await expect(page.getByText(expectedMessage)).toBeVisible();
  }
});

test('without a library key, the production app leads to the Cloud screen', async ({ page }) => {
  await openApp(page, PRODUCTION_APP_PATH);
  await selectTab(page, 'Web');
  await expect(page.getByText('Connect your server to read webpages')).toBeVisible();

  await getButton(page, 'Set up cloud').click();

  await expect(page.getByRole('heading', { name: 'Cloud', exact: true })).toBeVisible();
});

test('the keyless fetcher refuses other origins', async ({ request, startSite }) => {
  const site = await startSite({ '/': 'Private' });

  const response = await request.post(PAGE_FETCHER_PATH, {
    headers: { origin: site.origin },
    data: { url: site.origin },
  });

  expect(response.status()).toBe(403);
  expect(site.requests).toHaveLength(0);
});
