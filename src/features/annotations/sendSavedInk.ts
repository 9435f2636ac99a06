import type { ViewerCommands } from '../../core/ViewerClient';
import type { Database } from '../../storage/Database';
import { ANNOTATIONS, type AnnotationFields } from '../../storage/schemas/annotation';
import { loadAnnotations } from './annotationRecords';

/** Resolves when the viewer displays the ink. The document must be open or opening. */
export async function sendInk(
  viewer: ViewerCommands,
  documentId: string,
  annotations: AnnotationFields[],
): Promise<void> {
  const pages = annotations.map(({ id, page, strokes, notes, textPage }) => ({
    annotationId: id,
    pageIndex: page,
    strokes,
    notes,
    textLayout: textPage?.layout,
  }));
  if (pages.length > 0) await viewer.sendCommand('updateInk', { documentId, pages });
}

/** Gives the viewer a document's saved ink. The Reader awaits it before it shows a page. */
export async function sendSavedInk(
  database: Database,
  viewer: ViewerCommands,
  documentId: string,
): Promise<void> {
  await sendInk(viewer, documentId, await loadAnnotations(database, ANNOTATIONS, documentId));
}
