import { z } from 'zod';
import { pageInkSchema } from '../../../ink/pageInk';
import { textPageSchema } from '../../../ink/textPage';
import { pageIndexSchema } from '../../../protocol/viewer/documents';
import {
  recordSchema,
  type CollectionDefinition,
  type RecordFields,
} from '../collectionDefinition';

const annotationSchema = recordSchema.extend({
  documentId: z.string(),
  page: pageIndexSchema,
  ...pageInkSchema.shape,
  /** The screen of an EPUB that the ink was drawn on. Absent in a PDF. */
  textPage: textPageSchema.optional(),
});
export type Annotation = z.infer<typeof annotationSchema>;
export type AnnotationFields = RecordFields<Annotation>;

export const ANNOTATIONS: CollectionDefinition<Annotation> = {
  name: 'annotation',
  schema: annotationSchema,
};

const annotationDraftSchema = annotationSchema.extend({
  /** The strokes and notes of the saved page when editing began. A restore only adds to them. */
  baseMarkingCount: z.int().min(0).optional(),
});
export type AnnotationDraft = z.infer<typeof annotationDraftSchema>;

/** The unsaved state of the annotation with the same ID. */
export const ANNOTATION_DRAFTS: CollectionDefinition<AnnotationDraft> = {
  name: 'annotationDraft',
  schema: annotationDraftSchema,
};

/** The `idPrefix` with which `loadCollection` loads one document's annotations or drafts. */
export function getAnnotationIdPrefix(documentId: string): string {
  return `${documentId}/`;
}

/** `pageKey` is the page index in a PDF, and a UUID in an EPUB. */
export function getAnnotationId(documentId: string, pageKey: number | string): string {
  return `${getAnnotationIdPrefix(documentId)}${pageKey}`;
}
