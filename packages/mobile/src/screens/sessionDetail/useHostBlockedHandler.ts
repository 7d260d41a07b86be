import type { SessionResponse } from '@featherline/shared';

import { useCloseDetail } from '@/hooks/useDetailSelection';

/** Blocking the host hides the session from a user who has not joined it, so its screen must close. */
export function useHostBlockedHandler(session: SessionResponse): (() => void) | undefined {
  const closeDetail = useCloseDetail();
  return session.myAttendance === 'none' ? closeDetail : undefined;
}
