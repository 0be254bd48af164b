import {
  addDays,
  addMinutes,
  nextSunday,
  nextTuesday,
  previousTuesday,
  roundToNearestMinutes,
  set,
  subDays,
  subMinutes,
  subWeeks,
} from 'date-fns';
import { and, eq, gt } from 'drizzle-orm';
import type { Context } from '../../src/context.js';
import { getOnlyRow } from '../../src/db/database.js';
import { accounts, groups, memberships, sessions } from '../../src/db/schema.js';
import { updateProfile } from '../../src/modules/account/account.service.js';
import { markAnnouncementsRead } from '../../src/modules/announcement/announcement.service.js';
import { signIn } from '../../src/modules/auth/auth.service.js';
import { createGroup, joinGroup } from '../../src/modules/group/group.service.js';
import { changeRole } from '../../src/modules/membership/membership.service.js';
import { startSeason } from '../../src/modules/ranking/season.service.js';
import type { DemoContext } from './clubNight.js';
import { DEMO_MEMBERS } from './members.js';
import { publishDemoSession, runDemoSession, runPastDemoSession } from './sessions.js';

const CLUB_NAME = 'Tuesday Shuttlers';
const PAST_FORMATS = [
  'single',
  'single',
  'single',
  'teamLeague',
  'single',
  'individualLeague',
] as const;

const setLocalTime = (date: Date, hours: number, minutes = 0) =>
  set(date, { hours, minutes, seconds: 0, milliseconds: 0 });

function createDemoContext(context: Context): DemoContext {
  let time = context.clock.now();
  return {
    ...context,
    pushSender: null,
    clock: { now: () => time },
    setTime(nextTime) {
      time = nextTime;
    },
  };
}

async function createMembers(context: DemoContext): Promise<string[]> {
  const userIds = [];
  for (const { email, profile } of DEMO_MEMBERS) {
    const { user } = await signIn(context.database, email, context.clock.now());
    await updateProfile(context, user.id, profile);
    userIds.push(user.id);
  }
  return userIds;
}

async function createClub(context: DemoContext, name: string, userIds: string[]) {
  const leaderId = getOnlyRow(userIds);
  const { id: groupId, inviteCode } = await createGroup(context, leaderId, { name, courtCount: 4 });
  for (const userId of userIds) {
    context.setTime(addMinutes(context.clock.now(), 1));
    await joinGroup(context, userId, inviteCode ?? '');
  }
  return { groupId, leaderId };
}

async function seedClubs(context: DemoContext, now: Date): Promise<void> {
  context.setTime(subWeeks(now, 10));
  const userIds = await createMembers(context);
  const club = await createClub(context, CLUB_NAME, userIds);
  const sundayClub = await createClub(context, 'Sunday Smash', [
    ...userIds.slice(10, 22),
    ...userIds.slice(0, 2),
  ]);
  await changeRole(
    context,
    club.leaderId,
    { ...club, userId: getOnlyRow(userIds.slice(2)) },
    'coleader',
  );

  for (const [index, format] of PAST_FORMATS.entries()) {
    if (index === 2) await startSeason(context, club.leaderId, club.groupId, 'Club championship');
    const startsAt = setLocalTime(
      subWeeks(previousTuesday(subDays(now, 1)), PAST_FORMATS.length - 1 - index),
      19,
    );
    // The demo leader and member come every week; the others take turns to stay away.
    const regulars = userIds.filter(
      (_, userIndex) => userIndex < 2 || (userIndex + index) % 4 !== 0,
    );
    await runPastDemoSession(context, {
      ...club,
      startsAt,
      format,
      attendeeIds: regulars.slice(0, format === 'single' ? 22 : 16),
    });
  }

  context.setTime(now);
  for (const userId of userIds) await markAnnouncementsRead(context, userId, now);
  await publishDemoSession(context, {
    ...club,
    startsAt: setLocalTime(nextTuesday(addDays(now, 1)), 19),
    attendeeIds: userIds.slice(0, 17),
    isRepeatedWeekly: true,
  });
  await publishDemoSession(context, {
    ...sundayClub,
    startsAt: setLocalTime(nextSunday(now), 9, 30),
    venue: 'Northgate Leisure Centre',
    format: 'teamLeague',
    courts: [1, 2, 3],
    capacity: 12,
    attendeeIds: userIds.slice(10, 19),
  });
}

/** Starts a session of the demo club unless one is live, so that each day's run has a board. */
async function seedLiveSession(context: DemoContext, now: Date): Promise<void> {
  const { database } = context;
  const [club] = await database
    .select()
    .from(groups)
    .where(eq(groups.name, CLUB_NAME))
    .orderBy(groups.createdAt);
  if (!club?.ownerId) return;
  const isLive = and(
    eq(sessions.groupId, club.id),
    eq(sessions.status, 'live'),
    gt(sessions.endsAt, now),
  );
  if ((await database.$count(sessions, isLive)) > 0) return;

  const members = await database
    .select()
    .from(memberships)
    .where(and(eq(memberships.groupId, club.id), eq(memberships.status, 'active')))
    .orderBy(memberships.joinedAt)
    .limit(22);
  const startsAt = roundToNearestMinutes(subMinutes(now, 50), { nearestTo: 15 });
  await runDemoSession(
    context,
    {
      groupId: club.id,
      leaderId: club.ownerId,
      startsAt,
      attendeeIds: members.map(({ userId }) => userId),
    },
    now,
  );
}

export async function seedDemoData(context: Context): Promise<void> {
  const now = context.clock.now();
  const demoContext = createDemoContext(context);
  if ((await context.database.$count(accounts)) === 0) await seedClubs(demoContext, now);
  await seedLiveSession(demoContext, now);
}
