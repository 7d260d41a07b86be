import { api, CURSOR_PAGINATION } from '@featherline/shared';

import { AWAIT_REFETCH_ON_SETTLED, INLINE_ERROR } from './mutationOptions';

export function useFlaggedSubjectsQuery() {
  return api.useInfiniteQuery('get', '/admin/flagged-subjects', {}, CURSOR_PAGINATION);
}

export function useResolveFlagsMutation(resolution: 'dismiss' | 'remove') {
  return api.useMutation('post', `/admin/flagged-subjects/{subjectId}/${resolution}`, AWAIT_REFETCH_ON_SETTLED);
}

export function useOwnerlessEventsQuery() {
  return api.useInfiniteQuery('get', '/admin/ownerless-events', {}, CURSOR_PAGINATION);
}

export function useAssignOwnerMutation() {
  return api.useMutation('put', '/admin/events/{eventId}/owner', INLINE_ERROR);
}
