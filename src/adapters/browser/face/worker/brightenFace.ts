import { getMeanBrightness, type Pixels } from './pixels';

/** Where the eyes are in a crop that is centred on a face. */
const EYE_AREA = { centerX: 0.5, centerY: 0.41, width: 0.34, height: 0.1 };
const TARGET_BRIGHTNESS = 0.6;
/** A steeper curve would mostly amplify the sensor's noise. */
const MIN_GAMMA = 0.3;

/**
 * Returns the data of a face crop with its shadows lifted by a gamma curve. The model mistakes a
 * closed eye in a dark socket for an open one, and overhead or dim light makes the sockets dark.
 */
export function brightenFace(pixels: Pixels): Pixels['data'] {
  const brightness = getMeanBrightness(pixels, EYE_AREA);
  if (brightness >= TARGET_BRIGHTNESS) return pixels.data;
  const gamma = Math.max(MIN_GAMMA, Math.log(TARGET_BRIGHTNESS) / Math.log(brightness));
  const curve = new Uint8ClampedArray(256).map((_, value) => 255 * (value / 255) ** gamma);
  const data = pixels.data.slice();
  for (let index = 0; index < data.length; index++) data[index] = curve[data[index] ?? 0] ?? 0;
  return data;
}
