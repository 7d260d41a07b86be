import { api, CURSOR_PAGINATION } from '@featherline/shared';

import { INLINE_ERROR } from './mutationOptions';

export function useStaffQuery(eventId: string) {
  return api.useInfiniteQuery(
    'get',
    '/organiser/events/{eventId}/staff',
    { params: { path: { eventId } } },
    CURSOR_PAGINATION,
  );
}

export function useAddStaffMutation() {
  return api.useMutation('post', '/organiser/events/{eventId}/staff', INLINE_ERROR);
}

export function useChangeStaffRoleMutation() {
  return api.useMutation('post', '/organiser/events/{eventId}/staff');
}

export function useRemoveStaffMutation() {
  return api.useMutation('delete', '/organiser/events/{eventId}/staff/{userId}');
}
