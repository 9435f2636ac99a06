import { useEffect } from 'react';
import { KeyboardAvoidingView, Modal, Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING, useColors, useSizeClass } from '../theme';
import { useStore } from '../useStore';
import { useDialogs } from './DialogController';
import { ToastView } from './ToastView';

/** Renders the topmost dialog and the toast. Covered dialogs stay mounted and keep their state. */
export function DialogHost() {
  const controller = useDialogs();
  const dialogs = useStore(controller.openDialogs);
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isCompact = useSizeClass() === 'compact';
  const topDialog = dialogs.at(-1);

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
        onRequestClose={() => topDialog?.close()}
        onDismiss={() => controller.resolveClosedDialogs()}
      >
        <GestureHandlerRootView style={[styles.fill, { backgroundColor: colors.backdrop }]}>
          <View
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => topDialog?.hasInput === false}
            onResponderRelease={() => topDialog?.close()}
          />
          <KeyboardAvoidingView behavior="padding" style={styles.passThrough}>
            {dialogs.map((dialog) => (
              <View
                key={dialog.id}
                style={[
                  styles.passThrough,
                  isCompact ? styles.bottomAligned : styles.centered,
                  { paddingTop: insets.top + SPACING.xl },
                  dialog !== topDialog && styles.hidden,
                ]}
              >
                {dialog.content}
              </View>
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
