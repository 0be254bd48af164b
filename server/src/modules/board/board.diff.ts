import type { AttendanceRow, GameRow } from '../../db/schema.js';
import type { Player } from '../player/player.schema.js';
import type { Board } from './board.state.js';

export interface BoardDiff {
  isSessionChanged: boolean;
  areTeamsChanged: boolean;
  areConstraintsChanged: boolean;
  players: Player[];
  attendances: AttendanceRow[];
  games: { previous: GameRow | undefined; next: GameRow }[];
  deletedUserIds: string[];
  deletedGameIds: string[];
}

function listChangedRows<Row>(previous: Record<string, Row>, next: Record<string, Row>): Row[] {
  if (previous === next) return [];
  return Object.keys(next)
    .filter((id) => next[id] !== previous[id])
    .flatMap((id) => next[id] ?? []);
}

function listDeletedIds(
  previous: Record<string, unknown>,
  next: Record<string, unknown>,
): string[] {
  return previous === next ? [] : Object.keys(previous).filter((id) => !(id in next));
}

/** Immer shares unchanged objects between versions, so a new reference means a change. */
export function diffBoards(previous: Board, next: Board): BoardDiff {
  return {
    isSessionChanged: previous.session !== next.session,
    areTeamsChanged: previous.teams !== next.teams,
    areConstraintsChanged: previous.pairingConstraints !== next.pairingConstraints,
    players: listChangedRows(previous.players, next.players),
    attendances: listChangedRows(previous.attendances, next.attendances),
    games: listChangedRows(previous.games, next.games).map((game) => ({
      previous: previous.games[game.id],
      next: game,
    })),
    deletedUserIds: listDeletedIds(previous.attendances, next.attendances),
    deletedGameIds: listDeletedIds(previous.games, next.games),
  };
}

const SCORE_COLUMNS = new Set<string>(['scoreA', 'scoreB', 'servingSide', 'version']);

/** Returns the game whose running score is the only change. Most writes are of this kind. */
export function findScoreOnlyGame(diff: BoardDiff): GameRow | undefined {
  const [change] = diff.games;
  if (!change || diff.games.length > 1) return undefined;
  const { previous, next } = change;
  const isOtherRowChanged =
    diff.isSessionChanged ||
    diff.areTeamsChanged ||
    diff.areConstraintsChanged ||
    [diff.players, diff.attendances, diff.deletedUserIds, diff.deletedGameIds].some(
      (rows) => rows.length > 0,
    );
  if (isOtherRowChanged || previous?.status !== 'onCourt') return undefined;
  const columns = Object.keys(next) as (keyof GameRow)[];
  return columns.every((column) => SCORE_COLUMNS.has(column) || next[column] === previous[column])
    ? next
    : undefined;
}
