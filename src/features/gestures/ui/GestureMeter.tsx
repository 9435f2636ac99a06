import { StyleSheet, View } from 'react-native';
import type { Gesture } from '../../../storage/schemas/gestureSettings';
import { RADIUS, useColors } from '../../../ui/theme';
import { getGestureLevel, getThreshold } from '../gestureRules';
import { GESTURE_LABELS } from './gestureLabels';
import { useRecognition } from './useRecognition';

interface GestureMeterProps {
  gesture: Gesture;
  sensitivity: number;
  /** When `false`, the meter stays empty: the camera may be running for another screen. */
  isLive: boolean;
}

/** A bar for the gesture's level with a mark at its threshold, above a line for the hold. */
export function GestureMeter({ gesture, sensitivity, isLive }: GestureMeterProps) {
  const colors = useColors();
  const toPercent = (fraction: number) => (isLive ? Math.round(fraction * 100) : 0);
  const levelPct = useRecognition(({ frame }) => toPercent(getGestureLevel(gesture, frame))) ?? 0;
  const holdPct = useRecognition(({ holdProgress }) => toPercent(holdProgress[gesture])) ?? 0;
  const thresholdPct = Math.round(getThreshold(sensitivity) * 100);
  const levelColor = levelPct >= thresholdPct ? colors.accent : colors.border;
  return (
    <View
      accessible
      role="meter"
      aria-label={`${GESTURE_LABELS[gesture]} level`}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={levelPct}
      aria-valuetext={`${levelPct}%, threshold ${thresholdPct}%, hold ${holdPct}%`}
    >
      <View style={[styles.levelTrack, { backgroundColor: colors.divider }]}>
        <View style={[styles.level, { width: `${levelPct}%`, backgroundColor: levelColor }]} />
        <View
          style={[styles.threshold, { left: `${thresholdPct}%`, backgroundColor: colors.text }]}
        />
      </View>
      <View style={[styles.hold, { width: `${holdPct}%`, backgroundColor: colors.success }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  levelTrack: { height: 10, borderRadius: RADIUS.sm },
  level: { flex: 1, borderRadius: RADIUS.sm },
  threshold: { position: 'absolute', top: -2, bottom: -2, width: 2, marginLeft: -1 },
  hold: { height: 4, marginTop: 3, borderRadius: RADIUS.sm },
});
