import { act, screen } from '@testing-library/react-native';

import type { Schemas, TeamStanding } from '@/services/api/types';
import { useBoardStore } from '@/store/board/boardStore';
import { getUserIds, type SnapshotOptions } from '@test/buildBoard';
import { buildLeagueGame, buildRankingRow, buildResult } from '@test/buildResults';
import { pressControl } from '@test/pressControl';
import { renderRoute } from '@test/renderRoute';
import { storeBoard } from '@test/storeBoard';
import type { ApiStubs } from '@test/stubApi';

const LEAGUE_URL = '/session/session-1/league';
const STANDINGS = 'GET /sessions/session-1/standings';
const RESET = 'DELETE /sessions/session-1/league';

const firstTeam = { id: 'team-1', name: 'Team 1', memberIds: getUserIds('Elena', 'Omar') };
const secondTeam = { id: 'team-2', name: 'Team 2', memberIds: getUserIds('Priya', 'Wei') };
const fixture = { teamA: firstTeam.id, teamB: secondTeam.id, fixtureRound: 1 };
const playedGame = buildResult(fixture);
const upcomingGame = buildLeagueGame({ ...fixture, id: 'game-2' });

const teamStandings: TeamStanding[] = [
  { team: firstTeam, rank: 1, wins: 1, losses: 0, pointDifference: 4, leaguePoints: 2 },
  { team: secondTeam, rank: 2, wins: 0, losses: 1, pointDifference: -4, leaguePoints: 0 },
].map((standing) => ({ ...standing, gameCount: 1 }));

function buildTeamBoard(games: Schemas['Game'][], options: SnapshotOptions = {}): SnapshotOptions {
  return {
    ...options,
    games,
    teams: [firstTeam, secondTeam],
    session: { format: 'teamLeague', leagueRoundCount: 1, ...options.session },
  };
}

function buildIndividualBoard(games: Schemas['Game'][]): SnapshotOptions {
  return {
    games,
    playerNames: ['Elena', 'Omar', 'Priya', 'Wei', 'Yuki'],
    session: { format: 'individualLeague', leagueRoundCount: 2 },
  };
}

async function renderLeague(board: SnapshotOptions, api: ApiStubs = {}) {
  const app = await renderRoute(LEAGUE_URL, {
    api: { [STANDINGS]: { teams: teamStandings, players: [buildRankingRow('Omar')] }, ...api },
  });
  await storeBoard(board);
  return app;
}

describe('fixtures', () => {
  const gameWithoutElena = buildLeagueGame({
    id: 'game-2',
    fixtureRound: 2,
    sideA: getUserIds('Yuki', 'Omar'),
  });

  test('lists a pair of teams once, above its games', async () => {
    await renderLeague(buildTeamBoard([buildLeagueGame(fixture), upcomingGame]));

    expect(screen.getAllByText('Team 1 v Team 2')).toHaveLength(1);
    expect(screen.getAllByTestId('league-game')).toHaveLength(2);
  });

  test('a game on court shows its court and score', async () => {
    const game = buildLeagueGame({ ...fixture, status: 'onCourt', court: 3, scoreA: 9, scoreB: 7 });
    await renderLeague(buildTeamBoard([game]));

    expect(screen.getByTestId('league-game')).toHaveTextContent(/On court 3.*9–7/);
  });

  test('omits a game that was cancelled on court and queued again', async () => {
    await renderLeague(
      buildTeamBoard([buildLeagueGame({ ...fixture, status: 'void' }), upcomingGame]),
    );

    expect(screen.getAllByTestId('league-game')).toHaveLength(1);
  });

  test('"My games" hides the games of others', async () => {
    await renderLeague(buildIndividualBoard([buildLeagueGame(), gameWithoutElena]));

    await pressControl('My games', 'checkbox');

    expect(screen.getByText('Round 1')).toBeOnTheScreen();
    expect(screen.queryByText('Round 2')).toBeNull();
  });

  test('marks the round that the user sits out', async () => {
    await renderLeague(buildIndividualBoard([buildLeagueGame(), gameWithoutElena]));

    expect(screen.getAllByText('You sit out')).toHaveLength(1);
  });

  test('renders only the first games of 800', async () => {
    const games = Array.from({ length: 800 }, (_, index) =>
      buildLeagueGame({ id: `game-${index}`, fixtureRound: Math.floor(index / 20) + 1 }),
    );
    await renderLeague(buildIndividualBoard(games));

    expect(screen.getByText('Round 1')).toBeOnTheScreen();
    expect(screen.queryByText('Round 40')).toBeNull();
  });

  test('says when upcoming games are being regenerated', async () => {
    await renderLeague(buildTeamBoard([upcomingGame], { session: { isScheduleStale: true } }));

    expect(screen.getByText(/Upcoming games are being rearranged/)).toBeOnTheScreen();
  });
});

describe('standings', () => {
  test('a team row gives its league points', async () => {
    await renderLeague(buildTeamBoard([playedGame, upcomingGame]));

    expect(
      await screen.findByLabelText(
        'Rank 1, Team 1, 1 win, 0 losses, point difference +4, 2 points',
      ),
    ).toBeOnTheScreen();
  });

  test('names the winner once the last game finishes', async () => {
    await renderLeague(buildTeamBoard([playedGame, upcomingGame]));
    await screen.findByText('Team 1');
    expect(screen.queryByText('Team 1 wins')).toBeNull();

    await storeBoard(buildTeamBoard([playedGame, { ...playedGame, id: 'game-2' }]));

    expect(await screen.findByText('Team 1 wins')).toBeOnTheScreen();
  });

  test('names both players who share first rank', async () => {
    await renderLeague(buildIndividualBoard([buildResult({ fixtureRound: 1 })]), {
      [STANDINGS]: { teams: [], players: [buildRankingRow('Omar'), buildRankingRow('Wei')] },
    });

    expect(await screen.findByText('Omar and Wei share the win')).toBeOnTheScreen();
  });
});

describe('Redo the league', () => {
  test('discards the fixtures after a confirmation', async () => {
    const { api } = await renderLeague(buildTeamBoard([upcomingGame]), { [RESET]: {} });

    await pressControl('Redo the league');
    await pressControl('Discard fixtures');

    expect(api.getBodies(RESET)).toHaveLength(1);
  });

  test.each([
    ['after the first game', buildTeamBoard([playedGame, upcomingGame])],
    ['to a member', buildTeamBoard([upcomingGame], { role: 'member' })],
  ])('is not offered %s', async (_case, board) => {
    await renderLeague(board);

    expect(screen.getByRole('button', { name: 'Open board' })).toBeOnTheScreen();
    expect(screen.queryByText('Redo the league')).toBeNull();
  });
});

test('keeps the fixtures under the offline bar', async () => {
  await renderLeague(buildTeamBoard([upcomingGame]));

  await act(async () => useBoardStore.setState({ isOffline: true }));

  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  expect(screen.getByText('Team 1 v Team 2')).toBeOnTheScreen();
});

test('offers Retry when offline with nothing cached', async () => {
  await renderRoute(LEAGUE_URL);

  await act(async () => useBoardStore.setState({ isOffline: true }));

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
