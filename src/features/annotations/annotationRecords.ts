import { hasMarkings } from '../../../ink/pageInk';
import type { CollectionDefinition, RecordFields } from '../../storage/collectionDefinition';
import type { Database } from '../../storage/Database';
import {
  ANNOTATION_DRAFTS,
  ANNOTATIONS,
  getAnnotationIdPrefix,
  type Annotation,
  type AnnotationDraft,
  type AnnotationFields,
} from '../../storage/schemas/annotation';
import type { WriteBatch } from '../../storage/WriteBatch';

/** Returns a document's loaded annotations or drafts, in page order. */
function listAnnotations<Value extends Annotation>(
  database: Database,
  definition: CollectionDefinition<Value>,
  documentId: string,
) {
  return database
    .getCollection(definition)
    .getRecords()
    .filter((annotation) => annotation.documentId === documentId)
    .sort((first, second) => first.page - second.page);
}

export async function loadAnnotations<Value extends Annotation>(
  database: Database,
  definition: CollectionDefinition<Value>,
  documentId: string,
): Promise<Value[]> {
  await database.loadCollection(definition, getAnnotationIdPrefix(documentId));
  return listAnnotations(database, definition, documentId);
}

function deleteDrafts(database: Database, batch: WriteBatch, documentId: string): void {
  for (const { id } of listAnnotations(database, ANNOTATION_DRAFTS, documentId)) {
    batch.deleteRecord(ANNOTATION_DRAFTS, id);
  }
}

/** The document's drafts must be loaded. */
export function replaceDrafts(
  database: Database,
  documentId: string,
  drafts: RecordFields<AnnotationDraft>[],
): Promise<void> {
  return database.commitBatch((batch) => {
    deleteDrafts(database, batch, documentId);
    for (const draft of drafts) batch.putRecord(ANNOTATION_DRAFTS, draft);
  });
}

/** Stores `pages` and deletes the document's drafts, in one transaction. */
export function saveAnnotations(
  database: Database,
  documentId: string,
  pages: AnnotationFields[],
): Promise<void> {
  return database.commitBatch((batch) => {
    deleteDrafts(database, batch, documentId);
    for (const page of pages) {
      if (hasMarkings(page)) batch.putRecord(ANNOTATIONS, page);
      else batch.deleteRecord(ANNOTATIONS, page.id);
    }
  });
}
