import type { SessionListItem } from '@featherline/shared';

import { useCurrentTime } from '@/hooks/useCurrentTime';

export type SessionPhase = 'upcoming' | 'in_progress' | 'done' | 'cancelled';

/** The server's `status` does not tell a started session from an upcoming one, and a cached one may have ended. */
export function getSessionPhase({ status, startAt, endAt }: SessionListItem, currentTime = Date.now()): SessionPhase {
  if (status === 'cancelled' || status === 'done') return status;
  if (currentTime >= Date.parse(endAt)) return 'done';
  return currentTime >= Date.parse(startAt) ? 'in_progress' : 'upcoming';
}

export function isActivePhase(phase: SessionPhase): boolean {
  return phase === 'upcoming' || phase === 'in_progress';
}

/** Recomputed on a timer, because the server sends no event when a session starts or ends. */
export function useSessionPhase(session: SessionListItem): SessionPhase {
  return getSessionPhase(session, useCurrentTime());
}
