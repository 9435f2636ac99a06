import { pageThemeSchema } from '../protocol/viewer/views';
import { PEN_COLORS } from '../src/storage/schemas/annotationTools';
import { THEME_COLORS } from '../viewer/epub/display/readingStyles';
import { getDisplayColor, parseColor } from './inkColor';

/** WCAG's relative luminance, plus the 0.05 of its contrast formula. */
function getOffsetLuminance(color: string): number {
  const [red = 0, green = 0, blue = 0] = parseColor(color).map(
    (channel) => ((channel / 255 + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}

test.each(pageThemeSchema.options)('every pen color has a contrast of 4.5 on %s paper', (theme) => {
  const paper = getOffsetLuminance(THEME_COLORS[theme].paper);
  const faintColors = Object.values(PEN_COLORS).filter((color) => {
    const ink = getOffsetLuminance(getDisplayColor(color, theme));
    return Math.max(ink / paper, paper / ink) < 4.5;
  });

  expect(faintColors).toEqual([]);
});
