import { TZDate } from '@date-fns/tz';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

/** An IANA name. Null or undefined means the device's zone. */
type TimeZone = string | null | undefined;
type Instant = string | number | Date;

/** Falls back to the device's zone when `timeZone` is newer than the client's time zone data. */
export function toZonedDate(instant: Instant, timeZone?: TimeZone): Date {
  const date = new Date(instant);
  const zonedDate = timeZone ? new TZDate(date, timeZone) : date;
  return Number.isNaN(zonedDate.getTime()) ? date : zonedDate;
}

/** Returns the `YYYY-MM-DD` day on which `instant` falls in `timeZone`. */
export function getCalendarDate(instant: Instant, timeZone?: TimeZone): string {
  return format(toZonedDate(instant, timeZone), 'yyyy-MM-dd');
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** "9:05" */
export function formatTime(instant: Instant, timeZone?: TimeZone): string {
  return format(toZonedDate(instant, timeZone), 'H:mm');
}

/** Formats a `YYYY-MM-DD` day, which is the same day in every zone, with a date-fns `pattern`. */
export function formatCalendarDate(calendarDate: string, pattern: string): string {
  return format(parseISO(calendarDate), pattern);
}

/** "9 Jan", with the year unless it is the current one. */
export function formatShortDate(calendarDate: string): string {
  return formatCalendarDate(calendarDate, isSameYear(parseISO(calendarDate), Date.now()) ? 'd MMM' : 'd MMM yyyy');
}

/** "Sat 9 Jan" */
export function formatWeekdayDate(calendarDate: string): string {
  return `${formatCalendarDate(calendarDate, 'EEE')} ${formatShortDate(calendarDate)}`;
}

/** "Sat 9 Jan, 9:05" */
export function formatDateTime(instant: Instant, timeZone?: TimeZone): string {
  return `${formatWeekdayDate(getCalendarDate(instant, timeZone))}, ${formatTime(instant, timeZone)}`;
}

/** "13 Feb", "9–10 Jan" or "30 Jan – 2 Feb 2026" */
export function formatDateRange(startDate: string, endDate: string): string {
  const endLabel = formatShortDate(endDate);
  if (startDate === endDate) return endLabel;
  if (isSameMonth(parseISO(startDate), parseISO(endDate))) return `${formatCalendarDate(startDate, 'd')}–${endLabel}`;
  return `${formatCalendarDate(startDate, 'd MMM')} – ${endLabel}`;
}

/** Returns "London time", or null when clocks in `timeZone` agree with the device's at `instant`. */
export function formatForeignTimeZone(timeZone: TimeZone, instant: Instant = Date.now()): string | null {
  const date = new Date(instant);
  if (!timeZone || toZonedDate(date, timeZone).getTimezoneOffset() === date.getTimezoneOffset()) return null;
  return `${timeZone.split('/').at(-1)?.replaceAll('_', ' ')} time`;
}
