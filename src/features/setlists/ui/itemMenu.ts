import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ListX from 'lucide-react-native/icons/list-x';
import Pencil from 'lucide-react-native/icons/pencil';
import { DOCUMENTS, type DocumentRecord } from '../../../storage/schemas/document';
import type { SetListItem } from '../../../storage/schemas/setList';
import type { MenuItem } from '../../../ui/dialogs/MenuDialog';
import type { ActionContext } from '../../library/ui/ActionContext';
import { askForPageRange } from '../../tunes/ui/PageRangeDialog';
import { describeItem, resolveItem } from '../itemDescription';
import { addItem, editItem, getItems, moveItem, removeItem } from '../setListItems';

function askToEditItem(
  { database, dialogs }: ActionContext,
  item: SetListItem,
  document: DocumentRecord,
): void {
  const pageCount = document.pageCount ?? 1;
  askForPageRange(dialogs, {
    title: 'Edit item',
    pageCount,
    defaultEndPage: 'documentEnd',
    initialValue: resolveItem(item, document),
    onSubmit: ({ title, startPage, endPage }) =>
      editItem(database, item, {
        title: title === document.title ? null : title,
        startPage,
        endPage: endPage === pageCount - 1 ? null : endPage,
      }),
  });
}

export function showItemMenu(context: ActionContext, item: SetListItem): void {
  const { database, dialogs } = context;
  const document = database.getCollection(DOCUMENTS).getRecord(item.documentId);
  const { title } = describeItem(item, document);
  const items = getItems(database, item.setListId);
  const index = items.findIndex(({ id }) => id === item.id);

  function moveBy(step: number) {
    dialogs.reportFailure('The item was not moved.', moveItem(database, item, index + step));
  }

  function undoRemoval() {
    dialogs.reportFailure(
      'The item was not put back.',
      addItem(database, item.setListId, item, index),
    );
  }

  function removeWithUndo() {
    const toast = {
      message: `Removed “${title}”.`,
      action: { label: 'Undo', onPress: undoRemoval },
    };
    dialogs.reportFailure(
      'The item was not removed.',
      removeItem(database, item).then(() => dialogs.showToast(toast)),
    );
  }

  const menuItems: MenuItem[] = [];
  if (document && document.type !== 'web') {
    menuItems.push({
      label: 'Edit title and pages',
      icon: Pencil,
      onSelect: () => askToEditItem(context, item, document),
    });
  }
  if (index > 0) menuItems.push({ label: 'Move up', icon: ArrowUp, onSelect: () => moveBy(-1) });
  if (index < items.length - 1) {
    menuItems.push({ label: 'Move down', icon: ArrowDown, onSelect: () => moveBy(1) });
  }
  menuItems.push({
    label: 'Remove from set',
    icon: ListX,
    isDestructive: true,
    onSelect: removeWithUndo,
  });
  dialogs.showMenu({ title, items: menuItems });
}
