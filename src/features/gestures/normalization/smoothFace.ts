import type { FaceMeasurements } from '../../../ports/FaceTracker';
import { mapMeasurements } from './measurements';

/**
 * A model takes a closed eye for a half-open one far more often than the reverse. So of two readings
 * the narrower one counts, unless they differ because the eyelid is moving.
 */
function combineEyeOpenings(latest: number, previous: number, earlier: number): number {
  const movement = Math.abs(latest - earlier);
  return Math.min((latest + previous) / 2, Math.min(latest, previous) + movement);
}

/**
 * Combines three consecutive readings. That halves the noise, and cancels the bias of a tracker that
 * mirrors every second frame.
 */
export function smoothFace(
  latest: FaceMeasurements,
  previous = latest,
  earlier = previous,
): FaceMeasurements {
  const combineEye = (name: 'leftEyeOpening' | 'rightEyeOpening') =>
    combineEyeOpenings(latest[name], previous[name], earlier[name]);
  return {
    ...mapMeasurements((name) => ((latest[name] ?? 0) + (previous[name] ?? 0)) / 2),
    leftEyeOpening: combineEye('leftEyeOpening'),
    rightEyeOpening: combineEye('rightEyeOpening'),
    eyeBrightnessBalance: latest.eyeBrightnessBalance,
  };
}
