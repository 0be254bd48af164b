import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyRanking } from '@/components/rankings/EmptyRanking';
import { OwnRankCard } from '@/components/rankings/OwnRankCard';
import { RankingList } from '@/components/rankings/RankingList';
import { shareText } from '@/components/shared/shareText';
import {
  Button,
  EmptyState,
  IconButton,
  QueryState,
  Screen,
  ScreenHeader,
  ScreenList,
  SegmentedControl,
} from '@/components/ui';
import { useBoardSubscription } from '@/hooks/useBoard';
import { useLiveResults, useSessionRankings, useSessionResults } from '@/hooks/useResults';
import type { SessionDetail } from '@/services/api/types';
import { formatShortDate } from '@/utils/dates';
import { isLeaderRole } from '@/utils/roles';
import { joinDetails } from '@/utils/text';

import { ClosingSummary } from './ClosingSummary';
import { CorrectScoreSheet } from './CorrectScoreSheet';
import { buildResultsMessage, listCountedGames } from './describeResults';
import { RecordGameSheet } from './RecordGameSheet';
import { ResultCard } from './ResultCard';
import { createRoster } from './roster';
import { useResultMenu } from './useResultMenu';

const VIEWS = ['games', 'ranking'] as const;

export function SessionResults({ session }: { session: SessionDetail }) {
  const { t } = useTranslation();
  const { hasBoard, status: boardStatus } = useBoardSubscription(session.id);
  useLiveResults(session);
  const resultsQuery = useSessionResults(session.id);
  const rankingsQuery = useSessionRankings(session.id);
  const [view, setView] = useState<(typeof VIEWS)[number]>('games');
  const [isRecording, setIsRecording] = useState(false);
  const [correctedGameId, setCorrectedGameId] = useState<string | null>(null);

  const { games = [], players } = resultsQuery.data ?? {};
  const rankings = rankingsQuery.data ?? [];
  const roster = useMemo(() => createRoster(players ?? []), [players]);
  const { hasMenu, showMenu } = useResultMenu(session, roster, ({ id }) => setCorrectedGameId(id));
  const correctedGame = games.find(({ id }) => id === correctedGameId);
  const gameCount = listCountedGames(games).length;
  const isClosed = session.status === 'closed';

  const viewControl = games.length > 0 && (
    <SegmentedControl
      label={t('results.view.label')}
      options={VIEWS.map((value) => ({ value, label: t(`results.view.${value}`) }))}
      value={view}
      onChange={setView}
    />
  );

  const header = (
    <ScreenHeader
      title={t('results.title')}
      subtitle={joinDetails(
        formatShortDate(session.startsAt),
        gameCount > 0 && t('results.gameCount', { count: gameCount }),
        session.groupName,
      )}
      actions={
        gameCount > 0 && (
          <IconButton
            icon="share-variant-outline"
            label={t('results.share')}
            isDisabled={rankings.length === 0}
            onPress={() => shareText(buildResultsMessage({ session, games, rankings, roster }))}
          />
        )
      }
    />
  );

  const footer = session.status === 'live' && isLeaderRole(session.role) && (
    <Button
      variant="secondary"
      icon="plus"
      label={t('results.record.label')}
      isDisabled={!hasBoard}
      disabledReason={boardStatus === 'offline' ? t('results.record.offline') : null}
      onPress={() => setIsRecording(true)}
    />
  );

  return (
    <Screen isScrollable={false} header={header} footer={footer}>
      {view === 'ranking' && games.length > 0 ? (
        <RankingList
          query={rankingsQuery}
          scope="session"
          renderHeader={(rows) => (
            <>
              {viewControl}
              <OwnRankCard rows={rows} scope="session" />
            </>
          )}
          emptyState={<EmptyRanking isFinal={isClosed} />}
        />
      ) : (
        <ScreenList
          data={games}
          initialNumToRender={8}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <ResultCard
              game={item}
              roster={roster}
              onShowMenu={hasMenu(item) ? showMenu : undefined}
            />
          )}
          onRefresh={() => Promise.all([resultsQuery.refetch(), rankingsQuery.refetch()])}
          ListHeaderComponent={
            <>
              {viewControl}
              {isClosed && gameCount > 0 && (
                <ClosingSummary games={games} rankings={rankings} roster={roster} />
              )}
            </>
          }
          ListEmptyComponent={
            <QueryState query={resultsQuery}>
              {() => (
                <EmptyState
                  icon="scoreboard-outline"
                  title={t(isClosed ? 'results.empty.closedTitle' : 'results.empty.title')}
                  message={t(isClosed ? 'results.empty.closed' : 'results.empty.message')}
                />
              )}
            </QueryState>
          }
        />
      )}
      {correctedGame && (
        <CorrectScoreSheet
          sessionId={session.id}
          game={correctedGame}
          roster={roster}
          onClose={() => setCorrectedGameId(null)}
        />
      )}
      {isRecording && <RecordGameSheet session={session} onClose={() => setIsRecording(false)} />}
    </Screen>
  );
}
