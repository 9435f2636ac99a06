import type { BackupManifest, BackupSummary } from '../../protocol/api/backups';
import type { CloudFile, CloudLibrary } from '../../protocol/api/files';
import type { ProgressOptions } from './FileStore';

export interface CloudCredentials {
  /** Without a trailing slash. */
  baseUrl: string;
  libraryKey: string;
}

/** A file in the `FileStore`. The upload fails unless the stored content has this hash. */
export interface LocalContent {
  path: string;
  sha256: string;
}

/**
 * One library in the cloud. A file is what the user lists and removes. A blob is content, addressed
 * by its SHA-256, that exists while a file or a backup refers to it. Cloud failures reject with a
 * `CloudError`. A failed download may leave a partial file at `targetPath`.
 */
export interface CloudStore {
  /** Tells the user where the files go. */
  readonly description: string;
  getLibrary(options?: ProgressOptions): Promise<CloudLibrary>;

  /** Resolves to the file's ID, which is the same for the same content. */
  upload(file: LocalContent & { name: string }, options?: ProgressOptions): Promise<string>;
  download(id: string, targetPath: string, options?: ProgressOptions): Promise<void>;
  remove(id: string): Promise<void>;
  list(): Promise<CloudFile[]>;

  /** Returns those of `hashes` that the library has no blob for. */
  findMissingBlobs(hashes: string[], options?: ProgressOptions): Promise<string[]>;
  uploadBlob(content: LocalContent, options?: ProgressOptions): Promise<void>;
  downloadBlob(sha256: string, targetPath: string, options?: ProgressOptions): Promise<void>;

  /** Pins the manifest's blobs, and resolves to the backup's ID. */
  createBackup(manifest: BackupManifest, options?: ProgressOptions): Promise<string>;
  /** Newest first. */
  listBackups(): Promise<BackupSummary[]>;
  getBackup(id: string, options?: ProgressOptions): Promise<BackupManifest>;
  removeBackup(id: string): Promise<void>;
}

export interface CloudConnection {
  store: CloudStore;
  libraryId: string;
}

/** Keeps one secret apart from the records, so that it is never part of a backup. */
export interface SecretStore {
  readSecret(): Promise<string | null>;
  writeSecret(secret: string): Promise<void>;
  deleteSecret(): Promise<void>;
}

export interface CloudServices {
  createCloudStore: (credentials: CloudCredentials) => CloudStore;
  credentialStore: SecretStore;
  /** Labels this device's backups. */
  deviceName: string;
  /** Where the app was loaded from, which is usually the user's server. */
  suggestedBaseUrl?: string;
  /** Used while the user has not connected to a server. */
  defaultCloudConnection?: CloudConnection;
}
