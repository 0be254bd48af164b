import { useWindowDimensions, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';

import { Pressable } from './Pressable';
import { Text } from './Text';

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. Each segment has the role `radio`. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isDisabled,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  // Equal widths would break a long word when the text is enlarged.
  const widthStyle = useWindowDimensions().fontScale > 1 ? styles.fittedWidth : styles.equalWidth;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isDisabled && styles.disabled]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={[styles.target, widthStyle]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text variant="label" color={isSelected ? 'text' : 'textMuted'} align="center">
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  track: { flexDirection: 'row', borderRadius: 13, backgroundColor: colors.track },
  disabled: { opacity: 0.6 },
  equalWidth: { flex: 1 },
  fittedWidth: { flexGrow: 1, flexShrink: 1 },
  target: { minHeight: sizes.touchTarget, padding: 3 },
  segment: { flexGrow: 1, justifyContent: 'center', padding: spacing.xs, borderRadius: 10 },
  selected: { backgroundColor: colors.surfaceRaised, boxShadow: shadows.raised },
}));
