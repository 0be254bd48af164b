import { LRUCache } from 'lru-cache';
import type { Board } from './board.state.js';

/**
 * Committed boards by session id. An entry is used only when its `sequenceNumber` matches the
 * locked session row, so a write by another server process makes it a miss.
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
