import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { getOnlyRow, type Queryable } from '../../db/database.js';
import { accounts, subscriptions, users } from '../../db/schema.js';
import { runTransaction } from '../../db/transaction.js';
import { ApiError, requireFound } from '../../errors.js';
import { getUser, lockAccount } from '../account/account.queries.js';

export async function redeemReceipt(context: Context, userId: string, receipt: string) {
  if (!context.receiptVerifier) {
    throw new ApiError('PURCHASES_UNAVAILABLE', 'no ReceiptVerifier is configured');
  }
  const verifiedReceipt = await context.receiptVerifier.verify(receipt);
  if (!verifiedReceipt) throw new ApiError('RECEIPT_INVALID', 'the store did not accept receipt');
  const { storeSubscriptionId, premiumUntil } = verifiedReceipt;
  const now = context.clock.now();

  return runTransaction(context.database, async ({ database }) => {
    await lockAccount(database, userId, now);
    const subscription = getOnlyRow(
      await database
        .insert(subscriptions)
        .values({ storeSubscriptionId, userId })
        .onConflictDoUpdate({
          target: subscriptions.storeSubscriptionId,
          set: { storeSubscriptionId },
        })
        .returning(),
    );
    if (subscription.userId !== userId) {
      throw new ApiError('RECEIPT_IN_USE', 'receipt belongs to another account');
    }
    // Restoring an old receipt never shortens the entitlement.
    await database
      .update(users)
      .set({ premiumUntil: sql`greatest(${users.premiumUntil}, ${premiumUntil.toISOString()})` })
      .where(eq(users.id, userId));
    return getUser(database, userId, now);
  });
}

/** For the operator command. A null `premiumUntil` revokes premium. */
export async function setPremiumUntil(
  database: Queryable,
  email: string,
  premiumUntil: Date | null,
): Promise<void> {
  const [account] = await database.select().from(accounts).where(eq(accounts.email, email));
  const { id } = requireFound(account, 'an account with this email');
  await database.update(users).set({ premiumUntil }).where(eq(users.authId, id));
}
