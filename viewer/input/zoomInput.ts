import { clampNumber } from '../../protocol/numbers';
import type { Point } from '../../protocol/geometry';

/** A mouse wheel reports about 100 per notch, and a trackpad pinch a few units per event. */
const MAX_WHEEL_DELTA = 25;
const WHEEL_ZOOM_RATE = 0.01;

function measurePinch(touches: TouchList): { distance: number; center: Point } | null {
  const [first, second] = Array.from(touches);
  if (!first || !second) return null;
  return {
    // Client coordinates would change with the zoom of a scaled frame.
    distance: Math.hypot(first.screenX - second.screenX, first.screenY - second.screenY),
    center: { x: (first.clientX + second.clientX) / 2, y: (first.clientY + second.clientY) / 2 },
  };
}

/** Reports each step of a pinch or of ctrl+wheel, as a factor around a point on the screen. */
export function observeZoom(
  target: HTMLElement,
  onZoom: (factor: number, center: Point) => void,
): void {
  let previousDistance = 0;

  function handleTouch(event: TouchEvent): void {
    const pinch = measurePinch(event.touches);
    if (pinch && event.cancelable) event.preventDefault();
    if (pinch && event.type === 'touchmove' && previousDistance > 0) {
      onZoom(pinch.distance / previousDistance, pinch.center);
    }
    previousDistance = pinch?.distance ?? 0;
  }

  function handleWheel(event: WheelEvent): void {
    if (!event.ctrlKey) return;
    event.preventDefault();
    const delta = clampNumber(event.deltaY, -MAX_WHEEL_DELTA, MAX_WHEEL_DELTA);
    onZoom(Math.exp(-delta * WHEEL_ZOOM_RATE), { x: event.clientX, y: event.clientY });
  }

  target.addEventListener('touchstart', handleTouch, { passive: false });
  target.addEventListener('touchmove', handleTouch, { passive: false });
  target.addEventListener('wheel', handleWheel, { passive: false });
}
