import { captureKey } from '../../protocol/keyCapture';
import { classifyContact } from '../../protocol/pointerContact';
import type { PageInput } from '../../protocol/viewer/messages';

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

  function handleCenterTap(event: PointerEvent): void {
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
    const gesture = classifyContact({
      deltaX: event.clientX - start.clientX,
      deltaY: event.clientY - start.clientY,
      durationMs: event.timeStamp - start.timeStamp,
      screenFraction: getScreenFraction(event),
    });
    if (!gesture) return;
    // `instanceof Element` is false for an element of another frame.
    if (gesture.kind !== 'swipe' && (event.target as Element).closest(CONTROL_SELECTOR)) return;
    if (gesture.kind === 'centerTap') handleCenterTap(event);
    else requestTurn(gesture.direction === 'forward');
  });
}
