import {
  formatWeekdayDate,
  getCalendarDate,
  type ManagedEventResponse,
  type MatchResponse,
  type MatchScheduleRequest,
  toZonedDate,
} from '@featherline/shared';
import { format } from 'date-fns/format';

import { convertToUtc, listEventDates } from '@/utils/dates';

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
export function buildDateOptions(event: EventDates, currentDate: string) {
  const dates = new Set([...listEventDates(event), currentDate]);
  return [...dates].map((value) => ({ value, label: formatWeekdayDate(value) }));
}

export function buildScheduleRequest(
  { date, time, court }: ScheduleValues,
  timeZone: string | null,
): MatchScheduleRequest {
  return { scheduledAt: time ? convertToUtc(`${date}T${time}`, timeZone) : null, court: court.trim() || null };
}
