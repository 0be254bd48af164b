import { describe, expect, it } from 'vitest';
import { regenerateStaleSchedules } from '../../src/modules/league/regeneration.service.js';
import { computeTeamStandings } from '../../src/modules/ranking/ranks.js';
import { countOutcomes, createArray, expectError } from '../support/assertions.js';
import { startTestServer } from '../support/server.js';
import { TestSession, type SessionOptions } from '../support/session.js';
import { confirmTeams, countGamesOf, playQueuedGames, previewTeams } from './leagueFixtures.js';

const server = await startTestServer();
const TWO_TEAMS = [
  [0, 1, 2, 3],
  [4, 5, 6, 7],
];

function createSession(options: SessionOptions = {}) {
  return TestSession.create(server, { format: 'teamLeague', players: 8, ...options });
}

describe('a team league preview', () => {
  it('has two teams of four and one fixture in which all eight play', async () => {
    const session = await createSession();
    const { teams, games } = await previewTeams(session, 2);
    expect(teams.map(({ memberIds }) => memberIds.length)).toEqual([4, 4]);
    expect(games).toMatchObject(Array(2).fill({ round: 1, teamIndexA: 0, teamIndexB: 1 }));
    expect(session.players.map(({ id }) => countGamesOf(id, games))).toEqual(Array(8).fill(1));
  });

  it('is a snake draft by rating, then grade', async () => {
    const players = (['E', 'A', 'B', 'A'] as const).map((grade) => ({ grade }));
    const session = await createSession({ gameType: 'singles', players });
    await session.recordGame([0, 3]);
    expect((await previewTeams(session, 2)).teams).toEqual([
      { memberIds: session.getIds(0, 3), gradeTotal: 6 },
      { memberIds: session.getIds(1, 2), gradeTotal: 9 },
    ]);
  });

  it('refuses too few players', async () => {
    await expectError(previewTeams(await createSession({ players: 3 }), 2), 'NOT_ENOUGH_PLAYERS');
  });

  it('refuses a team count that leaves a team without a pair', async () => {
    await expectError(previewTeams(await createSession({ players: 5 }), 3), 'TEAMS_INVALID');
  });
});

describe('confirming a team league', () => {
  it.each([
    [
      'sizes that differ by two',
      [
        [0, 1, 2, 3],
        [4, 5],
      ],
      'TEAMS_INVALID',
    ],
    [
      'a missing attendee',
      [
        [0, 1, 2],
        [3, 4],
      ],
      'LEAGUE_PLAYERS_CHANGED',
    ],
    [
      'a player in two teams',
      [
        [0, 1, 2],
        [0, 4, 5],
      ],
      'LEAGUE_PLAYERS_CHANGED',
    ],
  ] as const)('refuses %s', async (_, teams, code) => {
    const session = await createSession({ players: 6 });
    await expectError(
      confirmTeams(
        session,
        teams.map((team) => [...team]),
      ),
      code,
    );
  });

  it('twice at once stores one schedule', async () => {
    const session = await createSession();
    expect(await countOutcomes(createArray(2, () => confirmTeams(session, TWO_TEAMS)))).toEqual({
      OK: 1,
      LEAGUE_ALREADY_CONFIRMED: 1,
    });
    expect(await session.listQueuedGames()).toHaveLength(2);
  });

  it('can be undone before the first game', async () => {
    const session = await createSession();
    await confirmTeams(session, TWO_TEAMS);
    await session.call('resetLeague');
    expect(await session.getSnapshot()).toMatchObject({ teams: [], games: [] });
  });

  it('cannot be undone once a game has started', async () => {
    const session = await createSession();
    await confirmTeams(session, TWO_TEAMS);
    await session.autoFill();
    await expectError(session.call('resetLeague'), 'LEAGUE_STARTED');
  });
});

describe('a team league', () => {
  it('plays to its final standings, at 2 points a win', async () => {
    const session = await createSession({ players: 6 });
    await confirmTeams(session, [
      [0, 1],
      [2, 3],
      [4, 5],
    ]);
    await playQueuedGames(session, { winnerId: session.getPlayer(4).id });
    expect((await session.call('getStandings')).teams).toMatchObject([
      { rank: 1, team: { name: 'Team 3' }, leaguePoints: 4, pointDifference: 12 },
      { rank: 2, team: { name: 'Team 1' }, leaguePoints: 2, pointDifference: 0 },
      { rank: 3, team: { name: 'Team 2' }, leaguePoints: 0, pointDifference: -12 },
    ]);
  });

  it('regenerates only the unplayed games after a dropout', async () => {
    const session = await createSession();
    await confirmTeams(session, TWO_TEAMS);
    await playQueuedGames(session, { gameCount: 1 });
    await session.move(3, { type: 'left' });
    await regenerateStaleSchedules(server.context);
    const remainingGames = await playQueuedGames(session);
    expect(countGamesOf(session.getPlayer(3).id, remainingGames)).toBe(0);
    expect((await session.call('getStandings')).teams).toMatchObject(
      Array(2).fill({ gameCount: 2 }),
    );
  });

  it('puts a late arrival in the smallest team and its games', async () => {
    const session = await createSession({ players: 7 });
    await confirmTeams(session, [
      [0, 1, 2, 3],
      [4, 5, 6],
    ]);
    const latePlayer = await session.addPlayer();
    await regenerateStaleSchedules(server.context);
    expect((await session.getSnapshot()).teams[1]?.memberIds).toContain(latePlayer.id);
    expect(countGamesOf(latePlayer.id, await session.listQueuedGames())).toBe(1);
  });

  it('drops the fixtures of a team that can no longer field a pair', async () => {
    const session = await createSession({ players: 6 });
    await confirmTeams(session, [
      [0, 1],
      [2, 3],
      [4, 5],
    ]);
    await session.call('removeMember', { userId: session.getPlayer(0).id });
    await regenerateStaleSchedules(server.context);
    expect(await session.listQueuedGames()).toMatchObject([session.getLineUp([2, 3, 4, 5])]);
  });
});

describe('team standings', () => {
  const createTeams = (ids: string[]) => ids.map((id) => ({ id, name: id, memberIds: [] }));
  const createResult = (teamA: string, teamB: string, scoreA: number, scoreB: number) => ({
    teamA,
    teamB,
    scoreA,
    scoreB,
  });

  it('rank 55–45 above 60–58 at equal league points', () => {
    const results = [createResult('X', 'Z', 60, 58), createResult('Y', 'Z', 55, 45)];
    const standings = computeTeamStandings(createTeams(['X', 'Y', 'Z']), results);
    expect(standings.map(({ team }) => team.id)).toEqual(['Y', 'X', 'Z']);
  });

  it.each(['ABC', 'ACB', 'BAC', 'BCA', 'CAB', 'CBA'])(
    'share a rank after a cycle of 21–19 wins, in input order %s',
    (order) => {
      const results = [
        createResult('A', 'B', 21, 19),
        createResult('B', 'C', 21, 19),
        createResult('C', 'A', 21, 19),
      ];
      expect(computeTeamStandings(createTeams(Array.from(order)), results)).toMatchObject(
        Array(3).fill({ rank: 1 }),
      );
    },
  );
});
