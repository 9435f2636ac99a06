import type { FileStore } from '../../src/ports/FileStore';
import { hasRejected, type ContractCase } from './ContractCase';

const PATH = 'documents/a.pdf';
const OTHER_PATH = 'temporary/b.tmp';

function encodeText(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

export async function readText(
  store: FileStore,
  path: string,
  maxByteCount?: number,
): Promise<string> {
  return String.fromCharCode(...(await store.readFile(path, maxByteCount)));
}

/** Each case starts with the text "abc" at `PATH`. */
function defineCase(
  name: string,
  expected: unknown,
  run: (store: FileStore) => Promise<unknown>,
): ContractCase {
  return {
    name,
    expected,
    async run({ services: { fileStore } }) {
      await fileStore.writeFile(PATH, encodeText('abc'));
      return run(fileStore);
    },
  };
}

export const FILE_STORE_CONTRACT: ContractCase[] = [
  defineCase('preserves every byte value of a subarray', [0, 127, 128, 255], async (store) => {
    await store.writeFile(PATH, Uint8Array.of(9, 0, 127, 128, 255, 9).subarray(1, 5));
    return [...(await store.readFile(PATH, 100))];
  }),
  defineCase('replaces a longer file on write', 'x', async (store) => {
    await store.writeFile(PATH, encodeText('x'));
    return readText(store, PATH);
  }),
  defineCase('creates a file on the first append', 'xy', async (store) => {
    await store.appendToFile(OTHER_PATH, encodeText('x'));
    await store.appendToFile(OTHER_PATH, encodeText('y'));
    return readText(store, OTHER_PATH);
  }),
  defineCase('reads at most the requested bytes', ['', 'ab'], (store) =>
    Promise.all([readText(store, PATH, 0), readText(store, PATH, 2)]),
  ),
  defineCase('reads an empty file', '', async (store) => {
    await store.writeFile(PATH, new Uint8Array());
    return readText(store, PATH);
  }),
  defineCase('reports sizes, and null for a missing file', [3, null], (store) =>
    Promise.all([store.getFileSize(PATH), store.getFileSize(OTHER_PATH)]),
  ),
  defineCase('lists a directory, and nothing for a missing one', [[PATH], []], (store) =>
    Promise.all([store.listFiles('documents'), store.listFiles('missing')]),
  ),
  defineCase(
    'hashes with SHA-256',
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    (store) => store.hashFile(PATH),
  ),
  defineCase('deletes a file, also a second time', null, async (store) => {
    await store.deleteFile(PATH);
    await store.deleteFile(PATH);
    return store.getFileSize(PATH);
  }),
  defineCase('moves onto an existing file', ['abc', null], async (store) => {
    await store.writeFile(OTHER_PATH, encodeText('previous'));
    await store.moveFile(PATH, OTHER_PATH);
    return [await readText(store, OTHER_PATH), await store.getFileSize(PATH)];
  }),
  defineCase(
    'keeps the target when the source of a move is missing',
    [true, 'abc'],
    async (store) => [
      await hasRejected(store.moveFile(OTHER_PATH, PATH)),
      await readText(store, PATH),
    ],
  ),
  defineCase('copies onto an existing file', 'abc', async (store) => {
    await store.writeFile(OTHER_PATH, encodeText('previous'));
    await store.copyFile(await store.getFileHandle(PATH), OTHER_PATH);
    return readText(store, OTHER_PATH);
  }),
  defineCase('ends the progress of a copy at 1', 1, async (store) => {
    const fractions: number[] = [];
    await store.copyFile(await store.getFileHandle(PATH), OTHER_PATH, {
      onProgress: (fraction) => fractions.push(fraction),
    });
    return fractions.at(-1);
  }),
  defineCase('rejects a copy that is aborted', true, async (store) => {
    const controller = new AbortController();
    const copy = store.copyFile(await store.getFileHandle(PATH), OTHER_PATH, {
      signal: controller.signal,
    });
    controller.abort();
    return hasRejected(copy);
  }),
  defineCase('rejects every read of a missing file', [true, true, true], (store) =>
    Promise.all(
      [
        store.readFile(OTHER_PATH, 1),
        store.hashFile(OTHER_PATH),
        store.getFileHandle(OTHER_PATH),
      ].map(hasRejected),
    ),
  ),
];
