import { eq, sql } from 'drizzle-orm';
import { AdvisoryLock } from '../../db/advisoryLocks.js';
import { getOnlyRow, type Queryable } from '../../db/database.js';
import { gameRatings, type GameRow } from '../../db/schema.js';
import type { BoardDiff } from '../board/board.diff.js';
import { getPlayerIds } from '../rotation/lineUp.js';
import { applyRatingDelta, computeRatingDeltaA, INITIAL_RATING, type RatedGame } from './elo.js';
import { saveUserRatings } from './rating.service.js';

type GameRating = typeof gameRatings.$inferSelect;
type LaterGame = Pick<GameRow, keyof RatedGame> & Omit<GameRating, 'ratingDeltaA'>;

/** Small enough that one batch does not delay the live boards of this process. */
const REPLAY_BATCH_SIZE = 500;

function matchLaterGames(userIds: string[], finishedAt: Date) {
  return sql`games.id in (
    select game_id from player_games
    where user_id = any(${sql.param(userIds)}::uuid[]) and finished_at > ${finishedAt})`;
}

/** `userIds`, and all users whom a chain of later games links to them. */
async function listLinkedUserIds(database: Queryable, userIds: string[], finishedAt: Date) {
  const linkedUserIds = new Set(userIds);
  let unvisitedUserIds = userIds;
  while (unvisitedUserIds.length > 0) {
    const { rows } = await database.execute<{ id: string }>(sql`
      select distinct unnest(side_a || side_b) as id
      from games where ${matchLaterGames(unvisitedUserIds, finishedAt)}`);
    unvisitedUserIds = rows.map(({ id }) => id).filter((id) => !linkedUserIds.has(id));
    for (const userId of unvisitedUserIds) linkedUserIds.add(userId);
  }
  return [...linkedUserIds];
}

/** Yields the later games of `userIds` in batches, oldest first. */
async function* readLaterGames(database: Queryable, userIds: string[], finishedAt: Date) {
  // Games with equal finished_at share no player, so their order does not matter.
  // The driver parses JSON several times faster than PostgreSQL's array syntax.
  await database.execute(sql`
    declare later_games no scroll cursor for
    select game_id as "gameId", to_json(ratings_before) as "ratingsBefore",
      to_json(side_a) as "sideA", to_json(side_b) as "sideB",
      score_a as "scoreA", score_b as "scoreB"
    from games join game_ratings on game_ratings.game_id = games.id
    where ${matchLaterGames(userIds, finishedAt)}
    order by finished_at`);
  for (;;) {
    const { rows } = await database.execute<LaterGame>(
      `fetch ${REPLAY_BATCH_SIZE} from later_games`,
    );
    if (rows.length === 0) break;
    yield rows;
  }
  await database.execute('close later_games');
}

/** Recomputes each of `laterGames` that has a player in `changedRatings`, and updates that map. */
function recomputeGames(
  laterGames: LaterGame[],
  changedRatings: Map<string, number>,
): GameRating[] {
  return laterGames.flatMap((game) => {
    const userIds = getPlayerIds(game);
    if (!userIds.some((userId) => changedRatings.has(userId))) return [];
    const ratingsBefore = userIds.map(
      (userId, index) => changedRatings.get(userId) ?? game.ratingsBefore[index] ?? INITIAL_RATING,
    );
    const ratingDeltaA = computeRatingDeltaA(game, ratingsBefore);
    applyRatingDelta(changedRatings, game, ratingsBefore, ratingDeltaA);
    return [{ gameId: game.gameId, ratingsBefore, ratingDeltaA }];
  });
}

async function saveGameRatings(database: Queryable, rows: GameRating[]): Promise<void> {
  await database.execute(sql`
    update game_ratings
    set ratings_before = changed."ratingsBefore", rating_delta_a = changed."ratingDeltaA"
    from json_to_recordset(${JSON.stringify(rows)})
      as changed("gameId" uuid, "ratingsBefore" float8[], "ratingDeltaA" float8)
    where game_id = changed."gameId"`);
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
  const linkedUserIds = await listLinkedUserIds(database, getPlayerIds(game), finishedAt);
  for await (const laterGames of readLaterGames(database, linkedUserIds, finishedAt)) {
    await saveGameRatings(database, recomputeGames(laterGames, changedRatings));
  }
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
