import type { GameRow } from '../../db/schema.js';
import { ApiError } from '../../errors.js';
import {
  getAttendance,
  getPlayersPerSide,
  isWaiting,
  listQueuedGames,
  listStartedGames,
  type Board,
} from '../board/board.state.js';
import { getPlayerIds } from '../rotation/lineUp.js';
import { convertToWaitingPlayer } from '../board/queue.js';
import { findUnmetConstraints } from '../rotation/pairingConstraints.js';
import type { GenderMode, LineUp, WaitingPlayer } from '../rotation/rotation.types.js';
import { selectNextGame } from '../rotation/selectNextGame.js';
import type { SelectionReport } from './planning.schema.js';

export function excludeReservedPlayers(board: Board, players: WaitingPlayer[]): WaitingPlayer[] {
  const reservedUserIds = new Set(listQueuedGames(board).flatMap(getPlayerIds));
  return players.filter(({ id }) => !reservedUserIds.has(id));
}

/** Selects from the first of `candidatePools` that can fill the game. */
export function selectLineUp(
  board: Board,
  {
    candidatePools,
    partialGame,
    genderMode = 'any',
    now,
  }: {
    candidatePools: WaitingPlayer[][];
    partialGame?: GameRow;
    genderMode?: GenderMode;
    now: Date;
  },
): { lineUp: LineUp; unmetConstraints: SelectionReport['unmetConstraints'] } {
  const isPresent = (userId: string) =>
    isWaiting(board.attendances[userId]) || board.attendances[userId]?.state === 'playing';
  const convertSide = (userIds: string[] = []) =>
    userIds.map((userId) => convertToWaitingPlayer(board, getAttendance(board, userId)));
  // Copied, because the result outlives the draft that `board` is.
  const constraints = board.pairingConstraints.map(({ id, type, userIds }) => ({
    id,
    type,
    userIds: [userIds[0], userIds[1]] satisfies typeof userIds,
  }));
  const playersPerSide = getPlayersPerSide(board);
  const placedPlayers = {
    sideA: convertSide(partialGame?.sideA),
    sideB: convertSide(partialGame?.sideB),
  };
  const previousGames = [...listStartedGames(board), ...listQueuedGames(board)].map(
    ({ sideA, sideB, startedAt }) => ({
      sideA: [...sideA],
      sideB: [...sideB],
      startedAt: startedAt ?? now,
    }),
  );

  for (const waitingPlayers of candidatePools) {
    const lineUp = selectNextGame({
      selectionMode: board.session.selectionMode,
      playersPerSide,
      currentTime: now,
      waitingPlayers,
      previousGames,
      placedPlayers,
      genderMode,
      pairingConstraints: constraints.filter(({ userIds }) => userIds.every(isPresent)),
    });
    if (!lineUp) continue;
    const selectableUserIds = [...getPlayerIds(lineUp), ...waitingPlayers.map(({ id }) => id)];
    const unmetConstraints = findUnmetConstraints(lineUp, constraints).map((constraint) => ({
      ...constraint,
      reason: constraint.userIds.every((userId) => selectableUserIds.includes(userId))
        ? ('noAlternative' as const)
        : ('partnerUnavailable' as const),
    }));
    return { lineUp, unmetConstraints };
  }

  const candidateCount = Math.max(...candidatePools.map((pool) => pool.length));
  const openSlotCount =
    2 * playersPerSide - placedPlayers.sideA.length - placedPlayers.sideB.length;
  if (candidateCount < openSlotCount) {
    throw new ApiError(
      'NOT_ENOUGH_PLAYERS',
      `candidateCount=${candidateCount} is below openSlotCount=${openSlotCount}`,
    );
  }
  throw new ApiError(
    'GENDER_MODE_UNMET',
    `no line-up of candidateCount=${candidateCount} satisfies genderMode=${genderMode}`,
  );
}
