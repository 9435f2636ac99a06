import type { LucideIcon } from 'lucide-react-native';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import FileX from 'lucide-react-native/icons/file-x';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { useRecord } from '../../../runtime/useRecords';
import { DOCUMENTS, type DocumentRecord } from '../../../storage/schemas/document';
import { Button } from '../../../ui/Button';
import { useDialogs } from '../../../ui/dialogs/DialogController';
import { EmptyState } from '../../../ui/EmptyState';
import { useCloudDocuments } from '../../cloud/ui/useCloudDocuments';
import type { ReadingSession } from '../ReadingSession';
import type { DisplayFailure } from '../readingState';
import { askForPassword } from './askForPassword';

const FAILURE_TEXTS: Record<
  DisplayFailure,
  { icon: LucideIcon; title: string; explanation: string; actionLabel: string }
> = {
  notOnDevice: {
    icon: CloudDownload,
    title: 'This file is not on this device',
    explanation:
      'has to be downloaded from the cloud, or imported again. Your markings will return with it.',
    actionLabel: 'Download',
  },
  passwordRequired: {
    icon: KeyRound,
    title: 'This file needs its password',
    explanation: 'is protected.',
    actionLabel: 'Enter password',
  },
  unreadable: {
    icon: FileX,
    title: 'This file could not be opened',
    explanation: 'could not be read.',
    actionLabel: 'Try again',
  },
  pageUnreadable: {
    icon: FileX,
    title: 'This page could not be shown',
    explanation: 'is damaged here. Its other pages may be fine.',
    actionLabel: 'Try again',
  },
};

/** Stands in for an item or a page that cannot be shown. Every kind of turn moves past it. */
export function FailureCard({
  session,
  failure,
}: {
  session: ReadingSession;
  failure: DisplayFailure;
}) {
  const dialogs = useDialogs();
  const cloud = useCloudDocuments();
  const { item, itemIndex, cursor } = session.state.getState();
  const document = useRecord(DOCUMENTS, item.documentId);
  const [isRecovering, setIsRecovering] = useState(false);
  const { icon, title, explanation, actionLabel } = FAILURE_TEXTS[failure];

  async function recoverDocument(record: DocumentRecord): Promise<void> {
    setIsRecovering(true);
    try {
      if (failure === 'notOnDevice') await cloud.downloadDocument(record);
      if (failure === 'passwordRequired') await askForPassword(dialogs, session.documents, record);
      await session.refreshView();
    } finally {
      setIsRecovering(false);
    }
  }

  return (
    <EmptyState icon={icon} title={title} description={`“${item.title}” ${explanation}`}>
      {(cursor !== null || itemIndex > 0) && (
        <Button label="Previous" onPress={() => void session.turnPage('back')} />
      )}
      {document && (failure !== 'notOnDevice' || cloud.canDownload(document)) && (
        <Button
          label={actionLabel}
          variant="primary"
          isBusy={isRecovering}
          onPress={() =>
            dialogs.reportFailure('The file is still unavailable.', recoverDocument(document))
          }
        />
      )}
      {(cursor !== null || itemIndex < session.plan.items.length - 1) && (
        <Button label="Skip" onPress={() => void session.turnPage('forward')} />
      )}
    </EmptyState>
  );
}
