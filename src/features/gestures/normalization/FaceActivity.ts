import type { FaceFrame, FaceMeasurements } from '../../../ports/FaceTracker';
import { GESTURE_LEVEL } from './RestingFace';
import { getQuantile, SampleWindow } from './SampleWindow';

/** How much each signal has typically changed within 300 ms, during the last 3 s. */
export interface Activity {
  eyeDifference: number;
  mouthOpening: number;
  rollDeg: number;
}

const WINDOW_SAMPLE_COUNT = 30;
const LAG_SAMPLE_COUNT = 3;

/** The median ignores the two steps of a held gesture, but not talking, swaying or noise. */
function getMedianChange({ samples }: SampleWindow): number {
  const changes = samples.map((sample, index) =>
    Math.abs(sample - (samples[index - LAG_SAMPLE_COUNT] ?? sample)),
  );
  return getQuantile(changes, 0.5);
}

/** Measures the continuous movement of a face, from which a gesture must stand out. */
export class FaceActivity {
  private readonly eyeDifference = new SampleWindow(WINDOW_SAMPLE_COUNT);
  private readonly mouthOpening = new SampleWindow(WINDOW_SAMPLE_COUNT);
  private readonly rollDeg = new SampleWindow(WINDOW_SAMPLE_COUNT);

  /** `frame` is the normalised form of `face`. */
  learnFace(face: FaceMeasurements, { timestamp, leftEyeOpen, rightEyeOpen }: FaceFrame): void {
    // A quick series of winks is not noise.
    if (Math.abs(leftEyeOpen - rightEyeOpen) >= GESTURE_LEVEL) return;
    this.eyeDifference.addSample(timestamp, face.leftEyeOpening - face.rightEyeOpening);
    this.mouthOpening.addSample(timestamp, face.mouthOpening);
    this.rollDeg.addSample(timestamp, face.rollDeg);
  }

  getActivity(): Activity {
    return {
      eyeDifference: getMedianChange(this.eyeDifference),
      mouthOpening: getMedianChange(this.mouthOpening),
      rollDeg: getMedianChange(this.rollDeg),
    };
  }
}
