import { clampNumber } from '../../../../protocol/numbers';
import type { FaceFrame } from '../../../ports/FaceTracker';
import { getUncoveredTrust } from './coveredEye';
import { measureEye, type Eye } from './eye';
import { getOpenEyeSize, getSpeechFactor, type Observation } from './observation';
import { applyRamp, type Ramp } from './ramp';

/** The open eye narrows in a wink, so it counts as open (0.6) down to 55 % of its rest. */
const OPENNESS: Ramp = [0.25, 0.75];

/** The contrast between the eyes in a full wink. A closed eye still measures a quarter open. */
const FULL_WINK_CONTRAST = 0.72;
/** A squeeze of the winking side strengthens the contrast by up to this share. */
const MAX_SQUEEZE_SUPPORT = 0.6;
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

/** Compares the eyes with each other: blinking, smiling and looking down narrow both alike. */
function getWinkLevel(eye: Eye, otherEye: Eye, observation: Observation): number {
  if (eye.opening >= otherEye.opening) return 0;
  // Unequal eyes differ only as measured, and a mislearned rest only relative to that rest.
  const contrast =
    1 - Math.max(eye.opening / otherEye.opening, eye.relativeOpening / otherEye.relativeOpening);
  const noise = Math.min(NOISE_WEIGHT * observation.activity.eyeDifference, MAX_NOISE);
  const squeeze = eye.squeeze - otherEye.squeeze;
  const support =
    1 +
    clampNumber(squeeze, -MAX_SQUEEZE_SUPPORT, MAX_SQUEEZE_SUPPORT) *
      applyRamp(eye.relativeOpening, CLOSURE);
  const fullContrast = FULL_WINK_CONTRAST * getSpeechFactor(observation);
  const level = applyRamp((contrast - noise) * support, [0, fullContrast]);
  return level * getRaisedGazeTrust(eye, otherEye, observation) * getUncoveredTrust(eye, otherEye);
}

export function getEyeLevels(
  observation: Observation,
): Pick<FaceFrame, 'leftEyeOpen' | 'rightEyeOpen'> {
  const [left, right] = [measureEye('left', observation), measureEye('right', observation)];
  const widerOpening = Math.max(left.opening, right.opening);
  const openness = applyRamp(widerOpening / getOpenEyeSize(observation), OPENNESS);
  return {
    leftEyeOpen: openness * (1 - getWinkLevel(left, right, observation)),
    rightEyeOpen: openness * (1 - getWinkLevel(right, left, observation)),
  };
}
