import { useRuntime } from '../../../runtime/RuntimeContext';
import type { Annotation } from '../../../storage/schemas/annotation';
import { Button } from '../../../ui/Button';
import { useDialogs } from '../../../ui/dialogs/DialogController';
import { Notice } from '../../../ui/Notice';
import { replaceDrafts } from '../annotationRecords';
import { formatPageList } from '../formatPageList';

interface DraftNoticeProps {
  documentId: string;
  drafts: Annotation[];
  onRestore: () => void;
}

export function DraftNotice({ documentId, drafts, onRestore }: DraftNoticeProps) {
  const { database } = useRuntime();
  const dialogs = useDialogs();

  async function discardDrafts(): Promise<void> {
    const isConfirmed = await dialogs.askForConfirmation({
      title: 'Discard the draft?',
      message: 'Its unsaved markings will be lost. Saved markings stay.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) await replaceDrafts(database, documentId, []);
  }

  return (
    <Notice
      severity="warning"
      title="You have unsaved markings"
      description={`A draft of ${formatPageList(drafts)} was kept when editing was interrupted.`}
    >
      <Button label="Restore draft" variant="primary" onPress={onRestore} />
      <Button
        label="Discard draft"
        onPress={() => dialogs.reportFailure('The draft was not removed.', discardDrafts())}
      />
    </Notice>
  );
}
