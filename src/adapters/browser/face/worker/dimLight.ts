import { getMeanBrightness, type Pixels } from './pixels';

/** From the brows to the mouth, in a crop that is centred on a face. */
const FACE_AREA = { centerX: 0.5, centerY: 0.5, width: 0.34, height: 0.34 };
/** Below this brightness, the sensor's noise begins to hide the eyelids. */
const DIM_BRIGHTNESS = 0.27;
const NORMAL_BRIGHTNESS = 0.5;
const MAX_GAIN = 4;

export function isDimFace(pixels: Pixels): boolean {
  return getMeanBrightness(pixels, FACE_AREA) < DIM_BRIGHTNESS;
}

/** Amplifies the luma (Rec. 601) in place, and drops the colour, which in dim light is mostly noise. */
export function amplifyLuma(pixels: Pixels): void {
  const gain = Math.min(NORMAL_BRIGHTNESS / getMeanBrightness(pixels, FACE_AREA), MAX_GAIN);
  const { data } = pixels;
  for (let index = 0; index < data.length; index += 4) {
    const luma =
      0.299 * (data[index] ?? 0) + 0.587 * (data[index + 1] ?? 0) + 0.114 * (data[index + 2] ?? 0);
    data[index] = data[index + 1] = data[index + 2] = gain * luma;
  }
}
