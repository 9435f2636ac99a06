import { flashElement } from '../continuationMarker';
import {
  createRect,
  intersectRects,
  normalizeRect,
  type Point,
  type Rect,
  type Size,
} from '../../protocol/geometry';
import type { PageTheme } from '../../protocol/viewer/views';
import { createCanvasContext } from '../canvas';
import type { InkDrawing } from '../ink/InkDrawing';
import type { CanvasPool } from './CanvasPool';
import type { ViewContent } from './measureView';
import { limitRegionPixels, padRegion, type PageRegion } from './pageRegion';
import type { Tile, ViewLayout } from './viewLayout';

/** WebKit refuses a canvas over 16.7 megapixels, and several views are in memory at once. */
const MAX_TILE_PIXEL_COUNT = 12_000_000;

function getTileRect({ origin, region }: Tile): Rect {
  return { ...region.clip, ...origin };
}

function createInkCanvas(drawing: InkDrawing, { pageSize, clip }: PageRegion, theme: PageTheme) {
  const context = createCanvasContext(clip);
  const paintInk = () => drawing.paintOnto(context, { x: -clip.x, y: -clip.y, ...pageSize }, theme);
  // A restart of the GPU process leaves the canvas blank.
  context.canvas.addEventListener('contextrestored', paintInk);
  paintInk();
  return context.canvas;
}

/** A view's pages and ink as canvases in one element, which is ready to display in one frame. */
export class RenderedView {
  readonly element = document.createElement('div');
  private detailCanvases: HTMLCanvasElement[] = [];
  private detailController = new AbortController();

  constructor(
    private readonly content: ViewContent,
    readonly layout: ViewLayout,
    private readonly screenSize: Size,
    private readonly canvasPool: CanvasPool,
  ) {
    this.element.className = 'pdf-view';
  }

  async renderTiles(signal: AbortSignal): Promise<void> {
    for (const tile of this.layout.tiles) {
      const [pageCanvas] = await this.addTile(tile, signal);
      pageCanvas.setAttribute('role', 'img');
      pageCanvas.setAttribute('aria-label', `Page ${tile.region.pageIndex + 1}`);
    }
  }

  /**
   * Covers the visible part of each tile that exceeds the pixel limit with a full-resolution one.
   * `visibleRect` is in fractions of the view. Rejects if a later call supersedes this one.
   */
  async sharpenRect(visibleRect: Rect): Promise<void> {
    this.detailController.abort();
    this.detailController = new AbortController();
    const { signal } = this.detailController;
    const staleCount = this.detailCanvases.length;
    for (const tile of this.getDetailTiles(visibleRect)) {
      this.detailCanvases.push(...(await this.addTile(tile, signal)));
    }
    signal.throwIfAborted();
    this.canvasPool.releaseCanvases(this.detailCanvases.splice(0, staleCount));
  }

  /** `point` is in fractions of the page. */
  flashLandingMark(pageIndex: number, point: Point): void {
    const tile = this.layout.tiles.find(({ region }) => region.pageIndex === pageIndex);
    if (!tile) return;
    const { pageSize, clip } = tile.region;
    const x = tile.origin.x + point.x * pageSize.width - clip.x;
    const y = tile.origin.y + point.y * pageSize.height - clip.y;
    if (!intersectRects({ x, y, width: 1, height: 1 }, getTileRect(tile))) return;
    const mark = this.element.appendChild(document.createElement('div'));
    mark.className = 'landing-mark';
    mark.style.left = `${(100 * x) / this.layout.size.width}%`;
    mark.style.top = `${(100 * y) / this.layout.size.height}%`;
    flashElement(mark);
  }

  dispose(): void {
    this.element.remove();
    this.detailController.abort();
    this.canvasPool.releaseCanvases(this.element.querySelectorAll('canvas'));
  }

  private getDetailTiles({ x, y, width, height }: Rect): Tile[] {
    const { size, tiles } = this.layout;
    const visiblePixels = createRect(
      Math.floor(x * size.width),
      Math.floor(y * size.height),
      Math.ceil((x + width) * size.width),
      Math.ceil((y + height) * size.height),
    );
    return tiles.flatMap((tile) => {
      const { origin, region } = tile;
      const part = intersectRects(getTileRect(tile), visiblePixels);
      if (!part || region.clip.width * region.clip.height <= MAX_TILE_PIXEL_COUNT) return [];
      const clip = {
        ...part,
        x: region.clip.x + part.x - origin.x,
        y: region.clip.y + part.y - origin.y,
      };
      return [{ origin: { x: part.x, y: part.y }, region: { ...region, clip } }];
    });
  }

  private async addTile(tile: Tile, signal: AbortSignal) {
    const { view, file, ink } = this.content;
    const region = limitRegionPixels(tile.region, MAX_TILE_PIXEL_COUNT);
    // The compositor reuses a canvas's memory only for a bitmap of the same size. CSS crops it.
    const paddedRegion = padRegion(region, this.screenSize);
    const [bitmap, drawing] = await Promise.all([
      file.renderRegion(paddedRegion, view.theme, signal),
      ink.preparePageDrawing(view.documentId, region.pageIndex, region.pageSize),
    ]);
    const pageCanvas = this.canvasPool.acquireCanvas(bitmap);
    const inkCanvas = drawing && createInkCanvas(drawing, region, view.theme);
    const canvases = inkCanvas ? ([pageCanvas, inkCanvas] as const) : ([pageCanvas] as const);
    // Percentages let the canvases follow the element's size during a pinch.
    const { x, y, width, height } = normalizeRect(getTileRect(tile), this.layout.size);
    for (const canvas of canvases) {
      Object.assign(canvas.style, {
        left: `${100 * x}%`,
        top: `${100 * y}%`,
        width: `${100 * width}%`,
        height: `${100 * height}%`,
      });
      this.element.append(canvas);
    }
    return canvases;
  }
}
