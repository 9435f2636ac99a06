import { useEffect, useState, useSyncExternalStore } from 'react';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { useLibrary } from '../../library/ui/LibraryContext';
import { DocumentPool } from '../DocumentPool';
import { preloadLikelyViews } from '../preloading';
import { useReadingEnvironment } from './useReadingEnvironment';

/** Lets a screen appear before the PDF engine starts to work. */
const PRELOAD_DELAY_MS = 250;

/** Creates the pool that all reading sessions share, and preloads it while the Reader is closed. */
export function useDocumentPool(
  isReaderOpen: boolean,
  setListId: string | undefined,
): DocumentPool {
  const { database, viewer, services } = useRuntime();
  const environment = useReadingEnvironment();
  const { progress } = useLibrary().importQueue;
  const isImporting = useSyncExternalStore(progress.subscribe, () => progress.getState() !== null);
  const [documents] = useState(() => new DocumentPool(database, viewer, services.fileStore));

  useEffect(() => {
    if (isReaderOpen) return;
    if (isImporting) {
      // An import needs the engine, and replaces the file of a document that is damaged.
      documents.closeOtherDocuments([]);
      return;
    }
    const controller = new AbortController();
    const request = { database, viewer, documents, environment, setListId };
    const timer = setTimeout(
      () => void preloadLikelyViews(request, controller.signal),
      PRELOAD_DELAY_MS,
    );
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [database, viewer, documents, environment, setListId, isReaderOpen, isImporting]);

  return documents;
}
