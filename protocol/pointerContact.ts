import type { Direction } from './viewer/views';

/** The share of the width, at each side, in which a tap turns the page. */
const TURN_ZONE_FRACTION = 0.3;
const MAX_TAP_MOVEMENT_PX = 12;
/** A longer contact is a resting hand or a grip, not a command. */
const MAX_TAP_MS = 1000;
const MAX_SWIPE_MS = 3000;
const MIN_SWIPE_DISTANCE_PX = 48;

/** One pointer, from its press to its release. */
interface PointerContact {
  deltaX: number;
  deltaY: number;
  durationMs: number;
  /** The position of the release across the screen, from 0 to 1. */
  screenFraction: number;
}

type ContactGesture = { kind: 'sideTap' | 'swipe'; direction: Direction } | { kind: 'centerTap' };

/** `direction` is that of a left-to-right document. Returns `null` for any other contact. */
export function classifyContact({
  deltaX,
  deltaY,
  durationMs,
  screenFraction,
}: PointerContact): ContactGesture | null {
  if (durationMs > MAX_SWIPE_MS) return null;
  if (Math.abs(deltaX) >= Math.max(MIN_SWIPE_DISTANCE_PX, 1.5 * Math.abs(deltaY))) {
    return { kind: 'swipe', direction: deltaX < 0 ? 'forward' : 'back' };
  }
  if (Math.hypot(deltaX, deltaY) > MAX_TAP_MOVEMENT_PX || durationMs > MAX_TAP_MS) return null;
  if (screenFraction < TURN_ZONE_FRACTION) return { kind: 'sideTap', direction: 'back' };
  if (screenFraction > 1 - TURN_ZONE_FRACTION) return { kind: 'sideTap', direction: 'forward' };
  return { kind: 'centerTap' };
}
