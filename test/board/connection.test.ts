import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';

import { getErrorCode } from '@/services/api/errors';
import { getAccountKey } from '@/services/storage';
import { forgetAccount, useAuthStore } from '@/store/auth';
import { createBoardCache } from '@/store/board/boardCache';
import { createBoard } from '@/store/board/boardReducer';
import { getBoard, useBoardStore } from '@/store/board/boardStore';
import { sendBoardWrite } from '@/store/board/realtime';
import type { BoardServer } from '@test/boardServer/boardServer';
import { buildSnapshot, SESSION_ID } from '@test/buildBoard';
import { buildUser } from '@test/buildUser';

import {
  closeBoard,
  getPhoneScore,
  getStatus,
  killApp,
  launchApp,
  startRealtimeApp,
  stopApp,
  tapPoint,
} from './startRealtimeApp';

const CACHE_KEY = getAccountKey('user-elena', 'cache', `board/${SESSION_ID}`);

function scoreWithoutBroadcast(server: BoardServer) {
  server.faults.dropsBroadcasts = true;
  server.model.setScore({ scoreA: 1, scoreB: 0 });
  server.faults.dropsBroadcasts = false;
}

/** Every status that the board has while `run` runs. */
async function recordStatuses(run: () => Promise<void>) {
  const statuses = new Set([getStatus()]);
  const unsubscribe = useBoardStore.subscribe(() => statuses.add(getStatus()));
  await run();
  unsubscribe();
  return [...statuses];
}

describe('synchronisation', () => {
  test('applies a broadcast without loading a snapshot', async () => {
    const server = await startRealtimeApp();
    server.model.setScore({ scoreA: 1, scoreB: 0 });
    await server.advanceTime();
    expect(getPhoneScore()).toBe('1–0');
    expect(server.getRequests('join')).toHaveLength(1);
  });

  test('loads a snapshot after a gap in the sequence numbers', async () => {
    const server = await startRealtimeApp();
    scoreWithoutBroadcast(server);
    server.model.update(({ session }) => session.courts.push(3));
    await server.advanceTime();
    expect(getPhoneScore()).toBe('1–0');
  });

  test('loads a snapshot after a write is rejected as stale', async () => {
    const server = await startRealtimeApp();
    scoreWithoutBroadcast(server);
    const errorCode = sendBoardWrite('assign', {
      sessionId: SESSION_ID,
      gameId: 'game-1',
      version: 1,
      payload: { mode: 'auto', court: 1 },
    }).catch(getErrorCode);
    await server.advanceTime();
    expect(await errorCode).toBe('STALE_VERSION');
    expect(getPhoneScore()).toBe('1–0');
  });

  test('loads a snapshot on a return to the foreground', async () => {
    const server = await startRealtimeApp();
    focusManager.setFocused(false);
    scoreWithoutBroadcast(server);
    focusManager.setFocused(true);
    await server.advanceTime();
    expect(getPhoneScore()).toBe('1–0');
  });

  test('notices a lost last broadcast within 10 s', async () => {
    const server = await startRealtimeApp();
    scoreWithoutBroadcast(server);
    await server.advanceTime(10_000);
    expect(getPhoneScore()).toBe('1–0');
  });

  test('loads no snapshot while the sequence number is current', async () => {
    const server = await startRealtimeApp();
    await server.advanceTime(10_000);
    expect(server.getRequests('sync')).toHaveLength(1);
    expect(server.getRequests('join')).toHaveLength(1);
  });

  test('loads what changed while the link was down', async () => {
    const server = await startRealtimeApp();
    await server.goOffline();
    server.model.setScore({ scoreA: 1, scoreB: 0 });
    await server.goOnline();
    expect([getStatus(), getPhoneScore()]).toEqual(['live', '1–0']);
  });

  test('retries a snapshot that the server failed to read', async () => {
    const server = await startRealtimeApp();
    server.faults.refusals.join = 'INTERNAL_ERROR';
    server.disconnectSockets();
    await server.advanceTime();
    expect(getStatus()).toBe('offline');
    server.faults.refusals = {};
    await server.advanceTime(1500);
    expect(getStatus()).toBe('live');
  });

  test('leaves the room when no screen shows the board', async () => {
    const server = await startRealtimeApp();
    closeBoard();
    await server.advanceTime();
    expect(server.getRequests('leave')).toEqual([{ sessionId: SESSION_ID }]);
  });
});

