import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';
import type { OutlineEntry } from '../../../../../protocol/viewer/documents';
import { useRuntime } from '../../../../runtime/RuntimeContext';
import { useRecords } from '../../../../runtime/useRecords';
import { BOOKMARKS, type Bookmark } from '../../../../storage/schemas/bookmark';
import { parsePositionFields } from '../../../../storage/schemas/readingPosition';
import { IconButton } from '../../../../ui/IconButton';
import { selectBookmarks } from '../../bookmarks';
import { loadContents } from '../../contents';
import { containsPage } from '../../playingOrder';
import { ReadingSession } from '../../ReadingSession';
import { getPageIndex, type ReadingState } from '../../readingState';
import { useBookmarkActions } from '../useBookmarkActions';
import type { Destination } from './DestinationList';

export function listSetDestinations({ plan, state }: ReadingSession): Destination[] {
  return plan.items.map(({ title }, itemIndex) => ({
    title: `${itemIndex + 1}. ${title}`,
    pageIndex: null,
    itemIndex,
    target: 'start',
    isCurrent: itemIndex === state.getState().itemIndex,
  }));
}

/** Returns the tunes or chapters of the current item, or `null` while they load. */
export function useOutlineDestinations(state: ReadingState): Destination[] | null {
  const { database, viewer } = useRuntime();
  const { item, itemIndex } = state;
  const [entries, setEntries] = useState<OutlineEntry[] | null>(item.type === 'web' ? [] : null);

  useEffect(() => {
    if (item.type === 'web') return;
    loadContents(database, viewer, item.documentId).then(setEntries, () => setEntries([]));
  }, [database, viewer, item]);

  if (!entries) return null;
  const currentPage = getPageIndex(state) ?? -1;
  const currentEntry = entries.filter((entry) => entry.pageIndex <= currentPage).at(-1);
  return entries
    .filter(({ pageIndex }) => containsPage(item, pageIndex))
    .map((entry) => {
      const { title, depth, pageIndex, anchor } = entry;
      const target = parsePositionFields({ page: pageIndex, scrollY: 0, anchor });
      return { title, depth, pageIndex, itemIndex, target, isCurrent: entry === currentEntry };
    });
}

function BookmarkControls({ bookmark, title }: { bookmark: Bookmark; title: string }) {
  const { editLabel, removeBookmark } = useBookmarkActions();
  return (
    <>
      <IconButton
        icon={Pencil}
        color="textMuted"
        label={`Edit label of ${title}`}
        onPress={() => editLabel(bookmark)}
      />
      <IconButton
        icon={Trash}
        color="textMuted"
        label={`Remove ${title}`}
        onPress={() => removeBookmark(bookmark)}
      />
    </>
  );
}

export function useBookmarkDestinations({ item, itemIndex }: ReadingState): Destination[] {
  return selectBookmarks(useRecords(BOOKMARKS), item.documentId)
    .filter(({ page }) => page === null || containsPage(item, page))
    .map((bookmark, index) => {
      const title = bookmark.label || `Bookmark ${index + 1}`;
      return {
        title,
        pageIndex: bookmark.page,
        itemIndex,
        target: parsePositionFields(bookmark),
        controls: <BookmarkControls bookmark={bookmark} title={title} />,
      };
    });
}
