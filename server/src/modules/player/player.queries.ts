import { eq, inArray, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/database.js';
import { users } from '../../db/schema.js';
import { requireFound } from '../../errors.js';
import type { Player } from './player.schema.js';

/** The only columns of `users` that other users may see. */
export const playerColumns = {
  id: users.id,
  kind: sql<Player['kind']>`case
    when ${users.deletedAt} is not null then 'former'
    when ${users.isGuest} then 'guest'
    else 'member' end`,
  displayName: users.displayName,
  gender: users.gender,
  grade: users.grade,
};

export function listPlayers(database: Queryable, userIds: string[]): Promise<Player[]> {
  return database
    .select(playerColumns)
    .from(users)
    .where(inArray(users.id, [...new Set(userIds)]));
}

export async function getPlayer(database: Queryable, userId: string): Promise<Player> {
  const [player] = await database.select(playerColumns).from(users).where(eq(users.id, userId));
  return requireFound(player, `userId=${userId}`);
}
