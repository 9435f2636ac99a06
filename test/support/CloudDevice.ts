import type { Stroke } from '../../ink/pageInk';
import { createStore } from '../../src/core/store';
import { createUuid } from '../../src/core/uuid';
import { createTransferRequest, type FileDocument } from '../../src/features/cloud/cloudCopies';
import type { DeviceDependencies } from '../../src/features/cloud/CloudDependencies';
import { startCloudSession, type CloudSession } from '../../src/features/cloud/cloudSession';
import { restoreBackup } from '../../src/features/cloud/restore/restoreBackup';
import type { CloudStore } from '../../src/ports/CloudStore';
import type { FileStore } from '../../src/ports/FileStore';
import type {
  CollectionDefinition,
  RecordFields,
  StoredRecord,
} from '../../src/storage/collectionDefinition';
import { Database } from '../../src/storage/Database';
import { getDocumentPath } from '../../src/storage/filePaths';
import { ANNOTATIONS, getAnnotationId } from '../../src/storage/schemas/annotation';
import { BOOKMARKS } from '../../src/storage/schemas/bookmark';
import type { TransferRequest } from '../../src/storage/schemas/cloud';
import { createDocumentFields, DOCUMENTS } from '../../src/storage/schemas/document';
import { SET_LISTS } from '../../src/storage/schemas/setList';
import { DIRECTORY_LIBRARY_ID, DirectoryCloudStore } from '../../dev/DirectoryCloudStore';
import { MemoryFileStore } from './MemoryFileStore';
import { MemoryKeyValueStore } from './MemoryKeyValueStore';
import { waitUntil } from './waitUntil';

/** A cloud library that any number of devices can connect to. */
interface TestCloudLibrary {
  libraryId: string;
  createStore: (fileStore: FileStore) => CloudStore;
}

export function createDirectoryLibrary(libraryId = DIRECTORY_LIBRARY_ID): TestCloudLibrary {
  const remoteStore = new MemoryFileStore();
  return { libraryId, createStore: (fileStore) => new DirectoryCloudStore(fileStore, remoteStore) };
}

/** Stops the sessions' timers from running by themselves, and leaves I/O working. */
export function installFakeClock(): void {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
}

interface PersistentStores {
  fileStore?: FileStore;
  recordStore?: MemoryKeyValueStore;
  cacheStore?: MemoryKeyValueStore;
}

export async function openDeviceStorage({
  fileStore = new MemoryFileStore(),
  recordStore = new MemoryKeyValueStore(),
  cacheStore = new MemoryKeyValueStore(),
}: PersistentStores = {}) {
  const database = await Database.open(recordStore);
  await Promise.all([database.loadCollection(DOCUMENTS), database.loadCollection(SET_LISTS)]);
  const dependencies = {
    database,
    fileStore,
    cacheStore,
    connectivity: createStore(true),
    appVisibility: createStore(true),
    deviceName: 'Tablet',
    importFile: jest.fn(() => Promise.resolve()),
  } satisfies DeviceDependencies;
  return { ...dependencies, recordStore };
}

type DeviceStorage = Awaited<ReturnType<typeof openDeviceStorage>>;

/** The app's cloud logic on one device, without a user interface. */
export class CloudDevice {
  private constructor(
    private readonly library: TestCloudLibrary,
    readonly storage: DeviceStorage,
    readonly session: CloudSession,
  ) {}

  static async start(library: TestCloudLibrary, stores?: PersistentStores) {
    const storage = await openDeviceStorage(stores);
    const store = library.createStore(storage.fileStore);
    const session = await startCloudSession({ ...storage, store, libraryId: library.libraryId });
    return new CloudDevice(library, storage, session);
  }

  /** Returns a new launch of the app on the same storage. */
  restart(library = this.library): Promise<CloudDevice> {
    this.session.stop();
    return CloudDevice.start(library, this.storage);
  }

  getRecords<Value extends StoredRecord>(definition: CollectionDefinition<Value>) {
    return this.storage.database.getCollection(definition).getRecords();
  }

  putRecord<Value extends StoredRecord>(
    definition: CollectionDefinition<Value>,
    fields: NoInfer<RecordFields<Value>>,
  ): Promise<Value> {
    return this.storage.database.commitBatch((batch) => batch.putRecord(definition, fields));
  }

  deleteRecord(definition: CollectionDefinition<StoredRecord>, id: string): Promise<void> {
    return this.storage.database.commitBatch((batch) => batch.deleteRecord(definition, id));
  }

  async addDocument(title: string, content: Uint8Array = Buffer.from(`Music of ${title}`)) {
    const id = createUuid();
    const localPath = getDocumentPath(id, 'pdf');
    await this.storage.fileStore.writeFile(localPath, content);
    const sha256 = await this.storage.fileStore.hashFile(localPath);
    const fields = {
      id,
      title,
      type: 'pdf',
      localPath,
      sha256,
      sizeBytes: content.length,
    } as const;
    return { ...(await this.putRecord(DOCUMENTS, createDocumentFields(fields))), ...fields };
  }

  addBookmark(documentId: string, label: string) {
    const position = { page: 0, scrollY: 0, anchor: null };
    const createdAt = new Date().toISOString();
    return this.putRecord(BOOKMARKS, {
      id: createUuid(),
      documentId,
      label,
      createdAt,
      ...position,
    });
  }

  /** Replaces the page's ink with one stroke of each color. */
  saveInk(documentId: string, colors: string[], page = 0) {
    const strokes = colors.map((color): Stroke => ({
      tool: 'pen',
      color,
      width: 0.01,
      points: [[0, 0]],
    }));
    const id = getAnnotationId(documentId, page);
    return this.putRecord(ANNOTATIONS, { id, documentId, page, strokes, notes: [] });
  }

  listInkColors(): string[] {
    return this.getRecords(ANNOTATIONS).flatMap(({ strokes }) => strokes.map(({ color }) => color));
  }

  transferDocument(kind: TransferRequest['kind'], document: FileDocument): Promise<void> {
    const { database, queue, libraryId } = this.session;
    const { cloudFileId, cloudLibraryId } =
      database.getCollection(DOCUMENTS).getRecord(document.id) ?? document;
    const current = { ...document, cloudFileId, cloudLibraryId };
    return queue.runTransfer(createTransferRequest(kind, current, libraryId));
  }

  waitUntilQueueIsEmpty(): Promise<void> {
    return waitUntil(() => this.session.queue.listTransfers().length === 0);
  }

  /** Resolves to the backup's ID. */
  async createBackup(): Promise<string> {
    await this.session.backups.runBackup();
    const { failure, lastBackup } = this.session.backups.getSettings();
    if (failure || !lastBackup) throw new Error(`The backup failed: ${failure?.message ?? ''}`);
    return lastBackup.id;
  }

  /** Also waits for the files. */
  async restoreBackup(backupId: string, includesDeleted = false) {
    const summary = await restoreBackup(this.session, backupId, { includesDeleted });
    await this.waitUntilQueueIsEmpty();
    return summary;
  }
}
