import type { ScrollTarget } from '../../protocol/web/pageMessages';
import { debounce } from '../debounce';
import type { PageView } from './PageView';
import { findScrollAnchor, scrollToAnchor, type ScrollAnchor } from './scrollAnchor';

const SCROLL_SETTLE_DELAY_MS = 100;

/** Reports the reading position, and keeps it while the page loads, rotates or zooms. */
export class PositionTracker {
  private anchor: ScrollAnchor | null = null;
  private reportedScrollTop = 0;
  private layoutWidth: number;
  /** Applied again as late pictures and scripts change the layout, until the user moves. */
  private heldTarget: ScrollTarget | null = null;

  constructor(
    private readonly pageWindow: Window,
    private readonly getView: () => PageView,
    private readonly onScroll: (scrollY: number) => void,
  ) {
    this.layoutWidth = this.getLayoutWidth();
    const listenerOptions = { capture: true, passive: true };
    for (const type of ['pointerdown', 'wheel', 'keydown']) {
      pageWindow.addEventListener(type, () => (this.heldTarget = null), listenerOptions);
    }
    pageWindow.addEventListener('resize', () => this.handleResize());
    new ResizeObserver(() => this.applyHeldTarget()).observe(pageWindow.document.body);
    this.observeContent(pageWindow.document);
  }

  /** `scroll` and `load` events do not leave a shadow root, so each root is observed itself. */
  observeContent(root: Node): void {
    const handleScroll = debounce(() => this.handleScrollEnd(), SCROLL_SETTLE_DELAY_MS);
    root.addEventListener('scroll', handleScroll, true);
    root.addEventListener('load', () => this.applyHeldTarget(), true);
  }

  holdPosition(target: ScrollTarget): void {
    this.getView().scrollTo(target);
    this.recordPosition();
    this.heldTarget = target;
  }

  /** Takes what is now on the screen as the reading position. */
  recordPosition(): void {
    this.heldTarget = null;
    const scroller = this.getView().getScroller();
    this.anchor = findScrollAnchor(scroller);
    this.reportPosition(scroller);
  }

  /** Measuring a long page takes milliseconds, which must not delay the frame that shows a turn. */
  recordPositionAfterPaint(): void {
    this.heldTarget = null;
    requestAnimationFrame(() => setTimeout(() => this.recordPosition()));
  }

  private getLayoutWidth(): number {
    return this.pageWindow.document.documentElement.clientWidth;
  }

  private reportPosition(scroller: Element): void {
    this.reportedScrollTop = scroller.scrollTop;
    this.onScroll(Math.max(0, Math.round(this.getView().getScrollY())));
  }

  private applyHeldTarget(): void {
    if (this.heldTarget !== null && this.getLayoutWidth() > 0) this.holdPosition(this.heldTarget);
  }

  private handleScrollEnd(): void {
    if (this.getLayoutWidth() === 0) return;
    if (this.getView().getScroller().scrollTop !== this.reportedScrollTop) this.recordPosition();
  }

  private handleResize(): void {
    const previousWidth = this.layoutWidth;
    this.layoutWidth = this.getLayoutWidth();
    // A keyboard changes only the height, and a hidden tab has no width.
    if (this.layoutWidth === previousWidth || this.layoutWidth === 0 || !this.anchor) return;
    this.heldTarget = null;
    const scroller = this.getView().getScroller();
    scrollToAnchor(scroller, this.anchor);
    this.reportPosition(scroller);
  }
}
