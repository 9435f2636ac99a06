import {
  createRect,
  expandRect,
  intersectRects,
  normalizeRect,
  UNIT_RECT,
  uniteRects,
  type Rect,
  type Size,
} from '../../../protocol/geometry';
import { findComponents, type Component } from './components';
import type { PrintMask } from './printMask';
import { computeRowCosts } from './rowCosts';

/** The longer side of the image to analyse. The pixel constants in this directory assume it. */
export const ANALYSIS_SIZE_PX = 1400;

export interface PageAnalysis {
  /** Everything printed, in fractions of the page. The whole page if it is blank. */
  contentBounds: Rect;
  /** For each pixel row, how much a split there would damage the music. */
  rowCosts: Float32Array;
}

/** Smaller than a notehead or a digit. */
const MAX_SPECK_PIXEL_COUNT = 20;
/** A speck this close to other print is a staccato dot or a fragment of a symbol. */
const SPECK_ATTACHMENT_DISTANCE_PX = 14;
/** A scanner's shadow starts within this fraction of the page's edge, and ends within the next. */
const EDGE_CONTACT_FRACTION = 0.012;
const EDGE_BAND_FRACTION = 0.09;

function insetPage({ width, height }: Size, fraction: number): Rect {
  return createRect(
    width * fraction,
    height * fraction,
    width * (1 - fraction),
    height * (1 - fraction),
  );
}

function containsPoint(rect: Rect, x: number, y: number): boolean {
  return x >= rect.x && x <= rect.x + rect.width && y >= rect.y && y <= rect.y + rect.height;
}

/** A shadow that touches the music reaches into the page with it, and so counts as content. */
function isConfinedToEdge({ bounds, pixelIndexes }: Component, mask: PrintMask): boolean {
  const beyondContact = insetPage(mask, EDGE_CONTACT_FRACTION);
  const isAwayFromEdge =
    containsPoint(beyondContact, bounds.x, bounds.y) &&
    containsPoint(beyondContact, bounds.x + bounds.width, bounds.y + bounds.height);
  if (isAwayFromEdge) return false;
  const interior = insetPage(mask, EDGE_BAND_FRACTION);
  return !pixelIndexes.some((index) =>
    containsPoint(interior, index % mask.width, index / mask.width),
  );
}

/** Grows the bounds of the certain content by the doubtful components that lie next to it. */
function findContentBounds(certain: Component[], doubtful: Component[]): Rect {
  const core = certain.map(({ bounds }) => bounds).reduce(uniteRects);
  const surroundings = expandRect(core, SPECK_ATTACHMENT_DISTANCE_PX);
  return doubtful
    .map(({ bounds }) => bounds)
    .filter((bounds) => intersectRects(bounds, surroundings))
    .reduce(uniteRects, core);
}

/** Finds a page's content and the gaps in it, ignoring the specks and dark edges of a scan. */
export function analyzePage(mask: PrintMask): PageAnalysis {
  const content: Component[] = [];
  const specks: Component[] = [];
  for (const component of findComponents(mask)) {
    if (isConfinedToEdge(component, mask)) continue;
    (component.pixelIndexes.length > MAX_SPECK_PIXEL_COUNT ? content : specks).push(component);
  }

  const cleanPixels = new Uint8Array(mask.pixels.length);
  for (const { pixelIndexes } of content) for (const index of pixelIndexes) cleanPixels[index] = 1;
  const rowCosts = computeRowCosts({ ...mask, pixels: cleanPixels });
  if (content.length === 0) return { contentBounds: UNIT_RECT, rowCosts };

  return { contentBounds: normalizeRect(findContentBounds(content, specks), mask), rowCosts };
}
