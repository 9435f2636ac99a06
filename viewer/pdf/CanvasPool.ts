import { createBitmapCanvas, releaseCanvas } from '../canvas';

/**
 * Reuses page canvases. Chromium keeps the compositor's copy of a discarded canvas until a major
 * garbage collection, which lets memory grow by a page on every turn.
 */
export class CanvasPool {
  private readonly acquiredCanvases = new WeakSet<HTMLCanvasElement>();
  private readonly freeCanvases: HTMLCanvasElement[] = [];

  acquireCanvas(bitmap: ImageBitmap): HTMLCanvasElement {
    const canvas = createBitmapCanvas(bitmap, this.freeCanvases.pop());
    this.acquiredCanvases.add(canvas);
    return canvas;
  }

  /** Also frees canvases from elsewhere, without keeping them. */
  releaseCanvases(canvases: Iterable<HTMLCanvasElement>): void {
    for (const canvas of canvases) {
      releaseCanvas(canvas);
      canvas.removeAttribute('role');
      canvas.removeAttribute('aria-label');
      if (this.acquiredCanvases.delete(canvas)) this.freeCanvases.push(canvas);
    }
  }
}
