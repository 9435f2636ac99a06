import { LEFT_SIDE, MIDLINE, RIGHT_SIDE } from '../../src/adapters/common/face/landmarkIndexes';
import type { PhonePlatform } from './doubles/reactNativeFs';

/** The user's own sides. */
export interface ClosedEyes {
  left?: boolean;
  right?: boolean;
}

const FRAME_SIZE_PX = 720;

/** What FaceTrackerModule.mm emits for a face half a metre away. ARKit's sides are mirrored. */
function createAnchor({ left, right }: ClosedEyes): object {
  return {
    blendShapes: {
      eyeBlink_L: right ? 0.95 : 0.02,
      cheekSquint_L: right ? 0.4 : 0.02,
      eyeBlink_R: left ? 0.95 : 0.02,
      cheekSquint_R: left ? 0.4 : 0.02,
      jawOpen: 0.02,
    },
    transform: [1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 1, 0, 0, 0, -0.5, 1],
  };
}

/** What LandmarkAnalyzer.kt emits for a flat face. The user's right is on the frame's left. */
function createLandmarks({ left, right }: ClosedEyes): object {
  const coordinates = Array.from({ length: 478 }, () => [0.5, 0.5, 0]);
  const setPoints = (indexes: number | number[], offsetX: number, y: number) => {
    for (const index of [indexes].flat()) coordinates[index] = [0.5 + offsetX, y, 0];
  };
  setPoints(MIDLINE.forehead, 0, 0.3);
  setPoints(MIDLINE.noseBridge, 0, 0.43);
  setPoints(MIDLINE.lips, 0, 0.6);
  setPoints(MIDLINE.chin, 0, 0.7);
  for (const [side, sign, isClosed] of [
    [RIGHT_SIDE, -1, right],
    [LEFT_SIDE, 1, left],
  ] as const) {
    const squeeze = isClosed ? 0.012 : 0;
    setPoints(side.temple, sign * 0.16, 0.45);
    setPoints(side.brow, sign * 0.07, 0.38 + squeeze);
    setPoints(side.innerEyeCorner, sign * 0.04, 0.43);
    setPoints(side.outerEyeCorner, sign * 0.1, 0.43);
    setPoints(side.upperLid, sign * 0.07, isClosed ? 0.436 : 0.42);
    setPoints(side.lowerLid, sign * 0.07, 0.437);
    setPoints(side.mouthCorner, sign * 0.05, 0.6 - squeeze);
  }
  return { coordinates: coordinates.flat(), frameWidth: FRAME_SIZE_PX, frameHeight: FRAME_SIZE_PX };
}

export function createNativeFrame(
  platform: PhonePlatform,
  timestamp: number,
  closedEyes: ClosedEyes,
): object {
  return platform === 'ios'
    ? { timestamp, anchor: createAnchor(closedEyes) }
    : { timestamp, landmarks: createLandmarks(closedEyes) };
}
