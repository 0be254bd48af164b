import { addSeconds, min } from 'date-fns';
import {
  getPlayersPerSide,
  listFreeCourts,
  listStartedGames,
  type Board,
} from '../board/board.state.js';
import { findPlayableGame, hasUnplayedFixtures, listWaitingPlayers } from '../board/queue.js';
import { autoFillCourt } from './assign.rules.js';

/** Time to undo a wrong last point before the court is taken. */
const REFILL_DELAY_SECONDS = 20;

function canRefill(board: Board, now: Date): boolean {
  const { isAutoFillEnabled, status, endsAt } = board.session;
  if (!isAutoFillEnabled || status !== 'live' || now >= endsAt) return false;
  if (listFreeCourts(board).length === 0) return false;
  if (findPlayableGame(board)) return true;
  return (
    !hasUnplayedFixtures(board) && listWaitingPlayers(board).length >= 2 * getPlayersPerSide(board)
  );
}

function getEarliestRefillTime(board: Board, court: number): Date {
  const finishTimes = listStartedGames(board).map((game) =>
    game.court === court && game.finishedAt ? +game.finishedAt : 0,
  );
  return addSeconds(Math.max(0, ...finishTimes), REFILL_DELAY_SECONDS);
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
  for (const court of listFreeCourts(board)) {
    if (canRefill(board, now) && getEarliestRefillTime(board, court) <= now)
      autoFillCourt(board, court, 'any', now);
  }
  session.autoFillDueAt = canRefill(board, now)
    ? min(listFreeCourts(board).map((court) => getEarliestRefillTime(board, court)))
    : null;
}
