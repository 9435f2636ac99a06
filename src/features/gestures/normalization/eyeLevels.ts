import { clampNumber } from '../../../../protocol/numbers';
import type { FaceFrame } from '../../../ports/FaceTracker';
import type { Observation } from './observation';
import { applyRamp, type Ramp } from './ramp';

/** A face that is first seen with lowered eyelids must not have them taken for open eyes. */
export const MIN_RESTING_OPENING = 0.75;
/** An eye that opens wider than at rest is little evidence that the other one is closed. */
const MAX_RELATIVE_OPENING = 1.1;
/** The open eye narrows in a wink, so it counts as open (0.6) down to 55 % of its rest. */
const OPENNESS: Ramp = [0.25, 0.75];

/** The contrast between the eyes in a full wink. A closed eye still measures a quarter open. */
const FULL_WINK_CONTRAST = 0.72;
/** A clear squeeze of the winking side, and the share by which it strengthens the contrast. */
const CLEAR_SQUEEZE = 0.4;
const SQUEEZE_WEIGHT = 0.35;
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

interface Eye {
  opening: number;
  /** `opening` as a fraction of this eye's own rest. */
  relativeOpening: number;
  squeeze: number;
}

/** The model reports an eye behind a bow or a finger as closed. Returns 0 for such an eye. */
function getUncoveredTrust(effort: number, brightnessChange: number | null): number {
  if (brightnessChange === null) return EFFORTLESS_TRUST + (1 - EFFORTLESS_TRUST) * effort;
  return applyRamp(brightnessChange - EFFORT_BRIGHTNESS_CHANGE * effort, BRIGHTNESS_TRUST);
}

/** Compares the eyes with each other: blinking, smiling and looking down narrow both alike. */
function getWinkLevel(
  eye: Eye,
  otherEye: Eye,
  brightnessChange: number | null,
  noise: number,
): number {
  if (eye.opening >= otherEye.opening) return 0;
  // Unequal eyes differ only as measured, and a mislearned rest only relative to that rest.
  const contrast =
    1 - Math.max(eye.opening / otherEye.opening, eye.relativeOpening / otherEye.relativeOpening);
  if (contrast <= noise) return 0;

  const squeeze = eye.squeeze - otherEye.squeeze;
  const support = 1 + SQUEEZE_WEIGHT * clampNumber(squeeze / CLEAR_SQUEEZE, -1, 1);
  const effort = Math.min(
    1,
    applyRamp(squeeze, SQUEEZE_EFFORT) + applyRamp(otherEye.relativeOpening, NARROWING_EFFORT),
  );
  return (
    Math.min(1, ((contrast - noise) * support) / FULL_WINK_CONTRAST) *
    getUncoveredTrust(effort, brightnessChange)
  );
}

export function getEyeLevels({
  face,
  rest,
  activity,
}: Observation): Pick<FaceFrame, 'leftEyeOpen' | 'rightEyeOpen'> {
  const hasSeenOpenEyes =
    Math.max(rest.leftEyeOpening, rest.rightEyeOpening) >= MIN_RESTING_OPENING;
  function getEye(side: 'left' | 'right'): Eye {
    const opening = face[`${side}EyeOpening`];
    const restingOpening = hasSeenOpenEyes ? rest[`${side}EyeOpening`] : MIN_RESTING_OPENING;
    return {
      opening,
      relativeOpening: Math.min(
        opening / Math.max(restingOpening, Number.EPSILON),
        MAX_RELATIVE_OPENING,
      ),
      squeeze: face[`${side}Squeeze`] - rest[`${side}Squeeze`],
    };
  }
  const [left, right] = [getEye('left'), getEye('right')];
  const openness = applyRamp(Math.max(left.relativeOpening, right.relativeOpening), OPENNESS);
  const brightnessChange =
    face.eyeBrightnessBalance === undefined
      ? null
      : Math.abs(face.eyeBrightnessBalance - rest.eyeBrightnessBalance);
  const noise = Math.min(NOISE_WEIGHT * activity.eyeDifference, MAX_NOISE);
  return {
    leftEyeOpen: openness * (1 - getWinkLevel(left, right, brightnessChange, noise)),
    rightEyeOpen: openness * (1 - getWinkLevel(right, left, brightnessChange, noise)),
  };
}
