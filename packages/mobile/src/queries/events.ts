import { api, CURSOR_PAGINATION, type EventListQuery, fetchAllPages, fetchClient } from '@featherline/shared';
import { useQuery } from '@tanstack/react-query';

export function useEventsQuery(query: EventListQuery) {
  return api.useInfiniteQuery(
    'get',
    '/events',
    { params: { query } },
    { ...CURSOR_PAGINATION, meta: { skipPersistence: Boolean(query.query) } },
  );
}

export function useEventQuery(eventId: string) {
  return api.useQuery('get', '/events/{eventId}', { params: { path: { eventId } } });
}

export function useEventMatchesQuery(eventId: string) {
  return useQuery({
    queryKey: ['get', '/events/{eventId}/matches', eventId],
    queryFn: ({ signal }) =>
      fetchAllPages((query) =>
        fetchClient.GET('/events/{eventId}/matches', { params: { path: { eventId }, query }, signal }),
      ),
  });
}

export function useTeamTiesQuery(eventId: string) {
  return api.useInfiniteQuery(
    'get',
    '/events/{eventId}/team-ties',
    { params: { path: { eventId } } },
    CURSOR_PAGINATION,
  );
}

export function useDrawsQuery(eventId: string, categoryId: string) {
  return api.useQuery(
    'get',
    '/categories/{categoryId}/draws',
    { params: { path: { categoryId } } },
    { meta: { eventId } },
  );
}
