import { inArray, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { AdvisoryLock } from '../../db/advisoryLocks.js';
import { announcements, groups, guests, memberships, seasons, sessions } from '../../db/schema.js';
import type { Transaction } from '../../db/transaction.js';
import { writeBoardAsSystem } from '../board/board.write.js';
import { writeGroup } from '../membership/membership.access.js';
import { anonymisePlayer } from '../player/player.service.js';
import { lockOpenSessionsOfGroups } from '../session/session.locks.js';
import { closeBoard } from '../session/session.rules.js';

async function closeSessions(
  context: Context,
  transaction: Transaction,
  groupIds: string[],
): Promise<void> {
  const sessionIds = await lockOpenSessionsOfGroups(transaction.database, groupIds);
  for (const sessionId of sessionIds) {
    await writeBoardAsSystem(context, transaction, sessionId, (board, { now }) => {
      closeBoard(board, 'void', now);
    });
  }
  // A session that started while this waited for its lock may have published its next occurrence.
  if (sessionIds.length > 0) await closeSessions(context, transaction, groupIds);
}

/** Erases the groups' text and memberships. Finished games stay, because ratings depend on them. */
export async function eraseGroups(
  context: Context,
  transaction: Transaction,
  groupIds: string[],
): Promise<void> {
  if (groupIds.length === 0) return;
  const { database } = transaction;
  const isInGroups = inArray(sessions.groupId, groupIds);
  await closeSessions(context, transaction, groupIds);
  await database.update(sessions).set({ venue: '' }).where(isInGroups);

  // The lock order of a rating replay: sessions (closed ones too), the ratings lock, then users.
  await database.execute(sql`select pg_advisory_xact_lock_shared(${AdvisoryLock.ratings}, 0)`);
  const erasedGuests = await database
    .delete(guests)
    .where(inArray(guests.groupId, groupIds))
    .returning();
  for (const { userId } of erasedGuests) await anonymisePlayer(context, transaction, userId);

  await database
    .delete(announcements)
    .where(
      inArray(
        announcements.sessionId,
        database.select({ id: sessions.id }).from(sessions).where(isInGroups),
      ),
    );
  await database.delete(seasons).where(inArray(seasons.groupId, groupIds));
  await database
    .update(groups)
    .set({ name: '', inviteCode: null, ownerId: null, deletedAt: context.clock.now() })
    .where(inArray(groups.id, groupIds));
  const members = await database
    .delete(memberships)
    .where(inArray(memberships.groupId, groupIds))
    .returning();
  transaction.afterCommit(() =>
    context.realtime.disconnectUsers(members.map(({ userId }) => userId)),
  );
}

export function deleteGroup(context: Context, userId: string, groupId: string): Promise<void> {
  return writeGroup(context, { groupId, userId, minimumRole: 'owner' }, (transaction) =>
    eraseGroups(context, transaction, [groupId]),
  );
}
