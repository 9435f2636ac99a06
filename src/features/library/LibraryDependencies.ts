import type { ViewerCommands } from '../../core/ViewerClient';
import type { FileStore } from '../../ports/FileStore';
import type { KeyValueStore } from '../../ports/KeyValueStore';
import type { Database } from '../../storage/Database';

export interface LibraryDependencies {
  database: Database;
  fileStore: FileStore;
  cacheStore: KeyValueStore;
  viewer: ViewerCommands;
}
