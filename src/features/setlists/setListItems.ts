import { UserFacingError } from '../../core/errors';
import { createUuid } from '../../core/uuid';
import type { Database } from '../../storage/Database';
import { DOCUMENTS } from '../../storage/schemas/document';
import {
  selectSetListItems,
  SET_LIST_ITEMS,
  SET_LIST_PROGRESS,
  SET_LISTS,
  type SetListItem,
} from '../../storage/schemas/setList';
import type { WriteBatch } from '../../storage/WriteBatch';
import type { LibraryEntry } from '../library/libraryEntries';

export type ItemContent = Pick<SetListItem, 'documentId' | 'title' | 'startPage' | 'endPage'>;

/** A tune's title and pages are copied, so replacing a book's index does not change a set. */
export function createItemContent(entry: LibraryEntry): ItemContent {
  const range = entry.kind === 'tune' ? entry.tune : { title: null, startPage: 0, endPage: null };
  return { documentId: entry.document.id, ...range };
}

export function hasSameContent(first: ItemContent, second: ItemContent): boolean {
  return (
    first.documentId === second.documentId &&
    first.title === second.title &&
    first.startPage === second.startPage &&
    first.endPage === second.endPage
  );
}

export function getItems(database: Database, setListId: string): SetListItem[] {
  return selectSetListItems(database.getCollection(SET_LIST_ITEMS).getRecords(), setListId);
}

/** Also deletes the progress of a set that would resume at one of the items. */
export function deleteItems(database: Database, batch: WriteBatch, items: SetListItem[]): void {
  for (const item of items) {
    batch.deleteRecord(SET_LIST_ITEMS, item.id);
    deleteProgressAtItem(database, batch, item);
  }
}

function deleteProgressAtItem(database: Database, batch: WriteBatch, item: SetListItem): void {
  const progress = database.getCollection(SET_LIST_PROGRESS).getRecord(item.setListId);
  if (progress?.itemId === item.id) batch.deleteRecord(SET_LIST_PROGRESS, progress.id);
}

/** Runs `buildBatch` with the current items, and updates the set list's `updatedAt` in that batch. */
function changeItems(
  database: Database,
  setListId: string,
  buildBatch: (batch: WriteBatch, items: SetListItem[]) => void,
): Promise<void> {
  return database.commitBatch((batch) => {
    const setList = database.getCollection(SET_LISTS).getRecord(setListId);
    if (!setList) throw new UserFacingError('The set list has been deleted.');
    buildBatch(batch, getItems(database, setListId));
    batch.putRecord(SET_LISTS, setList);
  });
}

/** Writes `item` at `index` among `otherItems`, and the other items whose position changes. */
function insertItem(
  batch: WriteBatch,
  otherItems: SetListItem[],
  item: Omit<SetListItem, 'position' | 'updatedAt'>,
  index: number,
): void {
  batch.putRecord(SET_LIST_ITEMS, { ...item, position: Math.min(index, otherItems.length) });
  otherItems.forEach((otherItem, otherIndex) => {
    const position = otherIndex < index ? otherIndex : otherIndex + 1;
    if (position !== otherItem.position)
      batch.putRecord(SET_LIST_ITEMS, { ...otherItem, position });
  });
}

/** Appends the item unless `index` is given. */
export function addItem(
  database: Database,
  setListId: string,
  content: ItemContent,
  index = Infinity,
): Promise<void> {
  return changeItems(database, setListId, (batch, items) => {
    if (!database.getCollection(DOCUMENTS).getRecord(content.documentId)) {
      throw new UserFacingError('The document has been deleted.');
    }
    insertItem(batch, items, { ...content, id: createUuid(), setListId }, index);
  });
}

export function moveItem(
  database: Database,
  { id, setListId }: SetListItem,
  index: number,
): Promise<void> {
  return changeItems(database, setListId, (batch, items) => {
    const movedItem = items.find((item) => item.id === id);
    const otherItems = items.filter((item) => item !== movedItem);
    if (movedItem) insertItem(batch, otherItems, movedItem, index);
  });
}

export function editItem(
  database: Database,
  { id, setListId }: SetListItem,
  changes: Omit<ItemContent, 'documentId'>,
): Promise<void> {
  return changeItems(database, setListId, (batch, items) => {
    const editedItem = items.find((item) => item.id === id);
    if (!editedItem) return;
    batch.putRecord(SET_LIST_ITEMS, { ...editedItem, ...changes });
    // The saved position may be outside the new range.
    if (changes.startPage !== editedItem.startPage || changes.endPage !== editedItem.endPage) {
      deleteProgressAtItem(database, batch, editedItem);
    }
  });
}

export function removeItem(database: Database, item: SetListItem): Promise<void> {
  return changeItems(database, item.setListId, (batch) => deleteItems(database, batch, [item]));
}
