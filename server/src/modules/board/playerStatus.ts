import type { PlayerStatus } from './board.schema.js';
import { findActiveGameOfPlayer, getAttendance, type Board } from './board.state.js';
import { computeQueue } from './queue.js';

export function getPlayerStatus(board: Board, userId: string, now: Date): PlayerStatus {
  const { checkedIn, state } = getAttendance(board, userId);
  const { waitingUserIds, estimatedStartTimes } = computeQueue(board, now);
  const queueIndex = waitingUserIds.indexOf(userId);
  return {
    checkedIn,
    state,
    court: findActiveGameOfPlayer(board, userId)?.court ?? null,
    queuePosition: queueIndex === -1 ? null : queueIndex + 1,
    estimatedStartAt: estimatedStartTimes[userId] ?? null,
  };
}
