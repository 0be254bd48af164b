import type { Schemas } from '@/services/api/types';
import { isLeaderRole } from '@/utils/roles';
import { createTagLabels } from '@/utils/tagLabels';
import { compareText } from '@/utils/text';

import type { Board, Game } from './boardReducer';

/** Computes once per `source` object, so that selectors are cheap and return stable values. */
function memoizeByIdentity<Source extends object, Result>(compute: (source: Source) => Result) {
  const results = new WeakMap<Source, Result>();
  return (source: Source): Result => {
    const result = results.get(source) ?? compute(source);
    results.set(source, result);
    return result;
  };
}

const computeLabels = memoizeByIdentity((players: Board['players']) =>
  createTagLabels(Object.values(players)),
);

const computeActiveGames = memoizeByIdentity((games: Board['games']) =>
  Object.values(games).filter(
    ({ court, status }) => court !== null && (status === 'queued' || status === 'onCourt'),
  ),
);

const computeQueuedGames = memoizeByIdentity((games: Board['games']) =>
  Object.values(games)
    .filter(({ court, status }) => court === null && status === 'queued')
    .sort((a, b) => (a.queuePosition ?? 0) - (b.queuePosition ?? 0)),
);

export function getTagLabel(board: Board, userId: string): string {
  return computeLabels(board.players)[userId] ?? '';
}

export function getPlayerIds({ sideA, sideB }: Pick<Game, 'sideA' | 'sideB'>): string[] {
  return [...sideA, ...sideB];
}

export function getPlayersPerSide(board: Board): 1 | 2 {
  return board.session.gameType === 'doubles' ? 2 : 1;
}

export function isLeader(board: Board): boolean {
  return isLeaderRole(board.role);
}

export function listActiveGames(board: Board): Game[] {
  return computeActiveGames(board.games);
}

/** League games and prepared games that have no court yet, in playing order. */
export function listQueuedGames(board: Board): Game[] {
  return computeQueuedGames(board.games);
}

export function findGameOnCourt(board: Board, court: number): Game | undefined {
  return listActiveGames(board).find((game) => game.court === court);
}

export function findActiveGameOfPlayer(board: Board, userId: string | undefined): Game | undefined {
  return listActiveGames(board).find(
    (game) => userId !== undefined && getPlayerIds(game).includes(userId),
  );
}

export function listFreeCourts(board: Board): number[] {
  return board.session.courts.filter((court) => !findGameOnCourt(board, court));
}

/** Longest rest first. */
export function listRestingUserIds(board: Board): string[] {
  return Object.values(board.attendances)
    .filter(({ state }) => state === 'resting')
    .sort((a, b) => compareText(a.waitingSince, b.waitingSince) || compareText(a.userId, b.userId))
    .map(({ userId }) => userId);
}

export function countCheckedIn(board: Board): number {
  return Object.values(board.attendances).filter(
    ({ checkedIn, state }) => checkedIn && state !== 'left',
  ).length;
}

export function canScoreGame(board: Board, game: Game, userId: string | undefined): boolean {
  const isPlayer = userId !== undefined && getPlayerIds(game).includes(userId);
  return board.session.status === 'live' && (isPlayer || isLeader(board));
}

/** The players of a queued game who are on a court, resting or not checked in. */
export function listUnavailableUserIds(board: Board, game: Game): string[] {
  return getPlayerIds(game).filter((userId) => !board.queue.waitingUserIds.includes(userId));
}

/** Null for a viewer. */
export function getPlayerStatus(board: Board, userId: string): Schemas['PlayerStatus'] | null {
  const attendance = board.attendances[userId];
  if (!attendance) return null;
  const queueIndex = board.queue.waitingUserIds.indexOf(userId);
  return {
    checkedIn: attendance.checkedIn,
    state: attendance.state,
    court: findActiveGameOfPlayer(board, userId)?.court ?? null,
    queuePosition: queueIndex === -1 ? null : queueIndex + 1,
    estimatedStartAt: board.queue.estimatedStartTimes[userId] ?? null,
  };
}
