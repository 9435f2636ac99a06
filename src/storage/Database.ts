import { createTaskQueue } from '../../protocol/taskQueue';
import { createEmitter } from '../core/emitter';
import { isStorageFullError, STORAGE_FULL_MESSAGE, UserFacingError } from '../core/errors';
import { createStore } from '../core/store';
import type { KeyValueStore } from '../ports/KeyValueStore';
import { ChunkedStore } from './ChunkedStore';
import { Collection, type ReadableCollection } from './Collection';
import {
  getFormatVersion,
  type CollectionDefinition,
  type StoredRecord,
} from './collectionDefinition';
import { decodeEnvelope, type Envelope } from './envelope';
import { WriteBatch, type RecordWrite } from './WriteBatch';

type AnyDefinition = CollectionDefinition<StoredRecord>;

/** A stored value that this version of the app cannot read. It is kept as it is. */
export interface UnreadableRecord {
  key: string;
  reason: 'corrupt' | 'newerFormat';
}

const QUARANTINE_KEY_PREFIX = 'quarantine/';
const NEWER_FORMAT_MESSAGE =
  'This was saved by a newer version of the app. Update the app to change it.';
const WRITE_FAILED_MESSAGE =
  'The device refused to save it. Check that it has free space, then try again.';

function getKey(definition: AnyDefinition, id: string): string {
  return `${definition.name}/${id}`;
}

function getId(definition: AnyDefinition, key: string): string {
  return key.slice(definition.name.length + 1);
}

/** The single reader and writer of the app's records. docs/storage.md describes the format. */
export class Database {
  private readonly collections = new Map<string, Collection<StoredRecord>>();
  private readonly enqueueTask = createTaskQueue();
  private readonly commits = createEmitter<readonly RecordWrite[]>();

  readonly subscribeToCommits = this.commits.subscribe;
  readonly unreadableRecords = createStore<readonly UnreadableRecord[]>([]);

  private constructor(private readonly store: ChunkedStore) {}

  static async open(keyValueStore: KeyValueStore): Promise<Database> {
    return new Database(await ChunkedStore.open(keyValueStore));
  }

  /** Returns the records that `loadCollection` has loaded, and those written since. */
  getCollection<Value extends StoredRecord>(
    definition: CollectionDefinition<Value>,
  ): ReadableCollection<Value> {
    return this.getWritableCollection(definition);
  }

  /** Loads the records whose ID starts with `idPrefix`. Each record is read only once. */
  async loadCollection<Value extends StoredRecord>(
    definition: CollectionDefinition<Value>,
    idPrefix = '',
  ): Promise<ReadableCollection<Value>> {
    await this.loadEntries(definition, this.listIds(definition, idPrefix));
    return this.getCollection(definition);
  }

  /** Lists the stored IDs, including those of tombstones and unreadable records. */
  listIds(definition: AnyDefinition, idPrefix = ''): string[] {
    return this.store.listKeys(getKey(definition, idPrefix)).map((key) => getId(definition, key));
  }

  /**
   * Returns the stored JSON by ID, without parsing or caching it. It runs between commits, because
   * a large value is read in several steps.
   */
  readEnvelopes(definition: AnyDefinition, ids: string[]): Promise<Map<string, string>> {
    return this.enqueueTask(() => this.readValues(definition, ids));
  }

  /**
   * Stores the writes of one action in one transaction. `buildBatch` runs after all earlier commits
   * have finished, so the records that it reads are current. If the write fails, nothing changes.
   */
  commitBatch<Result>(buildBatch: (batch: WriteBatch) => Result): Promise<Result> {
    return this.enqueueTask(async () => {
      const batch = new WriteBatch();
      const result = buildBatch(batch);
      if (batch.writes.length === 0) return result;

      const values = await this.encodeWrites(batch.writes);
      await this.store.writeValues(values).catch((cause: unknown) => {
        const message = isStorageFullError(cause) ? STORAGE_FULL_MESSAGE : WRITE_FAILED_MESSAGE;
        throw new UserFacingError(message, { cause });
      });
      this.applyWrites(batch.writes);
      return result;
    });
  }

  /** Merges `changes` into a loaded record. Does nothing if the record has been deleted. */
  updateRecord<Value extends StoredRecord>(
    definition: CollectionDefinition<Value>,
    id: string,
    getChanges: (record: Value) => Partial<Value>,
  ): Promise<void> {
    return this.commitBatch((batch) => {
      const record = this.getCollection(definition).getRecord(id);
      if (record) batch.putRecord(definition, { ...record, ...getChanges(record) });
    });
  }

  private getWritableCollection<Value extends StoredRecord>(
    definition: CollectionDefinition<Value>,
  ): Collection<Value> {
    const collection = this.collections.get(definition.name) ?? new Collection();
    this.collections.set(definition.name, collection);
    return collection as Collection<Value>;
  }

  private async readValues(definition: AnyDefinition, ids: string[]) {
    const values = await this.store.readValues(ids.map((id) => getKey(definition, id)));
    return new Map([...values].map(([key, json]) => [getId(definition, key), json]));
  }

  private async loadEntries(definition: AnyDefinition, ids: string[]): Promise<void> {
    const collection = this.getWritableCollection(definition);
    const unloadedIds = ids.filter((id) => !collection.getEntry(id));
    if (unloadedIds.length === 0) return;

    const values = await this.readValues(definition, unloadedIds);
    const unreadable: UnreadableRecord[] = [];
    for (const [id, json] of values) {
      // An entry that appeared during the read is newer than the value that was read.
      if (collection.getEntry(id)) continue;
      const entry = decodeEnvelope(definition, json);
      collection.setEntry(id, entry);
      if (entry.status === 'corrupt' || entry.status === 'newerFormat') {
        unreadable.push({ key: getKey(definition, id), reason: entry.status });
      }
    }
    if (unreadable.length > 0) {
      this.unreadableRecords.setState([...this.unreadableRecords.getState(), ...unreadable]);
    }
    collection.notifySubscribers();
  }

  private async encodeWrites(writes: RecordWrite[]): Promise<Map<string, string>> {
    const values = new Map<string, string>();
    for (const { definition, id, entry } of writes) {
      const key = getKey(definition, id);
      if (this.store.hasKey(key)) await this.loadEntries(definition, [id]);

      const storedStatus = this.getCollection(definition).getEntry(id)?.status;
      if (storedStatus === 'newerFormat') throw new UserFacingError(NEWER_FORMAT_MESSAGE);
      if (storedStatus === 'corrupt') {
        const corruptValue = (await this.store.readValues([key])).get(key) ?? '';
        values.set(`${QUARANTINE_KEY_PREFIX}${key}/${Date.now()}`, corruptValue);
      }

      const { status, ...content } = entry;
      const envelope: Envelope = { version: getFormatVersion(definition), ...content };
      values.set(key, JSON.stringify(envelope));
    }
    return values;
  }

  private applyWrites(writes: RecordWrite[]): void {
    const changedCollections = new Set<Collection<StoredRecord>>();
    for (const { definition, id, entry } of writes) {
      const collection = this.getWritableCollection(definition);
      collection.setEntry(id, entry);
      changedCollections.add(collection);
    }
    for (const collection of changedCollections) collection.notifySubscribers();
    this.commits.emit(writes);
  }
}
