import { createStore } from '../../../core/store';
import type { FaceFrame } from '../../../ports/FaceTracker';
import { GESTURES, mapGestures, type Gesture } from '../../../storage/schemas/gestureSettings';

/** The frames of the user's ordinary playing, and of their attempt at each gesture. */
export type SetupRecording = Record<Gesture | 'playing', FaceFrame[]>;

export type SetupStep = { durationMs: number } & (
  { type: 'playing' } | { type: 'preparation' | 'attempt'; gesture: Gesture }
);

export const SETUP_STEPS: SetupStep[] = [
  { type: 'playing', durationMs: 20_000 },
  ...GESTURES.flatMap((gesture): SetupStep[] => [
    { type: 'preparation', gesture, durationMs: 3000 },
    { type: 'attempt', gesture, durationMs: 2500 },
  ]),
];

/** A longer gap between frames is an interruption, and does not use up a step's time. */
const MAX_FRAME_INTERVAL_MS = 500;

/** Walks through the steps of the guided set-up. Time passes only while a face is in view. */
export class SetupRecorder {
  readonly recording: SetupRecording = { playing: [], ...mapGestures(() => []) };
  /** Equal to the number of steps when the recording is complete. */
  readonly stepIndex = createStore(0);
  readonly stepElapsedMs = createStore(0);
  private previousTimestamp = -Infinity;

  addFrame({ outline, ...frame }: FaceFrame): void {
    const intervalMs = Math.abs(frame.timestamp - this.previousTimestamp);
    this.previousTimestamp = frame.timestamp;
    const stepIndex = this.stepIndex.getState();
    const step = SETUP_STEPS[stepIndex];
    if (!step || !frame.faceFound || intervalMs > MAX_FRAME_INTERVAL_MS) return;

    if (step.type === 'playing') this.recording.playing.push(frame);
    if (step.type === 'attempt') this.recording[step.gesture].push(frame);
    const elapsedMs = this.stepElapsedMs.getState() + intervalMs;
    if (elapsedMs < step.durationMs) this.stepElapsedMs.setState(elapsedMs);
    else this.startStep(stepIndex + 1);
  }

  /** Excludes `gesture` from the proposal, and continues after its attempt. */
  skipGesture(gesture: Gesture): void {
    this.recording[gesture] = [];
    this.startStep(
      SETUP_STEPS.findIndex((step) => step.type === 'attempt' && step.gesture === gesture) + 1,
    );
  }

  private startStep(stepIndex: number): void {
    this.stepIndex.setState(stepIndex);
    this.stepElapsedMs.setState(0);
  }
}
