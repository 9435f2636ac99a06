import {
  SINGLETON_ID,
  type RecordFields,
  type SettingsDefinition,
  type StoredRecord,
} from './collectionDefinition';
import type { Database } from './Database';

export type SettingsValues<Value extends StoredRecord> = SettingsDefinition<Value>['defaults'];

/** Returns the saved settings, or the defaults. The collection must be loaded. */
export function getSettings<Value extends StoredRecord>(
  database: Database,
  definition: SettingsDefinition<Value>,
  id = SINGLETON_ID,
): SettingsValues<Value> {
  return database.getCollection(definition).getRecord(id) ?? definition.defaults;
}

export function updateSettings<Value extends StoredRecord>(
  database: Database,
  definition: SettingsDefinition<Value>,
  changes: Partial<SettingsValues<Value>>,
  id = SINGLETON_ID,
): Promise<void> {
  return database.commitBatch((batch) => {
    const fields = { ...getSettings(database, definition, id), ...changes, id };
    batch.putRecord(definition, fields as RecordFields<Value>);
  });
}
