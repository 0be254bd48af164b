import { useEffect, useRef, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

interface PulseProps {
  value: unknown;
  peakScale?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Briefly enlarges its children each time `value` changes. */
export function Pulse({ value, peakScale = 1.15, style, children }: PulseProps) {
  const scale = useSharedValue(1);
  const previousValue = useRef(value);
  useEffect(() => {
    if (previousValue.current === value) return;
    previousValue.current = value;
    scale.set(
      withSequence(withTiming(peakScale, { duration: 80 }), withTiming(1, { duration: 180 })),
    );
  }, [value, peakScale, scale]);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return <Animated.View style={[style, scaleStyle]}>{children}</Animated.View>;
}
