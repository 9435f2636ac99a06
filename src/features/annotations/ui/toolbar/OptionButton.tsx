import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE, RADIUS, useColors } from '../../../../ui/theme';
import { Touchable } from '../../../../ui/Touchable';

interface OptionButtonProps {
  label: string;
  isSelected: boolean;
  onSelect: () => void;
  /** The option's picture. */
  children: ReactNode;
}

/** One tool, color, size or stamp in a radio group. */
export function OptionButton({ label, isSelected, onSelect, children }: OptionButtonProps) {
  const colors = useColors();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onSelect}
      style={[
        styles.option,
        isSelected && { backgroundColor: colors.accentMuted, borderColor: colors.accent },
      ]}
    >
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADIUS.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
