import type { SelectionMode, WaitingPlayer } from './rotation.types.js';

type QueueEntry = Pick<WaitingPlayer, 'id' | 'gamesPlayed' | 'gameCountOffset' | 'waitingSince'>;

/** The game count that orders the queue. `gameCountOffset` applies only to `minimizeRepeats`. */
export function getQueueGameCount(player: QueueEntry, selectionMode: SelectionMode): number {
  return player.gamesPlayed + (selectionMode === 'minimizeRepeats' ? player.gameCountOffset : 0);
}

/** Negative when `first` is ahead of `second` in the queue, and 0 for an exact tie. */
export function compareQueuePriority(
  first: QueueEntry,
  second: QueueEntry,
  selectionMode: SelectionMode,
): number {
  return (
    getQueueGameCount(first, selectionMode) - getQueueGameCount(second, selectionMode) ||
    first.waitingSince.getTime() - second.waitingSince.getTime()
  );
}

/** Returns a copy sorted by game count, then `waitingSince`, then `id`. */
export function sortWaitingPlayers<T extends QueueEntry>(
  players: T[],
  selectionMode: SelectionMode,
): T[] {
  return players.toSorted(
    (first, second) =>
      compareQueuePriority(first, second, selectionMode) || (first.id < second.id ? -1 : 1),
  );
}
