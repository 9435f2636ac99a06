import { readdirSync, readFileSync } from 'node:fs';
import { expect, type Page } from '@playwright/test';
import { enableGestures, getHapticTickCount, performGesture } from '../support/faceActions';
import { requireDataDirectory } from '../support/externalData';
import { respondWith } from '../support/loopbackSite';
import {
  browseTo,
  getReadingViewSwitch,
  getWebpage,
  LOOPBACK_ONLY_LAUNCH_OPTIONS,
  test,
} from '../support/webActions';

/** What each page's Reading view must contain, from its start to its end. */
const EXPECTED_TEXTS = {
  'article-euc-kr.html': /URL을 파일시스템 위치로 대응하기.*사용자 디렉토리.*File Not Found/s,
  'article-v8-blog.html': /Outside the web.*emcc -O3 add.c.*That’s how.*help is welcome/s,
  'article-wikipedia-long.html': /Māori.*Demography.*External links/s,
  'article-wikipedia-math.html': /conjugate transpose—that is.*Rayleigh quotient/s,
  'article-wikipedia.html': /free-software community.*Conferences and events/s,
  'chords-amazing-grace.html': /GAmazing Dgrace how Gsweet the Dsound.*Dnow I Gsee/s,
  'recipe-grimgrains.html':
    /4 servings — 20 minutes.*160 g, grated.*Peel the nagaimo.*finely chopped scallions/s,
  'recipe-myplate-1.html': /Serves 24.*2 cups dried figs.*rolled oats/s,
  'recipe-myplate-2.html': /For the Vinaigrette.*rice vinegar.*For the Salad.*brown rice/s,
  'recipe-nih.html': /½ C blackberries.*Serve two skewers/s,
  'recipe-wikibooks.html': /Ingredients.*puréed pumpkin.*Procedure.*350°F.*Let cool/s,
};

/** This page is UTF-8 under a <meta> that says otherwise, so only its header can make it right. */
const CONTENT_TYPES: Record<string, string> = { 'recipe-nih.html': 'text/html; charset=utf-8' };

const resolveDocumentPath = requireDataDirectory('DOCUMENTS_DIR');
test.use({ launchOptions: LOOPBACK_ONLY_LAUNCH_OPTIONS });

function isAtBottom(page: Page): Promise<boolean> {
  return getWebpage(page)
    .locator('html')
    .evaluate((root) => root.scrollTop + root.clientHeight >= root.scrollHeight - 2);
}

test('every saved webpage is covered below', () => {
  expect(readdirSync(resolveDocumentPath('html')).sort()).toEqual(Object.keys(EXPECTED_TEXTS));
});

for (const [fileName, expectedText] of Object.entries(EXPECTED_TEXTS)) {
  test(`${fileName} reads to its end by gesture, and in the Reading view`, async ({
    page,
    startSite,
  }) => {
    const bytes = readFileSync(resolveDocumentPath(`html/${fileName}`));
    const site = await startSite({
      '/': respondWith(CONTENT_TYPES[fileName] ?? 'text/html', bytes),
    });
    await browseTo(page, site.origin);
    await enableGestures(page);

    for (let turnCount = 1; !(await isAtBottom(page)); turnCount++) {
      await performGesture(page, 'rightWink');
      await expect.poll(() => getHapticTickCount(page), { intervals: [10] }).toBe(turnCount);
    }
    // Text in a wrong encoding has replacement characters, or UTF-8 lead bytes read as Latin-1.
    await expect(getWebpage(page).locator('body')).not.toContainText(/\uFFFD|[ÂÃ][\u00A1-\u00BF]/);

    await getReadingViewSwitch(page).click();
    await expect(getWebpage(page).locator('.reading-view')).toContainText(expectedText);
  });
}
