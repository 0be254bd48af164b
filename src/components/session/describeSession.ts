import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import * as Linking from 'expo-linking';

import { i18n } from '@/locales';
import type { SessionDetail, SessionSummary } from '@/services/api/types';
import { formatLongDate, formatTimeRange } from '@/utils/dates';
import { getPlayerName } from '@/utils/players';
import { joinDetails } from '@/utils/text';

export function describeSignUps({ attendeeCount, capacity }: SessionSummary): string {
  return i18n.t('sessions.signedUp', { count: attendeeCount, capacity });
}

export function describeSpots({ attendeeCount, capacity }: SessionSummary): string {
  return attendeeCount >= capacity
    ? i18n.t('sessions.full')
    : i18n.t('sessions.spotsLeft', { count: capacity - attendeeCount });
}

export function describeCountdown(startsAt: string, now: number): string {
  const minuteCount = differenceInMinutes(startsAt, now, { roundingMethod: 'ceil' });
  const dayCount = differenceInCalendarDays(startsAt, now);
  if (minuteCount < 1) return i18n.t('sessions.status.starting');
  if (minuteCount < 60) return i18n.t('sessions.status.inMinutes', { count: minuteCount });
  if (dayCount === 0)
    return i18n.t('sessions.status.inHours', { count: Math.round(minuteCount / 60) });
  return i18n.t('sessions.status.inDays', { count: dayCount });
}

/** The format, game type, target and court count, as short phrases. */
export function listSessionFacts({
  format,
  gameType,
  targetPoints,
  maxPoints,
  courts,
}: SessionSummary): string[] {
  const hasOptionalCap = maxPoints !== null && targetPoints !== 21;
  return [
    i18n.t(`sessions.formats.${format}`),
    i18n.t(`sessions.gameTypes.${gameType}`),
    hasOptionalCap
      ? i18n.t('sessions.cappedTarget', { points: targetPoints, cap: maxPoints })
      : i18n.t('sessions.target', { points: targetPoints }),
    i18n.t('sessions.courtCount', { count: courts.length }),
  ];
}

/** The session and its sign-up list as a message for the club's chat. */
export function buildSessionMessage(session: SessionDetail): string {
  const attendees = session.attendees.filter(({ state }) => state !== 'left');
  return [
    session.groupName,
    joinDetails(
      formatLongDate(session.startsAt),
      formatTimeRange(session.startsAt, session.endsAt),
    ),
    session.venue,
    joinDetails(...listSessionFacts(session)),
    '',
    describeSignUps(session),
    ...attendees.map((attendee, index) => `${index + 1}. ${getPlayerName(attendee)}`),
    '',
    i18n.t('sessions.shareLink', { link: Linking.createURL(`session/${session.id}`) }),
  ].join('\n');
}

/** Whether players can be signed up and checked in. */
export function isSessionOpen({ status }: SessionSummary): boolean {
  return status === 'published' || status === 'live';
}
