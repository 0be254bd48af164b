import { create } from 'zustand';

import type { Board } from './boardReducer';

/** `connecting` lasts until the first snapshot arrives or the connection counts as lost. */
export type BoardStatus = 'connecting' | 'live' | 'offline';

/** Every record is keyed by session id. */
interface BoardState {
  boards: Record<string, Board | undefined>;
  statuses: Record<string, BoardStatus | undefined>;
  /** Why the server refused the latest `join`. */
  refusals: Record<string, unknown>;
  /** The number of mounted screens that show the board. */
  watcherCounts: Record<string, number | undefined>;
  isOffline: boolean;
}

export function createBoardStore() {
  return create<BoardState>(() => ({
    boards: {},
    statuses: {},
    refusals: {},
    watcherCounts: {},
    isOffline: false,
  }));
}

export type BoardStore = ReturnType<typeof createBoardStore>;

export const useBoardStore = createBoardStore();

export function getBoard(sessionId: string): Board | undefined {
  return useBoardStore.getState().boards[sessionId];
}

export function getBoardStatus(state: BoardState, sessionId: string): BoardStatus {
  return state.isOffline ? 'offline' : (state.statuses[sessionId] ?? 'connecting');
}

/** Keeps the session's board live until the returned function is called. */
export function watchBoard(sessionId: string): () => void {
  function changeCount(change: number) {
    useBoardStore.setState(({ watcherCounts }) => ({
      watcherCounts: { ...watcherCounts, [sessionId]: (watcherCounts[sessionId] ?? 0) + change },
    }));
  }
  changeCount(1);
  return () => changeCount(-1);
}
