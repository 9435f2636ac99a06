import type { KeyValueStore } from '../../src/ports/KeyValueStore';
import type { ContractCase } from './ContractCase';

const BATCH_SIZE = 500;
const LARGE_KEY_COUNT = 2500;

async function writeManyKeys(store: KeyValueStore): Promise<string[]> {
  const keys = Array.from({ length: LARGE_KEY_COUNT }, (_, index) => `key/${index}`);
  for (let start = 0; start < keys.length; start += BATCH_SIZE) {
    await store.setMany(
      Object.fromEntries(keys.slice(start, start + BATCH_SIZE).map((key) => [key, key])),
    );
  }
  return keys;
}

export const KEY_VALUE_STORE_CONTRACT: ContractCase[] = [
  {
    name: 'returns the last value of each key, and null for a missing key',
    async run({ services: { recordStore } }) {
      await recordStore.setMany({ title: 'previous', empty: '' });
      await recordStore.setMany({ title: 'Dvořák 𝄞' });
      return recordStore.getMany(['title', 'empty', 'missing']);
    },
    expected: { title: 'Dvořák 𝄞', empty: '', missing: null },
  },
  {
    name: 'keeps records apart from the cache',
    async run({ services: { recordStore, cacheStore } }) {
      await recordStore.setMany({ record: '1' });
      await cacheStore.setMany({ thumbnail: '2' });
      return [await recordStore.getAllKeys(), await cacheStore.getAllKeys()];
    },
    expected: [['record'], ['thumbnail']],
  },
  {
    name: 'reads the keys of a large library in one call',
    async run({ services: { recordStore } }) {
      const values = await recordStore.getMany(await writeManyKeys(recordStore));
      return Object.entries(values).filter(([key, value]) => key === value).length;
    },
    expected: LARGE_KEY_COUNT,
  },
  {
    name: 'removes the keys of a large library in one call',
    async run({ services: { cacheStore } }) {
      await cacheStore.removeMany((await writeManyKeys(cacheStore)).slice(1));
      return cacheStore.getAllKeys();
    },
    expected: ['key/0'],
  },
];
