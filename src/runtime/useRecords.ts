import { useCallback, useSyncExternalStore } from 'react';
import type {
  CollectionDefinition,
  SettingsDefinition,
  StoredRecord,
} from '../storage/collectionDefinition';
import { getSettings, type SettingsValues } from '../storage/settings';
import { useAppNavigation } from './routes';
import { useRuntime } from './RuntimeContext';

// These hooks read collections that are already loaded, at start-up or with `loadCollection`.

/**
 * Updates only while the screen is focused. Each page turn saves a document record, and a covered
 * screen must not sort the whole library in response.
 */
export function useRecords<Value extends StoredRecord>(
  definition: CollectionDefinition<Value>,
): readonly Value[] {
  const collection = useRuntime().database.getCollection(definition);
  const navigation = useAppNavigation();
  // Unlike `useIsFocused`, this does not render the screen again when the Reader covers it.
  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribeFromFocus = navigation.addListener('focus', onChange);
      const unsubscribeFromRecords = collection.subscribe(() => {
        if (navigation.isFocused()) onChange();
      });
      return () => {
        unsubscribeFromFocus();
        unsubscribeFromRecords();
      };
    },
    [navigation, collection],
  );
  return useSyncExternalStore(subscribe, collection.getRecords);
}

export function useRecord<Value extends StoredRecord>(
  definition: CollectionDefinition<Value>,
  id: string,
): Value | undefined {
  const collection = useRuntime().database.getCollection(definition);
  return useSyncExternalStore(collection.subscribe, () => collection.getRecord(id));
}

export function useSettings<Value extends StoredRecord>(
  definition: SettingsDefinition<Value>,
  id?: string,
): SettingsValues<Value> {
  const { database } = useRuntime();
  return useSyncExternalStore(database.getCollection(definition).subscribe, () =>
    getSettings(database, definition, id),
  );
}
