import { createEmitter } from '../core/emitter';
import type { StoredRecord } from './collectionDefinition';
import type { DecodedEnvelope } from './envelope';

/** The loaded records of one type. Only the `Database` changes it, after a successful write. */
export class Collection<Value extends StoredRecord> {
  private readonly entries = new Map<string, DecodedEnvelope<Value>>();
  private readonly changes = createEmitter();
  private cachedRecords: readonly Value[] | null = null;

  readonly subscribe = this.changes.subscribe;
  readonly notifySubscribers = this.changes.emit;

  getRecord(id: string): Value | undefined {
    const entry = this.entries.get(id);
    return entry?.status === 'record' ? entry.record : undefined;
  }

  /** Returns the same array until a record changes. */
  readonly getRecords = (): readonly Value[] => {
    this.cachedRecords ??= [...this.entries.values()]
      .filter((entry) => entry.status === 'record')
      .map((entry) => entry.record);
    return this.cachedRecords;
  };

  getTombstones(): { id: string; deletedAt: string }[] {
    return [...this.entries].flatMap(([id, entry]) =>
      entry.status === 'tombstone' ? [{ id, deletedAt: entry.deletedAt }] : [],
    );
  }

  /** Returns `undefined` if the ID was never stored or is not loaded. */
  getEntry(id: string): DecodedEnvelope<Value> | undefined {
    return this.entries.get(id);
  }

  setEntry(id: string, entry: DecodedEnvelope<Value>): void {
    this.entries.set(id, entry);
    this.cachedRecords = null;
  }
}

export type ReadableCollection<Value extends StoredRecord> = Pick<
  Collection<Value>,
  'subscribe' | 'getRecord' | 'getRecords' | 'getTombstones' | 'getEntry'
>;
