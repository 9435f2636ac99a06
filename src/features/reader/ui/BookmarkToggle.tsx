import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import { useEffect, useMemo, useState } from 'react';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { useRecords } from '../../../runtime/useRecords';
import { BOOKMARKS } from '../../../storage/schemas/bookmark';
import type { ReadingPosition } from '../../../storage/schemas/readingPosition';
import { useDialogs } from '../../../ui/dialogs/DialogController';
import { IconButton } from '../../../ui/IconButton';
import { addBookmark, isBookmarkAt, selectBookmarks } from '../bookmarks';
import { useBookmarkActions } from './useBookmarkActions';

interface BookmarkToggleProps {
  documentId: string;
  position: ReadingPosition;
  /** Given for a webpage that is not in the library yet. It stores it under `documentId`. */
  saveDocument?: () => Promise<unknown>;
}

export function BookmarkToggle({ documentId, position, saveDocument }: BookmarkToggleProps) {
  const { database, viewer } = useRuntime();
  const dialogs = useDialogs();
  const { editLabel, removeBookmark } = useBookmarkActions();
  const allBookmarks = useRecords(BOOKMARKS);
  const bookmarks = useMemo(
    () => selectBookmarks(allBookmarks, documentId),
    [allBookmarks, documentId],
  );
  const [visibleAnchors, setVisibleAnchors] = useState<string[]>([]);

  useEffect(() => {
    if (position.kind !== 'text') return;
    const anchors = bookmarks.flatMap((bookmark) => bookmark.anchor ?? []);
    viewer
      .sendCommand('filterVisibleAnchors', { anchors })
      .then(setVisibleAnchors, () => setVisibleAnchors([]));
  }, [viewer, bookmarks, position]);

  const currentBookmark = bookmarks.find((bookmark) =>
    isBookmarkAt(bookmark, position, visibleAnchors),
  );

  async function bookmarkPosition(): Promise<void> {
    await saveDocument?.();
    const bookmark = await addBookmark(database, documentId, position);
    dialogs.showToast({
      message: 'Bookmarked',
      action: { label: 'Add label', onPress: () => editLabel(bookmark) },
    });
  }

  return (
    <IconButton
      role="switch"
      aria-checked={currentBookmark !== undefined}
      icon={BookmarkIcon}
      label="Bookmark"
      color={currentBookmark ? 'accent' : 'text'}
      isFilled={currentBookmark !== undefined}
      onPress={() =>
        currentBookmark
          ? removeBookmark(currentBookmark)
          : dialogs.reportFailure('The bookmark was not saved.', bookmarkPosition())
      }
    />
  );
}
