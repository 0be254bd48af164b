import { describe, expect, it } from 'vitest';
import { getPlayerIds } from '../../src/modules/rotation/lineUp.js';
import { countOutcomes, expectError } from '../support/assertions.js';
import { startTestServer } from '../support/server.js';
import { createAssignRequest, listActiveGames, TestSession } from '../support/session.js';

const server = await startTestServer();

describe('auto-fill', () => {
  it('takes the players with the fewest games', async () => {
    const session = await TestSession.create(server, { players: 6 });
    await session.playGame([0, 1, 2, 3]);
    expect(getPlayerIds(await session.autoFill())).toEqual(
      expect.arrayContaining(session.getIds(4, 5)),
    );
  });

  it('breaks a tie by the longest wait', async () => {
    const session = await TestSession.create(server);
    server.clock.advance({ minutes: 1 });
    const latePlayer = await session.addPlayer();
    expect(getPlayerIds(await session.autoFill())).not.toContain(latePlayer.id);
  });

  it('balances the grades of the two sides', async () => {
    const players = (['A', 'A', 'E', 'E'] as const).map((grade) => ({ grade }));
    const session = await TestSession.create(server, { players });
    const { sideA } = await session.autoFill();
    expect(sideA.filter((id) => session.getIds(0, 1).includes(id))).toHaveLength(1);
  });

  it('avoids a repeated partner', async () => {
    const session = await TestSession.create(server);
    const firstGame = await session.finish(await session.autoFill());
    const { sideA } = await session.autoFill();
    expect(sideA.filter((id) => firstGame.sideA.includes(id))).toHaveLength(1);
  });

  it('takes two players for singles', async () => {
    const session = await TestSession.create(server, { gameType: 'singles' });
    expect(getPlayerIds(await session.autoFill())).toHaveLength(2);
  });

  it('keeps the tags that are already on the court', async () => {
    const session = await TestSession.create(server, { players: 6 });
    await session.moveToCourt(5, 1, 'B');
    expect((await session.autoFill()).sideB).toContain(session.getPlayer(5).id);
  });

  it('does not count a resting player', async () => {
    const session = await TestSession.create(server);
    await session.move(0, { type: 'resting' });
    await expectError(session.autoFill(), 'NOT_ENOUGH_PLAYERS');
  });

  it('does not count a player who is not checked in', async () => {
    const session = await TestSession.create(server);
    await session.call('checkIn', { userId: session.getPlayer(0).id, body: { checkedIn: false } });
    await expectError(session.autoFill(), 'NOT_ENOUGH_PLAYERS');
  });

  it('refuses a full court', async () => {
    const session = await TestSession.create(server, { players: 8 });
    await session.autoFill();
    await expectError(session.autoFill(), 'COURT_IN_USE');
  });

  it('refuses a court that is not in use', async () => {
    const session = await TestSession.create(server);
    await expectError(session.autoFill(3), 'NOT_FOUND');
  });

  it('waits for the session to start', async () => {
    const session = await TestSession.create(server, { status: 'published' });
    await expectError(session.autoFill(), 'SESSION_NOT_LIVE');
  });
});

describe('two leaders who auto-fill at once', () => {
  async function autoFillConcurrently(courts: number[]) {
    const session = await TestSession.create(server, { players: 8 });
    const coleader = await session.group.addColeader();
    const snapshot = await session.getSnapshot(coleader);
    await session.getSnapshot();
    const outcomes = await countOutcomes(
      courts.map((court, index) =>
        (index === 0 ? session.leader : coleader).emit(
          'assign',
          createAssignRequest(snapshot, court, { mode: 'auto' }),
        ),
      ),
    );
    const rejects = [session.leader, coleader].flatMap((leader) => leader.listPayloads('reject'));
    return { outcomes, rejects, games: listActiveGames(await session.getSnapshot()) };
  }

  it('start one game on the same court, and the other leader is told to reload', async () => {
    const { outcomes, rejects, games } = await autoFillConcurrently([1, 1]);
    expect(outcomes).toEqual({ OK: 1, STALE_VERSION: 1 });
    expect(rejects).toMatchObject(games.map(({ id }) => ({ gameId: id, currentVersion: 1 })));
  });

  it('start two games with eight different players on different courts', async () => {
    const { games } = await autoFillConcurrently([1, 2]);
    expect(new Set(games.flatMap(getPlayerIds)).size).toBe(8);
  });
});

