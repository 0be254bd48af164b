import { describe, expect, it } from 'vitest';
import { expectError } from '../support/assertions.js';
import { startTestServer } from '../support/server.js';
import { createMoveRequest, TestSession } from '../support/session.js';

const server = await startTestServer();

describe('moving a tag to a court', () => {
  it('creates a queued game with the first tag', async () => {
    const session = await TestSession.create(server);
    await session.moveToCourt(0, 1, 'A');
    expect(await session.findGameOnCourt(1)).toMatchObject({ status: 'queued', startedAt: null });
  });

  it('starts the game with the last tag', async () => {
    const session = await TestSession.create(server, { gameType: 'singles' });
    await session.moveToCourt(0, 1, 'A');
    await session.moveToCourt(1, 1, 'B');
    expect(await session.findGameOnCourt(1)).toMatchObject({
      status: 'onCourt',
      startedAt: server.clock.now().toISOString(),
    });
  });

  it('refuses a full side', async () => {
    const session = await TestSession.create(server, { players: 5 });
    await session.startGame();
    await expectError(session.moveToCourt(4, 1, 'A'), 'SIDE_FULL');
  });

  it('changes sides without a copy of the tag', async () => {
    const session = await TestSession.create(server);
    await session.moveToCourt(0, 1, 'A');
    await session.moveToCourt(0, 1, 'B');
    expect(await session.findGameOnCourt(1)).toMatchObject({ sideA: [], sideB: session.getIds(0) });
  });

  it('frees the court that the last tag leaves', async () => {
    const session = await TestSession.create(server);
    await session.moveToCourt(0, 1, 'A');
    await session.moveToCourt(0, 2, 'A');
    expect((await session.getSnapshot()).games).toMatchObject([{ court: 2 }]);
  });

  it('refuses a player who is not checked in', async () => {
    const session = await TestSession.create(server, { status: 'published' });
    await session.call('startSession');
    await expectError(session.moveToCourt(0, 1, 'A'), 'PLAYER_UNAVAILABLE');
  });
});

describe('dropping a tag on another tag', () => {
  it('swaps two players of one game', async () => {
    const session = await TestSession.create(server);
    await session.startGame();
    await session.moveToCourt(0, 1, 'B', 3);
    expect(await session.findGameOnCourt(1)).toMatchObject(session.getLineUp([3, 1, 2, 0]));
  });

  it('swaps players between two courts', async () => {
    const session = await TestSession.create(server, { players: 8 });
    await session.startGame([0, 1, 2, 3], 1);
    await session.startGame([4, 5, 6, 7], 2);
    await session.moveToCourt(0, 2, 'A', 4);
    expect(await session.findGameOnCourt(1)).toMatchObject(session.getLineUp([4, 1, 2, 3]));
    expect(await session.findGameOnCourt(2)).toMatchObject(session.getLineUp([0, 5, 6, 7]));
  });

  it('substitutes a player and keeps the score', async () => {
    const session = await TestSession.create(server, { players: 5 });
    await session.score(await session.startGame(), [7, 5]);
    await session.moveToCourt(4, 1, 'A', 0);
    expect(await session.findGameOnCourt(1)).toMatchObject({
      ...session.getLineUp([4, 1, 2, 3]),
      scoreA: 7,
    });
    expect(await session.listWaitingIds()).toEqual(session.getIds(0));
  });

  it('refuses a replaced player who is not on that court', async () => {
    const session = await TestSession.create(server, { players: 6 });
    await session.startGame();
    await expectError(session.moveToCourt(4, 1, 'A', 5), 'PLAYER_UNAVAILABLE');
  });
});

describe('taking a tag off a court', () => {
  it('keeps the queue position at 0–0', async () => {
    const session = await TestSession.create(server);
    server.clock.advance({ minutes: 1 });
    await session.addPlayer();
    await session.startGame();
    server.clock.advance({ minutes: 1 });
    await session.move(0, { type: 'waiting' });
    expect(await session.listWaitingIds()).toEqual(session.getIds(0, 4));
  });

  it('is refused once the game has points', async () => {
    const session = await TestSession.create(server);
    await session.score(await session.startGame(), [1, 0]);
    await expectError(session.move(0, { type: 'resting' }), 'GAME_IN_PROGRESS');
  });
});

describe('a member', () => {
  it('moves their own tag between resting, left and waiting', async () => {
    const session = await TestSession.create(server);
    for (const type of ['resting', 'left', 'waiting'] as const) {
      await session.move(0, { type }, session.getPlayer(0));
      expect((await session.getAttendance(0)).state).toBe(type);
    }
  });

  it("cannot move another player's tag", async () => {
    const session = await TestSession.create(server);
    await expectError(session.move(0, { type: 'resting' }, session.getPlayer(1)), 'FORBIDDEN');
  });

  it('cannot put their own tag on a court', async () => {
    const session = await TestSession.create(server);
    const target = { type: 'court', court: 1, side: 'A', replacedUserId: null } as const;
    await expectError(session.move(0, target, session.getPlayer(0)), 'FORBIDDEN');
  });

  it('cannot return when their seat has been taken', async () => {
    const session = await TestSession.create(server, { capacity: 4 });
    await session.move(0, { type: 'left' });
    await session.addPlayer();
    await expectError(session.move(0, { type: 'waiting' }, session.getPlayer(0)), 'SESSION_FULL');
  });
});

describe('a move made on an old snapshot is stale', () => {
  it('when the player has moved', async () => {
    const session = await TestSession.create(server);
    const snapshot = await session.getSnapshot();
    await session.move(0, { type: 'resting' });
    const request = createMoveRequest(snapshot, session.getPlayer(0).id, { type: 'left' });
    await expectError(session.leader.emit('move', request), 'STALE_VERSION');
  });

  it('when the target court has changed', async () => {
    const session = await TestSession.create(server);
    const snapshot = await session.getSnapshot();
    await session.moveToCourt(1, 1, 'A');
    const target = { type: 'court', court: 1, side: 'A', replacedUserId: null } as const;
    const request = createMoveRequest(snapshot, session.getPlayer(0).id, target);
    await expectError(session.leader.emit('move', request), 'STALE_VERSION');
  });

  it("when the player's game has changed", async () => {
    const session = await TestSession.create(server);
    const game = await session.startGame();
    const snapshot = await session.getSnapshot();
    await session.score(game, [1, 0]);
    const request = createMoveRequest(snapshot, session.getPlayer(0).id, { type: 'waiting' });
    await expectError(session.leader.emit('move', request), 'STALE_VERSION');
  });
});
