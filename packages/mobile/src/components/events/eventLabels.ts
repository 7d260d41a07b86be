import {
  countDaysBetween,
  EVENT_STATUSES,
  type EventSummary,
  formatShortDate,
  getCalendarDate,
  joinDetails,
  type TonedLabel,
} from '@featherline/shared';

const CLOSING_SOON_DAY_COUNT = 7;

export function getEventSectionTitle({ status }: Pick<EventSummary, 'status'>): string {
  return status === 'registration_closed' ? 'Coming up' : EVENT_STATUSES[status].label;
}

/** "Day 1 of 2", "BWF · Super 1000" or the event's status. */
export function formatEventPhase(event: EventSummary): string {
  if (event.source === 'bwf') return joinDetails('BWF', event.level);

  const dayCount = countDaysBetween(event.startDate, event.endDate) + 1;
  const dayNumber = countDaysBetween(event.startDate, getCalendarDate(Date.now(), event.timeZone)) + 1;
  const isPlayingDay = event.status === 'in_progress' && dayCount > 1 && dayNumber >= 1 && dayNumber <= dayCount;
  return isPlayingDay ? `Day ${dayNumber} of ${dayCount}` : EVENT_STATUSES[event.status].label;
}

export function getClosingLabel({ status, registrationClosesAt, timeZone }: EventSummary): TonedLabel | null {
  if (status !== 'registration_open' || !registrationClosesAt) return null;

  const closingDate = getCalendarDate(registrationClosesAt, timeZone);
  const dayCount = countDaysBetween(getCalendarDate(Date.now(), timeZone), closingDate);
  if (dayCount > CLOSING_SOON_DAY_COUNT) return { label: `Closes ${formatShortDate(closingDate)}`, tone: 'neutral' };
  if (dayCount > 1) return { label: `Closes in ${dayCount} days`, tone: 'warning' };
  return { label: dayCount === 1 ? 'Closes tomorrow' : 'Closes today', tone: 'warning' };
}

export function canRegister({ source, status, registrationClosesAt }: EventSummary): boolean {
  const isPastDeadline = registrationClosesAt !== null && Date.parse(registrationClosesAt) <= Date.now();
  return source === 'platform' && status === 'registration_open' && !isPastDeadline;
}
