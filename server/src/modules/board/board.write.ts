import { createDraft, finishDraft, produce } from 'immer';
import type { Context } from '../../context.js';
import type { Role } from '../../db/schema.js';
import { runTransaction, type Transaction } from '../../db/transaction.js';
import { updateAutoFillDueAt } from '../planning/automaticCourts.js';
import { rateFinishedGames } from '../rating/rating.service.js';
import { replayChangedResults } from '../rating/replay.service.js';
import { requireSessionRole } from '../session/session.access.js';
import { cacheBoard, findCachedBoard } from './board.cache.js';
import { diffBoards, findScoreOnlyGame } from './board.diff.js';
import { createBoardEvent, type EventSource } from './board.event.js';
import { incrementSequenceNumber, readBoard, saveBoardDiff } from './board.repository.js';
import type { BoardEvent } from './board.schema.js';
import type { Board } from './board.state.js';
import { notifyTurns } from './turnNotification.js';

export interface SystemWrite {
  transaction: Transaction;
  now: Date;
}

export interface MemberWrite extends SystemWrite {
  userId: string;
  role: Role;
}

/** Mutates a draft of the board, or throws to refuse. `Result` must not refer to the draft. */
type Command<Write, Result> = (board: Board, write: Write) => Promise<Result> | Result;

const UPDATE_EVENT = { type: 'update', gameId: null } as const;

/** Adds what follows from any change: row versions, the sequence number and the next refill. */
function completeBoard(previous: Board, changed: Board, sequenceNumber: number, now: Date): Board {
  const diff = diffBoards(previous, changed);
  return produce(changed, (board) => {
    board.sequenceNumber = sequenceNumber;
    for (const row of diff.attendances)
      board.attendances[row.userId] = { ...row, version: row.version + 1 };
    for (const { next: row } of diff.games)
      board.games[row.id] = { ...row, version: row.version + 1 };
    if (!findScoreOnlyGame(diff)) updateAutoFillDueAt(board, now);
  });
}

/** The one write path: load, apply, save, rate, and after the commit, cache and broadcast. */
async function applyCommand<Result>(
  context: Context,
  transaction: Transaction,
  source: EventSource & { sessionId: string; sequenceNumber: number },
  command: Command<SystemWrite, Result>,
): Promise<{ event: BoardEvent; result: Result }> {
  const { database } = transaction;
  const { sessionId, sequenceNumber } = source;
  const previous =
    findCachedBoard(context.boardCache, sessionId, sequenceNumber - 1) ??
    (await readBoard(database, sessionId));

  const now = context.clock.now();
  const draft = createDraft(previous);
  const result = await command(draft, { transaction, now });
  const completed = completeBoard(previous, finishDraft(draft), sequenceNumber, now);
  const diff = diffBoards(previous, completed);

  await saveBoardDiff(database, completed, diff);
  await replayChangedResults(database, diff);
  const ratedGames = await rateFinishedGames(database, diff, context.clock);
  const next = produce(completed, (board) => {
    for (const game of ratedGames) board.games[game.id] = game;
  });

  const event = createBoardEvent(previous, next, source, now);
  transaction.afterCommit(() => {
    cacheBoard(context.boardCache, next);
    context.realtime.broadcast(event);
    notifyTurns(context, next, diff);
  });
  return { event, result };
}

function writeBoardAsUser<Result>(
  context: Context,
  {
    userId,
    sessionId,
    minimumRole,
  }: { userId: string; sessionId: string; minimumRole: 'member' | 'coleader' },
  command: Command<MemberWrite, Result>,
  eventKind: Omit<EventSource, 'by'>,
) {
  return runTransaction(context.database, async (transaction) => {
    const sequenceNumber = await incrementSequenceNumber(transaction.database, sessionId);
    // A separate statement after the lock, so that it sees a removal that the lock waited for.
    const { role } = await requireSessionRole(transaction.database, sessionId, userId, minimumRole);
    return applyCommand(
      context,
      transaction,
      { ...eventKind, by: userId, sessionId, sequenceNumber },
      (board, write) => command(board, { ...write, userId, role }),
    );
  });
}

export function writeBoardAsMember<Result>(
  context: Context,
  userId: string,
  sessionId: string,
  command: Command<MemberWrite, Result>,
  eventKind: Omit<EventSource, 'by'> = UPDATE_EVENT,
) {
  return writeBoardAsUser(
    context,
    { userId, sessionId, minimumRole: 'member' },
    command,
    eventKind,
  );
}

export function writeBoardAsLeader<Result>(
  context: Context,
  userId: string,
  sessionId: string,
  command: Command<MemberWrite, Result>,
  eventKind: Omit<EventSource, 'by'> = UPDATE_EVENT,
) {
  return writeBoardAsUser(
    context,
    { userId, sessionId, minimumRole: 'coleader' },
    command,
    eventKind,
  );
}

/** For jobs, and for changes that the caller has already authorised. */
export async function writeBoardAsSystem<Result>(
  context: Context,
  transaction: Transaction,
  sessionId: string,
  command: Command<SystemWrite, Result>,
) {
  const sequenceNumber = await incrementSequenceNumber(transaction.database, sessionId);
  return applyCommand(
    context,
    transaction,
    { ...UPDATE_EVENT, by: null, sessionId, sequenceNumber },
    command,
  );
}
