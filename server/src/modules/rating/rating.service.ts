import { asc, eq, inArray, sql } from 'drizzle-orm';
import type { Clock } from '../../adapters/clock.js';
import { AdvisoryLock } from '../../db/advisoryLocks.js';
import type { Queryable } from '../../db/database.js';
import { gameRatings, games, playerGames, users, type GameRow } from '../../db/schema.js';
import type { BoardDiff } from '../board/board.diff.js';
import { getPlayerIds } from '../rotation/lineUp.js';
import { applyRatingDelta, computeRatingDeltaA, INITIAL_RATING } from './elo.js';

export async function saveUserRatings(
  database: Queryable,
  ratingsByUserId: Map<string, number>,
): Promise<void> {
  await database.execute(sql`
    update users set rating = changed.rating
    from unnest(${sql.param([...ratingsByUserId.keys()])}::uuid[], ${sql.param([...ratingsByUserId.values()])}::float8[])
      as changed(id, rating)
    where users.id = changed.id`);
}

/** Later than every game of these players, even if the clocks of two servers disagree. */
async function getFinishTime(database: Queryable, userIds: string[], clock: Clock): Promise<Date> {
  const lastGames = await database
    .select({
      finishedAt: sql`(select max(finished_at) from player_games where user_id = users.id)`.mapWith(
        playerGames.finishedAt,
      ),
    })
    .from(users)
    .where(inArray(users.id, userIds));
  return new Date(
    Math.max(+clock.now(), ...lastGames.map(({ finishedAt }) => Number(finishedAt) + 1)),
  );
}

/** Rates the games that `diff` finishes, and returns them with their definitive `finishedAt`. */
export async function rateFinishedGames(
  database: Queryable,
  diff: BoardDiff,
  clock: Clock,
): Promise<GameRow[]> {
  const finishedGames = diff.games
    .filter(({ previous, next }) => next.status === 'finished' && previous?.status !== 'finished')
    .map(({ next }) => next);
  if (finishedGames.length === 0) return [];

  const userIds = finishedGames.flatMap(getPlayerIds);
  await database.execute(sql`select pg_advisory_xact_lock_shared(${AdvisoryLock.ratings}, 0)`);
  const players = await database
    .select({ id: users.id, rating: users.rating })
    .from(users)
    .where(inArray(users.id, userIds))
    .orderBy(asc(users.id))
    .for('no key update');
  const ratingsByUserId = new Map(players.map(({ id, rating }) => [id, rating]));
  const finishedAt = await getFinishTime(database, userIds, clock);

  for (const game of finishedGames) {
    const gameId = game.id;
    const ratingsBefore = getPlayerIds(game).map(
      (userId) => ratingsByUserId.get(userId) ?? INITIAL_RATING,
    );
    const ratingDeltaA = computeRatingDeltaA(game, ratingsBefore);
    applyRatingDelta(ratingsByUserId, game, ratingsBefore, ratingDeltaA);
    await database.update(games).set({ finishedAt }).where(eq(games.id, gameId));
    await database.insert(gameRatings).values({ gameId, ratingsBefore, ratingDeltaA });
    await database
      .insert(playerGames)
      .values(getPlayerIds(game).map((userId) => ({ gameId, userId, finishedAt })));
  }
  await saveUserRatings(database, ratingsByUserId);
  return finishedGames.map((game) => ({ ...game, finishedAt }));
}
