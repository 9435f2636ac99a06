import { expect, type Locator } from '@playwright/test';
import {
  ARTICLE_PAGE,
  CHORD_PAGES,
  createRecipePage,
  createWebpage,
  RECIPE_INGREDIENTS,
  RECIPE_PAGES,
  RECIPE_STEPS,
  SONG_SEGMENTS,
} from '../fixtures/webpages';
import { respondWith } from '../support/loopbackSite';
import { getClientRect } from '../support/readerActions';
import { expectAtTop, test } from '../support/webActions';

const READING_VIEW = { isReadingView: true };

/** Returns the box of each occurrence of `text` within one text node. */
function measureText(root: Locator, text: string): Promise<DOMRect[]> {
  return root.evaluate((element, searchText) => {
    const rects: DOMRect[] = [];
    const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const index = walker.currentNode.textContent?.indexOf(searchText) ?? -1;
      if (index < 0) continue;
      const range = new Range();
      range.setStart(walker.currentNode, index);
      range.setEnd(walker.currentNode, index + searchText.length);
      rects.push(range.getBoundingClientRect().toJSON() as DOMRect);
    }
    return rects;
  }, text);
}

test.describe('an article', () => {
  test('keeps its text and lists, and loses its boilerplate', async ({ page, openLivePage }) => {
    await (await openLivePage(ARTICLE_PAGE)).configurePage(READING_VIEW);

    const article = page.locator('.reading-view');
    await expect(article.getByRole('heading')).toHaveText(['On page turns', 'You will need']);
    await expect(article).toContainText(/Paragraph 1\..*Paragraph 30\..*2 clothes pegs/s);
    await expect(article).not.toContainText(/Site menu|Another story|Subscribe now/);
  });

  test('shares its position with the original page', async ({ page, openLivePage }) => {
    const livePage = await openLivePage(ARTICLE_PAGE);
    const pageParagraph = page.locator('body').getByText('Paragraph 12.');
    const pageOffset = (await getClientRect(pageParagraph)).y;

    await livePage.configurePage(READING_VIEW, pageOffset);
    const articleParagraph = page.locator('.reading-view').getByText('Paragraph 12.');
    await expectAtTop(articleParagraph);

    await livePage.configurePage({ isReadingView: false });
    await expectAtTop(pageParagraph);
  });

  test('is styled on a site whose CSP forbids inline styles', async ({ page, openLivePage }) => {
    const headers = { 'content-security-policy': "default-src 'none'" };
    const livePage = await openLivePage(respondWith('text/html', ARTICLE_PAGE, headers));
    await livePage.configurePage(READING_VIEW);

    await expect(page.locator('.reading-view article')).toHaveCSS('font-size', '22px');
  });

  test('is reported missing on a page without one', async ({ openLivePage }) => {
    const livePage = await openLivePage(createWebpage('Sign in', '<input><button>Go</button>'));
    await livePage.configurePage(READING_VIEW);

    expect(await livePage.getMessages('configured')).toMatchObject([{ isReadingView: false }]);
  });
});

test.describe('a recipe', () => {
  for (const [name, html] of Object.entries(RECIPE_PAGES)) {
    test(`in ${name} shows its ingredients and then one step for each turn`, async ({
      page,
      openLivePage,
    }) => {
      const livePage = await openLivePage(html);
      await livePage.configurePage(READING_VIEW);
      const recipe = page.locator('.reading-view');
      await expect(recipe.getByRole('heading', { level: 1 })).toHaveText('Pancakes');

      for (const step of RECIPE_STEPS) {
        await expect(recipe.getByRole('listitem')).toHaveText(RECIPE_INGREDIENTS);
        await livePage.turnPage('forward', 25);
        await expect(recipe.locator('.step-text')).toHaveText(step);
      }
      expect(await livePage.turnPage('forward')).toBe(false);
    });
  }

  test('scrolls through a step that is longer than the screen', async ({ page, openLivePage }) => {
    const recipeInstructions = ['Stir well. '.repeat(150), 'Serve.'];
    const livePage = await openLivePage(
      createRecipePage({ recipeIngredient: RECIPE_INGREDIENTS, recipeInstructions }),
    );
    await livePage.configurePage(READING_VIEW);

    await livePage.turnPage('forward');
    await livePage.turnPage('forward');

    await expect(page.locator('.step-title')).toHaveText('Step 1 of 2');
    await expect(page.locator('.step-title')).not.toBeInViewport();
  });

  test('reopens at the step where it was left', async ({ page, openLivePage }) => {
    const firstVisit = await openLivePage(RECIPE_PAGES.microdata);
    await firstVisit.configurePage(READING_VIEW);
    await firstVisit.turnPage('forward');
    await page.getByRole('button', { name: 'Next' }).click();
    const scrollY = await firstVisit.getReportedScrollY();

    await (await openLivePage(RECIPE_PAGES.microdata)).configurePage(READING_VIEW, scrollY);

    await expect(page.locator('.step-title')).toHaveText('Step 2 of 3');
  });
});

for (const [name, html] of Object.entries(CHORD_PAGES)) {
  test(`chords in ${name} stay above their syllables on a narrow screen`, async ({
    page,
    openLivePage,
  }) => {
    await page.setViewportSize({ width: 390, height: 750 });
    await (await openLivePage(html)).configurePage(READING_VIEW);
    const sheet = page.locator('.reading-view');

    for (const [chord, lyrics] of SONG_SEGMENTS) {
      const [chordRect] = await measureText(sheet, chord);
      const syllableRects = await measureText(sheet, lyrics.replace(/,.*/, ''));
      expect(syllableRects).toHaveLength(1);
      expect(syllableRects[0]?.left).toBeCloseTo(chordRect?.left ?? NaN, 0);
      expect(syllableRects[0]?.top).toBeGreaterThan(chordRect?.top ?? NaN);
      expect(syllableRects[0]?.right).toBeLessThan(390);
    }
  });
}
