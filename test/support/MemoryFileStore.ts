import { createHash } from 'node:crypto';
import type { FileHandle } from '../../protocol/viewer/documents';
import type { FileStore, ProgressOptions } from '../../src/ports/FileStore';

/** Its file handles are Blobs, as in a browser. */
export class MemoryFileStore implements FileStore {
  readonly files = new Map<string, Blob>();

  copyFile(source: FileHandle, path: string, options: ProgressOptions = {}): Promise<void> {
    if (options.signal?.aborted) return Promise.reject(new Error('The copy was aborted'));
    this.files.set(path, new Blob([source]));
    options.onProgress?.(1);
    return Promise.resolve();
  }

  writeFile(path: string, bytes: Uint8Array): Promise<void> {
    return this.copyFile(new Blob([bytes.slice()]), path);
  }

  appendToFile(path: string, bytes: Uint8Array): Promise<void> {
    return this.copyFile(new Blob([this.files.get(path) ?? '', bytes.slice()]), path);
  }

  async moveFile(sourcePath: string, targetPath: string): Promise<void> {
    this.files.set(targetPath, await this.getFileHandle(sourcePath));
    this.files.delete(sourcePath);
  }

  deleteFile(path: string): Promise<void> {
    this.files.delete(path);
    return Promise.resolve();
  }

  listFiles(directory: string): Promise<string[]> {
    const paths = [...this.files.keys()];
    return Promise.resolve(paths.filter((path) => path.startsWith(`${directory}/`)));
  }

  getFileSize(path: string): Promise<number | null> {
    return Promise.resolve(this.files.get(path)?.size ?? null);
  }

  async readFile(path: string, maxByteCount?: number): Promise<Uint8Array> {
    const file = await this.getFileHandle(path);
    return new Uint8Array(await file.slice(0, maxByteCount).arrayBuffer());
  }

  async hashFile(path: string): Promise<string> {
    const bytes = await this.readFile(path);
    return createHash('sha256').update(bytes).digest('hex');
  }

  getFileHandle(path: string): Promise<Blob> {
    const file = this.files.get(path);
    return file ? Promise.resolve(file) : Promise.reject(new Error(`No file at "${path}"`));
  }
}
