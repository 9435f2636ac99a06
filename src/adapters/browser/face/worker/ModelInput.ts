import { brightenFace } from './brightenFace';
import { amplifyLuma, isDimFace } from './dimLight';
import type { Exposure } from './RecentFrames';
import type { Region } from './regions';

/** The square picture that one model instance reads. */
export class ModelInput {
  readonly canvas: OffscreenCanvas;
  private readonly context: OffscreenCanvasRenderingContext2D;

  constructor(
    private readonly size: number,
    isMirrored: boolean,
  ) {
    this.canvas = new OffscreenCanvas(size, size);
    const context = this.canvas.getContext('2d', { alpha: false, willReadFrequently: true });
    if (!context) throw new Error('OffscreenCanvas has no 2d context');
    context.imageSmoothingQuality = 'medium';
    context.setTransform(isMirrored ? -1 : 1, 0, 0, 1, size / 2, size / 2);
    this.context = context;
  }

  /** Draws the mean of `bitmaps`. */
  drawRegion(bitmaps: ImageBitmap[], region: Region): void {
    const { context, size } = this;
    const scale = size / region.size;
    const [left, top] = [-region.centerX * scale, -region.centerY * scale];
    context.clearRect(-size / 2, -size / 2, size, size);
    bitmaps.forEach((bitmap, index) => {
      context.globalAlpha = 1 / (index + 1);
      context.drawImage(bitmap, left, top, bitmap.width * scale, bitmap.height * scale);
    });
  }

  /** Draws and brightens a region that is centred on a face. Returns its unbrightened pixels. */
  drawFace({ bitmaps }: Exposure, region: Region): ImageData {
    const readPixels = (sources: ImageBitmap[]) => {
      this.drawRegion(sources, region);
      return this.context.getImageData(0, 0, this.size, this.size);
    };
    let pixels = readPixels(bitmaps.slice(0, 1));
    if (isDimFace(pixels)) {
      pixels = readPixels(bitmaps);
      amplifyLuma(pixels);
    }
    this.context.putImageData(new ImageData(brightenFace(pixels), this.size), 0, 0);
    return pixels;
  }
}
