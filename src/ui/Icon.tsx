import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import { useColors, type ColorName } from './theme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

/** A decorative icon. The control around it carries the accessible name. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 22,
  color = 'text',
  isFilled,
}: IconProps) {
  const stroke = useColors()[color];
  return (
    <View aria-hidden>
      <Glyph size={size} color={stroke} strokeWidth={1.75} fill={isFilled ? stroke : 'none'} />
    </View>
  );
});
