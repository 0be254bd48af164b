import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { addWeeks } from 'date-fns/addWeeks';
import { set } from 'date-fns/set';
import * as v from 'valibot';

import { i18n } from '@/locales';
import type { Session, SessionForm } from '@/services/api/types';
import { createTextSchema } from '@/utils/validation';

export const FORMATS = ['single', 'teamLeague', 'individualLeague'] as const;
export const GAME_TYPES = ['doubles', 'singles'] as const;
export const TARGET_POINTS = [11, 15, 21] as const;
/** The cap that a leader may turn on. The server always caps games to 21. */
export const OPTIONAL_CAPS = { 11: 15, 15: 21, 21: null } as const;

const MAX_VENUE_LENGTH = 80;
const MIN_CAPACITY = 4;
const MAX_CAPACITY = 200;
const DEFAULT_START_HOUR = 19;
const DEFAULT_DURATION_HOURS = 3;
const DEFAULT_PLAYERS_PER_COURT = 6;

/** Combines the date of `startsAt` with the time of `endTime`. An earlier time means the next day. */
export function getEndsAt(startsAt: Date, endTime: Date): Date {
  const time = { hours: endTime.getHours(), minutes: endTime.getMinutes() };
  const sameDayEnd = set(startsAt, time);
  return sameDayEnd < startsAt ? set(addDays(startsAt, 1), time) : sameDayEnd;
}

export const sessionFormSchema = v.pipe(
  v.object({
    startsAt: v.date(),
    /** Only its time of day counts. */
    endTime: v.date(),
    venue: createTextSchema(
      1,
      MAX_VENUE_LENGTH,
      i18n.t('sessions.editor.venueInvalid', { max: MAX_VENUE_LENGTH }),
    ),
    isRepeatedWeekly: v.boolean(),
    courts: v.pipe(v.array(v.number()), v.nonEmpty(i18n.t('sessions.editor.courtsRequired'))),
    capacity: v.pipe(
      v.string(),
      v.trim(),
      v.check(
        (text) =>
          /^\d+$/.test(text) && Number(text) >= MIN_CAPACITY && Number(text) <= MAX_CAPACITY,
        i18n.t('sessions.editor.capacityInvalid'),
      ),
    ),
    format: v.picklist(FORMATS),
    gameType: v.picklist(GAME_TYPES),
    targetPoints: v.picklist(TARGET_POINTS),
    isScoreCapped: v.boolean(),
    isMixEnabled: v.boolean(),
    isAutoFillEnabled: v.boolean(),
  }),
  v.forward(
    v.partialCheck(
      [['startsAt'], ['endTime']],
      ({ startsAt, endTime }) => getEndsAt(startsAt, endTime) > startsAt,
      i18n.t('sessions.editor.endEqualsStart'),
    ),
    ['endTime'],
  ),
);

export type SessionFormValues = v.InferOutput<typeof sessionFormSchema>;

export function listCourts(courtCount: number): number[] {
  return Array.from({ length: courtCount }, (_, index) => index + 1);
}

export function toFormValues(session: Session): SessionFormValues {
  const targetPoints = TARGET_POINTS.find((points) => points === session.targetPoints) ?? 21;
  return {
    startsAt: new Date(session.startsAt),
    endTime: new Date(session.endsAt),
    venue: session.venue,
    isRepeatedWeekly: session.isRepeatedWeekly,
    courts: session.courts,
    capacity: String(session.capacity),
    format: session.format,
    gameType: session.gameType,
    targetPoints,
    isScoreCapped: session.maxPoints !== null && session.maxPoints === OPTIONAL_CAPS[targetPoints],
    isMixEnabled: session.selectionMode === 'minimizeRepeats',
    isAutoFillEnabled: session.isAutoFillEnabled,
  };
}

/** Starts from `previousSession` on its next weekday, or else from the next evening. */
export function getNewSessionValues(
  courtCount: number,
  previousSession: Session | undefined,
  now: Date,
): SessionFormValues {
  if (previousSession) {
    const values = toFormValues(previousSession);
    let startsAt = addWeeks(values.startsAt, 1);
    while (startsAt <= now) startsAt = addWeeks(startsAt, 1);
    // A second repeating session would double the series.
    return { ...values, startsAt, isRepeatedWeekly: false };
  }

  const thisEvening = set(now, {
    hours: DEFAULT_START_HOUR,
    minutes: 0,
    seconds: 0,
    milliseconds: 0,
  });
  const startsAt = thisEvening > now ? thisEvening : addDays(thisEvening, 1);
  return {
    startsAt,
    endTime: addHours(startsAt, DEFAULT_DURATION_HOURS),
    venue: '',
    isRepeatedWeekly: false,
    courts: listCourts(courtCount),
    capacity: String(courtCount * DEFAULT_PLAYERS_PER_COURT),
    format: 'single',
    gameType: 'doubles',
    targetPoints: 21,
    isScoreCapped: false,
    isMixEnabled: false,
    isAutoFillEnabled: false,
  };
}

export function toSessionForm({
  startsAt,
  endTime,
  capacity,
  isMixEnabled,
  ...values
}: SessionFormValues): SessionForm {
  return {
    ...values,
    startsAt: startsAt.toISOString(),
    endsAt: getEndsAt(startsAt, endTime).toISOString(),
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    capacity: Number(capacity),
    selectionMode: isMixEnabled ? 'minimizeRepeats' : 'fewestGamesFirst',
  };
}
