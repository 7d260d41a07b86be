import { tz } from '@date-fns/tz';
import {
  formatWeekdayDate,
  getCalendarDate,
  type ManagedEventResponse,
  type MatchResponse,
  type MatchScheduleRequest,
  toZonedDate,
} from '@featherline/shared';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

type EventDates = Pick<ManagedEventResponse, 'startDate' | 'endDate' | 'timeZone'>;

/** `date` is `YYYY-MM-DD` and `time` is `HH:mm`, both in the event's time zone. */
export interface ScheduleValues {
  date: string;
  time: string;
  court: string;
}

/** An unscheduled match defaults to today during the event, and otherwise to its first day. */
export function buildScheduleValues(
  { scheduledAt, court }: Pick<MatchResponse, 'scheduledAt' | 'court'>,
  { startDate, endDate, timeZone }: EventDates,
): ScheduleValues {
  if (scheduledAt) {
    const time = format(toZonedDate(scheduledAt, timeZone), 'HH:mm');
    return { date: getCalendarDate(scheduledAt, timeZone), time, court: court ?? '' };
  }
  const today = getCalendarDate(Date.now(), timeZone);
  return { date: today >= startDate && today <= endDate ? today : startDate, time: '', court: court ?? '' };
}

/** Lists the event's days, and `currentDate`, which lies outside them if the event has moved. */
export function buildDateOptions({ startDate, endDate }: EventDates, currentDate: string) {
  const eventDates = eachDayOfInterval({ start: parseISO(startDate), end: parseISO(endDate) }).map((day) =>
    getCalendarDate(day),
  );
  return [...new Set([...eventDates, currentDate])].map((value) => ({ value, label: formatWeekdayDate(value) }));
}

export function buildScheduleRequest(
  { date, time, court }: ScheduleValues,
  timeZone: string | null,
): MatchScheduleRequest {
  const instant = time ? parseISO(`${date}T${time}`, { in: timeZone ? tz(timeZone) : undefined }) : null;
  return { scheduledAt: instant && new Date(instant).toISOString(), court: court.trim() || null };
}
