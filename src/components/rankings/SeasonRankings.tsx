import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, QueryState } from '@/components/ui';
import { useSeasonRankings } from '@/hooks/useResults';
import { useSeasons } from '@/hooks/useSeasons';
import type { Season } from '@/services/api/types';
import { showActionSheet } from '@/store/overlays';
import { formatDateWithYear } from '@/utils/dates';
import { isLeaderRole } from '@/utils/roles';

import { describeSeasonDates, getSeasonName } from './describeRanking';
import { EmptyRanking, NextGameButton } from './EmptyRanking';
import { NewSeasonSheet } from './NewSeasonSheet';
import { OwnRankCard } from './OwnRankCard';
import { RankingList } from './RankingList';
import { RankingSkeleton } from './RankingSkeleton';
import { RankingsLayout } from './RankingsLayout';
import type { ScopeRankingsProps } from './ScopeRankingsProps';

export function SeasonRankings({ group, groupPicker, scopeControl }: ScopeRankingsProps) {
  const { t } = useTranslation();
  const seasonsQuery = useSeasons(group.id);
  const [seasonId, setSeasonId] = useState<string | null>(null);
  const [isStartingSeason, setIsStartingSeason] = useState(false);
  const seasons = seasonsQuery.data ?? [];
  const currentSeason = seasons[0];

  if (!currentSeason) {
    return (
      <RankingsLayout isScrollable groupPicker={groupPicker}>
        {scopeControl}
        <QueryState query={seasonsQuery} skeleton={<RankingSkeleton />}>
          {() => null}
        </QueryState>
      </RankingsLayout>
    );
  }
  const season = seasons.find(({ id }) => id === seasonId) ?? currentSeason;

  function showSeasonPicker() {
    showActionSheet({
      title: t('rankings.pickSeason'),
      actions: [
        ...seasons.map((option) => ({
          label: getSeasonName(option),
          description: describeSeasonDates(option),
          icon: option.endedAt ? ('history' as const) : ('trophy-outline' as const),
          isSelected: option.id === season.id,
          onPress: () => setSeasonId(option.id),
        })),
        isLeaderRole(group.role) && {
          label: t('rankings.newSeason.title'),
          icon: 'plus',
          onPress: () => setIsStartingSeason(true),
        },
      ],
    });
  }

  return (
    <RankingsLayout
      isScrollable={false}
      groupPicker={groupPicker}
      periodPicker={{
        title: t('rankings.pickSeason'),
        value: getSeasonName(season),
        onPress: showSeasonPicker,
      }}
    >
      <SeasonTable key={season.id} group={group} season={season} scopeControl={scopeControl} />
      {isStartingSeason && (
        <NewSeasonSheet
          groupId={group.id}
          currentSeason={currentSeason}
          onStarted={() => setSeasonId(null)}
          onClose={() => setIsStartingSeason(false)}
        />
      )}
    </RankingsLayout>
  );
}

function SeasonTable({
  group,
  season: { id, endedAt },
  scopeControl,
}: Omit<ScopeRankingsProps, 'groupPicker'> & { season: Season }) {
  const { t } = useTranslation();
  return (
    <RankingList
      query={useSeasonRankings(group.id, id)}
      scope="season"
      renderHeader={(rows) => (
        <>
          {scopeControl}
          {endedAt && (
            <Banner
              tone="neutral"
              icon="history"
              message={t('rankings.seasonEnded', { date: formatDateWithYear(endedAt) })}
            />
          )}
          <OwnRankCard rows={rows} scope="season" />
        </>
      )}
      emptyState={
        <EmptyRanking isFinal={endedAt !== null}>
          {endedAt === null && <NextGameButton group={group} />}
        </EmptyRanking>
      }
    />
  );
}
