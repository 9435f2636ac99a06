import type { Face } from '../../../ports/FaceTracker';
import { convertToDegrees, getDirection, getDotProduct, type Vector } from './vectors';

/** ARKit's output for one tracked face. */
export interface FaceAnchor {
  /** Coefficients by the Swift names of `ARFaceAnchor.BlendShapeLocation`, such as `eyeBlinkLeft`. */
  blendShapes: Readonly<Record<string, number>>;
  /**
   * `camera.viewMatrix(for: interfaceOrientation) * anchor.transform`: 16 numbers in column-major
   * order, in metres.
   */
  transform: readonly number[];
}

export function measureFaceAnchor({ blendShapes, transform }: FaceAnchor): Face {
  const getShape = (name: string) => blendShapes[name] ?? 0;
  const getColumn = (index: number): Vector => {
    const [x = NaN, y = NaN, z = NaN] = transform.slice(index * 4);
    return [x, y, z];
  };
  const position = getColumn(3);
  const distance = Math.hypot(...position);
  const toCamera = getDirection(position, [0, 0, 0]);
  return {
    leftEyeOpening: 1 - getShape('eyeBlinkRight'),
    rightEyeOpening: 1 - getShape('eyeBlinkLeft'),
    leftSqueeze: getShape('cheekSquintRight') / 0.5,
    rightSqueeze: getShape('cheekSquintLeft') / 0.5,
    mouthOpening: (getShape('jawOpen') - getShape('mouthClose')) / 0.7,
    mouthOffset: (getShape('mouthRight') - getShape('mouthLeft')) / 0.7,
    browRaise: getShape('browInnerUp') / 0.7,
    yawDeg: convertToDegrees(Math.asin(getDotProduct(getColumn(0), toCamera))),
    pitchDeg: convertToDegrees(Math.asin(getDotProduct(getColumn(1), toCamera))),
    rollDeg: convertToDegrees(Math.atan2(getColumn(0)[1], getColumn(1)[1])),
    centerX: 0.5 + position[0] / distance,
    centerY: 0.5 - position[1] / distance,
    width: 0.15 / distance,
    isTooFar: distance > 1.5,
    outline: [],
  };
}
