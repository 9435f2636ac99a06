import { CloudError } from '../../../core/CloudError';
import type { FileStore } from '../../../ports/FileStore';
import { runWithTemporaryFile } from '../../../storage/temporaryFiles';

/** Runs `download` on a temporary path, and then `consumeFile` if the content has `sha256`. */
export function downloadVerifiedFile<Result>(
  fileStore: FileStore,
  sha256: string,
  download: (path: string) => Promise<void>,
  consumeFile: (path: string) => Promise<Result>,
): Promise<Result> {
  return runWithTemporaryFile(fileStore, async (path) => {
    await download(path);
    if ((await fileStore.hashFile(path)) !== sha256) throw new CloudError('checksumMismatch');
    return consumeFile(path);
  });
}
