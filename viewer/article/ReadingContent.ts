import type { PageView } from '../webpage/PageView';

/** What the Reading view shows: an article or a recipe. */
export interface ReadingContent extends PageView {
  element: HTMLElement;
  /** Fits the text to the screen. Called once `element` is displayed, and after each resize. */
  updateLayout(): void;
  /** Whether `getScrollY` names the same text in the original page. */
  sharesPagePosition: boolean;
}
