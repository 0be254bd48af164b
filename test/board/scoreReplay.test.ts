import AsyncStorage from '@react-native-async-storage/async-storage';

import { getAccountKey } from '@/services/storage';
import { expireToken } from '@/store/auth';
import { useOverlayStore } from '@/store/overlays';
import { scoreQueueStore, useScoreConflict } from '@/store/scoreQueueStore';
import { buildGame } from '@test/buildBoard';
import { buildUser } from '@test/buildUser';

import {
  closeBoard,
  getPhoneScore,
  killApp,
  launchApp,
  startRealtimeApp,
  stopApp,
  tapPoint,
} from './startRealtimeApp';

const getConflict = () => useScoreConflict.getState().conflict;
const getDialog = () => useOverlayStore.getState().dialogs[0];

/** The app is offline, with the points 1–0, 1–1 and 2–1 unsent. */
async function tapThreePointsOffline() {
  const server = await startRealtimeApp();
  await server.goOffline();
  for (const side of ['A', 'B', 'A'] as const) tapPoint(side);
  await server.advanceTime();
  return server;
}

/** The server has applied the point 1–0, and the app has heard nothing of it. */
async function tapPointWithoutAnswer(game = buildGame()) {
  const server = await startRealtimeApp({ games: [game] });
  Object.assign(server.faults, { dropsAcknowledgements: true, dropsBroadcasts: true });
  tapPoint('A');
  await server.advanceTime();
  await server.goOffline();
  Object.assign(server.faults, { dropsAcknowledgements: false, dropsBroadcasts: false });
  return server;
}

describe('online', () => {
  test('ten taps made before the first answer all count', async () => {
    const server = await startRealtimeApp();
    for (let tapCount = 0; tapCount < 10; tapCount += 1) tapPoint('A');
    await server.advanceTime();
    expect(server.getScore()).toBe('10–0');
  });

  test('a point is sent again after a server error', async () => {
    const server = await startRealtimeApp();
    server.faults.refusals.score = 'INTERNAL_ERROR';
    tapPoint('A');
    await server.advanceTime();
    server.faults.refusals = {};
    await server.advanceTime(1500);
    expect(server.getScore()).toBe('1–0');
  });

  test('a point that is stale only through a substitution is sent again without a prompt', async () => {
    const server = await startRealtimeApp();
    tapPoint('A');
    server.model.update(({ games }) => games[0]?.sideA.splice(1, 1, 'user-ana'));
    await server.advanceTime();
    expect(server.getRequests('score')).toHaveLength(2);
    expect(server.getScore()).toBe('1–0');
  });

  test('a refused point is discarded with the reason', async () => {
    const server = await startRealtimeApp();
    server.faults.refusals.score = 'FORBIDDEN';
    tapPoint('A');
    await server.advanceTime();
    expect(getPhoneScore()).toBe('0–0');
    expect(getDialog()).toMatchObject({
      title: 'Your 1–0 wasn’t saved',
      message: expect.stringContaining('permission'),
    });
  });

  test('a point is sent although the storage is full', async () => {
    const server = await startRealtimeApp();
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('SQLITE_FULL'));
    tapPoint('A');
    await server.advanceTime();
    expect(server.getScore()).toBe('1–0');
    expect(useOverlayStore.getState().toast?.message).toContain('storage is full');
  });
});

