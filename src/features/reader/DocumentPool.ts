import { hasViewerErrorCode } from '../../../protocol/viewer/ViewerError';
import type { ViewerClient } from '../../core/ViewerClient';
import type { FileStore } from '../../ports/FileStore';
import type { Database } from '../../storage/Database';
import { DOCUMENTS } from '../../storage/schemas/document';
import { sendSavedInk } from '../annotations/sendSavedInk';

export type OpenFailure = 'notOnDevice' | 'passwordRequired' | 'unreadable';

export interface PoolDependencies {
  database: Database;
  viewer: ViewerClient;
  fileStore: Pick<FileStore, 'getFileHandle' | 'getFileSize'>;
}

interface PoolEntry {
  result: Promise<OpenFailure | null>;
  isOpen: boolean;
}

/** The documents that one client holds open in the viewer, with their ink and settings loaded. */
export class DocumentPool {
  private readonly entries = new Map<string, PoolEntry>();
  /** Passwords are kept only in memory. */
  private readonly passwords = new Map<string, string>();

  constructor(private readonly dependencies: PoolDependencies) {}

  isOpen(documentId: string): boolean {
    return this.entries.get(documentId)?.isOpen ?? false;
  }

  setPassword(documentId: string, password: string): void {
    this.passwords.set(documentId, password);
  }

  /** Resolves to `null` on success. A failure is not cached, so the next call tries again. */
  async openDocument(documentId: string): Promise<OpenFailure | null> {
    const entry = this.entries.get(documentId) ?? {
      result: this.loadDocument(documentId),
      isOpen: false,
    };
    this.entries.set(documentId, entry);
    const failure = await entry.result;
    entry.isOpen = failure === null;
    if (failure && this.entries.get(documentId) === entry) this.entries.delete(documentId);
    return failure;
  }

  closeDocument(documentId: string): void {
    void this.entries.get(documentId)?.result.then((failure) => {
      if (!failure) this.dependencies.viewer.postCommand('closeDocument', { documentId });
    });
    this.entries.delete(documentId);
  }

  closeOtherDocuments(retainedIds: string[]): void {
    for (const documentId of this.entries.keys()) {
      if (!retainedIds.includes(documentId)) this.closeDocument(documentId);
    }
  }

  /** Call after the viewer has restarted, when it no longer has any document. */
  forgetDocuments(): void {
    this.entries.clear();
  }

  /** Records that a file has vanished, so that every screen offers its cloud copy. */
  private async diagnoseFailure(documentId: string, localPath: string): Promise<OpenFailure> {
    const { database, fileStore } = this.dependencies;
    try {
      if ((await fileStore.getFileSize(localPath)) !== null) return 'unreadable';
      await database.updateRecord(DOCUMENTS, documentId, () => ({ localPath: null }));
      return 'notOnDevice';
    } catch {
      return 'unreadable';
    }
  }

  private async loadDocument(documentId: string): Promise<OpenFailure | null> {
    const { database, viewer, fileStore } = this.dependencies;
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
    if (inkTransfer.status === 'fulfilled') return null;
    // A score without its markings would mislead the player.
    viewer.postCommand('closeDocument', { documentId });
    return 'unreadable';
  }
}
