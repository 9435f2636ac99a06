import type { Face } from '../../../ports/FaceTracker';
import { LEFT_SIDE, MIDLINE, RIGHT_SIDE, type FaceSide } from './landmarkIndexes';
import {
  convertToDegrees,
  getCentroid,
  getDirection,
  getDistance,
  getDotProduct,
  subtractVectors,
  type Vector,
} from './vectors';

/** MediaPipe's output for one face in an upright, unmirrored frame. */
export interface FaceLandmarks extends Pick<Face, 'eyeBrightnessBalance'> {
  /** x, y and z of each of the 478 landmarks. x and z are fractions of the width, y of the height. */
  coordinates: ArrayLike<number>;
  frameWidth: number;
  frameHeight: number;
  /** The model saw a mirror image, so the indexes of its left side lie on the face's right. */
  areSidesExchanged?: boolean;
}

/** The height of a typical open eye over its width. */
const OPEN_EYE_RATIO = 0.29;
/** How far each full expression moves the face, as fractions of its width. */
const FULL_MOVEMENT = { squeeze: 0.1, mouthOpening: 0.225, mouthOffset: 0.05, browRaise: 0.052 };
/** In a narrower face, an eye's opening is less than 3 px. */
const MIN_FACE_WIDTH_PX = 50;

export function measureLandmarks(landmarks: FaceLandmarks): Face {
  const { coordinates, frameWidth, frameHeight, areSidesExchanged } = landmarks;
  const [left, right] = areSidesExchanged ? [RIGHT_SIDE, LEFT_SIDE] : [LEFT_SIDE, RIGHT_SIDE];
  const frameSize = Math.max(frameWidth, frameHeight);
  const getPoint = (index: number): Vector => [
    ((coordinates[index * 3] ?? NaN) * frameWidth) / frameSize,
    ((coordinates[index * 3 + 1] ?? NaN) * frameHeight) / frameSize,
    ((coordinates[index * 3 + 2] ?? NaN) * frameWidth) / frameSize,
  ];
  const getCenter = (...indexes: number[]) => getCentroid(indexes.map(getPoint));

  // Distances are taken in 3D and relative to the face, so they change little with pose or range.
  const width = getDistance(getCenter(...left.temple), getCenter(...right.temple));
  const rightward = getDirection(getCenter(...left.temple), getCenter(...right.temple));
  const downward = getDirection(getPoint(MIDLINE.forehead), getPoint(MIDLINE.chin));
  const measure = (first: number[], second: number[]) =>
    getDistance(getCenter(...first), getCenter(...second)) / width;
  const measureEye = ({ upperLid, lowerLid, innerEyeCorner, outerEyeCorner }: FaceSide) =>
    measure(upperLid, lowerLid) / measure([innerEyeCorner], [outerEyeCorner]) / OPEN_EYE_RATIO;
  const measureSqueeze = ({ brow, mouthCorner }: FaceSide) =>
    -measure(brow, [mouthCorner]) / FULL_MOVEMENT.squeeze;
  const measureBrow = ({ brow, innerEyeCorner, outerEyeCorner }: FaceSide) =>
    measure(brow, [innerEyeCorner, outerEyeCorner]) / FULL_MOVEMENT.browRaise;

  const center = getCenter(...MIDLINE.noseBridge, left.innerEyeCorner, right.innerEyeCorner);
  const mouthCenter = getCenter(...MIDLINE.lips, left.mouthCorner, right.mouthCorner);
  const mouthOffset = getDotProduct(subtractVectors(mouthCenter, center), rightward) / width;
  return {
    leftEyeOpening: measureEye(left),
    rightEyeOpening: measureEye(right),
    leftSqueeze: measureSqueeze(left),
    rightSqueeze: measureSqueeze(right),
    mouthOpening: measure([MIDLINE.upperLip], [MIDLINE.lowerLip]) / FULL_MOVEMENT.mouthOpening,
    mouthOffset: mouthOffset / FULL_MOVEMENT.mouthOffset,
    browRaise: (measureBrow(left) + measureBrow(right)) / 2,
    yawDeg: convertToDegrees(Math.asin(rightward[2])),
    pitchDeg: convertToDegrees(Math.asin(downward[2])),
    rollDeg: convertToDegrees(Math.atan2(rightward[1], -rightward[0])),
    centerX: center[0],
    centerY: center[1],
    width,
    eyeBrightnessBalance: landmarks.eyeBrightnessBalance,
    isTooFar: width * frameSize < MIN_FACE_WIDTH_PX,
    outline: [...left.contours, ...right.contours].map((contour) =>
      contour.map(getPoint).map(([x, y]) => [x, y]),
    ),
  };
}
