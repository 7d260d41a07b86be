import { api, type ClubResponse, CURSOR_PAGINATION, useSocketEvent } from '@featherline/shared';

import { queryClient, refetchPaths } from './queryClient';

export function buildClubRequest(clubId: string) {
  return { params: { path: { clubId } } };
}

function cacheClub(club: ClubResponse): void {
  queryClient.setQueryData(api.queryOptions('get', '/clubs/{clubId}', buildClubRequest(club.id)).queryKey, club);
}

/** Clubs have no socket event of their own, so their queries are refetched on each `club_*` notification. */
export function useClubUpdates(): void {
  useSocketEvent('notification:new', ({ kind }) => {
    if (!kind.startsWith('club_')) return;
    void refetchPaths([
      '/clubs',
      '/clubs/{clubId}',
      '/clubs/{clubId}/ranking',
      '/clubs/{clubId}/members',
      '/clubs/{clubId}/applications',
    ]);
  });
}

export function useClubsQuery(query: string) {
  return api.useInfiniteQuery(
    'get',
    '/clubs',
    { params: { query: { query: query || undefined } } },
    { ...CURSOR_PAGINATION, meta: { skipPersistence: query !== '' } },
  );
}

export function useClubQuery(clubId: string) {
  return api.useQuery('get', '/clubs/{clubId}', buildClubRequest(clubId));
}

export function useClubRankingQuery(clubId: string) {
  return api.useInfiniteQuery('get', '/clubs/{clubId}/ranking', buildClubRequest(clubId), CURSOR_PAGINATION);
}

export function useClubMembersQuery(clubId: string) {
  return api.useInfiniteQuery('get', '/clubs/{clubId}/members', buildClubRequest(clubId), CURSOR_PAGINATION);
}

export function useClubApplicationsQuery(clubId: string) {
  return api.useInfiniteQuery('get', '/clubs/{clubId}/applications', buildClubRequest(clubId), CURSOR_PAGINATION);
}

export function useCreateClubMutation() {
  return api.useMutation('post', '/clubs', { meta: { hasInlineError: true }, onSuccess: cacheClub });
}

export function useUpdateClubMutation() {
  return api.useMutation('patch', '/clubs/{clubId}', { meta: { hasInlineError: true }, onSuccess: cacheClub });
}

export function useApplyToClubMutation() {
  return api.useMutation('post', '/clubs/{clubId}/applications', { meta: { hasInlineError: true } });
}

export function useWithdrawApplicationMutation() {
  return api.useMutation('delete', '/clubs/{clubId}/applications/mine', { onSuccess: cacheClub });
}

export function useLeaveClubMutation() {
  return api.useMutation('delete', '/clubs/{clubId}/membership', { onSuccess: cacheClub });
}

export function useAppointAdminMutation() {
  return api.useMutation('put', '/clubs/{clubId}/admins/{userId}', { onSuccess: cacheClub });
}

export function useRemoveMemberMutation() {
  return api.useMutation('delete', '/clubs/{clubId}/members/{userId}', { onSuccess: cacheClub });
}

export function useDecideApplicationMutation(decision: 'approve' | 'reject') {
  return api.useMutation('post', `/club-applications/{applicationId}/${decision}`);
}
