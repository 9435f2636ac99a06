import { useEffect, useState } from 'react';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { TUNE_LISTS } from '../../../storage/schemas/tuneList';
import { useDialogs } from '../../../ui/dialogs/DialogController';

function waitForPaint(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 0)));
}

/** Loads one document's tunes, or all, after the first paint. Returns `true` until that ends. */
export function useLoadTunes(documentId?: string): boolean {
  const { database } = useRuntime();
  const dialogs = useDialogs();
  const [isLoading, setIsLoading] = useState(true);

  useEffect(() => {
    const loading = waitForPaint().then(() => database.loadCollection(TUNE_LISTS, documentId));
    dialogs.reportFailure(
      'The tunes could not be loaded.',
      loading.finally(() => setIsLoading(false)),
    );
  }, [database, dialogs, documentId]);

  return isLoading;
}
