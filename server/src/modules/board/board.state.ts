import type {
  AttendanceRow,
  GameRow,
  PairingConstraintRow,
  SessionRow,
  TeamRow,
} from '../../db/schema.js';
import { ApiError, requireFound, StaleVersionError } from '../../errors.js';
import type { Player } from '../player/player.schema.js';
import { getPlayerIds } from '../rotation/lineUp.js';

export type BoardSession = Omit<SessionRow, 'sequenceNumber'>;

/** One session's rows. Commands mutate a draft of it; the write path stores the difference. */
export interface Board {
  sequenceNumber: number;
  session: BoardSession;
  /** By user id. */
  players: Record<string, Player>;
  /** By user id. */
  attendances: Record<string, AttendanceRow>;
  /** By game id. */
  games: Record<string, GameRow>;
  teams: TeamRow[];
  pairingConstraints: PairingConstraintRow[];
}

export function assertOpen({ session }: Board): void {
  if (session.status === 'closed')
    throw new ApiError('SESSION_CLOSED', `sessionId=${session.id} is closed`);
}

/** The session is published or live. */
export function assertAnnounced(board: Board): void {
  assertOpen(board);
  if (board.session.status === 'draft')
    throw new ApiError('SESSION_NOT_PUBLISHED', 'status=draft, expected published or live');
}

export function assertLive(board: Board): void {
  assertOpen(board);
  if (board.session.status !== 'live')
    throw new ApiError('SESSION_NOT_LIVE', `status=${board.session.status}, expected live`);
}

export function getPlayersPerSide({ session }: Board): 1 | 2 {
  return session.gameType === 'doubles' ? 2 : 1;
}

export function getAttendance(board: Board, userId: string): AttendanceRow {
  return requireFound(board.attendances[userId], `an attendance of userId=${userId}`);
}

/** Returns the attendance of a player who has not left. */
export function getSeatedAttendance(board: Board, userId: string): AttendanceRow {
  const attendance = getAttendance(board, userId);
  if (attendance.state === 'left')
    throw new ApiError('PLAYER_UNAVAILABLE', `userId=${userId} has state=left`);
  return attendance;
}

export function listSeatedAttendances(board: Board): AttendanceRow[] {
  return Object.values(board.attendances).filter(({ state }) => state !== 'left');
}

export function countAttendees(board: Board): number {
  return listSeatedAttendances(board).length;
}

export function isWaiting(attendance: AttendanceRow | undefined): boolean {
  return attendance !== undefined && attendance.checkedIn && attendance.state === 'waiting';
}

export function listActiveGames(board: Board): GameRow[] {
  return Object.values(board.games).filter(
    ({ court, status }) => court !== null && (status === 'queued' || status === 'onCourt'),
  );
}

/** League games and prepared games that have no court yet, in playing order. */
export function listQueuedGames(board: Board): GameRow[] {
  return Object.values(board.games)
    .filter(({ court, status }) => court === null && status === 'queued')
    .sort((a, b) => (a.queuePosition ?? 0) - (b.queuePosition ?? 0));
}

/** Games on court and games that were finished, also those voided afterwards. */
export function listStartedGames(board: Board): GameRow[] {
  return Object.values(board.games).filter(
    ({ status, finishedAt }) => status === 'onCourt' || finishedAt !== null,
  );
}

export function findGameOnCourt(board: Board, court: number): GameRow | undefined {
  return listActiveGames(board).find((game) => game.court === court);
}

export function findActiveGameOfPlayer(board: Board, userId: string): GameRow | undefined {
  return listActiveGames(board).find((game) => getPlayerIds(game).includes(userId));
}

export function listFreeCourts(board: Board): number[] {
  const occupiedCourts = listActiveGames(board).map(({ court }) => court);
  return board.session.courts.filter((court) => !occupiedCourts.includes(court));
}

export function assertCourtExists({ session }: Board, court: number): void {
  if (!session.courts.includes(court))
    throw new ApiError('NOT_FOUND', `court=${court} is not in use`);
}

export function deleteGame(board: Board, gameId: string): void {
  Reflect.deleteProperty(board.games, gameId);
}

/** A missing game, such as that of a free court, has id null and version 0. */
export function assertGameVersion(
  game: GameRow | undefined,
  expected: { gameId: string | null; version: number },
): void {
  const gameId = game?.id ?? null;
  const version = game?.version ?? 0;
  if (gameId !== expected.gameId || version !== expected.version) {
    throw new StaleVersionError(gameId, version, expected.version);
  }
}

export function getGameAtVersion(
  board: Board,
  expected: { gameId: string; version: number },
): GameRow {
  const game = requireFound(board.games[expected.gameId], `gameId=${expected.gameId}`);
  assertGameVersion(game, expected);
  return game;
}
