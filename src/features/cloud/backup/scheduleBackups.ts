import { MINUTE_MS } from '../../../../protocol/units';
import type { Unsubscribe } from '../../../core/emitter';
import { DOCUMENTS } from '../../../storage/schemas/document';
import { SET_LIST_PROGRESS } from '../../../storage/schemas/setList';
import type { RecordWrite } from '../../../storage/WriteBatch';
import type { DeviceDependencies } from '../CloudDependencies';
import { findBackupCollection } from './backupCollections';
import type { BackupRunner } from './BackupRunner';

export const EDIT_DELAY_MS = 10_000;
/** Every page turn saves the reading position, which is not worth a backup of its own. */
export const POSITION_DELAY_MS = 10 * MINUTE_MS;

/**
 * Keeps automatic backups current. The first change starts the delay and later ones never extend
 * it, so continuous work is backed up too.
 */
export function scheduleBackups(
  { database, appVisibility }: DeviceDependencies,
  runner: BackupRunner,
): Unsubscribe {
  const documents = database.getCollection(DOCUMENTS);
  const knownTitles = new Map<string, string | undefined>(
    documents.getRecords().map(({ id, title }) => [id, title]),
  );
  let timer: ReturnType<typeof setTimeout> | undefined;
  let dueTimeMs = Infinity;

  function getDelayMs({ definition, id }: RecordWrite): number {
    if (definition.name === SET_LIST_PROGRESS.name) return POSITION_DELAY_MS;
    if (definition.name !== DOCUMENTS.name) return EDIT_DELAY_MS;
    // Importing, renaming and deleting all change the title that belongs to an ID.
    const title = documents.getRecord(id)?.title;
    const isEdit = title !== knownTitles.get(id);
    knownTitles.set(id, title);
    return isEdit ? EDIT_DELAY_MS : POSITION_DELAY_MS;
  }

  function scheduleBackup(delayMs: number): void {
    if (Date.now() + delayMs >= dueTimeMs) return;
    dueTimeMs = Date.now() + delayMs;
    clearTimeout(timer);
    timer = setTimeout(runDueBackup, delayMs);
  }

  function runDueBackup(): void {
    clearTimeout(timer);
    dueTimeMs = Infinity;
    const { isAutomatic, failure } = runner.getSettings();
    if (!isAutomatic) return;
    if (runner.progress.getState() !== null) scheduleBackup(EDIT_DELAY_MS);
    // After a failure the session's retries take over, or the user.
    else if (!failure) runner.runBackup().catch(console.error);
  }

  const subscriptions = [
    database.subscribeToCommits((writes) => {
      for (const write of writes) {
        if (findBackupCollection(write.definition.name)) scheduleBackup(getDelayMs(write));
      }
    }),
    // The system may end a hidden app before the delay is over.
    appVisibility.subscribe(() => {
      if (!appVisibility.getState() && dueTimeMs < Infinity) runDueBackup();
    }),
  ];
  // The last run may have ended before its changes were backed up.
  scheduleBackup(EDIT_DELAY_MS);

  return () => {
    clearTimeout(timer);
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
