import type { Size } from '../../../protocol/geometry';

/** One byte per pixel, row by row: 1 where something is printed, and 0 on paper. */
export interface PrintMask extends Size {
  pixels: Uint8Array;
}

/** Lenient, because a staff line or a barline thinner than a pixel renders as light grey. */
const PRINT_TO_PAPER_RATIO = 0.8;

/** Separates print from paper in RGBA pixels. The paper's shade is measured, for yellowed scans. */
export function createPrintMask(
  rgba: Uint8Array | Uint8ClampedArray,
  { width, height }: Size,
): PrintMask {
  const pixels = new Uint8Array(width * height);
  const histogram = new Uint32Array(256);
  for (let index = 0; index < pixels.length; index++) {
    const offset = index * 4;
    const luminance =
      ((rgba[offset] ?? 0) + 2 * (rgba[offset + 1] ?? 0) + (rgba[offset + 2] ?? 0)) >> 2;
    pixels[index] = luminance;
    histogram[luminance] = (histogram[luminance] ?? 0) + 1;
  }

  let darkerCount = 0;
  const paperLuminance = histogram.findIndex((count) => (darkerCount += count) > pixels.length / 2);
  const threshold = paperLuminance * PRINT_TO_PAPER_RATIO;
  for (let index = 0; index < pixels.length; index++) {
    pixels[index] = (pixels[index] ?? 0) < threshold ? 1 : 0;
  }
  return { pixels, width, height };
}
