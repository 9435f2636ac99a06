import { readFile, writeFile } from 'node:fs/promises';
import { create as createFont, type Font, type Glyph } from 'fontkit';
import simplify from 'simplify-js';
import { STAMPS, STAMP_UNITS_PER_EM } from '../ink/stamps/stamps';
import type { Point } from '../protocol/geometry';

const FONT_PATH = 'node_modules/@vexflow-fonts/bravura/bravura.otf';
const OUTPUT_PATH = 'ink/stamps/outlines.json';
const STEPS_PER_SEGMENT = 24;
const TOLERANCE_UNITS = 0.8;
/** At their engraved size, these symbols are too small to read from a music stand. */
const SMALL_STAMP_PATTERN = /^(fingering|strings|artic|breath|accidentalDoubleSharp)/;
const SMALL_STAMP_ENLARGEMENT = 1.45;

/** Evaluates one coordinate of a Bézier curve of any degree, by de Casteljau's algorithm. */
function evaluateBezier(controls: number[], t: number): number {
  if (controls.length < 2) return controls[0] ?? 0;
  const reduced = controls.slice(1).map((end, index) => (controls[index] ?? 0) * (1 - t) + end * t);
  return evaluateBezier(reduced, t);
}

function flattenGlyph(glyph: Glyph): Point[][] {
  const polygons: Point[][] = [];
  for (const { command, args } of glyph.path.commands) {
    const [x = 0, y = 0] = args;
    if (command === 'moveTo') polygons.push([{ x, y }]);
    const polygon = polygons.at(-1);
    const start = polygon?.at(-1);
    if (!polygon || !start || command === 'moveTo' || command === 'closePath') continue;
    const xControls = [start.x, ...args.filter((_, index) => index % 2 === 0)];
    const yControls = [start.y, ...args.filter((_, index) => index % 2 === 1)];
    for (let step = 1; step <= STEPS_PER_SEGMENT; step++) {
      const t = step / STEPS_PER_SEGMENT;
      polygon.push({ x: evaluateBezier(xControls, t), y: evaluateBezier(yControls, t) });
    }
  }
  return polygons;
}

/** Returns one "x y x y …" string per polygon, centered on the origin, with y pointing down. */
function formatOutline(font: Font, codePoint: number, enlargement: number): string[] {
  if (!font.hasGlyphForCodePoint(codePoint)) {
    throw new Error(`${FONT_PATH} has no glyph for U+${codePoint.toString(16)}`);
  }
  const glyph = font.glyphForCodePoint(codePoint);
  const { minX, minY, maxX, maxY } = glyph.bbox;
  const scale = (enlargement * STAMP_UNITS_PER_EM) / font.unitsPerEm;
  return flattenGlyph(glyph).map((polygon) =>
    simplify(polygon, TOLERANCE_UNITS / scale, true)
      .flatMap(({ x, y }) => [x - (minX + maxX) / 2, (minY + maxY) / 2 - y])
      .map((coordinate) => Math.round(coordinate * scale))
      .join(' '),
  );
}

const font = createFont(await readFile(FONT_PATH)) as Font;
const entries = Object.entries(STAMPS).map(([name, { codePoint }]) => [
  name,
  formatOutline(font, codePoint, SMALL_STAMP_PATTERN.test(name) ? SMALL_STAMP_ENLARGEMENT : 1),
]);
await writeFile(OUTPUT_PATH, `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`);
