import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { Keyboard } from 'react-native';
import type { Bookmark } from '../../../storage/schemas/bookmark';
import type { DocumentRecord } from '../../../storage/schemas/document';
import { useBookmarkActions } from '../../reader/ui/useBookmarkActions';
import { showTuneMenu } from '../../tunes/ui/tuneMenu';
import { describeEntry, getEntryPosition, type LibraryEntry } from '../libraryEntries';
import { useActionContext } from './ActionContext';
import { askToDeleteDocument, showDocumentMenu } from './documentMenu';

export function useEntryActions() {
  const context = useActionContext();
  const { editLabel, removeBookmark } = useBookmarkActions();

  function openEntry(entry: LibraryEntry): void {
    Keyboard.dismiss();
    context.navigation.navigate('Reader', {
      documentId: entry.document.id,
      position: getEntryPosition(entry),
    });
  }

  function showBookmarkMenu(title: string, bookmark: Bookmark): void {
    context.dialogs.showMenu({
      title,
      items: [
        { label: 'Edit label', icon: Pencil, onSelect: () => editLabel(bookmark) },
        {
          label: 'Remove bookmark',
          icon: Trash,
          isDestructive: true,
          onSelect: () => removeBookmark(bookmark),
        },
      ],
    });
  }

  function showEntryMenu(entry: LibraryEntry): void {
    if (entry.kind === 'document') showDocumentMenu(context, entry.document);
    else if (entry.kind === 'tune') showTuneMenu(context, entry.document, entry.tune);
    else showBookmarkMenu(describeEntry(entry).title, entry.bookmark);
  }

  function askToDelete(document: DocumentRecord): void {
    void askToDeleteDocument(context, document);
  }

  return { openEntry, showEntryMenu, askToDelete };
}
