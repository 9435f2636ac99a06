import { listPinnedHashes } from '../../../../protocol/api/backups';
import { isCloudError } from '../../../core/CloudError';
import type { ProgressOptions } from '../../../ports/FileStore';
import { DOCUMENTS } from '../../../storage/schemas/document';
import { SET_LISTS } from '../../../storage/schemas/setList';
import { listFileDocuments, type FileDocument } from '../cloudCopies';
import type { CloudDependencies } from '../CloudDependencies';
import { LocalFileError, uploadDocumentFile } from '../transfers/executeTransfer';
import { runConcurrently } from '../transfers/runConcurrently';
import type { RecordUploader } from './RecordUploader';

/** The rest of the progress is uploading records. */
const FILE_PROGRESS_SHARE = 0.8;

interface BackupOptions extends Required<ProgressOptions> {
  deviceId: string;
  previousBackupId: string | undefined;
  recordUploader: RecordUploader;
}

async function listPreviousHashes(
  { store }: CloudDependencies,
  { previousBackupId, signal }: BackupOptions,
): Promise<string[]> {
  if (previousBackupId === undefined) return [];
  try {
    return listPinnedHashes(await store.getBackup(previousBackupId, { signal }));
  } catch (error) {
    if (isCloudError(error, 'backupNotFound')) return [];
    throw error;
  }
}

/**
 * Uploads the files that the cloud lacks, and adds the hash of each file that it now has to
 * `storedHashes`. A file that is missing or damaged on the device does not stop the others.
 */
async function uploadFiles(
  dependencies: CloudDependencies,
  documents: FileDocument[],
  storedHashes: Set<string>,
  { signal, onProgress }: ProgressOptions,
): Promise<void> {
  const newHashes = documents.map(({ sha256 }) => sha256).filter((hash) => !storedHashes.has(hash));
  if (newHashes.length === 0) return;
  const missingHashes = new Set(await dependencies.store.findMissingBlobs(newHashes, { signal }));
  const pending = documents.filter(({ sha256 }) => missingHashes.has(sha256));
  const totalBytes = pending.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  let sentBytes = 0;
  await runConcurrently(pending, async (document) => {
    let sentFraction = 0;
    function reportProgress(fraction: number): void {
      sentBytes += (fraction - sentFraction) * document.sizeBytes;
      sentFraction = fraction;
      onProgress?.(sentBytes / totalBytes);
    }
    try {
      await uploadDocumentFile(dependencies, document, { signal, onProgress: reportProgress });
      missingHashes.delete(document.sha256);
    } catch (error) {
      if (!(error instanceof LocalFileError)) throw error;
    }
  });
  for (const hash of newHashes) if (!missingHashes.has(hash)) storedHashes.add(hash);
}

/** Uploads what the previous backup lacks, and then the manifest that pins all of it. */
export async function createBackup(
  dependencies: CloudDependencies,
  options: BackupOptions,
): Promise<{ id: string; omittedFileCount: number }> {
  const { database, store, deviceName } = dependencies;
  const { deviceId, recordUploader, signal, onProgress } = options;
  const storedHashes = new Set(await listPreviousHashes(dependencies, options));

  const initialDocuments = listFileDocuments(database);
  await uploadFiles(dependencies, initialDocuments, storedHashes, {
    signal,
    onProgress: (fraction) => onProgress(fraction * FILE_PROGRESS_SHARE),
  });
  const recordParts = await recordUploader.uploadRecords(storedHashes, {
    signal,
    onProgress: (fraction) =>
      onProgress(FILE_PROGRESS_SHARE + fraction * (1 - FILE_PROGRESS_SHARE)),
  });
  // The records may include documents that were imported during the uploads.
  const documents = listFileDocuments(database);
  const initialHashes = new Set(initialDocuments.map(({ sha256 }) => sha256));
  const addedDocuments = documents.filter(({ sha256 }) => !initialHashes.has(sha256));
  await uploadFiles(dependencies, addedDocuments, storedHashes, { signal });

  const fileHashes = documents.map(({ sha256 }) => sha256).filter((hash) => storedHashes.has(hash));
  const manifest = {
    deviceId,
    deviceName,
    documentCount: database.getCollection(DOCUMENTS).getRecords().length,
    setListCount: database.getCollection(SET_LISTS).getRecords().length,
    recordParts,
    fileHashes: fileHashes.sort(),
  };
  const id = await store.createBackup(manifest, { signal });
  return { id, omittedFileCount: documents.length - fileHashes.length };
}
