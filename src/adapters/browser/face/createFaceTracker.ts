import type { FaceTracker } from '../../../ports/FaceTracker';

export function createFaceTracker(): FaceTracker {
  return {};
}
