import { z } from 'zod';

export const timestampSchema = z.iso.datetime();

/** The fields that every stored record has. */
export const recordSchema = z.object({ id: z.string().min(1), updatedAt: timestampSchema });
export type StoredRecord = z.infer<typeof recordSchema>;

/** A record before the database has set its `updatedAt`. */
export type RecordFields<Value extends StoredRecord> = Omit<Value, 'updatedAt'> & { id: string };

export interface CollectionDefinition<Value extends StoredRecord> {
  /** The key prefix. Changing it orphans the stored records. */
  name: string;
  schema: z.ZodType<Value>;
  /** The function at index N converts a record from format version N + 1 to N + 2. */
  migrations?: ((record: unknown) => unknown)[];
}

export function getFormatVersion(definition: CollectionDefinition<StoredRecord>): number {
  return (definition.migrations?.length ?? 0) + 1;
}

/** A collection whose records have default values until they are first saved. */
export interface SettingsDefinition<
  Value extends StoredRecord,
> extends CollectionDefinition<Value> {
  defaults: Omit<Value, 'id' | 'updatedAt'>;
}

/** The ID of a record that exists once per device. */
export const SINGLETON_ID = 'default';
