import { Readability } from '@mozilla/readability';
import DOMPurify, { type Config } from 'dompurify';
import { findMonospaceSheets } from './chords/monospaceSheets';
import { findPositionedSheets } from './chords/positionedSheets';
import { findDroppedBlocks } from './droppedBlocks';
import { PageCopy, type SourcePair } from './PageCopy';
import { collapseWhitespace } from './text';

export interface Article {
  title: string;
  byline: string;
  content: HTMLElement;
  /** The text blocks of `content`. */
  sourceBlocks: SourcePair[];
}

/** Readability's time grows faster than the page, and would freeze the screen beyond this. */
const MAX_ELEMENT_COUNT = 50_000;
const MIN_ARTICLE_LENGTH = 140;
/** Tables and figures often float beside the text, out of its order. */
const TEXT_BLOCK_SELECTOR = ':is(p, li, pre, h2, h3, h4):not(table *, figure *)';

const READABILITY_OPTIONS = {
  serializer: (node: Node) => node as HTMLElement,
  // By default a section is dropped if a fifth of it is links, as in many manuals and wikis.
  linkDensityModifier: 0.3,
};

const SANITIZER_CONFIG = {
  IN_PLACE: true,
  FORBID_TAGS: ['style', 'form', 'input', 'button', 'dialog', 'font'],
  FORBID_ATTR: ['style', 'class', 'align', 'bgcolor', 'background', 'autoplay'],
} satisfies Config;

function isPreformattedBlock(element: Element): boolean {
  return element.localName === 'div' && getComputedStyle(element).whiteSpace === 'pre';
}

/** Removes the edit links and permalinks that sites put beside their headings. */
function removeHeadingLinks({ body }: Document): void {
  for (const editLink of body.querySelectorAll('.mw-editsection')) editLink.remove();
  for (const link of body.querySelectorAll(':is(h2, h3, h4) a[href^="#"]')) {
    if (/^[#¶§]$/.test(link.textContent.trim())) link.remove();
  }
}

/** Finds the heading that the page's title repeats, which lacks the name of the site. */
function findTitleHeading(page: Document): Element | undefined {
  const getLetters = (text: string) => text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
  return Array.from(page.querySelectorAll('h1')).findLast((heading) => {
    const letters = getLetters(heading.textContent);
    return (
      letters !== '' && getLetters(page.title).includes(letters) && !heading.querySelector('a')
    );
  });
}

/** Returns `null` if the page has no article. */
export function extractArticle(page: Document): Article | null {
  if (page.getElementsByTagName('*').length > MAX_ELEMENT_COUNT) return null;
  const monospaceSheets = findMonospaceSheets(page);
  const sheets = monospaceSheets.size > 0 ? monospaceSheets : findPositionedSheets(page);

  const copy = new PageCopy(page);
  copy.markAsPreformatted((source) => sheets.has(source) || isPreformattedBlock(source));
  removeHeadingLinks(copy.document);
  const parsed = new Readability(copy.document, READABILITY_OPTIONS).parse();
  const content = parsed?.content ?? copy.document.createElement('div');

  const keptSources = copy.listSourcePairs(content, '*').map(({ source }) => source);
  const restoredBlocks = findDroppedBlocks(keptSources).map(
    (block) => [block, copy.document.importNode(block, true)] as const,
  );
  copy.insertElements(content, new Map(restoredBlocks));
  DOMPurify.sanitize(content, SANITIZER_CONFIG);
  copy.insertElements(content, sheets);
  if (sheets.size === 0 && content.textContent.trim().length < MIN_ARTICLE_LENGTH) return null;

  const titleHeading = findTitleHeading(page);
  for (const { element, source } of copy.listSourcePairs(content, 'h1, h2')) {
    if (source === titleHeading) element.remove();
  }
  return {
    title: collapseWhitespace(titleHeading?.textContent ?? parsed?.title ?? page.title),
    byline: parsed?.byline ?? '',
    content,
    sourceBlocks: copy.listSourcePairs(content, TEXT_BLOCK_SELECTOR),
  };
}
