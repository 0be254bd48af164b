import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListCard, QueryState, SectionHeader, SkeletonList } from '@/components/ui';
import { usePlayedGames } from '@/hooks/useAnalysis';

import { PlayedGameRow } from './PlayedGameRow';

const RECENT_GAME_COUNT = 10;

export function RecentGames() {
  const { t } = useTranslation();
  const query = usePlayedGames();
  const hasOlderGames = (query.data?.length ?? 0) > RECENT_GAME_COUNT;
  const seeAll = { label: t('analysis.games.seeAll'), onPress: () => router.push('/games') };

  return (
    <>
      <SectionHeader
        title={t('analysis.games.recent')}
        action={hasOlderGames ? seeAll : undefined}
      />
      <QueryState query={query} skeleton={<SkeletonList rowCount={2} />}>
        {(games) => (
          <ListCard>
            {games.slice(0, RECENT_GAME_COUNT).map((game) => (
              <PlayedGameRow key={game.id} game={game} />
            ))}
          </ListCard>
        )}
      </QueryState>
    </>
  );
}
