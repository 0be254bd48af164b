import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useAuthStore } from '@/store/auth';
import type { Board, Game } from '@/store/board/boardReducer';
import { getBoardStatus, useBoardStore, watchBoard } from '@/store/board/boardStore';
import { startRealtime } from '@/store/board/realtime';
import { getDisplayedScore, listGameEntries } from '@/store/board/scoreQueue';
import { scoreQueueStore } from '@/store/scoreQueueStore';

import { useNow } from './useNow';
import { useServices } from './useServices';

/** Keeps the socket open while the signed-in screens are mounted. */
export function useRealtime() {
  const { apiUrl } = useServices();
  const token = useAuthStore(({ account }) => account?.token);
  const userId = useAuthStore(({ account }) => account?.userId);
  useEffect(
    () => (token && userId ? startRealtime(apiUrl, { token, userId }) : undefined),
    [apiUrl, token, userId],
  );
}

export function useBoardStatus(sessionId: string) {
  return useBoardStore((state) => getBoardStatus(state, sessionId));
}

/** Keeps the session's board live while the caller is mounted. Read it with `useBoardValue`. */
export function useBoardSubscription(sessionId: string) {
  useEffect(() => watchBoard(sessionId), [sessionId]);
  return {
    status: useBoardStatus(sessionId),
    hasBoard: useBoardStore(({ boards }) => boards[sessionId] !== undefined),
    /** The `ApiError` with which the server refused this user the board. */
    refusal: useBoardStore(({ refusals }) => refusals[sessionId]),
  };
}

/** Undefined until the board has loaded. Re-renders only when the result differs, compared shallowly. */
export function useBoardValue<Value>(
  sessionId: string,
  selectValue: (board: Board) => Value,
): Value | undefined {
  return useBoardStore(
    useShallow(({ boards }) => {
      const board = boards[sessionId];
      return board && selectValue(board);
    }),
  );
}

/** Changes whenever a game is finished, corrected, reopened or voided. */
export function useResultsRevision(sessionId: string): string | undefined {
  return useBoardValue(sessionId, ({ games }) => {
    const results = Object.values(games).filter(({ finishedAt }) => finishedAt !== null);
    return `${results.length}:${results.reduce((sum, { version }) => sum + version, 0)}`;
  });
}

/** The server's current time in epoch milliseconds, refreshed every `intervalMs`. */
export function useServerNow(sessionId: string, intervalMs: number): number {
  return useNow(intervalMs) + (useBoardValue(sessionId, (board) => board.clockOffsetMs) ?? 0);
}

export function useLastScoreEntry(gameId: string) {
  return scoreQueueStore.useStore(({ value }) => listGameEntries(value, gameId).at(-1));
}

/** The game's score with this phone's unsent taps applied. */
export function useDisplayedScore(game: Game) {
  return getDisplayedScore(game, useLastScoreEntry(game.id));
}

/** For one session, or for all when `sessionId` is omitted. */
export function useUnsentScoreCount(sessionId?: string): number {
  return scoreQueueStore.useStore(
    ({ value }) =>
      value.filter((entry) => sessionId === undefined || entry.sessionId === sessionId).length,
  );
}
