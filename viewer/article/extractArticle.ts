import { Readability } from '@mozilla/readability';
import DOMPurify, { type Config } from 'dompurify';
import { resolveLazyImages } from '../webpage/lazyImages';
import { buildElement } from './buildElement';
import { findMonospaceSheets } from './chords/monospaceSheets';
import { findPositionedSheets } from './chords/positionedSheets';

export interface Article {
  title: string;
  byline: string;
  content: HTMLElement;
  /** Pairs of a block of `content` and the element of the page that it was copied from. */
  sourceBlocks: [Element, Element][];
}

/** Readability's time grows faster than the page, and would freeze the screen beyond this. */
const MAX_ELEMENT_COUNT = 50_000;
const MIN_ARTICLE_LENGTH = 140;
const SOURCE_INDEX_ATTRIBUTE = 'data-source-index';
/** Tables and figures often float beside the text, out of its order. */
const TEXT_BLOCK_SELECTOR = ':is(p, li, pre, h2, h3, h4):not(table *, figure *)';

const SANITIZER_CONFIG = {
  IN_PLACE: true,
  FORBID_TAGS: ['style', 'form', 'dialog'],
  FORBID_ATTR: ['style', 'align', 'color', 'bgcolor', 'background', 'face', 'size', 'autoplay'],
} satisfies Config;

/** Copies the page, because Readability changes what it reads, and marks each copy's source. */
function copyPage(page: Document, sources: Element[]): Document {
  const copy = page.cloneNode(true) as Document;
  copy.querySelectorAll('*').forEach((element, index) => {
    element.setAttribute(SOURCE_INDEX_ATTRIBUTE, String(index));
    const source = sources[index];
    // Preformatted text that is not in a <pre> would lose its layout with the site's styles.
    if (element.localName === 'div' && source && getComputedStyle(source).whiteSpace === 'pre') {
      element.className = 'preformatted';
    }
  });
  resolveLazyImages(copy);
  return copy;
}

/** Returns `null` if the page has no article. */
export function extractArticle(page: Document): Article | null {
  const sources = Array.from(page.querySelectorAll('*'));
  if (sources.length > MAX_ELEMENT_COUNT) return null;
  const getSource = (element: Element) =>
    sources[Number(element.getAttribute(SOURCE_INDEX_ATTRIBUTE) ?? NaN)];

  const parsed = new Readability(copyPage(page, sources), {
    classesToPreserve: ['preformatted'],
    serializer: (node) => node as HTMLElement,
  }).parse();
  const content = parsed?.content ?? buildElement('div', '');
  DOMPurify.sanitize(content, SANITIZER_CONFIG);

  const monospaceSheets = findMonospaceSheets(page);
  const sheets = monospaceSheets.size > 0 ? monospaceSheets : findPositionedSheets(page);
  for (const [source, sheet] of sheets) {
    const sourceIndex = sources.indexOf(source);
    content.querySelector(`[${SOURCE_INDEX_ATTRIBUTE}="${sourceIndex}"]`)?.replaceWith(sheet);
    sheet.setAttribute(SOURCE_INDEX_ATTRIBUTE, String(sourceIndex));
  }
  // Readability looks for prose, so it may have preferred a song's comments to the song.
  if ([...sheets.values()].some((sheet) => !content.contains(sheet))) {
    content.replaceChildren(...sheets.values());
  }
  if (sheets.size === 0 && content.textContent.trim().length < MIN_ARTICLE_LENGTH) return null;

  return {
    title: parsed?.title ?? page.title,
    byline: parsed?.byline ?? '',
    content,
    sourceBlocks: Array.from(content.querySelectorAll(TEXT_BLOCK_SELECTOR)).flatMap((block) => {
      const source = getSource(block);
      return source ? [[block, source]] : [];
    }),
  };
}
