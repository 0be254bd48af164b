import { describe, expect, it } from 'vitest';
import { regenerateStaleSchedules } from '../../src/modules/league/regeneration.service.js';
import { getPlayerIds } from '../../src/modules/rotation/lineUp.js';
import { fillDueCourts } from '../../src/modules/session/session.jobs.js';
import { expectError, requireDefined } from '../support/assertions.js';
import { startTestServer } from '../support/server.js';
import { TestSession, type SessionOptions } from '../support/session.js';
import { confirmRounds, countGamesOf, playQueuedGames } from './leagueFixtures.js';

const server = await startTestServer();

function createSession(options: SessionOptions = {}) {
  return TestSession.create(server, { format: 'individualLeague', players: 8, ...options });
}

async function createLeague(roundCount: number, options?: SessionOptions) {
  const session = await createSession(options);
  await confirmRounds(session, roundCount);
  return session;
}

function previewRounds(session: TestSession, roundCount?: number) {
  return session.call('previewLeague', { body: { format: 'individualLeague', roundCount } });
}

describe('an individual league preview', () => {
  it('fits the session at 15 minutes a game by default', async () => {
    const endsAt = server.clock.getTimeAfter({ hours: 2 }).toISOString();
    expect(await previewRounds(await createSession({ endsAt }))).toMatchObject({
      roundCount: 4,
      estimatedMinutes: 60,
    });
  });

  it('is an ordinary round robin for singles', async () => {
    const { games } = await previewRounds(await createSession({ gameType: 'singles', players: 5 }));
    expect(games).toHaveLength(10);
    expect(new Set(games.map((game) => getPlayerIds(game).sort().join())).size).toBe(10);
  });

  it('shows the games that Confirm stores', async () => {
    const session = await createSession({ players: 6 });
    const { games } = await previewRounds(session, 3);
    await confirmRounds(session, 3);
    expect(await session.listQueuedGames()).toMatchObject(
      games.map(({ sideA, sideB, round }) => ({ sideA, sideB, fixtureRound: round })),
    );
  });
});

describe('an individual league', () => {
  it('plays to its final standings', async () => {
    const session = await createLeague(3);
    const winnerId = session.getPlayer(5).id;
    await playQueuedGames(session, { winnerId });
    const { players } = await session.call('getStandings');
    expect(players).toMatchObject(Array(8).fill({ gameCount: 3 }));
    expect(players.find(({ player }) => player.id === winnerId)).toMatchObject({
      rank: 1,
      wins: 3,
      pointDifference: 18,
    });
  });

  it('rates a hand-built game but leaves it out of the standings', async () => {
    const session = await createLeague(1, { players: 4 });
    await session.playGame();
    expect((await session.getPlayer(0).call('getUser')).rating).toBe(1512);
    expect((await session.call('getStandings')).players).toEqual([]);
  });

  it('gives court 2 the first playable game when the next has a player on court', async () => {
    const session = await createLeague(3, { gameType: 'singles', players: 4 });
    const firstGame = await session.autoFill(1);
    const queuedGames = await session.listQueuedGames();
    const playableGame = requireDefined(queuedGames[0]);
    await session.call('reorderQueuedGame', { gameId: playableGame.id, body: { index: 1 } });

    const { game, report } = await session.assign(2, { mode: 'auto' });

    expect(game).toMatchObject({ id: playableGame.id, court: 2 });
    expect(report.skippedGames).toMatchObject([{ gameId: queuedGames[1]?.id }]);
    expect(getPlayerIds(firstGame)).toContain(report.skippedGames[0]?.unavailableUserIds[0]);
  });

  it('says when no game is playable', async () => {
    const session = await createLeague(2);
    await session.autoFill(1);
    await session.finish(await session.autoFill(2));
    await expectError(session.autoFill(2), 'NO_PLAYABLE_GAME');
  });

  it('returns a cancelled game to the head of the fixture list', async () => {
    const session = await createLeague(2, { players: 4 });
    const game = await session.autoFill();
    await session.changeGame('cancelGame', game);
    expect((await session.listQueuedGames())[0]).toMatchObject({
      sideA: game.sideA,
      fixtureRound: 1,
    });
  });

  it('keeps a tag from being taken off a league game', async () => {
    const session = await createLeague(1, { players: 4 });
    await session.autoFill();
    await expectError(session.move(0, { type: 'waiting' }), 'LEAGUE_LINE_UP_FIXED');
  });

  it('keeps the results and a playable schedule when one of 8 leaves after round 2', async () => {
    const session = await createLeague(5);
    await playQueuedGames(session, { gameCount: 4 });
    const standings = await session.call('getStandings');
    await session.move(0, { type: 'left' });
    await regenerateStaleSchedules(server.context);

    expect(await session.call('getStandings')).toEqual(standings);
    const remainingGames = await playQueuedGames(session);
    expect(remainingGames.map(({ fixtureRound }) => fixtureRound)).toEqual([3, 4, 5]);
  });

  it('schedules a late arrival in the remaining rounds', async () => {
    const session = await createLeague(3, { players: 7 });
    await playQueuedGames(session, { gameCount: 1 });
    const latePlayer = await session.addPlayer();
    await regenerateStaleSchedules(server.context);
    expect(countGamesOf(latePlayer.id, await session.listQueuedGames())).toBe(2);
  });

  it('regenerates once when two processes run the job at once', async () => {
    const session = await createLeague(2, { players: 4 });
    await session.addPlayer();
    await Promise.all([
      regenerateStaleSchedules(server.context),
      regenerateStaleSchedules(server.context),
    ]);
    expect(await session.listQueuedGames()).toHaveLength(2);
  });

  it('gives automatic courts no ordinary games to start before it is confirmed', async () => {
    const session = await createSession({ isAutoFillEnabled: true, players: 4 });
    server.clock.advance({ minutes: 1 });
    await fillDueCourts(server.context);
    await confirmRounds(session, 1);
    server.clock.advance({ minutes: 1 });
    await fillDueCourts(server.context);
    expect((await session.getSnapshot()).games).toMatchObject([
      { status: 'onCourt', fixtureRound: 1 },
    ]);
  });
});
