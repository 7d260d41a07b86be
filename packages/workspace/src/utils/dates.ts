import { tz } from '@date-fns/tz';
import { type EventSummary, getCalendarDate } from '@featherline/shared';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { parseISO } from 'date-fns/parseISO';

export function formatTimeZoneName(timeZone: string): string {
  return timeZone.replaceAll('_', ' ');
}

/** Converts `YYYY-MM-DDTHH:mm` in `timeZone`, or else in the device's zone, to an ISO instant in UTC. */
export function convertToUtc(localDateTime: string, timeZone: string | null): string {
  return new Date(parseISO(localDateTime, { in: timeZone ? tz(timeZone) : undefined }).getTime()).toISOString();
}

export function listEventDates({ startDate, endDate }: Pick<EventSummary, 'startDate' | 'endDate'>): string[] {
  return eachDayOfInterval({ start: parseISO(startDate), end: parseISO(endDate) }).map((day) => getCalendarDate(day));
}
