import type { FileType } from '../../../../protocol/viewer/documents';
import { UserFacingError } from '../../../core/errors';
import { createUuid } from '../../../core/uuid';
import type { ExternalFile } from '../../../ports/fileExchange';
import type { FileStore } from '../../../ports/FileStore';
import { createTemporaryPath, getDocumentPath } from '../../../storage/filePaths';
import {
  createDocumentFields,
  DOCUMENTS,
  normalizeTitle,
  type DocumentRecord,
} from '../../../storage/schemas/document';
import { TUNE_LISTS } from '../../../storage/schemas/tuneList';
import { convertOutlineToTunes } from '../../tunes/outlineTunes';
import { inspectFile } from '../inspectFile';
import type { LibraryDependencies } from '../LibraryDependencies';
import { renderThumbnail } from '../ThumbnailCache';
import { detectFileType, FILE_HEADER_LENGTH } from './fileFormat';
import {
  EMPTY_FILE_MESSAGE,
  OVERSIZED_FILE_MESSAGE,
  UNSUPPORTED_FORMAT_MESSAGE,
} from './importErrors';

export const MAX_FILE_SIZE_BYTES = 200 * 1024 * 1024;

export async function importFile(
  dependencies: LibraryDependencies,
  file: ExternalFile,
): Promise<DocumentRecord> {
  const { fileStore, database, viewer } = dependencies;
  const path = createTemporaryPath();
  checkFileSize(file.sizeBytes);
  try {
    await fileStore.copyFile(file.handle, path);
    const { type, sizeBytes, sha256 } = await identifyFile(fileStore, path);
    const content = await inspectFile(
      dependencies,
      { path, type, password: null },
      async (documentId, summary) => ({
        ...summary,
        thumbnail: await renderThumbnail(viewer, documentId),
        outline: type === 'pdf' ? await viewer.sendCommand('getOutline', { documentId }) : [],
      }),
    );
    const id = createUuid();
    const localPath = getDocumentPath(id, type);
    await fileStore.moveFile(path, localPath);
    const title =
      normalizeTitle(content.title ?? '') ||
      normalizeTitle(file.name.replace(/\.(pdf|epub)$/i, '')) ||
      'Untitled';
    const { pageCount } = content;
    const tunes = convertOutlineToTunes(content.outline, pageCount);
    return await database.commitBatch((batch) => {
      if (tunes.length > 0) batch.putRecord(TUNE_LISTS, { id, tunes });
      return batch.putRecord(
        DOCUMENTS,
        createDocumentFields({ id, title, type, localPath, sha256, sizeBytes, pageCount }),
      );
    });
  } finally {
    await fileStore.deleteFile(path);
  }
}

function checkFileSize(sizeBytes: number | null): void {
  if (sizeBytes === 0) throw new UserFacingError(EMPTY_FILE_MESSAGE);
  if ((sizeBytes ?? 0) > MAX_FILE_SIZE_BYTES) throw new UserFacingError(OVERSIZED_FILE_MESSAGE);
}

async function identifyFile(
  fileStore: FileStore,
  path: string,
): Promise<{ type: FileType; sizeBytes: number; sha256: string }> {
  const sizeBytes = (await fileStore.getFileSize(path)) ?? 0;
  checkFileSize(sizeBytes);
  const type = detectFileType(await fileStore.readFileHeader(path, FILE_HEADER_LENGTH));
  if (!type) throw new UserFacingError(UNSUPPORTED_FORMAT_MESSAGE);
  return { type, sizeBytes, sha256: await fileStore.hashFile(path) };
}
