import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { createRoster } from '@/components/results/roster';
import { Banner, Button, Row, Screen, ScreenHeader, SegmentedControl } from '@/components/ui';
import { useResetLeague } from '@/hooks/useLeague';
import { useLiveResults } from '@/hooks/useResults';
import type { Board } from '@/store/board/boardReducer';
import { isLeader } from '@/store/board/boardSelectors';

import { FixtureList } from './FixtureList';
import { isPlayed, listLeagueGames } from './fixtures';
import { LeagueBanner } from './LeagueBanner';
import { LeagueStandings } from './LeagueStandings';

const VIEWS = ['standings', 'fixtures'] as const;

/** A confirmed league: its standings and fixtures, both live. */
export function LeagueOverview({ board }: { board: Board }) {
  const { t } = useTranslation();
  const { session } = board;
  useLiveResults(session);
  const resetLeague = useResetLeague(session.id);
  const roster = useMemo(() => createRoster(Object.values(board.players)), [board.players]);
  const games = useMemo(() => listLeagueGames(board.games), [board.games]);
  const playedCount = games.filter(isPlayed).length;
  const [view, setView] = useState<(typeof VIEWS)[number]>(
    playedCount > 0 ? 'standings' : 'fixtures',
  );

  const isLive = session.status === 'live';
  const isClosed = session.status === 'closed';
  const isFinal = isClosed || (playedCount === games.length && !session.isScheduleStale);
  const canReset = isLeader(board) && !isClosed && games.every(({ status }) => status === 'queued');

  const header = (
    <>
      <SegmentedControl
        label={t('league.view.label')}
        options={VIEWS.map((value) => ({ value, label: t(`league.view.${value}`) }))}
        value={view}
        onChange={setView}
      />
      {session.isScheduleStale && !isClosed && (
        <Banner tone="primary" icon="autorenew" message={t('league.stale')} />
      )}
    </>
  );

  const footer = (canReset || isLive) && (
    <Row isWrapping>
      {canReset && (
        <Button
          variant="secondary"
          label={t('league.redo.label')}
          onPress={resetLeague}
          style={styles.action}
        />
      )}
      {isLive && (
        <Button
          label={t('sessions.openBoard')}
          onPress={() => router.dismissTo(`/session/${session.id}/board`)}
          style={styles.action}
        />
      )}
    </Row>
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={t(`sessions.formats.${session.format}`)}
          subtitle={
            isClosed
              ? t('board.gamesPlayed', { count: playedCount })
              : t('league.progress', { played: playedCount, count: games.length })
          }
        />
      }
      banner={<LeagueBanner sessionId={session.id} />}
      footer={footer}
    >
      {view === 'standings' ? (
        <LeagueStandings sessionId={session.id} roster={roster} isFinal={isFinal} header={header} />
      ) : (
        <FixtureList board={board} games={games} roster={roster} header={header} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
