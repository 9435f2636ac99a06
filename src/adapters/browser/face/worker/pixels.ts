export type Pixels = Pick<ImageData, 'data' | 'width' | 'height'>;

/** A rectangle in fractions of the picture's size. */
interface Area {
  centerX: number;
  centerY: number;
  width: number;
  height: number;
}

/** Returns the mean of the colour channels in `area`, from 0 to 1. */
export function getMeanBrightness({ data, width, height }: Pixels, area: Area): number {
  const left = Math.floor((area.centerX - area.width / 2) * width);
  const top = Math.floor((area.centerY - area.height / 2) * height);
  let sum = 0;
  let sampleCount = 0;
  for (let y = top; y <= top + area.height * height; y++) {
    for (let x = left; x <= left + area.width * width; x++) {
      for (let channel = 0; channel < 3; channel++) sum += data[(y * width + x) * 4 + channel] ?? 0;
      sampleCount += 3;
    }
  }
  return sum / sampleCount / 255;
}
