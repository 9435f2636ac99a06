import { CloudError } from '../../../core/CloudError';
import type { ProgressOptions } from '../../../ports/FileStore';
import { hasLocalFile } from '../../../storage/documentFiles';
import type { TransferRequest } from '../../../storage/schemas/cloud';
import { compareByLastOpened } from '../../library/documentOrder';
import { createTransferRequest, listFileDocuments } from '../cloudCopies';
import type { CloudSession } from '../cloudSession';
import { downloadRecords } from './downloadRecords';
import { mergeRecords, type MergeSummary } from './mergeRecords';

export interface RestoreSummary extends MergeSummary {
  corruptCount: number;
  downloadCount: number;
}

async function listRequiredDownloads(
  { database, fileStore, libraryId }: CloudSession,
  pinnedHashes: Set<string>,
): Promise<TransferRequest[]> {
  const requests: TransferRequest[] = [];
  // What was played last is most likely needed first.
  const documents = listFileDocuments(database).sort(compareByLastOpened);
  for (const document of documents) {
    if (pinnedHashes.has(document.sha256) && !(await hasLocalFile(fileStore, document))) {
      requests.push(createTransferRequest('download', document, libraryId));
    }
  }
  return requests;
}

/**
 * Writes nothing until all records are downloaded and valid. The files are queued last, so that the
 * library is usable at once and the downloads survive a restart.
 */
export async function restoreBackup(
  session: CloudSession,
  backupId: string,
  { includesDeleted, ...options }: ProgressOptions & { includesDeleted: boolean },
): Promise<RestoreSummary> {
  const { database, store, backups, queue } = session;
  const manifest = await store.getBackup(backupId, options);
  const backup = await downloadRecords(session, manifest.recordParts, options);
  if (options.signal?.aborted) throw new CloudError('cancelled');

  const isOwnBackup = manifest.deviceId === backups.getSettings().deviceId;
  const summary = await mergeRecords(database, backup, { isOwnBackup, includesDeleted });
  const downloads = await listRequiredDownloads(session, new Set(manifest.fileHashes));
  await queue.enqueueTransfers(downloads);
  return { ...summary, corruptCount: backup.corruptCount, downloadCount: downloads.length };
}
