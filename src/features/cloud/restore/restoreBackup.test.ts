import {
  CloudDevice,
  createDirectoryLibrary,
  installFakeClock,
} from '../../../../test/support/CloudDevice';
import { createFakePdf, FakeEngine } from '../../../../test/support/library/FakeEngine';
import { waitUntil } from '../../../../test/support/waitUntil';
import { ANNOTATIONS } from '../../../storage/schemas/annotation';
import { BOOKMARKS } from '../../../storage/schemas/bookmark';
import { DISPLAY_SETTINGS } from '../../../storage/schemas/displaySettings';
import { createDocumentFields, DOCUMENTS } from '../../../storage/schemas/document';
import { GESTURE_SETTINGS } from '../../../storage/schemas/gestureSettings';
import { SET_LIST_ITEMS, SET_LISTS } from '../../../storage/schemas/setList';
import { TUNE_LISTS } from '../../../storage/schemas/tuneList';
import { updateSettings } from '../../../storage/settings';
import { deleteDocument, renameDocument } from '../../library/documentChanges';
import { importFile } from '../../library/import/importFile';
import { createStep } from '../../reader/playingOrder';
import { BACKUP_COLLECTIONS } from '../backup/backupCollections';

const [BLACK, RED, BLUE] = ['#000000', '#ff0000', '#0000ff'];

let tablet: CloudDevice;
let phone: CloudDevice;
let score: Awaited<ReturnType<CloudDevice['addDocument']>>;
let bookmarkId: string;

/** Makes the next change newer than all earlier ones. */
const advanceClock = () => jest.advanceTimersByTime(1);
const createTune = (title: string, page: number) => ({ title, startPage: page, endPage: page });
const listTitles = (device: CloudDevice) => device.getRecords(DOCUMENTS).map(({ title }) => title);

const countRecords = (device: CloudDevice) =>
  BACKUP_COLLECTIONS.map(({ definition }) => device.getRecords(definition).length);

function deleteScore({ storage }: CloudDevice): Promise<void> {
  return deleteDocument(storage, score.id);
}

async function restoreTabletOnPhone() {
  const summary = await phone.restoreBackup(await tablet.createBackup());
  advanceClock();
  return summary;
}

beforeEach(async () => {
  installFakeClock();
  const library = createDirectoryLibrary();
  tablet = await CloudDevice.start(library);
  phone = await CloudDevice.start(library);

  score = await tablet.addDocument('Sonata');
  const { id, createdAt } = score;
  bookmarkId = (await tablet.addBookmark(id, 'Coda')).id;
  await tablet.saveInk(id, [BLACK]);
  await tablet.putRecord(TUNE_LISTS, { id, tunes: [createTune('Rondò 𝄞', 2)] });
  await tablet.putRecord(SET_LISTS, { id: 'set', name: 'Recital', createdAt });
  const range = { position: 0, startPage: 0, endPage: null, title: null };
  await tablet.putRecord(SET_LIST_ITEMS, {
    id: 'item',
    setListId: 'set',
    documentId: id,
    ...range,
  });
  await updateSettings(tablet.storage.database, DISPLAY_SETTINGS, { layout: 'halves' }, id);
  advanceClock();
});

describe('on an empty device', () => {
  it('restores every record and file', async () => {
    await restoreTabletOnPhone();
    await phone.session.catalog.refreshContents();

    for (const { definition } of BACKUP_COLLECTIONS) {
      expect(phone.getRecords(definition)).toEqual(tablet.getRecords(definition));
    }
    expect(await phone.storage.fileStore.hashFile(score.localPath)).toBe(score.sha256);
  });

  it('finishes an interrupted restore at the next launch', async () => {
    const { recordStore } = phone.storage;
    recordStore.beforeWrite = () =>
      listTitles(phone).length > 0 ? Promise.reject(new Error('Killed')) : Promise.resolve();
    await expect(restoreTabletOnPhone()).rejects.toThrow();
    recordStore.beforeWrite = () => Promise.resolve();

    phone = await phone.restart();

    await waitUntil(() => Boolean(phone.getRecords(DOCUMENTS)[0]?.localPath));
    expect(phone.listInkColors()).toEqual([BLACK]);
  });

  it('restores gesture settings without turning on the camera', async () => {
    const changes = { isEnabled: true, holdMs: 500 };
    await updateSettings(tablet.storage.database, GESTURE_SETTINGS, changes);
    await restoreTabletOnPhone();
    expect(phone.getRecords(GESTURE_SETTINGS)).toMatchObject([{ isEnabled: false, holdMs: 500 }]);
  });

  it('writes a large library in transactions that Android accepts', async () => {
    for (let index = 0; index < 1100; index++) await tablet.addBookmark(score.id, '');
    const setMany = jest.spyOn(phone.storage.recordStore, 'setMany');

    await restoreTabletOnPhone();

    const keyCounts = setMany.mock.calls.map(([entries]) => Object.keys(entries).length);
    expect(phone.getRecords(BOOKMARKS)).toHaveLength(1101);
    expect(Math.max(...keyCounts)).toBeLessThan(999);
  });

  it('restores nothing of a backup from a newer version', async () => {
    tablet.storage.recordStore.values.set('setList/set', '{"version":99,"record":{}}');
    await expect(restoreTabletOnPhone()).rejects.toThrow('Update the app');
    expect(phone.storage.recordStore.values.size).toBe(0);
  });

  it('reports a corrupt record, and restores the others', async () => {
    tablet.storage.recordStore.values.set(`bookmark/${bookmarkId}`, '{"vers');
    expect(await restoreTabletOnPhone()).toMatchObject({ corruptCount: 1 });
    expect(phone.listInkColors()).toEqual([BLACK]);
  });

  it('refuses a document ID that is not a plain file name', async () => {
    await tablet.putRecord(DOCUMENTS, { ...score, id: '../viewer/index' });
    await expect(restoreTabletOnPhone()).rejects.toThrow('invalid ID');
  });
});

