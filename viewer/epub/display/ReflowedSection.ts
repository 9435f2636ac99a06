import type { TextView, TurnStep } from '../../../protocol/viewer/views';
import { debounce } from '../../debounce';
import { SETTLE_DELAY_MS } from '../../scrollByStep';
import type { SectionFrame } from '../content/SectionFrame';
import { adaptBookStyles } from './adaptBookStyles';
import { INACTIVE_CLASS, setElementRect } from './elements';
import { LinkLayer } from './LinkLayer';
import { PaginatedFlow } from './PaginatedFlow';
import {
  createReadingStyles,
  readWritingSystem,
  THEME_COLORS,
  type WritingSystem,
} from './readingStyles';
import { ScrolledFlow } from './ScrolledFlow';
import type { ScreenRelation, SectionCallbacks, SectionView } from './SectionView';
import type { TextFlow } from './TextFlow';
import { computeTextLayout, type TextLayout } from './textLayout';
import { OversizedContent } from './OversizedContent';

/** A chapter whose text is laid out for the screen and the font size. */
export class ReflowedSection implements SectionView {
  offset = 0;
  private readonly writing: WritingSystem;
  private readonly links: LinkLayer;
  private readonly oversizedContent: OversizedContent;
  private flow: TextFlow;
  private layoutKey = '';
  /** Where the screen started when `offset` was set; `null` until this layout has been shown. */
  private recordedStartPx: number | null = null;

  constructor(
    readonly frame: SectionFrame,
    readonly element: HTMLElement,
    view: TextView,
    private readonly callbacks: SectionCallbacks,
  ) {
    adaptBookStyles(frame.document);
    this.writing = readWritingSystem(frame.document.body);
    this.links = new LinkLayer(frame, callbacks.onLinkPressed);
    this.oversizedContent = new OversizedContent(frame.document.body, this.writing.isVertical);
    this.flow = this.createFlow(view);
    element.tabIndex = 0;
    element.addEventListener('scroll', callbacks.onScreenChange);
    element.addEventListener(
      'scroll',
      debounce(() => this.handleScrollEnd(), SETTLE_DELAY_MS),
    );
  }

  applyLayout(view: TextView): void {
    if (this.getLayoutKey(view) !== this.layoutKey) this.flow = this.createFlow(view);
  }

  showFrom(offset: number): void {
    if (offset !== this.offset || this.recordedStartPx === null) {
      const { geometry } = this.flow;
      this.flow.revealSpan(offset === 0 ? geometry.extent : geometry.locateOffset(offset), 'start');
    }
    this.recordScreen(offset);
  }

  showUntil(endOffset: number): void {
    const { geometry } = this.flow;
    const isSectionEnd = endOffset >= this.frame.text.length;
    this.flow.revealSpan(
      isSectionEnd ? geometry.extent : geometry.locateOffset(endOffset - 1),
      'end',
    );
    this.recordScreen();
  }

  hide(): void {
    this.element.classList.add(INACTIVE_CLASS);
    this.recordedStartPx = null;
  }

  moveByStep(step: TurnStep): boolean {
    const didMove = this.flow.moveByStep(step);
    if (didMove) this.recordScreen();
    return didMove;
  }

  getScreenRelation(offset: number): ScreenRelation {
    const { startPx, endPx } = this.flow.geometry.locateOffset(offset);
    const screen = this.flow.getVisibleSpan();
    if (startPx < screen.startPx) return 'before';
    return endPx > screen.endPx ? 'after' : 'visible';
  }

  getViewport(): HTMLElement {
    return this.flow.viewport;
  }

  private computeLayout(view: TextView): TextLayout {
    const screen = { width: this.element.clientWidth, height: this.element.clientHeight };
    return computeTextLayout(screen, view, this.writing.isVertical);
  }

  private getLayoutKey(view: TextView): string {
    return JSON.stringify([this.computeLayout(view), view.theme]);
  }

  private createFlow(view: TextView): TextFlow {
    const { frame, element, writing } = this;
    const layout = this.computeLayout(view);
    this.layoutKey = this.getLayoutKey(view);
    this.recordedStartPx = null;
    element.style.background = THEME_COLORS[view.theme].paper;
    setElementRect(frame.iframe, layout.frameRect);
    frame.viewerStyle.textContent = createReadingStyles(
      layout,
      writing,
      view.theme,
      frame.text.isLonePicture,
    );
    this.oversizedContent.fitToColumn(layout.columnSize);
    frame.document.documentElement.scrollTo(0, 0);
    this.links.measureLinks();
    return layout.isScrolled
      ? new ScrolledFlow(frame, layout, element)
      : new PaginatedFlow(frame, layout, writing);
  }

  /** Displays the flow's current screen. By default its first character becomes the position. */
  private recordScreen(offset?: number): void {
    const screen = this.flow.getVisibleSpan();
    this.offset = offset ?? this.flow.geometry.findFirstOffset(screen) ?? this.offset;
    this.recordedStartPx = screen.startPx;
    this.links.showLinks(this.flow.getVisibleRect());
    this.element.classList.remove(INACTIVE_CLASS);
  }

  /** Ignores the scroll events that a turn or a new layout causes. */
  private handleScrollEnd(): void {
    if (this.recordedStartPx === null) return;
    if (this.recordedStartPx === this.flow.getVisibleSpan().startPx) return;
    this.recordScreen();
    this.callbacks.onOffsetChange();
  }
}
