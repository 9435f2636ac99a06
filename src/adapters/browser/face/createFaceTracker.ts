import type { FaceTracker } from '../../../ports/FaceTracker';

export function createFaceTracker(): FaceTracker {
  return {
    openSystemSettings: null,
    startCapture({ onFailure }) {
      onFailure('missing');
      return { stop: () => undefined };
    },
  };
}
