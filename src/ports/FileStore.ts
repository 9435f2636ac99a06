import type { FileHandle } from '../../protocol/viewer/documents';

export interface ProgressOptions {
  signal?: AbortSignal;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/**
 * The app's private files. A path has the form `directory/name` and is relative to the storage
 * root, because the absolute path of an iOS container changes between app versions. Writes create
 * the directory and replace an existing file.
 */
export interface FileStore {
  copyFile(source: FileHandle, path: string, options?: ProgressOptions): Promise<void>;
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  appendToFile(path: string, bytes: Uint8Array): Promise<void>;
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Succeeds if the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Returns the paths of the files in `directory`; empty if the directory does not exist. */
  listFiles(directory: string): Promise<string[]>;
  /** Returns `null` if the file does not exist. */
  getFileSize(path: string): Promise<number | null>;
  /** Returns the whole file, or at most its first `maxByteCount` bytes. */
  readFile(path: string, maxByteCount?: number): Promise<Uint8Array>;
  /** Returns the SHA-256 digest in lowercase hexadecimal. */
  hashFile(path: string): Promise<string>;
  getFileHandle(path: string): Promise<FileHandle>;
}
