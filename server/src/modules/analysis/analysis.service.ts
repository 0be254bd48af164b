import { desc, eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import type { Queryable } from '../../db/database.js';
import { gameRatings, games, playerGames } from '../../db/schema.js';
import { requireFound } from '../../errors.js';
import { getUser } from '../account/account.queries.js';
import { getPlayerIds } from '../rotation/lineUp.js';
import { readPage } from '../common.schema.js';
import { listPlayers } from '../player/player.queries.js';
import { INITIAL_RATING } from '../rating/elo.js';
import type { Analysis } from './analysis.schema.js';
import {
  computePlayerRecords,
  computeRecord,
  computeSessionRecords,
  computeTimeline,
  type PlayedGame,
} from './statistics.js';

const FREE_GAME_LIMIT = 10;

/** Newest first. */
function selectGames(database: Queryable, userId: string) {
  const { id, sessionId, sideA, sideB, scoreA, scoreB } = games;
  const { ratingsBefore, ratingDeltaA } = gameRatings;
  return database
    .select({
      id,
      sessionId,
      sideA,
      sideB,
      scoreA,
      scoreB,
      ratingsBefore,
      ratingDeltaA,
      finishedAt: playerGames.finishedAt,
    })
    .from(playerGames)
    .innerJoin(games, eq(games.id, playerGames.gameId))
    .innerJoin(gameRatings, eq(gameRatings.gameId, playerGames.gameId))
    .where(eq(playerGames.userId, userId))
    .orderBy(desc(playerGames.finishedAt));
}

function convertToPlayedGame(
  row: Awaited<ReturnType<typeof selectGames>>[number],
  userId: string,
): PlayedGame {
  const isOnSideA = row.sideA.includes(userId);
  const ratingChange = isOnSideA ? row.ratingDeltaA : -row.ratingDeltaA;
  return {
    id: row.id,
    sessionId: row.sessionId,
    finishedAt: row.finishedAt,
    partnerIds: (isOnSideA ? row.sideA : row.sideB).filter((id) => id !== userId),
    opponentIds: isOnSideA ? row.sideB : row.sideA,
    pointsFor: isOnSideA ? row.scoreA : row.scoreB,
    pointsAgainst: isOnSideA ? row.scoreB : row.scoreA,
    ratingChange,
    ratingAfter:
      (row.ratingsBefore[getPlayerIds(row).indexOf(userId)] ?? INITIAL_RATING) + ratingChange,
  };
}

async function createPlayerLookup(database: Queryable, userIds: string[]) {
  const playersById = new Map(
    (await listPlayers(database, userIds)).map((player) => [player.id, player]),
  );
  return (userId: string) => requireFound(playersById.get(userId), `userId=${userId}`);
}

export async function getAnalysis({ database, clock }: Context, userId: string): Promise<Analysis> {
  const { isPremium } = await getUser(database, userId, clock.now());
  const query = selectGames(database, userId);
  const [rows, totalGameCount] = await Promise.all([
    isPremium ? query : query.limit(FREE_GAME_LIMIT),
    database.$count(playerGames, eq(playerGames.userId, userId)),
  ]);
  const playedGames = rows.map((row) => convertToPlayedGame(row, userId)).reverse();
  const partners = computePlayerRecords(playedGames, 'partnerIds');
  const opponents = computePlayerRecords(playedGames, 'opponentIds');
  const getPlayer = await createPlayerLookup(
    database,
    [...partners, ...opponents].map((record) => record.userId),
  );
  return {
    isLimited: !isPremium && totalGameCount > FREE_GAME_LIMIT,
    totalGameCount,
    ...computeRecord(playedGames),
    timeline: computeTimeline(playedGames),
    sessions: computeSessionRecords(playedGames),
    partners: partners.map((record) => ({ ...record, player: getPlayer(record.userId) })),
    opponents: opponents.map((record) => ({ ...record, player: getPlayer(record.userId) })),
  };
}

export async function listPlayedGames(
  { database, clock }: Context,
  userId: string,
  offset: number,
) {
  const { isPremium } = await getUser(database, userId, clock.now());
  const query = selectGames(database, userId);
  const { items: rows, nextOffset } = isPremium
    ? await readPage(query, offset)
    : { items: (await query.limit(FREE_GAME_LIMIT)).slice(offset), nextOffset: null };
  const getPlayer = await createPlayerLookup(database, rows.flatMap(getPlayerIds));
  const items = rows
    .map((row) => convertToPlayedGame(row, userId))
    .map((game) => ({
      ...game,
      partners: game.partnerIds.map(getPlayer),
      opponents: game.opponentIds.map(getPlayer),
    }));
  return { items, nextOffset };
}
