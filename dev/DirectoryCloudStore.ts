import { listPinnedHashes, type BackupManifest, type BackupSummary } from '../protocol/api/backups';
import { type CloudFile } from '../protocol/api/files';
import { createTaskQueue } from '../protocol/taskQueue';
import { MIB } from '../protocol/units';
import type { FileHandle } from '../protocol/viewer/documents';
import { selectExpiredBackupIds } from '../server/storage/retention';
import { CloudError } from '../src/core/CloudError';
import type { CloudStore, LocalContent } from '../src/ports/CloudStore';
import type { FileStore, ProgressOptions } from '../src/ports/FileStore';

const DIRECTORY = 'cloud-stand-in';
const INDEX_PATH = `${DIRECTORY}/index.json`;
const QUOTA_BYTES = 10_240 * MIB;

interface DirectoryIndex {
  lastIdNumber: number;
  sizesByHash: Record<string, number>;
  files: CloudFile[];
  /** Newest first. */
  backups: { id: string; createdAt: string; manifest: BackupManifest }[];
}

function formatFixedUuid(idNumber: number): string {
  return `00000000-0000-4000-8000-${String(idNumber).padStart(12, '0')}`;
}

export const DIRECTORY_LIBRARY_ID = formatFixedUuid(0);

/** Stands in for the backend during development, with a directory in the app's own storage. */
export class DirectoryCloudStore implements CloudStore {
  readonly description =
    'Development stand-in: files go to a folder on this device. This is not a backup.';
  private readonly enqueueTask = createTaskQueue();

  /** Tests pass a `remoteStore`, to share one directory between the storage of several devices. */
  constructor(
    private readonly fileStore: FileStore,
    private readonly remoteStore = fileStore,
  ) {}

  async getLibrary() {
    const sizes = Object.values((await this.readIndex()).sizesByHash);
    const usedBytes = sizes.reduce((sum, size) => sum + size, 0);
    return { id: DIRECTORY_LIBRARY_ID, usedBytes, quotaBytes: QUOTA_BYTES };
  }

  upload({ name, ...content }: LocalContent & { name: string }, options?: ProgressOptions) {
    const { sha256 } = content;
    return this.updateIndex(async (index) => {
      const sizeBytes = await this.storeBlob(index, content, options);
      const { id, createdAt } =
        index.files.find((file) => file.sha256 === sha256) ?? createIdentity(index);
      const otherFiles = index.files.filter((file) => file.id !== id);
      index.files = [{ id, name, sizeBytes, sha256, createdAt }, ...otherFiles];
      return id;
    });
  }

  async download(id: string, targetPath: string, options?: ProgressOptions) {
    await this.downloadBlob(getFile(await this.readIndex(), id).sha256, targetPath, options);
  }

  remove(id: string) {
    return this.updateIndex((index) => {
      const { sha256 } = getFile(index, id);
      index.files = index.files.filter((file) => file.id !== id);
      return this.deleteUnreferencedBlobs(index, [sha256]);
    });
  }

  async list() {
    return (await this.readIndex()).files;
  }

  async findMissingBlobs(hashes: string[]) {
    const { sizesByHash } = await this.readIndex();
    return hashes.filter((hash) => !(hash in sizesByHash));
  }

  async uploadBlob(content: LocalContent, options?: ProgressOptions) {
    await this.updateIndex((index) => this.storeBlob(index, content, options));
  }

  async downloadBlob(sha256: string, targetPath: string, options?: ProgressOptions) {
    if (!(sha256 in (await this.readIndex()).sizesByHash)) throw new CloudError('fileNotFound');
    const source = await this.remoteStore.getFileHandle(`${DIRECTORY}/${sha256}`);
    await copyFile(source, this.fileStore, targetPath, options);
  }

  createBackup(manifest: BackupManifest) {
    return this.updateIndex(async (index) => {
      if (!listPinnedHashes(manifest).every((hash) => hash in index.sizesByHash)) {
        throw new CloudError('blobsMissing');
      }
      const earlierBackups = index.backups.filter(
        (backup) => backup.manifest.deviceId === manifest.deviceId,
      );
      const [latest] = earlierBackups;
      if (latest && JSON.stringify(latest.manifest) === JSON.stringify(manifest)) return latest.id;

      const backup = { ...createIdentity(index), manifest };
      index.backups.unshift(backup);
      const expiredIds = selectExpiredBackupIds(
        [backup, ...earlierBackups].map(({ id, createdAt }) => ({
          id,
          createdAt: new Date(createdAt),
        })),
      );
      for (const id of expiredIds) await this.deleteBackup(index, id);
      return backup.id;
    });
  }

