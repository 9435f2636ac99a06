import type { FaceFrame } from '../../ports/FaceTracker';

export type TrackingProblem = NonNullable<FaceFrame['limitation']> | 'noFace' | 'cameraTooSlow';

/** Gestures work from 10 fps. The margin allows for jitter and for frames skipped while idle. */
const SLOW_FRAME_INTERVAL_MS = 150;
/** A glance at the instrument is not worth a message. */
const REPORT_DELAY_MS = 1000;

/** Reports why gestures cannot work, once they have been unable to for `REPORT_DELAY_MS`. */
export class TrackingProblemDetector {
  private previousTimestamp: number | null = null;
  private problemStartedAt: number | null = null;

  addFrame(frame: FaceFrame): TrackingProblem | null {
    const problem = this.findProblem(frame);
    this.previousTimestamp = frame.timestamp;
    if (!problem) {
      this.problemStartedAt = null;
      return null;
    }
    this.problemStartedAt ??= frame.timestamp;
    return frame.timestamp - this.problemStartedAt >= REPORT_DELAY_MS ? problem : null;
  }

  private findProblem({ timestamp, faceFound, limitation }: FaceFrame): TrackingProblem | null {
    if (!faceFound) return 'noFace';
    if (limitation) return limitation;
    const intervalMs = timestamp - (this.previousTimestamp ?? timestamp);
    return intervalMs > SLOW_FRAME_INTERVAL_MS ? 'cameraTooSlow' : null;
  }
}