describe('on a device that imported the same content by itself', () => {
  it('attaches all records to its copy of the file', async () => {
    const { id } = await phone.addDocument('Sonata');
    await restoreTabletOnPhone();

    expect(phone.getRecords(ANNOTATIONS)).toMatchObject([{ id: `${id}/0`, documentId: id }]);
    expect(phone.getRecords(BOOKMARKS)).toMatchObject([{ documentId: id }]);
    expect(phone.getRecords(SET_LIST_ITEMS)).toMatchObject([{ documentId: id }]);
    expect(phone.getRecords(DOCUMENTS)).toMatchObject([{ id }]);
    expect(phone.getRecords(TUNE_LISTS)).toMatchObject([{ id }]);
    expect(phone.getRecords(DISPLAY_SETTINGS)).toMatchObject([{ id }]);
  });

  it('restores the reading position if it has not opened the file', async () => {
    await tablet.putRecord(DOCUMENTS, { ...score, lastPage: 4, lastOpenedAt: score.createdAt });
    advanceClock();
    await phone.addDocument('Sonata');
    await restoreTabletOnPhone();
    expect(phone.getRecords(DOCUMENTS)).toMatchObject([{ lastPage: 4 }]);
  });

  it('keeps the tunes of both', async () => {
    const { id } = await phone.addDocument('Sonata');
    await phone.putRecord(TUNE_LISTS, { id, tunes: [createTune('Allegro', 0)] });
    await restoreTabletOnPhone();
    const tunes = [createTune('Allegro', 0), createTune('Rondò 𝄞', 2)];
    expect(phone.getRecords(TUNE_LISTS)).toMatchObject([{ tunes }]);
  });

  it('keeps the open count when the device has opened the file once', async () => {
    await tablet.putRecord(DOCUMENTS, { ...score, openCount: 40, lastOpenedAt: score.createdAt });
    const copy = await phone.addDocument('Sonata');
    await phone.putRecord(DOCUMENTS, { ...copy, openCount: 1, lastOpenedAt: copy.createdAt });
    await restoreTabletOnPhone();

    expect(phone.getRecords(DOCUMENTS)).toMatchObject([{ openCount: 40 }]);
  });

  it("prefers edited tunes to those that its import took from the file's outline", async () => {
    const outline = [{ title: 'Track 1', depth: 0, pageIndex: 2, anchor: null }];
    const file = createFakePdf('Book.pdf', { outline });
    const importBook = ({ storage }: CloudDevice) =>
      importFile({ ...storage, viewer: new FakeEngine() }, file, { askForPassword: jest.fn() });
    const tunes = [createTune('Solar', 2)];
    await tablet.putRecord(TUNE_LISTS, { id: (await importBook(tablet)).documentId, tunes });
    advanceClock();
    await importBook(phone);
    await restoreTabletOnPhone();

    expect(phone.getRecords(TUNE_LISTS)[0]).toMatchObject({ tunes });
  });

  it('follows the removal of a set item', async () => {
    await phone.addDocument('Sonata');
    await restoreTabletOnPhone();
    await tablet.deleteRecord(SET_LIST_ITEMS, 'item');
    await restoreTabletOnPhone();

    expect(phone.getRecords(SET_LIST_ITEMS)).toEqual([]);
  });

  it('matches webpages by address', async () => {
    const fields = { title: 'Recipe', type: 'web', url: 'https://example.com/' } as const;
    await tablet.putRecord(DOCUMENTS, createDocumentFields(fields));
    await phone.putRecord(
      DOCUMENTS,
      createDocumentFields({ ...fields, url: 'https://www.example.com/' }),
    );
    await restoreTabletOnPhone();
    expect(listTitles(phone)).toEqual(['Recipe', 'Sonata']);
  });
});

