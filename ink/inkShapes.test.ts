import { countInkLayers, createStroke, SQUARE_PAGE_SIZE } from '../test/fixtures/strokes';
import { normalizeRect } from '../protocol/geometry';
import { createInkShapes, getOutlineBounds } from './inkShapes';
import type { Stroke } from './pageInk';
import { STAMP_NAMES } from './stamps/stamps';
import { getStrokeOutline } from './strokeOutline';

const LINE = createStroke('pen', '0.1 0.5 0.9 0.5');
const CROSSING_ERASER = createStroke('eraser', '0.5 0.3 0.5 0.7');

function measureStroke(stroke: Stroke) {
  return normalizeRect(
    getOutlineBounds(getStrokeOutline(stroke, SQUARE_PAGE_SIZE)),
    SQUARE_PAGE_SIZE,
  );
}

test('a pen without pressure has its nominal width', () => {
  expect(measureStroke(LINE).height).toBeCloseTo(LINE.width, 4);
});

test('a pen is wider under more pressure', () => {
  const lightWidth = measureStroke({ ...LINE, pressures: [0.1, 0.1] }).height;

  expect(measureStroke({ ...LINE, pressures: [1, 1] }).height).toBeGreaterThan(2 * lightWidth);
});

test.each(['pen', 'highlighter'] as const)('a tap with the %s leaves a round dot', (tool) => {
  const dot = createStroke(tool, '0.5 0.5');
  const { width, height } = measureStroke(dot);

  expect(countInkLayers([dot], 0.5, 0.5)).toBe(1);
  expect([width, height]).toEqual([expect.closeTo(dot.width, 3), expect.closeTo(dot.width, 3)]);
});

test('a fast stroke passes through its sparse samples', () => {
  const arc = createStroke('pen', '0.2 0.5 0.3 0.4 0.45 0.36 0.6 0.4 0.7 0.5');

  expect(arc.points.map(([x, y]) => countInkLayers([arc], x, y))).toEqual([1, 1, 1, 1, 1]);
});

test('a highlight has one layer where it crosses itself', () => {
  const loop = createStroke('highlighter', '0.2 0.5 0.8 0.5 0.5 0.2 0.5 0.8');

  expect(countInkLayers([loop], 0.5, 0.5)).toBe(1);
});

test('an eraser removes only the ink that it covers', () => {
  const layerCounts = [0.47, 0.5, 0.53].map((x) => countInkLayers([LINE, CROSSING_ERASER], x, 0.5));

  expect(layerCounts).toEqual([1, 0, 1]);
});

test('an eraser does not affect later ink', () => {
  expect(countInkLayers([CROSSING_ERASER, LINE], 0.5, 0.5)).toBe(1);
});

test('an eraser that retraces its own line erases all of that line', () => {
  const scrub = createStroke('eraser', '0.5 0.5 0.95 0.5 0.05 0.5 0.5 0.5');

  expect(createInkShapes([LINE, scrub], SQUARE_PAGE_SIZE)).toEqual([]);
});

test.each(STAMP_NAMES)('the stamp %s is centered on its point', (stamp) => {
  const { x, y, width, height } = measureStroke({
    ...createStroke('pen', '0.3 0.6'),
    width: 0.05,
    stamp,
  });

  expect([x + width / 2, y + height / 2]).toEqual([expect.closeTo(0.3, 3), expect.closeTo(0.6, 3)]);
});
