import type { DocumentSummary } from '../../../protocol/viewer/documents';
import { hasViewerErrorCode } from '../../../protocol/viewer/ViewerError';
import type { ViewerClient } from '../../core/ViewerClient';
import type { FileStore } from '../../ports/FileStore';
import type { Database } from '../../storage/Database';
import { ANNOTATIONS, getAnnotationIdPrefix } from '../../storage/schemas/annotation';
import { DOCUMENTS } from '../../storage/schemas/document';
import type { RecordWrite } from '../../storage/WriteBatch';
import { sendSavedInk } from '../annotations/sendSavedInk';

export type OpenFailure = 'notOnDevice' | 'passwordRequired' | 'unreadable';

interface PoolEntry {
  result: Promise<DocumentSummary | OpenFailure>;
  /** Set once the document is open. */
  summary?: DocumentSummary;
  /** The viewer's copy may differ from what is stored, as after a restore. */
  isStale: boolean;
}

function isFailure(result: DocumentSummary | OpenFailure): result is OpenFailure {
  return typeof result === 'string';
}

function changesFileOrInk({ definition, id }: RecordWrite, documentId: string, database: Database) {
  if (definition === ANNOTATIONS) return id.startsWith(getAnnotationIdPrefix(documentId));
  return id === documentId && !database.getCollection(DOCUMENTS).getRecord(id)?.localPath;
}

/** The documents that are open in the viewer for reading, with their ink loaded. */
export class DocumentPool {
  private readonly entries = new Map<string, PoolEntry>();
  /** Passwords are kept only in memory. */
  private readonly passwords = new Map<string, string>();

  constructor(
    private readonly database: Database,
    private readonly viewer: ViewerClient,
    private readonly fileStore: Pick<FileStore, 'getFileHandle' | 'getFileSize'>,
  ) {
    viewer.subscribeToRestarts(() => this.entries.clear());
    database.subscribeToCommits((writes) => {
      for (const [documentId, entry] of this.entries) {
        entry.isStale ||= writes.some((write) => changesFileOrInk(write, documentId, database));
      }
    });
  }

  isOpen(documentId: string): boolean {
    return this.getSummary(documentId) !== undefined;
  }

  getSummary(documentId: string): DocumentSummary | undefined {
    return this.entries.get(documentId)?.summary;
  }

  setPassword(documentId: string, password: string): void {
    this.passwords.set(documentId, password);
  }

  /** Also closes the documents that the passwords have opened. */
  forgetPasswords(): void {
    for (const documentId of this.passwords.keys()) this.closeDocument(documentId);
    this.passwords.clear();
  }

  /** Resolves to `null` on success. A failure is not cached, so the next call tries again. */
  async openDocument(documentId: string): Promise<OpenFailure | null> {
    const entry = this.entries.get(documentId) ?? {
      result: this.loadDocument(documentId),
      isStale: false,
    };
    this.entries.set(documentId, entry);
    const result = await entry.result;
    if (isFailure(result)) {
      if (this.entries.get(documentId) === entry) this.entries.delete(documentId);
      return result;
    }
    entry.summary = result;
    return null;
  }

  closeOtherDocuments(retainedIds: string[]): void {
    for (const documentId of this.entries.keys()) {
      if (!retainedIds.includes(documentId)) this.closeDocument(documentId);
    }
  }

  /** Call after a failed read: the file may have been removed or replaced since it was opened. */
  markStale(documentId: string): void {
    const entry = this.entries.get(documentId);
    if (entry) entry.isStale = true;
  }

  /** Call only while no document is displayed. */
  closeStaleDocuments(): void {
    for (const [documentId, { isStale }] of this.entries) {
      if (isStale) this.closeDocument(documentId);
    }
  }

  private closeDocument(documentId: string): void {
    void this.entries.get(documentId)?.result.then((result) => {
      if (!isFailure(result)) this.viewer.postCommand('closeDocument', { documentId });
    });
    this.entries.delete(documentId);
  }

  /** Records that a file has vanished, so that every screen offers its cloud copy. */
  private async diagnoseFailure(documentId: string, localPath: string): Promise<OpenFailure> {
    const { database, fileStore } = this;
    try {
      if ((await fileStore.getFileSize(localPath)) !== null) return 'unreadable';
      await database.updateRecord(DOCUMENTS, documentId, () => ({ localPath: null }));
      return 'notOnDevice';
    } catch {
      return 'unreadable';
    }
  }

  private async loadDocument(documentId: string): Promise<DocumentSummary | OpenFailure> {
    const { database, viewer, fileStore } = this;
    const document = database.getCollection(DOCUMENTS).getRecord(documentId);
    if (!document || document.type === 'web') return 'unreadable';
    const { localPath } = document;
    if (!localPath) return 'notOnDevice';
    const file = await fileStore.getFileHandle(localPath).catch(() => null);
    if (!file) return this.diagnoseFailure(documentId, localPath);

    const password = this.passwords.get(documentId) ?? null;
    const [opening, inkTransfer] = await Promise.allSettled([
      viewer.sendCommand('openDocument', { documentId, type: document.type, file, password }),
      sendSavedInk(database, viewer, documentId),
    ]);
    if (opening.status === 'rejected') {
      if (hasViewerErrorCode(opening.reason, 'passwordRequired')) return 'passwordRequired';
      return this.diagnoseFailure(documentId, localPath);
    }
    if (inkTransfer.status === 'fulfilled') return opening.value;
    // A score without its markings would mislead the player.
    viewer.postCommand('closeDocument', { documentId });
    return 'unreadable';
  }
}
