import { clampNumber } from '../../protocol/numbers';
import type { PageFit } from '../../protocol/viewer/views';
import type { Point, Rect, Size } from '../../protocol/geometry';
import type { PageAnalysis } from './analysis/analyzePage';
import { findCheapestRow } from './analysis/rowCosts';
import { createPageRegion, type PageRegion } from './pageRegion';

export interface PageGeometry {
  pageIndex: number;
  /** The rotated crop box, in points. */
  size: Size;
  /** The part to display, in fractions of `size`. */
  bounds: Rect;
}

export type AnalyzedPage = PageGeometry & PageAnalysis;

export interface LayoutTarget {
  /** The screen in device pixels, multiplied by the zoom. */
  size: Size;
  fit: PageFit;
}

export interface Tile {
  region: PageRegion;
  /** The top left corner within the view, in device pixels. */
  origin: Point;
}

export interface ViewLayout {
  size: Size;
  tiles: Tile[];
}

const SPREAD_GAP_PX = 4;
/** How much the top half may be shrunk to fit in one more system. */
const MAX_TOP_OVERSIZE = 1.12;

function getDisplayedSize({ size, bounds }: PageGeometry): Size {
  return { width: size.width * bounds.width, height: size.height * bounds.height };
}

function getFitScale(page: PageGeometry, { size, fit }: LayoutTarget): number {
  const { width, height } = getDisplayedSize(page);
  return Math.min(size.width / width, fit === 'page' ? size.height / height : Infinity);
}

function fitPage(page: PageGeometry, target: LayoutTarget): PageRegion {
  return createPageRegion(page.pageIndex, page.size, page.bounds, getFitScale(page, target));
}

export function layOutPage(page: PageGeometry, target: LayoutTarget): ViewLayout {
  const region = fitPage(page, target);
  const { width, height } = region.clip;
  return { size: { width, height }, tiles: [{ region, origin: { x: 0, y: 0 } }] };
}

export function layOutSpread(
  leftPage: PageGeometry,
  rightPage: PageGeometry,
  target: LayoutTarget,
): ViewLayout {
  const halfWidth = Math.floor((target.size.width - SPREAD_GAP_PX) / 2);
  const halfTarget = { ...target, size: { ...target.size, width: halfWidth } };
  const left = fitPage(leftPage, halfTarget);
  const right = fitPage(rightPage, halfTarget);
  const height = Math.max(left.clip.height, right.clip.height);
  const rightX = left.clip.width + SPREAD_GAP_PX;
  const createTile = (region: PageRegion, x: number) => ({
    region,
    origin: { x, y: Math.floor((height - region.clip.height) / 2) },
  });
  return {
    size: { width: rightX + right.clip.width, height },
    tiles: [createTile(left, 0), createTile(right, rightX)],
  };
}

/** Returns the gap between two systems nearest to the music's middle, as a fraction of the page. */
export function findSplitY({ rowCosts, contentBounds }: PageAnalysis): number {
  const toPageY = (fraction: number) => contentBounds.y + fraction * contentBounds.height;
  // On a short page with a single system, the split may fall below the music.
  const maxY = Math.max(toPageY(0.72), 0.72);
  return findCheapestRow(rowCosts, { minY: toPageY(0.28), preferredY: toPageY(0.5), maxY });
}

/** Fits as many whole systems of `page` as possible into the top `heightPx` of the screen. */
function fitTopSystems(page: AnalyzedPage, target: LayoutTarget, heightPx: number): PageRegion {
  const { pageIndex, size, bounds } = page;
  const scale = getFitScale(page, target);
  const availableFraction = heightPx / (size.height * scale);
  const toPageY = (factor: number) =>
    bounds.y + Math.min(availableFraction * factor, bounds.height);
  const endY = findCheapestRow(page.rowCosts, {
    minY: toPageY(0.45),
    preferredY: toPageY(1),
    maxY: toPageY(MAX_TOP_OVERSIZE),
  });
  const height = endY - bounds.y;
  return createPageRegion(
    pageIndex,
    size,
    { ...bounds, height },
    scale * Math.min(1, availableFraction / height),
  );
}

/**
 * Lays out the top of `nextPage` (first tile) above the bottom of `page` (second tile). The bottom
 * stays exactly where `layOutPage` puts it, because the musician is still reading it.
 */
export function layOutHalves(
  page: AnalyzedPage,
  nextPage: AnalyzedPage,
  splitY: number | null,
  target: LayoutTarget,
): ViewLayout {
  const wholePage = fitPage(page, target);
  const { clip, pageSize } = wholePage;
  const requestedSplitPx = (splitY ?? findSplitY(page)) * pageSize.height - clip.y;
  const splitPx = Math.round(clampNumber(requestedSplitPx, 0.1 * clip.height, 0.9 * clip.height));
  const bottom = {
    ...wholePage,
    clip: { ...clip, y: clip.y + splitPx, height: clip.height - splitPx },
  };
  const top = fitTopSystems(nextPage, target, splitPx);
  // An even difference in width keeps the bottom half on the same pixels when the view is centred.
  const width = clip.width + 2 * Math.ceil(Math.max(0, top.clip.width - clip.width) / 2);
  const createTile = (region: PageRegion, y: number) => ({
    region,
    origin: { x: Math.floor((width - region.clip.width) / 2), y },
  });
  return {
    size: { width, height: clip.height },
    tiles: [createTile(top, 0), createTile(bottom, splitPx)],
  };
}
