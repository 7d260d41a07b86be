import { api } from '@featherline/shared';
import { useEffect } from 'react';

import { useIsSignedIn } from '@/store/auth';

// Estimates move with the clock, so no socket event announces a change.
const ESTIMATE_REFETCH_INTERVAL_MS = 30_000;

export function useEstimatesQuery(eventId: string | null) {
  return api.useQuery(
    'get',
    '/events/{eventId}/estimates',
    { params: { path: { eventId: eventId ?? '' } } },
    { enabled: eventId !== null, refetchInterval: ESTIMATE_REFETCH_INTERVAL_MS, meta: { skipPersistence: true } },
  );
}

export function useNextMatchQuery() {
  return api.useQuery('get', '/me/next-match', undefined, {
    enabled: useIsSignedIn(),
    refetchInterval: ({ state }) => (state.data?.nextMatch ? ESTIMATE_REFETCH_INTERVAL_MS : false),
  });
}

/** Refetches whenever `match:update` has moved the match past the loaded log. */
export function useRallyLogQuery(matchId: string, matchVersion = 0) {
  const query = api.useQuery('get', '/matches/{matchId}/rally-log', { params: { path: { matchId } } });
  const { refetch } = query;
  const logVersion = query.data?.version ?? matchVersion;

  useEffect(() => {
    if (logVersion < matchVersion) void refetch();
  }, [logVersion, matchVersion, refetch]);

  return query;
}
