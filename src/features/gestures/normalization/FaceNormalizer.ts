import { clampNumber } from '../../../../protocol/numbers';
import type { FaceFrame, FaceReading } from '../../../ports/FaceTracker';

export class FaceNormalizer {
  normalizeReading({ timestamp, face }: FaceReading): FaceFrame {
    return {
      timestamp,
      faceFound: face !== null,
      leftEyeOpen: clampNumber(face?.leftEyeOpening ?? 1, 0, 1),
      rightEyeOpen: clampNumber(face?.rightEyeOpening ?? 1, 0, 1),
      mouthOpen: clampNumber(face?.mouthOpening ?? 0, 0, 1),
      mouthOffsetX: clampNumber(face?.mouthOffset ?? 0, -1, 1),
    };
  }
}
