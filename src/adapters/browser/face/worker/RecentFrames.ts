import type { FrameSize } from './regions';

/** A camera frame, followed in `bitmaps` by those just before it. */
export interface Exposure extends FrameSize {
  bitmaps: ImageBitmap[];
}

const MAX_FRAME_COUNT = 3;
const MAX_AGE_MS = 110;

/** Owns the last few frames, which are averaged in dim light as a longer exposure would be. */
export class RecentFrames {
  private frames: { bitmap: ImageBitmap; timestamp: number }[] = [];

  addFrame(bitmap: ImageBitmap, timestamp: number): Exposure {
    this.frames.unshift({ bitmap, timestamp });
    const recent = this.frames.filter((frame) => timestamp - frame.timestamp <= MAX_AGE_MS);
    this.closeFrames(Math.min(recent.length, MAX_FRAME_COUNT));
    const { width, height } = bitmap;
    return { width, height, bitmaps: this.frames.map((frame) => frame.bitmap) };
  }

  closeFrames(keepCount = 0): void {
    for (const { bitmap } of this.frames.splice(keepCount)) bitmap.close();
  }
}
