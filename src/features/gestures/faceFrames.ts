import type { FaceFrame } from '../../ports/FaceTracker';

export function createRestingFrame(timestamp: number): FaceFrame {
  return {
    timestamp,
    faceFound: true,
    leftEyeOpen: 1,
    rightEyeOpen: 1,
    mouthOpen: 0,
    mouthOffsetX: 0,
  };
}

export function swapFrameSides(frame: FaceFrame): FaceFrame {
  return {
    ...frame,
    leftEyeOpen: frame.rightEyeOpen,
    rightEyeOpen: frame.leftEyeOpen,
    isLeftEyeShut: frame.isRightEyeShut,
    isRightEyeShut: frame.isLeftEyeShut,
    mouthOffsetX: -frame.mouthOffsetX,
    headTilt: -(frame.headTilt ?? 0),
    outline: frame.outline?.map((contour) => contour.map(([x, y]) => [1 - x, y])),
  };
}
