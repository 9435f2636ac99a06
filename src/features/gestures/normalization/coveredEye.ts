import type { Eye } from './eye';
import { applyRamp, type Ramp } from './ramp';

/** Signs that muscles close the eye: that side is squeezed, or the other eye narrows. */
const SQUEEZE_EFFORT: Ramp = [0.1, 0.5];
const NARROWING_EFFORT: Ramp = [0.95, 0.75];
/** No object in front of an eye imitates a squeeze this strong. */
const SQUEEZE_TRUST: Ramp = [0.5, 0.8];

/** An eyelid is a little brighter than the eye, and more so when it is pressed shut. */
const BRIGHTNESS_TRUST: Ramp = [0.25, 0.15];
const EFFORT_BRIGHTENING = 0.35;
/** An eye that becomes darker is more suspect than one that becomes brighter. */
const DARKENING_WEIGHT = 1.5;

/** Without pixels, only effort tells a wink from a covered eye. */
const EFFORTLESS_TRUST = 0.6;

/** The model reports an eye behind a bow or a finger as closed. Returns 0 for it, and 1 for a wink. */
export function getUncoveredTrust(eye: Eye, otherEye: Eye): number {
  const squeeze = eye.squeeze - otherEye.squeeze;
  const effort = Math.min(
    1,
    applyRamp(squeeze, SQUEEZE_EFFORT) + applyRamp(otherEye.relativeOpening, NARROWING_EFFORT),
  );
  if (eye.brightening === null) return EFFORTLESS_TRUST + (1 - EFFORTLESS_TRUST) * effort;

  const brightnessChange = Math.max(eye.brightening, -DARKENING_WEIGHT * eye.brightening);
  return Math.max(
    applyRamp(brightnessChange - EFFORT_BRIGHTENING * effort, BRIGHTNESS_TRUST),
    applyRamp(squeeze, SQUEEZE_TRUST),
  );
}
