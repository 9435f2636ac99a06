import type { KeyValueStore } from '../ports/KeyValueStore';

// Android cannot read back a value over about 2 MB. A UTF-16 unit takes at most 3 bytes in UTF-8.
const MAX_CHUNK_LENGTH = 300_000;
const CHUNK_KEY_PREFIX = 'chunk/';
const CHUNK_HEADER_PATTERN = /^chunks:(\d{1,4})$/;

function getChunkKey(key: string, chunkIndex: number): string {
  return `${CHUNK_KEY_PREFIX}${key}/${chunkIndex}`;
}

function splitIntoChunks(value: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < value.length;) {
    let end = start + MAX_CHUNK_LENGTH;
    // Half of a surrogate pair does not survive the conversion to UTF-8.
    if ((value.codePointAt(end - 1) ?? 0) > 0xffff) end -= 1;
    chunks.push(value.slice(start, end));
    start = end;
  }
  return chunks;
}

/** Stores values of any size, by writing large ones under several keys in one transaction. */
export class ChunkedStore {
  private constructor(
    private readonly store: KeyValueStore,
    private readonly keys: Set<string>,
  ) {}

  static async open(store: KeyValueStore): Promise<ChunkedStore> {
    return new ChunkedStore(store, new Set(await store.getAllKeys()));
  }

  hasKey(key: string): boolean {
    return this.keys.has(key);
  }

  listKeys(prefix: string): string[] {
    return [...this.keys].filter((key) => key.startsWith(prefix));
  }

  /** Omits keys that do not exist. */
  async readValues(keys: string[]): Promise<Map<string, string>> {
    const values = new Map<string, string>();
    if (keys.length === 0) return values;
    for (const [key, value] of Object.entries(await this.store.getMany(keys))) {
      if (value === null) continue;
      const header = CHUNK_HEADER_PATTERN.exec(value);
      values.set(key, header ? await this.readChunks(key, Number(header[1])) : value);
    }
    return values;
  }

  async writeValues(values: Map<string, string>): Promise<void> {
    const entries: Record<string, string> = {};
    for (const [key, value] of values) {
      const chunks = value.length > MAX_CHUNK_LENGTH ? splitIntoChunks(value) : [];
      entries[key] = chunks.length > 0 ? `chunks:${chunks.length}` : value;
      // A transaction cannot also remove keys, so the chunks of a longer old value are emptied.
      for (let index = 0; index < chunks.length || this.hasKey(getChunkKey(key, index)); index++) {
        entries[getChunkKey(key, index)] = chunks[index] ?? '';
      }
    }
    await this.store.setMany(entries);
    for (const key of Object.keys(entries)) this.keys.add(key);
  }

  private async readChunks(key: string, chunkCount: number): Promise<string> {
    const chunkKeys = Array.from({ length: chunkCount }, (_, index) => getChunkKey(key, index));
    const chunks = await this.store.getMany(chunkKeys);
    // NUL is invalid anywhere in JSON, so a missing chunk makes the record corrupt, not shorter.
    return chunkKeys.map((chunkKey) => chunks[chunkKey] ?? '\0').join('');
  }
}
