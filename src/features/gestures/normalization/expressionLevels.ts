import { clampNumber } from '../../../../protocol/numbers';
import type { FaceFrame } from '../../../ports/FaceTracker';
import { getOpenEyeSize, getSpeechFactor, getTurnDeg, type Observation } from './observation';
import { applyRamp, type Ramp } from './ramp';

const FULL_TILT_DEG = 27;
/** A head that turns aside also tilts, by about this share of the angle. */
const YAW_TILT_COUPLING = 0.25;
/** Someone who tilts their head to turn the page is looking at it. */
const TILT_EYE_TRUST: Ramp = [0.3, 0.7];

/** Brows rise by themselves when the eyelids are lowered, and when the head nods or turns. */
const BROW_EYE_TRUST: Ramp = [0.6, 1];
const BROW_TURN_TRUST: Ramp = [25, 6];
/** Brows that rise while the mouth forms a word are stressing that word. */
const WORD_MOVEMENT: Ramp = [0.05, 0.2];
const WORD_PENALTY = 0.7;

/** A series of mouth openings is activity too, so only continuous speech counts against one. */
const CONTINUOUS_SPEECH_ACTIVITY: Ramp = [0.06, 0.12];

/** Moving the mouth squeezes that side. A hand or an instrument that hides the mouth does not. */
const MOUTH_SQUEEZE_TRUST: Ramp = [-0.3, 0];
/** A wink pulls the mouth sideways as well. */
const MOUTH_EYE_TRUST: Ramp = [0.35, 0.55];

/** A return to the middle from a one-sided rest, such as a violinist's, is not a gesture. */
const MAX_LEVEL_PER_OFFSET = 1.5;

function getSidedLevel(value: number, rest: number, noise = 0): number {
  const side = Math.sign(value - rest);
  const level = Math.min(side * (value - rest), MAX_LEVEL_PER_OFFSET * side * value);
  return side * clampNumber(level - noise, 0, 1);
}

function getMeanEyeOpening(observation: Observation): number {
  const { leftEyeOpening, rightEyeOpening } = observation.face;
  return (leftEyeOpening + rightEyeOpening) / 2 / getOpenEyeSize(observation);
}

function getMouthOpenLevel(observation: Observation): number {
  const { face, rest } = observation;
  const fullOpening = getSpeechFactor(observation, CONTINUOUS_SPEECH_ACTIVITY);
  return applyRamp(face.mouthOpening - rest.mouthOpening, [0, fullOpening]);
}

function getMouthOffsetLevel(observation: Observation): number {
  const { face, rest } = observation;
  const level = getSidedLevel(face.mouthOffset, rest.mouthOffset);
  const rightSqueeze =
    face.rightSqueeze - rest.rightSqueeze - (face.leftSqueeze - rest.leftSqueeze);
  const narrowerEye = Math.min(face.leftEyeOpening, face.rightEyeOpening);
  return (
    level *
    applyRamp(Math.sign(level) * rightSqueeze, MOUTH_SQUEEZE_TRUST) *
    applyRamp(narrowerEye / getOpenEyeSize(observation), MOUTH_EYE_TRUST)
  );
}

function getBrowLevel(observation: Observation): number {
  const { face, rest, activity } = observation;
  const trust =
    applyRamp(getMeanEyeOpening(observation), BROW_EYE_TRUST) *
    applyRamp(getTurnDeg(observation), BROW_TURN_TRUST);
  const wordFactor = 1 + WORD_PENALTY * applyRamp(activity.recentMouthRange, WORD_MOVEMENT);
  const fullRaise = Math.max(wordFactor, getSpeechFactor(observation));
  return applyRamp((face.browRaise - rest.browRaise) * trust, [0, fullRaise]);
}

function getTiltLevel(observation: Observation): number {
  const { face, rest, activity } = observation;
  const incidentalTiltDeg =
    activity.rollDeg + YAW_TILT_COUPLING * Math.abs(face.yawDeg - rest.yawDeg);
  const level = getSidedLevel(
    face.rollDeg / FULL_TILT_DEG,
    rest.rollDeg / FULL_TILT_DEG,
    incidentalTiltDeg / FULL_TILT_DEG,
  );
  return level * applyRamp(getMeanEyeOpening(observation), TILT_EYE_TRUST);
}

export function getExpressionLevels(
  observation: Observation,
): Pick<FaceFrame, 'mouthOpen' | 'mouthOffsetX' | 'browRaise' | 'headTilt'> {
  return {
    mouthOpen: getMouthOpenLevel(observation),
    mouthOffsetX: getMouthOffsetLevel(observation),
    browRaise: getBrowLevel(observation),
    headTilt: getTiltLevel(observation),
  };
}
