import { and, eq, gt, inArray, sql } from 'drizzle-orm';
import { AdvisoryLock } from '../../db/advisoryLocks.js';
import { getOnlyRow, type Queryable } from '../../db/database.js';
import { gameRatings, games, playerGames, type GameRow } from '../../db/schema.js';
import type { BoardDiff } from '../board/board.diff.js';
import { getPlayerIds } from '../rotation/lineUp.js';
import { applyRatingDelta, computeRatingDeltaA, INITIAL_RATING } from './elo.js';
import { saveUserRatings } from './rating.service.js';

type GameRating = typeof gameRatings.$inferSelect;

function selectLaterGames(database: Queryable, userIds: string[], finishedAt: Date) {
  const gameIds = database
    .select({ id: playerGames.gameId })
    .from(playerGames)
    .where(
      and(
        sql`${playerGames.userId} = any(${sql.param(userIds)}::uuid[])`,
        gt(playerGames.finishedAt, finishedAt),
      ),
    );
  return database
    .select({
      id: games.id,
      sideA: games.sideA,
      sideB: games.sideB,
      scoreA: games.scoreA,
      scoreB: games.scoreB,
      finishedAt: games.finishedAt,
      ratingsBefore: gameRatings.ratingsBefore,
    })
    .from(games)
    .innerJoin(gameRatings, eq(gameRatings.gameId, games.id))
    .where(inArray(games.id, gameIds));
}

/** Later games that are linked to `userIds` through any chain of shared players, oldest first. */
async function listLinkedGames(database: Queryable, userIds: string[], finishedAt: Date) {
  const gamesById = new Map<string, Awaited<ReturnType<typeof selectLaterGames>>[number]>();
  const visitedUserIds = new Set(userIds);
  let unvisitedUserIds = userIds;
  while (unvisitedUserIds.length > 0) {
    const laterGames = await selectLaterGames(database, unvisitedUserIds, finishedAt);
    for (const game of laterGames) gamesById.set(game.id, game);
    unvisitedUserIds = [...new Set(laterGames.flatMap(getPlayerIds))].filter(
      (userId) => !visitedUserIds.has(userId),
    );
    for (const userId of unvisitedUserIds) visitedUserIds.add(userId);
  }
  // Games with equal finishedAt share no player, so their order does not matter.
  return [...gamesById.values()].sort((a, b) => Number(a.finishedAt) - Number(b.finishedAt));
}

async function saveGameRatings(database: Queryable, rows: GameRating[]): Promise<void> {
  await database.execute(sql`
    update game_ratings
    set ratings_before = changed.ratings_before::float8[], rating_delta_a = changed.rating_delta_a
    from unnest(
      ${sql.param(rows.map(({ gameId }) => gameId))}::uuid[],
      ${sql.param(rows.map(({ ratingsBefore }) => `{${ratingsBefore.join()}}`))}::text[],
      ${sql.param(rows.map(({ ratingDeltaA }) => ratingDeltaA))}::float8[]
    ) as changed(game_id, ratings_before, rating_delta_a)
    where game_ratings.game_id = changed.game_id`);
}

/** Recomputes `game`, then each later game that has a player whose rating has changed. */
async function replayFromGame(database: Queryable, game: GameRow, finishedAt: Date): Promise<void> {
  await database.execute(sql`select pg_advisory_xact_lock(${AdvisoryLock.ratings}, 0)`);
  const isOwnRating = eq(gameRatings.gameId, game.id);
  const { ratingsBefore } = getOnlyRow(
    await database.select().from(gameRatings).where(isOwnRating),
  );
  const isRated = game.status === 'finished';
  const ratingDeltaA = isRated ? computeRatingDeltaA(game, ratingsBefore) : 0;
  if (isRated) await database.update(gameRatings).set({ ratingDeltaA }).where(isOwnRating);
  else await database.delete(gameRatings).where(isOwnRating);

  const changedRatings = new Map<string, number>();
  applyRatingDelta(changedRatings, game, ratingsBefore, ratingDeltaA);
  const changedRows: GameRating[] = [];
  for (const laterGame of await listLinkedGames(database, getPlayerIds(game), finishedAt)) {
    const userIds = getPlayerIds(laterGame);
    if (!userIds.some((userId) => changedRatings.has(userId))) continue;
    const ratings = userIds.map(
      (userId, index) =>
        changedRatings.get(userId) ?? laterGame.ratingsBefore[index] ?? INITIAL_RATING,
    );
    const delta = computeRatingDeltaA(laterGame, ratings);
    applyRatingDelta(changedRatings, laterGame, ratings, delta);
    changedRows.push({ gameId: laterGame.id, ratingsBefore: ratings, ratingDeltaA: delta });
  }
  await saveGameRatings(database, changedRows);
  await saveUserRatings(database, changedRatings);
}

/** Replays ratings for each finished game that `diff` voids, reopens or gives another winner. */
export async function replayChangedResults(database: Queryable, diff: BoardDiff): Promise<void> {
  for (const { previous, next } of diff.games) {
    if (previous?.status !== 'finished' || previous.finishedAt === null) continue;
    const isOutcomeChanged =
      Math.sign(previous.scoreA - previous.scoreB) !== Math.sign(next.scoreA - next.scoreB);
    if (next.status !== 'finished' || isOutcomeChanged)
      await replayFromGame(database, next, previous.finishedAt);
  }
}
