import type { Page } from '@playwright/test';

// These reach the app's storage from outside: AsyncStorage's IndexedDB, and the private file system.

/** `values` is repeated if it is shorter than `keys`. */
export async function writeStoredValues(
  page: Page,
  databaseName: 'records' | 'cache',
  keys: string[],
  values: string[],
): Promise<void> {
  await page.evaluate(
    async (input) => {
      const request = indexedDB.open(input.databaseName);
      await new Promise((resolve) => (request.onsuccess = resolve));
      const transaction = request.result.transaction('entries', 'readwrite');
      input.keys.forEach((key, index) => {
        transaction.objectStore('entries').put(input.values[index % input.values.length], key);
      });
      await new Promise((resolve) => (transaction.oncomplete = resolve));
    },
    { databaseName, keys, values },
  );
}

export function listStoredFiles(page: Page, directoryName: string): Promise<string[]> {
  return page.evaluate(async (name) => {
    const root = await navigator.storage.getDirectory();
    const directory = await root.getDirectoryHandle(name, { create: true });
    const fileNames: string[] = [];
    for await (const fileName of directory.keys()) fileNames.push(fileName);
    return fileNames;
  }, directoryName);
}
