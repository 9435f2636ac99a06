import { hasMarkings } from '../../../ink/pageInk';
import type { CollectionDefinition } from '../../storage/collectionDefinition';
import type { Database } from '../../storage/Database';
import {
  ANNOTATION_DRAFTS,
  ANNOTATIONS,
  getAnnotationIdPrefix,
  type Annotation,
  type AnnotationFields,
} from '../../storage/schemas/annotation';
import type { WriteBatch } from '../../storage/WriteBatch';

type Definition = CollectionDefinition<Annotation>;

/** Returns a document's loaded annotations or drafts, in page order. */
function listAnnotations(database: Database, definition: Definition, documentId: string) {
  return database
    .getCollection(definition)
    .getRecords()
    .filter((annotation) => annotation.documentId === documentId)
    .sort((first, second) => first.page - second.page);
}

export async function loadAnnotations(
  database: Database,
  definition: Definition,
  documentId: string,
): Promise<Annotation[]> {
  await database.loadCollection(definition, getAnnotationIdPrefix(documentId));
  return listAnnotations(database, definition, documentId);
}

function deleteDrafts(database: Database, batch: WriteBatch, documentId: string): void {
  for (const { id } of listAnnotations(database, ANNOTATION_DRAFTS, documentId)) {
    batch.deleteRecord(ANNOTATION_DRAFTS, id);
  }
}

/** Makes `pages` the document's only drafts. Its drafts must be loaded. */
export function replaceDrafts(
  database: Database,
  documentId: string,
  pages: AnnotationFields[],
): Promise<void> {
  return database.commitBatch((batch) => {
    deleteDrafts(database, batch, documentId);
    for (const page of pages) batch.putRecord(ANNOTATION_DRAFTS, page);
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
