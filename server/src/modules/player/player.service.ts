import { eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { users, type UserRow } from '../../db/schema.js';
import type { Transaction } from '../../db/transaction.js';
import { writeBoardAsSystem } from '../board/board.write.js';
import { lockOpenSessionsOfPlayer } from '../session/session.locks.js';
import { getPlayer } from './player.queries.js';

/** Changes a user row and shows the change on every open board that lists the user. */
export async function updatePlayer(
  context: Context,
  transaction: Transaction,
  userId: string,
  changes: Partial<UserRow>,
): Promise<void> {
  const { database } = transaction;
  const sessionIds = await lockOpenSessionsOfPlayer(database, userId);
  await database.update(users).set(changes).where(eq(users.id, userId));
  const player = await getPlayer(database, userId);
  for (const sessionId of sessionIds) {
    await writeBoardAsSystem(context, transaction, sessionId, (board) => {
      board.players[userId] = { ...player };
    });
  }
}

/** Erases all that describes the person. The id and rating stay, so no other record changes. */
export function anonymisePlayer(context: Context, transaction: Transaction, userId: string) {
  return updatePlayer(context, transaction, userId, {
    authId: null,
    displayName: null,
    gender: 'unspecified',
    grade: null,
    premiumUntil: null,
    pushToken: null,
    deletedAt: context.clock.now(),
  });
}
