import type { KeyValueStore } from '../../src/ports/KeyValueStore';

export class MemoryKeyValueStore implements KeyValueStore {
  readonly values = new Map<string, string>();
  /** Runs before each write. A test makes it reject to simulate a full disk or a crash. */
  beforeWrite: () => Promise<void> = () => Promise.resolve();

  getAllKeys(): Promise<string[]> {
    return Promise.resolve([...this.values.keys()]);
  }

  getMany(keys: string[]): Promise<Record<string, string | null>> {
    return Promise.resolve(
      Object.fromEntries(keys.map((key) => [key, this.values.get(key) ?? null])),
    );
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    await this.beforeWrite();
    for (const [key, value] of Object.entries(entries)) this.values.set(key, value);
  }

  async removeMany(keys: string[]): Promise<void> {
    await this.beforeWrite();
    for (const key of keys) this.values.delete(key);
  }
}
