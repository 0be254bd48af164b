import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { Schemas } from '@/services/api/types';
import { formatPair, formatPercent, formatSigned } from '@/utils/numbers';

/** A longer record, such as "140–120", sets all three values in a smaller size. */
const MAX_LARGE_VALUE_LENGTH = 5;

export function StatTiles({ analysis }: { analysis: Schemas['Analysis'] }) {
  const { t } = useTranslation();
  const { winRate, wins, losses, meanMargin } = analysis;
  const noValue = t('analysis.noValue');
  const record = formatPair(wins, losses);
  const isCompact = record.length > MAX_LARGE_VALUE_LENGTH;
  return (
    <View style={styles.row}>
      <StatTile
        isCompact={isCompact}
        label={t('analysis.winRate')}
        value={winRate === null ? noValue : formatPercent(winRate)}
      />
      <StatTile isCompact={isCompact} label={t('analysis.record')} value={record} />
      <StatTile
        isCompact={isCompact}
        label={t('analysis.meanMargin')}
        value={meanMargin === null ? noValue : formatSigned(meanMargin, 1)}
      />
    </View>
  );
}

interface StatTileProps {
  label: string;
  value: string;
  isCompact: boolean;
}

function StatTile({ label, value, isCompact }: StatTileProps) {
  const { t } = useTranslation();
  return (
    <Card
      accessible
      role="group"
      aria-label={t('analysis.tileLabel', { label, value })}
      isPadded={false}
      style={[styles.tile, isCompact && styles.compactTile]}
    >
      <Text variant="title" style={isCompact && styles.compactValue}>
        {value}
      </Text>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  // A tile grows with a long value such as "1040–960", and the row wraps at large text sizes.
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, minWidth: '28%', padding: spacing.md, paddingRight: spacing.sm },
  compactTile: { minWidth: 0, paddingLeft: 10 },
  compactValue: { fontSize: 16 },
});
