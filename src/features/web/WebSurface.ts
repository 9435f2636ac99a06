import type { TurnStep } from '../../../protocol/viewer/views';

/** The commands that the reading session sends to a displayed webpage. */
export interface WebSurface {
  /** Resolves to `false` if nothing moved: the page is at that edge, or could not be loaded. */
  turnPage(step: TurnStep): Promise<boolean>;
  /** Gives the page the keyboard focus, so that it receives pedal keys. */
  focus(): void;
}
