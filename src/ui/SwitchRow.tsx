import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Column } from './Stack';
import { MIN_TARGET_SIZE, RADIUS, SPACING, useColors } from './theme';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  description?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  disabled?: boolean;
}

/** A labelled switch. The whole row is the target. */
export function SwitchRow({ label, description, isOn, onChange, disabled }: SwitchRowProps) {
  const colors = useColors();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={description}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <Column fill>
        <AppText>{label}</AppText>
        {description ? (
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        ) : null}
      </Column>
      <View style={[styles.track, { backgroundColor: isOn ? colors.accent : colors.border }]}>
        <View style={[styles.thumb, isOn && styles.thumbOn, { backgroundColor: colors.surface }]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  track: { width: 48, padding: 3, borderRadius: RADIUS.full },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.full },
  thumbOn: { alignSelf: 'flex-end' },
});
