import { Platform } from 'react-native';

/** The limit of the SQLite in Android 8 to 11. The library binds one variable per key. */
const MAX_SQL_VARIABLE_COUNT = 999;

interface Entry {
  key: string;
  value: string | null;
}

/** The native module of @react-native-async-storage/async-storage. */
export class AsyncStorageDouble {
  readonly databases = new Map<string, Map<string, string | null>>();

  getKeys(databaseName: string): Promise<string[]> {
    return this.runQuery(databaseName, 0, (values) => [...values.keys()]);
  }

  getValues(databaseName: string, keys: string[]): Promise<Entry[]> {
    return this.runQuery(databaseName, keys.length, (values) =>
      keys.map((key) => ({ key, value: values.get(key) ?? null })),
    );
  }

  setValues(databaseName: string, entries: Entry[]): Promise<void> {
    return this.runQuery(databaseName, entries.length, (values) => {
      for (const { key, value } of entries) values.set(key, value);
    });
  }

  removeValues(databaseName: string, keys: string[]): Promise<void> {
    return this.runQuery(databaseName, keys.length, (values) => {
      for (const key of keys) values.delete(key);
    });
  }

  private runQuery<Result>(
    databaseName: string,
    variableCount: number,
    query: (values: Map<string, string | null>) => Result,
  ): Promise<Result> {
    if (Platform.OS === 'android' && variableCount > MAX_SQL_VARIABLE_COUNT) {
      return Promise.reject(new Error('too many SQL variables (code 1 SQLITE_ERROR)'));
    }
    const values = this.databases.get(databaseName) ?? new Map<string, string | null>();
    this.databases.set(databaseName, values);
    return Promise.resolve(query(values));
  }
}
