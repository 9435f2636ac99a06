import { CloudError } from '../../core/CloudError';
import type { FileStore } from '../../ports/FileStore';

export async function checkFileHash(fileStore: FileStore, path: string, expectedSha256: string) {
  if ((await fileStore.hashFile(path)) !== expectedSha256) throw new CloudError('checksumMismatch');
}
