import { asc, eq } from 'drizzle-orm';
import { expect } from 'vitest';
import type { Database } from '../../src/db/database.js';
import { gameRatings, games, users } from '../../src/db/schema.js';

/** Compares every stored rating and rating change with a replay that shares no code with them. */
export async function expectRatingsToEqualReplay(database: Database): Promise<void> {
  const ratings = new Map<string, number>();
  const getRating = (userId: string) => ratings.get(userId) ?? 1500;
  const getMean = (side: string[]) =>
    side.reduce((sum, id) => sum + getRating(id), 0) / side.length;

  const rows = await database
    .select({ game: games, storedDelta: gameRatings.ratingDeltaA })
    .from(games)
    .leftJoin(gameRatings, eq(gameRatings.gameId, games.id))
    .where(eq(games.status, 'finished'))
    .orderBy(asc(games.finishedAt), asc(games.id));
  for (const { game, storedDelta } of rows) {
    const expectedScore = 1 / (1 + 10 ** ((getMean(game.sideB) - getMean(game.sideA)) / 400));
    const delta =
      game.scoreA === game.scoreB ? 0 : 24 * (Number(game.scoreA > game.scoreB) - expectedScore);
    expect(storedDelta).toBeCloseTo(delta, 8);
    for (const id of game.sideA) ratings.set(id, getRating(id) + delta);
    for (const id of game.sideB) ratings.set(id, getRating(id) - delta);
  }
  expect(await database.$count(gameRatings)).toBe(rows.length);
  for (const { id, rating } of await database.select().from(users)) {
    expect(rating).toBeCloseTo(getRating(id), 8);
  }
}
