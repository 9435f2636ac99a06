import type { Database } from '../../storage/Database';
import { DOCUMENTS } from '../../storage/schemas/document';
import { getPositionFields, type ReadingPosition } from '../../storage/schemas/readingPosition';
import { SET_LIST_PROGRESS } from '../../storage/schemas/setList';
import type { WriteBatch } from '../../storage/WriteBatch';
import type { ReadingItem } from './readingItem';

/** Saves the reading position in the background. A page turn never waits for it. */
export class ProgressRecorder {
  /** In the order of the latest visit. Positions that a later turn supersedes are never written. */
  private readonly unsavedPositions = new Map<ReadingItem, ReadingPosition>();
  private readonly countedDocumentIds = new Set<string>();

  constructor(
    private readonly database: Database,
    private readonly setListId: string | null,
    private readonly onError: (error: unknown) => void,
  ) {}

  savePosition(item: ReadingItem, position: ReadingPosition): void {
    this.unsavedPositions.delete(item);
    this.unsavedPositions.set(item, position);
    this.database
      .commitBatch((batch) => {
        for (const entry of this.unsavedPositions) this.writePosition(batch, ...entry);
        this.unsavedPositions.clear();
      })
      .catch(this.onError);
  }

  /** A finished set does not offer Resume. */
  markSetFinished(): void {
    const { setListId } = this;
    if (!setListId) return;
    this.database
      .commitBatch((batch) => batch.deleteRecord(SET_LIST_PROGRESS, setListId))
      .catch(this.onError);
  }

  private writePosition(batch: WriteBatch, item: ReadingItem, position: ReadingPosition): void {
    if (this.setListId)
      batch.putRecord(SET_LIST_PROGRESS, { id: this.setListId, itemId: item.id, position });

    const document = this.database.getCollection(DOCUMENTS).getRecord(item.documentId);
    if (!document) return;
    const { page, scrollY, anchor, passIndex } = getPositionFields(position);
    batch.putRecord(DOCUMENTS, {
      ...document,
      lastPage: page ?? 0,
      lastScrollY: scrollY ?? 0,
      lastAnchor: anchor,
      lastPassIndex: passIndex,
      lastOpenedAt: batch.timestamp,
      openCount: document.openCount + (this.countedDocumentIds.has(document.id) ? 0 : 1),
    });
    this.countedDocumentIds.add(document.id);
  }
}
