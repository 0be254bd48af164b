import { LRUCache } from 'lru-cache';
import type { Queryable } from '../../db/database.js';
import { readBoard } from './board.repository.js';
import type { Board } from './board.state.js';

/**
 * Committed boards by session id. An entry is used only when its `sequenceNumber` matches the
 * session row, so a write by another server process makes it a miss.
 */
export type BoardCache = LRUCache<string, Board>;

const MAX_CACHED_ROWS = 200_000;
const TIME_TO_LIVE_MS = 10 * 60_000;

export function createBoardCache(): BoardCache {
  return new LRUCache<string, Board>({
    max: 10_000,
    maxSize: MAX_CACHED_ROWS,
    sizeCalculation: (board) =>
      1 + Object.keys(board.attendances).length + Object.keys(board.games).length,
    ttl: TIME_TO_LIVE_MS,
  });
}

/** Returns the board if it is cached at `sequenceNumber`. */
export function findCachedBoard(cache: BoardCache, sessionId: string, sequenceNumber: number) {
  const board = cache.get(sessionId);
  return board?.sequenceNumber === sequenceNumber ? board : undefined;
}

/** `board` must be committed. A closed board is not kept: it no longer follows renamed players. */
export function cacheBoard(cache: BoardCache, board: Board): void {
  if (board.session.status === 'closed') cache.delete(board.session.id);
  else cache.set(board.session.id, board);
}

/** Call it in `readConsistently`, with the `sequenceNumber` that the same transaction has read. */
export async function readCachedBoard(
  cache: BoardCache,
  database: Queryable,
  { id, sequenceNumber }: { id: string; sequenceNumber: number },
): Promise<Board> {
  const board = findCachedBoard(cache, id, sequenceNumber) ?? (await readBoard(database, id));
  cacheBoard(cache, board);
  return board;
}
