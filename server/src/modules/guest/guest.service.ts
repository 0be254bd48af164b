import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { getOnlyRow, type Queryable } from '../../db/database.js';
import { guests, users } from '../../db/schema.js';
import { ApiError } from '../../errors.js';
import { assertBelowLimit } from '../../limits.js';
import { writeGroup } from '../membership/membership.access.js';
import { withdrawFromGroup } from '../membership/membership.service.js';
import { getPlayer } from '../player/player.queries.js';
import type { Profile } from '../player/player.schema.js';
import { anonymisePlayer, updatePlayer } from '../player/player.service.js';

interface GuestTarget {
  groupId: string;
  userId: string;
}

export async function assertGuestOfGroup(
  database: Queryable,
  { groupId, userId }: GuestTarget,
): Promise<void> {
  if (
    (await database.$count(guests, and(eq(guests.groupId, groupId), eq(guests.userId, userId)))) ===
    0
  ) {
    throw new ApiError('NOT_FOUND', `userId=${userId} does not belong to groupId=${groupId}`);
  }
}

export function createGuest(context: Context, actorId: string, groupId: string, profile: Profile) {
  return writeGroup(
    context,
    { groupId, userId: actorId, minimumRole: 'coleader' },
    async ({ database }) => {
      assertBelowLimit(
        'GUEST_LIMIT_REACHED',
        await database.$count(guests, eq(guests.groupId, groupId)),
      );
      const { id: userId } = getOnlyRow(
        await database
          .insert(users)
          .values({ ...profile, isGuest: true, createdAt: context.clock.now() })
          .returning(),
      );
      await database.insert(guests).values({ groupId, userId });
      return getPlayer(database, userId);
    },
  );
}

export function updateGuest(
  context: Context,
  actorId: string,
  guest: GuestTarget,
  profile: Profile,
) {
  return writeGroup(
    context,
    { groupId: guest.groupId, userId: actorId, minimumRole: 'coleader' },
    async (transaction) => {
      await assertGuestOfGroup(transaction.database, guest);
      await updatePlayer(context, transaction, guest.userId, profile);
      return getPlayer(transaction.database, guest.userId);
    },
  );
}

export function anonymiseGuest(context: Context, actorId: string, guest: GuestTarget) {
  return writeGroup(
    context,
    { groupId: guest.groupId, userId: actorId, minimumRole: 'coleader' },
    async (transaction) => {
      await assertGuestOfGroup(transaction.database, guest);
      await transaction.database.delete(guests).where(eq(guests.userId, guest.userId));
      await withdrawFromGroup(context, transaction, guest);
      await anonymisePlayer(context, transaction, guest.userId);
    },
  );
}
