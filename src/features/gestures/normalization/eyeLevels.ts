import { clampNumber } from '../../../../protocol/numbers';
import type { FaceFrame } from '../../../ports/FaceTracker';
import { getUncoveredTrust } from './coveredEye';
import { measureEye, type Eye } from './eye';
import { getOpenEyeSize, getSpeechFactor, type Observation } from './observation';
import { applyRamp, type Ramp } from './ramp';

/** The open eye narrows in a wink, so it counts as open (0.6) down to 55 % of its rest. */
const OPENNESS: Ramp = [0.25, 0.75];
const SHUT_OPENING = 0.5;

/** The contrast between the eyes in a full wink. A closed eye still measures a quarter open. */
const FULL_WINK_CONTRAST = 0.72;
/** A squeeze of the winking side strengthens the contrast by up to this share. */
const MAX_SQUEEZE_SUPPORT = 0.6;
const FIRM_SQUEEZE = 0.4;
/** A smirk squeezes one side too, so the squeeze counts only as far as the eye is closed. */
const CLOSURE: Ramp = [0.75, 0.55];
/** A wink must exceed this multiple of the flicker between the eyes, up to a limit. */
const NOISE_WEIGHT = 2;
const MAX_NOISE = 0.2;

/** In a wink, the open eye narrows only along with a squeeze. Without one, the gaze is lowered. */
const OPEN_EYE_TRUST: Ramp = [0.65, 0.9];
const SQUEEZE_TRUST: Ramp = [0.05, 0.25];

function getRaisedGazeTrust(eye: Eye, otherEye: Eye, observation: Observation): number {
  const squeeze = Math.max(eye.squeeze, eye.squeeze - otherEye.squeeze);
  return Math.max(
    applyRamp(otherEye.opening / getOpenEyeSize(observation), OPEN_EYE_TRUST),
    applyRamp(squeeze, SQUEEZE_TRUST),
  );
}

/** Returns a factor above 1 if the side of `eye` is squeezed, and below 1 if the other side is. */
function getSqueezeSupport(eye: Eye, otherEye: Eye, { activity }: Observation): number {
  const squeeze = eye.squeeze - otherEye.squeeze - NOISE_WEIGHT * activity.squeezeDifference;
  const firmness = clampNumber(squeeze / FIRM_SQUEEZE, -1, 1);
  return 1 + MAX_SQUEEZE_SUPPORT * firmness * applyRamp(eye.relativeOpening, CLOSURE);
}

/**
 * Compares the eyes with each other: blinking, smiling and looking down narrow both alike. During
 * speech the result may exceed 1, so that a firm wink can outweigh the speech factor.
 */
function getWinkLevel(eye: Eye, otherEye: Eye, observation: Observation): number {
  if (eye.opening >= otherEye.opening) return 0;
  // Unequal eyes differ only as measured, and a mislearned rest only relative to that rest.
  const contrast =
    1 - Math.max(eye.opening / otherEye.opening, eye.relativeOpening / otherEye.relativeOpening);
  const noise = Math.min(NOISE_WEIGHT * observation.activity.eyeDifference, MAX_NOISE);
  const support = getSqueezeSupport(eye, otherEye, observation);
  const level = clampNumber(
    ((contrast - noise) * support) / FULL_WINK_CONTRAST,
    0,
    getSpeechFactor(observation),
  );
  return level * getRaisedGazeTrust(eye, otherEye, observation) * getUncoveredTrust(eye, otherEye);
}

export function getEyeLevels(
  observation: Observation,
): Pick<FaceFrame, 'leftEyeOpen' | 'rightEyeOpen' | 'isLeftEyeShut' | 'isRightEyeShut'> {
  const [left, right] = [measureEye('left', observation), measureEye('right', observation)];
  const widerOpening = Math.max(left.opening, right.opening);
  const openness = applyRamp(widerOpening / getOpenEyeSize(observation), OPENNESS);
  const getEyeOpen = (eye: Eye, otherEye: Eye) => {
    const closure = 1 - openness * (1 - getWinkLevel(eye, otherEye, observation));
    return clampNumber(1 - closure / getSpeechFactor(observation), 0, openness);
  };
  return {
    leftEyeOpen: getEyeOpen(left, right),
    rightEyeOpen: getEyeOpen(right, left),
    isLeftEyeShut: left.relativeOpening < SHUT_OPENING,
    isRightEyeShut: right.relativeOpening < SHUT_OPENING,
  };
}
