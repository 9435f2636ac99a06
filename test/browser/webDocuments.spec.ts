import { expect } from '@playwright/test';
import { createScorePdf } from '../fixtures/scorePdf';
import { createLinesPage } from '../fixtures/webpages';
import {
  closeReader,
  expectPage,
  getButton,
  getDocumentButton,
  openApp,
  selectTab,
} from '../support/appActions';
import { createSetList, openLibraryWith } from '../support/libraryActions';
import { dragFingers } from '../support/readerActions';
import {
  browseTo,
  getWebpage,
  getWebpageScrollY,
  importAddress,
  test,
} from '../support/webActions';

const OFFLINE_MESSAGE = 'Offline – webpage unavailable';
const ROUTES = {
  '/': createLinesPage(
    'Folk songs',
    '<a href="/other" style="position: fixed; top: 50%">Other</a>',
  ),
  '/other': createLinesPage('Other', '<h1>Other songs</h1>'),
};

test('offline, a webpage shows the offline message', async ({ page, context, startSite }) => {
  await openApp(page);
  await importAddress(page, (await startSite(ROUTES)).origin);
  await context.setOffline(true);

  await getDocumentButton(page, 'Folk songs').click();
  await expect(page.getByText(OFFLINE_MESSAGE)).toBeVisible();

  await context.setOffline(false);
  await expect(getWebpage(page).locator('#line-1')).toBeVisible();
});

test('in a set, a tap and a swipe turn past the offline message', async ({
  page,
  context,
  startSite,
}) => {
  await openLibraryWith(page, [await createScorePdf('Sonata', 1)]);
  await importAddress(page, (await startSite(ROUTES)).origin);
  await createSetList(page, 'Gig', ['Folk songs', 'Sonata']);
  await context.setOffline(true);
  await getButton(page, 'Play set').click();
  await expect(page.getByText(OFFLINE_MESSAGE)).toBeVisible();

  await page.mouse.click(780, 300);
  await expectPage(page, 1, 1);
  await page.keyboard.press('ArrowLeft');
  await expect(page.getByText(OFFLINE_MESSAGE)).toBeVisible();

  await dragFingers(page, [550, 300, 300, 300]);
  await expectPage(page, 1, 1);
});

test('a web document reopens where it was left, wherever its links led afterwards', async ({
  page,
  startSite,
}) => {
  await openApp(page);
  await importAddress(page, (await startSite(ROUTES)).origin);
  await getDocumentButton(page, 'Folk songs').click();
  const webpage = getWebpage(page);
  await expect(webpage.locator('#line-1')).toBeVisible();
  await page.keyboard.press('PageDown');
  await expect(webpage.locator('#line-1')).not.toBeInViewport();
  const scrollY = await getWebpageScrollY(page);
  await webpage.getByRole('link').click();
  await expect(webpage.getByRole('heading', { name: 'Other songs' })).toBeVisible();

  await closeReader(page);
  await getDocumentButton(page, 'Folk songs').click();

  await expect.poll(() => getWebpageScrollY(page)).toBe(scrollY);
});

test('bookmarks in the Web tab share one document, and lead back to their position', async ({
  page,
  startSite,
}) => {
  await browseTo(page, `${(await startSite(ROUTES)).origin}/#line-20`);
  const bookmarkSwitch = page.getByRole('switch', { name: 'Bookmark' });
  await bookmarkSwitch.click();
  await expect(bookmarkSwitch).toBeChecked();
  await page.keyboard.press('PageDown');
  await expect(bookmarkSwitch).not.toBeChecked();
  await bookmarkSwitch.click();
  await expect(bookmarkSwitch).toBeChecked();
  const scrollY = await getWebpageScrollY(page);

  await selectTab(page, 'Library');
  await expect(page.getByRole('button', { name: /^Folk songs/ })).toHaveCount(1);
  await page
    .getByRole('button', { name: /^Saved place/ })
    .first()
    .click();
  await expect(getButton(page, 'Close reader')).toBeVisible();
  await expect.poll(() => getWebpageScrollY(page)).toBe(scrollY);
});
