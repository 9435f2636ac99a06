import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { MIN_TARGET_SIZE, RADIUS, SPACING, useColors, type ColorName } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'danger';

const VARIANT_COLORS: Record<
  ButtonVariant,
  { text: ColorName; fill?: ColorName; border?: ColorName }
> = {
  primary: { text: 'onAccent', fill: 'accent' },
  secondary: { text: 'text', border: 'border' },
  plain: { text: 'accent' },
  danger: { text: 'onAccent', fill: 'danger' },
};

interface ButtonProps extends TouchableProps {
  label: string;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'secondary',
  icon,
  isBusy,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const colors = useColors();
  const { text, fill, border } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      {...props}
      disabled={disabled === true || isBusy}
      style={[
        styles.button,
        fill && { backgroundColor: colors[fill] },
        border && { borderColor: colors[border], borderWidth: 1 },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden size="small" color={colors[text]} />}
      {icon && !isBusy && <Icon icon={icon} size={20} color={text} />}
      <AppText variant="bodyStrong" color={text} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
