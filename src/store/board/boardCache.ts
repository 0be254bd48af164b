import { z } from 'zod';

import { createStoredValue, getAccountKey } from '@/services/storage';

import type { Board } from './boardReducer';

export interface BoardCache {
  read(sessionId: string): Promise<Board | null>;
  write(board: Board): Promise<void>;
  remove(sessionId: string): Promise<void>;
}

const MAX_CACHED_BOARDS = 4;

const idsSchema = z.array(z.string());

// Checks the containers and the fields that the offline board computes with.
const boardShape = z.object({
  sequenceNumber: z.number(),
  clockOffsetMs: z.number(),
  confirmedAt: z.number(),
  role: z.string(),
  groupName: z.string(),
  session: z.object({
    id: z.string(),
    status: z.string(),
    courts: z.array(z.number()),
    startsAt: z.iso.datetime(),
    endsAt: z.iso.datetime(),
  }),
  players: z.record(
    z.string(),
    z.object({
      id: z.string(),
      displayName: z.string().nullable(),
      gender: z.enum(['M', 'F', 'unspecified']),
    }),
  ),
  attendances: z.record(
    z.string(),
    z.object({ userId: z.string(), state: z.string(), waitingSince: z.string() }),
  ),
  games: z.record(
    z.string(),
    z.object({
      id: z.string(),
      sideA: idsSchema,
      sideB: idsSchema,
      scoreA: z.number(),
      scoreB: z.number(),
      targetPoints: z.number(),
      version: z.number(),
    }),
  ),
  teams: z.array(z.object({ id: z.string(), name: z.string(), memberIds: idsSchema })),
  queue: z.object({
    waitingUserIds: idsSchema,
    estimatedStartTimes: z.record(z.string(), z.string()),
  }),
});
const boardSchema = z.custom<Board>((value) => boardShape.safeParse(value).success);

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
