import type { ViewEntry } from '../../protocol/viewer/views';
import { PageMap } from './book/PageMap';
import { ViewBounds } from './ViewBounds';

const TEXT_LENGTH = 400;
/** From the middle of section 1 to the middle of section 2. */
const bounds = new ViewBounds(new PageMap([4, 4, 4, 4]), { startPageIndex: 6, endPageIndex: 9 });

test.each<[string, ViewEntry, number[]]>([
  ['the start', { at: 'start' }, [1, 200]],
  ['a page', { at: 'page', pageIndex: 9 }, [2, 100]],
  ['an anchor', { at: 'anchor', anchor: '1:321' }, [1, 321]],
  ['an anchor before the view', { at: 'anchor', anchor: '0:321' }, [1, 200]],
  ['an anchor after the view', { at: 'anchor', anchor: '3:5' }, [2, 199]],
  ['an invalid anchor', { at: 'anchor', anchor: 'chapter' }, [1, 200]],
])('%s is entered at a position in the view', (_description, entry, expectedPosition) => {
  const sectionIndex = bounds.getEntrySectionIndex(entry);

  expect([sectionIndex, bounds.getEntryOffset(entry, sectionIndex, TEXT_LENGTH)]).toEqual(
    expectedPosition,
  );
});

test('the view ends with the text of its end page', () => {
  expect(bounds.getOffsetRange(2, TEXT_LENGTH)).toEqual({ startOffset: 0, endOffset: 200 });
});

test('a screen that starts before the view reports its start page', () => {
  expect(bounds.getPageIndex(1, 150, TEXT_LENGTH)).toBe(6);
});
