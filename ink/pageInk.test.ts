import { createStroke } from '../test/fixtures/strokes';
import { noteTextSchema, pageInkSchema } from './pageInk';

test.each(['[]', '[[0.5]]', '[[0.5, 1.1]]', '[["0", 0]]', '[null]'])(
  'points %s are rejected',
  (json) => {
    const stroke = { ...createStroke('pen', '0 0'), points: JSON.parse(json) as unknown };

    expect(pageInkSchema.safeParse({ strokes: [stroke], notes: [] }).success).toBe(false);
  },
);

test('a note can have 500 characters and no more', () => {
  const results = [500, 501].map((length) => noteTextSchema.safeParse('x'.repeat(length)).success);

  expect(results).toEqual([true, false]);
});
