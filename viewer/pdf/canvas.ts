const JPEG_QUALITY = 0.88;

/** Moves `bitmap` into a new canvas without copying its pixels. */
export function createBitmapCanvas(bitmap: ImageBitmap): HTMLCanvasElement {
  const canvas = document.createElement('canvas');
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

/** Returns a JPEG data URI. Unlike `toDataURL`, this does not block the main thread. */
export function encodeCanvas(canvas: HTMLCanvasElement): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    const readBlob = (blob: Blob | null) =>
      blob ? reader.readAsDataURL(blob) : reject(new Error('canvas.toBlob returned null'));
    canvas.toBlob(readBlob, 'image/jpeg', JPEG_QUALITY);
  });
}