describe('replay', () => {
  test('sends the points in order', async () => {
    const server = await tapThreePointsOffline();
    await server.goOnline();
    expect(server.getRequests('score')).toMatchObject([
      { payload: { scoreA: 1, scoreB: 0 } },
      { payload: { scoreA: 1, scoreB: 1 } },
      { payload: { scoreA: 2, scoreB: 1 } },
    ]);
  });

  test('runs after the board has been closed', async () => {
    const server = await tapThreePointsOffline();
    closeBoard();
    await server.goOnline();
    expect(server.getScore()).toBe('2–1');
  });

  test('runs at the next launch, with no board open', async () => {
    const server = await tapThreePointsOffline();
    killApp();
    server.setLinkState('up');
    await launchApp(server, { isBoardOpen: false });
    expect(server.getScore()).toBe('2–1');
  });

  test('counts a point once when its acknowledgement is lost', async () => {
    const server = await tapPointWithoutAnswer();
    await server.goOnline();
    expect([server.getScore(), getPhoneScore()]).toEqual(['1–0', '1–0']);
    expect(server.getRequests('score')).toHaveLength(1);
  });

  test('reports nothing when the acknowledgement of the winning point is lost', async () => {
    const server = await tapPointWithoutAnswer(buildGame({ scoreA: 20 }));
    await server.goOnline();
    expect(scoreQueueStore.getValue()).toEqual([]);
    expect(getDialog()).toBeUndefined();
  });

  test('counts three rallies once when a second phone scored them too', async () => {
    const server = await tapThreePointsOffline();
    server.model.setScore({ scoreA: 1, scoreB: 0 });
    server.model.setScore({ scoreA: 1, scoreB: 1 });
    server.model.setScore({ scoreA: 2, scoreB: 1 });
    await server.goOnline();
    expect([server.getScore(), getPhoneScore()]).toEqual(['2–1', '2–1']);
    expect(getConflict()).toBeNull();
  });

  test('sends only the rallies that a second phone missed', async () => {
    const server = await tapThreePointsOffline();
    server.model.setScore({ scoreA: 1, scoreB: 1 });
    await server.goOnline();
    expect(server.getRequests('score')).toMatchObject([{ payload: { scoreA: 2, scoreB: 1 } }]);
  });

  test('sends nothing for a point that was taken back offline', async () => {
    const server = await startRealtimeApp();
    await server.goOffline();
    tapPoint('A');
    tapPoint('A', -1);
    await server.goOnline();
    expect(server.getRequests('score')).toEqual([]);
  });

  test('asks before it repeats a point that someone else may have undone', async () => {
    const server = await tapPointWithoutAnswer();
    server.model.setScore({ scoreA: 0, scoreB: 0 });
    await server.goOnline();
    expect(getConflict()).toMatchObject({ boardScore: { scoreA: 0 }, phoneScore: { scoreA: 1 } });
  });

  test('asks nothing when both phones undid the same point', async () => {
    const server = await tapPointWithoutAnswer();
    tapPoint('A', -1);
    server.model.setScore({ scoreA: 0, scoreB: 0 });
    await server.goOnline();
    expect(getConflict()).toBeNull();
    expect(scoreQueueStore.getValue()).toEqual([]);
  });

  test('discards the points of a game that was cancelled meanwhile, and says so', async () => {
    const server = await tapThreePointsOffline();
    server.model.update((board) => (board.games = [buildGame({ status: 'void' })]));
    await server.goOnline();
    expect(scoreQueueStore.getValue()).toEqual([]);
    expect(getDialog()?.message).toContain('taken off court');
  });

  test('discards the points of a session that the user can no longer open', async () => {
    const server = await tapThreePointsOffline();
    server.faults.refusals.join = 'NOT_FOUND';
    await server.goOnline();
    expect(scoreQueueStore.getValue()).toEqual([]);
    expect(useOverlayStore.getState().dialogs).toMatchObject([{ title: 'Your 2–1 wasn’t saved' }]);
  });
});

describe('the stored queue', () => {
  test('is not sent by another account', async () => {
    const server = await tapThreePointsOffline();
    killApp();
    server.setLinkState('up');
    await launchApp(server, { user: buildUser({ id: 'user-omar' }) });
    expect([server.getScore(), getPhoneScore()]).toEqual(['0–0', '0–0']);
  });

  test('survives an expired token, and is sent at the next sign-in', async () => {
    const server = await tapThreePointsOffline();
    await expireToken();
    stopApp();
    server.setLinkState('up');
    await launchApp(server);
    expect(server.getScore()).toBe('2–1');
  });

  test('is ignored when an entry is invalid, and takes new points', async () => {
    const server = await startRealtimeApp();
    killApp();
    await AsyncStorage.setItem(
      getAccountKey('user-elena', 'queue', 'scores'),
      JSON.stringify({ version: 1, value: [{ gameId: 'game-1', nextScore: null }] }),
    );
    await launchApp(server);
    tapPoint('B');
    await server.advanceTime();
    expect(server.getScore()).toBe('0–1');
  });
});
