import { differenceInMinutes } from 'date-fns';
import type { GameRow } from '../../db/schema.js';
import { ApiError } from '../../errors.js';
import {
  getAttendance,
  getSeatedAttendance,
  listFreeCourts,
  type Board,
} from '../board/board.state.js';
import { getPlayerIds } from '../rotation/lineUp.js';
import type { LineUp } from '../rotation/rotation.types.js';
import { addGame, assertValidLineUp, setScore } from './game.rules.js';
import type { Score } from './game.schema.js';
import { getWinningSide } from './scoring.js';

const REOPEN_WINDOW_MINUTES = 5;

export function assertFinished(game: GameRow): void {
  if (game.status !== 'finished')
    throw new ApiError('GAME_NOT_FINISHED', `gameId=${game.id} has status=${game.status}`);
}

export function assertCourtFree(board: Board, court: number | null): void {
  if (court === null || !listFreeCourts(board).includes(court)) {
    throw new ApiError('COURT_IN_USE', `court=${court ?? 'null'} is not free`);
  }
}

/** Puts a game that has just finished back on its court, without its winning point. */
export function reopenGame(board: Board, game: GameRow, now: Date): void {
  assertFinished(game);
  if (
    game.finishedAt === null ||
    differenceInMinutes(now, game.finishedAt) >= REOPEN_WINDOW_MINUTES
  ) {
    throw new ApiError(
      'REOPEN_EXPIRED',
      `gameId=${game.id} finished more than ${REOPEN_WINDOW_MINUTES} minutes ago`,
    );
  }
  assertCourtFree(board, game.court);
  for (const userId of getPlayerIds(game)) {
    const attendance = getSeatedAttendance(board, userId);
    if (attendance.state === 'playing')
      throw new ApiError('PLAYER_ON_COURT', `userId=${userId} has an active game`);
    attendance.state = 'playing';
    attendance.checkedIn = true;
    attendance.gamesPlayed -= 1;
  }

  const winningSide = getWinningSide(game);
  if (winningSide === 'A') game.scoreA -= 1;
  if (winningSide === 'B') game.scoreB -= 1;
  if (winningSide !== null) game.servingSide = null;
  game.status = 'onCourt';
  game.finishedAt = null;
}

/** Adds the result of a game that was never on the board. */
export function recordGame(
  board: Board,
  { sideA, sideB, scoreA, scoreB }: LineUp & Score,
  now: Date,
): void {
  assertValidLineUp(board, { sideA, sideB });
  const game = addGame(board, {
    sideA,
    sideB,
    status: 'finished',
    startedAt: now,
    finishedAt: now,
  });
  setScore(game, { scoreA, scoreB });
  for (const userId of getPlayerIds(game)) getAttendance(board, userId).gamesPlayed += 1;
}
