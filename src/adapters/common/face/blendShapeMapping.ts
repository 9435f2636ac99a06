import type { Face, FaceMeasurements } from '../../../ports/FaceTracker';
import { createSchematicOutline } from './schematicOutline';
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

/** The coefficients of each full expression. */
const FULL_COEFFICIENT = { squeeze: 0.4, mouthOpening: 0.7, mouthOffset: 0.7, browRaise: 0.75 };
const FACE_WIDTH_M = 0.15;
const MAX_DISTANCE_M = 2;

/**
 * ARKit tracks the face as the mirrored front camera shows it. Contrary to Apple's reference, apps
 * report that `eyeBlinkLeft` is therefore the user's right eye, and +x of the view their right.
 * Recordings show `mouthLeft` rising with `eyeBlinkRight`, so the mouth's shapes need no exchange.
 */
export function measureFaceAnchor({ blendShapes, transform }: FaceAnchor): Face {
  const getShape = (name: string) => blendShapes[name] ?? 0;
  const getColumn = (index: number): Vector => {
    const [x = NaN, y = NaN, z = NaN] = transform.slice(index * 4);
    return [x, y, z];
  };
  const [rightward, upward, position] = [getColumn(0), getColumn(1), getColumn(3)];
  const distanceM = Math.hypot(...position);
  const towardsCamera = getDirection(position, [0, 0, 0]);
  const browRaise = (getShape('browOuterUpLeft') + getShape('browOuterUpRight')) / 2;

  const measurements: FaceMeasurements = {
    leftEyeOpening: 1 - getShape('eyeBlinkRight'),
    rightEyeOpening: 1 - getShape('eyeBlinkLeft'),
    leftSqueeze: getShape('cheekSquintRight') / FULL_COEFFICIENT.squeeze,
    rightSqueeze: getShape('cheekSquintLeft') / FULL_COEFFICIENT.squeeze,
    mouthOpening: (getShape('jawOpen') - getShape('mouthClose')) / FULL_COEFFICIENT.mouthOpening,
    mouthOffset: (getShape('mouthRight') - getShape('mouthLeft')) / FULL_COEFFICIENT.mouthOffset,
    browRaise: browRaise / FULL_COEFFICIENT.browRaise,
    yawDeg: -convertToDegrees(Math.asin(getDotProduct(rightward, towardsCamera))),
    pitchDeg: convertToDegrees(Math.asin(getDotProduct(upward, towardsCamera))),
    rollDeg: convertToDegrees(Math.atan2(upward[0], upward[1])),
    // The camera's field of view is about as wide as the distance to the face.
    centerX: 0.5 - position[0] / distanceM,
    centerY: 0.5 - position[1] / distanceM,
    width: FACE_WIDTH_M / distanceM,
  };
  const outline = createSchematicOutline(measurements);
  return { ...measurements, isTooFar: distanceM > MAX_DISTANCE_M, outline };
}
