import { isLeader } from '@/store/board/boardSelectors';
import { moveHeldTag } from '@/store/board/boardWrites';
import { useBoardStore } from '@/store/board/boardStore';
import { useHeldTag } from '@/store/board/heldTag';
import { buildMoveRequest, type Destination } from '@/store/board/moves';

import { useBoardStatus, useBoardValue } from './useBoard';

export function useBoardAccess(sessionId: string) {
  const isLive = useBoardValue(sessionId, ({ session }) => session.status === 'live') ?? false;
  const hasLeaderRole = useBoardValue(sessionId, isLeader) ?? false;
  return {
    isLive,
    isLeader: hasLeaderRole,
    /** The user may arrange the courts, given a connection. */
    canManage: isLive && hasLeaderRole,
    isConnected: useBoardStatus(sessionId) === 'live',
  };
}

/** Returns the function that moves the held tag to `destination`, while that is a valid move. */
export function useDestination(
  sessionId: string,
  destination: Destination,
): (() => void) | undefined {
  const heldUserId = useHeldTag(({ userId, isMoving }) => (isMoving ? null : userId));
  const isValid = useBoardStore(({ boards }) => {
    const board = boards[sessionId];
    return (
      board !== undefined &&
      heldUserId !== null &&
      buildMoveRequest(board, heldUserId, destination) !== null
    );
  });
  return isValid ? () => void moveHeldTag(sessionId, destination) : undefined;
}
