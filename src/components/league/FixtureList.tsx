import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Roster } from '@/components/results/roster';
import { Button, Chip, EmptyState, Row, ScreenList } from '@/components/ui';
import { useUserId } from '@/hooks/useMe';
import type { Board, Game } from '@/store/board/boardReducer';
import { formatPair } from '@/utils/numbers';

import { FixtureGameRow, FixtureHeading, FixtureSlice } from './FixtureRows';
import { flattenFixtures, groupFixtures, hasPlayer, isPlayed, type Fixture } from './fixtures';

interface FixtureListProps {
  board: Board;
  games: Game[];
  roster: Roster;
  header: ReactNode;
}

export function FixtureList({ board, games, roster, header }: FixtureListProps) {
  const { t } = useTranslation();
  const userId = useUserId();
  const [isOwnOnly, setIsOwnOnly] = useState(false);
  const [isRemainingOnly, setIsRemainingOnly] = useState(false);
  const isOwnGame = (game: Game) => hasPlayer(game, userId);
  const isPlayer = games.some(isOwnGame);
  const isUnderWay = games.some(isPlayed) && !games.every(isPlayed);
  const items = flattenFixtures(
    groupFixtures(games),
    (game) =>
      !(isPlayer && isOwnOnly && !isOwnGame(game)) &&
      !(isUnderWay && isRemainingOnly && isPlayed(game)),
  );

  function describeFixture({ teamA, games: fixtureGames }: Fixture<Game>): string {
    const results = fixtureGames.filter(({ status }) => status === 'finished');
    if (teamA !== null && results.length > 0) {
      return formatPair(
        results.filter(({ scoreA, scoreB }) => scoreA > scoreB).length,
        results.filter(({ scoreA, scoreB }) => scoreA < scoreB).length,
      );
    }
    if (teamA === null && isPlayer && !fixtureGames.some(isOwnGame))
      return t('league.status.ownBye');
    return t('results.gameCount', { count: fixtureGames.length });
  }

  function renderHeading(fixture: Fixture<Game>) {
    const [teamA, teamB] = [fixture.teamA, fixture.teamB].map(
      (teamId) => board.teams.find(({ id }) => id === teamId)?.name,
    );
    return (
      <FixtureHeading
        round={fixture.round}
        teamNames={teamA && teamB ? { teamA, teamB } : undefined}
        detail={describeFixture(fixture)}
      />
    );
  }

  function clearFilters() {
    setIsOwnOnly(false);
    setIsRemainingOnly(false);
  }

  return (
    <ScreenList
      data={items}
      renderItem={({ item }) => (
        <FixtureSlice item={item}>
          {item.game ? (
            <FixtureGameRow
              game={item.game}
              roster={roster}
              isNext={item.game.id === board.queue.nextQueuedGameId}
            />
          ) : (
            renderHeading(item.fixture)
          )}
        </FixtureSlice>
      )}
      ListHeaderComponent={
        <>
          {header}
          {(isPlayer || isUnderWay) && (
            <Row>
              {isPlayer && (
                <Chip
                  icon="account-outline"
                  label={t('league.filters.own')}
                  isSelected={isOwnOnly}
                  onPress={() => setIsOwnOnly(!isOwnOnly)}
                />
              )}
              {isUnderWay && (
                <Chip
                  icon="clock-outline"
                  label={t('league.filters.remaining')}
                  isSelected={isRemainingOnly}
                  onPress={() => setIsRemainingOnly(!isRemainingOnly)}
                />
              )}
            </Row>
          )}
        </>
      }
      ListEmptyComponent={
        <EmptyState
          icon="tournament"
          title={t('league.noMatchingGames.title')}
          message={t(games.length > 0 ? 'league.noMatchingGames.message' : 'league.noGames')}
        >
          {games.length > 0 && (
            <Button
              variant="secondary"
              label={t('league.noMatchingGames.showAll')}
              onPress={clearFilters}
            />
          )}
        </EmptyState>
      }
    />
  );
}
