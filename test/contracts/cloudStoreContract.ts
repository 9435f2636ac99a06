import type { BackupManifest } from '../../protocol/api/backups';
import { CloudError } from '../../src/core/CloudError';
import { createUuid } from '../../src/core/uuid';
import type { CloudStore } from '../../src/ports/CloudStore';
import type { FileStore } from '../../src/ports/FileStore';

const TARGET_PATH = 'temporary/download.tmp';
const UNKNOWN_ID = 'ffffffff-ffff-4fff-8fff-ffffffffffff';
const UNKNOWN_HASH = 'f'.repeat(64);
const DEVICE_ID = '11111111-1111-4111-8111-111111111111';
const FILE_NAME = '“Étude” 100% 楽譜/1.pdf';
const FILE_SIZE_BYTES = 300_000;

interface Scenario {
  /** Of an empty library. */
  store: CloudStore;
  fileStore: FileStore;
  /** A local file that has not been uploaded. */
  file: { path: string; name: string; sha256: string };
}

/** A case returns what it observed instead of asserting, so that it runs in Jest and in a page. */
interface CloudStoreCase {
  expected: unknown;
  run: (scenario: Scenario) => Promise<unknown>;
}

function getFailureReason(operation: Promise<unknown>): Promise<string> {
  return operation.then(
    () => 'none',
    (error: unknown) => (error instanceof CloudError ? error.reason : String(error)),
  );
}

function createManifest(fields: Partial<BackupManifest>): BackupManifest {
  const label = { deviceId: DEVICE_ID, deviceName: 'Tablet', documentCount: 0, setListCount: 0 };
  return { ...label, recordParts: [], fileHashes: [], ...fields };
}

async function isDownloadIntact({ fileStore, file }: Scenario): Promise<boolean> {
  return (await fileStore.hashFile(TARGET_PATH)) === file.sha256;
}

