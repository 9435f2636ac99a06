/** The longest interval between processed frames: 30 fps or 10 fps from a camera of 30 or 60. */
const ACTIVE_INTERVAL_MS = 42;
const IDLE_INTERVAL_MS = 126;

/** Chooses the camera frames on which the model runs, to save power while the face is at rest. */
export class FrameScheduler {
  isIdle = false;
  private offeredAt = -Infinity;
  private acceptedAt = -Infinity;

  /** Call for every camera frame. Accepts it if the frame after it would come too late. */
  acceptFrame(timestamp: number, { isBusy } = { isBusy: false }): boolean {
    const nextFrameAt = timestamp + (timestamp - this.offeredAt);
    this.offeredAt = timestamp;
    const maxIntervalMs = this.isIdle ? IDLE_INTERVAL_MS : ACTIVE_INTERVAL_MS;
    if (isBusy || nextFrameAt - this.acceptedAt <= maxIntervalMs) return false;
    this.acceptedAt = timestamp;
    return true;
  }
}
