import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';

import { Pressable } from './Pressable';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  action?: { label: string; onPress: () => void };
}

export function SectionHeader({ title, action }: SectionHeaderProps) {
  return (
    <View style={styles.row}>
      <Text role="heading" variant="label" color="textMuted" style={styles.title}>
        {title}
      </Text>
      {action && (
        <Pressable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="label" color="primary">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the action's touch target from widening the gap between sections.
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
  title: { flex: 1 },
  action: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingLeft: spacing.md },
});
