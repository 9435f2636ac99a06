import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../../ports/KeyValueStore';
import type { Services } from '../../runtime/Services';

/** Each key is an SQL variable, and SQLite on Android 11 and older allows 999 per statement. */
const MAX_KEYS_PER_QUERY = 900;

function splitKeys(keys: string[]): string[][] {
  return Array.from({ length: Math.ceil(keys.length / MAX_KEYS_PER_QUERY) }, (_, index) =>
    keys.slice(index * MAX_KEYS_PER_QUERY, (index + 1) * MAX_KEYS_PER_QUERY),
  );
}

/** A named store runs `setMany` as one transaction. The package's default export does not. */
function createKeyValueStore(name: string): KeyValueStore {
  const storage = createAsyncStorage(name);
  return {
    getAllKeys: () => storage.getAllKeys(),
    setMany: (entries) => storage.setMany(entries),
    async getMany(keys) {
      const results = await Promise.all(splitKeys(keys).map((batch) => storage.getMany(batch)));
      return Object.fromEntries(results.flatMap((result) => Object.entries(result)));
    },
    async removeMany(keys) {
      for (const batch of splitKeys(keys)) await storage.removeMany(batch);
    },
  };
}

export function createKeyValueStores(): Pick<Services, 'recordStore' | 'cacheStore'> {
  return { recordStore: createKeyValueStore('records'), cacheStore: createKeyValueStore('cache') };
}
