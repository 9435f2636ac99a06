import { DOCUMENTS } from '../../storage/schemas/document';
import type { ReadingPosition } from '../../storage/schemas/readingPosition';
import { selectRecentDocuments } from '../library/documentOrder';
import { DocumentPool, type PoolDependencies } from './DocumentPool';
import { planDocument } from './readingItem';
import { ViewSequence } from './ViewSequence';
import type { ReadingEnvironment } from './viewSteps';

/** Each prepared page takes up to 15 MB on a tablet. */
const MAX_RECENT_DOCUMENT_COUNT = 6;
/** A phone's viewer holds an open file in memory as a whole. */
const MAX_RECENT_DOCUMENT_SIZE_BYTES = 16 * 1024 * 1024;

export interface PreloadTarget {
  documentId: string;
  /** By default the saved position. */
  position?: ReadingPosition;
}

/** Renders the page at which a score will open, while the Reader is closed. */
export class PagePreloader {
  private readonly documents: DocumentPool;
  private latestRequestId = 0;

  constructor(private readonly dependencies: PoolDependencies) {
    const { database, viewer } = dependencies;
    this.documents = new DocumentPool(dependencies);
    viewer.subscribeToRestarts(() => this.documents.forgetDocuments());
    // A restore or a download can put another file, with other ink, under the same ID.
    database.subscribeToCommits((writes) => {
      for (const { definition, id } of writes) {
        if (
          definition === DOCUMENTS &&
          !database.getCollection(DOCUMENTS).getRecord(id)?.localPath
        ) {
          this.documents.closeDocument(id);
        }
      }
    });
  }

  preloadRecentScores(environment: ReadingEnvironment): Promise<void> {
    const documentIds = selectRecentDocuments(
      this.dependencies.database.getCollection(DOCUMENTS).getRecords(),
    )
      .filter(
        ({ type, needsPassword, sizeBytes }) =>
          type === 'pdf' && !needsPassword && sizeBytes <= MAX_RECENT_DOCUMENT_SIZE_BYTES,
      )
      .slice(0, MAX_RECENT_DOCUMENT_COUNT)
      .map(({ id }) => id);
    this.documents.closeOtherDocuments(documentIds);
    return this.preloadPages(
      documentIds.map((documentId) => ({ documentId })),
      environment,
    );
  }

  /** Supersedes earlier calls. Resolves when the viewer has begun to render, and never rejects. */
  async preloadPages(targets: PreloadTarget[], environment: ReadingEnvironment): Promise<void> {
    const { database, viewer } = this.dependencies;
    const requestId = ++this.latestRequestId;
    await Promise.all(targets.map(({ documentId }) => this.documents.openDocument(documentId)));
    if (requestId !== this.latestRequestId || targets.length === 0) return;

    const views = targets.flatMap(({ documentId, position }) => {
      const plan = planDocument(database, documentId, position);
      const sequence = new ViewSequence(
        plan?.items ?? [],
        database,
        this.documents,
        () => environment,
      );
      return sequence.findCursor(0, plan?.startPosition ?? 'start')?.view ?? [];
    });
    await viewer.sendCommand('prepareViews', { views }).catch(() => null);
  }

  /** Keeps an unfinished call from replacing the views that the Reader prepares. */
  cancelPreloading(): void {
    this.latestRequestId++;
  }
}
