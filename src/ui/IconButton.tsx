import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { MIN_TARGET_SIZE, RADIUS, useColors, type ColorName } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: LucideIcon;
  label: string;
  color?: ColorName;
  isHighlighted?: boolean;
  isFilled?: boolean;
}

export function IconButton({
  icon,
  label,
  color,
  isHighlighted,
  isFilled,
  style,
  ...props
}: IconButtonProps) {
  const colors = useColors();
  return (
    <Touchable
      {...props}
      aria-label={label}
      style={[styles.button, isHighlighted && { backgroundColor: colors.accentMuted }, style]}
    >
      <Icon icon={icon} color={isHighlighted ? 'accent' : color} isFilled={isFilled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
  },
});
