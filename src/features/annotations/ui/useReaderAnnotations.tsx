import { useEffect, useEffectEvent, useSyncExternalStore, type ReactNode } from 'react';
import type { ViewerEvent } from '../../../../protocol/viewer/messages';
import { useAppNavigation, type AnnotateParams } from '../../../runtime/routes';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { ANNOTATION_DRAFTS } from '../../../storage/schemas/annotation';
import { DOCUMENTS } from '../../../storage/schemas/document';
import { useDialogs } from '../../../ui/dialogs/DialogController';
import { loadAnnotations } from '../annotationRecords';
import { DraftNotice } from './DraftNotice';
import { shareMarkedPdf } from './shareMarkedPdf';

interface ReaderAnnotations {
  /** An offer to recover a draft, or `null`. The Reader shows it below its top bar. */
  notice: ReactNode;
  /** Exports the current PDF with its markings. */
  exportPdf: () => void;
}

function useDocumentDrafts(documentId: string | undefined) {
  const { database } = useRuntime();
  const dialogs = useDialogs();
  useEffect(() => {
    if (!documentId) return;
    const loading = loadAnnotations(database, ANNOTATION_DRAFTS, documentId);
    dialogs.reportFailure('Your unsaved markings could not be read.', loading);
  }, [database, dialogs, documentId]);

  const { subscribe, getRecords } = database.getCollection(ANNOTATION_DRAFTS);
  return useSyncExternalStore(subscribe, getRecords).filter(
    (draft) => draft.documentId === documentId,
  );
}

/** `current` is what the Reader shows, or `null` if that is not a PDF or an EPUB. */
export function useReaderAnnotations(current: AnnotateParams | null): ReaderAnnotations {
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const dialogs = useDialogs();
  const documentId = current?.view.documentId;
  const drafts = useDocumentDrafts(documentId);
  const [firstDraft] = drafts;

  function openAnnotation(annotationId: string): void {
    if (current) navigation.navigate('Annotate', { ...current, annotationId });
  }

  const handleViewerEvent = useEffectEvent((event: ViewerEvent) => {
    if (event.type === 'inkMarkerPressed') openAnnotation(event.annotationId);
  });
  useEffect(() => runtime.viewer.subscribeToEvents((event) => handleViewerEvent(event)), [runtime]);

  return {
    notice: firstDraft ? (
      <DraftNotice
        documentId={firstDraft.documentId}
        drafts={drafts}
        onRestore={() => openAnnotation(firstDraft.id)}
      />
    ) : null,
    exportPdf() {
      const document =
        documentId && runtime.database.getCollection(DOCUMENTS).getRecord(documentId);
      if (!document) return;
      dialogs.reportFailure(
        'The PDF was not exported.',
        shareMarkedPdf(runtime, dialogs, document),
      );
    },
  };
}
