import KeyRound from 'lucide-react-native/icons/key-round';
import Unplug from 'lucide-react-native/icons/unplug';
import { isCloudError } from '../../../core/CloudError';
import { describeError } from '../../../core/errors';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { useDialogs } from '../../../ui/dialogs/DialogController';
import { Sheet } from '../../../ui/dialogs/Sheet';
import { MenuButton } from '../../../ui/MenuButton';
import { Notice } from '../../../ui/Notice';
import { ProgressBar } from '../../../ui/Progress';
import { SectionHeader } from '../../../ui/SectionHeader';
import { Column } from '../../../ui/Stack';
import { useStore } from '../../../ui/useStore';
import type { CloudSession } from '../cloudSession';
import { formatByteSize } from '../formatting';
import { useCloudConnector } from './CloudContext';
import { ConnectForm } from './ConnectForm';

const CONNECT_TITLE = 'Connect to a server';

/** Says where files go, how much space they take, and why the server did not answer. */
export function ServerSection({ session: { store, catalog } }: { session: CloudSession }) {
  const dialogs = useDialogs();
  const connector = useCloudConnector();
  const { credentials } = useStore(connector.state);
  const { library, error, isRefreshing } = useStore(catalog.state);

  function showConnectDialog() {
    void dialogs.showDialog({
      label: CONNECT_TITLE,
      hasInput: true,
      render: (close) => (
        <Sheet title={CONNECT_TITLE} onClose={() => close()}>
          <ConnectForm onConnected={() => close()} />
        </Sheet>
      ),
    });
  }

  async function askToDisconnect() {
    const isConfirmed = await dialogs.askForConfirmation({
      title: 'Disconnect from the server?',
      message:
        'Backups will stop. Nothing is deleted here or in the cloud. You will need the library key to connect again.',
      confirmLabel: 'Disconnect',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    dialogs.reportFailure('The app is still connected.', connector.disconnectFromServer());
  }

  function showServerMenu() {
    const onSelect = () => void askToDisconnect();
    dialogs.showMenu({
      title: 'Server',
      items: [
        { label: 'Change address or key', icon: KeyRound, onSelect: showConnectDialog },
        ...(credentials
          ? [{ label: 'Disconnect', icon: Unplug, isDestructive: true, onSelect }]
          : []),
      ],
    });
  }

  return (
    <Column>
      <SectionHeader
        title="Server"
        trailing={<MenuButton subject="the server" onPress={showServerMenu} />}
      />
      <Column gap="sm">
        <AppText>{store.description}</AppText>
        {library && (
          <>
            <ProgressBar
              label="Storage used"
              fraction={Math.min(1, library.usedBytes / library.quotaBytes)}
            />
            <AppText variant="caption" color="textMuted">
              {formatByteSize(library.usedBytes)} of {formatByteSize(library.quotaBytes)} used
            </AppText>
          </>
        )}
        {error !== null && (
          <Notice
            severity="error"
            title="Cloud files could not be loaded"
            description={describeError(error)}
          >
            {isCloudError(error, 'unauthorized') ? (
              <Button label="Enter a new key" onPress={showConnectDialog} />
            ) : (
              <Button
                label="Try again"
                isBusy={isRefreshing}
                onPress={() => void catalog.refreshContents()}
              />
            )}
          </Notice>
        )}
      </Column>
    </Column>
  );
}
