import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TurnCue } from '../../../runtime/TurnCue';
import { AppText } from '../../../ui/AppText';
import { useForcedDarkScheme } from '../../../ui/colorScheme';
import { SPACING } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useStore } from '../../../ui/useStore';
import { useReaderAnnotations } from '../../annotations/ui/useReaderAnnotations';
import { CameraIndicator } from '../../gestures/ui/CameraIndicator';
import { CameraNotice } from '../../gestures/ui/CameraNotice';
import type { ReadingSession } from '../ReadingSession';
import { formatPageLabel, isAtLastPdfView } from '../readingState';
import { BottomBar } from './BottomBar';
import { NextItemLabel } from './NextItemLabel';
import { OrderRecorderBar } from './order/OrderRecorderBar';
import { useOrderEditor } from './order/useOrderEditor';
import { ReaderContent } from './ReaderContent';
import { TopBar } from './TopBar';
import { UnlockButton } from './UnlockButton';
import { useBarVisibility } from './useBarVisibility';
import { useHasElapsed } from './useHasElapsed';
import { useReaderInput } from './useReaderInput';

/** Mounting the controls must not delay a first page that is preloaded, or quick to render. */
const FIRST_VIEW_TIMEOUT_MS = 150;

interface ReaderOverlayProps {
  session: ReadingSession;
  isFocused: boolean;
  isRecordingOrder: boolean;
  onRecordingChange: (isRecording: boolean) => void;
}

export function ReaderOverlay({
  session,
  isFocused,
  isRecordingOrder,
  onRecordingChange,
}: ReaderOverlayProps) {
  const state = useStore(session.state);
  const { content, cursor, position } = state;
  const [isLocked, setIsLocked] = useState(false);
  const annotateParams = useMemo(
    () => (content.kind === 'view' && cursor && position ? { view: cursor.view, position } : null),
    [content.kind, cursor, position],
  );
  const annotations = useReaderAnnotations(annotateParams);
  const { areBarsVisible, setAreBarsVisible, postponeAutoHide } = useBarVisibility(
    session,
    annotations.notice !== null,
  );
  const { handlePageInput, focusPage } = useReaderInput(session, {
    isFocused,
    isLocked,
    toggleBars: () => setAreBarsVisible((areVisible) => !areVisible),
  });
  const editOrder = useOrderEditor(session, () => onRecordingChange(true));
  useForcedDarkScheme(cursor?.view.theme === 'dark');
  const isFirstViewLate = useHasElapsed(FIRST_VIEW_TIMEOUT_MS);
  if (content.kind === 'loading' && !isFirstViewLate) return null;

  function changeLock(shouldLock: boolean): void {
    setIsLocked(shouldLock);
    setAreBarsVisible(!shouldLock);
    focusPage();
  }

  // A card has no page to tap, so it keeps the bars.
  const showsBars =
    !isLocked && !isRecordingOrder && (areBarsVisible || content.kind === 'failure');
  const showsNextItem =
    session.plan.setListId !== null && !isRecordingOrder && (showsBars || isAtLastPdfView(state));
  return (
    <View style={[StyleSheet.absoluteFill, styles.passThrough, !isFocused && styles.hidden]}>
      {/* A clicked button must not keep the focus, or a pedal's Space would press it again. */}
      <View
        style={[styles.fill, styles.passThrough]}
        onPointerUp={focusPage}
        onTouchStart={postponeAutoHide}
        onFocus={postponeAutoHide}
      >
        {showsBars ? (
          <TopBar plan={session.plan} state={state} annotateParams={annotateParams} />
        ) : (
          <View style={styles.screenReaderOnly}>
            <AppText role="heading" aria-level={1}>
              {state.item.title}
            </AppText>
            <AppText aria-live="polite">{formatPageLabel(state)}</AppText>
            {!isLocked && (
              <Touchable
                aria-label="Show controls"
                onFocus={() => setAreBarsVisible(true)}
                onPress={() => setAreBarsVisible(true)}
                style={StyleSheet.absoluteFill}
              />
            )}
          </View>
        )}
        <View style={[styles.fill, styles.passThrough]}>
          <ReaderContent
            session={session}
            state={state}
            isLocked={isLocked}
            onInput={handlePageInput}
          />
          <View style={[styles.corners, styles.passThrough]}>
            <CameraIndicator showsHint={showsBars} />
            {isLocked && <UnlockButton onUnlock={() => changeLock(false)} />}
          </View>
          <View style={[styles.notices, styles.passThrough]}>
            <CameraNotice />
            {showsBars && annotations.notice}
          </View>
          {showsNextItem && <NextItemLabel nextItem={session.plan.items[state.itemIndex + 1]} />}
        </View>
        {showsBars && (
          <BottomBar
            session={session}
            state={state}
            onLock={() => changeLock(true)}
            onExport={annotations.exportPdf}
            onEditOrder={editOrder}
          />
        )}
        {isRecordingOrder && (
          <OrderRecorderBar
            session={session}
            onFinish={(recordedOrder) => {
              onRecordingChange(false);
              setAreBarsVisible(true);
              if (recordedOrder) editOrder(recordedOrder);
            }}
          />
        )}
      </View>
      <TurnCue subscribeToTurns={session.subscribeToTurns} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  passThrough: { pointerEvents: 'box-none' },
  hidden: { display: 'none' },
  corners: {
    flexDirection: 'row-reverse',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    padding: SPACING.xs,
  },
  notices: {
    flex: 1,
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  screenReaderOnly: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
});
