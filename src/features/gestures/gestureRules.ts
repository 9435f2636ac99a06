import { clampNumber } from '../../../protocol/numbers';
import type { FaceFrame } from '../../ports/FaceTracker';
import { SETTING_RANGES, type Gesture } from '../../storage/schemas/gestureSettings';

/** A frame that is `undecided`, such as a blink, neither continues a hold nor counts as a release. */
export type GesturePhase = 'held' | 'released' | 'undecided';

const OPEN_EYE_LEVEL = 0.6;
/** At sensitivities 9 and 10 the range of a closed eye overlaps that of an open one. */
const MIN_EYE_DIFFERENCE = 0.2;
/** A shorter closure is a blink. */
const MIN_WINK_MS = 150;
/** Hysteresis: a level that wavers around the threshold is one gesture, not several. */
const RELEASE_FRACTION = 2 / 3;
const ONSET_FRACTION = 1 / 2;

const LEVEL_READERS: Record<Gesture, (frame: FaceFrame) => number> = {
  rightWink: (frame) => 1 - frame.rightEyeOpen,
  leftWink: (frame) => 1 - frame.leftEyeOpen,
  mouthOpen: (frame) => frame.mouthOpen,
  mouthRight: (frame) => frame.mouthOffsetX,
  mouthLeft: (frame) => -frame.mouthOffsetX,
  headTiltRight: (frame) => frame.headTilt ?? 0,
  headTiltLeft: (frame) => -(frame.headTilt ?? 0),
  browRaise: (frame) => frame.browRaise ?? 0,
};

/** Removes floating-point error, so that a value exactly on a threshold compares as equal to it. */
function roundLevel(level: number): number {
  return Math.round(level * 1e6) / 1e6;
}

export function isWink(gesture: Gesture): boolean {
  return gesture === 'rightWink' || gesture === 'leftWink';
}

export function getThreshold(sensitivity: number): number {
  return (90 - 6 * sensitivity) / 100;
}

export function getNearestSensitivity(threshold: number): number {
  const { min, max } = SETTING_RANGES.sensitivity;
  return clampNumber(Math.round((90 - 100 * threshold) / 6), min, max);
}

export function getRequiredHoldMs(gesture: Gesture, holdMs: number): number {
  return isWink(gesture) ? Math.max(holdMs, MIN_WINK_MS) : holdMs;
}

function isMeasurable(frame: FaceFrame): boolean {
  return frame.faceFound && !frame.limitation;
}

/** Returns the value, from 0 to 1, that is compared with the gesture's threshold. */
export function getGestureLevel(gesture: Gesture, frame: FaceFrame): number {
  return isMeasurable(frame) ? Math.max(0, roundLevel(LEVEL_READERS[gesture](frame))) : 0;
}

export function isOtherEyeOpen(wink: Gesture, { leftEyeOpen, rightEyeOpen }: FaceFrame): boolean {
  const [winkingEye, otherEye] =
    wink === 'rightWink' ? [rightEyeOpen, leftEyeOpen] : [leftEyeOpen, rightEyeOpen];
  return otherEye > OPEN_EYE_LEVEL && roundLevel(otherEye - winkingEye) >= MIN_EYE_DIFFERENCE;
}

function isWinkingEyeShut(gesture: Gesture, frame: FaceFrame): boolean {
  if (gesture === 'rightWink') return frame.isRightEyeShut === true;
  return gesture === 'leftWink' && frame.isLeftEyeShut === true;
}

/** Whether `gesture` may be starting. Two lowered eyelids, as over a keyboard, start nothing. */
export function isGestureStarting(
  gesture: Gesture,
  frame: FaceFrame,
  sensitivity: number,
): boolean {
  const level = getGestureLevel(gesture, frame);
  const sharedLevel = isWink(gesture) ? 1 - Math.max(frame.leftEyeOpen, frame.rightEyeOpen) : 0;
  return level - sharedLevel >= getThreshold(sensitivity) * ONSET_FRACTION;
}

export function getGesturePhase(
  gesture: Gesture,
  frame: FaceFrame,
  sensitivity: number,
): GesturePhase {
  if (!isMeasurable(frame)) return 'undecided';
  const level = getGestureLevel(gesture, frame);
  const threshold = getThreshold(sensitivity);
  if (level <= threshold * RELEASE_FRACTION && !isWinkingEyeShut(gesture, frame)) return 'released';
  const isHeld = isWink(gesture)
    ? level > threshold && isOtherEyeOpen(gesture, frame)
    : level >= threshold;
  return isHeld ? 'held' : 'undecided';
}
