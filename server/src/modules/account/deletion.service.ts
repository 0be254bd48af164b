import { and, asc, eq, ne } from 'drizzle-orm';
import type { Context } from '../../context.js';
import type { Queryable } from '../../db/database.js';
import {
  accounts,
  announcements,
  authTokens,
  feedback,
  groups,
  memberships,
  signInCodes,
  subscriptions,
  users,
} from '../../db/schema.js';
import { runTransaction } from '../../db/transaction.js';
import { eraseGroups } from '../group/groupDeletion.service.js';
import { lockGroups } from '../membership/membership.access.js';
import { assignOwner, withdrawFromGroup } from '../membership/membership.service.js';
import { playerColumns } from '../player/player.queries.js';
import { anonymisePlayer } from '../player/player.service.js';
import { lockOpenSessionsOfPlayer } from '../session/session.locks.js';
import { lockAccount } from './account.queries.js';

/** The longest-serving co-leader, else the longest-serving member. */
async function findSuccessor(database: Queryable, groupId: string) {
  const [successor] = await database
    .select(playerColumns)
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(
      and(
        eq(memberships.groupId, groupId),
        eq(memberships.status, 'active'),
        ne(memberships.role, 'owner'),
      ),
    )
    .orderBy(asc(memberships.role), asc(memberships.joinedAt), asc(memberships.userId))
    .limit(1);
  return successor ?? null;
}

async function listOwnedGroups(database: Queryable, userId: string) {
  const rows = await database
    .select({ id: groups.id, name: groups.name })
    .from(memberships)
    .innerJoin(groups, eq(groups.id, memberships.groupId))
    .where(and(eq(memberships.userId, userId), eq(memberships.role, 'owner')))
    .orderBy(asc(groups.name));
  const ownedGroups = [];
  for (const group of rows) {
    ownedGroups.push({ ...group, successor: await findSuccessor(database, group.id) });
  }
  return ownedGroups;
}

export async function previewDeletion({ database }: Context, userId: string) {
  return { ownedGroups: await listOwnedGroups(database, userId) };
}

export function deleteAccount(context: Context, userId: string): Promise<void> {
  return runTransaction(context.database, async (transaction) => {
    const { database } = transaction;
    const { email } = await lockAccount(database, userId, context.clock.now());
    // Before the user's row, in the lock order of a sign-in.
    await database.delete(signInCodes).where(eq(signInCodes.email, email));
    const userMemberships = await database
      .select()
      .from(memberships)
      .where(eq(memberships.userId, userId));
    const groupIds = userMemberships.map(({ groupId }) => groupId);
    await lockGroups(database, groupIds);
    await lockOpenSessionsOfPlayer(database, userId);

    const emptyGroupIds: string[] = [];
    for (const { id: groupId, successor } of await listOwnedGroups(database, userId)) {
      if (successor) await assignOwner(context, transaction, { groupId, userId: successor.id });
      else emptyGroupIds.push(groupId);
    }
    await eraseGroups(context, transaction, emptyGroupIds);
    for (const groupId of groupIds)
      await withdrawFromGroup(context, transaction, { groupId, userId });
    await anonymisePlayer(context, transaction, userId);

    for (const table of [memberships, authTokens, feedback, announcements, subscriptions]) {
      await database.delete(table).where(eq(table.userId, userId));
    }
    await database.delete(accounts).where(eq(accounts.email, email));
    transaction.afterCommit(() => context.realtime.disconnectUsers([userId]));
  });
}
