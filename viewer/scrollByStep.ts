import type { TurnStep } from '../protocol/viewer/views';
import { flashContinuationMarker } from './continuationMarker';

/** A remainder this small is rounding, not content to scroll to. */
export const EDGE_TOLERANCE_PX = 2;
/** Scrolling or zooming has ended once no event has come for this long. */
export const SETTLE_DELAY_MS = 120;

/** Scrolls an element that fills the screen. Returns `false` in page mode, and at its edge. */
export function scrollByStep(element: Element, { direction, scrollStepPct }: TurnStep): boolean {
  const { scrollTop, scrollHeight, clientHeight } = element;
  const isForward = direction === 'forward';
  const remainingPx = isForward ? scrollHeight - clientHeight - scrollTop : scrollTop;
  if (scrollStepPct === null || remainingPx <= EDGE_TOLERANCE_PX) return false;

  const distancePx = Math.min(remainingPx, (clientHeight * scrollStepPct) / 100);
  element.scrollTop += isForward ? distancePx : -distancePx;
  flashContinuationMarker(document, isForward ? clientHeight - distancePx : distancePx);
  return true;
}
