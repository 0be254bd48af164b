import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { radii } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';

import { ListRow, type ListRowProps } from './ListRow';

const THUMB_TRAVEL = 18;

interface SwitchRowProps extends Omit<ListRowProps, 'trailing' | 'onPress' | 'disabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** A row that is one switch, named by its title, so that the whole row is the touch target. */
export function SwitchRow({ value, onChange, isDisabled, ...rowProps }: SwitchRowProps) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <ListRow
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.activeTrack, isDisabled && styles.disabled]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
      {...rowProps}
    />
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  track: { width: 46, padding: 2, borderRadius: radii.pill, backgroundColor: colors.borderStrong },
  activeTrack: { backgroundColor: colors.primary },
  disabled: { opacity: 0.45 },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radii.pill,
    backgroundColor: colors.white,
    boxShadow: shadows.raised,
  },
}));
