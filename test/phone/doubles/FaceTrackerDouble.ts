import type { Spec } from '../../../src/adapters/phone/specs/NativeFaceTracker';
import type { CameraFailure } from '../../../src/ports/FaceTracker';
import { createNativeEvent } from './nativeEvent';

/** Like the native modules, it has only one camera session, and starts it with a faceless frame. */
export class FaceTrackerDouble implements Spec {
  readonly onFrame = createNativeEvent<object>();
  readonly onFailure = createNativeEvent<string>();
  readonly setMinFrameInterval = jest.fn();
  failure: CameraFailure | null = null;
  isTracking = false;
  promptCount = 0;

  requestCameraAccess(canPrompt: boolean): Promise<boolean> {
    if (canPrompt) this.promptCount++;
    return Promise.resolve(this.failure !== 'denied');
  }

  startTracking(): void {
    this.isTracking = this.failure === null;
    if (this.failure) this.onFailure.emit(this.failure);
    else this.onFrame.emit({ timestamp: 0 });
  }

  stopTracking(): void {
    this.isTracking = false;
  }
}
