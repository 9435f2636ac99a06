import type { Size } from '../../protocol/geometry';

/** A canvas can use the fonts of its `ownerDocument`. */
export function createCanvasContext(
  { width, height }: Size,
  ownerDocument = document,
): CanvasRenderingContext2D {
  const canvas = ownerDocument.createElement('canvas');
  canvas.width = Math.ceil(width);
  canvas.height = Math.ceil(height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error(`No 2d context for a ${canvas.width}x${canvas.height} canvas`);
  return context;
}
