import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type { PageInput } from '../../../../protocol/viewer/messages';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { useDialogs } from '../../../ui/dialogs/DialogController';
import { LoadingState, ProgressBar } from '../../../ui/Progress';
import { Column } from '../../../ui/Stack';
import { useColors } from '../../../ui/theme';
import { TurnSurface } from '../../../ui/TurnSurface';
import { useStore } from '../../../ui/useStore';
import type { WebPageClient } from '../WebPageClient';
import { BackendRequiredCard, OfflineCard, PageFailureCard } from './PageFailureCard';
import { useWebAccess } from './useWebAccess';

interface WebPageViewProps {
  client: WebPageClient;
  isReadingView: boolean;
  isLocked?: boolean;
  onInput: (input: PageInput) => void;
}

/** The page of `client`, or a card that says why it is not shown. */
export function WebPageView({
  client,
  isReadingView,
  isLocked = false,
  onInput,
}: WebPageViewProps) {
  const { WebPageHost } = useRuntime().services;
  const { credentials, isOnline, isBackendMissing } = useWebAccess();
  const { url, loadProgress, failure, shownPage } = useStore(client.state);
  const dialogs = useDialogs();
  const colors = useColors();

  useEffect(
    () => client.setOptions({ isReadingView, isLocked, colors }),
    [client, isReadingView, isLocked, colors],
  );

  const handleInput = useEffectEvent(onInput);
  useEffect(() => client.subscribeToInput((input) => handleInput(input)), [client]);

  useEffect(
    () =>
      client.subscribeToMissingArticles(() =>
        dialogs.showToast({
          message: 'This page has no article or recipe, so it is shown as it is.',
        }),
      ),
    [client, dialogs],
  );

  useEffect(() => {
    if (isOnline && client.state.getState().failure) client.transport?.reloadPage();
  }, [client, isOnline]);

  // A page that has loaded stays readable offline. The host loads the first page when it mounts.
  const isAwaitingConnection = !isOnline && shownPage === null;
  const canLoad = !isAwaitingConnection && !isBackendMissing;
  useEffect(() => {
    client.canLoad = canLoad;
  }, [client, canLoad]);

  function renderCover() {
    if (isAwaitingConnection || (!isOnline && failure)) return <OfflineCard />;
    if (isBackendMissing) return <BackendRequiredCard />;
    if (failure) return <PageFailureCard client={client} url={url} failure={failure} />;
    return !shownPage && loadProgress < 1 ? <LoadingState label="Opening the page" /> : null;
  }
  const cover = renderCover();

  return (
    <Column fill>
      <Column fill style={failure !== null && styles.hidden}>
        {canLoad && <WebPageHost {...client.hostCallbacks} credentials={credentials} />}
      </Column>
      {cover && (
        <TurnSurface
          aria-live="polite"
          onInput={onInput}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}
        >
          {cover}
        </TurnSurface>
      )}
      {loadProgress > 0 && loadProgress < 1 && (
        <View style={styles.progress}>
          <ProgressBar label="Loading the page" fraction={loadProgress} />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // Keeps the Tab key out of a covered page. On phones `display: none` would destroy the WebView.
  hidden: Platform.select({ web: { display: 'none' }, default: { opacity: 0 } }),
  progress: { position: 'absolute', top: 0, left: 0, right: 0 },
});
