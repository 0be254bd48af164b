import { sql } from 'drizzle-orm';
import {
  check,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { createIdColumn, createInstantColumn } from './columns.js';
import { gameStatusEnum, sideEnum } from './enums.js';
import { sessions } from './sessions.js';
import { users } from './users.js';

/**
 * A game is active when `court` is set and `status` is `queued` or `onCourt`. The index below
 * allows one active game per court. The `active_players` table, which a trigger maintains (see
 * migrations/0001_active_players.sql), allows one per player.
 */
export const games = pgTable(
  'games',
  {
    id: createIdColumn(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    court: integer(),
    sideA: uuid().array().notNull(),
    sideB: uuid().array().notNull(),
    teamA: uuid(),
    teamB: uuid(),
    scoreA: integer().notNull(),
    scoreB: integer().notNull(),
    /** The side that won the last rally; null when the last score change was not one point. */
    servingSide: sideEnum(),
    targetPoints: integer().notNull(),
    maxPoints: integer(),
    status: gameStatusEnum().notNull(),
    startedAt: createInstantColumn(),
    /** Kept when a finished game is voided; null for a game cancelled on court. */
    finishedAt: createInstantColumn(),
    fixtureRound: integer(),
    /** Sort key among league games and prepared games. */
    queuePosition: doublePrecision(),
    notifiedUserIds: uuid().array().notNull(),
    version: integer().notNull(),
  },
  (table) => [
    index().on(table.sessionId),
    uniqueIndex('games_one_active_per_court')
      .on(table.sessionId, table.court)
      .where(sql`${table.status} in ('queued', 'onCourt')`),
    check('games_sides_disjoint', sql`not ${table.sideA} && ${table.sideB}`),
    check('games_score_range', sql`${table.scoreA} >= 0 and ${table.scoreB} >= 0`),
  ],
);

/** One row per finished, non-void game. */
export const gameRatings = pgTable('game_ratings', {
  gameId: uuid()
    .primaryKey()
    .references(() => games.id),
  /** In the order of `sideA` followed by `sideB`. */
  ratingsBefore: doublePrecision().array().notNull(),
  /** Added to each rating on side A and subtracted from each rating on side B. */
  ratingDeltaA: doublePrecision().notNull(),
});

/** Indexes finished, non-void games by player and time. */
export const playerGames = pgTable(
  'player_games',
  {
    gameId: uuid()
      .notNull()
      .references(() => gameRatings.gameId, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    finishedAt: createInstantColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.gameId, table.userId] }),
    index().on(table.userId, table.finishedAt),
  ],
);

export type GameRow = typeof games.$inferSelect;
export type Side = (typeof sideEnum.enumValues)[number];
