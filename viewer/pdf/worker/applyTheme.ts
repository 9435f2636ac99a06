import type { PageTheme } from '../../../protocol/viewer/views';

type Rgb = [red: number, green: number, blue: number];

/** What black and white become. The night theme applies them after inverting the lightness. */
const THEME_RANGES: Record<Exclude<PageTheme, 'light'>, { black: Rgb; white: Rgb }> = {
  sepia: { black: [0x2b, 0x1d, 0x0e], white: [0xf2, 0xe4, 0xc8] },
  dark: { black: [0x15, 0x12, 0x0e], white: [0xe8, 0xe0, 0xd0] },
};

function createChannelTable(low: number, high: number): Uint8ClampedArray {
  return Uint8ClampedArray.from({ length: 256 }, (_, value) => low + ((high - low) * value) / 255);
}

/** Recolours RGBA pixels in place. A CSS filter would repeat this work in every frame of a turn. */
export function applyTheme(rgba: Uint8ClampedArray, theme: PageTheme): void {
  if (theme === 'light') return;
  const { black, white } = THEME_RANGES[theme];
  const redTable = createChannelTable(black[0], white[0]);
  const greenTable = createChannelTable(black[1], white[1]);
  const blueTable = createChannelTable(black[2], white[2]);
  const isInverted = theme === 'dark';
  for (let offset = 0; offset < rgba.length; offset += 4) {
    const red = rgba[offset] ?? 0;
    const green = rgba[offset + 1] ?? 0;
    const blue = rgba[offset + 2] ?? 0;
    // Shifting all channels equally inverts the lightness and keeps the hue, so red stays red.
    const shift = isInverted ? 255 - Math.max(red, green, blue) - Math.min(red, green, blue) : 0;
    rgba[offset] = redTable[red + shift] ?? 0;
    rgba[offset + 1] = greenTable[green + shift] ?? 0;
    rgba[offset + 2] = blueTable[blue + shift] ?? 0;
  }
}
