import { useEffect } from 'react';
import { formatCount } from '../../../core/formatting';
import { useAppNavigation } from '../../../runtime/routes';
import { useDialogs } from '../../../ui/dialogs/DialogController';
import { IMPORT_FAILED_MESSAGE } from '../import/importErrors';
import { useLibrary } from './LibraryContext';

/** Reports files that arrive while another screen covers the Library and its notices. */
export function useIncomingFileToasts(): void {
  const { incomingResults } = useLibrary();
  const dialogs = useDialogs();
  const navigation = useAppNavigation();

  useEffect(() => {
    return incomingResults.subscribe((results) => {
      if (navigation.isFocused() || results.length === 0) return;
      const failure = results.find((result) => result.status === 'failed');
      const message = failure
        ? `${IMPORT_FAILED_MESSAGE}: ${failure.fileName}. ${failure.cause}`
        : `${formatCount(results.length, 'document')} ready in your Library.`;
      dialogs.showToast({ message, isError: failure !== undefined });
    });
  }, [incomingResults, dialogs, navigation]);
}
