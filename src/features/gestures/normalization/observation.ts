import type { FaceMeasurements } from '../../../ports/FaceTracker';
import type { Activity } from './FaceActivity';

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
