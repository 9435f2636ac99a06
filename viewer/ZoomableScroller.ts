import { clampNumber } from '../protocol/numbers';
import type { TurnStep } from '../protocol/viewer/views';
import { debounce } from './debounce';
import type { EngineContext } from './DocumentEngine';
import type { Point, Rect, Size } from '../protocol/geometry';
import { observePointer } from './input/pageInput';
import { observeZoom } from './input/zoomInput';
import { EDGE_TOLERANCE_PX, scrollByStep, SETTLE_DELAY_MS } from './scrollByStep';

const MAX_ZOOM = 5;
const DOUBLE_TAP_ZOOM = 2;

interface ScrollerOptions {
  onZoomEnd: () => void;
  onScrollEnd: () => void;
  isRightToLeft?: () => boolean;
}

function setStandby(element: HTMLElement, isStandby: boolean): void {
  element.classList.toggle('standby', isStandby);
  element.inert = isStandby;
  element.ariaHidden = isStandby ? 'true' : null;
}

/** Displays one fixed-size element, centred, with zooming, scrolling, taps and swipes. */
export class ZoomableScroller {
  readonly element = document.createElement('div');
  private content: { element: HTMLElement; unzoomedSize: Size } | null = null;
  private readonly retainedElements = new WeakSet<HTMLElement>();
  private currentZoom = 1;
  private readonly scheduleZoomEnd: () => void;

  constructor(
    private readonly context: Pick<EngineContext, 'emitEvent' | 'isLocked'>,
    options: ScrollerOptions,
  ) {
    this.element.className = 'scroller';
    this.element.tabIndex = 0;
    this.scheduleZoomEnd = debounce(options.onZoomEnd, SETTLE_DELAY_MS);
    this.element.addEventListener('scroll', debounce(options.onScrollEnd, SETTLE_DELAY_MS));
    observeZoom(this.element, (factor, center) => this.zoomAround(this.zoom * factor, center));
    observePointer(this.element, {
      onInput: context.emitEvent,
      isRightToLeft: options.isRightToLeft,
      onDoubleTap: ({ clientX: x, clientY: y }) =>
        this.zoomAround(this.zoom > 1 ? 1 : DOUBLE_TAP_ZOOM, { x, y }),
    });
  }

  get zoom(): number {
    return this.currentZoom;
  }

  /** Takes effect with the next `setContent`. */
  resetZoom(): void {
    this.currentZoom = 1;
  }

  /** Keeps the zoom and the horizontal position. `scrollY` is a fraction of the content's height. */
  setContent(element: HTMLElement, unzoomedSize: Size, scrollY: number): void {
    const { scrollLeft } = this.element;
    if (this.content?.element !== element) this.clearContent();
    if (element.parentNode !== this.element) this.element.append(element);
    setStandby(element, false);
    this.content = { element, unzoomedSize };
    this.applyZoom();
    this.element.scrollTo(scrollLeft, scrollY * unzoomedSize.height * this.zoom);
  }

  clearContent(): void {
    const element = this.content?.element;
    if (element && this.retainedElements.has(element)) setStandby(element, true);
    else element?.remove();
    this.content = null;
  }

  /**
   * Keeps `element` attached but invisible whenever it is not the content, until the caller removes
   * it. The compositor then receives its canvases now, instead of in the frame of the turn.
   */
  retainElement(element: HTMLElement): void {
    this.retainedElements.add(element);
    setStandby(element, true);
    this.element.append(element);
  }

  /** Returns the screen's rectangle, in fractions of the content's size. */
  getVisibleRect(): Rect {
    const { x, y, width, height } = (this.content?.element ?? this.element).getBoundingClientRect();
    const { clientWidth, clientHeight } = this.element;
    return {
      x: -x / width,
      y: -y / height,
      width: clientWidth / width,
      height: clientHeight / height,
    };
  }

  getScrollY(): number {
    return this.element.scrollTop / Math.max(1, this.element.scrollHeight);
  }

  /** Returns `false` in page mode, and at the edge of the content. */
  scrollByStep(step: TurnStep): boolean {
    return scrollByStep(this.element, step);
  }

  private zoomAround(zoom: number, center: Point): void {
    if (!this.content || this.context.isLocked()) return;
    const before = this.content.element.getBoundingClientRect();
    this.currentZoom = clampNumber(zoom, 1, MAX_ZOOM);
    this.applyZoom();
    const after = this.content.element.getBoundingClientRect();
    const factor = after.width / before.width;
    this.element.scrollBy(
      after.x + (center.x - before.x) * factor - center.x,
      after.y + (center.y - before.y) * factor - center.y,
    );
    this.scheduleZoomEnd();
  }

  private applyZoom(): void {
    if (!this.content) return;
    const { clientWidth, clientHeight } = this.element;
    const width = this.content.unzoomedSize.width * this.zoom;
    const height = this.content.unzoomedSize.height * this.zoom;
    // A margin of whole device pixels keeps the browser from resampling the content.
    const getMargin = (freeSpace: number) =>
      Math.floor((Math.max(0, freeSpace) / 2) * devicePixelRatio) / devicePixelRatio;
    Object.assign(this.content.element.style, {
      width: `${width}px`,
      height: `${height}px`,
      marginLeft: `${getMargin(clientWidth - width)}px`,
      marginTop: `${getMargin(clientHeight - height)}px`,
    });
    // A horizontal drag is a swipe unless there is something to pan to.
    this.element.style.touchAction =
      width > clientWidth + EDGE_TOLERANCE_PX ? 'pan-x pan-y' : 'pan-y';
  }
}
