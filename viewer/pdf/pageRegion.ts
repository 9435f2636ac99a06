import { normalizeRect, UNIT_RECT, type Rect, type Size } from '../../protocol/geometry';

const MIN_PADDED_FILL = 0.8;

/** A part of a page at one scale. All values are whole device pixels. */
export interface PageRegion {
  pageIndex: number;
  /** The size of the whole rotated crop box at this scale. */
  pageSize: Size;
  clip: Rect;
}

/** `bounds` is in fractions of the page, and `scale` in pixels per unit of `unscaledSize`. */
export function createPageRegion(
  pageIndex: number,
  unscaledSize: Size,
  bounds: Rect,
  scale: number,
): PageRegion {
  const width = Math.max(1, Math.round(unscaledSize.width * scale));
  const height = Math.max(1, Math.round(unscaledSize.height * scale));
  return {
    pageIndex,
    pageSize: { width, height },
    clip: {
      x: Math.floor(bounds.x * width),
      y: Math.floor(bounds.y * height),
      width: Math.max(1, Math.round(bounds.width * width)),
      height: Math.max(1, Math.round(bounds.height * height)),
    },
  };
}

/** Returns `region` itself if it has at most `maxPixelCount` pixels, or else a coarser version. */
export function limitRegionPixels(region: PageRegion, maxPixelCount: number): PageRegion {
  const { pageIndex, pageSize, clip } = region;
  const scale = Math.sqrt(maxPixelCount / (clip.width * clip.height));
  if (scale >= 1) return region;
  return createPageRegion(pageIndex, pageSize, normalizeRect(clip, pageSize), scale);
}

/** Extends a region that nearly fills `size` downwards or to the right, until it has that size. */
export function padRegion(region: PageRegion, size: Size): PageRegion {
  const [width, height] = [Math.round(size.width), Math.round(size.height)];
  const fills = [region.clip.width / width, region.clip.height / height];
  if (Math.max(...fills) !== 1 || Math.min(...fills) < MIN_PADDED_FILL) return region;
  return { ...region, clip: { ...region.clip, width, height } };
}

/** Returns the whole page, scaled so that its longer side is `maxSizePx`. */
export function createWholePageRegion(
  pageIndex: number,
  size: Size,
  maxSizePx: number,
): PageRegion {
  return createPageRegion(
    pageIndex,
    size,
    UNIT_RECT,
    maxSizePx / Math.max(size.width, size.height),
  );
}
