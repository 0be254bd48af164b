import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Matchup } from '@/components/results/Matchup';
import type { Roster } from '@/components/results/roster';
import { Badge, CardSlice, Chip, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useUserId } from '@/hooks/useMe';
import { createStyles } from '@/hooks/useTheme';
import type { Game } from '@/store/board/boardReducer';

import { hasPlayer, type FixtureItem, type LeagueGame } from './fixtures';

/** Draws the rows of each fixture as one card. */
export function FixtureSlice({
  item: { index, rowCount },
  children,
}: {
  item: FixtureItem<LeagueGame>;
  children: ReactNode;
}) {
  const styles = useStyles();
  return (
    <View style={index === rowCount - 1 && styles.lastSlice}>
      <CardSlice index={index} rowCount={rowCount}>
        {children}
      </CardSlice>
    </View>
  );
}

interface FixtureHeadingProps {
  round: number;
  /** Omitted for a round of an individual league. */
  teamNames?: { teamA: string; teamB: string };
  detail: string;
}

export function FixtureHeading({ round, teamNames, detail }: FixtureHeadingProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const roundName = t('league.round', { round });
  return (
    <View style={styles.heading}>
      {teamNames && <Chip label={roundName} />}
      <Text role="heading" variant="label" style={styles.title}>
        {teamNames ? t('league.fixture', teamNames) : roundName}
      </Text>
      <Text variant="caption" color="textSecondary">
        {detail}
      </Text>
    </View>
  );
}

interface FixtureGameRowProps {
  game: LeagueGame | Game;
  roster: Roster;
  /** Whether a free court takes this game next. */
  isNext?: boolean;
}

export const FixtureGameRow = memo(function FixtureGameRow({
  game,
  roster,
  isNext,
}: FixtureGameRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOwn = hasPlayer(game, useUserId());
  const start =
    'scoreA' in game && game.status !== 'queued' ? { score: game, status: game.status } : undefined;

  function renderStatus() {
    if (start?.status === 'void') return <Badge tone="danger" label={t('results.voided')} />;
    if (start?.status === 'onCourt' && start.score.court !== null) {
      const label = t('league.status.onCourt', { court: start.score.court });
      return <Badge hasDot tone="success" label={label} />;
    }
    return isNext && <Badge tone="primary" label={t('league.status.next')} />;
  }

  const status = renderStatus();
  return (
    <View testID="league-game" style={[styles.game, isOwn && styles.own]}>
      {status && <View style={styles.status}>{status}</View>}
      <Matchup sideA={game.sideA} sideB={game.sideB} roster={roster} {...start} />
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  lastSlice: { marginBottom: spacing.md },
  heading: {
    minHeight: 46,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  title: { flexGrow: 1 },
  game: { padding: spacing.md },
  own: { backgroundColor: colors.highlight },
  status: { alignSelf: 'center', marginTop: -spacing.xs, marginBottom: spacing.xs },
}));
