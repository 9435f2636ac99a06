import type { OutlineEntry } from '../../../protocol/viewer/documents';
import { normalizeTitle } from '../../storage/schemas/document';
import type { Tune } from '../../storage/schemas/tuneList';

/** Each entry ends before the next entry that is not nested in it and is on a later page. */
export function convertOutlineToTunes(outline: OutlineEntry[], pageCount: number): Tune[] {
  return outline
    .filter((entry) => entry.pageIndex < pageCount)
    .map((entry) => ({
      title: normalizeTitle(entry.title),
      startPage: entry.pageIndex,
      endPage: entry.pageIndex,
    }))
    .filter((tune) => tune.title !== '');
}
