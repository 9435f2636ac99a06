import type { DocumentRecord } from '../../storage/schemas/document';
import type { SetListItem } from '../../storage/schemas/setList';
import type { Tune } from '../../storage/schemas/tuneList';
import { describeExtent, joinDetails } from '../library/libraryEntries';
import { formatPageRange } from '../tunes/pageRange';

/** Fills in the title and the end page that an item takes from its document. */
export function resolveItem(item: SetListItem, document: DocumentRecord): Tune {
  return {
    title: item.title ?? document.title,
    startPage: item.startPage,
    endPage: item.endPage ?? (document.pageCount ?? 1) - 1,
  };
}

/** `document` is `undefined` if its record is unreadable. */
export function describeItem(
  item: SetListItem,
  document: DocumentRecord | undefined,
): { title: string; details: string } {
  if (!document) return { title: item.title ?? 'Unknown document', details: 'Not available' };
  const resolved = resolveItem(item, document);
  const isWholeDocument = item.startPage === 0 && item.endPage === null;
  const extent = isWholeDocument ? describeExtent(document) : formatPageRange(resolved);
  return {
    title: resolved.title,
    details: joinDetails(extent, item.title !== null && document.title),
  };
}
