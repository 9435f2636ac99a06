/** Where the eyes are in a crop that is centred on a face, as fractions of its side. */
const EYE_AREA = { left: 0.33, right: 0.67, top: 0.36, bottom: 0.46 };
const TARGET_BRIGHTNESS = 0.6;
/** A steeper curve would mostly amplify the sensor's noise. */
const MIN_GAMMA = 0.3;

type Pixels = Pick<ImageData, 'data' | 'width' | 'height'>;

function getEyeBrightness({ data, width, height }: Pixels): number {
  let sum = 0;
  let sampleCount = 0;
  for (let y = Math.floor(EYE_AREA.top * height); y < EYE_AREA.bottom * height; y++) {
    for (let x = Math.floor(EYE_AREA.left * width); x < EYE_AREA.right * width; x++) {
      for (let channel = 0; channel < 3; channel++) sum += data[(y * width + x) * 4 + channel] ?? 0;
      sampleCount += 3;
    }
  }
  return sum / sampleCount / 255;
}

/**
 * Lifts the shadows of a face crop in place, with a gamma curve. The model mistakes a closed eye
 * in a dark socket for an open one, and overhead or dim light makes the sockets dark.
 */
export function brightenFace(pixels: Pixels): void {
  const brightness = getEyeBrightness(pixels);
  if (brightness >= TARGET_BRIGHTNESS) return;
  const gamma = Math.max(MIN_GAMMA, Math.log(TARGET_BRIGHTNESS) / Math.log(brightness));
  const curve = new Uint8ClampedArray(256).map((_, value) => 255 * (value / 255) ** gamma);
  const { data } = pixels;
  for (let index = 0; index < data.length; index++) data[index] = curve[data[index] ?? 0] ?? 0;
}