describe('a chosen line-up', () => {
  it.each([
    ['a player on both sides', [0, 1, 0, 2]],
    ['a player twice on one side', [0, 0, 1, 2]],
    ['one player a side in doubles', [0, 1]],
  ])('with %s is refused', async (_, indexes) => {
    const session = await TestSession.create(server);
    await expectError(session.startGame(indexes), 'LINE_UP_INVALID');
  });

  it('with a player repeated in upper case is refused', async () => {
    const session = await TestSession.create(server);
    const { sideA } = session.getLineUp();
    const sideB = sideA.map((id) => id.toUpperCase());
    await expectError(session.assign(1, { mode: 'lineUp', sideA, sideB }), 'LINE_UP_INVALID');
  });

  it('with a player who is on another court is refused', async () => {
    const session = await TestSession.create(server, { players: 7 });
    await session.startGame([0, 1, 2, 3]);
    await expectError(session.startGame([3, 4, 5, 6], 2), 'PLAYER_ON_COURT');
  });

  it('with a player who has left is refused', async () => {
    const session = await TestSession.create(server);
    await session.move(0, { type: 'left' });
    await expectError(session.startGame(), 'PLAYER_UNAVAILABLE');
  });
});

describe('the queue', () => {
  it('is ordered by games played, then by time waited', async () => {
    const session = await TestSession.create(server, { gameType: 'singles', players: 3 });
    await session.playGame([0, 1]);
    await session.addPlayer();
    expect((await session.listWaitingIds()).slice(0, 2)).toEqual(session.getIds(2, 3));
  });

  it('estimates the wait from the game lengths of the session', async () => {
    const session = await TestSession.create(server, { courts: [1], players: 5 });
    const firstGame = await session.startGame();
    server.clock.advance({ minutes: 10 });
    await session.finish(firstGame);
    await session.startGame();
    expect(await session.getPlayer(4).call('listGroups')).toMatchObject([
      {
        playerStatus: {
          queuePosition: 1,
          estimatedStartAt: server.clock.getTimeAfter({ minutes: 10 }).toISOString(),
        },
      },
    ]);
  });

  it('reports when the same four are about to play again', async () => {
    const session = await TestSession.create(server, { players: 8 });
    await session.startGame([4, 5, 6, 7], 2);
    await session.playGame([0, 1, 2, 3]);
    expect((await session.getSnapshot()).queue.isRepeatExpected).toBe(true);
  });

  it.each([
    { selectionMode: 'fewestGamesFirst', expectedIndex: 0 },
    { selectionMode: 'minimizeRepeats', expectedIndex: 4 },
  ] as const)(
    'puts a late arrival at index $expectedIndex with $selectionMode',
    async ({ selectionMode, expectedIndex }) => {
      const session = await TestSession.create(server, { selectionMode });
      await session.playGame();
      const latePlayer = await session.addPlayer();
      expect((await session.listWaitingIds()).indexOf(latePlayer.id)).toBe(expectedIndex);
    },
  );

  it('levels a player who returns from a long rest with minimizeRepeats', async () => {
    const session = await TestSession.create(server, {
      selectionMode: 'minimizeRepeats',
      players: 5,
    });
    await session.move(4, { type: 'resting' });
    await session.playGame();
    server.clock.advance({ minutes: 15 });
    await session.move(4, { type: 'waiting' });
    expect((await session.listWaitingIds()).at(-1)).toBe(session.getPlayer(4).id);
  });
});
