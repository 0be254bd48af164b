import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isRankShared } from '@/components/rankings/describeRanking';
import { EmptyRanking } from '@/components/rankings/EmptyRanking';
import { OwnRankCard } from '@/components/rankings/OwnRankCard';
import { RankingList } from '@/components/rankings/RankingList';
import { RecordHeader, RecordRow } from '@/components/rankings/RecordTable';
import { getRosterLabel, type Roster } from '@/components/results/roster';
import { Disc, Icon, ListCard, SectionHeader, Text } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';
import { useUserId } from '@/hooks/useMe';
import { useStandings } from '@/hooks/useResults';
import { createStyles } from '@/hooks/useTheme';
import type { Schemas, TeamStanding } from '@/services/api/types';

interface LeagueStandingsProps {
  sessionId: string;
  roster: Roster;
  /** Whether every game is played or the session has closed. */
  isFinal: boolean;
  header: ReactNode;
}

export function LeagueStandings({ sessionId, roster, isFinal, header }: LeagueStandingsProps) {
  const { t } = useTranslation();
  const { data: standings, error, refetch } = useStandings(sessionId);
  const teams = standings?.teams ?? [];

  return (
    <RankingList
      query={{ data: standings?.players, error, refetch }}
      scope="league"
      renderHeader={(rows) => (
        <>
          {header}
          {standings && isFinal && rows.length > 0 && (
            <WinnerBanner standings={standings} roster={roster} />
          )}
          {teams.length > 0 ? (
            <>
              <TeamTable teams={teams} roster={roster} />
              {rows.length > 0 && <SectionHeader title={t('league.standings.players')} />}
            </>
          ) : (
            <OwnRankCard rows={rows} scope="league" />
          )}
        </>
      )}
      emptyState={teams.length === 0 && <EmptyRanking isFinal={isFinal} />}
    />
  );
}

function TeamTable({ teams, roster }: { teams: TeamStanding[]; roster: Roster }) {
  const { t } = useTranslation();
  const userId = useUserId();
  return (
    <>
      <ListCard>
        <RecordHeader
          nameTitle={t('rankings.columns.team')}
          totalTitle={t('rankings.columns.points')}
        />
        {teams.map((standing, index) => {
          const { id, name, memberIds } = standing.team;
          return (
            <RecordRow
              key={id}
              record={standing}
              name={name}
              detail={memberIds
                .filter((memberId) => roster[memberId])
                .map((memberId) =>
                  memberId === userId ? t('results.you') : getRosterLabel(roster, memberId),
                )
                .join(', ')}
              total={standing.leaguePoints}
              totalLabel={t('league.standings.leaguePoints', { count: standing.leaguePoints })}
              isShared={isRankShared(teams, index)}
              isOwn={memberIds.some((memberId) => memberId === userId)}
            />
          );
        })}
      </ListCard>
      <Text variant="caption" color="textSecondary" align="center">
        {t('league.standings.teamNote')}
      </Text>
    </>
  );
}

function WinnerBanner({ standings, roster }: { standings: Schemas['Standings']; roster: Roster }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isFirst = ({ rank }: { rank: number }) => rank === 1;
  const names =
    standings.teams.length > 0
      ? standings.teams.filter(isFirst).map(({ team }) => team.name)
      : standings.players.filter(isFirst).map(({ player }) => getRosterLabel(roster, player.id));
  const [first = '', second = ''] = names;

  function describeWinners() {
    if (names.length === 1) return t('league.standings.winner', { name: first });
    if (names.length === 2) return t('league.standings.twoWinners', { first, second });
    return t('league.standings.manyWinners', { count: names.length });
  }

  return (
    <View style={styles.banner}>
      <Disc color="courtOverlayDark">
        <Icon name="trophy" size={26} color="ownCourtBorder" />
      </Disc>
      <View style={styles.labels}>
        <Text variant="caption" color="onCourtSecondary">
          {t('league.standings.final')}
        </Text>
        <Text role="heading" variant="title" color="onCourt">
          {describeWinners()}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.banner,
    backgroundColor: colors.hero,
  },
  labels: { flex: 1 },
}));
