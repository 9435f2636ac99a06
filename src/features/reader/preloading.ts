import { MAX_FILE_SIZE_BYTES } from '../../../protocol/api/files';
import type { ViewerClient } from '../../core/ViewerClient';
import type { Database } from '../../storage/Database';
import { DOCUMENTS } from '../../storage/schemas/document';
import { selectRecentDocuments, sortNewestFirst } from '../library/documentOrder';
import type { DocumentPool } from './DocumentPool';
import { planDocument, planSetList, type ReadingPlan } from './readingItem';
import { ViewSequence } from './ViewSequence';
import type { ReadingEnvironment } from './viewSteps';

/** Each prepared page takes up to 30 MB on a tablet, with the compositor's copy. */
const MAX_PLAN_COUNT = 6;
/** A phone's viewer holds each open file as a whole, and must have room for the largest anyway. */
const MAX_TOTAL_SIZE_BYTES = MAX_FILE_SIZE_BYTES;

interface PreloadRequest {
  database: Database;
  viewer: ViewerClient;
  documents: DocumentPool;
  environment: ReadingEnvironment;
  /** The set list that is on the screen. */
  setListId: string | undefined;
}

function getStartDocumentId({ items, startItemIndex }: ReadingPlan): string {
  return items[startItemIndex]?.documentId ?? '';
}

/** Lists what the user may open next: the displayed set, a new import, and the recent documents. */
function listLikelyPlans({ database, setListId }: PreloadRequest): ReadingPlan[] {
  const documents = database.getCollection(DOCUMENTS).getRecords();
  const recent = selectRecentDocuments(documents);
  const lastOpenedAt = recent[0]?.lastOpenedAt ?? '';
  const newImports = documents.filter(({ createdAt }) => createdAt > lastOpenedAt);
  return [
    setListId === undefined ? null : planSetList(database, setListId),
    ...[...sortNewestFirst(newImports).slice(0, 1), ...recent].map(({ id }) =>
      planDocument(database, id),
    ),
  ].filter((plan) => plan !== null);
}

function selectPreloadablePlans(request: PreloadRequest): ReadingPlan[] {
  const plans: ReadingPlan[] = [];
  let freeBytes = MAX_TOTAL_SIZE_BYTES;
  for (const plan of listLikelyPlans(request)) {
    const document = request.database.getCollection(DOCUMENTS).getRecord(getStartDocumentId(plan));
    if (document?.type !== 'pdf' || document.needsPassword || !document.localPath) continue;
    if (document.sizeBytes > freeBytes) continue;
    plans.push(plan);
    freeBytes -= document.sizeBytes;
  }
  return plans.slice(0, MAX_PLAN_COUNT);
}

/** Renders the first view of the scores that are likely to be opened, and closes other documents. */
export async function preloadLikelyViews(
  request: PreloadRequest,
  signal: AbortSignal,
): Promise<void> {
  const { database, viewer, documents, environment } = request;
  const plans = selectPreloadablePlans(request);
  const documentIds = plans.map(getStartDocumentId);
  documents.closeStaleDocuments();
  documents.closeOtherDocuments(documentIds);
  await Promise.all(documentIds.map((documentId) => documents.openDocument(documentId)));
  if (signal.aborted || plans.length === 0) return;

  const views = plans.flatMap(({ items, startItemIndex, startPosition }) => {
    const sequence = new ViewSequence(items, database, documents, () => environment);
    return sequence.findCursor(startItemIndex, startPosition ?? 'start')?.view ?? [];
  });
  viewer.postCommand('prepareViews', { views });
}
