import { createTaskQueue } from '../../../../protocol/taskQueue';
import { DAY_MS } from '../../../../protocol/units';
import { isRetryableError } from '../../../core/CloudError';
import { describeError } from '../../../core/errors';
import { createStore } from '../../../core/store';
import { createUuid } from '../../../core/uuid';
import type { Database } from '../../../storage/Database';
import { BACKUP_SETTINGS, type BackupSettings } from '../../../storage/schemas/cloud';
import { DOCUMENTS } from '../../../storage/schemas/document';
import { SET_LISTS } from '../../../storage/schemas/setList';
import { getSettings, updateSettings } from '../../../storage/settings';
import type { CloudDependencies } from '../CloudDependencies';
import { createBackup } from './createBackup';
import type { RecordUploader } from './RecordUploader';

/** A day without a connection is normal, and not worth a warning. */
const MAX_UNREPORTED_FAILURE_MS = DAY_MS;

export function haveBackupsStopped({ isAutomatic, failure }: BackupSettings): boolean {
  if (!isAutomatic || !failure) return false;
  return failure.wasRefused || Date.now() - Date.parse(failure.since) > MAX_UNREPORTED_FAILURE_MS;
}

export function isLibraryEmpty(database: Database): boolean {
  return (
    database.getCollection(DOCUMENTS).getRecords().length === 0 &&
    database.getCollection(SET_LISTS).getRecords().length === 0
  );
}

/** Runs this device's backups one at a time, and stores their outcome in `BACKUP_SETTINGS`. */
export class BackupRunner {
  /** The completed fraction, or `null` while no backup runs. */
  readonly progress = createStore<number | null>(null);
  private readonly enqueueTask = createTaskQueue();
  private controller = new AbortController();

  constructor(
    private readonly dependencies: CloudDependencies,
    private readonly recordUploader: RecordUploader,
  ) {}

  getSettings(): BackupSettings {
    return getSettings(this.dependencies.database, BACKUP_SETTINGS, this.dependencies.libraryId);
  }

  updateSettings(changes: Partial<BackupSettings>): Promise<void> {
    const { database, libraryId } = this.dependencies;
    return updateSettings(database, BACKUP_SETTINGS, changes, libraryId);
  }

  async setAutomatic(isAutomatic: boolean): Promise<void> {
    await this.updateSettings({ isAutomatic });
    await (isAutomatic ? this.runBackup() : this.cancelBackup());
  }

  /** Rejects only if the outcome cannot be stored. An empty library is not backed up. */
  runBackup(): Promise<void> {
    const { signal } = this.controller;
    return this.enqueueTask(async () => {
      if (signal.aborted || isLibraryEmpty(this.dependencies.database)) return;
      this.progress.setState(0);
      await this.attemptBackup(signal).finally(() => this.progress.setState(null));
    });
  }

  /** Also forgets a failure, so that it is not retried. */
  cancelBackup(): Promise<void> {
    this.abortBackup();
    return this.updateSettings({ failure: null });
  }

  abortBackup(): void {
    this.controller.abort();
    this.controller = new AbortController();
  }

  private async attemptBackup(signal: AbortSignal): Promise<void> {
    const settings = this.getSettings();
    const deviceId = settings.deviceId ?? createUuid();
    try {
      if (settings.deviceId === null) await this.updateSettings({ deviceId });
      const backup = await createBackup(this.dependencies, {
        deviceId,
        previousBackupId: settings.lastBackup?.id,
        recordUploader: this.recordUploader,
        signal,
        onProgress: this.progress.setState,
      });
      const completedAt = new Date().toISOString();
      await this.updateSettings({ lastBackup: { ...backup, completedAt }, failure: null });
    } catch (error) {
      if (signal.aborted) return;
      const since = settings.failure?.since ?? new Date().toISOString();
      const isRetryable = isRetryableError(error);
      const wasRefused = !isRetryable || settings.failure?.wasRefused === true;
      await this.updateSettings({
        failure: { message: describeError(error), isRetryable, since, wasRefused },
      });
    }
  }
}
