import type { Point, Rect, Size } from '../../../../protocol/geometry';
import { clampNumber } from '../../../../protocol/numbers';
import { createStore, type Store } from '../../../core/store';

/** The factor of one press of a zoom button or key. */
export const ZOOM_STEP = 1.5;
/** Relative to the scale at which the page fills the viewport's width. */
const MAX_ZOOM = 6;
const FIT_MARGIN = 8;
/** How far the page can be pulled from an edge, to bring it out from under a hand or the stamps. */
const OVERSCROLL = 96;

function clampOffset(offset: number, freeSpace: number): number {
  return clampNumber(
    offset,
    Math.min(0, freeSpace) - OVERSCROLL,
    Math.max(0, freeSpace) + OVERSCROLL,
  );
}

/** The zoom and position of a page in an area of `size`. */
export class Viewport {
  readonly fitWidth: number;
  /** Where the page lies, in points from the area's top left corner. */
  readonly pageRect: Store<Rect>;
  private readonly heightToWidthRatio: number;

  constructor(
    readonly size: Size,
    pageSize: Size,
  ) {
    this.heightToWidthRatio = pageSize.height / pageSize.width;
    const width = Math.max(
      1,
      Math.min(
        size.width - 2 * FIT_MARGIN,
        (size.height - 2 * FIT_MARGIN) / this.heightToWidthRatio,
      ),
    );
    const height = width * this.heightToWidthRatio;
    this.fitWidth = width;
    this.pageRect = createStore({
      x: (size.width - width) / 2,
      y: (size.height - height) / 2,
      width,
      height,
    });
  }

  get center(): Point {
    return { x: this.size.width / 2, y: this.size.height / 2 };
  }

  /** Converts a point of the area to fractions of the page. */
  normalizePoint(point: Point): Point {
    const { x, y, width, height } = this.pageRect.getState();
    return { x: (point.x - x) / width, y: (point.y - y) / height };
  }

  /** Scales the page by `zoomFactor`, and moves the part of it at `start` to `end`. */
  movePage(start: Point, end: Point, zoomFactor = 1): void {
    const anchor = this.normalizePoint(start);
    const width = clampNumber(
      this.pageRect.getState().width * zoomFactor,
      this.fitWidth,
      this.size.width * MAX_ZOOM,
    );
    const height = width * this.heightToWidthRatio;
    this.pageRect.setState({
      x: clampOffset(end.x - anchor.x * width, this.size.width - width),
      y: clampOffset(end.y - anchor.y * height, this.size.height - height),
      width,
      height,
    });
  }

  /** `scrollY` is the fraction of the page's height that lies above the area. */
  fillWidth(scrollY: number): void {
    const { x, y, width, height } = this.pageRect.getState();
    this.movePage({ x, y: y + scrollY * height }, { x: 0, y: 0 }, this.size.width / width);
  }

  zoomPage(factor: number, center = this.center): void {
    this.movePage(center, center, factor);
  }
}
