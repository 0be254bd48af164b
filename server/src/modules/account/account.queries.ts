import { eq, getTableColumns, sql } from 'drizzle-orm';
import { AdvisoryLock } from '../../db/advisoryLocks.js';
import type { Queryable } from '../../db/database.js';
import { accounts, users } from '../../db/schema.js';
import { ApiError } from '../../errors.js';
import type { User } from './account.schema.js';

export async function getUser(database: Queryable, userId: string, now: Date): Promise<User> {
  const [user] = await database
    .select({ ...getTableColumns(users), email: accounts.email })
    .from(users)
    .innerJoin(accounts, eq(accounts.id, users.authId))
    .where(eq(users.id, userId));
  if (!user) throw new ApiError('UNAUTHENTICATED', `userId=${userId} has no account`);
  return {
    ...user,
    isProfileComplete: user.displayName !== null,
    isPremium: user.premiumUntil !== null && user.premiumUntil > now,
  };
}

/**
 * Serialises the user's own account changes (profile, feedback, creating or joining a group) with
 * account deletion, and refuses them once the account is deleted. Take it before any other lock.
 */
export async function lockAccount(database: Queryable, userId: string, now: Date): Promise<User> {
  await database.execute(
    sql`select pg_advisory_xact_lock(${AdvisoryLock.account}, hashtext(${userId}))`,
  );
  return getUser(database, userId, now);
}
