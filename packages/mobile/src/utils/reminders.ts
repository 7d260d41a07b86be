import { formatTime, joinDetails, type MatchResponse, type SessionListItem } from '@featherline/shared';
import { subMinutes } from 'date-fns/subMinutes';

import type { Reminder } from '@/services/pushService';

const MATCH_LEAD_MINUTES = 30;
const SESSION_LEAD_MINUTES = 120;

export function buildMatchReminders(matches: MatchResponse[]): Reminder[] {
  return matches.flatMap((match) => {
    if (match.status !== 'scheduled' || !match.scheduledAt) return [];
    return {
      title: `Your match is at ${formatTime(match.scheduledAt, match.timeZone)}`,
      body: joinDetails(match.eventName, match.categoryName, match.round, match.court),
      path: `/matches/${match.id}`,
      deliverAtMs: subMinutes(match.scheduledAt, MATCH_LEAD_MINUTES).getTime(),
    };
  });
}

export function buildSessionReminders(sessions: SessionListItem[]): Reminder[] {
  return sessions
    .filter((session) => session.status !== 'cancelled' && session.myAttendance !== 'waitlisted')
    .map((session) => ({
      title: `${session.title} starts at ${formatTime(session.startAt, session.timeZone)}`,
      body: session.venue,
      path: `/sessions/${session.id}`,
      deliverAtMs: subMinutes(session.startAt, SESSION_LEAD_MINUTES).getTime(),
    }));
}
