import { View } from 'react-native';

import { radii, sizes, type ColorName } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  isFilled?: boolean;
  /** Marks unread content. */
  hasDot?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isFilled,
  hasDot,
  isDisabled,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Pressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isFilled && styles.filled, isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={22} color={color} />
      {hasDot && <View style={styles.dot} />}
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  filled: { backgroundColor: colors.surfaceMuted },
  disabled: { opacity: 0.35 },
  dot: {
    position: 'absolute',
    top: 9,
    right: 9,
    width: 12,
    height: 12,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.unreadDot,
  },
}));
