import { and, asc, eq, gte, isNotNull, lt, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.js';
import type { Queryable } from '../../db/database.js';
import { gameRatings, games, seasons, sessions, teams, users } from '../../db/schema.js';
import { requireFound } from '../../errors.js';
import { requireRole } from '../membership/membership.access.js';
import { playerColumns } from '../player/player.queries.js';
import { requireSessionRole } from '../session/session.access.js';
import type { RankingRow } from './ranking.schema.js';
import { assignRanks, computeTeamStandings } from './ranks.js';

/** Totals per player over the finished, non-void games that match `condition`. */
function selectPlayerRecords(database: Queryable, condition: SQL | undefined) {
  const margin = sql`(${games.scoreA} - ${games.scoreB}) * slot.sign`;
  const totals = database
    .select({
      userId: sql`slot.user_id`.as('user_id'),
      gameCount: sql<number>`count(*)::int`.as('game_count'),
      wins: sql<number>`(count(*) filter (where ${margin} > 0))::int`.as('wins'),
      losses: sql<number>`(count(*) filter (where ${margin} < 0))::int`.as('losses'),
      pointDifference: sql<number>`sum(${margin})::int`.as('point_difference'),
      ratingChange: sql<number>`sum(${gameRatings.ratingDeltaA} * slot.sign)`.as('rating_change'),
    })
    .from(games)
    .innerJoin(gameRatings, eq(gameRatings.gameId, games.id))
    .innerJoinLateral(
      sql`(values (${games.sideA}[1], 1), (${games.sideA}[2], 1), (${games.sideB}[1], -1), (${games.sideB}[2], -1)) as slot(user_id, sign)`,
      sql`slot.user_id is not null`,
    )
    .where(condition)
    .groupBy(sql`slot.user_id`)
    .as('totals');
  const { gameCount, wins, losses, pointDifference, ratingChange } = totals;
  return database
    .select({
      player: playerColumns,
      rating: users.rating,
      gameCount,
      wins,
      losses,
      pointDifference,
      ratingChange,
    })
    .from(totals)
    .innerJoin(users, eq(users.id, totals.userId))
    .orderBy(asc(users.displayName), asc(users.id));
}

export async function getSessionRankings(
  { database }: Context,
  userId: string,
  sessionId: string,
): Promise<RankingRow[]> {
  await requireSessionRole(database, sessionId, userId, 'member');
  return assignRanks(await selectPlayerRecords(database, eq(games.sessionId, sessionId)));
}

export async function getStandings({ database }: Context, userId: string, sessionId: string) {
  await requireSessionRole(database, sessionId, userId, 'member');
  const isLeagueResult = and(
    eq(games.sessionId, sessionId),
    isNotNull(games.fixtureRound),
    eq(games.status, 'finished'),
  );
  const [teamRows, leagueGames, playerRecords] = await Promise.all([
    database.select().from(teams).where(eq(teams.sessionId, sessionId)).orderBy(asc(teams.name)),
    database
      .select()
      .from(games)
      .where(and(isLeagueResult, isNotNull(games.teamA))),
    selectPlayerRecords(database, isLeagueResult),
  ]);
  return {
    teams: computeTeamStandings(teamRows, leagueGames),
    players: assignRanks(playerRecords),
  };
}

export async function getSeasonRankings(
  { database }: Context,
  userId: string,
  { groupId, seasonId }: { groupId: string; seasonId: string },
): Promise<RankingRow[]> {
  await requireRole(database, groupId, userId, 'member');
  const [row] = await database
    .select()
    .from(seasons)
    .where(and(eq(seasons.id, seasonId), eq(seasons.groupId, groupId)));
  const { startedAt, endedAt } = requireFound(row, `seasonId=${seasonId}`);
  const sessionIds = database
    .select({ id: sessions.id })
    .from(sessions)
    .where(eq(sessions.groupId, groupId));
  const isInSeason = and(
    // With a join instead of the array, PostgreSQL scans the games of every group.
    sql`${games.sessionId} = any(array${sessionIds})`,
    gte(games.finishedAt, startedAt),
    endedAt ? lt(games.finishedAt, endedAt) : undefined,
  );
  return assignRanks(
    await selectPlayerRecords(database, isInSeason).where(eq(users.isGuest, false)),
  );
}
