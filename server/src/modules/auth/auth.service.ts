import { randomInt } from 'node:crypto';
import { subDays, subHours, subMinutes } from 'date-fns';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { AdvisoryLock } from '../../db/advisoryLocks.js';
import { getOnlyRow, type Queryable } from '../../db/database.js';
import { accounts, signInCodes, users } from '../../db/schema.js';
import { runTransaction } from '../../db/transaction.js';
import { ApiError, describeError } from '../../errors.js';
import { assertBelowLimit } from '../../limits.js';
import { getUser } from '../account/account.queries.js';
import { issueToken } from './token.service.js';

const CODE_LIFETIME_MINUTES = 10;
const MAX_FAILED_ATTEMPTS_PER_CODE = 5;
const MAX_FAILED_ATTEMPTS_PER_DAY = 30;

/** Serialises sign-in for `email` and returns its codes of the last day, unless it is paused. */
async function lockRecentCodes(database: Queryable, email: string, now: Date) {
  await database.execute(
    sql`select pg_advisory_xact_lock(${AdvisoryLock.signIn}, hashtext(${email}))`,
  );
  const codes = await database
    .select()
    .from(signInCodes)
    .where(and(eq(signInCodes.email, email), gt(signInCodes.createdAt, subDays(now, 1))));
  const failedAttemptCount = codes.reduce((sum, code) => sum + code.failedAttemptCount, 0);
  if (failedAttemptCount >= MAX_FAILED_ATTEMPTS_PER_DAY) {
    throw new ApiError(
      'SIGN_IN_PAUSED',
      `failedAttemptCount=${failedAttemptCount} within 24 hours`,
    );
  }
  return codes;
}

export async function sendSignInCode(context: Context, email: string): Promise<void> {
  const now = context.clock.now();
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const codeHash = await context.workerPool.run('hashCode', { code });

  const { id } = await runTransaction(context.database, async ({ database }) => {
    const codes = await lockRecentCodes(database, email, now);
    const hourlyCount = codes.filter(({ createdAt }) => createdAt > subHours(now, 1)).length;
    assertBelowLimit('CODE_REQUEST_LIMIT_REACHED', hourlyCount);
    await database.update(signInCodes).set({ isActive: false }).where(eq(signInCodes.email, email));
    return getOnlyRow(
      await database.insert(signInCodes).values({ email, codeHash, createdAt: now }).returning(),
    );
  });

  try {
    await context.mailer.send({
      to: email,
      subject: `${code} is your Shuttleboard code`,
      text:
        `Enter ${code} in Shuttleboard to sign in. It works once, for ${CODE_LIFETIME_MINUTES} minutes.\n\n` +
        "If you didn't ask for a code, you can ignore this email.",
    });
  } catch (error) {
    context.logger.error(describeError(error), 'Sending a sign-in code failed');
    // An unsent code does not count towards the hourly limit, unless someone has guessed at it.
    await context.database
      .delete(signInCodes)
      .where(and(eq(signInCodes.id, id), eq(signInCodes.failedAttemptCount, 0)));
    throw new ApiError('MAIL_UNAVAILABLE', 'the SMTP server did not accept the message');
  }
}

/** Counts the attempt as failed before the comparison, so that parallel guesses are counted. */
function startAttempt(context: Context, email: string) {
  const now = context.clock.now();
  return runTransaction(context.database, async ({ database }) => {
    await lockRecentCodes(database, email, now);
    const [activeCode] = await database
      .update(signInCodes)
      .set({ failedAttemptCount: sql`${signInCodes.failedAttemptCount} + 1` })
      .where(
        and(
          eq(signInCodes.email, email),
          signInCodes.isActive,
          gt(signInCodes.createdAt, subMinutes(now, CODE_LIFETIME_MINUTES)),
          lt(signInCodes.failedAttemptCount, MAX_FAILED_ATTEMPTS_PER_CODE),
        ),
      )
      .returning();
    return activeCode;
  });
}

/** Returns a new token for the account of `email`, which is created on its first sign-in. */
export async function signIn(database: Queryable, email: string, now: Date) {
  const [account] = await database
    .insert(accounts)
    .values({ email })
    .onConflictDoNothing()
    .returning();
  if (account) await database.insert(users).values({ authId: account.id, createdAt: now });
  const { id: userId } = getOnlyRow(
    await database
      .select({ id: users.id })
      .from(users)
      .innerJoin(accounts, eq(accounts.id, users.authId))
      .where(eq(accounts.email, email)),
  );
  return {
    token: await issueToken(database, userId, now),
    user: await getUser(database, userId, now),
  };
}

export async function verifySignInCode(context: Context, email: string, code: string) {
  const invalidCodeError = new ApiError('CODE_INVALID', 'code is wrong, expired or already used');
  const activeCode = await startAttempt(context, email);
  if (!activeCode) throw invalidCodeError;
  const isMatch = await context.workerPool.run('compareCode', {
    code,
    codeHash: activeCode.codeHash,
  });
  if (!isMatch) throw invalidCodeError;

  return runTransaction(context.database, async ({ database }) => {
    const consumedCodes = await database
      .update(signInCodes)
      .set({ isActive: false, failedAttemptCount: sql`${signInCodes.failedAttemptCount} - 1` })
      .where(and(eq(signInCodes.id, activeCode.id), signInCodes.isActive))
      .returning();
    if (consumedCodes.length === 0) throw invalidCodeError;
    return signIn(database, email, context.clock.now());
  });
}

export async function purgeExpiredCodes({ database, clock }: Context): Promise<void> {
  await database.delete(signInCodes).where(lt(signInCodes.createdAt, subDays(clock.now(), 1)));
}
