import type { Context } from '../../context.js';
import { assertBelowLimit } from '../../limits.js';
import {
  assertAnnounced,
  deleteGame,
  getSeatedAttendance,
  listQueuedGames,
  type Board,
} from '../board/board.state.js';
import { getPlayerIds } from '../rotation/lineUp.js';
import { writeBoardAsLeader } from '../board/board.write.js';
import { convertToWaitingPlayer, listWaitingPlayers } from '../board/queue.js';
import { addGame, assertValidLineUp } from '../game/game.rules.js';
import type { GenderMode } from '../rotation/rotation.types.js';
import { getQueuedGame } from './assign.rules.js';
import type { QueuedGameRequest, SelectionReport } from './planning.schema.js';
import { excludeReservedPlayers, selectLineUp } from './selection.js';

interface GameTarget {
  sessionId: string;
  gameId: string;
}

/** Prefers waiting players who have no queued game, then adds those who are still on court. */
function selectAhead(board: Board, genderMode: GenderMode | undefined, now: Date) {
  const waitingPlayers = listWaitingPlayers(board);
  const returningPlayers = Object.values(board.attendances)
    .filter(({ state }) => state === 'playing')
    .map((attendance) => ({
      ...convertToWaitingPlayer(board, attendance),
      gamesPlayed: attendance.gamesPlayed + 1,
      waitingSince: now,
    }));
  const candidatePools = [waitingPlayers, [...waitingPlayers, ...returningPlayers]].map((players) =>
    excludeReservedPlayers(board, players),
  );
  return selectLineUp(board, { candidatePools, genderMode, now });
}

export async function prepareGame(
  context: Context,
  userId: string,
  sessionId: string,
  request: QueuedGameRequest,
): Promise<SelectionReport> {
  const { result } = await writeBoardAsLeader(context, userId, sessionId, (board, { now }) => {
    assertAnnounced(board);
    const queuedGames = listQueuedGames(board);
    assertBelowLimit(
      'QUEUED_GAME_LIMIT_REACHED',
      queuedGames.filter(({ fixtureRound }) => fixtureRound === null).length,
    );
    const { lineUp, unmetConstraints } =
      request.mode === 'auto'
        ? selectAhead(board, request.genderMode, now)
        : { lineUp: request, unmetConstraints: [] };
    assertValidLineUp(board, lineUp);
    for (const playerId of getPlayerIds(lineUp)) getSeatedAttendance(board, playerId);
    addGame(board, {
      sideA: lineUp.sideA,
      sideB: lineUp.sideB,
      queuePosition: (queuedGames.at(-1)?.queuePosition ?? 0) + 1,
    });
    return { skippedGames: [], unmetConstraints };
  });
  return result;
}

export function deleteQueuedGame(
  context: Context,
  userId: string,
  { sessionId, gameId }: GameTarget,
) {
  return writeBoardAsLeader(context, userId, sessionId, (board) => {
    assertAnnounced(board);
    deleteGame(board, getQueuedGame(board, gameId).id);
  });
}

export function reorderQueuedGame(
  context: Context,
  userId: string,
  { sessionId, gameId }: GameTarget,
  index: number,
) {
  return writeBoardAsLeader(context, userId, sessionId, (board) => {
    assertAnnounced(board);
    const game = getQueuedGame(board, gameId);
    const otherGames = listQueuedGames(board).filter(({ id }) => id !== gameId);
    // A position between its new neighbours, so that only this row changes.
    const previousPosition = otherGames.slice(0, index).at(-1)?.queuePosition;
    const nextPosition = otherGames[index]?.queuePosition ?? (previousPosition ?? 0) + 2;
    game.queuePosition = ((previousPosition ?? nextPosition - 2) + nextPosition) / 2;
  });
}
