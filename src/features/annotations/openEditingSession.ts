import { mergeInk } from '../../../ink/mergeInk';
import { countMarkings } from '../../../ink/pageInk';
import { UserFacingError } from '../../core/errors';
import { createUuid } from '../../core/uuid';
import type { ViewerCommands } from '../../core/ViewerClient';
import {
  ANNOTATION_DRAFTS,
  ANNOTATIONS,
  getAnnotationId,
  type Annotation,
  type AnnotationDraft,
  type AnnotationFields,
} from '../../storage/schemas/annotation';
import { DOCUMENTS } from '../../storage/schemas/document';
import { loadAnnotations } from './annotationRecords';
import { EditingSession, type AnnotationDependencies } from './EditingSession';

interface EditingTarget {
  documentId: string;
  pageIndex: number;
  /** Starts at this annotation or draft instead of at what the Reader displays. */
  annotationId?: string;
}

interface PageList {
  /** Every page that can be edited, without its ink. */
  blankPages: AnnotationFields[];
  startId: string;
}

const NO_INK = { strokes: [], notes: [] };

function listPdfPages(target: EditingTarget, pageCount: number): PageList {
  const { documentId, pageIndex, annotationId } = target;
  return {
    blankPages: Array.from({ length: pageCount }, (_, page) => ({
      id: getAnnotationId(documentId, page),
      documentId,
      page,
      ...NO_INK,
    })),
    startId: annotationId ?? getAnnotationId(documentId, pageIndex),
  };
}

/** An EPUB's pages are its annotated screens and the displayed one. */
async function listTextPages(
  { documentId, pageIndex, annotationId }: EditingTarget,
  annotations: Annotation[],
  viewer: ViewerCommands,
): Promise<PageList> {
  const blankPages = annotations.map((annotation): AnnotationFields => ({
    ...annotation,
    ...NO_INK,
  }));
  if (annotationId) return { blankPages, startId: annotationId };

  const captured = await viewer.sendCommand('captureTextPage', {});
  if (!captured) throw new UserFacingError('It has no text or picture to attach markings to.');
  if (captured.annotationId) return { blankPages, startId: captured.annotationId };

  const { textPage } = captured;
  // The viewer knows only saved screens, not those of drafts.
  const layoutJson = JSON.stringify(textPage.layout);
  const drafted = blankPages.find((page) => JSON.stringify(page.textPage?.layout) === layoutJson);
  if (drafted) return { blankPages, startId: drafted.id };

  const id = getAnnotationId(documentId, createUuid());
  const newPage = { id, documentId, page: pageIndex, textPage, ...NO_INK };
  return { blankPages: [...blankPages, newPage], startId: id };
}

/** A restore from the cloud may have changed the page since the draft was written. */
function recoverDraft(draft: AnnotationDraft, saved: Annotation | undefined): AnnotationFields {
  return saved && countMarkings(saved) !== draft.baseMarkingCount
    ? { ...draft, ...mergeInk(draft, saved) }
    : draft;
}

function indexById<Value extends Annotation>(annotations: Value[]): Map<string, Value> {
  return new Map(annotations.map((annotation) => [annotation.id, annotation]));
}

/** The session includes the document's drafts, so that its own drafts never overwrite them. */
export async function openEditingSession(
  dependencies: AnnotationDependencies,
  target: EditingTarget,
): Promise<EditingSession> {
  const { database, viewer } = dependencies;
  const { documentId } = target;
  const saved = indexById(await loadAnnotations(database, ANNOTATIONS, documentId));
  const drafts = indexById(await loadAnnotations(database, ANNOTATION_DRAFTS, documentId));
  const document = database.getCollection(DOCUMENTS).getRecord(documentId);
  const { blankPages, startId } =
    document?.type === 'pdf'
      ? listPdfPages(target, document.pageCount ?? target.pageIndex + 1)
      : await listTextPages(target, [...new Map([...drafts, ...saved]).values()], viewer);

  const savedPages = blankPages
    .map((page) => saved.get(page.id) ?? page)
    .sort((first, second) => first.page - second.page);
  const pages = savedPages.map((page) => {
    const draft = drafts.get(page.id);
    return draft ? recoverDraft(draft, saved.get(page.id)) : page;
  });
  const currentIndex = Math.max(
    0,
    pages.findIndex((page) => page.id === startId),
  );
  return new EditingSession(dependencies, documentId, savedPages, { pages, currentIndex });
}
