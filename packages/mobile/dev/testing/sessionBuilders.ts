import { type AttendeeResponse, DEFAULT_SCORING, type SessionResponse } from '@featherline/shared';
import { addHours } from 'date-fns/addHours';

import { buildPage, buildPlayer } from './builders';
import { serveRoute } from './memoryServer';

export function buildAttendee(name: string, fields: Partial<AttendeeResponse> = {}): AttendeeResponse {
  const player = buildPlayer(name);
  return {
    sessionId: 'session-1',
    player,
    playerId: player.id,
    userId: player.id.replace('player', 'user'),
    joinedAt: '2026-01-01T12:00:00Z',
    isGuest: false,
    isSittingOut: false,
    ...fields,
  };
}

/** The times of a two-hour session that starts `startOffsetHours` from now. */
export function buildSessionTimes(startOffsetHours: number) {
  const startAt = addHours(Date.now(), startOffsetHours);
  return { startAt: startAt.toISOString(), endAt: addHours(startAt, 2).toISOString() };
}

/** The first attendee is the host. */
export function buildSessionDetail(fields: Partial<SessionResponse> = {}): SessionResponse {
  const { attendees = [buildAttendee('Jon Keller')], waitlist = [] } = fields;
  return {
    id: 'session-1',
    hostId: attendees[0].userId,
    title: 'After-work doubles',
    venue: 'North Hall',
    lat: null,
    lng: null,
    ...buildSessionTimes(24),
    timeZone: null,
    capacity: 8,
    courtCount: 2,
    levelNote: '',
    feeNote: '',
    scoring: DEFAULT_SCORING,
    status: 'open',
    myAttendance: 'none',
    attendees,
    attendeeCount: attendees.length,
    waitlist,
    waitlistCount: waitlist.length,
    ...fields,
  };
}

/** Serves a session that has no matches or reports, and returns it. */
export function serveSession(fields: Partial<SessionResponse> = {}): SessionResponse {
  const session = buildSessionDetail(fields);
  serveRoute('get', '/sessions/{sessionId}', session);
  serveRoute('get', '/sessions/{sessionId}/matches', buildPage());
  serveRoute('get', '/sessions/{sessionId}/reports', buildPage());
  return session;
}