describe('on a device that has restored before', () => {
  beforeEach(restoreTabletOnPhone);

  it('takes a newer edit from the backup', async () => {
    await renameDocument(tablet.storage.database, score.id, 'Newer');
    await restoreTabletOnPhone();
    expect(listTitles(phone)).toEqual(['Newer']);
  });

  it('keeps a newer local edit', async () => {
    await renameDocument(tablet.storage.database, score.id, 'Older');
    advanceClock();
    await renameDocument(phone.storage.database, score.id, 'Newer');
    await restoreTabletOnPhone();
    expect(listTitles(phone)).toEqual(['Newer']);
  });

  it('keeps a rename when the other device has only read the document since', async () => {
    await renameDocument(phone.storage.database, score.id, 'Renamed');
    advanceClock();
    await tablet.putRecord(DOCUMENTS, {
      ...score,
      lastPage: 3,
      lastOpenedAt: new Date().toISOString(),
    });
    await restoreTabletOnPhone();
    expect(phone.getRecords(DOCUMENTS)).toMatchObject([{ title: 'Renamed', lastPage: 3 }]);
  });

  it('keeps a playing order when the other device has changed the theme since', async () => {
    const playingOrders = [[0, 1, 0].map(createStep)];
    await updateSettings(phone.storage.database, DISPLAY_SETTINGS, { playingOrders }, score.id);
    advanceClock();
    await updateSettings(tablet.storage.database, DISPLAY_SETTINGS, { theme: 'dark' }, score.id);
    await restoreTabletOnPhone();
    expect(phone.getRecords(DISPLAY_SETTINGS)).toMatchObject([{ playingOrders, theme: 'dark' }]);
  });

  it('keeps both sides of conflicting ink, once', async () => {
    await phone.saveInk(score.id, [BLACK, BLUE]);
    advanceClock();
    await tablet.saveInk(score.id, [BLACK, RED]);

    await restoreTabletOnPhone();

    expect(await restoreTabletOnPhone()).toMatchObject({ changedCount: 0, downloadCount: 0 });
    expect(phone.listInkColors()).toEqual([BLACK, BLUE, RED]);
  });

  it('follows the deletion of a bookmark', async () => {
    await tablet.deleteRecord(BOOKMARKS, bookmarkId);
    await restoreTabletOnPhone();
    expect(phone.getRecords(BOOKMARKS)).toEqual([]);
  });

  it('keeps a document that the other device has deleted, with its records', async () => {
    await deleteScore(tablet);
    expect(await restoreTabletOnPhone()).toMatchObject({ changedCount: 0 });
    expect([listTitles(phone), phone.listInkColors()]).toEqual([['Sonata'], [BLACK]]);
  });

  it('keeps the bookmarks of a document that was deleted and imported again', async () => {
    await deleteScore(tablet);
    await tablet.addDocument('Sonata');
    await restoreTabletOnPhone();

    expect(phone.getRecords(BOOKMARKS)).toHaveLength(1);
  });

  it('keeps a newer local deletion', async () => {
    await deleteScore(phone);
    expect(await restoreTabletOnPhone()).toMatchObject({ changedCount: 0, skippedCount: 1 });
  });

  it('brings back a deleted document with its records and file, if asked to', async () => {
    await deleteScore(phone);
    await phone.restoreBackup(await tablet.createBackup(), true);

    expect(phone.listInkColors()).toEqual([BLACK]);
    expect(phone.getRecords(SET_LIST_ITEMS)).toHaveLength(1);
    expect(await phone.storage.fileStore.hashFile(score.localPath)).toBe(score.sha256);
  });

  it('brings back, with its ink, a document that was used elsewhere after its deletion', async () => {
    await deleteScore(phone);
    advanceClock();
    await tablet.putRecord(DOCUMENTS, { ...score, lastPage: 1 });
    await restoreTabletOnPhone();
    expect(phone.listInkColors()).toEqual([BLACK]);
  });

  it.each([1, 2, 3, 4, 5, 6, 7])(
    'completes a restore that stopped after %i writes',
    async (count) => {
      await deleteScore(phone);
      advanceClock();
      await tablet.putRecord(DOCUMENTS, { ...score, lastPage: 1 });
      let writeCount = 0;
      phone.storage.recordStore.beforeWrite = () =>
        writeCount++ === count ? Promise.reject(new Error('ENOSPC')) : Promise.resolve();
      await expect(restoreTabletOnPhone()).rejects.toThrow('no space left');

      await restoreTabletOnPhone();

      expect(countRecords(phone)).toEqual(countRecords(tablet));
    },
  );

  it('downloads a file that has gone missing', async () => {
    await phone.storage.fileStore.deleteFile(score.localPath);
    await restoreTabletOnPhone();
    expect(await phone.storage.fileStore.hashFile(score.localPath)).toBe(score.sha256);
  });
});

it('does not undo a deletion when an older backup is restored after a newer one', async () => {
  const olderId = await tablet.createBackup();
  await tablet.deleteRecord(BOOKMARKS, bookmarkId);
  await restoreTabletOnPhone();

  await phone.restoreBackup(olderId);

  expect(phone.getRecords(BOOKMARKS)).toEqual([]);
});
