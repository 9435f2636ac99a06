import { StyleSheet, Text, type TextProps } from 'react-native';
import { MAX_FONT_SCALE, TYPOGRAPHY, useColors, type ColorName } from './theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
}

export function AppText({ variant = 'body', color = 'text', style, ...props }: AppTextProps) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[styles.text, TYPOGRAPHY[variant], { color: colors[color] }, style]}
    />
  );
}

// As on phones, a word that is too long for its row breaks instead of widening it.
const styles = StyleSheet.create({ text: { minWidth: 0 } });
