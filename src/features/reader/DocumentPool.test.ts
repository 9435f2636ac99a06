import { setImmediate as flushPromises } from 'node:timers/promises';
import { FakeViewerPage } from '../../../test/support/FakeViewerPage';
import { MemoryKeyValueStore } from '../../../test/support/MemoryKeyValueStore';
import { Database } from '../../storage/Database';
import { ANNOTATIONS } from '../../storage/schemas/annotation';
import {
  createDocumentFields,
  DOCUMENTS,
  type DocumentRecord,
} from '../../storage/schemas/document';
import { SET_LIST_ITEMS } from '../../storage/schemas/setList';
import { MIB } from '../../../protocol/units';
import { DocumentPool } from './DocumentPool';
import { preloadLikelyViews } from './preloading';

let database: Database;
let viewer: FakeViewerPage;
let documents: DocumentPool;

beforeEach(async () => {
  database = await Database.open(new MemoryKeyValueStore());
  viewer = new FakeViewerPage();
  documents = new DocumentPool(database, viewer.client, {
    getFileHandle: (path) => Promise.resolve(path),
    getFileSize: () => Promise.resolve(1),
  });
});

function addScore(id: string, fields: Partial<DocumentRecord> = {}): Promise<void> {
  return database.commitBatch((batch) => {
    const score = createDocumentFields({ id, title: id, type: 'pdf', localPath: id, pageCount: 5 });
    batch.putRecord(DOCUMENTS, { ...score, createdAt: createTimestamp(1), ...fields });
  });
}

function createTimestamp(day: number): string {
  return new Date(2026, 0, day).toISOString();
}

describe('between two sessions', () => {
  beforeEach(async () => {
    await addScore('a');
    await documents.openDocument('a');
  });

  test('a document whose position was saved stays open', async () => {
    await database.updateRecord(DOCUMENTS, 'a', () => ({ lastPage: 2 }));
    documents.closeStaleDocuments();
    expect(documents.isOpen('a')).toBe(true);
  });

  test('a document whose ink has changed is closed', async () => {
    await database.commitBatch((batch) => batch.deleteRecord(ANNOTATIONS, 'a/0'));
    documents.closeStaleDocuments();
    expect(documents.isOpen('a')).toBe(false);
  });

  test('a document whose file was removed and downloaded again is closed', async () => {
    await database.updateRecord(DOCUMENTS, 'a', () => ({ localPath: null }));
    await database.updateRecord(DOCUMENTS, 'a', () => ({ localPath: 'a' }));
    documents.closeStaleDocuments();
    expect(documents.isOpen('a')).toBe(false);
  });

  test('a document with a password is closed in the viewer', async () => {
    documents.setPassword('a', 'secret');
    documents.forgetPasswords();
    await flushPromises();
    expect(viewer.openDocumentIds.size).toBe(0);
  });
});

describe('preloading', () => {
  async function preloadViews(setListId?: string, signal = new AbortController().signal) {
    const environment = {
      isLandscape: false,
      isDarkMode: false,
      scrollStepPct: null,
      isRecordingOrder: false,
    };
    await preloadLikelyViews(
      { database, viewer: viewer.client, documents, environment, setListId },
      signal,
    );
    await flushPromises();
    return viewer.preparedViews;
  }

  test('prepares the saved page of each recent score, latest first', async () => {
    await addScore('a', { lastOpenedAt: createTimestamp(2), lastPage: 3 });
    await addScore('b', { lastOpenedAt: createTimestamp(3) });
    await addScore('unread');
    expect(await preloadViews()).toEqual(['b:1', 'a:4']);
  });

  test('puts only the newest of several imports before the recent scores', async () => {
    await addScore('a', { lastOpenedAt: createTimestamp(2) });
    await addScore('b', { createdAt: createTimestamp(3) });
    await addScore('c', { createdAt: createTimestamp(4) });
    expect(await preloadViews()).toEqual(['c:1', 'a:1']);
  });

  test('starts with the first item of the displayed set list', async () => {
    await addScore('a', { lastOpenedAt: createTimestamp(2) });
    const item = { id: 'item', setListId: 'set', documentId: 'a', position: 0, title: null };
    await database.commitBatch((batch) =>
      batch.putRecord(SET_LIST_ITEMS, { ...item, startPage: 2, endPage: null }),
    );
    expect(await preloadViews('set')).toEqual(['a:3', 'a:1']);
  });

  test('skips a score that would exceed the total size', async () => {
    await addScore('a', { lastOpenedAt: createTimestamp(4), sizeBytes: 150 * MIB });
    await addScore('b', { lastOpenedAt: createTimestamp(3), sizeBytes: 150 * MIB });
    await addScore('c', { lastOpenedAt: createTimestamp(2), sizeBytes: MIB });
    expect(await preloadViews()).toEqual(['a:1', 'c:1']);
  });

  test('closes the documents that it does not need', async () => {
    await addScore('a', { lastOpenedAt: createTimestamp(2) });
    await addScore('book', { type: 'epub' });
    await documents.openDocument('book');
    await preloadViews();
    expect([...viewer.openDocumentIds]).toEqual(['a']);
  });

  test('prepares nothing after it has been aborted', async () => {
    await addScore('a');
    expect(await preloadViews(undefined, AbortSignal.abort())).toEqual([]);
  });
});
