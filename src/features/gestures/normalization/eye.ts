import type { Observation } from './observation';

/** One eye, compared with the face at rest. */
export interface Eye {
  opening: number;
  /** `opening` as a fraction of this eye's own rest. */
  relativeOpening: number;
  squeeze: number;
  /** The logarithm of how much brighter it has become than the other eye; `null` without pixels. */
  brightening: number | null;
}

/** An eye that opens wider than at rest is little evidence that the other one is closed. */
const MAX_RELATIVE_OPENING = 1.1;

export function measureEye(side: 'left' | 'right', { face, rest }: Observation): Eye {
  const opening = face[`${side}EyeOpening`];
  const restingOpening = Math.max(rest[`${side}EyeOpening`], Number.EPSILON);
  const balance = face.eyeBrightnessBalance;
  const sign = side === 'left' ? 1 : -1;
  return {
    opening,
    relativeOpening: Math.min(opening / restingOpening, MAX_RELATIVE_OPENING),
    squeeze: face[`${side}Squeeze`] - rest[`${side}Squeeze`],
    brightening: balance === undefined ? null : sign * (balance - rest.eyeBrightnessBalance),
  };
}
