import type { Unsubscribe } from '../../core/emitter';
import { createStore } from '../../core/store';
import type {
  CameraFailure,
  CaptureSession,
  FaceFrame,
  FaceTracker,
} from '../../ports/FaceTracker';
import type { GestureSettings } from '../../storage/schemas/gestureSettings';
import { GestureRecognizer, type Recognition } from './GestureRecognizer';
import { FACE_LOSS_TIMEOUT_MS, type TrackerState } from './trackerMachine';
import { TrackingProblemDetector, type TrackingProblem } from './TrackingProblemDetector';

/** A screen that needs the camera. */
export interface CameraClient {
  /** Set by screens that show or measure every gesture, not only the assigned ones. */
  needsEveryFrame: boolean;
  getSettings: () => GestureSettings;
  onRecognition: (recognition: Recognition) => void;
}

/** Runs the face tracker while it has a client and the app is visible. */
export class GestureCamera {
  readonly state = createStore<TrackerState>('idle');
  readonly failure = createStore<CameraFailure | null>(null);
  readonly problem = createStore<TrackingProblem | null>(null);
  /** Changes on every frame. Only meters and indicators subscribe to it. */
  readonly recognition = createStore<Recognition | null>(null);

  private clients: CameraClient[] = [];
  private isAppVisible = true;
  private session: CaptureSession | null = null;
  private isSessionIdle = false;
  private stallTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly tracker: FaceTracker) {}

  /** Screens overlap during navigation; only the newest client receives recognitions. */
  addClient(client: CameraClient): Unsubscribe {
    this.clients.push(client);
    if (this.clients.length === 1) this.restartCapture({ canPrompt: true });
    return () => {
      this.clients = this.clients.filter((other) => other !== client);
      if (this.clients.length === 0) this.stopCapture();
    };
  }

  setAppVisible(isAppVisible: boolean): void {
    if (isAppVisible === this.isAppVisible) return;
    this.isAppVisible = isAppVisible;
    this.restartCapture({ canPrompt: false });
  }

  restartCapture({ canPrompt }: { canPrompt: boolean }): void {
    this.stopCapture();
    if (this.clients.length === 0 || !this.isAppVisible) return;

    const recognizer = new GestureRecognizer();
    const problemDetector = new TrackingProblemDetector();
    this.state.setState('searching');
    this.session = this.tracker.startCapture({
      canPrompt,
      onSample: (frame) => {
        this.problem.setState(problemDetector.addFrame(frame));
        this.restartStallTimer(recognizer);
        this.processFrame(frame, recognizer);
      },
      onFailure: (failure) => this.resetStatus(failure),
    });
  }

  private processFrame(frame: FaceFrame, recognizer: GestureRecognizer): void {
    const client = this.clients.at(-1);
    if (!client) return;
    const recognition = recognizer.recognizeFrame(frame, client.getSettings());
    const isIdle = recognition.isIdle && !client.needsEveryFrame;
    if (isIdle !== this.isSessionIdle) this.session?.setIdle?.(isIdle);
    this.isSessionIdle = isIdle;
    this.failure.setState(null);
    this.state.setState(recognition.state);
    this.recognition.setState(recognition);
    client.onRecognition(recognition);
  }

  /** Without it, a camera that stops delivering frames would still be shown as tracking. */
  private restartStallTimer(recognizer: GestureRecognizer): void {
    clearTimeout(this.stallTimer);
    this.stallTimer = setTimeout(() => {
      recognizer.reportStall();
      this.state.setState('searching');
      this.problem.setState('cameraTooSlow');
      this.recognition.setState(null);
    }, FACE_LOSS_TIMEOUT_MS);
  }

  private stopCapture(): void {
    this.session?.stop();
    this.session = null;
    this.isSessionIdle = false;
    this.resetStatus(null);
  }

  private resetStatus(failure: CameraFailure | null): void {
    clearTimeout(this.stallTimer);
    this.state.setState('idle');
    this.failure.setState(failure);
    this.problem.setState(null);
    this.recognition.setState(null);
  }
}
