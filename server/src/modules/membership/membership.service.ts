import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import type { Queryable } from '../../db/database.js';
import { groups, memberships, type Role } from '../../db/schema.js';
import type { Transaction } from '../../db/transaction.js';
import { ApiError, requireFound } from '../../errors.js';
import { assertBelowLimit } from '../../limits.js';
import { withdrawAttendee } from '../attendance/attendance.rules.js';
import { writeBoardAsSystem } from '../board/board.write.js';
import { lockOpenSessionsOfGroups } from '../session/session.locks.js';
import { assertRole, findMembership, matchMembership, writeGroup } from './membership.access.js';

interface MemberTarget {
  groupId: string;
  userId: string;
}

async function getActiveRole(
  database: Queryable,
  { groupId, userId }: MemberTarget,
): Promise<Role> {
  const membership = await findMembership(database, groupId, userId);
  return requireFound(
    membership?.status === 'active' ? membership.role : undefined,
    `an active membership of userId=${userId}`,
  );
}

/** Only the owner changes a co-leader, and nobody changes the owner. */
function assertCanManage(actorRole: Role, targetRole: Role): void {
  if (targetRole === 'owner') throw new ApiError('FORBIDDEN', 'targetRole=owner cannot be changed');
  if (targetRole === 'coleader') assertRole(actorRole, 'owner');
}

export async function assertRoomForMembership(
  database: Queryable,
  groupId: string | null,
  userId: string,
): Promise<void> {
  const isActive = eq(memberships.status, 'active');
  assertBelowLimit(
    'GROUP_LIMIT_REACHED',
    await database.$count(memberships, and(eq(memberships.userId, userId), isActive)),
  );
  if (groupId === null) return;
  assertBelowLimit(
    'MEMBER_LIMIT_REACHED',
    await database.$count(memberships, and(eq(memberships.groupId, groupId), isActive)),
  );
}

/** Takes a member or guest off every open session of the group, and closes their sockets. */
export async function withdrawFromGroup(
  context: Context,
  transaction: Transaction,
  { groupId, userId }: MemberTarget,
): Promise<void> {
  for (const sessionId of await lockOpenSessionsOfGroups(transaction.database, [groupId])) {
    await writeBoardAsSystem(context, transaction, sessionId, (board, { now }) => {
      withdrawAttendee(board, userId, now);
    });
  }
  transaction.afterCommit(() => context.realtime.disconnectUsers([userId]));
}

/** The previous owner becomes a co-leader. */
export async function assignOwner(
  context: Context,
  { database, afterCommit }: Transaction,
  { groupId, userId }: MemberTarget,
): Promise<void> {
  await database
    .update(memberships)
    .set({ role: 'coleader' })
    .where(and(eq(memberships.groupId, groupId), eq(memberships.role, 'owner')));
  await database.update(memberships).set({ role: 'owner' }).where(matchMembership(groupId, userId));
  await database.update(groups).set({ ownerId: userId }).where(eq(groups.id, groupId));
  afterCommit(() => context.realtime.disconnectUsers([userId]));
}

export function transferOwnership(context: Context, actorId: string, target: MemberTarget) {
  return writeGroup(
    context,
    { groupId: target.groupId, userId: actorId, minimumRole: 'owner' },
    async (transaction) => {
      await getActiveRole(transaction.database, target);
      await assignOwner(context, transaction, target);
    },
  );
}

export function changeRole(
  context: Context,
  actorId: string,
  target: MemberTarget,
  role: 'coleader' | 'member',
) {
  const { groupId, userId } = target;
  return writeGroup(
    context,
    { groupId, userId: actorId, minimumRole: 'coleader' },
    async ({ database, afterCommit }, actorRole) => {
      const targetRole = await getActiveRole(database, target);
      if (targetRole === role) return;
      assertCanManage(actorRole, targetRole);
      await database.update(memberships).set({ role }).where(matchMembership(groupId, userId));
      afterCommit(() => context.realtime.disconnectUsers([userId]));
    },
  );
}

export function removeMember(context: Context, actorId: string, target: MemberTarget) {
  const { groupId, userId } = target;
  return writeGroup(
    context,
    { groupId, userId: actorId, minimumRole: 'coleader' },
    async (transaction, actorRole) => {
      assertCanManage(actorRole, await getActiveRole(transaction.database, target));
      await transaction.database
        .update(memberships)
        .set({ status: 'removed', role: 'member' })
        .where(matchMembership(groupId, userId));
      await withdrawFromGroup(context, transaction, target);
    },
  );
}

export function restoreMember(
  context: Context,
  actorId: string,
  { groupId, userId }: MemberTarget,
) {
  return writeGroup(
    context,
    { groupId, userId: actorId, minimumRole: 'coleader' },
    async ({ database }) => {
      const { status } = requireFound(
        await findMembership(database, groupId, userId),
        `a membership of userId=${userId}`,
      );
      if (status === 'active') return;
      await assertRoomForMembership(database, groupId, userId);
      await database
        .update(memberships)
        .set({ status: 'active', joinedAt: context.clock.now() })
        .where(matchMembership(groupId, userId));
    },
  );
}

export function leaveGroup(context: Context, userId: string, groupId: string) {
  return writeGroup(
    context,
    { groupId, userId, minimumRole: 'member' },
    async (transaction, role) => {
      if (role === 'owner') {
        throw new ApiError(
          'OWNER_CANNOT_LEAVE',
          'role=owner must transfer ownership or delete the group',
        );
      }
      await transaction.database.delete(memberships).where(matchMembership(groupId, userId));
      await withdrawFromGroup(context, transaction, { groupId, userId });
    },
  );
}
