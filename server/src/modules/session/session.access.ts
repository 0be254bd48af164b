import { and, eq, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/database.js';
import { definePreparedStatement } from '../../db/preparedStatement.js';
import { memberships, sessions, type Role } from '../../db/schema.js';
import { requireFound } from '../../errors.js';
import { assertRole } from '../membership/membership.access.js';

const getSelectAccessStatement = definePreparedStatement((database) =>
  database
    .select({
      status: sessions.status,
      sequenceNumber: sessions.sequenceNumber,
      role: memberships.role,
    })
    .from(sessions)
    .leftJoin(
      memberships,
      and(
        eq(memberships.groupId, sessions.groupId),
        eq(memberships.userId, sql.placeholder('userId')),
        eq(memberships.status, 'active'),
      ),
    )
    .where(eq(sessions.id, sql.placeholder('sessionId')))
    .prepare('select_session_access'),
);

/** Checks the user's role in the session's group. A draft requires a leader. */
export async function requireSessionRole(
  database: Queryable,
  sessionId: string,
  userId: string,
  minimumRole: 'member' | 'coleader',
): Promise<{ role: Role; sequenceNumber: number }> {
  const [row] = await getSelectAccessStatement(database).execute({ sessionId, userId });
  const access = requireFound(row, `sessionId=${sessionId}`);
  const role = access.role ?? undefined;
  assertRole(role, access.status === 'draft' ? 'coleader' : minimumRole);
  return { role, sequenceNumber: access.sequenceNumber };
}
