import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { createIdColumn, createInstantColumn } from './columns.js';
import { membershipStatusEnum, roleEnum } from './enums.js';
import { users } from './users.js';

/** A deleted group keeps its row, without text, invite code or owner, for its finished games. */
export const groups = pgTable(
  'groups',
  {
    id: createIdColumn(),
    name: text().notNull(),
    inviteCode: text().unique('groups_invite_code_unique'),
    courtCount: integer().notNull(),
    ownerId: uuid().references(() => users.id),
    createdAt: createInstantColumn().notNull(),
    deletedAt: createInstantColumn(),
  },
  (table) => [check('groups_court_count_range', sql`${table.courtCount} between 1 and 20`)],
);

/** Leaving deletes the row. Removal keeps it with status `removed`, which blocks a rejoin. */
export const memberships = pgTable(
  'memberships',
  {
    groupId: uuid()
      .notNull()
      .references(() => groups.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    role: roleEnum().notNull(),
    status: membershipStatusEnum().notNull().default('active'),
    joinedAt: createInstantColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.groupId, table.userId] }),
    index().on(table.userId),
    uniqueIndex('memberships_one_owner')
      .on(table.groupId)
      .where(sql`${table.role} = 'owner'`),
  ],
);

export const guests = pgTable(
  'guests',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id),
    groupId: uuid()
      .notNull()
      .references(() => groups.id),
  },
  (table) => [index().on(table.groupId)],
);

/** A season holds the group's games with `startedAt <= finishedAt < endedAt`. */
export const seasons = pgTable(
  'seasons',
  {
    id: createIdColumn(),
    groupId: uuid()
      .notNull()
      .references(() => groups.id),
    number: integer().notNull(),
    name: text(),
    startedAt: createInstantColumn().notNull(),
    endedAt: createInstantColumn(),
  },
  (table) => [uniqueIndex().on(table.groupId, table.number)],
);

export type GroupRow = typeof groups.$inferSelect;
export type Role = (typeof roleEnum.enumValues)[number];
