import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';
import { parseColor } from '../../ink/inkColor';
import { PEN_COLORS } from '../../src/storage/schemas/annotationTools';
import { addNote, drawWithPen, selectOptions } from './inkActions';

const MAX_CHANNEL_DIFFERENCE = 45;
/** Half a percent of the page's size. */
const POSITION_TOLERANCE = 0.005;

/** Returns the left, top, right and bottom of a color's pixels, in fractions; empty without any. */
export async function findColorEdges(
  image: Buffer,
  hexColor: string,
  [minY, maxY] = [0, 1],
): Promise<number[]> {
  const { data, info } = await sharp(image)
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const color = parseColor(hexColor);
  const columns = new Set<number>();
  const rows = new Set<number>();
  for (let pixel = 0; pixel < info.width * info.height; pixel++) {
    const isMatch = color.every(
      (value, channel) =>
        Math.abs((data[pixel * 3 + channel] ?? 0) - value) <= MAX_CHANNEL_DIFFERENCE,
    );
    const y = (Math.floor(pixel / info.width) + 0.5) / info.height;
    if (!isMatch || y < minY || y > maxY) continue;
    columns.add(((pixel % info.width) + 0.5) / info.width);
    rows.add(y);
  }
  if (rows.size === 0) return [];
  return [Math.min(...columns), Math.min(...rows), Math.max(...columns), Math.max(...rows)];
}

export function expectSameEdges(actual: number[], expected: number[]): void {
  expect(actual).toHaveLength(expected.length);
  const differences = actual.map((edge, index) => Math.abs(edge - (expected[index] ?? NaN)));
  expect(Math.max(...differences), JSON.stringify({ actual, expected })).toBeLessThan(
    POSITION_TOLERANCE,
  );
}

export const SAMPLE_NOTE = 'Più mosso <b>&amp;</b> (é) \\';

/** Draws a line and erases its end, and adds a stamp and a note, each in its own color. */
export async function drawSampleMarks(page: Page): Promise<void> {
  await selectOptions(page, 'Pen', 'Red', 'Large');
  await drawWithPen(page, [
    [0.1, 0.2],
    [0.8, 0.2],
  ]);
  await selectOptions(page, 'Eraser');
  await drawWithPen(page, [
    [0.515, 0.2],
    [0.9, 0.2],
  ]);
  await selectOptions(page, 'Stamp', 'Green', 'Large', 'Fermata');
  await drawWithPen(page, [[0.85, 0.7]]);
  await selectOptions(page, 'Text note', 'Blue', 'Large');
  await addNote(page, [0.2, 0.55], SAMPLE_NOTE);
}

/** Returns the edges of the marks of `drawSampleMarks`, and checks that the line was shortened. */
export async function measureSampleMarks(image: Buffer): Promise<number[]> {
  const lineEdges = await findColorEdges(image, PEN_COLORS.Red);
  expectSameEdges(lineEdges, [0.097, 0.198, 0.5, 0.202]);
  // The bands exclude a document's blue links, and the colored fringes of subpixel text.
  const edges = [
    ...lineEdges,
    ...(await findColorEdges(image, PEN_COLORS.Green, [0.65, 0.8])),
    ...(await findColorEdges(image, PEN_COLORS.Blue, [0.45, 0.65])),
  ];
  expect(edges).toHaveLength(12);
  return edges;
}
