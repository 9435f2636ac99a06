import type { FileStore } from '../ports/FileStore';
import { createTemporaryPath } from './filePaths';

/** A failure is ignored, since the next sweep removes the file. */
export function discardFile(fileStore: FileStore, path: string): Promise<void> {
  return fileStore.deleteFile(path).catch(() => undefined);
}

export async function runWithTemporaryFile<Result>(
  fileStore: FileStore,
  task: (path: string) => Promise<Result>,
): Promise<Result> {
  const path = createTemporaryPath();
  try {
    return await task(path);
  } finally {
    await discardFile(fileStore, path);
  }
}
