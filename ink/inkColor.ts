import type { PageTheme } from '../protocol/viewer/views';

const MIN_NIGHT_LIGHTNESS = 0.7;

export function parseColor(hexColor: string): [red: number, green: number, blue: number] {
  const value = Number.parseInt(hexColor.slice(1), 16);
  return [value >> 16, (value >> 8) & 0xff, value & 0xff];
}

/** On a night page, black ink becomes white and a color becomes a light tint of itself. */
export function getDisplayColor(hexColor: string, theme: PageTheme): string {
  if (theme !== 'dark') return hexColor;
  const channels = parseColor(hexColor);
  const lightness = (Math.max(...channels) + Math.min(...channels)) / 510;
  if (lightness >= MIN_NIGHT_LIGHTNESS) return hexColor;
  const whiteShare = (Math.max(1 - lightness, MIN_NIGHT_LIGHTNESS) - lightness) / (1 - lightness);
  const tint = channels.map((channel) => Math.round(channel + (255 - channel) * whiteShare));
  return `#${tint.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}
