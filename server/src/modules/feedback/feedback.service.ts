import { randomUUID } from 'node:crypto';
import { subDays } from 'date-fns';
import { and, desc, eq, getTableColumns, gt } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { getOnlyRow, type Queryable } from '../../db/database.js';
import { accounts, feedback, users } from '../../db/schema.js';
import { runTransaction } from '../../db/transaction.js';
import { assertBelowLimit } from '../../limits.js';
import { lockAccount } from '../account/account.queries.js';
import { readPage } from '../common.schema.js';
import type { FeedbackRequest } from './feedback.schema.js';

export function saveFeedback(context: Context, userId: string, request: FeedbackRequest) {
  const { id = randomUUID(), category, message } = request;
  const now = context.clock.now();
  const isFromUser = eq(feedback.userId, userId);

  return runTransaction(context.database, async ({ database }) => {
    await lockAccount(database, userId, now);
    const [storedFeedback] = await database
      .select()
      .from(feedback)
      .where(and(isFromUser, eq(feedback.id, id)));
    if (storedFeedback) return storedFeedback;

    const dailyCount = await database.$count(
      feedback,
      and(isFromUser, gt(feedback.createdAt, subDays(now, 1))),
    );
    assertBelowLimit('FEEDBACK_LIMIT_REACHED', dailyCount);
    return getOnlyRow(
      await database
        .insert(feedback)
        .values({ id, userId, category, message, createdAt: now })
        .returning(),
    );
  });
}

export function listOwnFeedback({ database }: Context, userId: string, offset: number) {
  return readPage(
    database
      .select()
      .from(feedback)
      .where(eq(feedback.userId, userId))
      .orderBy(desc(feedback.createdAt), desc(feedback.id)),
    offset,
  );
}

/** For the operator command. */
export function listAllFeedback(database: Queryable, limit: number) {
  return database
    .select({ ...getTableColumns(feedback), email: accounts.email })
    .from(feedback)
    .innerJoin(users, eq(users.id, feedback.userId))
    .innerJoin(accounts, eq(accounts.id, users.authId))
    .orderBy(desc(feedback.createdAt))
    .limit(limit);
}
