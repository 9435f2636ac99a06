import type { FaceFrame } from '../../../ports/FaceTracker';
import {
  mapGestures,
  type Gesture,
  type GestureSettings,
} from '../../../storage/schemas/gestureSettings';
import { swapFrameSides } from '../faceFrames';
import { getDefaultHoldMs, type GesturePair } from '../gestureAssignments';
import {
  getGestureLevel,
  getNearestSensitivity,
  getThreshold,
  isOtherEyeOpen,
  isWink,
} from '../gestureRules';
import type { SetupRecording } from './SetupRecorder';

export type Proposal = GesturePair & Pick<GestureSettings, 'sensitivity' | 'holdMs' | 'swapSides'>;

const MIRROR_PAIRS: [right: Gesture, left: Gesture][] = [
  ['rightWink', 'leftWink'],
  ['mouthRight', 'mouthLeft'],
  ['headTiltRight', 'headTiltLeft'],
];
/** Of two gestures, the one that comes first here turns forward. */
const FORWARD_ORDER: Gesture[] = [
  ...MIRROR_PAIRS.map(([right]) => right),
  'mouthOpen',
  'browRaise',
  ...MIRROR_PAIRS.map(([, left]) => left),
];
/** A mirrored pair is easier to remember, so it wins unless another is clearly better. */
const MIRROR_PAIR_BONUS = 0.1;
/** The least distance of a threshold from both the attempt and the user's other movements. */
const MIN_MARGIN = 0.1;
/** Nearer to the attempt than to the playing, since a false turn is worse than a missed one. */
const THRESHOLD_POSITION = 0.6;

/** Returns the highest level that `gesture` keeps for `holdMs` in `frames`. */
function getSustainedLevel(gesture: Gesture, frames: FaceFrame[], holdMs: number): number {
  const window: { timestamp: number; level: number }[] = [];
  let sustainedLevel = 0;
  for (const frame of frames) {
    const isBlink = isWink(gesture) && !isOtherEyeOpen(gesture, frame);
    window.push({
      timestamp: frame.timestamp,
      level: isBlink ? 0 : getGestureLevel(gesture, frame),
    });
    const expiredCount = window.findIndex(({ timestamp }) => frame.timestamp - timestamp < holdMs);
    // Until a frame expires, the window is shorter than the hold.
    if (window.splice(0, expiredCount).length === 0) continue;
    sustainedLevel = Math.max(sustainedLevel, Math.min(...window.map(({ level }) => level)));
  }
  return sustainedLevel;
}

/** Returns the sum of the levels that the left and right gestures reach in their own attempts. */
function rateSides(recording: SetupRecording): number {
  return MIRROR_PAIRS.flat().reduce(
    (sum, gesture) => sum + getSustainedLevel(gesture, recording[gesture], getDefaultHoldMs()),
    0,
  );
}

function rateCandidate(gestures: Gesture[], recording: SetupRecording) {
  const holdMs = getDefaultHoldMs(...gestures);
  const ratings = gestures.map((gesture) => {
    const getLevel = (frames: FaceFrame[]) => getSustainedLevel(gesture, frames, holdMs);
    const signal = getLevel(recording[gesture]);
    // The other gesture of the pair counts as noise: a wink, for example, also moves the mouth.
    const otherAttempts = gestures
      .filter((other) => other !== gesture)
      .map((other) => recording[other]);
    const noise = Math.max(...[recording.playing, ...otherAttempts].map(getLevel));
    const sensitivity = getNearestSensitivity(noise + (signal - noise) * THRESHOLD_POSITION);
    const threshold = getThreshold(sensitivity);
    return { gesture, sensitivity, margin: Math.min(signal - threshold, threshold - noise) };
  });
  const margin = Math.min(...ratings.map((rating) => rating.margin));
  const isMirrorPair = MIRROR_PAIRS.some((pair) => pair.every((side) => gestures.includes(side)));
  return { ratings, holdMs, margin, score: margin + (isMirrorPair ? MIRROR_PAIR_BONUS : 0) };
}

function findBestCandidate(candidates: Gesture[][], recording: SetupRecording) {
  const usable = candidates
    .map((gestures) => rateCandidate(gestures, recording))
    .filter(({ margin }) => margin >= MIN_MARGIN);
  const bestScore = Math.max(...usable.map(({ score }) => score));
  return usable.find(({ score }) => score === bestScore);
}

/** Proposes the pair that stands out most from the playing; failing that, one gesture or `null`. */
export function proposeSettings(
  recording: SetupRecording,
  settings: GestureSettings,
): Proposal | null {
  const swappedRecording = {
    playing: recording.playing.map(swapFrameSides),
    ...mapGestures((gesture) => recording[gesture].map(swapFrameSides)),
  };
  // One attempt on the wrong side may be the user's slip, so a swap needs more than that.
  const areSidesSwapped = rateSides(swappedRecording) - rateSides(recording) > 1;
  const corrected = areSidesSwapped ? swappedRecording : recording;

  const pairs = FORWARD_ORDER.flatMap((forward, index) =>
    FORWARD_ORDER.slice(index + 1).map((back) => [forward, back]),
  );
  const singles = FORWARD_ORDER.map((gesture) => [gesture]);
  const best = findBestCandidate(pairs, corrected) ?? findBestCandidate(singles, corrected);
  if (!best) return null;

  const [forward, back] = best.ratings;
  const sensitivity = { ...settings.sensitivity };
  for (const rating of best.ratings) sensitivity[rating.gesture] = rating.sensitivity;
  return {
    forwardGesture: forward?.gesture ?? 'none',
    backGesture: back?.gesture ?? 'none',
    sensitivity,
    holdMs: best.holdMs,
    swapSides: settings.swapSides !== areSidesSwapped,
  };
}
