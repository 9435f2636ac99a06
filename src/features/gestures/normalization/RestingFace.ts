import type { FaceFrame, FaceMeasurements } from '../../../ports/FaceTracker';
import { mapMeasurements, type MeasurementName } from './measurements';
import { RestingLevel } from './RestingLevel';

/** Blinking and looking down only ever narrow the eyes. Other measurements use the median. */
const QUANTILES: Partial<Record<MeasurementName, number>> = {
  leftEyeOpening: 0.7,
  rightEyeOpening: 0.7,
};

/** From this level, a frame is part of a gesture and not of the face at rest. */
export const GESTURE_LEVEL = 0.5;

/** Unlike the wink level, this also rises while an eye is covered. */
function getEyeAsymmetry(face: FaceMeasurements): number {
  return 2 * (face.leftEyeOpening - face.rightEyeOpening);
}

/** Learns the expression and pose of one face at rest. */
export class RestingFace {
  private readonly levels: Record<MeasurementName, RestingLevel>;

  constructor(firstFace: FaceMeasurements) {
    this.levels = mapMeasurements(
      (name) => new RestingLevel(firstFace[name] ?? 0, QUANTILES[name]),
    );
  }

  getMeasurements(): Required<FaceMeasurements> {
    return mapMeasurements((name) => this.levels[name].value);
  }

  /** `frame` is the normalised form of `face`. */
  learnFace(face: FaceMeasurements, frame: FaceFrame): void {
    const winkLevel = frame.leftEyeOpen - frame.rightEyeOpen;
    const gestureLevels: Partial<Record<MeasurementName, number>> = {
      leftEyeOpening: winkLevel,
      rightEyeOpening: winkLevel,
      leftSqueeze: winkLevel,
      rightSqueeze: winkLevel,
      eyeBrightnessBalance: getEyeAsymmetry(face) - getEyeAsymmetry(this.getMeasurements()),
      mouthOpening: frame.mouthOpen,
      mouthOffset: frame.mouthOffsetX,
      browRaise: frame.browRaise,
      rollDeg: frame.headTilt,
    };
    for (const name of Object.keys(this.levels) as MeasurementName[]) {
      const isGesture = Math.abs(gestureLevels[name] ?? 0) >= GESTURE_LEVEL;
      this.levels[name].addSample(frame.timestamp, face[name] ?? 0, isGesture);
    }
  }
}
