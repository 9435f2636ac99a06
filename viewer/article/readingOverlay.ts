import articleStyles from './article.css?raw' with { type: 'text' };
import { buildElement } from './buildElement';
import overlayStyles from './readingOverlay.css?raw' with { type: 'text' };
import recipeStyles from './recipe/recipe.css?raw' with { type: 'text' };

function addStyles(root: ShadowRoot): void {
  const css = overlayStyles + articleStyles + recipeStyles;
  const PageStyleSheet = root.ownerDocument.defaultView?.CSSStyleSheet;
  // A site's CSP may forbid a <style>, but not a constructed sheet, which needs iOS 16.4.
  if (PageStyleSheet && Object.hasOwn(PageStyleSheet.prototype, 'replaceSync')) {
    const sheet = new PageStyleSheet();
    sheet.replaceSync(css);
    root.adoptedStyleSheets = [sheet];
  } else {
    root.append(buildElement('style', '', css));
  }
}

/**
 * Covers the page with `content`, in a shadow root that the site's styles cannot enter. The page
 * stays laid out below, so that positions can be measured in it.
 */
export function showOverlay(page: Document, content: HTMLElement) {
  const { documentElement, body } = page;
  const container = buildElement('main', 'reading-view', content);
  container.dir = getComputedStyle(body).direction;
  const host = documentElement.appendChild(page.createElement('div'));
  const root = host.attachShadow({ mode: 'open' });
  addStyles(root);
  root.append(container);

  const { visibility } = body.style;
  documentElement.style.scrollbarWidth = 'none';
  body.style.visibility = 'hidden';
  body.inert = true;

  function close(): void {
    host.remove();
    documentElement.style.scrollbarWidth = '';
    body.style.visibility = visibility;
    body.inert = false;
  }
  return { container, close };
}
