import { View } from 'react-native';

import { radii, sizes, spacing } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface ChipProps {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Without it the chip is a compact static label. */
  onPress?: () => void;
  /** Makes a pressable chip a checkbox. */
  isSelected?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  icon,
  trailingIcon,
  onPress,
  isSelected,
  accessibilityLabel,
}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimaryTint' : 'textMuted';
  const content = (
    <>
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text
        variant={onPress ? 'label' : 'small'}
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </>
  );

  if (!onPress) return <View style={styles.chip}>{content}</View>;
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel ?? label}
      onPress={() => onPress()}
      style={[styles.chip, styles.pressable, isSelected && styles.selected]}
    >
      {content}
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.chip,
    backgroundColor: colors.surfaceMuted,
  },
  pressable: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: { backgroundColor: colors.primaryTint, borderColor: colors.primary },
  label: { flexShrink: 1 },
}));
