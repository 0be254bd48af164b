import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Icon, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';

export function UpgradePrompt({ totalGameCount }: { totalGameCount: number }) {
  const { t } = useTranslation();
  return (
    <Card tone="premium" style={styles.card}>
      <Icon name="crown-outline" size={26} color="premiumText" />
      <View style={styles.labels}>
        <Text variant="label" color="premiumText">
          {t('analysis.upgrade.title', { count: totalGameCount })}
        </Text>
        <Text variant="caption" color="textMuted">
          {t('analysis.upgrade.message')}
        </Text>
      </View>
      <Button
        variant="premium"
        size="small"
        label={t('analysis.upgrade.action')}
        onPress={() => router.push('/premium')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: spacing.md },
  labels: { flex: 1 },
});
