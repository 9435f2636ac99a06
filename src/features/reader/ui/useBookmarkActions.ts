import { useRuntime } from '../../../runtime/RuntimeContext';
import { bookmarkLabelSchema, BOOKMARKS, type Bookmark } from '../../../storage/schemas/bookmark';
import { useDialogs } from '../../../ui/dialogs/DialogController';

export function useBookmarkActions() {
  const { database } = useRuntime();
  const dialogs = useDialogs();

  function editLabel(bookmark: Bookmark): void {
    void dialogs.askForText({
      title: 'Bookmark label',
      label: 'Label',
      initialText: bookmark.label,
      submitLabel: 'Save',
      schema: bookmarkLabelSchema,
      onSubmit: (label) => database.updateRecord(BOOKMARKS, bookmark.id, () => ({ label })),
    });
  }

  function restoreBookmark(bookmark: Bookmark): void {
    dialogs.reportFailure(
      'The bookmark was not restored.',
      database.commitBatch((batch) => batch.putRecord(BOOKMARKS, bookmark)),
    );
  }

  function removeBookmark(bookmark: Bookmark): void {
    const action = { label: 'Undo', onPress: () => restoreBookmark(bookmark) };
    const removal = database.commitBatch((batch) => batch.deleteRecord(BOOKMARKS, bookmark.id));
    dialogs.reportFailure(
      'The bookmark was not removed.',
      removal.then(() => dialogs.showToast({ message: 'Bookmark removed', action })),
    );
  }

  return { editLabel, removeBookmark };
}
