import { setImmediate } from 'node:timers/promises';
import { z } from 'zod';
import { MemoryKeyValueStore } from '../../test/support/MemoryKeyValueStore';
import { STORAGE_FULL_MESSAGE } from '../core/errors';
import { recordSchema, type CollectionDefinition } from './collectionDefinition';
import { Database } from './Database';
import { decodeEnvelope } from './envelope';

const noteSchema = recordSchema.extend({ text: z.string().min(1) });
const NOTES: CollectionDefinition<z.infer<typeof noteSchema>> = {
  name: 'note',
  schema: noteSchema,
};
const TIMESTAMP = '2026-01-01T00:00:00.000Z';

let store: MemoryKeyValueStore;

beforeEach(() => {
  store = new MemoryKeyValueStore();
});

function putNote(database: Database, id: string, text: string) {
  return database.commitBatch((batch) => batch.putRecord(NOTES, { id, text }));
}

async function loadNotesAfterRestart() {
  return (await Database.open(store)).loadCollection(NOTES);
}

test('a record survives a restart', async () => {
  const saved = await putNote(await Database.open(store), 'a', 'legato');
  expect((await loadNotesAfterRestart()).getRecords()).toEqual([saved]);
});

test('a deletion leaves a tombstone', async () => {
  const database = await Database.open(store);
  await putNote(database, 'a', 'legato');
  await database.commitBatch((batch) => batch.deleteRecord(NOTES, 'a', TIMESTAMP));

  const notes = await loadNotesAfterRestart();
  expect(notes.getRecords()).toEqual([]);
  expect(notes.getTombstones()).toEqual([{ id: 'a', deletedAt: TIMESTAMP }]);
});

test('one invalid record rejects its whole batch', async () => {
  const database = await Database.open(store);
  const commit = database.commitBatch((batch) => {
    batch.putRecord(NOTES, { id: 'a', text: 'valid' });
    batch.putRecord(NOTES, { id: 'b', text: '' });
  });
  await expect(commit).rejects.toThrow(/text/);
  expect(store.values.size).toBe(0);
});

test('a full disk is reported and leaves the loaded record unchanged', async () => {
  const database = await Database.open(store);
  await putNote(database, 'a', 'before');
  store.beforeWrite = () => Promise.reject(new Error('database or disk is full (code 13)'));

  await expect(putNote(database, 'a', 'after')).rejects.toThrow(STORAGE_FULL_MESSAGE);
  expect(database.getCollection(NOTES).getRecord('a')?.text).toBe('before');
});

test('concurrent updates each see the previous one', async () => {
  const database = await Database.open(store);
  await putNote(database, 'a', 'p');
  const appendLetter = () =>
    database.updateRecord(NOTES, 'a', ({ text }) => ({ text: `${text}p` }));
  await Promise.all([appendLetter(), appendLetter()]);
  expect((await loadNotesAfterRestart()).getRecord('a')?.text).toBe('ppp');
});

test('an older format is migrated on read', async () => {
  store.values.set(
    'note/a',
    JSON.stringify({ version: 1, record: { id: 'a', updatedAt: TIMESTAMP } }),
  );
  const migrations = [(record: unknown) => ({ ...(record as object), text: 'migrated' })];
  const notes = await (await Database.open(store)).loadCollection({ ...NOTES, migrations });
  expect(notes.getRecord('a')?.text).toBe('migrated');
});

describe('a corrupt record', () => {
  const CORRUPT_JSON = '{"version":1,"record":{"id":';

  beforeEach(() => store.values.set('note/a', CORRUPT_JSON));

  test('is reported, and does not hide the others', async () => {
    const database = await Database.open(store);
    const intact = await putNote(database, 'b', 'intact');
    expect((await database.loadCollection(NOTES)).getRecords()).toEqual([intact]);
    expect(database.unreadableRecords.getState()).toEqual([{ key: 'note/a', reason: 'corrupt' }]);
  });

  test('is quarantined when its key is written again', async () => {
    await putNote(await Database.open(store), 'a', 'new');
    expect([...store.values]).toContainEqual([
      expect.stringMatching(/^quarantine\/note\/a\//),
      CORRUPT_JSON,
    ]);
  });
});

test('a record of a newer format is never overwritten', async () => {
  const newerJson = JSON.stringify({ version: 2, record: {} });
  store.values.set('note/a', newerJson);
  await expect(putNote(await Database.open(store), 'a', 'old app')).rejects.toThrow(
    /newer version/,
  );
  expect(store.values.get('note/a')).toBe(newerJson);
});

describe('a large record', () => {
  const LARGE_TEXT = '𝄞♯'.repeat(400_000);

  test('is stored in values under 1 MB', async () => {
    await putNote(await Database.open(store), 'a', LARGE_TEXT);
    const byteCounts = [...store.values.values()].map((value) => Buffer.byteLength(value));
    expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
  });

  test.each(['', 'x', 'xx'])('survives UTF-8 storage with the prefix "%s"', async (prefix) => {
    await putNote(await Database.open(store), 'a', prefix + LARGE_TEXT);
    for (const [key, value] of store.values) store.values.set(key, Buffer.from(value).toString());
    expect((await loadNotesAfterRestart()).getRecord('a')?.text === prefix + LARGE_TEXT).toBe(true);
  });

  test('is corrupt, not shorter, when a chunk is missing', async () => {
    await putNote(await Database.open(store), 'a', LARGE_TEXT);
    store.values.delete('chunk/note/a/1');
    expect((await loadNotesAfterRestart()).getEntry('a')).toEqual({ status: 'corrupt' });
  });

  test('is read whole while a longer version is being saved', async () => {
    const database = await Database.open(store);
    await putNote(database, 'a', LARGE_TEXT);
    const getMany = store.getMany.bind(store);
    jest
      .spyOn(store, 'getMany')
      .mockImplementation(async (keys) => setImmediate(await getMany(keys)));

    const [envelopes] = await Promise.all([
      database.readEnvelopes(NOTES, ['a']),
      putNote(database, 'a', LARGE_TEXT + LARGE_TEXT),
    ]);

    expect(decodeEnvelope(NOTES, envelopes.get('a') ?? '').status).toBe('record');
  });

  test('frees its chunks when it is deleted', async () => {
    const database = await Database.open(store);
    await putNote(database, 'a', LARGE_TEXT);
    await database.commitBatch((batch) => batch.deleteRecord(NOTES, 'a'));
    expect([...store.values.values()].join('').length).toBeLessThan(100);
  });
});
