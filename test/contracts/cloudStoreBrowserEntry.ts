import { createXhrTransport } from '../../src/adapters/browser/cloud/xhrTransport';
import { OpfsFileStore } from '../../src/adapters/browser/OpfsFileStore';
import { HttpCloudStore } from '../../src/adapters/common/cloud/HttpCloudStore';
import type { CloudCredentials } from '../../src/ports/CloudStore';
import { runCloudStoreCase } from './cloudStoreContract';

declare global {
  interface Window {
    runCloudStoreCase: (caseName: string, credentials: CloudCredentials) => Promise<unknown>;
  }
}

window.runCloudStoreCase = (caseName, credentials) => {
  const fileStore = new OpfsFileStore();
  const store = new HttpCloudStore(credentials, createXhrTransport(fileStore));
  return runCloudStoreCase(caseName, store, fileStore);
};
