import type { TurnStep } from '../../../protocol/viewer/views';
import type { Point, Rect } from '../../../protocol/geometry';
import type { SectionFrame } from '../content/SectionFrame';
import type { WritingSystem } from './readingStyles';
import type { TextFlow } from './TextFlow';
import { TextGeometry, type Span } from './TextGeometry';
import type { TextLayout } from './textLayout';

/** Shows CSS columns one screen at a time. A turn only scrolls the frame's document. */
export class PaginatedFlow implements TextFlow {
  readonly geometry: TextGeometry;
  readonly viewport: HTMLElement;
  private readonly screenLengthPx: number;
  private readonly screenCount: number;
  private screenIndex = 0;

  constructor(
    private readonly frame: SectionFrame,
    private readonly layout: TextLayout,
    private readonly writing: WritingSystem,
  ) {
    this.viewport = frame.iframe;
    this.screenLengthPx = writing.isVertical ? layout.frameRect.height : layout.frameRect.width;
    this.geometry = new TextGeometry(frame, (rect) => this.projectRect(rect));
    this.screenCount = Math.ceil(this.geometry.extent.endPx / this.screenLengthPx);
    // The document must be able to scroll to the start of a last screen that is partly empty.
    frame.spacer.style.inlineSize = `${this.screenCount * this.screenLengthPx}px`;
  }

  getVisibleSpan(): Span {
    return this.getScreenSpan(this.screenIndex);
  }

  getVisibleRect(): Rect {
    return { ...this.layout.frameRect, ...this.getScrollPosition() };
  }

  revealSpan({ startPx, endPx }: Span, alignment: 'start' | 'end'): void {
    const positionPx = alignment === 'start' ? startPx : endPx - 1;
    this.showScreen(Math.max(0, Math.floor(positionPx / this.screenLengthPx)));
  }

  /** Skips the blank screens that margins and forced breaks leave. */
  moveByStep({ direction }: TurnStep): boolean {
    const increment = direction === 'forward' ? 1 : -1;
    // A screen reader or the browser's search may have scrolled the frame.
    this.showScreen(this.screenIndex);
    let index = this.screenIndex + increment;
    for (; index >= 0 && index < this.screenCount; index += increment) {
      if (this.geometry.findFirstOffset(this.getScreenSpan(index)) === null) continue;
      this.showScreen(index);
      return true;
    }
    return false;
  }

  private getScreenSpan(screenIndex: number): Span {
    const startPx = screenIndex * this.screenLengthPx;
    return { startPx, endPx: startPx + this.screenLengthPx };
  }

  private getScrollPosition(): Point {
    const { startPx } = this.getVisibleSpan();
    if (this.writing.isVertical) return { x: 0, y: startPx };
    return { x: this.writing.isRightToLeft ? -startPx : startPx, y: 0 };
  }

  private showScreen(screenIndex: number): void {
    this.screenIndex = screenIndex;
    const { x, y } = this.getScrollPosition();
    this.frame.document.documentElement.scrollTo(x, y);
  }

  private projectRect({ left, right, top, width, height }: DOMRect): Span {
    const { isVertical, isRightToLeft } = this.writing;
    const horizontalStartPx = isRightToLeft ? this.layout.frameRect.width - right : left;
    const startPx = this.getVisibleSpan().startPx + (isVertical ? top : horizontalStartPx);
    return { startPx, endPx: startPx + (isVertical ? height : width) };
  }
}
