import { boolean, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createInstantColumn } from './columns.js';
import { announcementTypeEnum, feedbackCategoryEnum } from './enums.js';
import { sessions } from './sessions.js';
import { users } from './users.js';

export const announcements = pgTable(
  'announcements',
  {
    id: createIdColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    type: announcementTypeEnum().notNull(),
    isRead: boolean().notNull().default(false),
    createdAt: createInstantColumn().notNull(),
  },
  (table) => [index().on(table.userId, table.createdAt), index().on(table.sessionId)],
);

/** The app chooses `id`, so that a repeated request stores nothing new. */
export const feedback = pgTable(
  'feedback',
  {
    id: uuid().notNull().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    category: feedbackCategoryEnum().notNull(),
    message: text().notNull(),
    createdAt: createInstantColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);

export type AnnouncementType = (typeof announcementTypeEnum.enumValues)[number];
