import { and, asc, eq, inArray, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { getOnlyRow, type Queryable } from '../../db/database.js';
import { groups, guests, memberships, sessions, users } from '../../db/schema.js';
import { readConsistently } from '../../db/transaction.js';
import { readCachedBoard } from '../board/board.cache.js';
import { getPlayerStatus } from '../board/playerStatus.js';
import { isLeaderRole, requireRole } from '../membership/membership.access.js';
import { playerColumns } from '../player/player.queries.js';
import { getSessionSummaryColumns } from '../session/session.queries.js';
import type { GroupDetail, GroupSummary } from './group.schema.js';

export function listGroups(context: Context, userId: string): Promise<GroupSummary[]> {
  return readConsistently(context.database, async (database) => {
    const groupRows = await database
      .select({
        id: groups.id,
        name: groups.name,
        courtCount: groups.courtCount,
        role: memberships.role,
        memberCount: sql<number>`(select count(*)::int from memberships as member
          where member.group_id = ${groups.id} and member.status = 'active')`,
      })
      .from(memberships)
      .innerJoin(groups, eq(groups.id, memberships.groupId))
      .where(and(eq(memberships.userId, userId), eq(memberships.status, 'active')))
      .orderBy(asc(memberships.joinedAt), asc(groups.id));

    const openSessions = await database
      .select(getSessionSummaryColumns(userId))
      .from(sessions)
      .where(
        and(
          inArray(
            sessions.groupId,
            groupRows.map(({ id }) => id),
          ),
          inArray(sessions.status, ['published', 'live']),
        ),
      )
      .orderBy(asc(sessions.startsAt), asc(sessions.id));

    const summaries: GroupSummary[] = [];
    for (const group of groupRows) {
      const groupSessions = openSessions.filter(({ groupId }) => groupId === group.id);
      const liveSessions = groupSessions.filter(({ status }) => status === 'live');
      const liveSession =
        liveSessions.findLast(({ isAttending }) => isAttending) ?? liveSessions.at(-1) ?? null;
      summaries.push({
        ...group,
        liveSession,
        playerStatus: liveSession?.isAttending
          ? getPlayerStatus(
              await readCachedBoard(context.boardCache, database, liveSession),
              userId,
              context.clock.now(),
            )
          : null,
        nextSession: groupSessions.find(({ status }) => status === 'published') ?? null,
      });
    }
    return summaries;
  });
}

export async function getGroup(
  database: Queryable,
  userId: string,
  groupId: string,
): Promise<GroupDetail> {
  const role = await requireRole(database, groupId, userId, 'member');
  const isLeader = isLeaderRole(role);
  const group = getOnlyRow(await database.select().from(groups).where(eq(groups.id, groupId)));
  const nameOrder = sql`lower(${users.displayName}), ${users.id}`;
  const members = await database
    .select({
      ...playerColumns,
      role: memberships.role,
      status: memberships.status,
      joinedAt: memberships.joinedAt,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(eq(memberships.groupId, groupId))
    .orderBy(asc(memberships.role), nameOrder);
  const guestQuery = database
    .select(playerColumns)
    .from(guests)
    .innerJoin(users, eq(users.id, guests.userId))
    .where(eq(guests.groupId, groupId))
    .orderBy(nameOrder);

  return {
    ...group,
    role,
    inviteCode: isLeader ? group.inviteCode : null,
    members: members.filter(({ status }) => status === 'active'),
    removedMembers: isLeader ? members.filter(({ status }) => status === 'removed') : [],
    guests: isLeader ? await guestQuery : [],
  };
}
