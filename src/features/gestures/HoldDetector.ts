import type { GesturePhase } from './gestureRules';

/** A longer gap between frames is a stall: what the face did during it is unknown. */
export const MAX_FRAME_GAP_MS = 250;
/** One frame at the lowest supported rate, 10 fps. */
const MAX_CREDIT_MS = 100;

/** Times how long one gesture has been held. It starts disarmed, and a release arms it. */
export class HoldDetector {
  private isArmed = false;
  private holdStartedAt: number | null = null;
  private previousTimestamp = -Infinity;
  private previousIntervalMs = Infinity;

  /** Returns the duration of the current hold in milliseconds, or 0 if there is none. */
  addFrame(timestamp: number, phase: GesturePhase): number {
    const intervalMs = timestamp - this.previousTimestamp;
    // N frames span only N - 1 intervals. The shorter of two keeps one late frame from adding time.
    const creditMs = Math.min(intervalMs, this.previousIntervalMs, MAX_CREDIT_MS);
    this.previousTimestamp = timestamp;
    this.previousIntervalMs = intervalMs;

    if (phase === 'released') this.isArmed = true;
    if (phase !== 'held' || !this.isArmed || intervalMs < 0) {
      this.holdStartedAt = null;
      return 0;
    }
    if (this.holdStartedAt === null || intervalMs > MAX_FRAME_GAP_MS) {
      this.holdStartedAt = timestamp;
    }
    return timestamp - this.holdStartedAt + Math.max(0, creditMs);
  }

  /** Ignores the gesture until it has been released. */
  disarm(): void {
    this.isArmed = false;
  }
}
