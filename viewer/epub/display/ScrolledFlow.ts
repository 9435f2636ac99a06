import type { TurnStep } from '../../../protocol/viewer/views';
import type { Rect } from '../../../protocol/geometry';
import { scrollByStep } from '../../scrollByStep';
import type { SectionFrame } from '../content/SectionFrame';
import type { TextFlow } from './TextFlow';
import { TextGeometry, type Span } from './TextGeometry';
import type { TextLayout } from './textLayout';

/** Successive screens overlap by a line, so that a line which the edge cuts is next seen whole. */
const MIN_OVERLAP_EM = 1.5;
const REVEAL_MARGIN_EM = 0.25;

/** Shows a section as one long column, in a frame of that length inside a scroller. */
export class ScrolledFlow implements TextFlow {
  readonly geometry: TextGeometry;

  constructor(
    frame: SectionFrame,
    private readonly layout: TextLayout,
    readonly viewport: HTMLElement,
  ) {
    this.geometry = new TextGeometry(frame, ({ top, bottom }) => ({ startPx: top, endPx: bottom }));
    const bottomMarginPx = layout.frameRect.y;
    frame.iframe.style.height = `${Math.ceil(this.geometry.extent.endPx) + bottomMarginPx}px`;
  }

  getVisibleSpan(): Span {
    const startPx = this.viewport.scrollTop - this.layout.frameRect.y;
    return { startPx, endPx: startPx + this.viewport.clientHeight };
  }

  getVisibleRect(): Rect {
    const { startPx, endPx } = this.getVisibleSpan();
    return { x: 0, y: startPx, width: this.layout.frameRect.width, height: endPx - startPx };
  }

  /** At either end of the section, the margin comes into view too. */
  revealSpan({ startPx, endPx }: Span, alignment: 'start' | 'end'): void {
    const { frameRect, fontSizePx } = this.layout;
    const { extent } = this.geometry;
    const { clientHeight, scrollHeight } = this.viewport;
    const marginPx = REVEAL_MARGIN_EM * fontSizePx;
    const topPx = startPx < extent.startPx + fontSizePx ? 0 : frameRect.y + startPx - marginPx;
    const bottomPx = endPx >= extent.endPx ? scrollHeight : frameRect.y + endPx + marginPx;
    this.viewport.scrollTop = alignment === 'start' ? topPx : bottomPx - clientHeight;
  }

  moveByStep({ direction, scrollStepPct }: TurnStep): boolean {
    const overlapPct = (100 * MIN_OVERLAP_EM * this.layout.fontSizePx) / this.viewport.clientHeight;
    return scrollByStep(this.viewport, {
      direction,
      scrollStepPct: Math.min(scrollStepPct ?? 100, 100 - overlapPct),
    });
  }
}
