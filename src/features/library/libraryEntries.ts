import { formatCount, formatTimeAgo } from '../../core/formatting';
import type { Bookmark } from '../../storage/schemas/bookmark';
import type { DocumentRecord } from '../../storage/schemas/document';
import {
  createPagePosition,
  parsePositionFields,
  type ReadingPosition,
} from '../../storage/schemas/readingPosition';
import type { Tune } from '../../storage/schemas/tuneList';
import { formatPageRange } from '../tunes/pageRange';

/** Something that the Library lists and opens. */
export type LibraryEntry =
  | { kind: 'document'; document: DocumentRecord }
  | { kind: 'tune'; document: DocumentRecord; tune: Tune }
  | { kind: 'bookmark'; document: DocumentRecord; bookmark: Bookmark };

export function createDocumentEntry(document: DocumentRecord): LibraryEntry {
  return { kind: 'document', document };
}

export function joinDetails(...details: (string | false | null)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** Returns "10 pages", or the site of a webpage. */
export function describeExtent({ pageCount, url }: DocumentRecord): string {
  if (pageCount !== null) return formatCount(pageCount, 'page');
  return /^\w+:\/\/(?:[^/?#]*@)?(?:www\.)?([^/?#]+)/.exec(url ?? '')?.[1] ?? '';
}

function describeLastOpened({ lastOpenedAt }: DocumentRecord): string {
  return lastOpenedAt === null ? 'Not opened yet' : `Opened ${formatTimeAgo(lastOpenedAt)}`;
}

function describeBookmarkPosition({ page }: Bookmark): string {
  return page === null ? 'Saved place' : `Page ${page + 1}`;
}

export function describeEntry(entry: LibraryEntry): { title: string; details: string } {
  const { document } = entry;
  switch (entry.kind) {
    case 'document':
      return {
        title: document.title,
        details: joinDetails(describeExtent(document), describeLastOpened(document)),
      };
    case 'tune':
      return {
        title: entry.tune.title,
        details: joinDetails(formatPageRange(entry.tune), document.title),
      };
    case 'bookmark': {
      const { label } = entry.bookmark;
      const position = describeBookmarkPosition(entry.bookmark);
      return { title: label || position, details: joinDetails(label && position, document.title) };
    }
  }
}

/** Returns `undefined` for a whole document, which opens where it was left. */
export function getEntryPosition(entry: LibraryEntry): ReadingPosition | undefined {
  switch (entry.kind) {
    case 'document':
      return undefined;
    case 'tune':
      return createPagePosition(entry.tune.startPage);
    case 'bookmark':
      return parsePositionFields(entry.bookmark);
  }
}
