import type { CloudConnection } from '../../ports/CloudStore';
import type { AppVisibility, Connectivity } from '../../ports/device';
import type { ExternalFile } from '../../ports/fileExchange';
import type { FileStore } from '../../ports/FileStore';
import type { KeyValueStore } from '../../ports/KeyValueStore';
import type { Database } from '../../storage/Database';

export interface DeviceDependencies {
  database: Database;
  fileStore: FileStore;
  cacheStore: KeyValueStore;
  connectivity: Connectivity;
  appVisibility: AppVisibility;
  deviceName: string;
  /** Validates a file and adds it to the Library. */
  importFile: (file: ExternalFile, signal?: AbortSignal) => Promise<void>;
}

export type CloudDependencies = DeviceDependencies & CloudConnection;
