import { api, CURSOR_PAGINATION } from '@featherline/shared';

import { INLINE_ERROR } from './mutationOptions';
import { queryClient } from './queryClient';

export function useFlaggedSubjectsQuery() {
  return api.useInfiniteQuery('get', '/admin/flagged-subjects', {}, CURSOR_PAGINATION);
}

/** Refetches after a failure too, because another admin may have resolved the flags first. */
export function useResolveFlagsMutation(resolution: 'dismiss' | 'remove') {
  return api.useMutation('post', `/admin/flagged-subjects/{subjectId}/${resolution}`, {
    meta: { skipInvalidation: true },
    onSettled: () => queryClient.invalidateQueries(),
  });
}

export function useOwnerlessEventsQuery() {
  return api.useInfiniteQuery('get', '/admin/ownerless-events', {}, CURSOR_PAGINATION);
}

export function useAssignOwnerMutation() {
  return api.useMutation('put', '/admin/events/{eventId}/owner', INLINE_ERROR);
}
