import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import type { BackupSummary } from '../../../../protocol/api/backups';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { useDialogs } from '../../../ui/dialogs/DialogController';
import { Sheet } from '../../../ui/dialogs/Sheet';
import { Icon } from '../../../ui/Icon';
import { IconButton } from '../../../ui/IconButton';
import { ListRow } from '../../../ui/ListRow';
import { SectionHeader } from '../../../ui/SectionHeader';
import { Column } from '../../../ui/Stack';
import { useStore } from '../../../ui/useStore';
import type { CloudSession } from '../cloudSession';
import { describeBackupContents, describeRestore, formatDateTime } from '../formatting';
import type { RestoreSummary } from '../restore/restoreBackup';
import { RESTORE_TITLE, RestoreDialog } from './RestoreDialog';

export const BACKUP_LIST_TITLE = 'Choose a backup';
const COLLAPSED_BACKUP_COUNT = 3;

interface BackupListProps {
  session: CloudSession;
  onClose: () => void;
}

function DeviceBackups({ session, onClose, deviceId }: BackupListProps & { deviceId: string }) {
  const dialogs = useDialogs();
  const [isExpanded, setIsExpanded] = useState(false);
  const backups = useStore(session.catalog.state).backups.filter(
    (backup) => backup.deviceId === deviceId,
  );
  const isThisDevice = deviceId === session.backups.getSettings().deviceId;

  async function askToRestore(backup: BackupSummary) {
    const summary = await dialogs.showDialog<RestoreSummary>({
      label: RESTORE_TITLE,
      hasInput: true,
      render: (close) => <RestoreDialog session={session} backup={backup} onClose={close} />,
    });
    if (!summary) return;
    onClose();
    dialogs.showToast({ message: describeRestore(summary), isError: summary.corruptCount > 0 });
  }

  async function askToDelete({ id, createdAt }: BackupSummary) {
    const isConfirmed = await dialogs.askForConfirmation({
      title: `Delete the backup of ${formatDateTime(createdAt)}?`,
      message:
        backups.length === 1
          ? 'It is the only backup of that device. Markings and set lists that are nowhere else will be lost for good.'
          : 'Anything that is only in this backup will be lost for good.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    dialogs.reportFailure('The backup was not deleted.', session.catalog.removeBackup(id));
  }

  const expandButton = backups.length > COLLAPSED_BACKUP_COUNT && (
    <Button
      variant="plain"
      label={isExpanded ? 'Show latest' : `Show all ${backups.length}`}
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
    />
  );
  return (
    <Column>
      <SectionHeader
        title={isThisDevice ? 'This device' : (backups[0]?.deviceName ?? '')}
        trailing={expandButton}
      />
      {backups.slice(0, isExpanded ? undefined : COLLAPSED_BACKUP_COUNT).map((backup) => (
        <ListRow
          key={backup.id}
          title={formatDateTime(backup.createdAt)}
          subtitle={describeBackupContents(backup)}
          accessory={<Icon icon={ChevronRight} color="accent" />}
          onPress={() => void askToRestore(backup)}
          trailing={
            <IconButton
              icon={Trash}
              label={`Delete the backup of ${formatDateTime(backup.createdAt)}`}
              color="textMuted"
              onPress={() => void askToDelete(backup)}
            />
          }
        />
      ))}
    </Column>
  );
}

/** Lists the backups by device, starting with the device that was backed up last. */
export function BackupListDialog(props: BackupListProps) {
  const { backups } = useStore(props.session.catalog.state);
  const deviceIds = [...new Set(backups.map((backup) => backup.deviceId))];
  return (
    <Sheet title={BACKUP_LIST_TITLE} onClose={props.onClose}>
      {deviceIds.length === 0 && <AppText>There are no backups.</AppText>}
      {deviceIds.map((deviceId) => (
        <DeviceBackups key={deviceId} {...props} deviceId={deviceId} />
      ))}
      <AppText variant="caption" color="textMuted">
        Each device keeps its latest 10 backups, and one for each of the last 24 hours, 30 days and
        12 months in which it made any.
      </AppText>
    </Sheet>
  );
}
