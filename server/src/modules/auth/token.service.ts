import { createHash, randomBytes } from 'node:crypto';
import { subDays } from 'date-fns';
import { eq, lt, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import type { Queryable } from '../../db/database.js';
import { definePreparedStatement } from '../../db/preparedStatement.js';
import { authTokens } from '../../db/schema.js';
import { ApiError } from '../../errors.js';

const TOKEN_IDLE_LIFETIME_DAYS = 90;

const getSelectTokenStatement = definePreparedStatement((database) =>
  database
    .select()
    .from(authTokens)
    .where(eq(authTokens.tokenHash, sql.placeholder('tokenHash')))
    .prepare('select_token'),
);

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

export async function issueToken(database: Queryable, userId: string, now: Date): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await database
    .insert(authTokens)
    .values({ tokenHash: hashToken(token), userId, lastUsedAt: now });
  return token;
}

/** Returns the token's user id. The request counts against that user, or else `clientAddress`. */
export async function authenticateToken(
  { database, clock, rateLimiters }: Context,
  token: string,
  clientAddress: string,
): Promise<string> {
  const now = clock.now();
  const tokenHash = hashToken(token);
  const [row] = await getSelectTokenStatement(database).execute({ tokenHash });
  if (!row || row.lastUsedAt < subDays(now, TOKEN_IDLE_LIFETIME_DAYS)) {
    await rateLimiters.anonymous.consume(clientAddress);
    throw new ApiError('UNAUTHENTICATED', 'token is missing, revoked or expired');
  }
  await rateLimiters.request.consume(row.userId);
  // At most one write a day per token.
  if (row.lastUsedAt < subDays(now, 1)) {
    await database
      .update(authTokens)
      .set({ lastUsedAt: now })
      .where(eq(authTokens.tokenHash, tokenHash));
  }
  return row.userId;
}

export async function revokeToken({ database, realtime }: Context, token: string): Promise<void> {
  const tokenHash = hashToken(token);
  await database.delete(authTokens).where(eq(authTokens.tokenHash, tokenHash));
  realtime.disconnectToken(tokenHash);
}

export async function purgeExpiredTokens({ database, clock }: Context): Promise<void> {
  await database
    .delete(authTokens)
    .where(lt(authTokens.lastUsedAt, subDays(clock.now(), TOKEN_IDLE_LIFETIME_DAYS)));
}
