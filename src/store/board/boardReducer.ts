import type { Player, Schemas } from '@/services/api/types';
import type { BoardEvent } from '@/services/socket';

export type Game = Schemas['Game'];
export type Attendance = Schemas['Attendance'];

/** A session's board as the server last confirmed it. Unchanged rows keep their identity. */
export interface Board extends Pick<
  Schemas['BoardSnapshot'],
  'sequenceNumber' | 'role' | 'groupName' | 'session' | 'teams' | 'queue'
> {
  players: Record<string, Player>;
  /** By user id. */
  attendances: Record<string, Attendance>;
  games: Record<string, Game>;
  /** Server time minus device time. */
  clockOffsetMs: number;
  /** The device time at which the board was last known to be current. */
  confirmedAt: number;
}

function mergeRows<Row>(
  rowsById: Record<string, Row>,
  getId: (row: Row) => string,
  changedRows: Row[] = [],
  deletedIds: string[] = [],
): Record<string, Row> {
  if (changedRows.length === 0 && deletedIds.length === 0) return rowsById;
  const mergedRows = { ...rowsById };
  for (const row of changedRows) mergedRows[getId(row)] = row;
  for (const id of deletedIds) delete mergedRows[id];
  return mergedRows;
}

const getId = ({ id }: { id: string }) => id;
const getUserId = ({ userId }: Attendance) => userId;

export function createBoard(
  { serverTime, ...snapshot }: Schemas['BoardSnapshot'],
  now: number,
): Board {
  return {
    ...snapshot,
    players: mergeRows({}, getId, snapshot.players),
    attendances: mergeRows({}, getUserId, snapshot.attendances),
    games: mergeRows({}, getId, snapshot.games),
    clockOffsetMs: Date.parse(serverTime) - now,
    confirmedAt: now,
  };
}

/** Ignores an event that the board already includes. The caller checks for a gap. */
export function applyBoardEvent(board: Board, event: BoardEvent, now: number): Board {
  if (event.sequenceNumber <= board.sequenceNumber) return board;
  const { payload, gameId, version } = event;
  const scoredGame = payload.score && gameId !== null ? board.games[gameId] : undefined;
  const changedGames = scoredGame ? [{ ...scoredGame, ...payload.score, version }] : payload.games;
  return {
    ...board,
    sequenceNumber: event.sequenceNumber,
    confirmedAt: now,
    session: payload.session ?? board.session,
    teams: payload.teams ?? board.teams,
    queue: payload.queue ?? board.queue,
    players: mergeRows(board.players, getId, payload.players, payload.deletedUserIds),
    attendances: mergeRows(
      board.attendances,
      getUserId,
      payload.attendances,
      payload.deletedUserIds,
    ),
    games: mergeRows(board.games, getId, changedGames, payload.deletedGameIds),
  };
}
