import { findElementAt, listAncestors } from './elementTree';
import { getRootScroller, getScreenRect, getVisibleRect, SAMPLE_FRACTIONS } from './readableArea';

function getScrollRange(scroller: Element): number {
  return scroller.scrollHeight - scroller.clientHeight;
}

function isInnerScroller(element: Element): boolean {
  const { body, documentElement } = element.ownerDocument;
  if (element === documentElement) return false;
  // The body's overflow applies to the viewport unless the root element sets its own.
  if (element === body && getComputedStyle(documentElement).overflow === 'visible') return false;
  return getScrollRange(element) > 1 && /auto|scroll/.test(getComputedStyle(element).overflowY);
}

function getVisibleArea(scroller: Element): number {
  const { width, height } = getVisibleRect(scroller);
  return width * height;
}

/** Samples the screen in rows at `yFractions` of its height. */
function findLargestInnerScroller(page: Document, yFractions: number[]): Element | undefined {
  const { x, y, width, height } = getScreenRect(page);
  const elements = SAMPLE_FRACTIONS.flatMap((xFraction) =>
    yFractions.flatMap((yFraction) =>
      listAncestors(findElementAt(page, { x: x + width * xFraction, y: y + height * yFraction })),
    ),
  );
  return [...new Set(elements)]
    .filter(isInnerScroller)
    .sort((first, second) => getVisibleArea(second) - getVisibleArea(first))[0];
}

/** Lists the elements that a turn tries to scroll, in order. */
export function findScrollers(page: Document): Element[] {
  const rootScroller = getRootScroller(page);
  const screenRect = getScreenRect(page);
  const isPageShort = getScrollRange(rootScroller) < screenRect.height / 4;
  // Hit tests are slow in a long page. There only a main pane counts, which crosses the middle row.
  const innerScroller = findLargestInnerScroller(page, isPageShort ? SAMPLE_FRACTIONS : [0.5]);
  if (!innerScroller) return [rootScroller];

  const { width, height } = getVisibleRect(innerScroller);
  const isMainPane = width >= screenRect.width / 3 && height >= screenRect.height / 2;
  if (isMainPane) return [innerScroller, rootScroller];
  // In a long page a small scroller is a menu or a widget. In a short one it holds the content.
  return isPageShort ? [rootScroller, innerScroller] : [rootScroller];
}

/** Returns the scroller whose offset is the reading position. */
export function findMainScroller(page: Document): Element {
  return findScrollers(page).reduce((longest, scroller) =>
    getScrollRange(scroller) > getScrollRange(longest) ? scroller : longest,
  );
}
