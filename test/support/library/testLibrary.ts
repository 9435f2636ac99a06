import { ImportQueue } from '../../../src/features/library/import/ImportQueue';
import { addBookmark } from '../../../src/features/reader/bookmarks';
import { getItems } from '../../../src/features/setlists/setListItems';
import { createSetList } from '../../../src/features/setlists/setLists';
import type { ExternalFile } from '../../../src/ports/fileExchange';
import type { CollectionDefinition, StoredRecord } from '../../../src/storage/collectionDefinition';
import { Database } from '../../../src/storage/Database';
import { ANNOTATION_DRAFTS, ANNOTATIONS } from '../../../src/storage/schemas/annotation';
import { BOOKMARKS } from '../../../src/storage/schemas/bookmark';
import { DISPLAY_SETTINGS } from '../../../src/storage/schemas/displaySettings';
import { DOCUMENTS } from '../../../src/storage/schemas/document';
import { createPagePosition } from '../../../src/storage/schemas/readingPosition';
import { SET_LIST_ITEMS, SET_LIST_PROGRESS, SET_LISTS } from '../../../src/storage/schemas/setList';
import { TUNE_LISTS } from '../../../src/storage/schemas/tuneList';
import { MemoryKeyValueStore } from '../MemoryKeyValueStore';
import { createFakePdf, FakeEngine } from './FakeEngine';
import { FaultyFileStore } from './FaultyFileStore';

export const LIBRARY_COLLECTIONS: CollectionDefinition<StoredRecord>[] = [
  DOCUMENTS,
  BOOKMARKS,
  SET_LISTS,
  SET_LIST_ITEMS,
  SET_LIST_PROGRESS,
  TUNE_LISTS,
  DISPLAY_SETTINGS,
  ANNOTATIONS,
  ANNOTATION_DRAFTS,
];

function createStores() {
  return {
    recordStore: new MemoryKeyValueStore(),
    cacheStore: new MemoryKeyValueStore(),
    fileStore: new FaultyFileStore(),
  };
}

/** Opens the storage and sweeps it, as a launch does. Passing earlier `stores` is a restart. */
export async function launchLibrary(stores = createStores()) {
  const database = await Database.open(stores.recordStore);
  for (const definition of LIBRARY_COLLECTIONS) await database.loadCollection(definition);
  const dependencies = { ...stores, database, viewer: new FakeEngine() };
  /** What the user enters in the password prompt before cancelling it. */
  const typedPasswords: string[] = [];
  const importQueue = new ImportQueue(dependencies, async (_fileName, tryPassword) => {
    for (const password of typedPasswords) if (await tryPassword(password)) return;
  });
  await importQueue.enqueueSweep(Infinity);

  async function importDocument(file: ExternalFile) {
    const [result] = await importQueue.importFiles([file]);
    const document =
      result?.status === 'imported' &&
      database.getCollection(DOCUMENTS).getRecord(result.documentId);
    if (!document) throw new Error(`Expected an import, received ${JSON.stringify(result)}`);
    return document;
  }

  const getDocuments = database.getCollection(DOCUMENTS).getRecords;
  return { ...dependencies, stores, importQueue, typedPasswords, importDocument, getDocuments };
}

export type TestLibrary = Awaited<ReturnType<typeof launchLibrary>>;

/**
 * Adds a `book` that has a record in every collection, a plain `solo`, and a set list with the items
 * "A" (book), "B" (solo) and "C" (book), interrupted at "C".
 */
export async function populateLibrary({ database, importDocument }: TestLibrary) {
  const outline = [{ title: 'Reel', depth: 0, pageIndex: 2, anchor: null }];
  const book = await importDocument(createFakePdf('Book.pdf', { outline }));
  const solo = await importDocument(createFakePdf('Solo.pdf'));
  const contents = Object.entries({ A: book, B: solo, C: book }).map(([title, { id }]) => ({
    documentId: id,
    title,
    startPage: 0,
    endPage: null,
  }));
  const setList = await createSetList(database, 'Gig', contents);
  const [firstItem, , lastItem] = getItems(database, setList.id);
  if (!firstItem || !lastItem) throw new Error('Expected 3 set list items');

  const position = createPagePosition(1);
  await addBookmark(database, book.id, position);
  await database.commitBatch((batch) => {
    batch.putRecord(SET_LIST_PROGRESS, { id: setList.id, itemId: lastItem.id, position });
    batch.putRecord(DISPLAY_SETTINGS, { ...DISPLAY_SETTINGS.defaults, id: book.id });
    const annotation = {
      id: `${book.id}/1`,
      documentId: book.id,
      page: 1,
      strokes: [],
      notes: [],
    };
    batch.putRecord(ANNOTATIONS, annotation);
    batch.putRecord(ANNOTATION_DRAFTS, annotation);
  });
  return { book, solo, setList, firstItem, lastItem };
}
