import type { Size } from '../protocol/geometry';

const JPEG_QUALITY = 0.88;
const MAX_SYNC_ENCODE_PIXEL_COUNT = 512 * 512;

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

/** Moves `bitmap` into `canvas` without copying its pixels. */
export function createBitmapCanvas(
  bitmap: ImageBitmap,
  canvas = document.createElement('canvas'),
): HTMLCanvasElement {
  canvas.width = bitmap.width;
  canvas.height = bitmap.height;
  const context = canvas.getContext('bitmaprenderer', { alpha: false });
  if (!context)
    throw new Error(`No bitmaprenderer context for a ${canvas.width}x${canvas.height} canvas`);
  context.transferFromImageBitmap(bitmap);
  return canvas;
}

/** Frees a canvas's pixels now. Garbage collection comes too late for WebKit's canvas budget. */
export function releaseCanvas(canvas: HTMLCanvasElement): void {
  canvas.remove();
  canvas.width = canvas.height = 1;
  canvas.getContext('bitmaprenderer')?.transferFromImageBitmap(null);
}

/** Returns a JPEG data URI, without blocking the main thread on a large canvas. */
export function encodeCanvas(canvas: HTMLCanvasElement): Promise<string> {
  // `toBlob` waits for idle time, which a hidden WebView on Android may not get for seconds.
  if (canvas.width * canvas.height <= MAX_SYNC_ENCODE_PIXEL_COUNT) {
    return Promise.resolve(canvas.toDataURL('image/jpeg', JPEG_QUALITY));
  }
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    const readBlob = (blob: Blob | null) =>
      blob ? reader.readAsDataURL(blob) : reject(new Error('canvas.toBlob returned null'));
    canvas.toBlob(readBlob, 'image/jpeg', JPEG_QUALITY);
  });
}
