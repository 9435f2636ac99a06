import type { TextView, TurnStep } from '../../../protocol/viewer/views';
import type { Size } from '../../../protocol/geometry';
import type { SectionFrame } from '../content/SectionFrame';
import { INACTIVE_CLASS, setElementRect } from './elements';
import type { FixedPageScroller } from './FixedPageScroller';
import { LinkLayer } from './LinkLayer';
import type { ScreenRelation, SectionCallbacks, SectionView } from './SectionView';

const DEFAULT_PAGE_SIZE: Size = { width: 768, height: 1024 };
const FIXED_PAGE_STYLES = `@layer viewer {
  html { overflow: hidden !important; -webkit-text-size-adjust: none !important }
  body { margin: 0 }
  body > svg:only-child { position: absolute; inset: 0; width: 100%; height: 100% }
}`;

function parseViewport(viewport: string): Size {
  return {
    width: Number(/\bwidth\s*=\s*(\d+)/.exec(viewport)?.[1]),
    height: Number(/\bheight\s*=\s*(\d+)/.exec(viewport)?.[1]),
  };
}

function getPageSize({ viewport, book, document: frameDocument }: SectionFrame): Size {
  const viewBox = frameDocument.querySelector('svg')?.viewBox.baseVal;
  const image = frameDocument.querySelector('img');
  const candidates = [
    parseViewport(viewport),
    viewBox && { width: viewBox.width, height: viewBox.height },
    parseViewport(book.defaultViewport),
    image && { width: image.naturalWidth, height: image.naturalHeight },
  ];
  return candidates.find((size) => size && size.width > 0 && size.height > 0) ?? DEFAULT_PAGE_SIZE;
}

/** A fixed-layout page. It is laid out once, at its own size, and scaled to the screen. */
export class FixedSection implements SectionView {
  readonly offset = 0;
  private readonly size: Size;

  constructor(
    readonly frame: SectionFrame,
    readonly element: HTMLElement,
    private view: TextView,
    callbacks: SectionCallbacks,
    private readonly scroller: FixedPageScroller,
  ) {
    this.size = getPageSize(frame);
    const pageRect = { x: 0, y: 0, ...this.size };
    setElementRect(element, pageRect);
    setElementRect(frame.iframe, pageRect);
    frame.viewerStyle.textContent = FIXED_PAGE_STYLES;
    const links = new LinkLayer(frame, callbacks.onLinkPressed);
    links.measureLinks();
    links.showLinks(pageRect);
  }

  applyLayout(view: TextView): void {
    this.view = view;
  }

  showFrom(): void {
    const isDisplayed = !this.element.classList.contains(INACTIVE_CLASS);
    this.showPage(isDisplayed ? this.scroller.getScrollY() : 0);
  }

  showUntil(): void {
    this.showPage(1);
  }

  hide(): void {
    this.scroller.hidePage();
  }

  moveByStep(step: TurnStep): boolean {
    return this.scroller.scrollByStep(step);
  }

  getScreenRelation(): ScreenRelation {
    return 'visible';
  }

  getViewport(): HTMLElement {
    return this.scroller.element;
  }

  private showPage(scrollY: number): void {
    this.scroller.showPage({ element: this.element, size: this.size }, this.view.fit, scrollY);
  }
}
