import type { Direction } from '../../protocol/viewer/views';
import type { PedalSettings } from '../storage/schemas/pedalSettings';

/** The keys that page-turning pedals send in their factory modes. */
const STANDARD_KEY_DIRECTIONS = new Map<string, Direction>([
  ['ArrowRight', 'forward'],
  ['ArrowDown', 'forward'],
  ['PageDown', 'forward'],
  [' ', 'forward'],
  ['Enter', 'forward'],
  ['ArrowLeft', 'back'],
  ['ArrowUp', 'back'],
  ['PageUp', 'back'],
]);

export function getKeyDirection(key: string, settings: PedalSettings): Direction | null {
  if (key === settings.forwardKey) return 'forward';
  if (key === settings.backKey) return 'back';
  return STANDARD_KEY_DIRECTIONS.get(key) ?? null;
}

/** Assigns `key` to one direction, and takes it away from the other. */
export function assignPedalKey(
  { forwardKey, backKey }: PedalSettings,
  direction: Direction,
  key: string,
): PedalSettings {
  return direction === 'forward'
    ? { forwardKey: key, backKey: backKey === key ? null : backKey }
    : { forwardKey: forwardKey === key ? null : forwardKey, backKey: key };
}
