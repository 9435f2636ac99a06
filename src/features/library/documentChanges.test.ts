import {
  launchLibrary,
  LIBRARY_COLLECTIONS,
  populateLibrary,
} from '../../../test/support/library/testLibrary';
import { SET_LIST_PROGRESS } from '../../storage/schemas/setList';
import { deleteDocument } from './documentChanges';

test('deleting a document deletes all of its records, and no others', async () => {
  const library = await launchLibrary();
  const { book, solo, setList } = await populateLibrary(library);

  await deleteDocument(library, book.id);

  const records = LIBRARY_COLLECTIONS.flatMap((definition) =>
    library.database.getCollection(definition).getRecords(),
  );
  expect(records).toMatchObject([solo, setList, { title: 'B', documentId: solo.id }]);
});

test('deleting a document removes its file and its thumbnail at once', async () => {
  const library = await launchLibrary();
  const { book, solo } = await populateLibrary(library);

  await deleteDocument(library, book.id);

  expect([...library.fileStore.files.keys()]).toEqual([solo.localPath]);
  expect([...library.cacheStore.values.keys()]).toEqual([`thumbnail/${solo.id}`]);
});

test('a set that stopped in another document can still be resumed', async () => {
  const library = await launchLibrary();
  const { solo, lastItem } = await populateLibrary(library);

  await deleteDocument(library, solo.id);

  expect(library.database.getCollection(SET_LIST_PROGRESS).getRecords()).toMatchObject([
    { itemId: lastItem.id },
  ]);
});
