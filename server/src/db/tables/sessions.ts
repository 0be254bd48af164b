import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { createIdColumn, createInstantColumn } from './columns.js';
import {
  attendanceStateEnum,
  gameTypeEnum,
  pairingTypeEnum,
  selectionModeEnum,
  sessionFormatEnum,
  sessionStatusEnum,
} from './enums.js';
import { groups } from './groups.js';
import { users } from './users.js';

export const sessions = pgTable(
  'sessions',
  {
    id: createIdColumn(),
    groupId: uuid()
      .notNull()
      .references(() => groups.id),
    startsAt: createInstantColumn().notNull(),
    endsAt: createInstantColumn().notNull(),
    timeZone: text().notNull(),
    venue: text().notNull(),
    courts: integer().array().notNull(),
    capacity: integer().notNull(),
    format: sessionFormatEnum().notNull(),
    gameType: gameTypeEnum().notNull(),
    targetPoints: integer().notNull(),
    maxPoints: integer(),
    status: sessionStatusEnum().notNull(),
    /** A cancelled session has status `closed` and never went live. */
    isCancelled: boolean().notNull().default(false),
    isRepeatedWeekly: boolean().notNull(),
    selectionMode: selectionModeEnum().notNull(),
    isAutoFillEnabled: boolean().notNull(),
    autoFillDueAt: createInstantColumn(),
    /** Null until a league is confirmed. */
    leagueRoundCount: integer(),
    /** Fixed when a team league is confirmed, so that a change of team size does not alter it. */
    gamesPerFixture: integer(),
    /** True from a change of league players until the unplayed games are regenerated. */
    isScheduleStale: boolean().notNull().default(false),
    /** Incremented by every board write. */
    sequenceNumber: integer().notNull().default(0),
  },
  (table) => [
    index().on(table.groupId, table.startsAt),
    index('sessions_open_index')
      .on(table.status, table.startsAt)
      .where(sql`${table.status} <> 'closed'`),
    index()
      .on(table.autoFillDueAt)
      .where(sql`${table.autoFillDueAt} is not null`),
    index()
      .on(table.isScheduleStale)
      .where(sql`${table.isScheduleStale}`),
    check('sessions_time_order', sql`${table.endsAt} > ${table.startsAt}`),
    check('sessions_capacity_range', sql`${table.capacity} between 4 and 200`),
  ],
);

const createSessionIdColumn = () =>
  uuid()
    .notNull()
    .references(() => sessions.id, { onDelete: 'cascade' });

export const attendances = pgTable(
  'attendances',
  {
    sessionId: createSessionIdColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    signedUpAt: createInstantColumn().notNull(),
    checkedIn: boolean().notNull(),
    state: attendanceStateEnum().notNull(),
    gamesPlayed: integer().notNull(),
    gameCountOffset: integer().notNull(),
    /** Unchanged while the player is on court, so that a cancelled game restores the queue. */
    waitingSince: createInstantColumn().notNull(),
    version: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.sessionId, table.userId] }),
    index().on(table.userId),
    check('attendances_games_played_range', sql`${table.gamesPlayed} >= 0`),
  ],
);

export const teams = pgTable(
  'teams',
  {
    id: createIdColumn(),
    sessionId: createSessionIdColumn(),
    name: text().notNull(),
    memberIds: uuid().array().notNull(),
  },
  (table) => [index().on(table.sessionId)],
);

export const pairingConstraints = pgTable(
  'pairing_constraints',
  {
    id: createIdColumn(),
    sessionId: createSessionIdColumn(),
    type: pairingTypeEnum().notNull(),
    userIds: uuid().array().notNull().$type<[string, string]>(),
  },
  (table) => [index().on(table.sessionId)],
);

export type SessionRow = typeof sessions.$inferSelect;
export type AttendanceRow = typeof attendances.$inferSelect;
export type TeamRow = typeof teams.$inferSelect;
export type PairingConstraintRow = typeof pairingConstraints.$inferSelect;
