import { and, asc, desc, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { getOnlyRow, type Queryable } from '../../db/database.js';
import { attendances, groups, memberships, sessions, users } from '../../db/schema.js';
import { readPage } from '../common.schema.js';
import { isLeaderRole, requireRole } from '../membership/membership.access.js';
import { playerColumns } from '../player/player.queries.js';
import { requireSessionRole } from './session.access.js';
import type { SessionDetail, SessionListQuery } from './session.schema.js';

export function getSessionSummaryColumns(userId: string) {
  // A closed session counts everyone who came, also those who left before its end.
  const seatHolders = sql`from attendances where attendances.session_id = sessions.id
    and (attendances.state <> 'left' or (sessions.status = 'closed' and attendances.checked_in))`;
  return {
    ...getTableColumns(sessions),
    attendeeCount: sql<number>`(select count(*)::int ${seatHolders})`,
    isAttending: sql<boolean>`exists(select ${seatHolders} and attendances.user_id = ${userId})`,
  };
}

export async function listSessions(
  { database }: Context,
  userId: string,
  groupId: string,
  { period, offset }: SessionListQuery,
) {
  const role = await requireRole(database, groupId, userId, 'member');
  const isUpcoming = inArray(
    sessions.status,
    isLeaderRole(role) ? ['draft', 'published', 'live'] : ['published', 'live'],
  );
  return readPage(
    database
      .select(getSessionSummaryColumns(userId))
      .from(sessions)
      .where(
        and(
          eq(sessions.groupId, groupId),
          period === 'past' ? eq(sessions.status, 'closed') : isUpcoming,
        ),
      )
      .orderBy(
        period === 'past' ? desc(sessions.startsAt) : asc(sessions.startsAt),
        asc(sessions.id),
      ),
    offset,
  );
}

export async function getSession(
  database: Queryable,
  userId: string,
  sessionId: string,
): Promise<SessionDetail> {
  const { role } = await requireSessionRole(database, sessionId, userId, 'member');
  const sessionGames = sql`from games where games.session_id = sessions.id`;
  const session = getOnlyRow(
    await database
      .select({
        ...getSessionSummaryColumns(userId),
        groupName: groups.name,
        hasGames: sql<boolean>`exists(select ${sessionGames})`,
        onCourtGameCount: sql<number>`(select count(*)::int ${sessionGames} and games.status = 'onCourt')`,
      })
      .from(sessions)
      .innerJoin(groups, eq(groups.id, sessions.groupId))
      .where(eq(sessions.id, sessionId)),
  );
  const attendees = await database
    .select({
      ...playerColumns,
      role: memberships.role,
      checkedIn: attendances.checkedIn,
      state: attendances.state,
    })
    .from(attendances)
    .innerJoin(users, eq(users.id, attendances.userId))
    .leftJoin(
      memberships,
      and(eq(memberships.groupId, session.groupId), eq(memberships.userId, users.id)),
    )
    .where(eq(attendances.sessionId, sessionId))
    .orderBy(asc(attendances.signedUpAt), asc(users.id));
  return { ...session, role, attendees };
}
