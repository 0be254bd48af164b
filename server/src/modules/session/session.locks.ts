import { and, asc, eq, inArray, ne, type SQL } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import type { Queryable } from '../../db/database.js';
import { attendances, guests, memberships, sessions } from '../../db/schema.js';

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

/** Locks the open sessions that the player attends or could join, and returns those attended. */
export async function lockOpenSessionsOfPlayer(
  database: Queryable,
  userId: string,
): Promise<string[]> {
  const selectAttendedSessions = () =>
    database
      .select({ id: sessions.id })
      .from(attendances)
      .innerJoin(sessions, eq(sessions.id, attendances.sessionId))
      .where(and(eq(attendances.userId, userId), ne(sessions.status, 'closed')));
  const groupIds = union(
    database
      .select({ id: memberships.groupId })
      .from(memberships)
      .where(eq(memberships.userId, userId)),
    database.select({ id: guests.groupId }).from(guests).where(eq(guests.userId, userId)),
  );
  const sessionIds = union(
    selectAttendedSessions(),
    database.select({ id: sessions.id }).from(sessions).where(inArray(sessions.groupId, groupIds)),
  );
  await lockOpenSessions(database, inArray(sessions.id, sessionIds));
  // A separate statement after the locks, so that it sees a sign-up that they waited for.
  return (await selectAttendedSessions()).map(({ id }) => id);
}
