import { useRuntime } from '../../../runtime/RuntimeContext';
import { useSettings } from '../../../runtime/useRecords';
import { DISPLAY_SETTINGS, type DisplaySettings } from '../../../storage/schemas/displaySettings';
import { updateSettings } from '../../../storage/settings';
import { useDialogs } from '../../../ui/dialogs/DialogController';

/** Returns a document's display settings, and a function that saves changes to them. */
export function useDisplaySettings(documentId: string) {
  const { database } = useRuntime();
  const dialogs = useDialogs();
  function changeSettings(changes: Partial<DisplaySettings>): void {
    dialogs.reportFailure(
      'The change was not saved.',
      updateSettings(database, DISPLAY_SETTINGS, changes, documentId),
    );
  }
  return [useSettings(DISPLAY_SETTINGS, documentId), changeSettings] as const;
}
