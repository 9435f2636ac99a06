import type { TextView, TurnStep } from '../../../protocol/viewer/views';
import type { SectionFrame } from '../content/SectionFrame';

export type ScreenRelation = 'before' | 'visible' | 'after';

/** One section, laid out. It is hidden until `showFrom` or `showUntil`. Every method is synchronous. */
export interface SectionView {
  readonly frame: SectionFrame;
  /** Holds the frame, and is removed to release it. */
  readonly element: HTMLElement;
  /** The reading position. A new layout keeps it, so repeated changes cannot make it drift. */
  readonly offset: number;

  /** Lays the section out for `view` and the current screen size, unless it already is. */
  applyLayout(view: TextView): void;
  /** Shows the screen on which the text from `offset` starts. */
  showFrom(offset: number): void;
  /** Shows the screen on which the text before `endOffset` ends. */
  showUntil(endOffset: number): void;
  hide(): void;
  /** Returns `false` at the edge of the section. */
  moveByStep(step: TurnStep): boolean;
  getScreenRelation(offset: number): ScreenRelation;
  /** Returns the element whose box clips the content. */
  getViewport(): HTMLElement;
}

export interface SectionCallbacks {
  onLinkPressed: (href: string) => void;
  /** The content has moved or changed its size on the screen. */
  onScreenChange: () => void;
  /** The user has scrolled to another reading position. */
  onOffsetChange: () => void;
}
