import { MINUTE_MS } from '../../../protocol/units';
import type { Unsubscribe } from '../../core/emitter';
import type { BackupRunner } from './backup/BackupRunner';
import type { DeviceDependencies } from './CloudDependencies';
import type { TransferQueue } from './transfers/TransferQueue';

export const MIN_RETRY_DELAY_MS = 30_000;
const MAX_RETRY_DELAY_MS = 15 * MINUTE_MS;

/** Retries postponed work when the network or the user returns, and otherwise with a backoff. */
export function scheduleRetries(
  { connectivity, appVisibility }: DeviceDependencies,
  queue: TransferQueue,
  backups: BackupRunner,
): Unsubscribe {
  const isBackupPostponed = () => backups.getSettings().failure?.isRetryable === true;
  let timer = startTimer(MIN_RETRY_DELAY_MS);

  function retryWork(): void {
    queue.retryWaitingTransfers();
    if (isBackupPostponed() && backups.progress.getState() === null) {
      backups.runBackup().catch(console.error);
    }
  }

  function startTimer(delayMs: number) {
    return setTimeout(() => {
      const hasWork =
        isBackupPostponed() || queue.listTransfers().some(({ status }) => status !== 'refused');
      if (hasWork) retryWork();
      timer = startTimer(hasWork ? Math.min(2 * delayMs, MAX_RETRY_DELAY_MS) : MIN_RETRY_DELAY_MS);
    }, delayMs);
  }

  const subscriptions = [connectivity, appVisibility].map((condition) =>
    condition.subscribe(() => {
      if (condition.getState()) retryWork();
    }),
  );
  // The operator may have raised the quota, or the user entered a new key, since a refusal.
  const { isAutomatic, failure } = backups.getSettings();
  if (failure && (isAutomatic || failure.isRetryable)) backups.runBackup().catch(console.error);

  return () => {
    clearTimeout(timer);
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