  async listBackups(): Promise<BackupSummary[]> {
    return (await this.readIndex()).backups.map(({ manifest, ...identity }) => {
      const { recordParts, fileHashes, ...label } = manifest;
      return { ...identity, ...label };
    });
  }

  async getBackup(id: string) {
    return getManifest(await this.readIndex(), id);
  }

  removeBackup(id: string) {
    return this.updateIndex((index) => this.deleteBackup(index, id));
  }

  /** Resolves to the blob's size. */
  private async storeBlob(index: DirectoryIndex, content: LocalContent, options?: ProgressOptions) {
    const { path, sha256 } = content;
    if ((await this.fileStore.hashFile(path)) !== sha256) throw new CloudError('checksumMismatch');
    const source = await this.fileStore.getFileHandle(path);
    await copyFile(source, this.remoteStore, `${DIRECTORY}/${sha256}`, options);
    const sizeBytes = (await this.fileStore.getFileSize(path)) ?? 0;
    index.sizesByHash[sha256] = sizeBytes;
    return sizeBytes;
  }

  private deleteBackup(index: DirectoryIndex, id: string) {
    const pinnedHashes = listPinnedHashes(getManifest(index, id));
    index.backups = index.backups.filter((backup) => backup.id !== id);
    return this.deleteUnreferencedBlobs(index, pinnedHashes);
  }

  private async deleteUnreferencedBlobs(index: DirectoryIndex, hashes: string[]) {
    const deletedHashes = new Set(hashes);
    for (const file of index.files) deletedHashes.delete(file.sha256);
    for (const { manifest } of index.backups) {
      for (const hash of listPinnedHashes(manifest)) deletedHashes.delete(hash);
    }
    for (const hash of deletedHashes) await this.remoteStore.deleteFile(`${DIRECTORY}/${hash}`);
    index.sizesByHash = Object.fromEntries(
      Object.entries(index.sizesByHash).filter(([hash]) => !deletedHashes.has(hash)),
    );
  }

  private async loadIndex(): Promise<DirectoryIndex> {
    const sizeBytes = await this.remoteStore.getFileSize(INDEX_PATH);
    if (!sizeBytes) return { lastIdNumber: 0, sizesByHash: {}, files: [], backups: [] };
    const bytes = await this.remoteStore.readFile(INDEX_PATH);
    return JSON.parse(new TextDecoder().decode(bytes)) as DirectoryIndex;
  }

  private readIndex(): Promise<DirectoryIndex> {
    return this.enqueueTask(() => this.loadIndex());
  }

  private updateIndex<Result>(update: (index: DirectoryIndex) => Promise<Result>): Promise<Result> {
    return this.enqueueTask(async () => {
      const index = await this.loadIndex();
      const result = await update(index);
      await this.remoteStore.writeFile(INDEX_PATH, new TextEncoder().encode(JSON.stringify(index)));
      return result;
    });
  }
}

async function copyFile(
  source: FileHandle,
  target: FileStore,
  path: string,
  options?: ProgressOptions,
) {
  try {
    await target.copyFile(source, path, options);
  } catch (error) {
    throw options?.signal?.aborted ? new CloudError('cancelled') : error;
  }
}

function createIdentity(index: DirectoryIndex) {
  index.lastIdNumber += 1;
  return { id: formatFixedUuid(index.lastIdNumber), createdAt: new Date().toISOString() };
}

function getFile(index: DirectoryIndex, id: string): CloudFile {
  const file = index.files.find((candidate) => candidate.id === id);
  if (!file) throw new CloudError('fileNotFound');
  return file;
}

function getManifest(index: DirectoryIndex, id: string): BackupManifest {
  const backup = index.backups.find((candidate) => candidate.id === id);
  if (!backup) throw new CloudError('backupNotFound');
  return backup.manifest;
}
