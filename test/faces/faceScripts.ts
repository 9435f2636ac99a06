import type { FaceFrame } from '../../src/ports/FaceTracker';
import type { Gesture } from '../../src/storage/schemas/gestureSettings';

/** The fields in which a frame differs from the face at rest. */
export type Expression = Partial<Omit<FaceFrame, 'timestamp'>>;

export type FaceScript = [expression: Expression, durationMs: number][];

export const FRAME_INTERVAL_MS = 1000 / 30;

export const EXPRESSIONS = {
  rest: {},
  noFace: { faceFound: false },
  blink: { leftEyeOpen: 0.1, rightEyeOpen: 0.1 },
  rightWink: { rightEyeOpen: 0.1 },
  leftWink: { leftEyeOpen: 0.1 },
  mouthOpen: { mouthOpen: 0.9 },
  mouthRight: { mouthOffsetX: 0.9 },
  mouthLeft: { mouthOffsetX: -0.9 },
  headTiltRight: { headTilt: 0.9 },
  headTiltLeft: { headTilt: -0.9 },
  browRaise: { browRaise: 0.9 },
} satisfies Record<Gesture | 'rest' | 'noFace' | 'blink', Expression>;

export type ExpressionName = keyof typeof EXPRESSIONS;

export function createFrame(timestamp: number, expression: Expression = {}): FaceFrame {
  return {
    timestamp,
    faceFound: true,
    leftEyeOpen: 0.95,
    rightEyeOpen: 0.95,
    mouthOpen: 0.05,
    mouthOffsetX: 0,
    ...expression,
  };
}

/** Samples `script` from timestamp 0. The frame intervals cycle through `intervalsMs`. */
export function sampleScript(script: FaceScript, intervalsMs = [FRAME_INTERVAL_MS]): FaceFrame[] {
  const frames: FaceFrame[] = [];
  let timestamp = 0;
  let stepEndsAt = 0;
  for (const [expression, durationMs] of script) {
    stepEndsAt += durationMs;
    while (Math.round(timestamp) < stepEndsAt) {
      frames.push(createFrame(Math.round(timestamp), expression));
      timestamp += intervalsMs[frames.length % intervalsMs.length] ?? FRAME_INTERVAL_MS;
    }
  }
  return frames;
}

/** One expression between rests. The closing rest outlasts the default cooldown. */
export function createGestureScript(name: ExpressionName, holdMs = 500): FaceScript {
  return [
    [EXPRESSIONS.rest, 100],
    [EXPRESSIONS[name], holdMs],
    [EXPRESSIONS.rest, 1100],
  ];
}
