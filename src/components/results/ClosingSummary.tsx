import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OwnRankCard } from '@/components/rankings/OwnRankCard';
import { RankBadge } from '@/components/rankings/RankBadge';
import { isRankShared } from '@/components/rankings/describeRanking';
import { Card, Icon, Row, Text } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';
import type { GameResult, RankingRow } from '@/services/api/types';
import { getPlayerIds } from '@/store/board/boardSelectors';
import { formatPair, formatSigned } from '@/utils/numbers';
import { joinDetails } from '@/utils/text';

import { countPoints, findClosestGame, listCountedGames } from './describeResults';
import { Matchup } from './Matchup';
import { getRosterLabel, type Roster } from './roster';

const TOP_ROW_COUNT = 3;

interface ClosingSummaryProps {
  games: GameResult[];
  /** Empty until the ranking has loaded. */
  rankings: RankingRow[];
  roster: Roster;
}

export function ClosingSummary({ games, rankings, roster }: ClosingSummaryProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const countedGames = listCountedGames(games);
  const closestGame = findClosestGame(games);
  const totals = [
    [countedGames.length, t('results.summary.games', { count: countedGames.length })],
    [new Set(countedGames.flatMap(getPlayerIds)).size, t('results.summary.players')],
    [countedGames.reduce((sum, game) => sum + countPoints(game), 0), t('results.summary.points')],
  ] as const;

  return (
    <>
      <View style={styles.hero}>
        <Row>
          <Icon name="flag-checkered" color="onCourtAccent" />
          <Text role="heading" variant="heading" color="onCourt">
            {t('results.summary.title')}
          </Text>
        </Row>
        <View style={styles.totals}>
          {totals.map(([value, label]) => (
            <View
              key={label}
              accessible
              role="group"
              aria-label={`${value} ${label}`}
              style={styles.total}
            >
              <Text variant="display" color="onCourt" maxFontSizeMultiplier={1.3}>
                {value}
              </Text>
              <Text variant="caption" color="onCourtSecondary">
                {label}
              </Text>
            </View>
          ))}
        </View>
        {rankings.length > 0 && (
          <View role="group" aria-label={t('results.summary.top')} style={styles.podium}>
            {rankings.slice(0, TOP_ROW_COUNT).map((row, index) => (
              <Row key={row.player.id}>
                <RankBadge rank={row.rank} isShared={isRankShared(rankings, index)} />
                <Text variant="label" color="onCourt" numberOfLines={1} style={styles.name}>
                  {getRosterLabel(roster, row.player.id)}
                </Text>
                <Text isTabular variant="caption" color="onCourtSecondary">
                  {joinDetails(formatPair(row.wins, row.losses), formatSigned(row.pointDifference))}
                </Text>
              </Row>
            ))}
          </View>
        )}
      </View>
      <OwnRankCard rows={rankings} scope="session" />
      {closestGame && (
        <Card testID="closest-game" style={styles.closestGame}>
          <Row gap="xs">
            <Icon name="fire" size={16} color="warning" />
            <Text role="heading" variant="small" color="textSecondary">
              {t('results.summary.closest')}
            </Text>
          </Row>
          <Matchup
            sideA={closestGame.sideA}
            sideB={closestGame.sideB}
            roster={roster}
            score={closestGame}
            status="finished"
          />
        </Card>
      )}
      <Text role="heading" variant="label" color="textMuted">
        {t('results.allGames')}
      </Text>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  hero: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.banner,
    backgroundColor: colors.hero,
  },
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  total: { flexGrow: 1 },
  podium: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.courtOverlayDark,
  },
  name: { flex: 1 },
  closestGame: { gap: spacing.sm, padding: spacing.md },
}));
