import type { FaceMeasurements } from '../../../ports/FaceTracker';

export type MeasurementName = keyof FaceMeasurements;

export function mapMeasurements<Value>(
  getValue: (name: MeasurementName) => Value,
): Record<MeasurementName, Value> {
  return {
    leftEyeOpening: getValue('leftEyeOpening'),
    rightEyeOpening: getValue('rightEyeOpening'),
    leftSqueeze: getValue('leftSqueeze'),
    rightSqueeze: getValue('rightSqueeze'),
    eyeBrightnessBalance: getValue('eyeBrightnessBalance'),
    mouthOpening: getValue('mouthOpening'),
    mouthOffset: getValue('mouthOffset'),
    browRaise: getValue('browRaise'),
    yawDeg: getValue('yawDeg'),
    pitchDeg: getValue('pitchDeg'),
    rollDeg: getValue('rollDeg'),
    centerX: getValue('centerX'),
    centerY: getValue('centerY'),
    width: getValue('width'),
  };
}
