import type { TurnStep } from '../../../protocol/viewer/views';

/** The commands that the reading session sends to a displayed webpage. */
export interface WebSurface {
  /**
   * Resolves to `false` if the turn should leave the page: it is at that edge, could not be loaded,
   * or has left two consecutive turns unanswered.
   */
  turnPage(step: TurnStep): Promise<boolean>;
  /** Gives the page the keyboard focus, so that it receives pedal keys. */
  focus(): void;
}
