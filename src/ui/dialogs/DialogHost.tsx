import { useEffect } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING, useColors, useIsShortWindow, useSizeClass } from '../theme';
import { useStore } from '../useStore';
import { useDialogs, type OpenDialog } from './DialogController';
import { CloseRequestContext } from './Sheet';
import { ToastView, useToastLifetime } from './ToastView';

/** Leaves the Reader's bottom bar visible below a dialog in a corner. */
const CORNER_BOTTOM_OFFSET = 60;

function DialogFrame({ dialog, isCovered }: { dialog: OpenDialog; isCovered: boolean }) {
  const insets = useSafeAreaInsets();
  const isCompact = useSizeClass() === 'compact';
  const isShort = useIsShortWindow();

  function getPlacementStyle(): ViewStyle {
    if (isCompact) return styles.bottomAligned;
    if (!dialog.corner) return styles.centered;
    return {
      alignItems: dialog.corner === 'left' ? 'flex-start' : 'flex-end',
      justifyContent: 'flex-end',
      paddingLeft: insets.left + SPACING.sm,
      paddingRight: insets.right + SPACING.sm,
      paddingBottom: insets.bottom + (isShort ? SPACING.sm : CORNER_BOTTOM_OFFSET),
    };
  }

  return (
    <View
      style={[
        styles.passThrough,
        getPlacementStyle(),
        { paddingTop: insets.top + SPACING.xl },
        isCovered && styles.hidden,
      ]}
    >
      <CloseRequestContext value={dialog.closeRequests}>{dialog.content}</CloseRequestContext>
    </View>
  );
}

/** Renders the topmost dialog and the toast. Covered dialogs stay mounted and keep their state. */
export function DialogHost() {
  const controller = useDialogs();
  const dialogs = useStore(controller.openDialogs);
  const colors = useColors();
  const topDialog = dialogs.at(-1);
  const requestClose = () => topDialog?.closeRequests.emit();
  useToastLifetime();

  useEffect(() => {
    // iOS cannot present a picker or a share sheet until the Modal has reported its dismissal.
    if (Platform.OS !== 'ios' || dialogs.length > 0) controller.resolveClosedDialogs();
  }, [controller, dialogs]);

  return (
    <>
      {!topDialog && <ToastView />}
      <Modal
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
        visible={topDialog !== undefined}
        aria-label={topDialog?.label}
        onRequestClose={requestClose}
        onDismiss={() => controller.resolveClosedDialogs()}
      >
        <GestureHandlerRootView
          style={[styles.fill, !topDialog?.corner && { backgroundColor: colors.backdrop }]}
        >
          <View
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => !topDialog?.hasInput}
            onResponderRelease={requestClose}
          />
          <KeyboardAvoidingView behavior="padding" style={styles.passThrough}>
            {dialogs.map((dialog) => (
              <DialogFrame key={dialog.id} dialog={dialog} isCovered={dialog !== topDialog} />
            ))}
          </KeyboardAvoidingView>
          <ToastView />
        </GestureHandlerRootView>
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  passThrough: { flex: 1, pointerEvents: 'box-none' },
  bottomAligned: { justifyContent: 'flex-end' },
  centered: { alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
  hidden: { display: 'none' },
});
