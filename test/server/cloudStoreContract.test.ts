import { DirectoryCloudStore } from '../../dev/DirectoryCloudStore';
import { CLOUD_STORE_CONTRACT, runCloudStoreCase } from '../contracts/cloudStoreContract';
import { MemoryFileStore } from '../support/MemoryFileStore';
import { describeBackend } from './support/describeBackend';
import { createPhoneStores } from './support/phoneCloudStore';

// test/browser/cloudStoreContract.spec.ts runs the same cases on the browser's adapter.
const CASES = Object.entries(CLOUD_STORE_CONTRACT);

describe('the directory stand-in', () => {
  it.each(CASES)('%s', async (caseName, { expected }) => {
    const fileStore = new MemoryFileStore();
    const store = new DirectoryCloudStore(fileStore);
    expect(await runCloudStoreCase(caseName, store, fileStore)).toEqual(expected);
  });
});

describeBackend("the phone's CloudStore", (fixture) => {
  describe.each(['ios', 'android'] as const)('on %s', (platform) => {
    it.each(CASES)('%s', async (caseName, { expected }) => {
      const { libraryKey } = await fixture.backend.createLibrary();
      const credentials = { baseUrl: fixture.serverUrl, libraryKey };
      const { store, fileStore } = createPhoneStores(platform, credentials);
      expect(await runCloudStoreCase(caseName, store, fileStore)).toEqual(expected);
    });
  });
});
