import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { formatCount, formatTimeAgo } from '../../../core/formatting';
import { useRecords, useSettings } from '../../../runtime/useRecords';
import { BACKUP_SETTINGS, type BackupSettings } from '../../../storage/schemas/cloud';
import { DOCUMENTS } from '../../../storage/schemas/document';
import { SET_LISTS } from '../../../storage/schemas/setList';
import { AppText } from '../../../ui/AppText';
import { Button, ButtonRow } from '../../../ui/Button';
import { useDialogs } from '../../../ui/dialogs/DialogController';
import { Notice } from '../../../ui/Notice';
import { ProgressBar } from '../../../ui/Progress';
import { SectionHeader } from '../../../ui/SectionHeader';
import { Column } from '../../../ui/Stack';
import { SwitchRow } from '../../../ui/SwitchRow';
import { useStore } from '../../../ui/useStore';
import { haveBackupsStopped } from '../backup/BackupRunner';
import type { CloudSession } from '../cloudSession';
import { BACKUP_LIST_TITLE, BackupListDialog } from './BackupListDialog';

const SAVE_FAILURE_SUMMARY = 'The backup settings were not saved.';

function BackupProblem({ settings }: { settings: BackupSettings }) {
  const { failure, lastBackup } = settings;
  if (failure) {
    return (
      <Notice
        severity={failure.isRetryable ? 'warning' : 'error'}
        title={haveBackupsStopped(settings) ? 'Backups have stopped' : 'The backup did not finish'}
        description={failure.message + (failure.isRetryable ? ' It will be tried again.' : '')}
      />
    );
  }
  if (!lastBackup?.omittedFileCount) return null;
  return (
    <Notice
      severity="warning"
      title={`The backup lacks ${formatCount(lastBackup.omittedFileCount, 'file')}`}
      description="A file that is missing or damaged on this device cannot be backed up, though its markings are. Import it again."
    />
  );
}

export function BackupSection({ session }: { session: CloudSession }) {
  const { backups, catalog, libraryId } = session;
  const dialogs = useDialogs();
  const settings = useSettings(BACKUP_SETTINGS, libraryId);
  const progress = useStore(backups.progress);
  const contents = useStore(catalog.state);
  const hasBackups = contents.backups.length > 0;
  const isCatalogCurrent = contents.library && !contents.isRefreshing && contents.error === null;
  const isBackupMissing =
    isCatalogCurrent && !contents.backups.some(({ id }) => id === settings.lastBackup?.id);
  const isLibraryEmpty = useRecords(DOCUMENTS).length + useRecords(SET_LISTS).length === 0;

  function describeStatus(): string {
    if (progress !== null) return 'Backing up…';
    if (isLibraryEmpty && hasBackups) return 'There is a backup that you can restore.';
    if (isLibraryEmpty) return 'There is nothing to back up yet.';
    if (!settings.lastBackup) return 'This device has not been backed up yet.';
    if (isBackupMissing) return 'The last backup is no longer on the server.';
    return `Last backed up ${formatTimeAgo(settings.lastBackup.completedAt)}.`;
  }

  function showBackupList() {
    void dialogs.showDialog({
      label: BACKUP_LIST_TITLE,
      render: (close) => <BackupListDialog session={session} onClose={() => close()} />,
    });
  }

  return (
    <Column>
      <SectionHeader title="Backup" />
      <Column gap="md">
        <SwitchRow
          label="Back up automatically"
          description="Documents, markings, bookmarks, tunes, set lists and settings"
          isOn={settings.isAutomatic}
          onChange={(isOn) =>
            dialogs.reportFailure(SAVE_FAILURE_SUMMARY, backups.setAutomatic(isOn))
          }
        />
        <AppText role="status" variant="bodyStrong">
          {describeStatus()}
        </AppText>
        {progress === null ? (
          <BackupProblem settings={settings} />
        ) : (
          <ProgressBar label="Backing up" fraction={progress} />
        )}
        <ButtonRow>
          {progress === null ? (
            <Button
              label="Back up now"
              icon={CloudUpload}
              variant={isLibraryEmpty ? 'secondary' : 'primary'}
              disabled={isLibraryEmpty}
              onPress={() => dialogs.reportFailure(SAVE_FAILURE_SUMMARY, backups.runBackup())}
            />
          ) : (
            <Button
              label="Cancel backup"
              onPress={() => dialogs.reportFailure(SAVE_FAILURE_SUMMARY, backups.cancelBackup())}
            />
          )}
          <Button
            label="Restore"
            icon={RotateCcw}
            variant={isLibraryEmpty && hasBackups ? 'primary' : 'secondary'}
            disabled={!hasBackups}
            onPress={showBackupList}
          />
        </ButtonRow>
      </Column>
    </Column>
  );
}
