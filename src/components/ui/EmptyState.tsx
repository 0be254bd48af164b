import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

interface EmptyStateProps {
  icon: IconName;
  title?: string;
  message: string;
  tone?: Tone;
  /** The buttons for the next action. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, tone = 'primary', children }: EmptyStateProps) {
  const { colors } = useTheme();
  const { text, fill } = TONES[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.disc, { backgroundColor: colors[fill] }]}>
        <Icon name={icon} size={34} color={text} />
      </View>
      {title ? (
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
      ) : null}
      <Text color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: spacing.xl,
  },
  disc: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 10,
    borderRadius: radii.pill,
  },
  message: { maxWidth: 272 },
  actions: { width: '100%', maxWidth: 260, gap: spacing.sm, marginTop: spacing.md },
});
