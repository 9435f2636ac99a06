import type { Rect } from '../../protocol/geometry';
import type { TurnStep } from '../../protocol/viewer/views';
import { flashContinuationMarker } from '../continuationMarker';
import { getRootScroller, getVisibleRect, type Edge } from './readableArea';
import { getLineOverlap, getStepDistance } from './stepDistance';

/** A smaller movement is rounding. */
const MIN_MOVEMENT_PX = 2;
/** How long a site's script may take to slide its header in after a scroll. */
const LATE_BAR_DELAY_MS = 450;

/** Overrides a page's `scroll-behavior: smooth`, under which rapid steps would shorten each other. */
export function setScrollTop(scroller: Element, top: number): void {
  scroller.scrollTo({ top, behavior: 'instant' });
}

/** Returns the offset of the screen's top edge in the content of `scroller`. */
function getScreenOffset(scroller: Element): number {
  const isRoot = scroller === getRootScroller(scroller.ownerDocument);
  const scrollerTop = isRoot ? 0 : scroller.getBoundingClientRect().top;
  return scroller.scrollTop + getVisibleRect(scroller).y - scrollerTop;
}

/** Under pinch zoom, Chromium reaches the ends of a page only through `scrollIntoView`. */
function panVisualViewport(page: Document, distance: number): void {
  const viewport = page.defaultView?.visualViewport;
  if (!viewport || getRootScroller(page).clientHeight - viewport.height < MIN_MOVEMENT_PX) return;
  const target = page.documentElement.appendChild(page.createElement('div'));
  target.style.cssText = `position: absolute; width: 1px; height: 1px;
    left: ${viewport.pageLeft + viewport.width / 2}px; top: ${viewport.pageTop + distance}px`;
  target.scrollIntoView({ block: 'start', inline: 'nearest', behavior: 'instant' });
  target.remove();
}

function scrollToScreenOffset(scroller: Element, offset: number): void {
  setScrollTop(scroller, scroller.scrollTop + offset - getScreenOffset(scroller));
  const remainder = offset - getScreenOffset(scroller);
  if (Math.abs(remainder) >= MIN_MOVEMENT_PX) panVisualViewport(scroller.ownerDocument, remainder);
}

/** Returns how far to scroll so that the line at `clientY` is inside the readable area. */
function getCorrection(clientY: number, { y, height }: Rect, isForward: boolean): number {
  const overlap = getLineOverlap(height);
  return isForward
    ? Math.min(0, clientY - (y + overlap))
    : Math.max(0, clientY - (y + height - overlap));
}

/**
 * Returns `false` if `scroller` is already at that end. Content that may have sticky bars passes
 * `measureReadableRect`.
 */
export function scrollByStep(
  scroller: Element,
  { direction, scrollStepPct }: TurnStep,
  measureReadableRect: (scroller: Element, edges?: Edge[]) => Rect = getVisibleRect,
): boolean {
  const isForward = direction === 'forward';
  const visibleRect = getVisibleRect(scroller);
  const readableRect = measureReadableRect(scroller);
  const distance = getStepDistance(scrollStepPct, visibleRect.height, readableRect.height);

  // A snap point would lengthen the step past unread lines, or undo it.
  (scroller as HTMLElement).style.scrollSnapType = 'none';
  const startOffset = getScreenOffset(scroller);
  scrollToScreenOffset(scroller, startOffset + (isForward ? distance : -distance));
  if (Math.abs(getScreenOffset(scroller) - startOffset) < MIN_MOVEMENT_PX) return false;

  const startEdgeY = readableRect.y + (isForward ? readableRect.height : 0);
  const getContinuationY = () => startEdgeY - (getScreenOffset(scroller) - startOffset);

  /** Scrolls back if a bar that appeared with the step covers the next line. */
  function revealContinuation(): void {
    const uncoveredRect = measureReadableRect(scroller, [isForward ? 'top' : 'bottom']);
    const correction = getCorrection(getContinuationY(), uncoveredRect, isForward);
    if (Math.abs(correction) < MIN_MOVEMENT_PX) return;
    scrollToScreenOffset(scroller, getScreenOffset(scroller) + correction);
    flashContinuationMarker(scroller.ownerDocument, getContinuationY());
  }

  flashContinuationMarker(scroller.ownerDocument, getContinuationY());
  revealContinuation();
  const endOffset = getScreenOffset(scroller);
  setTimeout(() => {
    if (getScreenOffset(scroller) === endOffset) revealContinuation();
  }, LATE_BAR_DELAY_MS);
  return true;
}
