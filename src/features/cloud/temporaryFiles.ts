import { CloudError } from '../../core/CloudError';
import type { FileStore } from '../../ports/FileStore';
import { createTemporaryPath } from '../../storage/filePaths';
import { discardFile } from '../library/sweepStorage';

export async function runWithTemporaryFile<Result>(
  fileStore: FileStore,
  work: (path: string) => Promise<Result>,
): Promise<Result> {
  const path = createTemporaryPath();
  try {
    return await work(path);
  } finally {
    await discardFile(fileStore, path);
  }
}

export async function checkFileHash(fileStore: FileStore, path: string, expectedSha256: string) {
  if ((await fileStore.hashFile(path)) !== expectedSha256) throw new CloudError('checksumMismatch');
}
