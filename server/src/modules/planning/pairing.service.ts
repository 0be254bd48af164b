import { randomUUID } from 'node:crypto';
import type { Context } from '../../context.js';
import { ApiError } from '../../errors.js';
import { assertBelowLimit } from '../../limits.js';
import { readBoardAsUser } from '../board/board.service.js';
import { assertAnnounced, getSeatedAttendance } from '../board/board.state.js';
import { writeBoardAsLeader } from '../board/board.write.js';
import type { PairingConstraint } from '../rotation/rotation.types.js';

export async function listPairingConstraints(context: Context, userId: string, sessionId: string) {
  const board = await readBoardAsUser(context, userId, sessionId, 'coleader');
  return board.pairingConstraints;
}

/** A player has at most one fixed partner, and a pair at most one constraint. */
function isSupersededBy(existing: PairingConstraint, added: PairingConstraint): boolean {
  const sharedCount = existing.userIds.filter((userId) => added.userIds.includes(userId)).length;
  return (
    sharedCount === 2 ||
    (sharedCount === 1 && existing.type === 'together' && added.type === 'together')
  );
}

export function addPairingConstraint(
  context: Context,
  userId: string,
  sessionId: string,
  constraint: PairingConstraint,
) {
  return writeBoardAsLeader(context, userId, sessionId, (board) => {
    assertAnnounced(board);
    if (constraint.userIds[0] === constraint.userIds[1])
      throw new ApiError('LINE_UP_INVALID', 'userIds must differ');
    if (constraint.type === 'together' && board.session.gameType === 'singles') {
      throw new ApiError('LINE_UP_INVALID', 'type=together requires gameType=doubles');
    }
    for (const playerId of constraint.userIds) getSeatedAttendance(board, playerId);
    const keptConstraints = board.pairingConstraints.filter(
      (existing) => !isSupersededBy(existing, constraint),
    );
    assertBelowLimit('PAIRING_LIMIT_REACHED', keptConstraints.length);
    board.pairingConstraints = [...keptConstraints, { ...constraint, id: randomUUID(), sessionId }];
  });
}

export function deletePairingConstraint(
  context: Context,
  userId: string,
  { sessionId, constraintId }: { sessionId: string; constraintId: string },
) {
  return writeBoardAsLeader(context, userId, sessionId, (board) => {
    assertAnnounced(board);
    board.pairingConstraints = board.pairingConstraints.filter(({ id }) => id !== constraintId);
  });
}
