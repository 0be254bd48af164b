import { and, desc, eq, getTableColumns, isNotNull } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { gameRatings, games } from '../../db/schema.js';
import { ApiError } from '../../errors.js';
import type { ScoreRequest } from '../board/board.requests.js';
import { assertLive, getGameAtVersion, listActiveGames, type Board } from '../board/board.state.js';
import { getPlayerIds } from '../rotation/lineUp.js';
import { writeBoardAsLeader, writeBoardAsMember, type MemberWrite } from '../board/board.write.js';
import { assertRole } from '../membership/membership.access.js';
import { listPlayers } from '../player/player.queries.js';
import type { LineUp } from '../rotation/rotation.types.js';
import { requireSessionRole } from '../session/session.access.js';
import { assertOnCourt, cancelGame, finishGame, setScore } from './game.rules.js';
import type { Score } from './game.schema.js';
import { assertCourtFree, assertFinished, recordGame, reopenGame } from './result.rules.js';
import { getWinningSide } from './scoring.js';

interface GameTarget {
  sessionId: string;
  gameId: string;
  version: number;
}

function getGameAsPlayerOrLeader(board: Board, target: GameTarget, { userId, role }: MemberWrite) {
  const game = board.games[target.gameId];
  if (game && !getPlayerIds(game).includes(userId)) assertRole(role, 'coleader');
  assertLive(board);
  return getGameAtVersion(board, target);
}

function getActiveGame(board: Board, target: GameTarget) {
  assertLive(board);
  const game = getGameAtVersion(board, target);
  if (!listActiveGames(board).includes(game))
    throw new ApiError('GAME_NOT_ON_COURT', `gameId=${game.id} is not active`);
  return game;
}

/** `score` finishes the game when the score wins it; `finish` finishes it at any score. */
export function applyScore(
  context: Context,
  userId: string,
  type: 'score' | 'finish',
  request: ScoreRequest,
) {
  return writeBoardAsMember(
    context,
    userId,
    request.sessionId,
    (board, write) => {
      const game = getGameAsPlayerOrLeader(board, request, write);
      assertOnCourt(game);
      setScore(game, request.payload);
      if (type === 'finish' || getWinningSide(game) !== null) finishGame(board, game, write.now);
    },
    { type, gameId: request.gameId },
  );
}

export function reopenFinishedGame(context: Context, userId: string, target: GameTarget) {
  return writeBoardAsMember(context, userId, target.sessionId, (board, write) => {
    reopenGame(board, getGameAsPlayerOrLeader(board, target, write), write.now);
  });
}

export function cancelActiveGame(context: Context, userId: string, target: GameTarget) {
  return writeBoardAsLeader(context, userId, target.sessionId, (board) => {
    cancelGame(board, getActiveGame(board, target));
  });
}

export function moveGameToCourt(
  context: Context,
  userId: string,
  target: GameTarget & { court: number },
) {
  return writeBoardAsLeader(context, userId, target.sessionId, (board) => {
    const game = getActiveGame(board, target);
    assertCourtFree(board, target.court);
    game.court = target.court;
  });
}

export function correctScore(context: Context, userId: string, target: GameTarget & Score) {
  return writeBoardAsLeader(context, userId, target.sessionId, (board) => {
    assertLive(board);
    const game = getGameAtVersion(board, target);
    assertFinished(game);
    setScore(game, target);
  });
}

/** The only write that a closed session accepts. `gamesPlayed` stays. */
export function voidFinishedGame(context: Context, userId: string, target: GameTarget) {
  return writeBoardAsLeader(context, userId, target.sessionId, (board) => {
    const game = getGameAtVersion(board, target);
    assertFinished(game);
    game.status = 'void';
  });
}

export function recordPlayedGame(
  context: Context,
  userId: string,
  sessionId: string,
  result: LineUp & Score,
) {
  return writeBoardAsLeader(context, userId, sessionId, (board, { now }) => {
    assertLive(board);
    recordGame(board, result, now);
  });
}

export async function listResults({ database }: Context, userId: string, sessionId: string) {
  await requireSessionRole(database, sessionId, userId, 'member');
  const results = await database
    .select({ ...getTableColumns(games), ratingDeltaA: gameRatings.ratingDeltaA })
    .from(games)
    .leftJoin(gameRatings, eq(gameRatings.gameId, games.id))
    .where(and(eq(games.sessionId, sessionId), isNotNull(games.finishedAt)))
    .orderBy(desc(games.finishedAt), desc(games.id));
  return { games: results, players: await listPlayers(database, results.flatMap(getPlayerIds)) };
}
