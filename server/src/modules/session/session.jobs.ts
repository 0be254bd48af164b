import { subHours } from 'date-fns';
import { and, eq, lte, or, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { sessions } from '../../db/schema.js';
import { runTransaction } from '../../db/transaction.js';
import { describeError } from '../../errors.js';
import type { Board } from '../board/board.state.js';
import { writeBoardAsSystem, type SystemWrite } from '../board/board.write.js';
import { fillCourtsAutomatically } from '../planning/automaticCourts.js';
import { closeBoard } from './session.rules.js';
import { startBoard } from './session.service.js';

const AUTO_CLOSE_DELAY_HOURS = 3;

/** Runs `visit` for each matching session. One failure does not stop the others. */
export async function visitSessions(
  context: Context,
  condition: SQL | undefined,
  visit: (sessionId: string) => Promise<unknown>,
): Promise<void> {
  const rows = await context.database.select({ id: sessions.id }).from(sessions).where(condition);
  for (const { id: sessionId } of rows) {
    await visit(sessionId).catch((error: unknown) => {
      context.logger.error({ sessionId, ...describeError(error) }, 'Scheduled board write failed');
    });
  }
}

function writeDueBoards(
  context: Context,
  condition: SQL | undefined,
  command: (board: Board, write: SystemWrite) => Promise<void> | void,
) {
  return visitSessions(context, condition, (sessionId) =>
    runTransaction(context.database, (transaction) =>
      writeBoardAsSystem(context, transaction, sessionId, command),
    ),
  );
}

export function transitionDueSessions(context: Context): Promise<void> {
  const startCutoff = context.clock.now();
  const closeCutoff = subHours(startCutoff, AUTO_CLOSE_DELAY_HOURS);
  const isDue = or(
    and(eq(sessions.status, 'published'), lte(sessions.startsAt, startCutoff)),
    and(eq(sessions.status, 'live'), lte(sessions.endsAt, closeCutoff)),
  );
  return writeDueBoards(context, isDue, async (board, write) => {
    const { session } = board;
    if (session.status === 'published' && session.startsAt <= startCutoff)
      await startBoard(context, board, write);
    if (session.status === 'live' && session.endsAt <= closeCutoff)
      closeBoard(board, 'void', write.now);
  });
}

export function fillDueCourts(context: Context): Promise<void> {
  return writeDueBoards(
    context,
    lte(sessions.autoFillDueAt, context.clock.now()),
    (board, { now }) => {
      fillCourtsAutomatically(board, now);
    },
  );
}
