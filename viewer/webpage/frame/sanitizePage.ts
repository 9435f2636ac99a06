import createDOMPurify, { type Config } from 'dompurify';
import type { FetchedPage } from '../../../protocol/web/pageFetcher';
import { resolveLazyImages } from '../lazyImages';

const SANITIZER_CONFIG = {
  IN_PLACE: true,
  WHOLE_DOCUMENT: true,
  ADD_TAGS: ['link', 'use'],
  // The page is now on another origin than its files, so a CORS request for them would fail.
  FORBID_ATTR: ['crossorigin', 'integrity', 'referrerpolicy', 'autoplay', 'download'],
  CUSTOM_ELEMENT_HANDLING: { tagNameCheck: () => true },
} satisfies Config;

/** The elements whose ID can shadow a property of the document or of a form. */
const CLOBBERING_TAG_PATTERN = /^(img|form|input|button|select|textarea|fieldset|output)$/i;

const MAX_SCRIPT_NOTICE_LENGTH = 200;

/** The result has no window, so it runs nothing and loads nothing. */
export function parsePage({ format, content }: FetchedPage): Document {
  if (format === 'html') return new DOMParser().parseFromString(content, 'text/html');
  const page = document.implementation.createHTMLDocument();
  const block = page.body.appendChild(page.createElement('pre'));
  block.textContent = content;
  block.style.cssText = 'margin: 16px; font-size: 16px; white-space: pre-wrap';
  return page;
}

/** Leaves what a browser shows with scripts turned off, and only the links that are stylesheets. */
function applyScriptlessMarkup(page: Document): void {
  for (const fallback of page.querySelectorAll('noscript')) {
    const previousElement = fallback.previousElementSibling;
    const isImageFallback = fallback.querySelector('img') !== null;
    if (isImageFallback && previousElement?.matches('img')) previousElement.remove();
    fallback.replaceWith(...fallback.childNodes);
  }
  resolveLazyImages(page);
  for (const link of page.querySelectorAll('link')) {
    if (link.matches('[rel="preload" i][as="style" i][onload]')) link.rel = 'stylesheet';
    if (link.matches('[media="print" i][onload]')) link.media = 'all';
    if (link.matches('[rel~="stylesheet" i]:not([rel~="alternate" i])')) link.rel = 'stylesheet';
    else link.remove();
  }
}

function createBaseElement(page: Document, pageUrl: string): HTMLBaseElement {
  const declaredUrl = page.querySelector('base[href]')?.getAttribute('href') ?? '';
  const base = document.createElement('base');
  try {
    base.href = new URL(declaredUrl, pageUrl).href;
  } catch {
    base.href = pageUrl;
  }
  return base;
}

/** A page that a script draws is blank, or has only a notice that asks for JavaScript. */
function hasContent(body: HTMLElement): boolean {
  const text = body.textContent.trim();
  if (text === '') return body.querySelector('img, svg, video') !== null;
  return (
    text.length > MAX_SCRIPT_NOTICE_LENGTH ||
    !/enable.*javascript|javascript.*(enable|required)/is.test(text)
  );
}

/**
 * Returns the page's root element, or `null` if it has nothing to show. The result is never turned
 * back into markup, so no second parser can read it differently.
 */
export function sanitizePage(fetchedPage: FetchedPage): HTMLElement | null {
  const page = parsePage(fetchedPage);
  const { documentElement: root, head, body } = page;
  const base = createBaseElement(page, fetchedPage.url);
  applyScriptlessMarkup(page);

  const purifier = createDOMPurify(window);
  // DOMPurify drops IDs such as "method" and "title" everywhere, but styles and links need them.
  purifier.addHook('uponSanitizeAttribute', (element, attribute) => {
    if (attribute.attrName === 'id' && !CLOBBERING_TAG_PATTERN.test(element.nodeName)) {
      attribute.forceKeepAttr = true;
    }
  });
  purifier.sanitize(root, SANITIZER_CONFIG);
  head.prepend(base);
  return hasContent(body) ? root : null;
}
