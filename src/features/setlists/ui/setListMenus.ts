import Copy from 'lucide-react-native/icons/copy';
import ListMusic from 'lucide-react-native/icons/list-music';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { SET_LISTS, setListNameSchema, type SetList } from '../../../storage/schemas/setList';
import type { MenuItem } from '../../../ui/dialogs/MenuDialog';
import { sortNewestFirst } from '../../library/documentOrder';
import type { LibraryEntry } from '../../library/libraryEntries';
import type { ActionContext } from '../../library/ui/ActionContext';
import { addItem, createItemContent, getItems, type ItemContent } from '../setListItems';
import { createSetList, deleteSetList, renameSetList } from '../setLists';

const NAME_PROMPT = { label: 'Name', schema: setListNameSchema };

interface NewSetListOptions {
  title?: string;
  initialText?: string;
  items?: readonly ItemContent[];
}

/** Asks for a name and creates the set list. Resolves to `undefined` if the user cancels. */
export async function askToCreateSetList(
  { database, dialogs }: ActionContext,
  { title = 'New set list', initialText, items }: NewSetListOptions = {},
): Promise<SetList | undefined> {
  let setList: SetList | undefined;
  await dialogs.askForText({
    ...NAME_PROMPT,
    title,
    initialText,
    submitLabel: 'Create',
    onSubmit: async (name) => {
      setList = await createSetList(database, name, items);
    },
  });
  return setList;
}

/** The "Add to set list" item of a document's or a tune's menu. */
export function createAddToSetListItem(context: ActionContext, entry: LibraryEntry): MenuItem {
  const { database, dialogs } = context;
  const label = 'Add to set list';
  const content = createItemContent(entry);

  function reportAddition(setList: SetList | undefined) {
    if (setList) dialogs.showToast({ message: `Added to “${setList.name}”.` });
  }

  function addToSetList(setList: SetList) {
    const addition = addItem(database, setList.id, content).then(() => reportAddition(setList));
    dialogs.reportFailure('It was not added to the set list.', addition);
  }

  function addToNewSetList() {
    void askToCreateSetList(context, { items: [content] }).then(reportAddition);
  }

  function showSetListChoice() {
    const choices = sortNewestFirst(database.getCollection(SET_LISTS).getRecords()).map(
      (setList) => ({
        label: setList.name,
        icon: ListMusic,
        onSelect: () => addToSetList(setList),
      }),
    );
    dialogs.showMenu({
      title: label,
      items: [{ label: 'New set list', icon: Plus, onSelect: addToNewSetList }, ...choices],
    });
  }

  return { label, icon: ListPlus, onSelect: showSetListChoice };
}

/** `onDuplicate` receives the ID of the copy. */
export function showSetListMenu(
  context: ActionContext,
  { id, name }: SetList,
  onDuplicate: (setListId: string) => void,
): void {
  const { database, dialogs } = context;

  function askToRename() {
    void dialogs.askForText({
      ...NAME_PROMPT,
      title: 'Rename set list',
      initialText: name,
      submitLabel: 'Rename',
      onSubmit: (newName) => renameSetList(database, id, newName),
    });
  }

  async function askToDuplicate() {
    const copy = await askToCreateSetList(context, {
      title: 'Duplicate set list',
      initialText: `${name} copy`,
      items: getItems(database, id),
    });
    if (copy) onDuplicate(copy.id);
  }

  async function askToDelete() {
    const isConfirmed = await dialogs.askForConfirmation({
      title: `Delete “${name}”?`,
      message: 'Its documents stay in your Library.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed)
      dialogs.reportFailure('The set list was not deleted.', deleteSetList(database, id));
  }

  dialogs.showMenu({
    title: name,
    items: [
      { label: 'Rename', icon: Pencil, onSelect: askToRename },
      { label: 'Duplicate', icon: Copy, onSelect: () => void askToDuplicate() },
      { label: 'Delete', icon: Trash, isDestructive: true, onSelect: () => void askToDelete() },
    ],
  });
}
