import type {
  CameraFailure,
  CaptureOptions,
  CaptureSession,
  FaceFrame,
  FaceTracker,
} from '../../src/ports/FaceTracker';
import {
  createFrame,
  FRAME_INTERVAL_MS,
  sampleScript,
  type Expression,
  type FaceScript,
} from './faceScripts';

/** Stands in for the camera on every platform. Its clock advances by 1/30 s with each frame. */
export class ScriptedFaceTracker implements FaceTracker {
  /** Reported, instead of frames, by each session that starts while it is set. */
  failure: CameraFailure | null = null;
  /** Emitted in real time between scripts. */
  expression: Expression = {};
  private capture: CaptureOptions<FaceFrame> | null = null;
  private frameCount = 0;

  constructor(readonly openSystemSettings: FaceTracker['openSystemSettings'] = null) {}

  get isCapturing(): boolean {
    return this.capture !== null;
  }

  startCapture(options: CaptureOptions<FaceFrame>): CaptureSession {
    if (this.failure) {
      options.onFailure(this.failure);
      return { stop: () => undefined };
    }
    this.capture = options;
    const timer = setInterval(
      () => this.emitFrame(createFrame(0, this.expression)),
      FRAME_INTERVAL_MS,
    );
    return {
      stop: () => {
        clearInterval(timer);
        this.capture = null;
      },
    };
  }

  /** Emits all frames of `script` at once, so that a test waits for no hold or cooldown. */
  playScript(script: FaceScript): void {
    for (const frame of sampleScript(script)) this.emitFrame(frame);
  }

  private emitFrame(frame: FaceFrame): void {
    const timestamp = Math.round(this.frameCount++ * FRAME_INTERVAL_MS);
    this.capture?.onSample({ ...frame, timestamp });
  }
}
