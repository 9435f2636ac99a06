import { isCloudError } from '../../../core/CloudError';
import { UserFacingError } from '../../../core/errors';
import type { ProgressOptions } from '../../../ports/FileStore';
import { hasIntactFile, hasLocalFile } from '../../../storage/documentFiles';
import { getDocumentPath } from '../../../storage/filePaths';
import type { TransferRequest } from '../../../storage/schemas/cloud';
import {
  createCloudCopyFields,
  findFileDocument,
  getFileName,
  NO_CLOUD_COPY,
  updateFileLocation,
  updateFileLocations,
  type FileDocument,
} from '../cloudCopies';
import type { CloudDependencies } from '../CloudDependencies';
import { downloadVerifiedFile } from './downloadVerifiedFile';

export class LocalFileError extends UserFacingError {
  override readonly name = 'LocalFileError';

  constructor() {
    super('The file on this device is missing or damaged. Import it again.');
  }
}

export async function uploadDocumentFile(
  { database, fileStore, store, libraryId }: CloudDependencies,
  document: FileDocument,
  options: ProgressOptions,
): Promise<void> {
  const { localPath: path, sha256 } = document;
  if (!path || !(await hasLocalFile(fileStore, document))) throw new LocalFileError();
  try {
    const fileId = await store.upload({ path, sha256, name: getFileName(document) }, options);
    await updateFileLocation(database, sha256, createCloudCopyFields(libraryId, fileId));
  } catch (error) {
    const isDamaged =
      isCloudError(error, 'checksumMismatch') && !(await hasIntactFile(fileStore, document));
    throw isDamaged ? new LocalFileError() : error;
  }
}

async function downloadContent(
  { database, store }: CloudDependencies,
  { fileId, sha256 }: TransferRequest,
  path: string,
  options: ProgressOptions,
): Promise<void> {
  if (fileId === null) return store.downloadBlob(sha256, path, options);
  try {
    await store.download(fileId, path, options);
  } catch (error) {
    if (!isCloudError(error, 'fileNotFound')) throw error;
    await updateFileLocation(database, sha256, { isCloudCopyMissing: true });
    // A backup may still pin the content.
    await store.downloadBlob(sha256, path, options);
  }
}

/** During the download, `requested` may have been deleted, and its file added under another ID. */
async function storeDownloadedFile(
  { database, fileStore }: CloudDependencies,
  requested: FileDocument,
  temporaryPath: string,
): Promise<void> {
  const document = findFileDocument(database, requested.sha256);
  if (!document || (document.id !== requested.id && document.localPath !== null)) return;
  const localPath = getDocumentPath(document.id, document.type);
  await fileStore.moveFile(temporaryPath, localPath);
  await updateFileLocations(database, [{ id: document.id, changes: { localPath } }]);
}

async function removeFile(
  { database, store }: CloudDependencies,
  { fileId, sha256 }: TransferRequest,
): Promise<void> {
  try {
    if (fileId !== null) await store.remove(fileId);
  } catch (error) {
    // The response to an earlier attempt may have been lost.
    if (!isCloudError(error, 'fileNotFound')) throw error;
  }
  await updateFileLocation(database, sha256, NO_CLOUD_COPY);
}

/** Every transfer is idempotent. One whose document has been deleted since does nothing. */
export async function executeTransfer(
  dependencies: CloudDependencies,
  request: TransferRequest,
  options: ProgressOptions,
): Promise<void> {
  const { database, fileStore, libraryId, importFile } = dependencies;
  const { sha256, fileId, fileName } = request;
  const document = findFileDocument(database, sha256);
  const download = (path: string) => downloadContent(dependencies, request, path, options);
  switch (request.kind) {
    case 'upload':
      if (!document) return;
      return uploadDocumentFile(dependencies, document, options);
    case 'download':
      if (!document) return;
      return downloadVerifiedFile(fileStore, sha256, download, (path) =>
        storeDownloadedFile(dependencies, document, path),
      );
    case 'import':
      return downloadVerifiedFile(fileStore, sha256, download, async (path) => {
        const handle = await fileStore.getFileHandle(path);
        await importFile({ name: fileName, sizeBytes: null, handle }, options.signal);
        if (fileId === null) return;
        await updateFileLocation(database, sha256, createCloudCopyFields(libraryId, fileId));
      });
    case 'remove':
      return removeFile(dependencies, request);
  }
}
