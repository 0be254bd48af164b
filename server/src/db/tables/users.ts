import { boolean, doublePrecision, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createInstantColumn } from './columns.js';
import { genderEnum, gradeEnum } from './enums.js';

export const accounts = pgTable('accounts', {
  id: createIdColumn(),
  email: text().notNull().unique(),
});

/**
 * A player. A guest has no `authId`. `displayName` and `grade` are null before profile setup and
 * after `deletedAt` is set; the row itself is never deleted, because games refer to it.
 */
export const users = pgTable('users', {
  id: createIdColumn(),
  authId: uuid()
    .unique('users_auth_id_unique')
    .references(() => accounts.id, { onDelete: 'set null' }),
  /** Stays true after anonymisation, so that a former guest stays out of season rankings. */
  isGuest: boolean().notNull().default(false),
  displayName: text(),
  gender: genderEnum().notNull().default('unspecified'),
  grade: gradeEnum(),
  rating: doublePrecision().notNull().default(1500),
  premiumUntil: createInstantColumn(),
  pushToken: text(),
  isSessionPushEnabled: boolean().notNull().default(true),
  isTurnPushEnabled: boolean().notNull().default(true),
  createdAt: createInstantColumn().notNull(),
  deletedAt: createInstantColumn(),
});

export const signInCodes = pgTable(
  'sign_in_codes',
  {
    id: createIdColumn(),
    email: text().notNull(),
    codeHash: text().notNull(),
    /** False once the code is used or replaced. The row stays for the hourly and daily limits. */
    isActive: boolean().notNull().default(true),
    failedAttemptCount: integer().notNull().default(0),
    createdAt: createInstantColumn().notNull(),
  },
  (table) => [index().on(table.email, table.createdAt)],
);

export const authTokens = pgTable(
  'auth_tokens',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    lastUsedAt: createInstantColumn().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** Binds a store subscription to one user, so that a receipt cannot be shared. */
export const subscriptions = pgTable(
  'subscriptions',
  {
    storeSubscriptionId: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
  },
  (table) => [index().on(table.userId)],
);

export type UserRow = typeof users.$inferSelect;
