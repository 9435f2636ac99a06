export interface KeyValueStore {
  getAllKeys(): Promise<string[]>;
  /** Maps each key to its value, or to `null` if the key does not exist. */
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all entries in one transaction. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}
