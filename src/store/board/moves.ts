import type { Schemas } from '@/services/api/types';
import type { Side } from '@/utils/scoring';

import type { Board, Game } from './boardReducer';
import { findActiveGameOfPlayer, findGameOnCourt, isLeader } from './boardSelectors';

/** Where a held tag can go: an empty slot, another player's tag, or an area off the courts. */
export type Destination =
  | { type: 'slot'; court: number; side: Side }
  | { type: 'tag'; userId: string }
  | { type: 'waiting' | 'resting' | 'left' };

export function hasPoints(game: Game | undefined): boolean {
  return game !== undefined && game.scoreA + game.scoreB > 0;
}

/** A game with points, or from the league, gives up a player only in exchange for another. */
function canEmptySlot(game: Game | undefined): boolean {
  return game === undefined || (!hasPoints(game) && game.fixtureRound === null);
}

function getSideOfPlayer(game: Game, userId: string): Side {
  return game.sideA.includes(userId) ? 'A' : 'B';
}

function buildRequest(
  board: Board,
  userId: string,
  target: Schemas['MoveTarget'],
): Schemas['MoveRequest'] | null {
  const attendance = board.attendances[userId];
  if (!attendance) return null;
  const targetGame = target.type === 'court' ? findGameOnCourt(board, target.court) : undefined;
  return {
    sessionId: board.session.id,
    gameId: targetGame?.id ?? null,
    version: targetGame?.version ?? 0,
    payload: {
      userId,
      attendanceVersion: attendance.version,
      sourceGameVersion: findActiveGameOfPlayer(board, userId)?.version ?? 0,
      target,
    },
  };
}

/** Puts `userId` in the slot of `replacedUserId`, if that player is on a court. */
function buildSwapRequest(board: Board, userId: string, replacedUserId: string) {
  const game = findActiveGameOfPlayer(board, replacedUserId);
  if (!game || game.court === null) return null;
  return buildRequest(board, userId, {
    type: 'court',
    court: game.court,
    side: getSideOfPlayer(game, replacedUserId),
    replacedUserId,
  });
}

/** Returns null when the move would change nothing, or the server would refuse it. */
export function buildMoveRequest(
  board: Board,
  userId: string,
  destination: Destination,
): Schemas['MoveRequest'] | null {
  const sourceGame = findActiveGameOfPlayer(board, userId);
  const involvesCourt =
    sourceGame !== undefined || destination.type === 'slot' || destination.type === 'tag';
  if (involvesCourt && !isLeader(board)) return null;

  if (destination.type === 'tag') {
    if (destination.userId === userId) return null;
    return (
      buildSwapRequest(board, userId, destination.userId) ??
      buildSwapRequest(board, destination.userId, userId)
    );
  }
  if (!canEmptySlot(sourceGame)) return null;
  if (destination.type === 'slot') {
    const { court, side } = destination;
    const isSameSide = sourceGame?.court === court && getSideOfPlayer(sourceGame, userId) === side;
    return isSameSide
      ? null
      : buildRequest(board, userId, { type: 'court', court, side, replacedUserId: null });
  }
  return board.attendances[userId]?.state === destination.type
    ? null
    : buildRequest(board, userId, destination);
}
