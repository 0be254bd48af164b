import { describe, expect, it } from 'vitest';
import { expectError } from '../support/assertions.js';
import { startTestServer } from '../support/server.js';
import { TestSession, type SessionOptions } from '../support/session.js';

const server = await startTestServer();

async function startGame(options?: SessionOptions) {
  const session = await TestSession.create(server, options);
  return { session, game: await session.startGame() };
}

describe('the end of a game', () => {
  it.each([
    { targetPoints: 21, isScoreCapped: false, running: [21, 20], winning: [22, 20] },
    { targetPoints: 21, isScoreCapped: false, running: [29, 29], winning: [30, 29] },
    { targetPoints: 15, isScoreCapped: true, running: [18, 17], winning: [19, 17] },
    { targetPoints: 15, isScoreCapped: true, running: [20, 20], winning: [21, 20] },
    { targetPoints: 15, isScoreCapped: false, running: [21, 20], winning: [22, 20] },
    { targetPoints: 11, isScoreCapped: true, running: [14, 14], winning: [14, 15] },
    { targetPoints: 11, isScoreCapped: false, running: [30, 31], winning: [30, 32] },
  ] as const)(
    'to $targetPoints, isScoreCapped=$isScoreCapped: $running continues, $winning ends',
    async ({ running, winning, ...options }) => {
      const { session, game } = await startGame(options);
      const runningGame = await session.score(game, [...running]);
      expect(runningGame.status).toBe('onCourt');
      expect((await session.score(runningGame, [...winning])).status).toBe('finished');
    },
  );

  it('frees the court and returns the players with one more game and one waitingSince', async () => {
    const { session, game } = await startGame();
    server.clock.advance({ minutes: 12 });
    await session.score(game, [21, 9]);
    const waitingSince = server.clock.now().toISOString();
    expect(await session.findGameOnCourt(1)).toBeUndefined();
    expect((await session.getSnapshot()).attendances).toMatchObject(
      Array(4).fill({ state: 'waiting', gamesPlayed: 1, waitingSince }),
    );
  });

  it('can come early', async () => {
    const { session, game } = await startGame();
    expect(await session.finish(game, [11, 7])).toMatchObject({ status: 'finished', scoreA: 11 });
  });

  it('at a level score counts as played, with no win, loss or rating change', async () => {
    const { session, game } = await startGame();
    await session.finish(game, [10, 10]);
    expect(await session.call('getSessionRankings')).toMatchObject(
      Array(4).fill({ gameCount: 1, wins: 0, losses: 0, rating: 1500 }),
    );
  });

  it("follows the game's own target after the session's target changes", async () => {
    const { session, game } = await startGame();
    await session.update({ targetPoints: 11 });
    expect((await session.score(game, [11, 3])).status).toBe('onCourt');
  });
});

describe('a score', () => {
  it.each([
    [25, 10],
    [22, 19],
    [30, 30],
    [31, 29],
  ])('of %i–%i is refused as unreachable', async (scoreA, scoreB) => {
    const { session, game } = await startGame();
    await expectError(session.score(game, [scoreA, scoreB]), 'SCORE_UNREACHABLE');
  });

  it('is accepted from a player of the game', async () => {
    const { session, game } = await startGame();
    expect(await session.score(game, [0, 1], session.getPlayer(0))).toMatchObject({ scoreB: 1 });
  });

  it('is refused from a player of another game', async () => {
    const { session, game } = await startGame({ players: 8 });
    await session.startGame([4, 5, 6, 7], 2);
    await expectError(session.score(game, [1, 0], session.getPlayer(4)), 'FORBIDDEN');
  });

  it('gives the service to the winner of the rally', async () => {
    const { session, game } = await startGame();
    expect((await session.score(game, [0, 1])).servingSide).toBe('B');
  });

  it('counts once when it is sent twice', async () => {
    const { session, game } = await startGame();
    await session.score(game, [21, 0]);
    await expectError(session.score(game, [21, 0]), 'STALE_VERSION');
    expect((await session.getAttendance(0)).gamesPlayed).toBe(1);
  });

  it('is refused for a finished game', async () => {
    const { session, game } = await startGame();
    await expectError(session.score(await session.finish(game), [1, 0]), 'GAME_NOT_ON_COURT');
  });

  it('is refused for a game of another session', async () => {
    const { game } = await startGame();
    const otherSession = await TestSession.create(server, { players: 0 });
    await expectError(otherSession.score(game, [1, 0]), 'NOT_FOUND');
  });
});
