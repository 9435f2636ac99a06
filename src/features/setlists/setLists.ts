import { createUuid } from '../../core/uuid';
import type { Database } from '../../storage/Database';
import { SET_LIST_ITEMS, SET_LISTS, type SetList } from '../../storage/schemas/setList';
import { deleteItems, getItems, type ItemContent } from './setListItems';

export function createSetList(
  database: Database,
  name: string,
  items: readonly ItemContent[] = [],
): Promise<SetList> {
  return database.commitBatch((batch) => {
    const setListId = createUuid();
    items.forEach((item, position) => {
      batch.putRecord(SET_LIST_ITEMS, { ...item, id: createUuid(), setListId, position });
    });
    return batch.putRecord(SET_LISTS, { id: setListId, name, createdAt: batch.timestamp });
  });
}

export function renameSetList(database: Database, setListId: string, name: string): Promise<void> {
  return database.updateRecord(SET_LISTS, setListId, () => ({ name }));
}

export function deleteSetList(database: Database, setListId: string): Promise<void> {
  return database.commitBatch((batch) => {
    deleteItems(database, batch, getItems(database, setListId));
    batch.deleteRecord(SET_LISTS, setListId);
  });
}
