import { and, eq, ne } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { getOnlyRow, type Queryable } from '../../db/database.js';
import { sessions } from '../../db/schema.js';
import { runTransaction } from '../../db/transaction.js';
import { ApiError } from '../../errors.js';
import { assertBelowLimit } from '../../limits.js';
import { announceSession } from '../announcement/announcement.service.js';
import {
  assertLive,
  assertOpen,
  listActiveGames,
  type Board,
  type BoardSession,
} from '../board/board.state.js';
import { writeBoardAsLeader, type SystemWrite } from '../board/board.write.js';
import { writeGroup } from '../membership/membership.access.js';
import { requireSessionRole } from './session.access.js';
import { getSession } from './session.queries.js';
import {
  applySessionForm,
  assertEndsInFuture,
  assertPublished,
  closeBoard,
  convertFormToColumns,
  setCourts,
} from './session.rules.js';
import type { BoardSettings, SessionForm } from './session.schema.js';
import { getNextWeeklyTimes } from './weeklyRepeat.js';

export function createSession(
  context: Context,
  userId: string,
  groupId: string,
  form: SessionForm,
  status: 'draft' | 'published',
) {
  return writeGroup(context, { groupId, userId, minimumRole: 'coleader' }, async (transaction) => {
    const { database } = transaction;
    assertEndsInFuture(form.endsAt, context.clock.now());
    assertBelowLimit(
      'SESSION_LIMIT_REACHED',
      await database.$count(
        sessions,
        and(eq(sessions.groupId, groupId), ne(sessions.status, 'closed')),
      ),
    );
    const session = getOnlyRow(
      await database
        .insert(sessions)
        .values({ ...convertFormToColumns(form), groupId, status })
        .returning(),
    );
    if (status === 'published')
      await announceSession(context, transaction, session, 'published', userId);
    return getSession(database, userId, session.id);
  });
}

/** Returns the id of the session that has taken over the weekly repeat of `session`. */
async function findNextOccurrenceId(database: Queryable, session: BoardSession, now: Date) {
  const [nextSession] = await database
    .select({ id: sessions.id })
    .from(sessions)
    .where(
      and(
        eq(sessions.groupId, session.groupId),
        eq(sessions.startsAt, getNextWeeklyTimes(session, now).startsAt),
        eq(sessions.status, 'published'),
        sessions.isRepeatedWeekly,
      ),
    );
  return nextSession?.id;
}

/** If the session repeats, publishes its next occurrence, which takes over the weekly repeat. */
async function publishNextOccurrence(
  context: Context,
  { session }: Board,
  { transaction, now }: SystemWrite,
): Promise<void> {
  if (!session.isRepeatedWeekly) return;
  const nextSession = getOnlyRow(
    await transaction.database
      .insert(sessions)
      .values({
        ...session,
        ...getNextWeeklyTimes(session, now),
        id: undefined,
        courts: [...session.courts],
        status: 'published',
        autoFillDueAt: null,
        leagueRoundCount: null,
        gamesPerFixture: null,
        isScheduleStale: false,
      })
      .returning(),
  );
  session.isRepeatedWeekly = false;
  await announceSession(context, transaction, nextSession, 'published', null);
}

export async function startBoard(
  context: Context,
  board: Board,
  write: SystemWrite,
): Promise<void> {
  board.session.status = 'live';
  await publishNextOccurrence(context, board, write);
}

/**
 * A live session's next occurrence is already published, so a change of `selectionMode` is copied
 * to it. That takes a second transaction: one that locks two sessions must lock them in id order.
 */
async function editSession(
  context: Context,
  userId: string,
  sessionId: string,
  edit: (board: Board, write: SystemWrite, hasNextOccurrence: boolean) => Promise<void> | void,
): Promise<void> {
  const { result } = await writeBoardAsLeader(context, userId, sessionId, async (board, write) => {
    const { status, selectionMode: previousMode } = board.session;
    const nextSessionId =
      status === 'live'
        ? await findNextOccurrenceId(write.transaction.database, board.session, write.now)
        : undefined;
    await edit(board, write, nextSessionId !== undefined);
    return { nextSessionId, previousMode, selectionMode: board.session.selectionMode };
  });
  const { nextSessionId, previousMode, selectionMode } = result;
  if (nextSessionId && selectionMode !== previousMode) {
    await writeBoardAsLeader(context, userId, nextSessionId, ({ session }) => {
      session.selectionMode = selectionMode;
    });
  }
}

