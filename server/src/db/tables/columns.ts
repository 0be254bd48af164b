import { timestamp, uuid } from 'drizzle-orm/pg-core';

export const createIdColumn = () => uuid().primaryKey().defaultRandom();

/** Millisecond precision, so that a stored value equals the `Date` that was written. */
export const createInstantColumn = () => timestamp({ withTimezone: true, precision: 3 });
