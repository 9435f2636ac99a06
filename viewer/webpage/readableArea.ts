import { createRect, intersectRects, type Point, type Rect } from '../../protocol/geometry';
import { findElementAt, listAncestors } from './elementTree';

export type Edge = 'top' | 'bottom';

export const SAMPLE_FRACTIONS = [0.25, 0.5, 0.75];
/** A floating bar may keep a margin to the screen's edge. */
const BAR_SAMPLE_DISTANCES_PX = [2, 32];
/** A taller pinned element is a column or a dialog, not a bar. */
const MAX_BAR_HEIGHT_FRACTION = 0.45;

export function getRootScroller(page: Document): Element {
  return page.scrollingElement ?? page.documentElement;
}

/** Returns the part of the page that is on the screen, which pinch zoom makes smaller. */
export function getScreenRect(page: Document): Rect {
  const view = page.defaultView;
  if (!view?.visualViewport) return createRect(0, 0, 0, 0);
  // Client coordinates start at the layout viewport in Chromium, and at the visual one on iOS.
  const { pageLeft, pageTop, width, height } = view.visualViewport;
  return { x: pageLeft - view.scrollX, y: pageTop - view.scrollY, width, height };
}

export function getVisibleRect(scroller: Element): Rect {
  const screenRect = getScreenRect(scroller.ownerDocument);
  if (scroller === getRootScroller(scroller.ownerDocument)) return screenRect;
  return intersectRects(screenRect, scroller.getBoundingClientRect()) ?? createRect(0, 0, 0, 0);
}

/** Lists the boxes at `point` that stay in place while `scroller` scrolls. */
function listPinnedRects(scroller: Element, point: Point): DOMRect[] {
  const scrollerAncestors = listAncestors(scroller);
  const ancestors = listAncestors(findElementAt(scroller.ownerDocument, point));
  const isOutsideScroller = !ancestors.includes(scroller);
  return ancestors
    .filter((element) => !scrollerAncestors.includes(element))
    .filter(
      (element) => isOutsideScroller || /fixed|sticky/.test(getComputedStyle(element).position),
    )
    .map((element) => element.getBoundingClientRect());
}

/** Returns how far a stack of pinned bars reaches into `area` from one of its edges. */
function measureBarInset(scroller: Element, area: Rect, edge: Edge): number {
  const edgeY = edge === 'top' ? area.y : area.y + area.height;
  const inwardSign = edge === 'top' ? 1 : -1;
  let inset = 0;
  for (;;) {
    const samplePoints = BAR_SAMPLE_DISTANCES_PX.flatMap((distance) =>
      SAMPLE_FRACTIONS.map((fraction) => ({
        x: area.x + area.width * fraction,
        y: edgeY + inwardSign * (inset + distance),
      })),
    );
    const barInsets = samplePoints
      .flatMap((point) => listPinnedRects(scroller, point))
      .map((rect) => (edge === 'top' ? rect.bottom - edgeY : edgeY - rect.top))
      .filter((barInset) => barInset > inset && barInset < area.height * MAX_BAR_HEIGHT_FRACTION);
    if (barInsets.length === 0) return inset;
    inset = Math.max(...barInsets);
  }
}

/** Returns the visible part of `scroller` that no sticky bar at one of `edges` covers. */
export function getReadableRect(scroller: Element, edges: Edge[] = ['top', 'bottom']): Rect {
  const area = getVisibleRect(scroller);
  const topInset = edges.includes('top') ? measureBarInset(scroller, area, 'top') : 0;
  const bottomInset = edges.includes('bottom') ? measureBarInset(scroller, area, 'bottom') : 0;
  return { ...area, y: area.y + topInset, height: area.height - topInset - bottomInset };
}
