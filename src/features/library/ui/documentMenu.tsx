import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Music from 'lucide-react-native/icons/music';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { documentTitleSchema, type DocumentRecord } from '../../../storage/schemas/document';
import type { MenuItem } from '../../../ui/dialogs/MenuDialog';
import { createAddToSetListItem } from '../../setlists/ui/setListMenus';
import { deleteDocument, renameDocument } from '../documentChanges';
import { createDocumentEntry } from '../libraryEntries';
import type { ActionContext } from './ActionContext';
import { DeleteDocumentDialog, type DeletionChoice } from './DeleteDocumentDialog';

export async function askToDeleteDocument(
  { database, services, dialogs, cloud }: ActionContext,
  document: DocumentRecord,
): Promise<void> {
  const title = `Delete “${document.title}”?`;
  const choice = await dialogs.showDialog<DeletionChoice>({
    label: title,
    render: (close) => (
      <DeleteDocumentDialog
        title={title}
        hasCloudCopy={cloud.hasCloudCopy(document)}
        onClose={close}
      />
    ),
  });
  if (!choice) return;
  // The cloud copy goes first: if that fails, the document is still there for another attempt.
  const cloudRemoval = choice.removesCloudCopy
    ? cloud.removeCloudCopy(document)
    : Promise.resolve();
  const deletion = cloudRemoval.then(() => deleteDocument({ ...services, database }, document.id));
  dialogs.reportFailure('The document was not deleted.', deletion);
}

function askToRenameDocument({ database, dialogs }: ActionContext, document: DocumentRecord): void {
  void dialogs.askForText({
    title: 'Rename document',
    label: 'Title',
    initialText: document.title,
    submitLabel: 'Rename',
    schema: documentTitleSchema,
    onSubmit: (title) => renameDocument(database, document.id, title),
  });
}

function createCloudItems({ dialogs, cloud }: ActionContext, document: DocumentRecord): MenuItem[] {
  if (cloud.canUpload(document)) {
    const onSelect = () =>
      dialogs.reportFailure('The upload failed.', cloud.uploadDocument(document));
    return [{ label: 'Upload to cloud', icon: CloudUpload, onSelect }];
  }
  if (cloud.canDownload(document)) {
    const onSelect = () =>
      dialogs.reportFailure('The download failed.', cloud.downloadDocument(document));
    return [{ label: 'Download to this device', icon: CloudDownload, onSelect }];
  }
  return [];
}

export function showDocumentMenu(context: ActionContext, document: DocumentRecord): void {
  const showTunes = () => context.navigation.navigate('Tunes', { documentId: document.id });
  context.dialogs.showMenu({
    title: document.title,
    items: [
      createAddToSetListItem(context, createDocumentEntry(document)),
      ...(document.type === 'pdf' ? [{ label: 'Tunes', icon: Music, onSelect: showTunes }] : []),
      { label: 'Rename', icon: Pencil, onSelect: () => askToRenameDocument(context, document) },
      ...createCloudItems(context, document),
      {
        label: 'Delete',
        icon: Trash,
        isDestructive: true,
        onSelect: () => void askToDeleteDocument(context, document),
      },
    ],
  });
}
