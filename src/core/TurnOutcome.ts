import type { Direction } from '../../protocol/viewer/views';

export interface TurnOutcome {
  direction: Direction;
  /** `false` at the first or last page. */
  didMove: boolean;
}
