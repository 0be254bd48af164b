import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns';
import { and, desc, eq, getTableColumns, lte, not } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { getOnlyRow } from '../../db/database.js';
import {
  announcements,
  groups,
  memberships,
  sessions,
  type AnnouncementType,
} from '../../db/schema.js';
import type { Transaction } from '../../db/transaction.js';
import type { BoardSession } from '../board/board.state.js';
import { readPage } from '../common.schema.js';
import { sendPush } from './push.service.js';

const PUSH_TITLE_BY_TYPE: Record<AnnouncementType, string> = {
  published: 'new session',
  changed: 'session changed',
  cancelled: 'session cancelled',
};

/** Saves an announcement for every member except `authorId`, and pushes it after the commit. */
export async function announceSession(
  context: Context,
  { database, afterCommit }: Transaction,
  session: BoardSession,
  type: AnnouncementType,
  authorId: string | null,
): Promise<void> {
  const members = await database
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(and(eq(memberships.groupId, session.groupId), eq(memberships.status, 'active')));
  const userIds = members.map(({ userId }) => userId).filter((userId) => userId !== authorId);
  if (userIds.length === 0) return;

  const sessionId = session.id;
  const createdAt = context.clock.now();
  await database
    .insert(announcements)
    .values(userIds.map((userId) => ({ userId, sessionId, type, createdAt })));

  const group = getOnlyRow(
    await database.select().from(groups).where(eq(groups.id, session.groupId)),
  );
  const title = `${group.name}: ${PUSH_TITLE_BY_TYPE[type]}`;
  const localStart = format(new TZDate(session.startsAt, session.timeZone), 'EEE d MMM, HH:mm');
  const body = `${localStart} at ${session.venue}`;
  afterCommit(() => {
    context.realtime.notifyAnnouncement(userIds, { sessionId });
    sendPush(context, { userIds, setting: 'isSessionPushEnabled', title, body });
  });
}

export async function listAnnouncements({ database }: Context, userId: string, offset: number) {
  const selectAnnouncements = (isUnreadOnly: boolean) =>
    database
      .select({
        ...getTableColumns(announcements),
        groupName: groups.name,
        startsAt: sessions.startsAt,
        endsAt: sessions.endsAt,
        venue: sessions.venue,
      })
      .from(announcements)
      .innerJoin(sessions, eq(sessions.id, announcements.sessionId))
      .innerJoin(groups, eq(groups.id, sessions.groupId))
      .innerJoin(
        memberships,
        and(
          eq(memberships.groupId, groups.id),
          eq(memberships.userId, userId),
          eq(memberships.status, 'active'),
        ),
      )
      .where(
        and(eq(announcements.userId, userId), isUnreadOnly ? not(announcements.isRead) : undefined),
      );

  const [page, unreadCount] = await Promise.all([
    readPage(
      selectAnnouncements(false).orderBy(desc(announcements.createdAt), desc(announcements.id)),
      offset,
    ),
    database.$count(selectAnnouncements(true).as('unread')),
  ]);
  return { ...page, unreadCount };
}

export async function markAnnouncementsRead(
  { database }: Context,
  userId: string,
  until: Date,
): Promise<void> {
  await database
    .update(announcements)
    .set({ isRead: true })
    .where(
      and(
        eq(announcements.userId, userId),
        lte(announcements.createdAt, until),
        not(announcements.isRead),
      ),
    );
}