export const CLOUD_STORE_CONTRACT: Record<string, CloudStoreCase> = {
  'downloads the bytes that were uploaded': {
    expected: true,
    async run(scenario) {
      const { store, file } = scenario;
      await store.download(await store.upload(file), TARGET_PATH);
      return isDownloadIntact(scenario);
    },
  },
  'lists a file with its name, size and hash': {
    expected: [[true, FILE_NAME, FILE_SIZE_BYTES, true]],
    async run({ store, file }) {
      const fileId = await store.upload(file);
      const files = await store.list();
      return files.map(({ id, name, sizeBytes, sha256 }) => {
        return [id === fileId, name, sizeBytes, sha256 === file.sha256];
      });
    },
  },
  'stores the same content once, under one ID': {
    expected: { idCount: 1, usedBytes: FILE_SIZE_BYTES },
    async run({ store, file }) {
      const ids = await Promise.all([store.upload(file), store.upload({ ...file, name: 'b.pdf' })]);
      return { idCount: new Set(ids).size, usedBytes: (await store.getLibrary()).usedBytes };
    },
  },
  'reports progress in both directions': {
    expected: { upload: 1, download: 1 },
    async run({ store, file }) {
      const last = { upload: 0, download: 0 };
      const id = await store.upload(file, { onProgress: (fraction) => (last.upload = fraction) });
      await store.download(id, TARGET_PATH, {
        onProgress: (fraction) => (last.download = fraction),
      });
      return last;
    },
  },
  'rejects an upload that is cancelled': {
    expected: ['cancelled', []],
    async run({ store, file }) {
      const controller = new AbortController();
      const upload = store.upload(file, { signal: controller.signal });
      controller.abort();
      return [await getFailureReason(upload), await store.list()];
    },
  },
  'rejects content that does not have the stated hash': {
    expected: ['checksumMismatch', []],
    async run({ store, file }) {
      const reason = await getFailureReason(store.upload({ ...file, sha256: UNKNOWN_HASH }));
      return [reason, await store.list()];
    },
  },
  'frees the space of a removed file': {
    expected: [[], 0],
    async run({ store, file }) {
      await store.remove(await store.upload(file));
      return [await store.list(), (await store.getLibrary()).usedBytes];
    },
  },
  'reports an unknown file': {
    expected: ['fileNotFound', 'fileNotFound', 'fileNotFound'],
    run: async ({ store }) => [
      await getFailureReason(store.download(UNKNOWN_ID, TARGET_PATH)),
      await getFailureReason(store.downloadBlob(UNKNOWN_HASH, TARGET_PATH)),
      await getFailureReason(store.remove(UNKNOWN_ID)),
    ],
  },
  'reports an unknown backup': {
    expected: ['backupNotFound', 'backupNotFound'],
    run: async ({ store }) => [
      await getFailureReason(store.getBackup(UNKNOWN_ID)),
      await getFailureReason(store.removeBackup(UNKNOWN_ID)),
    ],
  },
  'stores a blob without listing it as a file': {
    expected: [[UNKNOWN_HASH], []],
    async run({ store, file }) {
      await store.uploadBlob(file);
      return [await store.findMissingBlobs([file.sha256, UNKNOWN_HASH]), await store.list()];
    },
  },
  'refuses a backup of content that it lacks': {
    expected: ['blobsMissing', []],
    async run({ store }) {
      const manifest = createManifest({ recordParts: [{ collection: 'a', sha256: UNKNOWN_HASH }] });
      return [await getFailureReason(store.createBackup(manifest)), await store.listBackups()];
    },
  },
  "returns a backup's manifest": {
    expected: createManifest({ documentCount: 3 }),
    run: async ({ store }) =>
      store.getBackup(await store.createBackup(createManifest({ documentCount: 3 }))),
  },
  'stores a repeated backup once': {
    expected: 1,
    async run({ store }) {
      await store.createBackup(createManifest({}));
      await store.createBackup(createManifest({}));
      return (await store.listBackups()).length;
    },
  },
  'keeps a removed file for the backup that pins it': {
    expected: true,
    async run(scenario) {
      const { store, file } = scenario;
      const fileId = await store.upload(file);
      await store.createBackup(createManifest({ fileHashes: [file.sha256] }));
      await store.remove(fileId);
      await store.downloadBlob(file.sha256, TARGET_PATH);
      return isDownloadIntact(scenario);
    },
  },
  'frees content with the last backup that pins it': {
    expected: [0, 1],
    async run({ store, file }) {
      const fileHashes = [file.sha256];
      await store.uploadBlob(file);
      await store.createBackup(createManifest({ fileHashes, documentCount: 1 }));
      await store.createBackup(createManifest({ fileHashes, documentCount: 2 }));
      const missingCounts: number[] = [];
      for (const { id } of await store.listBackups()) {
        await store.removeBackup(id);
        missingCounts.push((await store.findMissingBlobs(fileHashes)).length);
      }
      return missingCounts;
    },
  },
  "expires a device's old backups, and never another device's": {
    expected: { hasExpiredSome: true, newestDocumentCount: 12, oldestDeviceName: 'Lost tablet' },
    async run({ store }) {
      await store.createBackup(
        createManifest({ deviceId: createUuid(), deviceName: 'Lost tablet' }),
      );
      for (let documentCount = 1; documentCount <= 12; documentCount++) {
        await store.createBackup(createManifest({ documentCount }));
      }
      const backups = await store.listBackups();
      return {
        hasExpiredSome: backups.length < 13,
        newestDocumentCount: backups[0]?.documentCount,
        oldestDeviceName: backups.at(-1)?.deviceName,
      };
    },
  },
};

export async function runCloudStoreCase(caseName: string, store: CloudStore, fileStore: FileStore) {
  const path = 'documents/contract.pdf';
  await fileStore.deleteFile(TARGET_PATH);
  await fileStore.writeFile(
    path,
    new Uint8Array(FILE_SIZE_BYTES).map((_, index) => index % 251),
  );
  const file = { path, name: FILE_NAME, sha256: await fileStore.hashFile(path) };
  return CLOUD_STORE_CONTRACT[caseName]?.run({ store, fileStore, file });
}
