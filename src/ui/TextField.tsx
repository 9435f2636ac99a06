import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { MIN_TARGET_SIZE, RADIUS, SPACING, TYPOGRAPHY, useColors } from './theme';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** For a search or address field, whose icon and placeholder already explain it. */
  isLabelHidden?: boolean;
  icon?: LucideIcon;
  trailing?: ReactNode;
  hint?: string;
  error?: string | null;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  icon,
  trailing,
  hint,
  error,
  ...props
}: TextFieldProps) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const activeColor = error ? colors.danger : colors.accent;
  return (
    <Column gap="xs">
      {!isLabelHidden && <AppText variant="captionStrong">{label}</AppText>}
      <Row
        gap="sm"
        style={[
          styles.field,
          { backgroundColor: colors.surface, borderColor: error ? colors.danger : colors.border },
          isFocused && { borderColor: activeColor, boxShadow: `0 0 0 1px ${activeColor}` },
        ]}
      >
        {icon && <Icon icon={icon} size={18} color="textMuted" />}
        <TextInput
          {...props}
          aria-label={label}
          // eslint-disable-next-line @typescript-eslint/no-deprecated -- react-native-web ignores `submitBehavior`
          blurOnSubmit={props.submitBehavior === 'submit' ? false : undefined}
          placeholderTextColor={colors.textMuted}
          onFocus={(event) => {
            setIsFocused(true);
            props.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            props.onBlur?.(event);
          }}
          style={[styles.input, props.multiline && styles.multilineInput, { color: colors.text }]}
        />
        {trailing}
      </Row>
      {error ? (
        <AppText role="alert" variant="caption" color="danger">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  field: { borderWidth: 1, borderRadius: RADIUS.md, paddingLeft: SPACING.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    paddingLeft: 0,
    paddingRight: SPACING.md,
    fontSize: TYPOGRAPHY.body.fontSize,
    // The border of the surrounding field shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { minHeight: 112, paddingVertical: SPACING.md, textAlignVertical: 'top' },
});
