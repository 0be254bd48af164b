import { addMilliseconds, minutesToMilliseconds } from 'date-fns';
import type { AttendanceRow, GameRow } from '../../db/schema.js';
import { sortWaitingPlayers } from '../rotation/queueOrder.js';
import type { WaitingPlayer } from '../rotation/rotation.types.js';
import type { Queue } from './board.schema.js';
import {
  getPlayersPerSide,
  isWaiting,
  listActiveGames,
  listQueuedGames,
  listStartedGames,
  type Board,
} from './board.state.js';
import { getPlayerIds } from '../rotation/lineUp.js';

export const DEFAULT_GAME_MINUTES = 15;
// Games outside this range were typed in afterwards or left running, and say nothing about pace.
const MIN_TIMED_GAME_MS = minutesToMilliseconds(3);
const MAX_TIMED_GAME_MS = minutesToMilliseconds(60);

export function convertToWaitingPlayer(board: Board, attendance: AttendanceRow): WaitingPlayer {
  const { userId, gamesPlayed, gameCountOffset, waitingSince } = attendance;
  const player = board.players[userId];
  // Only a former member has no grade, and a former member has always left.
  return {
    id: userId,
    grade: player?.grade ?? 'C',
    gender: player?.gender ?? 'unspecified',
    gamesPlayed,
    gameCountOffset,
    waitingSince,
  };
}

export function listWaitingPlayers(board: Board): WaitingPlayer[] {
  const players = Object.values(board.attendances)
    .filter(isWaiting)
    .map((attendance) => convertToWaitingPlayer(board, attendance));
  return sortWaitingPlayers(players, board.session.selectionMode);
}

export function listUnavailableUserIds(board: Board, game: GameRow): string[] {
  return getPlayerIds(game).filter((userId) => !isWaiting(board.attendances[userId]));
}

export function findPlayableGame(board: Board): GameRow | undefined {
  return listQueuedGames(board).find((game) => listUnavailableUserIds(board, game).length === 0);
}

export function hasUnplayedFixtures(board: Board): boolean {
  return (
    board.session.isScheduleStale ||
    listQueuedGames(board).some(({ fixtureRound }) => fixtureRound !== null)
  );
}

function getMeanGameDurationMs(board: Board): number {
  const durations = listStartedGames(board)
    .map(({ startedAt, finishedAt }) => (startedAt && finishedAt ? +finishedAt - +startedAt : 0))
    .filter((duration) => duration >= MIN_TIMED_GAME_MS && duration <= MAX_TIMED_GAME_MS);
  if (durations.length === 0) return minutesToMilliseconds(DEFAULT_GAME_MINUTES);
  return durations.reduce((sum, duration) => sum + duration) / durations.length;
}

/** The players of each coming game: the queued games, then the rest of the queue in order. */
function listUpcomingLineUps(board: Board, waitingUserIds: string[]): string[][] {
  const lineUps = listQueuedGames(board).map(getPlayerIds);
  const reservedUserIds = new Set(lineUps.flat());
  const otherUserIds = waitingUserIds.filter((userId) => !reservedUserIds.has(userId));
  const playersPerGame = 2 * getPlayersPerSide(board);
  while (otherUserIds.length > 0) lineUps.push(otherUserIds.splice(0, playersPerGame));
  return lineUps;
}

/** Gives each coming game the court that frees first, at this session's mean game length. */
function estimateStartTimes(
  board: Board,
  waitingUserIds: string[],
  now: Date,
): Record<string, Date> {
  const durationMs = getMeanGameDurationMs(board);
  const activeGames = listActiveGames(board);
  const courtFreeTimes = board.session.courts.map((court) => {
    const startedAt = activeGames.find((game) => game.court === court)?.startedAt;
    return startedAt ? Math.max(+now, +addMilliseconds(startedAt, durationMs)) : +now;
  });

  const startTimes: Record<string, Date> = {};
  for (const userIds of listUpcomingLineUps(board, waitingUserIds)) {
    const startTime = Math.min(...courtFreeTimes);
    courtFreeTimes[courtFreeTimes.indexOf(startTime)] = startTime + durationMs;
    for (const userId of userIds) {
      if (isWaiting(board.attendances[userId])) startTimes[userId] ??= new Date(startTime);
    }
  }
  return startTimes;
}

function isRepeatExpected(board: Board, waitingUserIds: string[]): boolean {
  const { selectionMode, gameType } = board.session;
  const presentCount = Object.values(board.attendances).filter(
    (attendance) => isWaiting(attendance) || attendance.state === 'playing',
  ).length;
  if (selectionMode !== 'fewestGamesFirst' || gameType !== 'doubles' || presentCount <= 4)
    return false;
  if (listQueuedGames(board).length > 0) return false;
  const nextUserIds = waitingUserIds.slice(0, 4);
  return listStartedGames(board).some((game) =>
    getPlayerIds(game).every((userId) => nextUserIds.includes(userId)),
  );
}

export function computeQueue(board: Board, now: Date): Queue {
  const waitingUserIds = listWaitingPlayers(board).map(({ id }) => id);
  const nextQueuedGameId = findPlayableGame(board)?.id ?? null;
  return {
    waitingUserIds,
    estimatedStartTimes: estimateStartTimes(board, waitingUserIds, now),
    nextQueuedGameId,
    isWaitingForFixture: nextQueuedGameId === null && hasUnplayedFixtures(board),
    isRepeatExpected: isRepeatExpected(board, waitingUserIds),
  };
}
