import type { Ref } from 'react';
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

export interface PressableProps extends Omit<NativePressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

const pressedStyle = { opacity: 0.65 };

/** A touch target that dims while pressed. Its role is `button` unless another is given. */
export function Pressable({ style, role = 'button', ...props }: PressableProps) {
  return (
    <NativePressable
      role={role}
      style={({ pressed }) => [style, pressed && pressedStyle]}
      {...props}
    />
  );
}
