import { and, desc, eq, isNull } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { getOnlyRow } from '../../db/database.js';
import { seasons } from '../../db/schema.js';
import { assertBelowLimit } from '../../limits.js';
import { requireRole, writeGroup } from '../membership/membership.access.js';

export async function listSeasons({ database }: Context, userId: string, groupId: string) {
  await requireRole(database, groupId, userId, 'member');
  return database
    .select()
    .from(seasons)
    .where(eq(seasons.groupId, groupId))
    .orderBy(desc(seasons.number));
}

export function startSeason(context: Context, userId: string, groupId: string, name: string) {
  return writeGroup(context, { groupId, userId, minimumRole: 'coleader' }, async ({ database }) => {
    const now = context.clock.now();
    const { number } = getOnlyRow(
      await database
        .update(seasons)
        .set({ endedAt: now })
        .where(and(eq(seasons.groupId, groupId), isNull(seasons.endedAt)))
        .returning(),
    );
    assertBelowLimit('SEASON_LIMIT_REACHED', number);
    return getOnlyRow(
      await database
        .insert(seasons)
        .values({ groupId, number: number + 1, name: name || null, startedAt: now })
        .returning(),
    );
  });
}
