import { hasViewerErrorCode } from '../../../protocol/viewer/ViewerError';
import type { ViewerClient } from '../../core/ViewerClient';
import type { FileStore } from '../../ports/FileStore';
import type { Database } from '../../storage/Database';
import { DOCUMENTS } from '../../storage/schemas/document';
import { sendSavedInk } from '../annotations/sendSavedInk';

export type OpenFailure = 'notDownloaded' | 'fileMissing' | 'passwordRequired' | 'unreadable';

export interface PoolDependencies {
  database: Database;
  viewer: ViewerClient;
  fileStore: Pick<FileStore, 'getFileHandle'>;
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

  closeOtherDocuments(retainedIds: string[]): void {
    for (const [documentId, { result }] of this.entries) {
      if (retainedIds.includes(documentId)) continue;
      this.entries.delete(documentId);
      void result.then((failure) => {
        if (!failure) this.dependencies.viewer.postCommand('closeDocument', { documentId });
      });
    }
  }

  /** Call after the viewer has restarted, when it no longer has any document. */
  forgetDocuments(): void {
    this.entries.clear();
  }

  private async loadDocument(documentId: string): Promise<OpenFailure | null> {
    const { database, viewer, fileStore } = this.dependencies;
    const document = database.getCollection(DOCUMENTS).getRecord(documentId);
    if (!document || document.type === 'web') return 'fileMissing';
    if (!document.localPath) return 'notDownloaded';
    const file = await fileStore.getFileHandle(document.localPath).catch(() => null);
    if (!file) return 'fileMissing';

    const password = this.passwords.get(documentId) ?? null;
    const [opening, inkTransfer] = await Promise.allSettled([
      viewer.sendCommand('openDocument', { documentId, type: document.type, file, password }),
      sendSavedInk(database, viewer, documentId),
    ]);
    if (opening.status === 'rejected') {
      if (hasViewerErrorCode(opening.reason, 'passwordRequired')) return 'passwordRequired';
      return hasViewerErrorCode(opening.reason, 'fileUnreadable') ? 'fileMissing' : 'unreadable';
    }
    if (inkTransfer.status === 'fulfilled') return null;
    // A score without its markings would mislead the player.
    viewer.postCommand('closeDocument', { documentId });
    return 'unreadable';
  }
}
