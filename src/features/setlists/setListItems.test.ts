import { launchLibrary, populateLibrary } from '../../../test/support/library/testLibrary';
import { SET_LIST_PROGRESS } from '../../storage/schemas/setList';
import { deleteDocument } from '../library/documentChanges';
import { addItem, editItem, getItems, moveItem, removeItem } from './setListItems';
import { createSetList, deleteSetList } from './setLists';

async function createSet() {
  const library = await launchLibrary();
  const { database } = library;
  const content = await populateLibrary(library);
  return {
    ...content,
    library,
    database,
    getOrder: (setListId = content.setList.id) =>
      getItems(database, setListId)
        .map(({ title }) => title)
        .join(''),
    canResume: () => database.getCollection(SET_LIST_PROGRESS).getRecords().length > 0,
  };
}

test('moves an item in either direction', async () => {
  const { database, firstItem, lastItem, getOrder } = await createSet();

  await moveItem(database, firstItem, 1);
  expect(getOrder()).toBe('BAC');
  await moveItem(database, lastItem, 0);
  expect(getOrder()).toBe('CBA');
});

test('appends quick additions in the order of the presses, also after a removal', async () => {
  const { database, setList, firstItem, getOrder } = await createSet();
  await removeItem(database, firstItem);

  await Promise.all(
    ['D', 'E'].map((title) => addItem(database, setList.id, { ...firstItem, title })),
  );

  expect(getOrder()).toBe('BCDE');
});

test('inserts an item at an index', async () => {
  const { database, setList, lastItem, getOrder } = await createSet();

  await addItem(database, setList.id, lastItem, 1);

  expect(getOrder()).toBe('ACBC');
});

test('refuses an item whose document has been deleted', async () => {
  const { library, database, setList, book, firstItem } = await createSet();
  await deleteDocument(library, book.id);

  await expect(addItem(database, setList.id, firstItem)).rejects.toThrow('has been deleted');
});

test('a duplicate is independent of its original', async () => {
  const { database, setList, getOrder } = await createSet();
  const copy = await createSetList(database, 'Copy', getItems(database, setList.id));

  await deleteSetList(database, setList.id);

  expect([getOrder(), getOrder(copy.id)]).toEqual(['', 'ABC']);
});

test('Resume survives the removal of another item, but not of its own', async () => {
  const { database, firstItem, lastItem, canResume } = await createSet();

  await removeItem(database, firstItem);
  expect(canResume()).toBe(true);
  await removeItem(database, lastItem);
  expect(canResume()).toBe(false);
});

test('Resume survives a new title, but not new pages', async () => {
  const { database, lastItem, canResume } = await createSet();

  await editItem(database, lastItem, { title: 'Encore', startPage: 0, endPage: null });
  expect(canResume()).toBe(true);
  await editItem(database, lastItem, { title: 'Encore', startPage: 5, endPage: 6 });
  expect(canResume()).toBe(false);
});
