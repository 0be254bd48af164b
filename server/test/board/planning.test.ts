import { describe, expect, it } from 'vitest';
import { getPlayerIds } from '../../src/modules/rotation/lineUp.js';
import { expectError, requireDefined } from '../support/assertions.js';
import { startTestServer } from '../support/server.js';
import { TestSession } from '../support/session.js';

const server = await startTestServer();

describe('up next', () => {
  async function prepareTwoGames() {
    const session = await TestSession.create(server, { gameType: 'singles', players: 6 });
    await session.prepareGame([0, 1]);
    await session.prepareGame([2, 3]);
    const [firstGame, secondGame] = await session.listQueuedGames();
    return {
      session,
      firstId: requireDefined(firstGame).id,
      secondId: requireDefined(secondGame).id,
    };
  }

  it('gives a free court its first game', async () => {
    const { session, firstId } = await prepareTwoGames();
    expect((await session.autoFill()).id).toBe(firstId);
  });

  it('skips a game with an unavailable player, and says why', async () => {
    const { session, firstId, secondId } = await prepareTwoGames();
    await session.move(1, { type: 'resting' });
    expect(await session.assign(1, { mode: 'auto' })).toMatchObject({
      game: { id: secondId },
      report: { skippedGames: [{ gameId: firstId, unavailableUserIds: session.getIds(1) }] },
    });
  });

  it('can be reordered in both directions', async () => {
    const { session, firstId, secondId } = await prepareTwoGames();
    await session.call('reorderQueuedGame', { gameId: secondId, body: { index: 0 } });
    expect(await session.listQueuedGames()).toMatchObject([{ id: secondId }, { id: firstId }]);
    await session.call('reorderQueuedGame', { gameId: secondId, body: { index: 9 } });
    expect(await session.listQueuedGames()).toMatchObject([{ id: firstId }, { id: secondId }]);
  });

  it('lets a leader start a later game first', async () => {
    const { session, secondId } = await prepareTwoGames();
    const { game } = await session.assign(1, { mode: 'queuedGame', queuedGameId: secondId });
    expect(game).toMatchObject({ id: secondId, status: 'onCourt' });
  });

  it('lets a leader delete a game', async () => {
    const { session, firstId, secondId } = await prepareTwoGames();
    await session.call('deleteQueuedGame', { gameId: firstId });
    expect(await session.listQueuedGames()).toMatchObject([{ id: secondId }]);
  });

  it('does not delete a game that has started', async () => {
    const { session, firstId } = await prepareTwoGames();
    await session.autoFill();
    await expectError(session.call('deleteQueuedGame', { gameId: firstId }), 'GAME_NOT_QUEUED');
  });

  it('drops the games of a player who leaves', async () => {
    const { session, secondId } = await prepareTwoGames();
    await session.move(0, { type: 'left' });
    expect(await session.listQueuedGames()).toMatchObject([{ id: secondId }]);
  });

  it('prepares a game automatically from the players who have none', async () => {
    const { session } = await prepareTwoGames();
    await session.call('prepareGame', { body: { mode: 'auto' } });
    const game = requireDefined((await session.listQueuedGames()).at(-1));
    expect(getPlayerIds(game).sort()).toEqual(session.getIds(4, 5).sort());
  });

  it('prepares a game with players still on court when too few wait', async () => {
    const session = await TestSession.create(server, { players: 5 });
    await session.startGame();
    await session.call('prepareGame', { body: { mode: 'auto' } });
    expect((await session.listQueuedGames()).flatMap(getPlayerIds)).toContain(
      session.getPlayer(4).id,
    );
  });
});

describe('a gender mode', () => {
  const players = (['M', 'M', 'M', 'F', 'F'] as const).map((gender) => ({ gender }));

  it('mixed puts one woman on each side', async () => {
    const session = await TestSession.create(server, { players });
    const { game } = await session.assign(1, { mode: 'auto', genderMode: 'mixed' });
    const countWomen = (side: string[]) =>
      side.filter((id) => session.getIds(3, 4).includes(id)).length;
    expect([game.sideA, game.sideB].map(countWomen)).toEqual([1, 1]);
  });

  it('that cannot be met says so', async () => {
    const session = await TestSession.create(server, { players });
    await expectError(session.assign(1, { mode: 'auto', genderMode: 'men' }), 'GENDER_MODE_UNMET');
  });
});

describe('a pairing request', () => {
  function addRequest(session: TestSession, type: string, indexes = [0, 1]) {
    return session.call('addPairingConstraint', {
      body: { type, userIds: session.getIds(...indexes) },
    });
  }

  it('keeps two players together, game after game', async () => {
    const session = await TestSession.create(server);
    await addRequest(session, 'together');
    await session.finish(await session.autoFill());
    const { sideA, sideB } = await session.autoFill();
    expect([sideA.sort(), sideB.sort()]).toContainEqual(session.getIds(0, 1).sort());
  });

  it('keeps two players apart', async () => {
    const session = await TestSession.create(server, { players: 5 });
    await addRequest(session, 'apart');
    expect(getPlayerIds(await session.autoFill())).toEqual(
      expect.arrayContaining(session.getIds(2, 3, 4)),
    );
  });

  it('is reported as unmet when there is no alternative', async () => {
    const session = await TestSession.create(server);
    await addRequest(session, 'apart');
    const { report } = await session.assign(1, { mode: 'auto' });
    expect(report.unmetConstraints).toMatchObject([{ reason: 'noAlternative' }]);
  });

  it('is reported as unmet when the partner is resting', async () => {
    const session = await TestSession.create(server, { players: 5 });
    await addRequest(session, 'together');
    await session.move(1, { type: 'resting' });
    const { report } = await session.assign(1, { mode: 'auto' });
    expect(report.unmetConstraints).toMatchObject([{ reason: 'partnerUnavailable' }]);
  });

  it('for partners is dropped when the session changes to singles', async () => {
    const session = await TestSession.create(server);
    await addRequest(session, 'together');
    await session.update({ gameType: 'singles' });
    expect(await session.call('listPairingConstraints')).toEqual([]);
  });

  it("replaces a player's earlier partner", async () => {
    const session = await TestSession.create(server);
    await addRequest(session, 'together', [0, 1]);
    await addRequest(session, 'together', [0, 2]);
    expect(await session.call('listPairingConstraints')).toMatchObject([
      { userIds: session.getIds(0, 2) },
    ]);
  });

  it('can be deleted', async () => {
    const session = await TestSession.create(server);
    await addRequest(session, 'apart');
    const [request] = await session.call('listPairingConstraints');
    await session.call('deletePairingConstraint', { constraintId: request?.id });
    expect(await session.call('listPairingConstraints')).toEqual([]);
  });

  it('is in no snapshot or broadcast, even when it is unmet', async () => {
    const session = await TestSession.create(server);
    const player = session.getPlayer(0);
    await session.getSnapshot(player);
    await addRequest(session, 'apart');
    await session.autoFill();
    const snapshots = [await session.getSnapshot(player), await session.getSnapshot()];
    expect(player.listBroadcasts()).toHaveLength(2);
    expect(JSON.stringify([snapshots, player.receivedEvents])).not.toMatch(/apart|constraint/i);
  });
});
