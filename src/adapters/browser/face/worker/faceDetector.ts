import type { FaceMesh, InputImage, NormalizedLandmarkList, Options } from '@mediapipe/face_mesh';
import type { FaceLandmarks } from '../../../common/face/landmarkMapping';
import type { DetectFaces } from './FaceFollower';
import type { FrameSize, Region } from './regions';

export interface DetectedFace {
  bounds: Region;
  landmarks: FaceLandmarks;
}

/** Converts `points` from fractions of `region` to fractions of the frame. */
function locateFace(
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

/** Runs `model` on regions that are scaled to `inputSize` pixels, on which its cost depends. */
export async function createFaceDetector(
  model: FaceMesh,
  { inputSize, ...options }: Options & { inputSize: number },
): Promise<DetectFaces<ImageBitmap, DetectedFace>> {
  const canvas = new OffscreenCanvas(inputSize, inputSize);
  const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true });
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  context.imageSmoothingQuality = 'medium';

  let faces: NormalizedLandmarkList[] = [];
  // The package's types omit useCpuInference. It gives the same landmarks on every GPU.
  model.setOptions({ ...options, useCpuInference: true } as Options);
  model.onResults(({ multiFaceLandmarks, image }) => {
    faces = multiFaceLandmarks;
    if (image instanceof ImageBitmap) image.close();
  });
  await model.initialize();

  return async (frame, region) => {
    const scale = inputSize / region.size;
    context.fillRect(0, 0, inputSize, inputSize);
    context.drawImage(
      frame,
      inputSize / 2 - region.centerX * scale,
      inputSize / 2 - region.centerY * scale,
      frame.width * scale,
      frame.height * scale,
    );
    await model.send({ image: canvas as unknown as InputImage });
    return faces.map((points) => locateFace(points, region, frame));
  };
}
