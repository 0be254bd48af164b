import { eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { users } from '../../db/schema.js';
import { runTransaction } from '../../db/transaction.js';
import type { Profile } from '../player/player.schema.js';
import { updatePlayer } from '../player/player.service.js';
import { getUser, lockAccount } from './account.queries.js';
import type { NotificationSettings } from './account.schema.js';

export function updateProfile(context: Context, userId: string, profile: Profile) {
  const now = context.clock.now();
  return runTransaction(context.database, async (transaction) => {
    await lockAccount(transaction.database, userId, now);
    await updatePlayer(context, transaction, userId, profile);
    return getUser(transaction.database, userId, now);
  });
}

export async function updateNotificationSettings(
  { database, clock }: Context,
  userId: string,
  settings: NotificationSettings,
) {
  await database.update(users).set(settings).where(eq(users.id, userId));
  return getUser(database, userId, clock.now());
}
