import { convertOutlineToTunes } from './outlineTunes';

function convertEntries(...entries: [title: string, pageIndex: number, depth?: number][]) {
  const outline = entries.map(([title, pageIndex, depth = 0]) => ({
    title,
    pageIndex,
    depth,
    anchor: null,
  }));
  return convertOutlineToTunes(outline, 10).map(
    (tune) => `${tune.title} ${tune.startPage}-${tune.endPage}`,
  );
}

test('ends a tune before the next one by page, also in an alphabetical outline', () => {
  expect(convertEntries(['A', 6], ['B', 0], ['C', 2])).toEqual(['B 0-1', 'C 2-5', 'A 6-9']);
});

test('keeps tunes that share a page', () => {
  expect(convertEntries(['A', 0], ['B', 0], ['C', 1])).toEqual(['A 0-0', 'B 0-0', 'C 1-9']);
});

test('lets a work span its movements', () => {
  expect(convertEntries(['Sonata', 0], ['Allegro', 0, 1], ['Adagio', 3, 1], ['Rondo', 5])).toEqual([
    'Sonata 0-4',
    'Allegro 0-2',
    'Adagio 3-4',
    'Rondo 5-9',
  ]);
});

test('ignores the page labels of a scanner, blank titles and pages past the end', () => {
  expect(
    convertEntries(['0026_None', 0], ['Page 2', 1], ['3.tif', 2], [' ', 3], ['A', 10]),
  ).toEqual([]);
});
