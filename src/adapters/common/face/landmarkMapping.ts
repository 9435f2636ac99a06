import type { Face } from '../../../ports/FaceTracker';
import {
  convertToDegrees,
  getDirection,
  getDistance,
  getDotProduct,
  subtractVectors,
  type Vector,
} from './vectors';

/** MediaPipe's output for one face in an upright, unmirrored frame. */
export interface FaceLandmarks {
  /** x, y and z of each of the 478 landmarks. x and z are fractions of the width, y of the height. */
  coordinates: ArrayLike<number>;
  frameWidth: number;
  frameHeight: number;
}

export function measureLandmarks({ coordinates, frameWidth, frameHeight }: FaceLandmarks): Face {
  const getPoint = (index: number): Vector => [
    (coordinates[index * 3] ?? NaN) * frameWidth,
    (coordinates[index * 3 + 1] ?? NaN) * frameHeight,
    (coordinates[index * 3 + 2] ?? NaN) * frameWidth,
  ];
  const measure = (first: number, second: number) => getDistance(getPoint(first), getPoint(second));
  const leftward = getDirection(getPoint(33), getPoint(263));
  const eyeSpan = measure(33, 263);
  const frameSize = Math.max(frameWidth, frameHeight);
  return {
    leftEyeOpening: measure(386, 374) / measure(263, 362) / 0.28,
    rightEyeOpening: measure(159, 145) / measure(33, 133) / 0.28,
    leftSqueeze: -measure(334, 291) / eyeSpan / 0.1,
    rightSqueeze: -measure(105, 61) / eyeSpan / 0.1,
    mouthOpening: measure(13, 14) / eyeSpan / 0.4,
    mouthOffset:
      getDotProduct(subtractVectors(getPoint(168), getPoint(13)), leftward) / eyeSpan / 0.1,
    browRaise: (measure(105, 33) + measure(334, 263)) / eyeSpan / 0.1,
    yawDeg: convertToDegrees(Math.asin(-leftward[2])),
    pitchDeg: convertToDegrees(Math.asin(getDirection(getPoint(10), getPoint(152))[2])),
    rollDeg: convertToDegrees(Math.atan2(-leftward[1], leftward[0])),
    centerX: getPoint(6)[0] / frameSize,
    centerY: getPoint(6)[1] / frameSize,
    width: measure(234, 454) / frameSize,
    isTooFar: measure(234, 454) < 50,
    outline: [],
  };
}
