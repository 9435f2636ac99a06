import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { formatCount } from '../../../core/formatting';
import type { DocumentRecord } from '../../../storage/schemas/document';
import type { Tune } from '../../../storage/schemas/tuneList';
import type { ActionContext } from '../../library/ui/ActionContext';
import { createAddToSetListItem } from '../../setlists/ui/setListMenus';
import { changeTunes } from '../tuneLists';
import { askForPageRange } from './PageRangeDialog';

/** Adds a new tune unless `editedTune` is given. */
export function askForTune(
  { database, dialogs }: ActionContext,
  document: DocumentRecord,
  editedTune?: Tune,
): void {
  askForPageRange(dialogs, {
    title: editedTune ? 'Edit tune' : 'New tune',
    pageCount: document.pageCount ?? 1,
    defaultEndPage: 'firstPage',
    initialValue: editedTune,
    onSubmit: (tune) =>
      changeTunes(database, document.id, { removed: editedTune && [editedTune], added: [tune] }),
  });
}

export async function askToRemoveTunes(
  { database, dialogs }: ActionContext,
  documentId: string,
  tunes: readonly Tune[],
): Promise<void> {
  const isConfirmed = await dialogs.askForConfirmation({
    title: `Remove ${formatCount(tunes.length, 'tune')}?`,
    message: 'The pages stay in the document, and your set lists do not change.',
    confirmLabel: 'Remove',
    isDestructive: true,
  });
  if (!isConfirmed) return;
  dialogs.reportFailure(
    'Nothing was removed.',
    changeTunes(database, documentId, { removed: tunes }),
  );
}

export function showTuneMenu(context: ActionContext, document: DocumentRecord, tune: Tune): void {
  context.dialogs.showMenu({
    title: tune.title,
    items: [
      createAddToSetListItem(context, { kind: 'tune', document, tune }),
      {
        label: 'Edit title and pages',
        icon: Pencil,
        onSelect: () => askForTune(context, document, tune),
      },
      {
        label: 'Remove tune',
        icon: Trash,
        isDestructive: true,
        onSelect: () => void askToRemoveTunes(context, document.id, [tune]),
      },
    ],
  });
}
