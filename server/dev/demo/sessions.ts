import { addHours, subDays } from 'date-fns';
import { checkInAll, joinSession } from '../../src/modules/attendance/attendance.service.js';
import { confirmLeague, previewLeague } from '../../src/modules/league/league.service.js';
import type { SessionForm } from '../../src/modules/session/session.schema.js';
import {
  closeSession,
  createSession,
  startSession,
} from '../../src/modules/session/session.service.js';
import { playClubNight, type DemoContext } from './clubNight.js';

export interface DemoSession extends Partial<SessionForm> {
  groupId: string;
  leaderId: string;
  attendeeIds: string[];
  startsAt: Date;
}

const SESSION_HOURS = 3;

export async function publishDemoSession(
  context: DemoContext,
  { groupId, leaderId, attendeeIds, ...form }: DemoSession,
): Promise<string> {
  const { id: sessionId } = await createSession(
    context,
    leaderId,
    groupId,
    {
      endsAt: addHours(form.startsAt, SESSION_HOURS),
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      venue: 'Riverside Sports Hall',
      courts: [1, 2, 3, 4],
      capacity: 24,
      format: 'single',
      gameType: 'doubles',
      targetPoints: 21,
      isScoreCapped: false,
      selectionMode: 'minimizeRepeats',
      isAutoFillEnabled: false,
      isRepeatedWeekly: false,
      ...form,
    },
    'published',
  );
  for (const userId of attendeeIds) await joinSession(context, userId, { sessionId, userId });
  return sessionId;
}

export async function runDemoSession(
  context: DemoContext,
  session: DemoSession,
  until: Date,
): Promise<string> {
  const { leaderId, format, startsAt } = session;
  context.setTime(subDays(startsAt, 3));
  const sessionId = await publishDemoSession(context, session);
  context.setTime(startsAt);
  await checkInAll(context, leaderId, sessionId);
  await startSession(context, leaderId, sessionId);
  if (format === 'teamLeague') {
    const { teams } = await previewLeague(context, leaderId, sessionId, { format, teamCount: 4 });
    await confirmLeague(context, leaderId, sessionId, {
      format,
      teams: teams.map(({ memberIds }) => memberIds),
    });
  }
  if (format === 'individualLeague')
    await confirmLeague(context, leaderId, sessionId, { format, roundCount: 6 });
  await playClubNight(context, leaderId, sessionId, until);
  return sessionId;
}

export async function runPastDemoSession(
  context: DemoContext,
  session: DemoSession,
): Promise<void> {
  const sessionId = await runDemoSession(context, session, addHours(session.startsAt, 2));
  await closeSession(context, session.leaderId, sessionId, 'finish');
}
