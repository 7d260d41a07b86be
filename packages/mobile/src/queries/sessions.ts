import { api, CURSOR_PAGINATION, type SessionResponse, useRoom, useSocketEvent } from '@featherline/shared';
import type { InvalidateOptions } from '@tanstack/react-query';

import type { Coordinates } from '@/services/types';

import { queryClient, refetchPaths } from './queryClient';

export function buildSessionRequest(sessionId: string) {
  return { params: { path: { sessionId } } };
}

export function buildAttendeeRequest(sessionId: string, playerId: string) {
  return { params: { path: { sessionId, playerId } } };
}

function cacheSession(session: SessionResponse): void {
  const { queryKey } = api.queryOptions('get', '/sessions/{sessionId}', buildSessionRequest(session.id));
  queryClient.setQueryData(queryKey, session);
}

/** Refetches the session with its matches, suggestion, summary and reports. */
export function refetchSession(sessionId: string): Promise<void> {
  return queryClient.invalidateQueries({ predicate: ({ queryHash }) => queryHash.includes(sessionId) });
}

export function useSessionUpdates(sessionId: string): void {
  useRoom(`session:${sessionId}`);
  useSocketEvent('session:update', (update) => update.sessionId === sessionId && refetchSession(sessionId));
}

export function refetchSessionLists(options?: InvalidateOptions): void {
  void refetchPaths(['/sessions', '/me/sessions'], options);
}

export function useSessionListUpdates(): void {
  useSocketEvent('session:update', () => refetchSessionLists());
}

/**
 * The list by distance holds `coordinates` in its key, so it is never persisted. The list by date is, and is returned
 * until the other has loaded, which keeps sessions visible after an offline launch.
 */
export function useUpcomingSessionsQuery(coordinates: Coordinates | null) {
  const dateQuery = api.useInfiniteQuery('get', '/sessions', {}, CURSOR_PAGINATION);
  const distanceQuery = api.useInfiniteQuery(
    'get',
    '/sessions',
    { params: { query: { ...coordinates } } },
    { ...CURSOR_PAGINATION, enabled: coordinates !== null, meta: { skipPersistence: true } },
  );
  const isSortedByDistance = !distanceQuery.isPending;
  return { query: isSortedByDistance ? distanceQuery : dateQuery, isSortedByDistance };
}

export function useOwnSessionsQuery() {
  return api.useInfiniteQuery('get', '/me/sessions', {}, CURSOR_PAGINATION);
}

export function useSessionQuery(sessionId: string) {
  return api.useQuery('get', '/sessions/{sessionId}', buildSessionRequest(sessionId));
}

export function useCreateSessionMutation() {
  return api.useMutation('post', '/sessions', { meta: { hasInlineError: true }, onSuccess: cacheSession });
}

export function useUpdateSessionMutation() {
  return api.useMutation('patch', '/sessions/{sessionId}', { meta: { hasInlineError: true }, onSuccess: cacheSession });
}

export function useCancelSessionMutation() {
  return api.useMutation('post', '/sessions/{sessionId}/cancel', { onSuccess: cacheSession });
}

export function useRepeatSessionMutation() {
  return api.useMutation('post', '/sessions/{sessionId}/repeat', { onSuccess: cacheSession });
}

export function useJoinSessionMutation(list: 'attendance' | 'waitlist') {
  return api.useMutation('put', `/sessions/{sessionId}/${list}`, { onSuccess: cacheSession });
}

export function useLeaveSessionMutation() {
  return api.useMutation('delete', '/sessions/{sessionId}/attendance', { onSuccess: cacheSession });
}

export function useAddGuestMutation() {
  return api.useMutation('post', '/sessions/{sessionId}/guests', {
    meta: { hasInlineError: true },
    onSuccess: cacheSession,
  });
}

export function useUpdateAttendeeMutation() {
  return api.useMutation('patch', '/sessions/{sessionId}/attendees/{playerId}', { onSuccess: cacheSession });
}

export function useRemoveAttendeeMutation() {
  return api.useMutation('delete', '/sessions/{sessionId}/attendees/{playerId}', { onSuccess: cacheSession });
}
