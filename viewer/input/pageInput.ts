import { captureKey } from '../../protocol/keyCapture';
import type { PageInput } from '../../protocol/viewer/messages';

/** The share of the width, at each side, in which a tap turns the page. */
const TURN_ZONE_FRACTION = 0.3;
const MAX_TAP_MOVEMENT_PX = 12;
/** A longer contact is a resting hand or a grip, not a command. */
const MAX_CONTACT_MS = 1000;
const MIN_SWIPE_DISTANCE_PX = 48;
const MAX_DOUBLE_TAP_INTERVAL_MS = 350;
const CONTROL_SELECTOR = 'a[href], button, input, select, textarea, summary, [role="slider"]';

export interface PointerInputOptions {
  onInput: (input: PageInput) => void;
  /** Only the middle of the page takes double taps, so that a turn never waits for a second tap. */
  onDoubleTap?: (event: PointerEvent) => void;
  /** The event's position across the screen, from 0 to 1. The default suits a top-level page. */
  getScreenFraction?: (event: PointerEvent) => number;
  /** Mirrors taps and swipes. */
  isRightToLeft?: () => boolean;
}

export function observeKeys(target: Document, onInput: (input: PageInput) => void): void {
  target.addEventListener('keydown', (event) => {
    const key = captureKey(event);
    if (key !== null) onInput({ type: 'keyPressed', key });
  });
}

/** Reports single-pointer taps and horizontal swipes. Swipes need `touch-action: pan-y` or `none`. */
export function observePointer(target: HTMLElement, options: PointerInputOptions): void {
  const {
    onInput,
    getScreenFraction = (event: PointerEvent) => event.clientX / window.innerWidth,
  } = options;
  let downEvent: PointerEvent | null = null;
  let lastCenterTapMs = -Infinity;

  function requestTurn(isTowardRight: boolean): void {
    const isForward = isTowardRight !== (options.isRightToLeft?.() ?? false);
    onInput({ type: 'turnRequested', direction: isForward ? 'forward' : 'back' });
  }

  function handleTap(event: PointerEvent): void {
    // `instanceof Element` is false for an element of another frame.
    if ((event.target as Element).closest(CONTROL_SELECTOR)) return;
    const fraction = getScreenFraction(event);
    if (fraction < TURN_ZONE_FRACTION || fraction > 1 - TURN_ZONE_FRACTION) {
      requestTurn(fraction > 0.5);
      return;
    }
    onInput({ type: 'centerTapped' });
    const isDoubleTap = event.timeStamp - lastCenterTapMs < MAX_DOUBLE_TAP_INTERVAL_MS;
    lastCenterTapMs = isDoubleTap ? -Infinity : event.timeStamp;
    if (isDoubleTap) options.onDoubleTap?.(event);
  }

  target.addEventListener('pointerdown', (event) => {
    downEvent = event.isPrimary && event.button === 0 ? event : null;
  });
  target.addEventListener('pointercancel', () => {
    downEvent = null;
  });
  target.addEventListener('pointerup', (event) => {
    const start = downEvent;
    downEvent = null;
    if (start?.pointerId !== event.pointerId) return;
    const deltaX = event.clientX - start.clientX;
    const deltaY = event.clientY - start.clientY;
    if (Math.hypot(deltaX, deltaY) <= MAX_TAP_MOVEMENT_PX) {
      if (event.timeStamp - start.timeStamp <= MAX_CONTACT_MS) handleTap(event);
    } else if (Math.abs(deltaX) >= Math.max(MIN_SWIPE_DISTANCE_PX, 1.5 * Math.abs(deltaY))) {
      requestTurn(deltaX < 0);
    }
  });
}
