import { formatCalendarDate, type SessionListItem } from '@featherline/shared';
import { differenceInCalendarISOWeeks } from 'date-fns/differenceInCalendarISOWeeks';
import { parseISO } from 'date-fns/parseISO';

import { getSessionDate } from '@/components/sessions/sessionLabels';
import { getSessionPhase } from '@/components/sessions/sessionPhase';
import type { MapPin } from '@/services/types';
import { groupIntoSections, type ListSection } from '@/utils/sections';

// Pins that agree to about 10 m would hide each other.
const PIN_DECIMALS = 4;

interface VenuePin extends MapPin {
  sessions: SessionListItem[];
}

export function groupByPeriod(sessions: SessionListItem[]): ListSection<SessionListItem>[] {
  return groupIntoSections(sessions, formatPeriod);
}

function formatPeriod(session: SessionListItem): string {
  const phase = getSessionPhase(session);
  if (phase === 'in_progress') return 'On now';
  if (phase !== 'upcoming') return 'Past and cancelled';

  const sessionDate = getSessionDate(session);
  const weekOffset = differenceInCalendarISOWeeks(parseISO(sessionDate), Date.now());
  if (weekOffset <= 0) return 'This week';
  return weekOffset === 1 ? 'Next week' : formatCalendarDate(sessionDate, 'MMMM yyyy');
}

/** One pin for each position, since a weekly session repeats its coordinates. Omits sessions without any. */
export function groupIntoPins(sessions: SessionListItem[]): VenuePin[] {
  const pinsById = new Map<string, VenuePin>();
  for (const session of sessions) {
    const { lat, lng, venue } = session;
    if (lat === null || lng === null) continue;

    const id = `${lat.toFixed(PIN_DECIMALS)},${lng.toFixed(PIN_DECIMALS)}`;
    const pin = pinsById.get(id) ?? { id, lat, lng, title: venue, sessions: [] };
    pin.sessions.push(session);
    pinsById.set(id, pin);
  }
  return [...pinsById.values()];
}
