import { sql } from 'drizzle-orm';
import type { Context } from '../context.js';
import { listSessionIds } from './realtime.js';

/**
 * Disconnects this process's sockets whose token or membership is gone. The request that revokes
 * access does so at once, but its message is lost if Redis, or its own process, fails just then.
 */
export async function disconnectRevokedSockets({ database, realtime }: Context): Promise<void> {
  const sockets = realtime.listLocalSockets();
  if (sockets.length === 0) return;
  const claims = sockets.map((socket, index) => ({
    index,
    token_hash: socket.data.tokenHash,
    session_ids: listSessionIds(socket),
  }));
  const { rows } = await database.execute<{ index: number }>(sql`
    select claim.index
    from json_to_recordset(${JSON.stringify(claims)})
      as claim(index int, token_hash text, session_ids uuid[])
    left join auth_tokens using (token_hash)
    left join lateral unnest(claim.session_ids) as joined(session_id) on true
    left join sessions on sessions.id = joined.session_id
    left join memberships on memberships.group_id = sessions.group_id
      and memberships.user_id = auth_tokens.user_id
      and memberships.status = 'active'
      and (sessions.status <> 'draft' or memberships.role <> 'member')
    where auth_tokens.user_id is null or (sessions.id is not null and memberships.role is null)`);
  for (const { index } of rows) sockets[index]?.disconnect();
}
