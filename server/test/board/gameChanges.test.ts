import { describe, expect, it } from 'vitest';
import { expectError } from '../support/assertions.js';
import { startTestServer } from '../support/server.js';
import { TestSession } from '../support/session.js';

const server = await startTestServer();

describe('cancelling a game', () => {
  it('leaves the player who had waited longest first in the queue', async () => {
    const session = await TestSession.create(server, { players: 0 });
    for (let index = 0; index < 9; index++) {
      await session.addPlayer();
      server.clock.advance({ minutes: 1 });
    }
    await session.startGame([1, 2, 3, 4], 1);
    await session.changeGame('cancelGame', await session.startGame([5, 6, 7, 8], 2));
    expect(await session.listWaitingIds()).toEqual(session.getIds(0, 5, 6, 7, 8));
  });

  it('counts it in no statistic', async () => {
    const session = await TestSession.create(server);
    await session.changeGame('cancelGame', await session.score(await session.startGame(), [15, 3]));
    expect((await session.getAttendance(0)).gamesPlayed).toBe(0);
    expect((await session.call('listResults')).games).toEqual([]);
    expect(await session.call('getSessionRankings')).toEqual([]);
    expect((await session.getPlayer(0).call('getAnalysis')).totalGameCount).toBe(0);
  });

  it('is refused once it has finished', async () => {
    const session = await TestSession.create(server);
    await expectError(
      session.changeGame('cancelGame', await session.playGame()),
      'GAME_NOT_ON_COURT',
    );
  });
});

describe('reopening a game', () => {
  it('restores the score, court, gamesPlayed and ratings from before a wrong last tap', async () => {
    const session = await TestSession.create(server);
    await session.playGame();
    const player = session.getPlayer(0);
    const { rating } = await player.call('getUser');
    const game = await session.score(await session.startGame(undefined, 2), [20, 19]);

    await session.changeGame('reopenGame', await session.score(game, [21, 19]), {}, player);

    expect(await session.findGameOnCourt(2)).toMatchObject({ id: game.id, scoreA: 20, scoreB: 19 });
    expect(await session.getAttendance(0)).toMatchObject({ state: 'playing', gamesPlayed: 1 });
    expect((await player.call('getUser')).rating).toBe(rating);
  });

  it('keeps the score of an early finish', async () => {
    const session = await TestSession.create(server);
    await session.changeGame('reopenGame', await session.playGame(undefined, [9, 4]));
    expect(await session.findGameOnCourt(1)).toMatchObject({ scoreA: 9, scoreB: 4 });
  });

  it('is refused when its court has been taken', async () => {
    const session = await TestSession.create(server, { players: 8 });
    const game = await session.playGame();
    await session.startGame([4, 5, 6, 7], 1);
    await expectError(session.changeGame('reopenGame', game), 'COURT_IN_USE');
  });

  it('is refused when one of its players is on another court', async () => {
    const session = await TestSession.create(server);
    const game = await session.playGame();
    await session.moveToCourt(3, 2, 'A');
    await expectError(session.changeGame('reopenGame', game), 'PLAYER_ON_COURT');
  });

  it('is refused after five minutes', async () => {
    const session = await TestSession.create(server);
    const game = await session.playGame();
    server.clock.advance({ minutes: 5 });
    await expectError(session.changeGame('reopenGame', game), 'REOPEN_EXPIRED');
  });
});

describe('a finished game', () => {
  it('takes a corrected score', async () => {
    const session = await TestSession.create(server);
    await session.changeGame('correctScore', await session.playGame(), { scoreA: 18, scoreB: 21 });
    expect((await session.call('listResults')).games).toMatchObject([
      { scoreA: 18, scoreB: 21, ratingDeltaA: -12 },
    ]);
  });

  it('refuses an unreachable correction', async () => {
    const session = await TestSession.create(server);
    const game = await session.playGame();
    const score = { scoreA: 25, scoreB: 10 };
    await expectError(session.changeGame('correctScore', game, score), 'SCORE_UNREACHABLE');
  });

  it('leaves rankings and analysis when voided, but stays in gamesPlayed', async () => {
    const session = await TestSession.create(server);
    await session.changeGame('voidGame', await session.playGame());
    expect(await session.call('getSessionRankings')).toEqual([]);
    expect((await session.getPlayer(0).call('getAnalysis')).totalGameCount).toBe(0);
    expect((await session.getAttendance(0)).gamesPlayed).toBe(1);
  });

  it('cannot be voided twice', async () => {
    const session = await TestSession.create(server);
    const game = await session.playGame();
    await session.changeGame('voidGame', game);
    await expectError(
      session.changeGame('voidGame', await session.getGame(game.id)),
      'GAME_NOT_FINISHED',
    );
  });

  it('can be recorded afterwards, and is rated and counted', async () => {
    const session = await TestSession.create(server);
    await session.call('recordGame', { body: { ...session.getLineUp(), scoreA: 21, scoreB: 8 } });
    expect((await session.getPlayer(0).call('getUser')).rating).toBe(1512);
    expect((await session.getAttendance(0)).gamesPlayed).toBe(1);
  });

  it('cannot be recorded for a user who does not attend', async () => {
    const session = await TestSession.create(server, { gameType: 'singles' });
    const body = { sideA: session.getIds(0), sideB: [session.leader.id], scoreA: 21, scoreB: 8 };
    await expectError(session.call('recordGame', { body }), 'NOT_FOUND');
  });
});

describe('courts', () => {
  it('let a game move to a free one with its score', async () => {
    const session = await TestSession.create(server);
    const game = await session.score(await session.startGame(), [4, 2]);
    await session.changeGame('moveGame', game, { court: 2 });
    expect(await session.findGameOnCourt(2)).toMatchObject({ id: game.id, scoreA: 4 });
  });

  it('refuse a move to an occupied one', async () => {
    const session = await TestSession.create(server, { players: 5 });
    const game = await session.startGame();
    await session.moveToCourt(4, 2, 'A');
    await expectError(session.changeGame('moveGame', game, { court: 2 }), 'COURT_IN_USE');
  });

  it('cannot close under a game', async () => {
    const session = await TestSession.create(server);
    await session.startGame();
    await expectError(session.call('closeCourt', { court: 1 }), 'COURT_IN_USE');
  });

  it('cannot all close', async () => {
    const session = await TestSession.create(server, { players: 0 });
    await session.call('closeCourt', { court: 2 });
    await expectError(session.call('closeCourt', { court: 1 }), 'LAST_COURT');
  });
});
