import type { FaceMesh, InputImage, NormalizedLandmarkList, Options } from '@mediapipe/face_mesh';
import type { FaceLandmarks } from '../../../common/face/landmarkMapping';
import { measureEyeBrightnessBalance } from './eyeBrightness';
import type { DetectFaces } from './FaceFollower';
import { ModelInput } from './ModelInput';
import type { Exposure } from './RecentFrames';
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
  isMirrored: boolean,
): DetectedFace {
  const xs = points.map(({ x }) => region.centerX + (isMirrored ? 0.5 - x : x - 0.5) * region.size);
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
    landmarks: {
      coordinates,
      frameWidth: frame.width,
      frameHeight: frame.height,
      areSidesExchanged: isMirrored,
    },
  };
}

/** The model's graph retains about 9 kB for each input until it is reset: 300 MB in an hour. */
const INPUTS_PER_RESET = 3000;

interface DetectorOptions {
  modelOptions: Options;
  /** Regions are scaled to this many pixels. The model's cost grows with it. */
  inputSize: number;
  /** The model sees the mirror image. The coordinates are still those of the frame itself. */
  isMirrored?: boolean;
  /** Each region is centred on one face, which is brightened and whose eyes are measured. */
  isFaceCrop?: boolean;
}

export async function createFaceDetector(
  model: FaceMesh,
  { modelOptions, inputSize, isMirrored = false, isFaceCrop = false }: DetectorOptions,
): Promise<DetectFaces<Exposure, DetectedFace>> {
  const input = new ModelInput(inputSize, isMirrored);
  let faces: NormalizedLandmarkList[] = [];
  // The package's types omit useCpuInference. It gives the same landmarks on every GPU.
  model.setOptions({ ...modelOptions, useCpuInference: true } as Options);
  model.onResults(({ multiFaceLandmarks, image }) => {
    faces = multiFaceLandmarks;
    if (image instanceof ImageBitmap) image.close();
  });
  await model.initialize();

  let inputCount = 0;
  return async (frame, region) => {
    if (++inputCount % INPUTS_PER_RESET === 0) model.reset();
    const pixels = isFaceCrop ? input.drawFace(frame, region) : null;
    if (!pixels) input.drawRegion(frame.bitmaps.slice(0, 1), region);
    await model.send({ image: input.canvas as unknown as InputImage });

    return faces.map((points) => {
      const face = locateFace(points, region, frame, isMirrored);
      if (pixels) {
        const balance = measureEyeBrightnessBalance(pixels, points);
        face.landmarks.eyeBrightnessBalance = isMirrored ? -balance : balance;
      }
      return face;
    });
  };
}
