import { clampNumber } from '../../../../protocol/numbers';
import type { FaceFrame } from '../../../ports/FaceTracker';
import { getOpenEyeSize, getSpeechFactor, type Observation } from './observation';
import { applyRamp, type Ramp } from './ramp';

/** An eye that opens wider than at rest is little evidence that the other one is closed. */
const MAX_RELATIVE_OPENING = 1.1;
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

/** Signs that muscles close the eye: that side is squeezed, or the other eye narrows. */
const SQUEEZE_EFFORT: Ramp = [0.1, 0.5];
const NARROWING_EFFORT: Ramp = [0.95, 0.75];
/** The change in brightness that an eyelid explains, and what wrinkles add to it at full effort. */
const BRIGHTNESS_TRUST: Ramp = [0.25, 0.15];
const EFFORT_BRIGHTNESS_CHANGE = 0.25;
/** Without pixels, only effort tells a wink from a covered eye. */
const EFFORTLESS_TRUST = 0.6;

function measureEye(side: 'left' | 'right', { face, rest }: Observation) {
  const opening = face[`${side}EyeOpening`];
  const restingOpening = Math.max(rest[`${side}EyeOpening`], Number.EPSILON);
  return {
    opening,
    relativeOpening: Math.min(opening / restingOpening, MAX_RELATIVE_OPENING),
    squeeze: face[`${side}Squeeze`] - rest[`${side}Squeeze`],
  };
}
type Eye = ReturnType<typeof measureEye>;

/** The model reports an eye behind a bow or a finger as closed. Returns 0 for such an eye. */
function getUncoveredTrust(effort: number, { face, rest }: Observation): number {
  if (face.eyeBrightnessBalance === undefined) {
    return EFFORTLESS_TRUST + (1 - EFFORTLESS_TRUST) * effort;
  }
  const brightnessChange = Math.abs(face.eyeBrightnessBalance - rest.eyeBrightnessBalance);
  return applyRamp(brightnessChange - EFFORT_BRIGHTNESS_CHANGE * effort, BRIGHTNESS_TRUST);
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
  const level = applyRamp((contrast - noise) * support, [
    0,
    FULL_WINK_CONTRAST * getSpeechFactor(observation),
  ]);

  const effort =
    applyRamp(squeeze, SQUEEZE_EFFORT) + applyRamp(otherEye.relativeOpening, NARROWING_EFFORT);
  return level * getUncoveredTrust(Math.min(effort, 1), observation);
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
