import type { SessionListItem } from '@featherline/shared';

import { DateTile } from '@/components/ui';

import { getSessionDate } from './sessionLabels';
import { isActivePhase, type SessionPhase } from './sessionPhase';

/** Tinted for a session that the user is going to. */
export function SessionDateTile({ session, phase }: { session: SessionListItem; phase: SessionPhase }) {
  const calendarDate = getSessionDate(session);
  if (!isActivePhase(phase)) return <DateTile calendarDate={calendarDate} />;

  const isGoing = session.myAttendance === 'attending' || session.myAttendance === 'hosting';
  return <DateTile calendarDate={calendarDate} caption="weekday" tone={isGoing ? 'primary' : 'neutral'} />;
}
