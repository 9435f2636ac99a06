import type { FaceSensor, FaceTracker } from '../../../ports/FaceTracker';
import { FaceNormalizer } from './FaceNormalizer';

/** Turns a sensor's raw readings into frames. Each session learns the face afresh. */
export function createNormalizingTracker(sensor: FaceSensor): FaceTracker {
  return {
    openSystemSettings: sensor.openSystemSettings,
    startCapture(options) {
      const normalizer = new FaceNormalizer();
      return sensor.startCapture({
        ...options,
        onSample: (reading) => options.onSample(normalizer.normalizeReading(reading)),
      });
    },
  };
}
