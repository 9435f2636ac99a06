import { useAppNavigation } from '../../../runtime/routes';
import { useSettings } from '../../../runtime/useRecords';
import { BACKUP_SETTINGS } from '../../../storage/schemas/cloud';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import { useStore } from '../../../ui/useStore';
import { haveBackupsStopped } from '../backup/BackupRunner';
import type { CloudSession } from '../cloudSession';
import { useCloudConnector } from './CloudContext';
import { TransferSummary } from './TransferSummary';

function StoppedBackupsNotice({ session }: { session: CloudSession }) {
  const navigation = useAppNavigation();
  const settings = useSettings(BACKUP_SETTINGS, session.libraryId);
  if (!haveBackupsStopped(settings)) return null;
  return (
    <Notice severity="warning" title="Backups have stopped" description={settings.failure?.message}>
      <Button label="Open Cloud" onPress={() => navigation.navigate('Cloud')} />
    </Notice>
  );
}

/** What the Library shows of the cloud: unfinished transfers, and that backups have stopped. */
export function BackupNotice() {
  const { session } = useStore(useCloudConnector().state);
  if (!session) return null;
  return (
    <>
      <StoppedBackupsNotice session={session} />
      <TransferSummary queue={session.queue} />
    </>
  );
}
