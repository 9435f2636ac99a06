import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column } from './Stack';
import { MIN_TARGET_SIZE, RADIUS, SPACING, useColors } from './theme';
import { Touchable } from './Touchable';

interface SegmentOption<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
}

interface SegmentedControlProps<Value> {
  label: string;
  isLabelHidden?: boolean;
  options: readonly SegmentOption<Value>[];
  value: NoInfer<Value>;
  onChange: (value: NoInfer<Value>) => void;
}

/** A choice of one of a few options. */
export function SegmentedControl<Value>({
  label,
  isLabelHidden,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const colors = useColors();
  return (
    <Column gap="xs">
      {!isLabelHidden && <AppText variant="captionStrong">{label}</AppText>}
      <View
        role="radiogroup"
        aria-label={label}
        style={[styles.group, { backgroundColor: colors.surfaceMuted }]}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          const color = isSelected ? 'onAccent' : 'text';
          return (
            <Touchable
              key={option.label}
              role="radio"
              aria-label={option.label}
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.segment, isSelected && { backgroundColor: colors.accent }]}
            >
              {option.icon && <Icon icon={option.icon} color={color} />}
              <AppText variant="captionStrong" color={color} style={styles.label}>
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.md },
  segment: {
    flexGrow: 1,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: RADIUS.md,
  },
  label: { textAlign: 'center' },
});
