import fc from 'fast-check';
import { convertOffset } from './offsetMap';

const PAIRS = [
  { article: 200, page: 1000 },
  { article: 600, page: 1100 },
];

test('an offset inside a paragraph keeps its share of that paragraph', () => {
  expect(convertOffset(PAIRS, 'article', 300)).toBe(1025);
});

test('the top of the page is the top of the article', () => {
  expect(convertOffset(PAIRS, 'page', 0)).toBe(0);
});

test('a round trip returns the same offset, however the page orders its blocks', () => {
  const offsets = fc.integer({ min: 0, max: 100_000 });
  const pairLists = fc.array(fc.record({ article: offsets, page: offsets }));
  fc.assert(
    fc.property(pairLists, offsets, (pairs, offset) => {
      const pageOffset = convertOffset(pairs, 'article', offset);
      expect(convertOffset(pairs, 'page', pageOffset)).toBeCloseTo(offset);
    }),
  );
});
