import { Text, type TextProps } from 'react-native';
import { TYPOGRAPHY, useColors, type ColorName } from './theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
}

export function AppText({ variant = 'body', color = 'text', style, ...props }: AppTextProps) {
  const colors = useColors();
  return <Text {...props} style={[TYPOGRAPHY[variant], { color: colors[color] }, style]} />;
}
