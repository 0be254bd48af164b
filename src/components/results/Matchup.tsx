import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GradeBadge, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { MAX_ROW_FONT_SCALE, useCompactLayout } from '@/hooks/useCompactLayout';
import { useUserId } from '@/hooks/useMe';
import { formatSigned } from '@/utils/numbers';
import type { Score } from '@/utils/scoring';

import { getRosterLabel, type Roster } from './roster';

interface SideProps {
  userIds: string[];
  roster: Roster;
  isTrailing?: boolean;
  isDimmed: boolean;
  ratingChange?: number;
}

function Side({ userIds, roster, isTrailing, isDimmed, ratingChange }: SideProps) {
  const { t } = useTranslation();
  const ownId = useUserId();
  const { isCompact } = useCompactLayout();
  const align = isTrailing ? 'right' : 'left';
  return (
    <View style={styles.side}>
      {userIds.map((userId) => (
        <View key={userId} style={[styles.player, isTrailing && styles.trailingPlayer]}>
          {!isCompact && <GradeBadge size={20} grade={roster[userId]?.grade ?? null} />}
          <Text
            variant={isCompact ? 'caption' : 'label'}
            weight={isDimmed ? 'regular' : 'semibold'}
            color={userId === ownId ? 'primary' : isDimmed ? 'textMuted' : 'text'}
            align={align}
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}
            style={styles.name}
          >
            {userId === ownId ? t('results.you') : getRosterLabel(roster, userId)}
          </Text>
        </View>
      ))}
      {ratingChange !== undefined && (
        <Text
          variant="small"
          align={align}
          color={ratingChange > 0 ? 'success' : ratingChange < 0 ? 'danger' : 'textSecondary'}
        >
          {t('results.ratingChange', { change: formatSigned(ratingChange) })}
        </Text>
      )}
    </View>
  );
}

interface MatchupProps {
  sideA: string[];
  sideB: string[];
  roster: Roster;
  /** Omitted for a game that has not started. */
  score?: Score;
  status?: 'onCourt' | 'finished' | 'void';
  /** The rating change of each player on side A; side B has its negative. */
  ratingDeltaA?: number | null;
}

/** The two sides of a game with the score between them. The losing side is set lighter. */
export function Matchup({ sideA, sideB, roster, score, status, ratingDeltaA }: MatchupProps) {
  const { t } = useTranslation();
  const isVoid = status === 'void';
  const margin = score && status === 'finished' ? score.scoreA - score.scoreB : 0;
  const isDimmedA = isVoid || margin < 0;
  const isDimmedB = isVoid || margin > 0;
  const hasRatings = ratingDeltaA !== null && ratingDeltaA !== undefined;

  function renderPoints(points: number, isDimmed: boolean, align: 'left' | 'right') {
    return (
      <Text
        variant="title"
        weight={isDimmed ? 'regular' : 'extrabold'}
        color={status === 'onCourt' ? 'primary' : isDimmed ? 'textSecondary' : 'text'}
        align={align}
        maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}
        style={[styles.points, isVoid && styles.voidPoints]}
      >
        {points}
      </Text>
    );
  }

  return (
    <View style={styles.row}>
      <Side
        userIds={sideA}
        roster={roster}
        isDimmed={isDimmedA}
        ratingChange={hasRatings ? ratingDeltaA : undefined}
      />
      <View style={[styles.score, hasRatings && styles.scoreAboveRatings]}>
        {score && renderPoints(score.scoreA, isDimmedA, 'right')}
        <Text color="textSecondary" maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}>
          {score ? '–' : t('results.versus')}
        </Text>
        {score && renderPoints(score.scoreB, isDimmedB, 'left')}
      </View>
      <Side
        isTrailing
        userIds={sideB}
        roster={roster}
        isDimmed={isDimmedB}
        ratingChange={hasRatings ? -ratingDeltaA : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  side: { flex: 1, gap: 6 },
  player: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  trailingPlayer: { flexDirection: 'row-reverse' },
  name: { flexShrink: 1, lineHeight: 18 },
  score: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  scoreAboveRatings: { marginBottom: 22 },
  points: { minWidth: 26, fontSize: 20 },
  voidPoints: { textDecorationLine: 'line-through' },
});
