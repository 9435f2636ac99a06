import type { LucideIcon } from 'lucide-react-native';
import { createContext, useContext } from 'react';
import { ActivityIndicator, StyleSheet, type ViewProps } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Stack';
import {
  MAX_FONT_SCALE,
  MIN_TARGET_SIZE,
  RADIUS,
  SPACING,
  useColors,
  useSizeClass,
  type ColorName,
} from './theme';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'selected' | 'plain' | 'muted' | 'danger';

const VARIANT_COLORS: Record<
  ButtonVariant,
  { text: ColorName; fill?: ColorName; border?: ColorName }
> = {
  primary: { text: 'onAccent', fill: 'accent' },
  secondary: { text: 'text', border: 'border' },
  selected: { text: 'accent', fill: 'accentMuted', border: 'accent' },
  plain: { text: 'accent' },
  muted: { text: 'textMuted' },
  danger: { text: 'onAccent', fill: 'danger' },
};

const FillsRowContext = createContext(false);

interface ButtonProps extends TouchableProps {
  label: string;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isBusy?: boolean;
  maxFontScale?: number;
}

export function Button({
  label,
  variant = 'secondary',
  icon,
  isBusy,
  maxFontScale = MAX_FONT_SCALE,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const colors = useColors();
  const fillsRow = useContext(FillsRowContext);
  const { text, fill, border } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      {...props}
      disabled={disabled === true || isBusy}
      style={[
        styles.button,
        fillsRow && styles.filling,
        fill && { backgroundColor: colors[fill] },
        border && { borderColor: colors[border], borderWidth: 1 },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden size="small" color={colors[text]} />}
      {icon && !isBusy && <Icon icon={icon} size={20} color={text} />}
      <AppText
        variant="bodyStrong"
        color={text}
        style={styles.label}
        maxFontSizeMultiplier={maxFontScale}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

/** A wrapping row of buttons. On a phone they share its whole width. */
export function ButtonRow({ style, children }: Pick<ViewProps, 'style' | 'children'>) {
  return (
    <FillsRowContext value={useSizeClass() === 'compact'}>
      <Row gap="sm" wrap style={style}>
        {children}
      </Row>
    </FillsRowContext>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
  },
  filling: { flexGrow: 1, paddingHorizontal: SPACING.sm },
  label: { flexShrink: 1, textAlign: 'center' },
});
