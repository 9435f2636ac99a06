import { clampNumber } from '../../../../protocol/numbers';
import type { FaceFrame } from '../../../ports/FaceTracker';
import { MIN_RESTING_OPENING } from './eyeLevels';
import { getTurnDeg, type Observation } from './observation';
import { applyRamp, type Ramp } from './ramp';

const FULL_TILT_DEG = 24;
/** A tilt must exceed this multiple of the head's swaying. */
const SWAY_WEIGHT = 2;

/** Brows rise by themselves when the eyelids are lowered, and when the head nods or turns. */
const BROW_EYE_TRUST: Ramp = [0.6, 1];
const BROW_TURN_TRUST: Ramp = [25, 6];
/** They also mark the stresses of speech, during which they must rise further by up to a third. */
const SPEECH_ACTIVITY: Ramp = [0.02, 0.06];
const BROW_SPEECH_PENALTY = 1 / 3;

/** A return to the middle from a one-sided rest, such as a violinist's, is not a gesture. */
function getSidedLevel(value: number, rest: number, noise = 0): number {
  const side = Math.sign(value - rest);
  return side * clampNumber(Math.min(side * (value - rest), 2 * side * value) - noise, 0, 1);
}

function getBrowLevel(observation: Observation): number {
  const { face, rest, activity } = observation;
  const restingEyes = Math.max(rest.leftEyeOpening + rest.rightEyeOpening, 2 * MIN_RESTING_OPENING);
  const trust =
    applyRamp((face.leftEyeOpening + face.rightEyeOpening) / restingEyes, BROW_EYE_TRUST) *
    applyRamp(getTurnDeg(observation), BROW_TURN_TRUST);
  const fullRaise = 1 + BROW_SPEECH_PENALTY * applyRamp(activity.mouthOpening, SPEECH_ACTIVITY);
  return applyRamp((face.browRaise - rest.browRaise) * trust, [0, fullRaise]);
}

export function getExpressionLevels(
  observation: Observation,
): Pick<FaceFrame, 'mouthOpen' | 'mouthOffsetX' | 'browRaise' | 'headTilt'> {
  const { face, rest, activity } = observation;
  return {
    mouthOpen: clampNumber(face.mouthOpening - rest.mouthOpening, 0, 1),
    mouthOffsetX: getSidedLevel(face.mouthOffset, rest.mouthOffset),
    browRaise: getBrowLevel(observation),
    headTilt: getSidedLevel(
      face.rollDeg / FULL_TILT_DEG,
      rest.rollDeg / FULL_TILT_DEG,
      (SWAY_WEIGHT * activity.rollDeg) / FULL_TILT_DEG,
    ),
  };
}
