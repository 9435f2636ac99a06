import { useState } from 'react';
import { useAppNavigation } from '../../../runtime/routes';
import { useBackButton } from '../../../runtime/useBackButton';
import { useDialogs } from '../../../ui/dialogs/DialogController';
import type { EditingSession } from '../EditingSession';

/** The two ways out of the editor. The system's Back button is Cancel. */
export function useEditorExit(session: EditingSession) {
  const navigation = useAppNavigation();
  const dialogs = useDialogs();
  const [isSaving, setIsSaving] = useState(false);

  function saveAndClose(): void {
    setIsSaving(true);
    dialogs.toast.setState(null);
    dialogs.reportFailure(
      'Your markings were not saved.',
      session
        .saveChanges()
        .then(() => navigation.goBack())
        .finally(() => setIsSaving(false)),
    );
  }

  async function confirmAndClose(): Promise<void> {
    if (isSaving) return;
    const isConfirmed =
      session.listChangedPages().length === 0 ||
      (await dialogs.askForConfirmation({
        title: 'Discard your changes?',
        message: 'The markings that you have made since the last save will be lost.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    dialogs.reportFailure('The draft was not removed.', session.discardChanges());
    navigation.goBack();
  }

  const onCancel = () => void confirmAndClose();
  useBackButton(true, onCancel);

  return { isSaving, onSave: saveAndClose, onCancel };
}
