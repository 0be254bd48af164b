import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { useScreenReaderMessage } from '@/hooks/useScreenReaderMessage';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

interface BannerProps {
  message: string;
  icon: IconName;
  tone?: Tone;
  /** Square and slim, for the strip under a header. */
  isFullWidth?: boolean;
  action?: ReactNode;
}

export function Banner({ message, icon, tone = 'warning', isFullWidth, action }: BannerProps) {
  const { colors } = useTheme();
  const { text, fill } = TONES[tone];
  const isAlert = tone === 'danger';
  useScreenReaderMessage(isAlert || isFullWidth ? message : undefined);
  return (
    <View
      role={isAlert ? 'alert' : 'status'}
      style={[styles.banner, !isFullWidth && styles.inset, { backgroundColor: colors[fill] }]}
    >
      <Icon name={icon} size={18} color={text} />
      <Text variant="caption" weight="semibold" color={text} style={styles.message}>
        {message}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  inset: { padding: spacing.md, paddingVertical: spacing.md, borderRadius: radii.button },
  message: { flex: 1 },
});
