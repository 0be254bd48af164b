import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { Schemas } from '@/services/api/types';
import { formatPair, formatPercent, formatSigned } from '@/utils/numbers';

export function StatTiles({ analysis }: { analysis: Schemas['Analysis'] }) {
  const { t } = useTranslation();
  const { winRate, wins, losses, meanMargin } = analysis;
  const noValue = t('analysis.noValue');
  return (
    <View style={styles.row}>
      <StatTile
        label={t('analysis.winRate')}
        value={winRate === null ? noValue : formatPercent(winRate)}
      />
      <StatTile label={t('analysis.record')} value={formatPair(wins, losses)} />
      <StatTile
        label={t('analysis.meanMargin')}
        value={meanMargin === null ? noValue : formatSigned(meanMargin, 1)}
      />
    </View>
  );
}

function StatTile({ label, value }: { label: string; value: string }) {
  const { t } = useTranslation();
  return (
    <Card
      accessible
      role="group"
      aria-label={t('analysis.tileLabel', { label, value })}
      isPadded={false}
      style={styles.tile}
    >
      <Text variant="title">{value}</Text>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  // A tile grows with a long value such as "1040–960", and the row wraps at large text sizes.
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, minWidth: '26%', padding: spacing.md },
});
