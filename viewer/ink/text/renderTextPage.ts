import { getPageTheme, type TextPage } from '../../../ink/textPage';
import type { PageTheme } from '../../../protocol/viewer/views';
import { createBitmapCanvas, createCanvasContext, releaseCanvas } from '../../canvas';
import { THEME_COLORS } from '../../epub/display/readingStyles';
import type { PageRegion } from '../../pdf/pageRegion';
import { loadImage } from './pictures';

type Word = TextPage['runs'][number]['words'][number];

/** The scripts whose characters stand upright in vertical lines. Others are turned sideways. */
const UPRIGHT_PATTERN = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}]/u;

/** Stretches the word to its box, so that it keeps its position on a device with other fonts. */
function paintWord(context: CanvasRenderingContext2D, { text, x, y, width, height }: Word): void {
  const metrics = context.measureText(text);
  const { fontBoundingBoxAscent: ascent, fontBoundingBoxDescent: descent } = metrics;
  context.save();
  context.translate(x, y + (height * ascent) / (ascent + descent));
  context.scale(width / metrics.width, 1);
  context.fillText(text, 0, 0);
  context.restore();
}

function paintVerticalWord(context: CanvasRenderingContext2D, word: Word): void {
  const { text, x, y, width, height } = word;
  context.save();
  if (UPRIGHT_PATTERN.test(text)) {
    context.textAlign = 'center';
    context.textBaseline = 'middle';
    Array.from(text).forEach((character, index, { length }) => {
      context.fillText(character, x + width / 2, y + ((index + 0.5) * height) / length);
    });
  } else {
    context.rotate(Math.PI / 2);
    paintWord(context, { text, x: y, y: -x - width, width: height, height: width });
  }
  context.restore();
}

/** Draws a recorded screen again. `fontDocument` supplies the book's embedded fonts. */
export async function renderTextPage(
  { layout, runs, pictures }: TextPage,
  { pageSize, clip }: PageRegion,
  theme: PageTheme,
  fontDocument?: Document,
): Promise<HTMLCanvasElement> {
  const { paper, ink } = THEME_COLORS[getPageTheme(layout, theme)];
  const context = createCanvasContext(clip, fontDocument);
  context.textAlign = 'left';
  context.fillStyle = paper;
  context.fillRect(0, 0, clip.width, clip.height);
  context.translate(-clip.x, -clip.y);
  context.scale(pageSize.width / layout.width, pageSize.height / layout.height);
  for (const { dataUri, x, y, width, height } of pictures) {
    context.drawImage(await loadImage(dataUri), x, y, width, height);
  }
  for (const { font, color, direction, words } of runs) {
    context.font = font;
    context.direction = direction === 'rtl' ? 'rtl' : 'ltr';
    context.fillStyle = layout.isFixedLayout ? color : ink;
    for (const word of words) {
      if (direction === 'vertical') paintVerticalWord(context, word);
      else paintWord(context, word);
    }
  }
  // A chapter's frame runs no callbacks, so its canvas could not be encoded.
  const bitmap = await createImageBitmap(context.canvas);
  releaseCanvas(context.canvas);
  return createBitmapCanvas(bitmap);
}
