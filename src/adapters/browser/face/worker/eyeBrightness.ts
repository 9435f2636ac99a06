import { LEFT_SIDE, RIGHT_SIDE, type FaceSide } from '../../../common/face/landmarkIndexes';
import { getMeanBrightness, type Pixels } from './pixels';

/** The eye with its lids, in fractions of the distance between the eyes. */
const EYE_AREA = { width: 0.48, height: 0.24 };
/** Keeps sensor noise from dominating the ratio of two nearly black areas. */
const BRIGHTNESS_OFFSET = 0.02;

/** Returns the logarithm of the brightness of the mesh's left eye over that of its right eye. */
export function measureEyeBrightnessBalance(
  pixels: Pixels,
  points: { x: number; y: number }[],
): number {
  const getEyeCenter = ({ innerEyeCorner, outerEyeCorner }: FaceSide) => {
    const getMean = (axis: 'x' | 'y') =>
      ((points[innerEyeCorner]?.[axis] ?? 0) + (points[outerEyeCorner]?.[axis] ?? 0)) / 2;
    return { centerX: getMean('x'), centerY: getMean('y') };
  };
  const [left, right] = [getEyeCenter(LEFT_SIDE), getEyeCenter(RIGHT_SIDE)];
  const eyeDistance = Math.hypot(left.centerX - right.centerX, left.centerY - right.centerY);
  const size = { width: EYE_AREA.width * eyeDistance, height: EYE_AREA.height * eyeDistance };
  const measureEye = (center: typeof left) =>
    Math.log(getMeanBrightness(pixels, { ...center, ...size }) + BRIGHTNESS_OFFSET);
  return measureEye(left) - measureEye(right);
}
