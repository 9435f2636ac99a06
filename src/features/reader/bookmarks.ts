import { createUuid } from '../../core/uuid';
import type { Database } from '../../storage/Database';
import { BOOKMARKS, type Bookmark } from '../../storage/schemas/bookmark';
import { getPositionFields, type ReadingPosition } from '../../storage/schemas/readingPosition';

/** A webpage's bookmark counts as the current position within this distance. */
const WEB_BOOKMARK_TOLERANCE_PX = 120;

export function addBookmark(
  database: Database,
  documentId: string,
  position: ReadingPosition,
): Promise<Bookmark> {
  const { page, scrollY, anchor } = getPositionFields(position);
  return database.commitBatch((batch) =>
    batch.putRecord(BOOKMARKS, {
      id: createUuid(),
      documentId,
      page,
      scrollY,
      anchor,
      label: '',
      createdAt: batch.timestamp,
    }),
  );
}

/** Returns a document's bookmarks in reading order. */
export function selectBookmarks(bookmarks: readonly Bookmark[], documentId: string): Bookmark[] {
  return bookmarks
    .filter((bookmark) => bookmark.documentId === documentId)
    .sort(
      (first, second) =>
        (first.page ?? 0) - (second.page ?? 0) || (first.scrollY ?? 0) - (second.scrollY ?? 0),
    );
}

/** `visibleAnchors` are the text anchors that the viewer reports to be on the screen. */
export function isBookmarkAt(
  bookmark: Bookmark,
  position: ReadingPosition,
  visibleAnchors: string[],
): boolean {
  switch (position.kind) {
    case 'page':
      return bookmark.page === position.pageIndex;
    case 'text':
      return bookmark.anchor === position.anchor || visibleAnchors.includes(bookmark.anchor ?? '');
    case 'web':
      return Math.abs((bookmark.scrollY ?? 0) - position.scrollY) <= WEB_BOOKMARK_TOLERANCE_PX;
  }
}
