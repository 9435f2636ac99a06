import { DOCUMENTS, type DocumentRecord } from '../../storage/schemas/document';
import { DocumentPool, type PoolDependencies } from './DocumentPool';
import { planDocument } from './readingItem';
import { ViewSequence } from './ViewSequence';
import type { ReadingEnvironment } from './viewSteps';

/** Each prepared page takes up to 15 MB on a tablet. */
const MAX_DOCUMENT_COUNT = 6;
/** A phone's viewer holds an open file in memory as a whole. */
const MAX_DOCUMENT_SIZE_BYTES = 16 * 1024 * 1024;

function selectRecentScores(documents: readonly DocumentRecord[]): DocumentRecord[] {
  return documents
    .filter(
      ({ type, lastOpenedAt, needsPassword, sizeBytes }) =>
        type === 'pdf' && lastOpenedAt && !needsPassword && sizeBytes <= MAX_DOCUMENT_SIZE_BYTES,
    )
    .sort((first, second) => ((first.lastOpenedAt ?? '') < (second.lastOpenedAt ?? '') ? 1 : -1))
    .slice(0, MAX_DOCUMENT_COUNT);
}

/** Renders the saved page of the most recently read scores while the Reader is closed. */
export class RecentPagePreloader {
  private readonly documents: DocumentPool;

  constructor(private readonly dependencies: PoolDependencies) {
    this.documents = new DocumentPool(dependencies);
    dependencies.viewer.subscribeToRestarts(() => this.documents.forgetDocuments());
    // A restore or a download can put another file, with other ink, under the same ID.
    dependencies.database.subscribeToCommits((writes) => {
      const documents = dependencies.database.getCollection(DOCUMENTS);
      for (const { definition, id } of writes) {
        if (definition === DOCUMENTS && !documents.getRecord(id)?.localPath)
          this.documents.closeDocument(id);
      }
    });
  }

  async preloadPages(environment: ReadingEnvironment, signal: AbortSignal): Promise<void> {
    const { database, viewer } = this.dependencies;
    const documentIds = selectRecentScores(database.getCollection(DOCUMENTS).getRecords()).map(
      ({ id }) => id,
    );
    this.documents.closeOtherDocuments(documentIds);
    await Promise.all(documentIds.map((documentId) => this.documents.openDocument(documentId)));
    if (signal.aborted || documentIds.length === 0) return;

    const views = documentIds.flatMap((documentId) => {
      const plan = planDocument(database, documentId);
      const sequence = new ViewSequence(
        plan?.items ?? [],
        database,
        this.documents,
        () => environment,
      );
      return sequence.findCursor(0, plan?.startPosition ?? 'start')?.view ?? [];
    });
    viewer.postCommand('prepareViews', { views });
  }
}
