import { useEffect, useRef, useState } from 'react';
import type { BackupSummary } from '../../../../protocol/api/backups';
import { describeError } from '../../../core/errors';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { useDialogs } from '../../../ui/dialogs/DialogController';
import { Sheet } from '../../../ui/dialogs/Sheet';
import { Notice } from '../../../ui/Notice';
import { ProgressBar } from '../../../ui/Progress';
import { Column } from '../../../ui/Stack';
import { SwitchRow } from '../../../ui/SwitchRow';
import { isLibraryEmpty } from '../backup/BackupRunner';
import type { CloudSession } from '../cloudSession';
import { describeBackupContents, formatDateTime } from '../formatting';
import { restoreBackup, type RestoreSummary } from '../restore/restoreBackup';

export const RESTORE_TITLE = 'Restore this backup?';

interface RestoreDialogProps {
  session: CloudSession;
  backup: BackupSummary;
  onClose: (summary?: RestoreSummary) => void;
}

/** Closing the dialog cancels a restore that has not yet written anything. */
export function RestoreDialog({ session, backup, onClose }: RestoreDialogProps) {
  const dialogs = useDialogs();
  const [includesDeleted, setIncludesDeleted] = useState(false);
  const [wasAutomatic] = useState(session.backups.getSettings().isAutomatic);
  // Someone who restores onto a new device expects it to be protected like the old one.
  const [startsBackups, setStartsBackups] = useState(() => isLibraryEmpty(session.database));
  const [progress, setProgress] = useState<number | null>(null);
  const [failure, setFailure] = useState<string | null>(null);
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function startRestore(): Promise<void> {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setFailure(null);
    setProgress(0);
    try {
      const options = { includesDeleted, signal, onProgress: setProgress };
      onClose(await restoreBackup(session, backup.id, options));
      if (startsBackups && !wasAutomatic) {
        dialogs.reportFailure('Backups were not turned on.', session.backups.setAutomatic(true));
      }
    } catch (error) {
      setFailure(describeError(error));
      setProgress(null);
    }
  }

  const footer = (
    <>
      <Button label="Cancel" onPress={() => onClose()} />
      <Button
        label="Restore backup"
        variant="primary"
        isBusy={progress !== null}
        onPress={() => void startRestore()}
      />
    </>
  );
  return (
    <Sheet title={RESTORE_TITLE} onClose={() => onClose()} footer={footer}>
      <Column>
        <AppText variant="bodyStrong">
          {backup.deviceName}, {formatDateTime(backup.createdAt)}
        </AppText>
        <AppText color="textMuted">{describeBackupContents(backup)}</AppText>
      </Column>
      <AppText>
        The backup is added to what is on this device. Your newer work stays, and where a page has
        different markings in each, both are kept.
      </AppText>
      <SwitchRow
        label="Bring back deleted items"
        description="Also restore what you have deleted since this backup"
        isOn={includesDeleted}
        disabled={progress !== null}
        onChange={setIncludesDeleted}
      />
      {!wasAutomatic && (
        <SwitchRow
          label="Back up this device from now on"
          description="Its backups are kept apart from those of other devices"
          isOn={startsBackups}
          disabled={progress !== null}
          onChange={setStartsBackups}
        />
      )}
      {progress !== null && <ProgressBar label="Restoring" fraction={progress} />}
      {failure !== null && (
        <Notice
          severity="error"
          title="The restore did not finish. Run it again to complete it."
          description={failure}
        />
      )}
    </Sheet>
  );
}
