import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Pressable, type PressableProps } from './Pressable';
import { Text } from './Text';

export interface ListRowProps extends Omit<PressableProps, 'children' | 'onPress'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Shown before the title, such as a `GradeBadge`. */
  leading?: ReactNode;
  /** Shown right after the title. */
  badge?: ReactNode;
  /** Replaces the chevron of a pressable row; `null` removes it. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  /** Greys the title and the icon, and leaves the subtitle legible. */
  isMuted?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  badge,
  trailing,
  isDestructive,
  isMuted,
  onPress,
  style,
  ...pressableProps
}: ListRowProps) {
  const stateColor = (isMuted && 'textSecondary') || (isDestructive && 'danger');
  const chevron = onPress && <Icon name="chevron-right" color="textSecondary" />;
  const content = (
    <>
      {icon && <Icon name={icon} size={22} color={stateColor || 'primary'} />}
      {leading}
      <View style={styles.labels}>
        <View style={styles.titleRow}>
          <Text variant="label" color={stateColor || 'text'} numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          {badge}
        </View>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing === undefined ? chevron : trailing}
    </>
  );

  if (!onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Pressable onPress={() => onPress()} style={[styles.row, style]} {...pressableProps}>
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  labels: { flex: 1, paddingVertical: 10 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flexShrink: 1, fontSize: 15 },
});
