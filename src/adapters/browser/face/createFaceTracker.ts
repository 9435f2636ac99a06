import { createNormalizingTracker } from '../../../features/gestures/normalization/createNormalizingTracker';
import type {
  CameraFailure,
  CaptureOptions,
  CaptureSession,
  FaceReading,
  FaceTracker,
} from '../../../ports/FaceTracker';
import { measureLandmarks } from '../../common/face/landmarkMapping';
import { captureFrame, getCameraFailure, openCamera, watchVideoFrames } from './camera';
import { FrameScheduler } from './FrameScheduler';
import { LandmarkWorker } from './LandmarkWorker';

function startCapture(
  worker: LandmarkWorker,
  { onSample, onFailure }: CaptureOptions<FaceReading>,
): CaptureSession {
  const controller = new AbortController();
  const { signal } = controller;
  const scheduler = new FrameScheduler();
  let isBusy = false;
  signal.addEventListener('abort', () => worker.endStream());

  function stopWithFailure(failure: CameraFailure): void {
    if (signal.aborted) return;
    controller.abort();
    onFailure(failure);
  }

  function handleError(error: unknown): void {
    const failure = getCameraFailure(error);
    if (failure === 'failed') console.error('Face tracking failed', error);
    stopWithFailure(failure);
  }

  async function processFrame(video: HTMLVideoElement, timestamp: number): Promise<void> {
    if (!scheduler.acceptFrame(timestamp, { isBusy })) return;
    isBusy = true;
    const frame = await captureFrame(video);
    if (signal.aborted) {
      frame.close();
      return;
    }
    const landmarks = await worker.findLandmarks(frame, timestamp, { isIdle: scheduler.isIdle });
    isBusy = false;
    if (!controller.signal.aborted)
      onSample({ timestamp, face: landmarks && measureLandmarks(landmarks) });
  }

  openCamera(signal, stopWithFailure)
    .then((video) =>
      watchVideoFrames(video, signal, (timestamp) => {
        processFrame(video, timestamp).catch(handleError);
      }),
    )
    .catch(handleError);

  return {
    setIdle: (isIdle) => (scheduler.isIdle = isIdle),
    stop: () => controller.abort(),
  };
}

export function createFaceTracker(): FaceTracker {
  const worker = new LandmarkWorker();
  return createNormalizingTracker({
    openSystemSettings: null,
    startCapture: (options) => startCapture(worker, options),
  });
}
