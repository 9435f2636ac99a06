import { clampNumber } from '../../../../protocol/numbers';
import type { FaceFrame } from '../../../ports/FaceTracker';
import { getOpenEyeSize, getSpeechFactor, getTurnDeg, type Observation } from './observation';
import { applyRamp, type Ramp } from './ramp';

const FULL_TILT_DEG = 24;
/** A tilt must exceed this multiple of the head's swaying. */
const SWAY_WEIGHT = 2;
/** Someone who tilts their head to turn the page is looking at it. */
const TILT_EYE_TRUST: Ramp = [0.5, 0.9];

/** Brows rise by themselves when the eyelids are lowered, and when the head nods or turns. */
const BROW_EYE_TRUST: Ramp = [0.6, 1];
const BROW_TURN_TRUST: Ramp = [25, 6];

/** Moving the mouth squeezes that side. A hand or an instrument that hides the mouth does not. */
const MOUTH_SQUEEZE_TRUST: Ramp = [-0.3, 0];
/** A wink pulls the mouth sideways as well. */
const MOUTH_EYE_TRUST: Ramp = [0.35, 0.55];

/** A return to the middle from a one-sided rest, such as a violinist's, is not a gesture. */
function getSidedLevel(value: number, rest: number, noise = 0): number {
  const side = Math.sign(value - rest);
  return side * clampNumber(Math.min(side * (value - rest), 2 * side * value) - noise, 0, 1);
}

function getMeanEyeOpening(observation: Observation): number {
  const { leftEyeOpening, rightEyeOpening } = observation.face;
  return (leftEyeOpening + rightEyeOpening) / 2 / getOpenEyeSize(observation);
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
  const { face, rest } = observation;
  const trust =
    applyRamp(getMeanEyeOpening(observation), BROW_EYE_TRUST) *
    applyRamp(getTurnDeg(observation), BROW_TURN_TRUST);
  return applyRamp((face.browRaise - rest.browRaise) * trust, [0, getSpeechFactor(observation)]);
}

function getTiltLevel(observation: Observation): number {
  const { face, rest, activity } = observation;
  const fullTiltDeg = FULL_TILT_DEG * getSpeechFactor(observation);
  const sway = (SWAY_WEIGHT * activity.rollDeg) / fullTiltDeg;
  const level = getSidedLevel(face.rollDeg / fullTiltDeg, rest.rollDeg / fullTiltDeg, sway);
  return level * applyRamp(getMeanEyeOpening(observation), TILT_EYE_TRUST);
}

export function getExpressionLevels(
  observation: Observation,
): Pick<FaceFrame, 'mouthOpen' | 'mouthOffsetX' | 'browRaise' | 'headTilt'> {
  const { face, rest } = observation;
  return {
    mouthOpen: clampNumber(face.mouthOpening - rest.mouthOpening, 0, 1),
    mouthOffsetX: getMouthOffsetLevel(observation),
    browRaise: getBrowLevel(observation),
    headTilt: getTiltLevel(observation),
  };
}
