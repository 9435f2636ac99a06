import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a role, pressed and disabled states, and keyboard activation. */
export function Touchable({ role = 'button', style, onPress, disabled, ...props }: TouchableProps) {
  return (
    <Pressable
      {...props}
      role={role}
      disabled={disabled}
      onPress={() => onPress?.()}
      onKeyDown={(event) => {
        // react-native-web activates only buttons with Space, not switches or radios.
        if (role === 'button' || disabled || event.nativeEvent.key !== ' ') return;
        event.preventDefault();
        onPress?.();
      }}
      style={({ pressed }) => [style, pressed && { opacity: 0.6 }, disabled && { opacity: 0.4 }]}
    />
  );
}
