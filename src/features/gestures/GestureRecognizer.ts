import { createActor } from 'xstate';
import type { Direction } from '../../../protocol/viewer/views';
import type { FaceFrame } from '../../ports/FaceTracker';
import {
  mapGestures,
  type Gesture,
  type GestureSettings,
} from '../../storage/schemas/gestureSettings';
import { swapFrameSides } from './faceFrames';
import { getAssignments } from './gestureAssignments';
import { getGesturePhase, getRequiredHoldMs, isGestureStarting } from './gestureRules';
import { HoldDetector } from './HoldDetector';
import { trackerMachine, type TrackerState } from './trackerMachine';

export interface GestureEvent {
  gesture: Gesture;
  direction: Direction;
  at: number;
}

export interface Recognition {
  /** The frame after `swapSides` has been applied. */
  frame: FaceFrame;
  state: TrackerState;
  event: GestureEvent | null;
  /** From 0 to 1, for every gesture, assigned or not. */
  holdProgress: Record<Gesture, number>;
  /** The greatest `holdProgress` among the assigned gestures. */
  turnProgress: number;
  /** No assigned gesture is under way, so the tracker may skip frames. */
  isIdle: boolean;
}

/** Turns the frames of one camera session into gesture events. */
export class GestureRecognizer {
  private readonly tracker = createActor(trackerMachine).start();
  private readonly holdDetectors = mapGestures(() => new HoldDetector());

  constructor() {
    this.tracker.send({ type: 'cameraStarted' });
  }

  recognizeFrame(trackerFrame: FaceFrame, settings: GestureSettings): Recognition {
    const frame = settings.swapSides ? swapFrameSides(trackerFrame) : trackerFrame;
    const { timestamp, faceFound } = frame;
    // A newly found face must first be seen at rest.
    if (this.getState() === 'searching') {
      for (const detector of Object.values(this.holdDetectors)) detector.disarm();
    }
    this.tracker.send({ type: 'frame', timestamp, faceFound });

    const holdProgress = mapGestures((gesture) => {
      const phase = getGesturePhase(gesture, frame, settings.sensitivity[gesture]);
      const heldMs = this.holdDetectors[gesture].addFrame(timestamp, phase);
      return Math.min(1, heldMs / getRequiredHoldMs(gesture, settings.holdMs));
    });
    const assignments = getAssignments(settings);
    const completed = assignments.find(({ gesture }) => holdProgress[gesture] === 1);
    if (completed) this.tracker.send({ type: 'gestureHeld', cooldownMs: settings.cooldownMs });

    const state = this.getState();
    const event = completed && state === 'fired' ? { ...completed, at: timestamp } : null;
    // One expression can contain both gestures, and must not turn back when the cooldown ends.
    if (event) for (const { gesture } of assignments) this.holdDetectors[gesture].disarm();

    const turnProgress = Math.max(0, ...assignments.map(({ gesture }) => holdProgress[gesture]));
    // During a cooldown every frame is needed, to see a brief release between two gestures.
    const isIdle =
      state !== 'cooldown' &&
      turnProgress === 0 &&
      !assignments.some(({ gesture }) =>
        isGestureStarting(gesture, frame, settings.sensitivity[gesture]),
      );
    return { frame, state, event, holdProgress, turnProgress, isIdle };
  }

  reportStall(): void {
    this.tracker.send({ type: 'cameraStalled' });
  }

  private getState(): TrackerState {
    return this.tracker.getSnapshot().value;
  }
}
