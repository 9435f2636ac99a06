import type { BackupSummary } from '../../../protocol/api/backups';
import type { CloudFile, CloudLibrary } from '../../../protocol/api/files';
import { createTaskQueue } from '../../../protocol/taskQueue';
import { isCloudError } from '../../core/CloudError';
import { createStore } from '../../core/store';
import { reconcileCloudCopies } from './cloudCopies';
import type { CloudDependencies } from './CloudDependencies';

interface CatalogState {
  /** `null` until the first refresh has succeeded. */
  library: CloudLibrary | null;
  files: CloudFile[];
  backups: BackupSummary[];
  isRefreshing: boolean;
  /** Why the last refresh failed, or `null`. */
  error: unknown;
}

/** What the cloud library held at the last refresh. */
export class CloudCatalog {
  readonly state = createStore<CatalogState>({
    library: null,
    files: [],
    backups: [],
    isRefreshing: false,
    error: null,
  });
  private readonly enqueueTask = createTaskQueue();

  constructor(private readonly dependencies: CloudDependencies) {}

  /** Never rejects. */
  refreshContents(): Promise<void> {
    const { store } = this.dependencies;
    return this.enqueueTask(async () => {
      this.updateState({ isRefreshing: true });
      try {
        const [library, files, backups] = await Promise.all([
          store.getLibrary(),
          reconcileCloudCopies(this.dependencies),
          store.listBackups(),
        ]);
        this.updateState({ library, files, backups, isRefreshing: false, error: null });
      } catch (error) {
        this.updateState({ isRefreshing: false, error });
      }
    });
  }

  async removeBackup(backupId: string): Promise<void> {
    try {
      await this.dependencies.store.removeBackup(backupId);
    } catch (error) {
      if (!isCloudError(error, 'backupNotFound')) throw error;
    }
    await this.refreshContents();
  }

  /** Drops a file that this device has just removed, without waiting for a refresh. */
  omitFile(sha256: string): void {
    const files = this.state.getState().files.filter((file) => file.sha256 !== sha256);
    this.updateState({ files });
  }

  private updateState(changes: Partial<CatalogState>): void {
    this.state.setState({ ...this.state.getState(), ...changes });
  }
}
