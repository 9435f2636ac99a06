import { countInkLayers, createStroke } from '../test/fixtures/strokes';
import { mergeInk } from './mergeInk';
import type { PageInk, Stroke } from './pageInk';

const SHARED = createStroke('highlighter', '0.1 0.2 0.9 0.2');
const LOCAL = createInk(
  SHARED,
  createStroke('pen', '0.1 0.4 0.9 0.4'),
  createStroke('eraser', '0.3 0.3 0.3 0.9'),
);
const INCOMING = createInk(
  SHARED,
  createStroke('pen', '0.1 0.6 0.9 0.6'),
  createStroke('eraser', '0.7 0.3 0.7 0.9'),
);

function createInk(...strokes: Stroke[]): PageInk {
  return { strokes, notes: [] };
}

test("neither side's eraser removes the other side's ink", () => {
  const { strokes } = mergeInk(LOCAL, INCOMING);

  expect([countInkLayers(strokes, 0.7, 0.4), countInkLayers(strokes, 0.3, 0.6)]).toEqual([1, 1]);
});

test("each side's eraser still removes its own ink", () => {
  const { strokes } = mergeInk(LOCAL, INCOMING);

  expect([countInkLayers(strokes, 0.3, 0.4), countInkLayers(strokes, 0.7, 0.6)]).toEqual([0, 0]);
});

test('a stroke that both sides have appears once', () => {
  expect(countInkLayers(mergeInk(LOCAL, INCOMING).strokes, 0.5, 0.2)).toBe(1);
});

test('merging the same version again changes nothing', () => {
  const merged = mergeInk(LOCAL, INCOMING);

  expect(mergeInk(merged, INCOMING)).toEqual(merged);
});

test('a later version of the same page wins in either direction', () => {
  const later = createInk(SHARED, createStroke('eraser', '0.5 0.1 0.5 0.3'));

  expect(mergeInk(createInk(SHARED), later)).toEqual(later);
  expect(mergeInk(later, createInk(SHARED))).toEqual(later);
});

test("both sides' notes are kept", () => {
  const createNotes = (...texts: string[]): PageInk => ({
    strokes: [],
    notes: texts.map((text) => ({ text, x: 0, y: 0, color: '#000000', fontSize: 0.02 })),
  });

  expect(mergeInk(createNotes('shared', 'local'), createNotes('shared', 'incoming'))).toEqual(
    createNotes('shared', 'local', 'incoming'),
  );
});
