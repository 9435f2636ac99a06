import type { TurnStep } from '../../protocol/viewer/views';
import type { ScrollTarget } from '../../protocol/web/pageMessages';

/** One way to show a webpage: as it is, as an article or as a recipe. */
export interface PageView {
  /** Returns `false` if the view is already at that end. */
  turnPage(step: TurnStep): boolean;
  getScrollY(): number;
  scrollTo(target: ScrollTarget): void;
  getScroller(): Element;
}
