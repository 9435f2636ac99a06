import type { FileHandle } from '../../../protocol/viewer/documents';
import type { ProgressOptions } from '../../../src/ports/FileStore';
import { MemoryFileStore } from '../MemoryFileStore';

export class FaultyFileStore extends MemoryFileStore {
  /** Runs before each write. A test makes it reject to simulate a full disk or a crash. */
  beforeWrite: () => Promise<void> = () => Promise.resolve();

  /** Writes in two steps, so that a failure can leave part of a file. */
  override async copyFile(source: FileHandle, path: string, options?: ProgressOptions) {
    const blob = new Blob([source]);
    for (const part of [blob.slice(0, 1), blob]) {
      await this.beforeWrite();
      await super.copyFile(part, path, options);
    }
  }

  override async moveFile(sourcePath: string, targetPath: string) {
    await this.beforeWrite();
    await super.moveFile(sourcePath, targetPath);
  }

  override async deleteFile(path: string) {
    await this.beforeWrite();
    await super.deleteFile(path);
  }
}
