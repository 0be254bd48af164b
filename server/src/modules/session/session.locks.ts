import { and, asc, eq, inArray, ne, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/database.js';
import { attendances, sessions } from '../../db/schema.js';

/** Locks in id order, so that transactions that write several boards do not deadlock. */
async function lockOpenSessions(database: Queryable, condition: SQL): Promise<string[]> {
  const rows = await database
    .select({ id: sessions.id })
    .from(sessions)
    .where(and(condition, ne(sessions.status, 'closed')))
    .orderBy(asc(sessions.id))
    .for('no key update');
  return rows.map(({ id }) => id);
}

export function lockOpenSessionsOfGroups(database: Queryable, groupIds: string[]) {
  return lockOpenSessions(database, inArray(sessions.groupId, groupIds));
}

export function lockOpenSessionsOfAttendee(database: Queryable, userId: string) {
  const attendedSessionIds = database
    .select({ id: attendances.sessionId })
    .from(attendances)
    .where(eq(attendances.userId, userId));
  return lockOpenSessions(database, inArray(sessions.id, attendedSessionIds));
}
