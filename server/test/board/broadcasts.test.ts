import { describe, expect, it } from 'vitest';
import type { TestClient } from '../support/client.js';
import { startTestServer } from '../support/server.js';
import { TestSession } from '../support/session.js';

const server = await startTestServer();

async function addViewer(session: TestSession): Promise<TestClient> {
  const viewer = await session.group.addMember();
  await session.getSnapshot(viewer);
  return viewer;
}

/** A socket delivers in order, so every earlier event arrives before this acknowledgement. */
function receivePendingEvents(session: TestSession, client: TestClient) {
  return client.emit('sync', { sessionId: session.id });
}

describe('a broadcast', () => {
  it('shows an added court on every device', async () => {
    const session = await TestSession.create(server, { players: 0 });
    const viewers = [await addViewer(session), await addViewer(session)];
    await session.call('addCourt', { court: 5 });
    for (const viewer of viewers) {
      await expect
        .poll(() => viewer.listBroadcasts())
        .toMatchObject([{ payload: { session: { courts: [1, 2, 5] } } }]);
    }
  });

  it('shows a changed name', async () => {
    const session = await TestSession.create(server, { players: 1 });
    const viewer = await addViewer(session);
    const body = { displayName: 'Renamed', gender: 'F', grade: 'A' };
    await session.getPlayer(0).call('updateProfile', { body });
    await expect
      .poll(() => viewer.listBroadcasts())
      .toMatchObject([{ payload: { players: [body] } }]);
  });

  it('takes by and at from the token and the server clock', async () => {
    const session = await TestSession.create(server);
    const request = session.createScoreRequest(await session.startGame(), [1, 0]);
    const player = session.getPlayer(0);
    const { event } = await player.emit('score', { ...request, by: session.leader.id, at: 0 });
    expect(event).toMatchObject({ by: player.id, at: server.clock.now().toISOString() });
  });

  it('of one point is at most 500 bytes', async () => {
    const session = await TestSession.create(server);
    const request = session.createScoreRequest(await session.startGame(), [1, 0]);
    const { event } = await session.leader.emit('score', request);
    expect(JSON.stringify(event).length).toBeLessThanOrEqual(500);
  });

  it('does not reach the devices of another session', async () => {
    const session = await TestSession.create(server, { players: 0 });
    const otherSession = await TestSession.create(server, { group: session.group, players: 0 });
    const viewer = await addViewer(otherSession);
    await session.call('addCourt', { court: 5 });
    await receivePendingEvents(otherSession, viewer);
    expect(viewer.listBroadcasts()).toEqual([]);
  });

  it('does not reach a device that has left the board', async () => {
    const session = await TestSession.create(server, { players: 0 });
    const viewer = await addViewer(session);
    await viewer.emit('leave', { sessionId: session.id });
    await session.call('addCourt', { court: 5 });
    await receivePendingEvents(session, viewer);
    expect(viewer.listBroadcasts()).toEqual([]);
  });

  it('that was missed shows in the sequence number of sync', async () => {
    const session = await TestSession.create(server, { players: 0 });
    const { sequenceNumber } = await session.getSnapshot();
    await session.call('addCourt', { court: 5 });
    expect(await receivePendingEvents(session, session.leader)).toEqual({
      sequenceNumber: sequenceNumber + 1,
    });
  });
});

describe('the call to a court', () => {
  function listPushes(userId: string) {
    return server.pushSender.messages.filter(({ userIds }) => userIds.includes(userId));
  }

  it('is pushed with the court and the names', async () => {
    const session = await TestSession.create(server);
    await session.startGame(undefined, 2);
    await expect
      .poll(() => listPushes(session.getPlayer(0).id))
      .toMatchObject([
        { title: 'Go to court 2', body: 'Player 0 and Player 1 against Player 2 and Player 3' },
      ]);
  });

  it('is made once per game, through a swap, a point and a reopening', async () => {
    const session = await TestSession.create(server, { players: 5 });
    const player = session.getPlayer(0);
    await player.connect();
    const { id: gameId } = await session.startGame();
    await session.moveToCourt(0, 1, 'B', 2);
    await session.changeGame(
      'reopenGame',
      await session.score(await session.getGame(gameId), [21, 3]),
    );
    await session.moveToCourt(4, 1, 'A', 1);

    await expect.poll(() => listPushes(session.getPlayer(4).id)).toHaveLength(1);
    await receivePendingEvents(session, player);
    expect(listPushes(player.id)).toHaveLength(1);
    expect(player.listPayloads('turn')).toEqual([{ sessionId: session.id, gameId, court: 1 }]);
  });

  it('is not pushed to a player who turned it off', async () => {
    const session = await TestSession.create(server);
    const body = { isSessionPushEnabled: true, isTurnPushEnabled: false };
    await session.getPlayer(0).call('updateNotificationSettings', { body });
    await session.startGame();
    await expect.poll(() => listPushes(session.getPlayer(1).id)).toHaveLength(1);
    expect(listPushes(session.getPlayer(0).id)).toEqual([]);
  });
});
