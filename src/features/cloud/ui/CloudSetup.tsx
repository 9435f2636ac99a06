import { StyleSheet } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import { ScreenScrollView } from '../../../ui/Screen';
import { Column } from '../../../ui/Stack';
import { useStore } from '../../../ui/useStore';
import { useCloudConnector } from './CloudContext';
import { ConnectForm } from './ConnectForm';

export function CloudSetup() {
  const connector = useCloudConnector();
  const { status } = useStore(connector.state);
  return (
    <ScreenScrollView>
      <Column gap="xl" style={styles.content}>
        {status === 'failed' && (
          <Notice
            severity="error"
            title="Your saved connection could not be read"
            description="Try again, or enter the address and key once more."
          >
            <Button label="Try again" onPress={() => void connector.loadCredentials()} />
          </Notice>
        )}
        <Column gap="sm">
          <AppText role="heading" aria-level={2} variant="title">
            Cloud is not set up
          </AppText>
          <AppText color="textMuted">
            Your own server can keep a copy of every document, marking and set list, so that a lost
            device loses nothing. There is no account: enter the address and library key that you
            got from whoever runs the server.
          </AppText>
        </Column>
        <ConnectForm />
        <AppText variant="caption" color="textMuted">
          No server yet? One comes with this app’s source code, and its guide, docs/server.md, shows
          how to start it and make a key.
        </AppText>
      </Column>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: { width: '100%', maxWidth: 480, alignSelf: 'center' },
});
