import { CloudError, isCloudError } from '../../../core/CloudError';
import type { ProgressOptions } from '../../../ports/FileStore';
import { hasLocalFile } from '../../../storage/documentFiles';
import type { TransferRequest } from '../../../storage/schemas/cloud';
import { compareByLastOpened } from '../../library/documentOrder';
import type { BackupRunner } from '../backup/BackupRunner';
import { createTransferRequest, listFileDocuments } from '../cloudCopies';
import type { CloudDependencies } from '../CloudDependencies';
import type { TransferQueue } from '../transfers/TransferQueue';
import { downloadRecords } from './downloadRecords';
import { mergeRecords, type MergeSummary } from './mergeRecords';

type RestoreDependencies = CloudDependencies & { queue: TransferQueue; backups: BackupRunner };

export interface RestoreSummary extends MergeSummary {
  corruptCount: number;
  downloadCount: number;
}

async function listRequiredDownloads(
  { database, fileStore, libraryId }: CloudDependencies,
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
  session: RestoreDependencies,
  backupId: string,
  { includesDeleted, ...options }: ProgressOptions & { includesDeleted: boolean },
): Promise<RestoreSummary> {
  const { database, store, backups, queue } = session;
  const manifest = await store.getBackup(backupId, options);
  const backup = await downloadRecords(session, manifest.recordParts, options);
  if (options.signal?.aborted) throw new CloudError('cancelled');

  const isOwnBackup = manifest.deviceId === backups.getSettings().deviceId;
  await backups.updateSettings({ pendingRestore: { backupId, includesDeleted } });
  const summary = await mergeRecords(database, backup, { isOwnBackup, includesDeleted });
  const downloads = await listRequiredDownloads(session, new Set(manifest.fileHashes));
  await queue.enqueueTransfers(downloads);
  await backups.updateSettings({ pendingRestore: undefined });
  return { ...summary, corruptCount: backup.corruptCount, downloadCount: downloads.length };
}

/** A restore takes several transactions, so a crash can leave documents without their markings. */
export async function resumePendingRestore(session: RestoreDependencies): Promise<void> {
  const { pendingRestore } = session.backups.getSettings();
  if (!pendingRestore) return;
  const { backupId, includesDeleted } = pendingRestore;
  try {
    await restoreBackup(session, backupId, { includesDeleted });
  } catch (error) {
    if (!isCloudError(error, 'backupNotFound')) throw error;
    await session.backups.updateSettings({ pendingRestore: undefined });
  }
}
