import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useEffect, useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import type { StackScreenProps } from '../../../runtime/routes';
import { useSettings } from '../../../runtime/useRecords';
import { BACKUP_SETTINGS } from '../../../storage/schemas/cloud';
import { IconButton } from '../../../ui/IconButton';
import { LoadingState } from '../../../ui/Progress';
import { Screen, ScreenScrollView } from '../../../ui/Screen';
import { Column, Row } from '../../../ui/Stack';
import { useSizeClass } from '../../../ui/theme';
import { useStore } from '../../../ui/useStore';
import type { CloudSession } from '../cloudSession';
import { BackupSection } from './BackupSection';
import { useCloudConnector } from './CloudContext';
import { CloudFileList } from './CloudFileList';
import { CloudSetup } from './CloudSetup';
import { ServerSection } from './ServerSection';

/** Refreshes when the screen opens, the network changes, or a backup or the transfers finish. */
function useCatalogRefresh({ catalog, queue, connectivity, libraryId }: CloudSession): void {
  const isOnline = useStore(connectivity);
  const lastBackupTime = useSettings(BACKUP_SETTINGS, libraryId).lastBackup?.completedAt;
  const isTransferring = useSyncExternalStore(queue.transfers.subscribe, () =>
    queue.listTransfers().some(({ status }) => status === 'running'),
  );
  useEffect(() => {
    void catalog.refreshContents();
  }, [catalog, isOnline, lastBackupTime, isTransferring]);
}

function ConnectedContent({ session }: { session: CloudSession }) {
  const isCompact = useSizeClass() === 'compact';
  useCatalogRefresh(session);
  const sections = (
    <>
      <ServerSection session={session} />
      <BackupSection session={session} />
    </>
  );
  if (isCompact) return <CloudFileList session={session}>{sections}</CloudFileList>;
  return (
    <Row fill style={styles.columns}>
      <Column style={styles.sideColumn}>
        <ScreenScrollView>{sections}</ScreenScrollView>
      </Column>
      <Column fill>
        <CloudFileList session={session} />
      </Column>
    </Row>
  );
}

export function CloudScreen({ navigation }: StackScreenProps<'Cloud'>) {
  const { status, session } = useStore(useCloudConnector().state);
  const refreshButton = session && (
    <IconButton
      icon={RefreshCw}
      label="Refresh"
      onPress={() => void session.catalog.refreshContents()}
    />
  );
  return (
    <Screen title="Cloud" onBack={() => navigation.goBack()} actions={refreshButton}>
      {session && <ConnectedContent session={session} />}
      {!session && (status === 'loading' ? <LoadingState label="Loading" /> : <CloudSetup />)}
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { alignItems: 'stretch' },
  sideColumn: { width: '45%', maxWidth: 440 },
});
