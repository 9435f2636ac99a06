import type { Point, Size } from '../protocol/geometry';

/** Geometry uses integers, for exact clipping. One unit is under a pixel at the highest zoom. */
export const PAGE_WIDTH_UNITS = 20_000;

/** Returns the size in ink units of a page with the proportions of `size`. */
export function getInkPageSize({ width, height }: Size): Size {
  return { width: PAGE_WIDTH_UNITS, height: (PAGE_WIDTH_UNITS * height) / width };
}

/** Closed polygons in ink units, which are filled by the nonzero rule. */
export type Outline = Point[][];

/** Returns SVG path data. */
export function formatPathData(outline: Outline): string {
  return outline.map((polygon) => `M${polygon.map(({ x, y }) => `${x} ${y}`).join('L')}Z`).join('');
}
