import * as v from 'valibot';

import { createStoredValue, getAccountKey } from '@/services/storage';

import type { Board } from './boardReducer';

export interface BoardCache {
  read(sessionId: string): Promise<Board | null>;
  write(board: Board): Promise<void>;
  remove(sessionId: string): Promise<void>;
}

const MAX_CACHED_BOARDS = 4;

const idsSchema = v.array(v.string());

// Checks the containers and the fields that the offline board computes with.
const boardShape = v.object({
  sequenceNumber: v.number(),
  clockOffsetMs: v.number(),
  confirmedAt: v.number(),
  role: v.string(),
  groupName: v.string(),
  session: v.object({
    id: v.string(),
    status: v.string(),
    courts: v.array(v.number()),
    startsAt: v.pipe(v.string(), v.isoTimestamp()),
    endsAt: v.pipe(v.string(), v.isoTimestamp()),
  }),
  players: v.record(
    v.string(),
    v.object({
      id: v.string(),
      displayName: v.nullable(v.string()),
      gender: v.picklist(['M', 'F', 'unspecified']),
    }),
  ),
  attendances: v.record(
    v.string(),
    v.object({ userId: v.string(), state: v.string(), waitingSince: v.string() }),
  ),
  games: v.record(
    v.string(),
    v.object({
      id: v.string(),
      sideA: idsSchema,
      sideB: idsSchema,
      scoreA: v.number(),
      scoreB: v.number(),
      targetPoints: v.number(),
      version: v.number(),
    }),
  ),
  teams: v.array(v.object({ id: v.string(), name: v.string(), memberIds: idsSchema })),
  queue: v.object({
    waitingUserIds: idsSchema,
    estimatedStartTimes: v.record(v.string(), v.string()),
  }),
});
const boardSchema = v.custom<Board>((value) => v.is(boardShape, value));

/** Keeps the account's most recently used boards, one storage entry each. */
export function createBoardCache(accountId: string, isAccountOpen: () => boolean): BoardCache {
  const getStoredBoard = (sessionId: string) =>
    createStoredValue(getAccountKey(accountId, 'cache', `board/${sessionId}`), {
      version: 1,
      schema: boardSchema,
    });
  const storedIndex = createStoredValue(getAccountKey(accountId, 'cache', 'boards'), {
    version: 1,
    schema: idsSchema,
  });
  let recentSessionIds = storedIndex.read().then((sessionIds) => sessionIds ?? []);

  async function markAsRecent(sessionIds: string[], sessionId: string): Promise<string[]> {
    if (sessionIds[0] === sessionId || !isAccountOpen()) return sessionIds;
    const orderedIds = [sessionId, ...sessionIds.filter((id) => id !== sessionId)];
    const evictedIds = orderedIds.splice(MAX_CACHED_BOARDS);
    await Promise.allSettled([
      storedIndex.write(orderedIds),
      ...evictedIds.map((id) => getStoredBoard(id).remove()),
    ]);
    return orderedIds;
  }

  return {
    read: (sessionId) => getStoredBoard(sessionId).read(),
    remove: (sessionId) => getStoredBoard(sessionId).remove(),
    async write(board) {
      // Sign-out clears the storage, and nothing may be written after it.
      if (!isAccountOpen()) return;
      recentSessionIds = recentSessionIds.then((sessionIds) =>
        markAsRecent(sessionIds, board.session.id),
      );
      // A full disk must not stop the live board.
      await getStoredBoard(board.session.id)
        .write(board)
        .catch(() => undefined);
    },
  };
}
