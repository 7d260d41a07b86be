import { api, CURSOR_PAGINATION, type MatchPeriod, MAX_PAGE_SIZE, useSocketEvent } from '@featherline/shared';

import { useIsSignedIn } from '@/store/auth';

import { refetchPaths } from './queryClient';

export function useTodosQuery() {
  const query = { limit: MAX_PAGE_SIZE };
  return api.useQuery('get', '/me/todos', { params: { query } }, { enabled: useIsSignedIn() });
}

/** Active entries of unfinished events come first. */
export function useOwnEntriesQuery(eventId?: string) {
  return api.useInfiniteQuery(
    'get',
    '/me/entries',
    { params: { query: { eventId } } },
    { ...CURSOR_PAGINATION, enabled: useIsSignedIn() },
  );
}

export function useOwnMatchesQuery(period: MatchPeriod) {
  return api.useInfiniteQuery('get', '/me/matches', { params: { query: { period } } }, CURSOR_PAGINATION);
}

export function refetchPersonalData(): Promise<void> {
  return refetchPaths(['/me', '/me/todos', '/me/entries', '/me/matches', '/entries/{entryId}']);
}

/** Keeps the profile, entries and to-dos current when someone else changes them. */
export function usePersonalDataUpdates(): void {
  useSocketEvent('invite:update', refetchPersonalData);
  useSocketEvent('notification:new', refetchPersonalData);
}
