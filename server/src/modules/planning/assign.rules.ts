import type { GameRow } from '../../db/schema.js';
import { ApiError, requireFound } from '../../errors.js';
import type { AssignRequest } from '../board/board.requests.js';
import {
  assertCourtExists,
  assertGameVersion,
  assertLive,
  findGameOnCourt,
  getSeatedAttendance,
  listQueuedGames,
  type Board,
} from '../board/board.state.js';
import { getPlayerIds } from '../rotation/lineUp.js';
import {
  findPlayableGame,
  hasUnplayedFixtures,
  listUnavailableUserIds,
  listWaitingPlayers,
} from '../board/queue.js';
import { addGame, assertValidLineUp, updateCourtStatus } from '../game/game.rules.js';
import { assertCourtFree } from '../game/result.rules.js';
import type { GenderMode, LineUp } from '../rotation/rotation.types.js';
import type { SelectionReport } from './planning.schema.js';
import { excludeReservedPlayers, selectLineUp } from './selection.js';

const MAX_REPORTED_SKIPPED_GAMES = 5;

export function getQueuedGame(board: Board, gameId: string): GameRow {
  const game = requireFound(board.games[gameId], `gameId=${gameId}`);
  if (game.status !== 'queued' || game.court !== null) {
    throw new ApiError('GAME_NOT_QUEUED', `gameId=${gameId} has already been given a court`);
  }
  return game;
}

/** Players who are on `game`'s court already stay; the others must be checked in and off court. */
function startGame(board: Board, game: GameRow, court: number, lineUp: LineUp, now: Date): void {
  const placedUserIds = game.court === court ? getPlayerIds(game) : [];
  for (const userId of getPlayerIds(lineUp).filter((id) => !placedUserIds.includes(id))) {
    const attendance = getSeatedAttendance(board, userId);
    if (attendance.state === 'playing')
      throw new ApiError('PLAYER_ON_COURT', `userId=${userId} has an active game`);
    if (!attendance.checkedIn)
      throw new ApiError('PLAYER_UNAVAILABLE', `userId=${userId} is not checked in`);
    attendance.state = 'playing';
  }
  game.court = court;
  game.sideA = [...lineUp.sideA];
  game.sideB = [...lineUp.sideB];
  updateCourtStatus(board, game, now);
}

function listSkippedGames(
  board: Board,
  playableGame: GameRow | undefined,
): SelectionReport['skippedGames'] {
  const queuedGames = listQueuedGames(board);
  const skippedCount = playableGame ? queuedGames.indexOf(playableGame) : queuedGames.length;
  return queuedGames
    .slice(0, Math.min(skippedCount, MAX_REPORTED_SKIPPED_GAMES))
    .map((game) => ({ gameId: game.id, unavailableUserIds: listUnavailableUserIds(board, game) }));
}

/** A free court takes the first playable queued game; otherwise players come from the queue. */
export function autoFillCourt(
  board: Board,
  court: number,
  genderMode: GenderMode,
  now: Date,
): SelectionReport {
  const partialGame = findGameOnCourt(board, court);
  if (partialGame?.status === 'onCourt')
    throw new ApiError('COURT_IN_USE', `court=${court} is full`);

  let skippedGames: SelectionReport['skippedGames'] = [];
  if (!partialGame && genderMode === 'any') {
    const playableGame = findPlayableGame(board);
    skippedGames = listSkippedGames(board, playableGame);
    if (playableGame) {
      startGame(board, playableGame, court, playableGame, now);
      return { skippedGames, unmetConstraints: [] };
    }
    if (hasUnplayedFixtures(board)) {
      throw new ApiError(
        'NO_PLAYABLE_GAME',
        'every unplayed league game has a player who is not waiting',
      );
    }
  }

  const waitingPlayers = listWaitingPlayers(board);
  const candidatePools = [excludeReservedPlayers(board, waitingPlayers), waitingPlayers];
  const { lineUp, unmetConstraints } = selectLineUp(board, {
    candidatePools,
    partialGame,
    genderMode,
    now,
  });
  startGame(board, partialGame ?? addGame(board, {}), court, lineUp, now);
  return { skippedGames, unmetConstraints };
}

export function assignCourt(board: Board, request: AssignRequest, now: Date): SelectionReport {
  const { payload } = request;
  assertLive(board);
  assertCourtExists(board, payload.court);
  assertGameVersion(findGameOnCourt(board, payload.court), request);
  if (payload.mode === 'auto')
    return autoFillCourt(board, payload.court, payload.genderMode ?? 'any', now);

  assertCourtFree(board, payload.court);
  if (payload.mode === 'lineUp') {
    assertValidLineUp(board, payload);
    startGame(board, addGame(board, {}), payload.court, payload, now);
  } else {
    const game = getQueuedGame(board, payload.queuedGameId);
    startGame(board, game, payload.court, game, now);
  }
  return { skippedGames: [], unmetConstraints: [] };
}
