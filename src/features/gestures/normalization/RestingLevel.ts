import { getQuantile, SampleWindow } from './SampleWindow';

const WINDOW_SAMPLE_COUNT = 150;
/** With fewer samples, the estimate is too weak to tell a gesture from rest. */
const MIN_SAMPLE_COUNT = 5;
/** An expression or pose that lasts longer than this begins to count as rest. */
const MAX_GESTURE_MS = 6000;

/** Estimates the value of one measurement at rest, as a quantile of its last 15 s. */
export class RestingLevel {
  private readonly window = new SampleWindow(WINDOW_SAMPLE_COUNT);
  private restedAt = -Infinity;

  constructor(
    public value: number,
    private readonly quantile = 0.5,
  ) {}

  /** Samples of a gesture are left out, or its end would look like the opposite gesture. */
  addSample(timestamp: number, sample: number, isGesture: boolean): void {
    if (!isGesture) this.restedAt = timestamp;
    const isExcluded =
      isGesture &&
      this.window.samples.length >= MIN_SAMPLE_COUNT &&
      timestamp - this.restedAt < MAX_GESTURE_MS;
    if (!isExcluded && this.window.addSample(timestamp, sample)) {
      this.value = getQuantile(this.window.samples, this.quantile);
    }
  }
}
