import type { WaitingPlayer } from './rotation.types.js';

type GameCounts = Pick<WaitingPlayer, 'gamesPlayed' | 'gameCountOffset'>;

/**
 * The offset that brings a late arrival, or a player back from a long rest, level with the lowest
 * count in `presentPlayers` (which excludes `player`). A game in progress counts as played.
 * The result is never lower than the current offset.
 */
export function computeGameCountOffset(
  player: GameCounts,
  presentPlayers: (GameCounts & { isPlaying: boolean })[],
): number {
  if (presentPlayers.length === 0) return player.gameCountOffset;
  const lowestGameCount = Math.min(
    ...presentPlayers.map(
      ({ gamesPlayed, gameCountOffset, isPlaying }) =>
        gamesPlayed + gameCountOffset + (isPlaying ? 1 : 0),
    ),
  );
  return Math.max(player.gameCountOffset, lowestGameCount - player.gamesPlayed);
}
