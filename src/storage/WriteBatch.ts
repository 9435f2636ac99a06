import type { CollectionDefinition, RecordFields, StoredRecord } from './collectionDefinition';

export interface RecordWrite {
  definition: CollectionDefinition<StoredRecord>;
  id: string;
  entry: { status: 'record'; record: StoredRecord } | { status: 'tombstone'; deletedAt: string };
}

/** Collects the writes of one user action. They are stored together or not at all. */
export class WriteBatch {
  readonly writes: RecordWrite[] = [];
  readonly timestamp = new Date().toISOString();

  /** Validates and writes a record. A write that is not the user's own work passes `updatedAt`. */
  putRecord<Value extends StoredRecord>(
    definition: CollectionDefinition<Value>,
    fields: NoInfer<RecordFields<Value>>,
    updatedAt = this.timestamp,
  ): Value {
    const record = definition.schema.parse({ ...fields, updatedAt });
    this.writes.push({ definition, id: record.id, entry: { status: 'record', record } });
    return record;
  }

  /** Replaces a record with a tombstone. Only a restore passes `deletedAt`. */
  deleteRecord(
    definition: CollectionDefinition<StoredRecord>,
    id: string,
    deletedAt = this.timestamp,
  ): void {
    this.writes.push({ definition, id, entry: { status: 'tombstone', deletedAt } });
  }
}
