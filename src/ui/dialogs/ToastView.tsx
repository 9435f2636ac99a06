import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Row } from '../Stack';
import { FLOATING_SHADOW, RADIUS, SPACING, useColors } from '../theme';
import { useStore } from '../useStore';
import { useDialogs } from './DialogController';

const TOAST_DURATION_MS = 5000;
/** Clears the tallest bottom bar, which is the Reader's on a phone. */
const BOTTOM_BAR_CLEARANCE = 104;

/** Announces and expires each toast. `ToastView` cannot, as it remounts with every dialog. */
export function useToastLifetime(): void {
  const toastStore = useDialogs().toast;
  const toast = useStore(toastStore);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    if (toast.isError) return;
    const timer = setTimeout(() => toastStore.setState(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, toastStore]);
}

export function ToastView() {
  const toastStore = useDialogs().toast;
  const toast = useStore(toastStore);
  const colors = useColors();
  const insets = useSafeAreaInsets();

  if (!toast) return null;
  const { message, isError, action } = toast;
  const toastColors = isError
    ? { backgroundColor: colors.dangerMuted, borderColor: colors.danger }
    : { backgroundColor: colors.surface, borderColor: colors.divider };
  return (
    <View style={[styles.container, { bottom: insets.bottom + BOTTOM_BAR_CLEARANCE }]}>
      <Row role="alert" style={[styles.toast, toastColors]}>
        <AppText style={styles.message}>{message}</AppText>
        {action && (
          <Button
            label={action.label}
            variant="plain"
            onPress={() => {
              toastStore.setState(null);
              action.onPress();
            }}
          />
        )}
        <IconButton
          icon={X}
          label="Dismiss"
          color="textMuted"
          onPress={() => toastStore.setState(null)}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 480,
    padding: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.md,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flex: 1, paddingVertical: SPACING.sm, paddingLeft: SPACING.md },
});
