import type { NormalizedLandmarkList } from '@mediapipe/face_mesh';
import type { FaceLandmarks } from '../../../common/face/landmarkMapping';
import type { FrameSize, Region } from './regions';

export interface DetectedFace {
  bounds: Region;
  landmarks: FaceLandmarks;
}

/** Converts `points` from fractions of `region` to fractions of the frame. */
export function locateFace(
  points: NormalizedLandmarkList,
  region: Region,
  frame: FrameSize,
): DetectedFace {
  const xs = points.map(({ x }) => region.centerX + (x - 0.5) * region.size);
  const ys = points.map(({ y }) => region.centerY + (y - 0.5) * region.size);
  const coordinates = new Float32Array(points.length * 3);
  xs.forEach((x, index) => (coordinates[index * 3] = x / frame.width));
  ys.forEach((y, index) => (coordinates[index * 3 + 1] = y / frame.height));
  points.forEach(({ z }, index) => (coordinates[index * 3 + 2] = (z * region.size) / frame.width));

  const [left, right] = [Math.min(...xs), Math.max(...xs)];
  const [top, bottom] = [Math.min(...ys), Math.max(...ys)];
  return {
    bounds: {
      centerX: (left + right) / 2,
      centerY: (top + bottom) / 2,
      size: Math.max(right - left, bottom - top),
    },
    landmarks: { coordinates, frameWidth: frame.width, frameHeight: frame.height },
  };
}
