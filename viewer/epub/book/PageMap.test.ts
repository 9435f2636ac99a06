import fc from 'fast-check';
import { estimatePageCount, PageMap } from './PageMap';

test('every character belongs to the page whose span holds it', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 500 }),
      fc.integer({ min: 1, max: 1e6 }),
      fc.nat(),
      (pageCount, textLength, seed) => {
        const pages = new PageMap([2, pageCount, 3]);
        const offset = seed % textLength;
        const pageIndex = pages.getPageIndex({ sectionIndex: 1, offset }, textLength);

        expect(pages.getPageStartOffset(pageIndex, 1, textLength)).toBeLessThanOrEqual(offset);
        expect(pages.getPageStartOffset(pageIndex + 1, 1, textLength)).toBeGreaterThan(offset);
      },
    ),
  );
});

test('pages are numbered through all sections', () => {
  const pages = new PageMap([1, 3, 1]);

  expect([0, 1, 3, 4, 99].map((pageIndex) => pages.getSectionIndex(pageIndex))).toEqual([
    0, 1, 1, 2, 2,
  ]);
});

test('a section without text has a page', () => {
  expect(new PageMap([2, 1]).getPageIndex({ sectionIndex: 1, offset: 0 }, 0)).toBe(2);
});

test('prose has the same page count whether or not it is compressed', () => {
  const uncompressedSize = 40_960;

  expect(estimatePageCount({ uncompressedSize, compressedSize: 16_000 })).toBe(20);
  expect(estimatePageCount({ uncompressedSize, compressedSize: uncompressedSize })).toBe(20);
});

test('repetitive markup does not count as text', () => {
  expect(estimatePageCount({ uncompressedSize: 2_000_000, compressedSize: 64_000 })).toBe(100);
});