describe('the link', () => {
  test('counts as dead within 5 s of an unanswered tap', async () => {
    const server = await startRealtimeApp();
    server.setLinkState('silent');
    tapPoint('A');
    await server.advanceTime(5000);
    expect(getStatus()).toBe('offline');
  });

  test('counts as dead within 10 s of silence', async () => {
    const server = await startRealtimeApp();
    server.setLinkState('silent');
    await server.advanceTime(10_000);
    expect(getStatus()).toBe('offline');
  });

  test('is never shown as offline during a brief interruption', async () => {
    const server = await startRealtimeApp();
    const statuses = await recordStatuses(async () => {
      server.setLinkState('down');
      await server.advanceTime(300);
      await server.goOnline();
      await server.advanceTime(3000);
    });
    expect(statuses).toEqual(['live']);
  });

  test('is never shown as offline on a return from a long suspension', async () => {
    const server = await startRealtimeApp();
    const statuses = await recordStatuses(async () => {
      focusManager.setFocused(false);
      jest.setSystemTime(Date.now() + 60_000);
      focusManager.setFocused(true);
      await server.advanceTime(3000);
    });
    expect(statuses).toEqual(['live']);
  });

  test('reconnects at once when the device reports a network again', async () => {
    const server = await startRealtimeApp();
    onlineManager.setOnline(false);
    await server.advanceTime(2000);
    expect(getStatus()).toBe('offline');
    onlineManager.setOnline(true);
    await server.advanceTime();
    expect(getStatus()).toBe('live');
  });

  test('retries a handshake that failed on the server', async () => {
    const server = await startRealtimeApp();
    server.faults.refusals.handshake = 'INTERNAL_ERROR';
    server.disconnectSockets();
    await server.advanceTime(2000);
    expect(getStatus()).toBe('offline');
    server.faults.refusals = {};
    await server.advanceTime(3000);
    expect(getStatus()).toBe('live');
  });

  test('signs the user out when the handshake refuses the token', async () => {
    const server = await startRealtimeApp();
    server.faults.refusals.handshake = 'UNAUTHENTICATED';
    server.disconnectSockets();
    await server.advanceTime();
    expect(useAuthStore.getState().account).toBeNull();
  });

  test('stays closed after the app stops during a handshake retry', async () => {
    const server = await startRealtimeApp();
    server.faults.refusals.handshake = 'INTERNAL_ERROR';
    server.disconnectSockets();
    await server.advanceTime(1000);
    onlineManager.setOnline(false);
    onlineManager.setOnline(true);
    await server.advanceTime();
    stopApp();
    server.faults.refusals = {};
    await server.advanceTime(4000);
    expect(server.getSocketCount()).toBe(0);
  });
});

describe('the cached board', () => {
  test('includes the latest acknowledged point after a cold start', async () => {
    const server = await startRealtimeApp();
    tapPoint('A');
    await server.advanceTime();
    killApp();
    await server.goOffline();
    await launchApp(server);
    expect(getPhoneScore()).toBe('1–0');
  });

  test('is not shown to another account', async () => {
    const server = await startRealtimeApp();
    killApp();
    await server.goOffline();
    await launchApp(server, { user: buildUser({ id: 'user-omar' }) });
    expect(getBoard(SESSION_ID)).toBeUndefined();
  });

  test('is not written again after sign-out', async () => {
    const server = await startRealtimeApp();
    server.model.setScore({ scoreA: 1, scoreB: 0 });
    await server.advanceTime();
    await forgetAccount();
    stopApp();
    await server.advanceTime(3000);
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  test('is erased when the user loses access', async () => {
    const server = await startRealtimeApp();
    server.faults.refusals.join = 'NOT_FOUND';
    server.disconnectSockets();
    await server.advanceTime();
    expect(getBoard(SESSION_ID)).toBeUndefined();
    expect(await AsyncStorage.getItem(CACHE_KEY)).toBeNull();
  });

  const board = createBoard(buildSnapshot(), 0);

  test.each([
    ['truncated JSON', '{"version":1,"value":{'],
    ['another version', JSON.stringify({ version: 0, value: board })],
    ['a missing queue', JSON.stringify({ version: 1, value: { ...board, queue: null } })],
  ])('is ignored when it holds %s', async (_description, json) => {
    await AsyncStorage.setItem(CACHE_KEY, json);
    expect(await createBoardCache('user-elena', () => true).read(SESSION_ID)).toBeNull();
  });

  test('is evicted after four more recent boards', async () => {
    const cache = createBoardCache('user-elena', () => true);
    for (const id of ['a', 'b', 'c', 'd', 'e'])
      await cache.write({ ...board, session: { ...board.session, id } });
    await new Promise((resolve) => setImmediate(resolve));
    expect(await cache.read('a')).toBeNull();
    expect(await cache.read('b')).not.toBeNull();
  });
});
