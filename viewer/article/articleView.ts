import { isLinkWithinPage } from '../../protocol/web/urlFragment';
import { findFragmentTarget, findLinkUrl } from '../webpage/elementTree';
import { getRootScroller } from '../webpage/readableArea';
import { scrollByStep, setScrollTop } from '../webpage/scrollStep';
import { buildElement } from './buildElement';
import { fitMonospaceSheets } from './chords/monospaceSheets';
import type { Article } from './extractArticle';
import { convertOffset, type OffsetPair } from './offsetMap';
import type { ReadingContent } from './ReadingContent';

function getContentOffset(scroller: Element, element: Element): number {
  const isRoot = scroller === getRootScroller(scroller.ownerDocument);
  const scrollerTop = isRoot ? 0 : scroller.getBoundingClientRect().top;
  const { top, height } = element.getBoundingClientRect();
  return height === 0 ? 0 : top - scrollerTop + scroller.scrollTop;
}

/** `pageScroller` scrolls the original page, which stays laid out below the Reading view. */
export function createArticleView(article: Article, pageScroller: Element): ReadingContent {
  const { title, byline, content, sourceBlocks } = article;
  const pageUrl = pageScroller.baseURI;
  const header = buildElement(
    'header',
    '',
    buildElement('p', 'overline', new URL(pageUrl).hostname.replace(/^www\./, '')),
    title ? buildElement('h1', '', title) : null,
    byline ? buildElement('p', 'details', byline) : null,
  );
  const scroller = buildElement('div', 'scroller', buildElement('article', '', header, content));
  scroller.tabIndex = 0;
  // These scroll sideways, so a keyboard must be able to reach them.
  for (const block of content.querySelectorAll<HTMLElement>('pre, table')) block.tabIndex = 0;

  // The browser would look for a link's fragment in the original page only.
  scroller.addEventListener('click', (event) => {
    const url = findLinkUrl(event);
    if (url === null || !isLinkWithinPage(url, pageUrl)) return;
    event.preventDefault();
    findFragmentTarget(content, url)?.scrollIntoView();
  });

  const measureOffsets = (): OffsetPair[] =>
    sourceBlocks.map(({ element, source }) => ({
      article: getContentOffset(scroller, element),
      page: getContentOffset(pageScroller, source),
    }));

  return {
    element: scroller,
    sharesPagePosition: true,
    getScroller: () => scroller,
    turnPage: (step) => scrollByStep(scroller, step),
    getScrollY: () => convertOffset(measureOffsets(), 'article', scroller.scrollTop),
    scrollTo: (target) =>
      setScrollTop(
        scroller,
        target === 'end' ? scroller.scrollHeight : convertOffset(measureOffsets(), 'page', target),
      ),
    updateLayout: () => fitMonospaceSheets(content),
  };
}
