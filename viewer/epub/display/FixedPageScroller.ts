import type { PageFit } from '../../../protocol/viewer/views';
import type { EngineContext } from '../../DocumentEngine';
import type { Size } from '../../../protocol/geometry';
import { ZoomableScroller } from '../../ZoomableScroller';
import { appendDiv, INACTIVE_CLASS } from './elements';

interface FixedPage {
  element: HTMLElement;
  size: Size;
}

/** Zooms and scrolls the displayed fixed-layout page. The zoom is kept from page to page. */
export class FixedPageScroller extends ZoomableScroller {
  /** Holds every loaded page and is never replaced, because moving an iframe unloads it. */
  readonly pageContainer = appendDiv(this.element, 'book-fixed-pages');
  private page: FixedPage | null = null;
  private fit: PageFit = 'page';

  constructor(context: EngineContext, isRightToLeft: () => boolean, onScreenChange: () => void) {
    super(context, { isRightToLeft, onZoomEnd: onScreenChange, onScrollEnd: onScreenChange });
    this.setContent(this.pageContainer, { width: 0, height: 0 }, 0);
    this.element.classList.add(INACTIVE_CLASS);
    this.element.addEventListener('scroll', onScreenChange);
    context.container.append(this.element);
    // Zooming resizes the container. The observer runs before that change is painted.
    new ResizeObserver(() => {
      this.scalePage();
      onScreenChange();
    }).observe(this.pageContainer);
  }

  /** `scrollY` is a fraction of the page's height. */
  showPage(page: FixedPage, fit: PageFit, scrollY: number): void {
    const { clientWidth, clientHeight } = this.element;
    const { width, height } = page.size;
    const scale = Math.min(clientWidth / width, fit === 'page' ? clientHeight / height : Infinity);
    if (fit !== this.fit) this.resetZoom();
    this.page = page;
    this.fit = fit;
    this.setContent(this.pageContainer, { width: width * scale, height: height * scale }, scrollY);
    this.scalePage();
    page.element.classList.remove(INACTIVE_CLASS);
    this.element.classList.remove(INACTIVE_CLASS);
  }

  hidePage(): void {
    this.page?.element.classList.add(INACTIVE_CLASS);
    this.element.classList.add(INACTIVE_CLASS);
    this.page = null;
  }

  private scalePage(): void {
    if (!this.page) return;
    const scale = this.pageContainer.getBoundingClientRect().width / this.page.size.width;
    this.page.element.style.transform = `scale(${scale})`;
  }
}
