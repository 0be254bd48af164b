import { eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { getOnlyRow, type Queryable } from '../../db/database.js';
import { groups, memberships, seasons } from '../../db/schema.js';
import { runTransaction } from '../../db/transaction.js';
import { ApiError } from '../../errors.js';
import { lockAccount } from '../account/account.queries.js';
import { findMembership, writeGroup } from '../membership/membership.access.js';
import { assertRoomForMembership } from '../membership/membership.service.js';
import { getGroup } from './group.queries.js';
import type { GroupForm } from './group.schema.js';
import { generateInviteCode, isWellFormedInviteCode } from './inviteCode.js';

async function generateUnusedInviteCode(database: Queryable): Promise<string> {
  const inviteCode = generateInviteCode();
  const isUsed = (await database.$count(groups, eq(groups.inviteCode, inviteCode))) > 0;
  return isUsed ? generateUnusedInviteCode(database) : inviteCode;
}

async function lockCompleteAccount(database: Queryable, userId: string, now: Date): Promise<void> {
  const { isProfileComplete } = await lockAccount(database, userId, now);
  if (!isProfileComplete)
    throw new ApiError('PROFILE_INCOMPLETE', 'displayName and grade are not set');
}

export function createGroup(context: Context, userId: string, form: GroupForm) {
  const now = context.clock.now();
  return runTransaction(context.database, async ({ database }) => {
    await lockCompleteAccount(database, userId, now);
    await assertRoomForMembership(database, null, userId);
    const inviteCode = await generateUnusedInviteCode(database);
    const { id: groupId } = getOnlyRow(
      await database
        .insert(groups)
        .values({ ...form, inviteCode, ownerId: userId, createdAt: now })
        .returning(),
    );
    await database.insert(memberships).values({ groupId, userId, role: 'owner', joinedAt: now });
    await database.insert(seasons).values({ groupId, number: 1, startedAt: now });
    return getGroup(database, userId, groupId);
  });
}

export async function joinGroup(context: Context, userId: string, inviteCode: string) {
  const now = context.clock.now();
  // Counted first and refunded on success, so that parallel guesses count too.
  await context.rateLimiters.inviteCode.consume(userId);
  const groupDetail = await runTransaction(context.database, async ({ database }) => {
    await lockCompleteAccount(database, userId, now);
    const [group] = isWellFormedInviteCode(inviteCode)
      ? await database
          .select()
          .from(groups)
          .where(eq(groups.inviteCode, inviteCode))
          .for('no key update')
      : [];
    if (!group) throw new ApiError('INVITE_CODE_INVALID', 'no group has this inviteCode');

    const membership = await findMembership(database, group.id, userId);
    if (membership?.status === 'removed') {
      throw new ApiError(
        'MEMBER_REMOVED',
        'membership has status=removed; a leader must restore it',
      );
    }
    if (!membership) {
      await assertRoomForMembership(database, group.id, userId);
      await database
        .insert(memberships)
        .values({ groupId: group.id, userId, role: 'member', joinedAt: now });
    }
    return getGroup(database, userId, group.id);
  });
  await context.rateLimiters.inviteCode.refund(userId);
  return groupDetail;
}

export function updateGroup(context: Context, userId: string, groupId: string, form: GroupForm) {
  return writeGroup(context, { groupId, userId, minimumRole: 'coleader' }, async ({ database }) => {
    await database.update(groups).set(form).where(eq(groups.id, groupId));
    return getGroup(database, userId, groupId);
  });
}

export function regenerateInviteCode(context: Context, userId: string, groupId: string) {
  return writeGroup(context, { groupId, userId, minimumRole: 'coleader' }, async ({ database }) => {
    const inviteCode = await generateUnusedInviteCode(database);
    await database.update(groups).set({ inviteCode }).where(eq(groups.id, groupId));
    return getGroup(database, userId, groupId);
  });
}
