import type { FaceFrame, FaceMeasurements } from '../../../ports/FaceTracker';
import { GESTURE_LEVEL } from './RestingFace';
import { getQuantile, SampleWindow } from './SampleWindow';

/** How much each signal has typically changed within 300 ms, during the last 3 s. */
export interface Activity {
  eyeDifference: number;
  squeezeDifference: number;
  mouthOpening: number;
  rollDeg: number;
  /** The difference between the widest and the narrowest mouth opening of the last 600 ms. */
  recentMouthRange: number;
}

const WINDOW_SAMPLE_COUNT = 30;
const LAG_SAMPLE_COUNT = 3;
const RECENT_SAMPLE_COUNT = 6;

/** The median ignores the two steps of a held gesture, but not talking, swaying or noise. */
function getMedianChange({ samples }: SampleWindow): number {
  const changes = samples.map((sample, index) =>
    Math.abs(sample - (samples[index - LAG_SAMPLE_COUNT] ?? sample)),
  );
  return getQuantile(changes, 0.5);
}

function getRecentRange({ samples }: SampleWindow): number {
  const recentSamples = samples.slice(-RECENT_SAMPLE_COUNT);
  return samples.length === 0 ? 0 : Math.max(...recentSamples) - Math.min(...recentSamples);
}

/** Measures the continuous movement of a face, from which a gesture must stand out. */
export class FaceActivity {
  private readonly eyeDifference = new SampleWindow(WINDOW_SAMPLE_COUNT);
  private readonly squeezeDifference = new SampleWindow(WINDOW_SAMPLE_COUNT);
  private readonly mouthOpening = new SampleWindow(WINDOW_SAMPLE_COUNT);
  private readonly rollDeg = new SampleWindow(WINDOW_SAMPLE_COUNT);

  /** `frame` is the normalised form of `face`. */
  learnFace(face: FaceMeasurements, { timestamp, leftEyeOpen, rightEyeOpen }: FaceFrame): void {
    // A quick series of winks is not noise.
    if (Math.abs(leftEyeOpen - rightEyeOpen) >= GESTURE_LEVEL) return;
    this.eyeDifference.addSample(timestamp, face.leftEyeOpening - face.rightEyeOpening);
    this.squeezeDifference.addSample(timestamp, face.leftSqueeze - face.rightSqueeze);
    // A mouth that is held wide open wavers, which is not speech.
    this.mouthOpening.addSample(timestamp, Math.min(face.mouthOpening, GESTURE_LEVEL));
    this.rollDeg.addSample(timestamp, face.rollDeg);
  }

  getActivity(): Activity {
    return {
      eyeDifference: getMedianChange(this.eyeDifference),
      squeezeDifference: getMedianChange(this.squeezeDifference),
      mouthOpening: getMedianChange(this.mouthOpening),
      rollDeg: getMedianChange(this.rollDeg),
      recentMouthRange: getRecentRange(this.mouthOpening),
    };
  }
}
