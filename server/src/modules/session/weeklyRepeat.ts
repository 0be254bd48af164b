import { TZDate } from '@date-fns/tz';
import { addWeeks } from 'date-fns';

/** Returns the first later week whose start is after `now`, at the same local times. */
export function getNextWeeklyTimes(
  { startsAt, endsAt, timeZone }: { startsAt: Date; endsAt: Date; timeZone: string },
  now: Date,
): { startsAt: Date; endsAt: Date } {
  const addLocalWeeks = (date: Date, weekCount: number) =>
    new Date(+addWeeks(new TZDate(date, timeZone), weekCount));
  let weekCount = 1;
  while (addLocalWeeks(startsAt, weekCount) <= now) weekCount += 1;
  const nextStartsAt = addLocalWeeks(startsAt, weekCount);
  return { startsAt: nextStartsAt, endsAt: new Date(+nextStartsAt + (+endsAt - +startsAt)) };
}
