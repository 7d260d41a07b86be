import {
  formatCount,
  formatForeignTimeZone,
  formatTime,
  getCalendarDate,
  type SessionAttendanceState,
  type SessionListItem,
  type TonedLabel,
} from '@featherline/shared';

import type { SessionPhase } from './sessionPhase';

const ATTENDANCE_TAGS: Record<SessionAttendanceState, TonedLabel | null> = {
  none: null,
  waitlisted: { label: 'On the waitlist', tone: 'info' },
  attending: { label: 'Going', tone: 'primary' },
  hosting: { label: 'You’re hosting', tone: 'primary' },
};

/** How the session ended or, until then, the user's part in it and whether it is full. */
export function listStatusTags(session: SessionListItem, phase: SessionPhase): TonedLabel[] {
  if (phase === 'cancelled') return [{ label: 'Cancelled', tone: 'danger' }];
  if (phase === 'done') return [{ label: 'Finished', tone: 'neutral' }];

  const fullTag: TonedLabel | null = session.status === 'full' ? { label: 'Full', tone: 'warning' } : null;
  return [ATTENDANCE_TAGS[session.myAttendance], fullTag].filter((tag) => tag !== null);
}

export function getSessionDate({ startAt, timeZone }: SessionListItem): string {
  return getCalendarDate(startAt, timeZone);
}

/** "19:00–21:00", or "19:00–21:00 London time" on a device whose clock differs from the venue's. */
export function formatSessionTimes({ startAt, endAt, timeZone }: SessionListItem): string {
  const times = `${formatTime(startAt, timeZone)}–${formatTime(endAt, timeZone)}`;
  return [times, formatForeignTimeZone(timeZone, startAt)].filter(Boolean).join(' ');
}

export function formatDistance(distanceMetres: number): string {
  const kilometres = Math.max(0.1, distanceMetres / 1000);
  return `${Number(kilometres.toFixed(kilometres < 10 ? 1 : 0))}\u00A0km`;
}

export function formatAvailability({ capacity, attendeeCount, waitlistCount }: SessionListItem): string {
  if (attendeeCount < capacity) return `${formatCount(capacity - attendeeCount, 'place')} left`;
  return waitlistCount > 0 ? `${waitlistCount} waiting` : 'No places left';
}
