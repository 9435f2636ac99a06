import { createDenseStrokes } from '../../../test/fixtures/densePage';
import { createStroke } from '../../../test/fixtures/strokes';
import { FakeViewerPage } from '../../../test/support/FakeViewerPage';
import { MemoryKeyValueStore } from '../../../test/support/MemoryKeyValueStore';
import { createStore, type Store } from '../../core/store';
import { Database } from '../../storage/Database';
import { ANNOTATION_DRAFTS, ANNOTATIONS } from '../../storage/schemas/annotation';
import { createDocumentFields, DOCUMENTS } from '../../storage/schemas/document';
import { loadAnnotations } from './annotationRecords';
import type { EditingSession } from './EditingSession';
import { openEditingSession } from './openEditingSession';

const DOCUMENT_ID = 'score';
const STROKE = createStroke('pen', '0.1 0.1 0.2 0.2');
const RESTORED_STROKE = createStroke('pen', '0.5 0.5');
/** A restored record keeps the time of its last edit. */
const BACKUP_TIME = '2020-01-01T00:00:00.000Z';
const MARKED_PAGE = { documentId: DOCUMENT_ID, page: 1, strokes: [STROKE] };

let store: MemoryKeyValueStore;
let database: Database;
let appVisibility: Store<boolean>;
let session: EditingSession;

/** Opens the editor on the second page, as a new run of the app would. */
async function openSession(): Promise<EditingSession> {
  database = await Database.open(store);
  await database.loadCollection(DOCUMENTS);
  const viewer = new FakeViewerPage().client;
  return openEditingSession({ database, viewer }, { documentId: DOCUMENT_ID, pageIndex: 1 });
}

async function restoreOtherVersion(): Promise<void> {
  const restored = { ...session.history.getCurrentPage(), strokes: [RESTORED_STROKE] };
  await database.commitBatch((batch) => batch.putRecord(ANNOTATIONS, restored, BACKUP_TIME));
}

async function readStored(definition: typeof ANNOTATIONS) {
  return loadAnnotations(await Database.open(store), definition, DOCUMENT_ID);
}

beforeEach(async () => {
  jest.useFakeTimers();
  store = new MemoryKeyValueStore();
  const document = createDocumentFields({
    id: DOCUMENT_ID,
    title: 'Score',
    type: 'pdf',
    pageCount: 3,
  });
  await (await Database.open(store)).commitBatch((batch) => batch.putRecord(DOCUMENTS, document));
  appVisibility = createStore(true);
  session = await openSession();
  session.startDrafts(appVisibility, () => undefined);
  session.history.changeInk({ strokes: [STROKE] });
});

afterEach(() => jest.useRealTimers());

test('a draft is written after 10 s, apart from the saved ink', async () => {
  await jest.advanceTimersByTimeAsync(9_999);
  expect(await readStored(ANNOTATION_DRAFTS)).toEqual([]);
  await jest.advanceTimersByTimeAsync(1);

  expect(await readStored(ANNOTATION_DRAFTS)).toMatchObject([MARKED_PAGE]);
  expect(await readStored(ANNOTATIONS)).toEqual([]);
});

test('a draft is written when the app goes to the background', async () => {
  appVisibility.setState(false);
  await jest.advanceTimersByTimeAsync(0);

  expect(await readStored(ANNOTATION_DRAFTS)).toMatchObject([MARKED_PAGE]);
});

test.each(['saveChanges', 'discardChanges'] as const)('%s leaves no draft', async (method) => {
  await jest.advanceTimersByTimeAsync(10_000);
  session.history.changeInk({ strokes: [STROKE, STROKE] });
  await Promise.all([session[method](), jest.advanceTimersByTimeAsync(20_000)]);

  expect(await readStored(ANNOTATION_DRAFTS)).toEqual([]);
});

test('a recovered draft keeps ink that was restored after it', async () => {
  await jest.advanceTimersByTimeAsync(11_000);
  await restoreOtherVersion();

  expect((await openSession()).listChangedPages()).toMatchObject([
    { strokes: [STROKE, RESTORED_STROKE] },
  ]);
});

test('a recovered draft does not bring back the saved ink that it had cleared', async () => {
  await session.saveChanges();
  session = await openSession();
  session.startDrafts(appVisibility, () => undefined);
  session.history.changeInk({ strokes: [] });
  await jest.advanceTimersByTimeAsync(10_000);

  expect((await openSession()).listChangedPages()).toMatchObject([{ strokes: [] }]);
});

test('Save keeps ink that was restored during editing', async () => {
  await restoreOtherVersion();
  await session.saveChanges();

  expect(await readStored(ANNOTATIONS)).toMatchObject([{ strokes: [STROKE, RESTORED_STROKE] }]);
});

test('Save stores every changed page', async () => {
  session.history.selectPage(2);
  session.history.changeInk({ strokes: [STROKE] });
  await session.saveChanges();

  expect(await readStored(ANNOTATIONS)).toMatchObject([MARKED_PAGE, { ...MARKED_PAGE, page: 2 }]);
});

test('undo returns to the page that it changes', () => {
  session.history.selectPage(2);
  session.history.undoChange();

  expect(session.history.getCurrentPage()).toMatchObject({ page: 1, strokes: [] });
});

test('saving a cleared page deletes its record', async () => {
  await session.saveChanges();
  const nextSession = await openSession();
  nextSession.history.changeInk({ strokes: [] });
  await nextSession.saveChanges();

  expect(await readStored(ANNOTATIONS)).toEqual([]);
});

test('drafts continue after a failed Save', async () => {
  store.beforeWrite = jest.fn().mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await expect(session.saveChanges()).rejects.toThrow('no space left');
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await readStored(ANNOTATION_DRAFTS)).toMatchObject([MARKED_PAGE]);
});

test('a page of 2,000 strokes reopens whole, with no stored value over 1 MB', async () => {
  const strokes = createDenseStrokes();
  session.history.changeInk({ strokes });
  await session.saveChanges();

  expect((await openSession()).history.getCurrentPage().strokes).toEqual(strokes);
  const sizesBytes = [...store.values.values()].map((value) => Buffer.byteLength(value));
  expect(Math.max(...sizesBytes)).toBeLessThan(1e6);
});
