import type { TurnStep } from '../../../protocol/viewer/views';
import type { Rect } from '../../../protocol/geometry';
import type { Span, TextGeometry } from './TextGeometry';

/** Moves a laid-out section past the screen. A new layout gets a new flow. */
export interface TextFlow {
  readonly geometry: TextGeometry;
  /** The element whose box clips the text. */
  readonly viewport: HTMLElement;

  getVisibleSpan(): Span;
  /** Returns the visible part of the frame's unscrolled document. */
  getVisibleRect(): Rect;
  /** Brings `span` onto the screen, at the given end if the flow can align it. */
  revealSpan(span: Span, alignment: 'start' | 'end'): void;
  /** Returns `false` at the edge of the section. */
  moveByStep(step: TurnStep): boolean;
}
