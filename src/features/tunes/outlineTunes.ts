import type { OutlineEntry } from '../../../protocol/viewer/documents';
import { normalizeTitle } from '../../storage/schemas/document';
import type { Tune } from '../../storage/schemas/tuneList';
import { findEndPage } from './pageRange';
import { sortTunes } from './tuneLists';

/** Scanning software labels each page: "0026_None", "scan_0026", "Page 26" or "26.tif". */
const SCANNER_LABEL_PATTERN = /^(\d+_none|(img|image|scan|page)[ _-]?\d+|.*\.(tiff?|jpe?g|png))$/i;

/**
 * Makes a tune of each entry. It ends before the next page on which an entry of the same or a
 * smaller depth starts. Outlines are often alphabetical, so the order of entries is ignored.
 */
export function convertOutlineToTunes(outline: OutlineEntry[], pageCount: number): Tune[] {
  const entries = outline
    .map((entry) => ({ ...entry, title: normalizeTitle(entry.title) }))
    .filter(
      ({ title, pageIndex }) =>
        pageIndex < pageCount && title !== '' && !SCANNER_LABEL_PATTERN.test(title),
    );

  const minDepthByPage = new Map<number, number>();
  const getMinDepth = (pageIndex: number) => minDepthByPage.get(pageIndex) ?? Infinity;
  for (const { pageIndex, depth } of entries) {
    minDepthByPage.set(pageIndex, Math.min(depth, getMinDepth(pageIndex)));
  }

  return sortTunes(
    entries.map(({ title, depth, pageIndex: startPage }) => ({
      title,
      startPage,
      endPage: findEndPage(startPage, pageCount, (pageIndex) => getMinDepth(pageIndex) <= depth),
    })),
  );
}
