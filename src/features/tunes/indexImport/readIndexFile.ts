import { MIB } from '../../../../protocol/units';
import { UserFacingError } from '../../../core/errors';
import type { ExternalFile } from '../../../ports/fileExchange';
import type { FileStore } from '../../../ports/FileStore';
import { runWithTemporaryFile } from '../../../storage/temporaryFiles';
import { parseIndexTable, type IndexRow } from './indexTable';

const MAX_INDEX_SIZE_BYTES = 5 * MIB;

function checkIndexSize(sizeBytes: number): void {
  if (sizeBytes > MAX_INDEX_SIZE_BYTES) throw new UserFacingError('An index can be at most 5 MB.');
}

export async function readIndexFile(fileStore: FileStore, file: ExternalFile): Promise<IndexRow[]> {
  try {
    checkIndexSize(file.sizeBytes ?? 0);
    return await runWithTemporaryFile(fileStore, async (path) => {
      await fileStore.copyFile(file.handle, path);
      const sizeBytes = await fileStore.getFileSize(path);
      if (!sizeBytes) throw new UserFacingError('It is empty.');
      checkIndexSize(sizeBytes);
      return parseIndexTable(await fileStore.readFile(path));
    });
  } finally {
    await file.release?.();
  }
}
