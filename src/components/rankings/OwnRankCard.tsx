import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Disc, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useUserId } from '@/hooks/useMe';
import type { RankingRow } from '@/services/api/types';
import { formatSigned } from '@/utils/numbers';

import { describeRecord, isRankShared, type RankingScope } from './describeRanking';

/** The user's rank, record and rating; nothing when `rows` does not include the user. */
export function OwnRankCard({ rows, scope }: { rows: RankingRow[]; scope: RankingScope }) {
  const { t } = useTranslation();
  const userId = useUserId();
  const index = rows.findIndex(({ player }) => player.id === userId);
  const row = rows[index];
  if (!row) return null;
  const change = Math.round(row.ratingChange);

  return (
    <Card accessible testID="own-rank" tone="highlight" style={styles.card}>
      <Disc color="primary">
        <Text
          variant="heading"
          weight="extrabold"
          color="onPrimary"
          allowFontScaling={false}
          style={styles.rank}
        >
          {row.rank}
        </Text>
      </Disc>
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text variant="heading">
            {t(isRankShared(rows, index) ? 'rankings.own.sharedTitle' : 'rankings.own.title')}
          </Text>
          <Text isTabular variant="title">
            {Math.round(row.rating)}
          </Text>
        </View>
        <View style={styles.line}>
          <Text variant="caption" color="textSecondary">
            {describeRecord(row)}
          </Text>
          {change === 0 ? (
            <Text variant="small" color="textSecondary">
              {t('rankings.own.noChange')}
            </Text>
          ) : (
            <Text variant="small" color={change < 0 ? 'danger' : 'success'}>
              {t(`rankings.own.change.${scope}`, { change: formatSigned(change) })}
            </Text>
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: 14 },
  rank: { fontSize: 19, lineHeight: 24 },
  lines: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
