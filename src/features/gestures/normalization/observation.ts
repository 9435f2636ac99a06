import type { FaceMeasurements } from '../../../ports/FaceTracker';
import type { Activity } from './FaceActivity';
import { applyRamp, type Ramp } from './ramp';

/** A face now, with what has been learned about it. */
export interface Observation {
  face: FaceMeasurements;
  rest: Required<FaceMeasurements>;
  activity: Activity;
}

/** Returns the angle between where the head points now and at rest. */
export function getTurnDeg({ face, rest }: Observation): number {
  return Math.hypot(face.yawDeg - rest.yawDeg, face.pitchDeg - rest.pitchDeg);
}

const SPEECH_ACTIVITY: Ramp = [0.025, 0.07];
const SPEECH_PENALTY = 0.45;

/** People squint and frown as they talk, so then a gesture must be this much larger. */
export function getSpeechFactor(
  { activity }: Observation,
  speechActivity = SPEECH_ACTIVITY,
): number {
  return 1 + SPEECH_PENALTY * applyRamp(activity.mouthOpening, speechActivity);
}

/** A face that is first seen with lowered eyelids must not have them taken for open eyes. */
const MIN_OPEN_EYE_SIZE = 0.75;

export function getOpenEyeSize({ rest }: Observation): number {
  return Math.max((rest.leftEyeOpening + rest.rightEyeOpening) / 2, MIN_OPEN_EYE_SIZE);
}
