import { getMeanBrightness, type Pixels } from './pixels';
import { TemporalDenoiser } from './TemporalDenoiser';

/** From the brows to the mouth, in a crop that is centred on a face. */
const FACE_AREA = { centerX: 0.5, centerY: 0.5, width: 0.34, height: 0.34 };
/**
 * Below this brightness, the sensor's noise begins to hide the eyelids. A face is amplified only up
 * to it, because the gamma curve that follows lifts the eye sockets better than more gain would.
 */
const DIM_BRIGHTNESS = 0.27;
const MAX_GAIN = 4;

/** Uses the weights of Rec. 601. */
function readLuma({ data }: Pixels): Float32Array {
  const luma = new Float32Array(data.length / 4);
  for (let offset = 0; offset < data.length; offset += 4) {
    luma[offset / 4] =
      0.299 * (data[offset] ?? 0) +
      0.587 * (data[offset + 1] ?? 0) +
      0.114 * (data[offset + 2] ?? 0);
  }
  return luma;
}

/** Restores a dimly lit face in consecutive crops of one region. */
export class DimLightFilter {
  private denoiser: TemporalDenoiser | null = null;

  /** Denoises and amplifies a dim crop in place. Its colour is mostly noise, and is dropped. */
  filterCrop(pixels: Pixels): void {
    const brightness = getMeanBrightness(pixels, FACE_AREA);
    if (brightness >= DIM_BRIGHTNESS) {
      this.denoiser = null;
      return;
    }
    this.denoiser ??= new TemporalDenoiser(pixels.width);
    const luma = this.denoiser.addImage(readLuma(pixels));
    const gain = Math.min(DIM_BRIGHTNESS / brightness, MAX_GAIN);
    const { data } = pixels;
    for (let offset = 0; offset < data.length; offset += 4) {
      data[offset] = data[offset + 1] = data[offset + 2] = gain * (luma[offset / 4] ?? 0);
    }
  }
}
