import { z } from 'zod';
import {
  getFormatVersion,
  timestampSchema,
  type CollectionDefinition,
  type StoredRecord,
} from './collectionDefinition';

/** The JSON under a record's key: the record, or the tombstone that replaced it. */
export type Envelope = { version: number } & ({ record: unknown } | { deletedAt: string });

const versionedSchema = z.object({
  version: z.int().min(1),
  record: z.unknown().optional(),
  deletedAt: z.unknown().optional(),
});

export type DecodedEnvelope<Value> =
  | { status: 'record'; record: Value }
  | { status: 'tombstone'; deletedAt: string }
  | { status: 'newerFormat' }
  | { status: 'corrupt' };

/** Parses, migrates and validates one stored value. */
export function decodeEnvelope<Value extends StoredRecord>(
  definition: CollectionDefinition<Value>,
  json: string,
): DecodedEnvelope<Value> {
  try {
    const { version, record, deletedAt } = versionedSchema.parse(JSON.parse(json));
    if (version > getFormatVersion(definition)) return { status: 'newerFormat' };
    if (deletedAt !== undefined) {
      return { status: 'tombstone', deletedAt: timestampSchema.parse(deletedAt) };
    }
    const migrations = definition.migrations?.slice(version - 1) ?? [];
    const migratedRecord = migrations.reduce((value, migrate) => migrate(value), record);
    return { status: 'record', record: definition.schema.parse(migratedRecord) };
  } catch {
    return { status: 'corrupt' };
  }
}
