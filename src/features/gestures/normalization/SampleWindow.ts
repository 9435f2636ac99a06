/** Just under the interval of 10 fps, so that every frame rate gives about the same samples. */
const SAMPLE_INTERVAL_MS = 90;

export function getQuantile(values: ArrayLike<number>, quantile: number): number {
  return Float64Array.from(values).sort()[Math.floor(quantile * values.length)] ?? 0;
}

/** The recent values of one signal, about ten for each second. */
export class SampleWindow {
  readonly samples: number[] = [];
  private sampledAt = -Infinity;

  constructor(private readonly maxSampleCount: number) {}

  /** Returns `false` if the sample was dropped because it came too soon. */
  addSample(timestamp: number, sample: number): boolean {
    if (Math.abs(timestamp - this.sampledAt) < SAMPLE_INTERVAL_MS) return false;
    this.sampledAt = timestamp;
    if (this.samples.push(sample) > this.maxSampleCount) this.samples.shift();
    return true;
  }
}
