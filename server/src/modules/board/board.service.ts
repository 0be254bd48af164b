import { eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { getOnlyRow } from '../../db/database.js';
import { groups } from '../../db/schema.js';
import { readConsistently } from '../../db/transaction.js';
import { assignCourt } from '../planning/assign.rules.js';
import { requireSessionRole } from '../session/session.access.js';
import { readCachedBoard } from './board.cache.js';
import type { AssignRequest, MoveRequest } from './board.requests.js';
import { readBoard } from './board.repository.js';
import { boardSnapshotSchema, type BoardSnapshot } from './board.schema.js';
import type { Board } from './board.state.js';
import { writeBoardAsLeader, writeBoardAsMember } from './board.write.js';
import { movePlayer } from './move.rules.js';
import { computeQueue } from './queue.js';

export function readBoardAsUser(
  context: Context,
  userId: string,
  sessionId: string,
  minimumRole: 'member' | 'coleader',
): Promise<Board> {
  return readConsistently(context.database, async (database) => {
    await requireSessionRole(database, sessionId, userId, minimumRole);
    return readBoard(database, sessionId);
  });
}

export function getSnapshot(
  context: Context,
  userId: string,
  sessionId: string,
): Promise<BoardSnapshot> {
  return readConsistently(context.database, async (database) => {
    const { role, sequenceNumber } = await requireSessionRole(
      database,
      sessionId,
      userId,
      'member',
    );
    const board = await readCachedBoard(context.boardCache, database, {
      id: sessionId,
      sequenceNumber,
    });
    const group = getOnlyRow(
      await database
        .select({ name: groups.name })
        .from(groups)
        .where(eq(groups.id, board.session.groupId)),
    );
    const serverTime = context.clock.now();
    // Parsing drops every field that the schema does not list, such as pairingConstraints.
    return boardSnapshotSchema.parse({
      ...board,
      serverTime,
      role,
      groupName: group.name,
      players: Object.values(board.players),
      attendances: Object.values(board.attendances),
      games: Object.values(board.games),
      queue: computeQueue(board, serverTime),
    } satisfies BoardSnapshot);
  });
}

export function applyAssign(context: Context, userId: string, request: AssignRequest) {
  return writeBoardAsLeader(
    context,
    userId,
    request.sessionId,
    (board, { now }) => assignCourt(board, request, now),
    { type: 'assign', gameId: request.gameId },
  );
}

export function applyMove(context: Context, userId: string, request: MoveRequest) {
  return writeBoardAsMember(
    context,
    userId,
    request.sessionId,
    (board, write) => movePlayer(board, request, write),
    { type: 'move', gameId: request.gameId },
  );
}
