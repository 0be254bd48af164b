import { randomUUID } from 'node:crypto';
import type { GameRow, Side } from '../../db/schema.js';
import { ApiError } from '../../errors.js';
import { assertBelowLimit } from '../../limits.js';
import { deleteGame, getAttendance, getPlayersPerSide, type Board } from '../board/board.state.js';
import { getPlayerIds } from '../rotation/lineUp.js';
import type { LineUp } from '../rotation/rotation.types.js';
import type { Score } from './game.schema.js';
import { isReachableScore } from './scoring.js';

export function createGameRow({ session }: Board, fields: Partial<GameRow>): GameRow {
  return {
    id: randomUUID(),
    sessionId: session.id,
    court: null,
    sideA: [],
    sideB: [],
    teamA: null,
    teamB: null,
    scoreA: 0,
    scoreB: 0,
    servingSide: null,
    targetPoints: session.targetPoints,
    maxPoints: session.maxPoints,
    status: 'queued',
    startedAt: null,
    finishedAt: null,
    fixtureRound: null,
    queuePosition: null,
    notifiedUserIds: [],
    version: 0,
    ...fields,
  };
}

export function addGame(board: Board, fields: Partial<GameRow>): GameRow {
  assertBelowLimit('GAME_LIMIT_REACHED', Object.keys(board.games).length);
  const game = createGameRow(board, fields);
  board.games[game.id] = game;
  return game;
}

export function hasPoints({ scoreA, scoreB }: Score): boolean {
  return scoreA + scoreB > 0;
}

export function assertValidLineUp(board: Board, lineUp: LineUp): void {
  const playersPerSide = getPlayersPerSide(board);
  const distinctCount = new Set(getPlayerIds(lineUp)).size;
  if (
    lineUp.sideA.length !== playersPerSide ||
    lineUp.sideB.length !== playersPerSide ||
    distinctCount !== 2 * playersPerSide
  ) {
    throw new ApiError(
      'LINE_UP_INVALID',
      `expected playersPerSide=${playersPerSide} and no repeated player`,
    );
  }
}

export function assertOnCourt(game: GameRow): void {
  if (game.status !== 'onCourt')
    throw new ApiError('GAME_NOT_ON_COURT', `gameId=${game.id} has status=${game.status}`);
}

/** After a change of line-up: a full court starts, a partial one waits, an empty one is freed. */
export function updateCourtStatus(board: Board, game: GameRow, now: Date): void {
  const userIds = getPlayerIds(game);
  if (userIds.length === 0) {
    deleteGame(board, game.id);
  } else if (userIds.length < 2 * getPlayersPerSide(board)) {
    game.status = 'queued';
    game.startedAt = null;
  } else {
    if (game.status === 'queued') {
      game.status = 'onCourt';
      game.startedAt = now;
      game.targetPoints = board.session.targetPoints;
      game.maxPoints = board.session.maxPoints;
    }
    game.notifiedUserIds = [...new Set([...game.notifiedUserIds, ...userIds])];
  }
}

function getRallyWinner(previous: Score, next: Score): Side | null {
  if (next.scoreA === previous.scoreA + 1 && next.scoreB === previous.scoreB) return 'A';
  if (next.scoreB === previous.scoreB + 1 && next.scoreA === previous.scoreA) return 'B';
  return null;
}

export function setScore(game: GameRow, { scoreA, scoreB }: Score): void {
  const { targetPoints, maxPoints } = game;
  if (!isReachableScore({ scoreA, scoreB, targetPoints, maxPoints })) {
    throw new ApiError(
      'SCORE_UNREACHABLE',
      `scoreA=${scoreA} scoreB=${scoreB} cannot occur with targetPoints=${targetPoints} maxPoints=${maxPoints ?? 'null'}`,
    );
  }
  if (scoreA === game.scoreA && scoreB === game.scoreB) return;
  game.servingSide = getRallyWinner(game, { scoreA, scoreB });
  game.scoreA = scoreA;
  game.scoreB = scoreB;
}

export function finishGame(board: Board, game: GameRow, now: Date): void {
  game.status = 'finished';
  game.finishedAt = now;
  for (const userId of getPlayerIds(game)) {
    const attendance = getAttendance(board, userId);
    attendance.state = 'waiting';
    attendance.waitingSince = now;
    attendance.gamesPlayed += 1;
  }
}

/** Frees the court and restores the queue. A league game returns to the fixture list. */
export function cancelGame(board: Board, game: GameRow): void {
  for (const userId of getPlayerIds(game)) getAttendance(board, userId).state = 'waiting';
  if (game.status === 'queued') {
    deleteGame(board, game.id);
    return;
  }
  game.status = 'void';
  if (game.fixtureRound === null) return;
  // A new id, so that points queued offline for the cancelled game do not reach the replay.
  const { teamA, teamB, fixtureRound, queuePosition } = game;
  const replay = createGameRow(board, {
    sideA: [...game.sideA],
    sideB: [...game.sideB],
    teamA,
    teamB,
    fixtureRound,
    queuePosition,
  });
  board.games[replay.id] = replay;
}
