import type { AttendanceRow, GameRow, Role } from '../../db/schema.js';
import { ApiError, StaleVersionError } from '../../errors.js';
import { setAttendanceState } from '../attendance/attendance.rules.js';
import { addGame, hasPoints, updateCourtStatus } from '../game/game.rules.js';
import { assertRole } from '../membership/membership.access.js';
import type { MoveRequest } from './board.requests.js';
import {
  assertCourtExists,
  assertGameVersion,
  assertLive,
  findActiveGameOfPlayer,
  findGameOnCourt,
  getAttendance,
  getPlayersPerSide,
  type Board,
} from './board.state.js';

type CourtTarget = Extract<MoveRequest['payload']['target'], { type: 'court' }>;

function getSideOfPlayer(game: GameRow, userId: string): string[] {
  return game.sideA.includes(userId) ? game.sideA : game.sideB;
}

function assertSlotCanBeEmptied(game: GameRow): void {
  if (hasPoints(game)) {
    throw new ApiError(
      'GAME_IN_PROGRESS',
      `gameId=${game.id} has points; substitute the player or cancel the game`,
    );
  }
  if (game.fixtureRound !== null) {
    throw new ApiError(
      'LEAGUE_LINE_UP_FIXED',
      `gameId=${game.id} is a league game; substitute the player or cancel the game`,
    );
  }
}

/** The player keeps `waitingSince`, and with it their position in the queue. */
function emptySlot(game: GameRow, attendance: AttendanceRow): void {
  assertSlotCanBeEmptied(game);
  const side = getSideOfPlayer(game, attendance.userId);
  side.splice(side.indexOf(attendance.userId), 1);
  attendance.state = 'waiting';
}

function swapPlayers(
  board: Board,
  attendance: AttendanceRow,
  sourceGame: GameRow | undefined,
  targetGame: GameRow,
  replacedUserId: string,
  now: Date,
): void {
  const targetSide = getSideOfPlayer(targetGame, replacedUserId);
  const targetIndex = targetSide.indexOf(replacedUserId);
  if (targetIndex === -1)
    throw new ApiError(
      'PLAYER_UNAVAILABLE',
      `replacedUserId=${replacedUserId} is not on the court`,
    );

  if (sourceGame) {
    const sourceSide = getSideOfPlayer(sourceGame, attendance.userId);
    sourceSide[sourceSide.indexOf(attendance.userId)] = replacedUserId;
  } else {
    const replacedAttendance = getAttendance(board, replacedUserId);
    replacedAttendance.state = attendance.state;
    if (hasPoints(targetGame) || attendance.state === 'resting')
      replacedAttendance.waitingSince = now;
  }
  targetSide[targetIndex] = attendance.userId;
}

function moveToCourt(
  board: Board,
  attendance: AttendanceRow,
  sourceGame: GameRow | undefined,
  target: CourtTarget,
  now: Date,
): void {
  const targetGame =
    findGameOnCourt(board, target.court) ?? addGame(board, { court: target.court });
  if (target.replacedUserId === null) {
    if (sourceGame) emptySlot(sourceGame, attendance);
    const side = target.side === 'A' ? targetGame.sideA : targetGame.sideB;
    if (side.length >= getPlayersPerSide(board))
      throw new ApiError('SIDE_FULL', `side=${target.side} of court=${target.court} is full`);
    side.push(attendance.userId);
  } else {
    swapPlayers(board, attendance, sourceGame, targetGame, target.replacedUserId, now);
  }
  attendance.state = 'playing';
  updateCourtStatus(board, targetGame, now);
}

export function movePlayer(
  board: Board,
  request: MoveRequest,
  write: { userId: string; role: Role; now: Date },
): void {
  const { userId, attendanceVersion, sourceGameVersion, target } = request.payload;
  const sourceGame = findActiveGameOfPlayer(board, userId);
  const isOwnOffCourtMove = userId === write.userId && target.type !== 'court' && !sourceGame;
  if (!isOwnOffCourtMove) assertRole(write.role, 'coleader');
  assertLive(board);

  const attendance = getAttendance(board, userId);
  if (target.type === 'court') {
    assertCourtExists(board, target.court);
    assertGameVersion(findGameOnCourt(board, target.court), request);
  }
  assertGameVersion(sourceGame, { gameId: sourceGame?.id ?? null, version: sourceGameVersion });
  if (attendance.version !== attendanceVersion)
    throw new StaleVersionError(null, attendance.version, attendanceVersion);
  // A player who left returns by their own move, or through joinSession, which checks membership.
  const isAbsent = !attendance.checkedIn || (attendance.state === 'left' && !isOwnOffCourtMove);
  if (isAbsent && target.type !== 'left') {
    throw new ApiError(
      'PLAYER_UNAVAILABLE',
      `userId=${userId} has checkedIn=${String(attendance.checkedIn)} state=${attendance.state}`,
    );
  }

  if (target.type === 'court') {
    moveToCourt(board, attendance, sourceGame, target, write.now);
  } else {
    if (sourceGame) emptySlot(sourceGame, attendance);
    setAttendanceState(board, attendance, target.type, write.now);
  }
  if (sourceGame) updateCourtStatus(board, sourceGame, write.now);
}
