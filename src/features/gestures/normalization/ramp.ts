import { clampNumber } from '../../../../protocol/numbers';

export type Ramp = readonly [valueAtZero: number, valueAtOne: number];

/** Maps `value` linearly to the range 0 to 1, and clamps it. A ramp may descend. */
export function applyRamp(value: number, [start, end]: Ramp): number {
  return clampNumber((value - start) / (end - start), 0, 1);
}
