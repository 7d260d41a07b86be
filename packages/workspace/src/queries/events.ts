import { api, CURSOR_PAGINATION } from '@featherline/shared';

import { AWAIT_REFETCH, INLINE_ERROR } from './mutationOptions';

export function useManagedEventsQuery() {
  return api.useInfiniteQuery('get', '/organiser/events', {}, CURSOR_PAGINATION);
}

export function useManagedEventQuery(eventId: string) {
  return api.useQuery('get', '/organiser/events/{eventId}', { params: { path: { eventId } } });
}

export function useEventOverviewQuery(eventId: string) {
  return api.useQuery('get', '/organiser/events/{eventId}/overview', { params: { path: { eventId } } });
}

export function useCreateEventMutation() {
  return api.useMutation('post', '/organiser/events', INLINE_ERROR);
}

export function useUpdateEventMutation() {
  return api.useMutation('patch', '/organiser/events/{eventId}', INLINE_ERROR);
}

export function useSetEventStatusMutation() {
  return api.useMutation('patch', '/organiser/events/{eventId}', AWAIT_REFETCH);
}

export function useDuplicateEventMutation() {
  return api.useMutation('post', '/organiser/events/{eventId}/duplicate', INLINE_ERROR);
}

export function useDeleteEventMutation() {
  return api.useMutation('delete', '/organiser/events/{eventId}', { meta: { skipInvalidation: true } });
}
