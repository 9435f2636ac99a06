import { BACKUP_SETTINGS } from '../../storage/schemas/cloud';
import { BackupRunner } from './backup/BackupRunner';
import { RecordUploader } from './backup/RecordUploader';
import { scheduleBackups } from './backup/scheduleBackups';
import { CloudCatalog } from './CloudCatalog';
import type { CloudDependencies } from './CloudDependencies';
import { resumePendingRestore } from './restore/restoreBackup';
import { scheduleRetries } from './scheduleRetries';
import { TransferQueue } from './transfers/TransferQueue';

/** Everything that runs while the app is connected to one cloud library. */
export interface CloudSession extends CloudDependencies {
  queue: TransferQueue;
  backups: BackupRunner;
  catalog: CloudCatalog;
  stop: () => void;
}

/** Needs no network. */
export async function startCloudSession(dependencies: CloudDependencies): Promise<CloudSession> {
  const { database } = dependencies;
  await database.loadCollection(BACKUP_SETTINGS);
  const queue = await TransferQueue.start(dependencies);
  const recordUploader = new RecordUploader(dependencies);
  const backups = new BackupRunner(dependencies, recordUploader);
  const catalog = new CloudCatalog(dependencies);

  const subscriptions = [
    database.subscribeToCommits((writes) => {
      for (const write of writes) recordUploader.handleWrite(write);
    }),
    queue.subscribeToCompletions(({ kind, sha256 }) => {
      if (kind === 'remove') catalog.omitFile(sha256);
    }),
    scheduleBackups(dependencies, backups),
    scheduleRetries(dependencies, queue, backups),
  ];

  function stop(): void {
    for (const unsubscribe of subscriptions) unsubscribe();
    queue.stop();
    backups.abortBackup();
  }
  const session = { ...dependencies, queue, backups, catalog, stop };
  resumePendingRestore(session).catch((error: unknown) => {
    console.warn('Resuming the restore failed. The next launch tries again.', error);
  });
  return session;
}
