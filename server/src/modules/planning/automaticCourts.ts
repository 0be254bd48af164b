import { addSeconds, min } from 'date-fns';
import type { GameRow } from '../../db/schema.js';
import {
  getAttendance,
  getPlayersPerSide,
  listFreeCourts,
  type Board,
} from '../board/board.state.js';
import { findPlayableGame, hasUnplayedFixtures, listWaitingPlayers } from '../board/queue.js';
import { isLeagueConfirmed } from '../league/leagueRoster.js';
import { getPlayerIds } from '../rotation/lineUp.js';
import { autoFillCourt } from './assign.rules.js';

/** Time to undo a wrong last point before the court or its players are taken. */
const REFILL_DELAY_SECONDS = 20;

function canRefill(board: Board, now: Date): boolean {
  const { isAutoFillEnabled, status, endsAt, format } = board.session;
  if (!isAutoFillEnabled || status !== 'live' || now >= endsAt) return false;
  if (listFreeCourts(board).length === 0) return false;
  if (findPlayableGame(board)) return true;
  if (format !== 'single' && !isLeagueConfirmed(board)) return false;
  return (
    !hasUnplayedFixtures(board) && listWaitingPlayers(board).length >= 2 * getPlayersPerSide(board)
  );
}

function getUndoDeadline({ finishedAt }: GameRow): Date {
  return addSeconds(finishedAt ?? 0, REFILL_DELAY_SECONDS);
}

/** A view of `board` in which the courts and players of `games` are still taken. */
function reserveCourtsAndPlayers(board: Board, games: GameRow[]): Board {
  const attendances = { ...board.attendances };
  for (const userId of games.flatMap(getPlayerIds)) {
    attendances[userId] = { ...getAttendance(board, userId), state: 'playing' };
  }
  const courts = board.session.courts.filter(
    (court) => !games.some((game) => game.court === court),
  );
  return { ...board, attendances, session: { ...board.session, courts } };
}

export function updateAutoFillDueAt(board: Board, now: Date): void {
  const { session } = board;
  session.autoFillDueAt = canRefill(board, now)
    ? (session.autoFillDueAt ?? addSeconds(now, REFILL_DELAY_SECONDS))
    : null;
}

export function fillCourtsAutomatically(board: Board, now: Date): void {
  const { session } = board;
  if (session.autoFillDueAt === null || session.autoFillDueAt > now) return;
  const undoableGames = Object.values(board.games).filter(
    (game) => game.court !== null && getUndoDeadline(game) > now,
  );
  const availableBoard = reserveCourtsAndPlayers(board, undoableGames);
  for (const court of listFreeCourts(availableBoard)) {
    if (canRefill(availableBoard, now)) autoFillCourt(availableBoard, court, 'any', now);
  }
  session.autoFillDueAt =
    undoableGames.length > 0 && canRefill(board, now)
      ? min(undoableGames.map(getUndoDeadline))
      : null;
}
