import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, sizes, spacing, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface Appearance {
  text: ColorName;
  fill?: ColorName;
  border?: ColorName;
}

const VARIANTS = {
  primary: { text: 'onPrimary', fill: 'primary' },
  secondary: { text: 'primary', fill: 'surface', border: 'borderStrong' },
  tinted: { text: 'onPrimaryTint', fill: 'primaryTint' },
  text: { text: 'primary' },
  danger: { text: 'onDanger', fill: 'danger' },
  dangerOutline: { text: 'danger', fill: 'surface', border: 'borderStrong' },
  premium: { text: 'onPremium', fill: 'premium' },
  onCourt: { text: 'onCourtButton', fill: 'courtButton' },
} satisfies Record<string, Appearance>;

const DISABLED: Appearance = { text: 'textMuted', fill: 'track' };

type ButtonVariant = keyof typeof VARIANTS;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconName;
  isPending?: boolean;
  isDisabled?: boolean;
  /** Disables the button and shows the reason below it. */
  disabledReason?: string | null;
  /** The accessible name, when `label` alone is ambiguous. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isPending = false,
  isDisabled = false,
  disabledReason,
  accessibilityLabel,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const isUnavailable = isDisabled || Boolean(disabledReason);
  const { text, fill, border }: Appearance = isUnavailable ? DISABLED : VARIANTS[variant];

  return (
    <View style={[styles.container, style]}>
      <Pressable
        aria-label={accessibilityLabel ?? label}
        aria-busy={isPending}
        accessibilityHint={disabledReason ?? undefined}
        disabled={isUnavailable || isPending}
        onPress={() => onPress()}
        style={[
          styles.button,
          size === 'small' && styles.small,
          fill && { backgroundColor: colors[fill] },
          border && { borderWidth: 1, borderColor: colors[border] },
        ]}
      >
        <View style={[styles.content, isPending && styles.hidden]}>
          {icon && <Icon name={icon} size={18} color={text} />}
          <Text
            variant="label"
            color={text}
            align="center"
            style={[styles.label, size === 'regular' && styles.regularLabel]}
          >
            {label}
          </Text>
        </View>
        {isPending && (
          <ActivityIndicator aria-hidden color={colors[text]} style={StyleSheet.absoluteFill} />
        )}
      </Pressable>
      {disabledReason ? (
        <Text variant="caption" color="textSecondary" align="center">
          {disabledReason}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  button: {
    minHeight: sizes.button,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: 14, borderRadius: 12 },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  hidden: { opacity: 0 },
  label: { flexShrink: 1 },
  regularLabel: { fontSize: 15 },
});
