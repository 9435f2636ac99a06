import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import type { PageInput } from '../../../../protocol/viewer/messages';
import type { Direction } from '../../../../protocol/viewer/views';
import { createEmitter } from '../../../core/emitter';
import { getKeyDirection } from '../../../core/pedalKeys';
import type { TurnOutcome } from '../../../core/TurnOutcome';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { TurnCue } from '../../../runtime/TurnCue';
import { useBackButton } from '../../../runtime/useBackButton';
import { useWakeLock } from '../../../runtime/useWakeLock';
import { GESTURE_SETTINGS, getScrollStepPct } from '../../../storage/schemas/gestureSettings';
import { PEDAL_SETTINGS } from '../../../storage/schemas/pedalSettings';
import { getSettings } from '../../../storage/settings';
import { useDialogs } from '../../../ui/dialogs/DialogController';
import { Column } from '../../../ui/Stack';
import { SPACING } from '../../../ui/theme';
import { useStore } from '../../../ui/useStore';
import { CameraIndicator } from '../../gestures/ui/CameraIndicator';
import { CameraNotice } from '../../gestures/ui/CameraNotice';
import { useGestureTurns } from '../../gestures/ui/useGestureTurns';
import { getPageUrl } from '../webAddress';
import type { WebPageClient } from '../WebPageClient';
import { WebPageView } from './WebPageView';
import { WebToolbar } from './WebToolbar';

/** The Web tab once an address has been entered. */
export function WebBrowser({ client, onClose }: { client: WebPageClient; onClose: () => void }) {
  const { database } = useRuntime();
  const dialogs = useDialogs();
  const isFocused = useIsFocused();
  const { url, canGoBack, shownPage } = useStore(client.state);
  const hasPage = shownPage !== null;
  const [turns] = useState(() => createEmitter<TurnOutcome>());
  // The Reading view belongs to one page: a link leaves it, and Back returns to it. The key
  // has both addresses, because they differ while the next page loads.
  const pageKey = [url, shownPage?.url ?? ''].map(getPageUrl).join(' ');
  const [readingViewKey, setReadingViewKey] = useState<string | null>(null);
  const isReadingView = readingViewKey === pageKey;

  function turnPage(direction: Direction | null): void {
    if (!direction || !isFocused || dialogs.openDialogs.getState().length > 0) return;
    const scrollStepPct = getScrollStepPct(getSettings(database, GESTURE_SETTINGS));
    void client
      .turnPage({ direction, scrollStepPct })
      .then((didMove) => turns.emit({ direction, didMove }));
  }

  function handleInput(input: PageInput): void {
    if (input.type === 'keyPressed') {
      turnPage(getKeyDirection(input.key, getSettings(database, PEDAL_SETTINGS)));
    }
    // While browsing, a tap that misses a link must not scroll the page.
    if (input.type === 'turnRequested' && isReadingView) turnPage(input.direction);
  }

  useGestureTurns(isFocused, turnPage);
  useWakeLock(isFocused && hasPage);

  useEffect(() => client.subscribeToMissingArticles(() => setReadingViewKey(null)), [client]);

  useEffect(() => {
    if (isFocused && hasPage) client.focus();
  }, [client, isFocused, hasPage]);

  useBackButton(isFocused && canGoBack, () => client.transport?.goBack());

  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.fill}>
      <Column role="main" aria-label="Web" fill>
        <WebToolbar
          client={client}
          onClosePage={onClose}
          isReadingView={isReadingView}
          onToggleReadingView={() => setReadingViewKey(isReadingView ? null : pageKey)}
        />
        <Column fill>
          <WebPageView client={client} isReadingView={isReadingView} onInput={handleInput} />
          <View style={styles.cameraStatus}>
            <CameraIndicator />
            <CameraNotice />
          </View>
          <TurnCue subscribeToTurns={turns.subscribe} />
        </Column>
      </Column>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  cameraStatus: {
    position: 'absolute',
    top: 0,
    right: 0,
    maxWidth: '100%',
    padding: SPACING.xs,
    pointerEvents: 'box-none',
  },
});
