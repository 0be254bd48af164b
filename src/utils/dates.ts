import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';

type DateInput = Date | string | number;

/** Returns a formatter for the device's locale and time zone. */
function createFormatter(options: Intl.DateTimeFormatOptions) {
  // A format is slow to create and fixes its time zone, while the device's zone can change.
  const formatsByOffset = new Map<number, Intl.DateTimeFormat>();
  return (date: DateInput) => {
    const offset = new Date().getTimezoneOffset();
    const format = formatsByOffset.get(offset) ?? new Intl.DateTimeFormat(undefined, options);
    formatsByOffset.set(offset, format);
    return format.format(new Date(date));
  };
}

/** "7:00 PM" */
export const formatTime = createFormatter({ hour: 'numeric', minute: '2-digit' });
/** "Tue" */
export const formatWeekday = createFormatter({ weekday: 'short' });
/** "Jan" */
export const formatShortMonth = createFormatter({ month: 'short' });
/** "Jan 2027" */
export const formatMonthWithYear = createFormatter({ month: 'short', year: 'numeric' });
/** "19 Jan" */
export const formatShortDate = createFormatter({ day: 'numeric', month: 'short' });
/** "Tuesday 19 January" */
export const formatLongDate = createFormatter({ weekday: 'long', day: 'numeric', month: 'long' });
/** "19 Jan 2027" */
export const formatDateWithYear = createFormatter({
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});

/** "7:00 – 10:00 PM". Hermes has no `Intl.DateTimeFormat.prototype.formatRange`. */
export function formatTimeRange(start: DateInput, end: DateInput): string {
  const startText = formatTime(start);
  const endText = formatTime(end);
  const dayPeriod = /\D+$/.exec(endText)?.[0];
  const isSharedPeriod = dayPeriod !== undefined && startText.endsWith(dayPeriod);
  return `${isSharedPeriod ? startText.slice(0, -dayPeriod.length) : startText} – ${endText}`;
}

/** "19 Jan" in the current year, and "19 Jan 2026" in any other. */
export function formatPastDate(date: DateInput): string {
  return isThisYear(date) ? formatShortDate(date) : formatDateWithYear(date);
}

/** When a message arrived: "7:00 PM" today, and "19 Jan" on any other day. */
export function formatTimeOrDate(date: DateInput): string {
  return isToday(date) ? formatTime(date) : formatPastDate(date);
}

/** "6:41", in minutes and seconds. */
export function formatElapsedTime(elapsedMs: number): string {
  const seconds = Math.max(0, Math.floor(elapsedMs / 1000));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
