import { ApiError } from '../../errors.js';
import {
  assertOpen,
  countAttendees,
  deleteGame,
  findGameOnCourt,
  listActiveGames,
  listQueuedGames,
  type Board,
} from '../board/board.state.js';
import { cancelGame, finishGame, hasPoints } from '../game/game.rules.js';
import { getMaxPoints } from '../game/scoring.js';
import type { SessionForm } from './session.schema.js';

export function convertFormToColumns({ isScoreCapped, ...columns }: SessionForm) {
  return { ...columns, maxPoints: getMaxPoints(columns.targetPoints, isScoreCapped) };
}

export function assertEndsInFuture(endsAt: Date, now: Date): void {
  if (endsAt <= now)
    throw new ApiError('SESSION_IN_PAST', `endsAt=${endsAt.toISOString()} has passed`);
}

export function assertPublished({ session }: Board): void {
  if (session.status !== 'published') {
    const code = (
      { draft: 'SESSION_NOT_PUBLISHED', live: 'SESSION_STARTED', closed: 'SESSION_CLOSED' } as const
    )[session.status];
    throw new ApiError(code, `status=${session.status}, expected published`);
  }
}

export function assertFormatUnlocked(board: Board): void {
  if (Object.keys(board.games).length > 0 || board.session.leagueRoundCount !== null) {
    throw new ApiError('FORMAT_LOCKED', 'format and gameType cannot change once a game exists');
  }
}

export function setCourts(board: Board, courts: number[]): void {
  if (courts.length === 0) throw new ApiError('LAST_COURT', 'a session needs at least one court');
  const occupiedCourt = board.session.courts.find(
    (court) => !courts.includes(court) && findGameOnCourt(board, court),
  );
  if (occupiedCourt !== undefined)
    throw new ApiError('COURT_IN_USE', `court=${occupiedCourt} has an active game`);
  board.session.courts = [...new Set(courts)].sort((a, b) => a - b);
}

/** Returns whether to announce the edit. A live board shows a change of set-up by itself. */
export function applySessionForm(board: Board, form: SessionForm, now: Date): boolean {
  assertOpen(board);
  const { session } = board;
  const { courts, ...columns } = convertFormToColumns(form);
  const isEndChanged = +form.endsAt !== +session.endsAt;
  const isFormatChanged = form.format !== session.format || form.gameType !== session.gameType;
  const isScheduleChanged =
    isEndChanged || +form.startsAt !== +session.startsAt || form.venue !== session.venue;
  const isSetUpChanged =
    isFormatChanged ||
    form.capacity !== session.capacity ||
    form.targetPoints !== session.targetPoints ||
    courts.join() !== session.courts.join();
  if (isEndChanged && session.status !== 'draft') assertEndsInFuture(form.endsAt, now);
  if (isFormatChanged) assertFormatUnlocked(board);
  const attendeeCount = countAttendees(board);
  if (form.capacity < attendeeCount) {
    throw new ApiError(
      'CAPACITY_BELOW_ATTENDEE_COUNT',
      `capacity=${form.capacity} is below attendeeCount=${attendeeCount}`,
    );
  }
  setCourts(board, courts);
  Object.assign(session, columns);
  if (session.gameType === 'singles') {
    board.pairingConstraints = board.pairingConstraints.filter(({ type }) => type !== 'together');
  }
  return isScheduleChanged || (isSetUpChanged && session.status !== 'live');
}

/** `finish` keeps the current scores as results; a game at 0–0 is cancelled either way. */
export function closeBoard(board: Board, gamesOnCourt: 'finish' | 'void', now: Date): void {
  for (const game of listActiveGames(board)) {
    if (gamesOnCourt === 'finish' && hasPoints(game)) finishGame(board, game, now);
    else cancelGame(board, game);
  }
  for (const game of listQueuedGames(board)) deleteGame(board, game.id);
  board.pairingConstraints = [];
  board.session.status = 'closed';
  board.session.isScheduleStale = false;
}
