import { and, asc, eq, inArray } from 'drizzle-orm';
import type { Context } from '../../context.js';
import type { Queryable } from '../../db/database.js';
import { groups, memberships, type Role } from '../../db/schema.js';
import { runTransaction, type Transaction } from '../../db/transaction.js';
import { ApiError } from '../../errors.js';

const RANK_BY_ROLE: Record<Role, number> = { member: 0, coleader: 1, owner: 2 };

export function isLeaderRole(role: Role): boolean {
  return role !== 'member';
}

export function matchMembership(groupId: string, userId: string) {
  return and(eq(memberships.groupId, groupId), eq(memberships.userId, userId));
}

export async function findMembership(database: Queryable, groupId: string, userId: string) {
  const [membership] = await database
    .select()
    .from(memberships)
    .where(matchMembership(groupId, userId));
  return membership;
}

/** `role` is undefined for a user without an active membership. */
export function assertRole(role: Role | undefined, minimumRole: Role): asserts role is Role {
  if (role === undefined)
    throw new ApiError('NOT_A_MEMBER', 'user is not an active member of the group');
  if (RANK_BY_ROLE[role] < RANK_BY_ROLE[minimumRole]) {
    throw new ApiError('FORBIDDEN', `role=${role} is below minimumRole=${minimumRole}`);
  }
}

export async function requireRole(
  database: Queryable,
  groupId: string,
  userId: string,
  minimumRole: Role,
): Promise<Role> {
  const membership = await findMembership(database, groupId, userId);
  const role = membership?.status === 'active' ? membership.role : undefined;
  assertRole(role, minimumRole);
  return role;
}

export async function lockGroups(database: Queryable, groupIds: string[]): Promise<void> {
  await database
    .select({ id: groups.id })
    .from(groups)
    .where(inArray(groups.id, groupIds))
    .orderBy(asc(groups.id))
    .for('no key update');
}

/** Runs `write` with the group's row locked, after checking the user's role. */
export function writeGroup<Result>(
  context: Context,
  { groupId, userId, minimumRole }: { groupId: string; userId: string; minimumRole: Role },
  write: (transaction: Transaction, role: Role) => Promise<Result>,
): Promise<Result> {
  return runTransaction(context.database, async (transaction) => {
    await lockGroups(transaction.database, [groupId]);
    return write(
      transaction,
      await requireRole(transaction.database, groupId, userId, minimumRole),
    );
  });
}
