import type { Picture } from './FrameDecoder';
import type { Region } from './regions';

/** Cuts regions out of pictures, and scales them to `size` by `size` pixels. */
export class RegionReader {
  private readonly context: OffscreenCanvasRenderingContext2D;

  constructor(private readonly size: number) {
    const canvas = new OffscreenCanvas(size, size);
    const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true });
    if (!context) throw new Error('OffscreenCanvas has no 2d context');
    context.imageSmoothingQuality = 'medium';
    this.context = context;
  }

  /** Whatever lies outside of `picture` is black. */
  async readRegion(picture: Picture, region: Region): Promise<ImageData> {
    const { context, size } = this;
    const [left, top] = [region.centerX - region.size / 2, region.centerY - region.size / 2];
    const [x, y] = [Math.max(0, Math.floor(left)), Math.max(0, Math.floor(top))];
    const width = Math.min(picture.width, Math.ceil(left + region.size)) - x;
    const height = Math.min(picture.height, Math.ceil(top + region.size)) - y;

    context.clearRect(0, 0, size, size);
    if (width > 0 && height > 0) {
      const bitmap = await createImageBitmap(picture, x, y, width, height);
      const scale = size / region.size;
      context.drawImage(
        bitmap,
        (x - left) * scale,
        (y - top) * scale,
        width * scale,
        height * scale,
      );
      bitmap.close();
    }
    return context.getImageData(0, 0, size, size);
  }
}
