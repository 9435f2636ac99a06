import type { ReadingColors } from '../../protocol/web/pageMessages';
import type { PageView } from '../webpage/PageView';
import { createArticleView } from './articleView';
import { extractArticle } from './extractArticle';
import type { ReadingContent } from './ReadingContent';
import { showOverlay } from './readingOverlay';
import { extractRecipe } from './recipe/extractRecipe';
import { RecipeView } from './recipe/RecipeView';

export interface ReadingViewSource {
  page: Document;
  originalView: PageView;
  /** Returns the page with its schema.org data, which sanitizing removes. */
  getUnsanitizedPage: () => Document;
  /** Called when one of the view's own buttons has moved it. */
  onMove: () => void;
}

export interface ReadingView {
  content: ReadingContent;
  setColors(colors: ReadingColors): void;
  close(): void;
}

function createContent(source: ReadingViewSource): ReadingContent | null {
  try {
    const recipe = extractRecipe(source.getUnsanitizedPage());
    if (recipe) return new RecipeView(recipe, source.onMove);
    const article = extractArticle(source.page);
    return article && createArticleView(article, source.originalView.getScroller());
  } catch (error) {
    // A live site can break the extraction, for example by requiring Trusted Types.
    console.warn('Extracting the article failed', error);
    return null;
  }
}

/** Shows the page's recipe or article over it. Returns `null` if it has neither. */
export function openReadingView(source: ReadingViewSource): ReadingView | null {
  const { page, originalView } = source;
  const content = createContent(source);
  if (!content) return null;

  const pageScrollY = originalView.getScrollY();
  const overlay = showOverlay(page, content.element);
  const updateLayout = () => content.updateLayout();
  updateLayout();
  if (content.sharesPagePosition) content.scrollTo(pageScrollY);
  // In the capture phase, so that the layout is final when the position is restored.
  page.defaultView?.addEventListener('resize', updateLayout, true);

  return {
    content,
    setColors(colors) {
      for (const [name, color] of Object.entries(colors)) {
        overlay.container.style.setProperty(`--${name}`, color);
      }
    },
    close() {
      const scrollY = content.getScrollY();
      page.defaultView?.removeEventListener('resize', updateLayout, true);
      overlay.close();
      if (content.sharesPagePosition) originalView.scrollTo(scrollY);
    },
  };
}
