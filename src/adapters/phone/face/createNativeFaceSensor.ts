import { Linking } from 'react-native';
import { z } from 'zod';
import type {
  CaptureOptions,
  CaptureSession,
  FaceReading,
  FaceSensor,
} from '../../../ports/FaceTracker';
import NativeFaceTracker from '../specs/NativeFaceTracker';
import { parseNativeFrame } from './nativeFrame';

/** Every third frame of a 30 fps camera, with a margin for jitter. */
const IDLE_FRAME_INTERVAL_MS = 85;

const cameraFailureSchema = z.enum(['denied', 'missing', 'busy', 'failed']).catch('failed');

function startCapture({
  canPrompt,
  onSample,
  onFailure,
}: CaptureOptions<FaceReading>): CaptureSession {
  let isStopped = false;
  const subscriptions = [
    NativeFaceTracker.onFrame((event) => {
      const reading = parseNativeFrame(event);
      if (reading && !isStopped) onSample(reading);
    }),
    NativeFaceTracker.onFailure((failure) => {
      // An event that was queued before `remove` is still delivered.
      if (!isStopped) onFailure(cameraFailureSchema.parse(failure));
    }),
  ];

  void NativeFaceTracker.requestCameraAccess(canPrompt).then((isGranted) => {
    if (isStopped) return;
    if (isGranted) NativeFaceTracker.startTracking();
    else onFailure('denied');
  });

  return {
    setIdle: (isIdle) => NativeFaceTracker.setMinFrameInterval(isIdle ? IDLE_FRAME_INTERVAL_MS : 0),
    stop() {
      isStopped = true;
      for (const subscription of subscriptions) subscription.remove();
      NativeFaceTracker.stopTracking();
    },
  };
}

/** ARKit on iOS, and CameraX with MediaPipe on Android. */
export function createNativeFaceSensor(): FaceSensor {
  return { startCapture, openSystemSettings: () => void Linking.openSettings() };
}
