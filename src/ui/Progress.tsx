import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, useColors } from './theme';

/** `fraction` is from 0 to 1. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const colors = useColors();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.divider }]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors.accent }]} />
    </View>
  );
}

/** Fills its parent while the content loads. */
export function LoadingState({ label }: { label: string }) {
  const colors = useColors();
  return (
    <ActivityIndicator
      aria-label={label}
      size="large"
      color={colors.accent}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  track: { height: 4, borderRadius: RADIUS.full, overflow: 'hidden' },
  fill: { flex: 1 },
  spinner: { flexGrow: 1, padding: SPACING.xl },
});
