import { differenceInMinutes } from 'date-fns';
import type { AttendanceRow } from '../../db/schema.js';
import { ApiError } from '../../errors.js';
import { assertBelowLimit } from '../../limits.js';
import {
  countAttendees,
  deleteGame,
  findActiveGameOfPlayer,
  listQueuedGames,
  type Board,
} from '../board/board.state.js';
import { getPlayerIds } from '../rotation/lineUp.js';
import { cancelGame } from '../game/game.rules.js';
import { addToLeague, markScheduleStale } from '../league/leagueRoster.js';
import type { Player } from '../player/player.schema.js';
import { computeGameCountOffset } from '../rotation/gameCountOffset.js';

const LONG_REST_MINUTES = 15;

function assertSeatAvailable(board: Board): void {
  const attendeeCount = countAttendees(board);
  if (attendeeCount >= board.session.capacity) {
    throw new ApiError(
      'SESSION_FULL',
      `attendeeCount=${attendeeCount} has reached capacity=${board.session.capacity}`,
    );
  }
}

/** Keeps a late arrival from playing game after game to catch up. */
function levelGameCount(board: Board, attendance: AttendanceRow): void {
  const presentPlayers = Object.values(board.attendances)
    .filter(
      ({ userId, checkedIn, state }) =>
        userId !== attendance.userId && checkedIn && (state === 'waiting' || state === 'playing'),
    )
    .map(({ gamesPlayed, gameCountOffset, state }) => ({
      gamesPlayed,
      gameCountOffset,
      isPlaying: state === 'playing',
    }));
  attendance.gameCountOffset = computeGameCountOffset(attendance, presentPlayers);
}

function deleteQueuedGamesOfPlayer(board: Board, userId: string): void {
  for (const game of listQueuedGames(board)) {
    if (getPlayerIds(game).includes(userId)) deleteGame(board, game.id);
  }
}

/** Moves a player who is not on a court between waiting, resting and left. */
export function setAttendanceState(
  board: Board,
  attendance: AttendanceRow,
  state: 'waiting' | 'resting' | 'left',
  now: Date,
): void {
  const previousState = attendance.state;
  if (state === previousState) return;

  if (previousState === 'left') {
    assertSeatAvailable(board);
    addToLeague(board, attendance.userId);
  }
  if (state === 'left') {
    deleteQueuedGamesOfPlayer(board, attendance.userId);
    markScheduleStale(board);
  }
  const isBackFromLongRest =
    state === 'waiting' && differenceInMinutes(now, attendance.waitingSince) >= LONG_REST_MINUTES;
  if (previousState === 'left' || isBackFromLongRest) levelGameCount(board, attendance);
  attendance.state = state;
  attendance.waitingSince = now;
}

export function setCheckedIn(
  board: Board,
  attendance: AttendanceRow,
  checkedIn: boolean,
  now: Date,
): void {
  if (attendance.state === 'playing' && !checkedIn) {
    throw new ApiError('PLAYER_ON_COURT', `userId=${attendance.userId} has an active game`);
  }

  if (attendance.checkedIn === checkedIn) return;

  attendance.checkedIn = checkedIn;
  attendance.waitingSince = now;
  if (attendance.state === 'resting') attendance.state = 'waiting';
  if (checkedIn) levelGameCount(board, attendance);
}

/** A player who is added to a live session is at the venue, and is checked in. */
export function addAttendee(board: Board, player: Player, now: Date): void {
  const userId = player.id;
  if (!board.attendances[userId]) {
    assertBelowLimit('ATTENDEE_LIMIT_REACHED', Object.keys(board.attendances).length);
    board.players[userId] = player;
  }
  board.attendances[userId] ??= {
    sessionId: board.session.id,
    userId,
    signedUpAt: now,
    checkedIn: false,
    state: 'left',
    gamesPlayed: 0,
    gameCountOffset: 0,
    waitingSince: now,
    version: 0,
  };
  const attendance = board.attendances[userId];
  if (attendance.state === 'left') setAttendanceState(board, attendance, 'waiting', now);
  if (board.session.status === 'live') setCheckedIn(board, attendance, true, now);
}

/** Frees the player's seat and cancels their active game. Their results stay. */
export function withdrawAttendee(board: Board, userId: string, now: Date): void {
  const attendance = board.attendances[userId];
  if (!attendance) return;
  const activeGame = findActiveGameOfPlayer(board, userId);
  if (activeGame) cancelGame(board, activeGame);
  setAttendanceState(board, attendance, 'left', now);
  if (board.session.status === 'live') return;

  Reflect.deleteProperty(board.attendances, userId);
  Reflect.deleteProperty(board.players, userId);
  for (const team of board.teams) team.memberIds = team.memberIds.filter((id) => id !== userId);
  board.pairingConstraints = board.pairingConstraints.filter(
    ({ userIds }) => !userIds.includes(userId),
  );
}
