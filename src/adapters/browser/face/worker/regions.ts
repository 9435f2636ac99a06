export interface FrameSize {
  width: number;
  height: number;
}

/** A square in the frame's pixels. It may extend beyond the frame. */
export interface Region {
  centerX: number;
  centerY: number;
  size: number;
}

/** The detector needs a face of an eighth of its input, so a tile resolves 60 px in 1280. */
const TILE_FRACTION = 3 / 8;
/** The overlap is wider than any face that the search of the whole frame can miss. */
const MAX_TILE_STRIDE = 0.6;
/** The largest difference in position or size between two near regions, as a fraction of the size. */
const NEAR_TOLERANCE = 0.08;

export function isNearRegion(first: Region, second: Region): boolean {
  const distance = Math.hypot(first.centerX - second.centerX, first.centerY - second.centerY);
  return Math.max(distance, Math.abs(first.size - second.size)) <= NEAR_TOLERANCE * second.size;
}

export function getFrameRegion({ width, height }: FrameSize): Region {
  return { centerX: width / 2, centerY: height / 2, size: Math.max(width, height) };
}

function getTileCenters(length: number, tileSize: number): number[] {
  const strideCount = Math.ceil((length - tileSize) / (tileSize * MAX_TILE_STRIDE));
  if (strideCount <= 0) return [length / 2];
  const stride = (length - tileSize) / strideCount;
  return Array.from({ length: strideCount + 1 }, (_, index) => tileSize / 2 + index * stride);
}

export function getTileRegions({ width, height }: FrameSize): Region[] {
  const size = Math.max(width, height) * TILE_FRACTION;
  return getTileCenters(height, size).flatMap((centerY) =>
    getTileCenters(width, size).map((centerX) => ({ centerX, centerY, size })),
  );
}