export function updateSession(
  context: Context,
  userId: string,
  sessionId: string,
  form: SessionForm,
) {
  return editSession(context, userId, sessionId, async (board, write, hasNextOccurrence) => {
    const isNoteworthy = applySessionForm(board, form, write.now);
    if (isNoteworthy && board.session.status !== 'draft') {
      await announceSession(context, write.transaction, board.session, 'changed', userId);
    }
    // A form that was opened before the start still says that this session repeats.
    if (hasNextOccurrence) board.session.isRepeatedWeekly = false;
    if (board.session.status === 'live') await publishNextOccurrence(context, board, write);
  });
}

export function publishSession(context: Context, userId: string, sessionId: string) {
  return writeBoardAsLeader(
    context,
    userId,
    sessionId,
    async ({ session }, { transaction, now }) => {
      if (session.status !== 'draft')
        throw new ApiError('SESSION_ALREADY_PUBLISHED', `status=${session.status}, expected draft`);
      assertEndsInFuture(session.endsAt, now);
      session.status = 'published';
      await announceSession(context, transaction, session, 'published', userId);
    },
  );
}

export function startSession(context: Context, userId: string, sessionId: string) {
  return writeBoardAsLeader(context, userId, sessionId, async (board, write) => {
    if (board.session.status === 'live') return;
    assertPublished(board);
    await startBoard(context, board, write);
  });
}

export function cancelSession(
  context: Context,
  userId: string,
  sessionId: string,
  stopsRepeating: boolean,
) {
  return writeBoardAsLeader(context, userId, sessionId, async (board, write) => {
    assertPublished(board);
    await announceSession(context, write.transaction, board.session, 'cancelled', userId);
    if (stopsRepeating) board.session.isRepeatedWeekly = false;
    await publishNextOccurrence(context, board, write);
    closeBoard(board, 'void', write.now);
    board.session.isCancelled = true;
  });
}

export function closeSession(
  context: Context,
  userId: string,
  sessionId: string,
  gamesOnCourt?: 'finish' | 'void',
) {
  return writeBoardAsLeader(context, userId, sessionId, (board, { now }) => {
    assertLive(board);
    if (!gamesOnCourt && listActiveGames(board).some(({ status }) => status === 'onCourt')) {
      throw new ApiError(
        'GAMES_ON_COURT',
        'gamesOnCourt is required while a game has status=onCourt',
      );
    }
    closeBoard(board, gamesOnCourt ?? 'void', now);
  });
}

export function deleteDraft(context: Context, userId: string, sessionId: string) {
  return runTransaction(context.database, async ({ database }) => {
    await requireSessionRole(database, sessionId, userId, 'coleader');
    const deletedRows = await database
      .delete(sessions)
      .where(and(eq(sessions.id, sessionId), eq(sessions.status, 'draft')))
      .returning();
    if (deletedRows.length === 0)
      throw new ApiError('SESSION_ALREADY_PUBLISHED', 'only status=draft can be deleted');
  });
}

export function updateBoardSettings(
  context: Context,
  userId: string,
  sessionId: string,
  settings: BoardSettings,
) {
  return editSession(context, userId, sessionId, (board) => {
    assertOpen(board);
    Object.assign(board.session, settings);
  });
}

export function setCourtInUse(
  context: Context,
  userId: string,
  { sessionId, court }: { sessionId: string; court: number },
  isInUse: boolean,
) {
  return writeBoardAsLeader(context, userId, sessionId, (board) => {
    assertOpen(board);
    const otherCourts = board.session.courts.filter((otherCourt) => otherCourt !== court);
    setCourts(board, isInUse ? [...otherCourts, court] : otherCourts);
  });
}
