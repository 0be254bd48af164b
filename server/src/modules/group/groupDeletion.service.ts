import { eq, inArray } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { announcements, groups, guests, memberships, seasons, sessions } from '../../db/schema.js';
import type { Transaction } from '../../db/transaction.js';
import { writeBoardAsSystem } from '../board/board.write.js';
import { writeGroup } from '../membership/membership.access.js';
import { anonymisePlayer } from '../player/player.service.js';
import { lockOpenSessionsOfGroups } from '../session/session.locks.js';
import { closeBoard } from '../session/session.rules.js';

/** Erases the group's text and memberships. Finished games stay, because ratings depend on them. */
export async function eraseGroup(
  context: Context,
  transaction: Transaction,
  groupId: string,
): Promise<void> {
  const { database } = transaction;
  for (const sessionId of await lockOpenSessionsOfGroups(database, [groupId])) {
    await writeBoardAsSystem(context, transaction, sessionId, (board, { now }) => {
      closeBoard(board, 'void', now);
    });
  }
  for (const guest of await database
    .delete(guests)
    .where(eq(guests.groupId, groupId))
    .returning()) {
    await anonymisePlayer(context, transaction, guest.userId);
  }

  const isInGroup = eq(sessions.groupId, groupId);
  await database
    .delete(announcements)
    .where(
      inArray(
        announcements.sessionId,
        database.select({ id: sessions.id }).from(sessions).where(isInGroup),
      ),
    );
  await database.update(sessions).set({ venue: '' }).where(isInGroup);
  await database.delete(seasons).where(eq(seasons.groupId, groupId));
  await database
    .update(groups)
    .set({ name: '', inviteCode: null, ownerId: null, deletedAt: context.clock.now() })
    .where(eq(groups.id, groupId));
  const members = await database
    .delete(memberships)
    .where(eq(memberships.groupId, groupId))
    .returning();
  transaction.afterCommit(() =>
    context.realtime.disconnectUsers(members.map(({ userId }) => userId)),
  );
}

export function deleteGroup(context: Context, userId: string, groupId: string): Promise<void> {
  return writeGroup(context, { groupId, userId, minimumRole: 'owner' }, (transaction) =>
    eraseGroup(context, transaction, groupId),
  );
}
