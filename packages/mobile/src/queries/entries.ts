import { api, CURSOR_PAGINATION, type EntryDetailResponse, hasErrorStatus } from '@featherline/shared';
import { useQuery } from '@tanstack/react-query';

import { useIsSignedIn } from '@/store/auth';
import { requestPushPermission } from '@/store/push';
import { showToast } from '@/store/toast';
import { playSuccessHaptic } from '@/utils/haptics';

import { queryClient } from './queryClient';

const CANDIDATE_PAGE_SIZE = 6;

function getEntryQueryOptions(entryId: string) {
  return api.queryOptions('get', '/entries/{entryId}', { params: { path: { entryId } } });
}

function cacheEntry(entry: EntryDetailResponse): void {
  queryClient.setQueryData(getEntryQueryOptions(entry.id).queryKey, entry);
}

/** A 404 or a 409 means that the screen offered an action on stale data. */
function refetchStaleData(error: unknown): void {
  if (hasErrorStatus(error, 404) || hasErrorStatus(error, 409)) void queryClient.invalidateQueries();
}

const ACTION_OPTIONS = { onSuccess: cacheEntry, onError: refetchStaleData };
const FORM_OPTIONS = { ...ACTION_OPTIONS, meta: { hasInlineError: true } };

export function useEntryQuery(entryId: string) {
  return useQuery({ ...getEntryQueryOptions(entryId), enabled: useIsSignedIn() });
}

/** Without `query`, lists the user's recent partners and then their clubmates. */
export function usePartnerCandidatesQuery(categoryId: string, query?: string) {
  return api.useInfiniteQuery(
    'get',
    '/categories/{categoryId}/partner-candidates',
    { params: { path: { categoryId }, query: { query, limit: CANDIDATE_PAGE_SIZE } } },
    { ...CURSOR_PAGINATION, meta: { skipPersistence: true } },
  );
}

export function useSubmitEntryMutation() {
  return api.useMutation('post', '/categories/{categoryId}/entries', FORM_OPTIONS);
}

export function useUpdateEntryMutation() {
  return api.useMutation('patch', '/entries/{entryId}', FORM_OPTIONS);
}

export function useWithdrawEntryMutation() {
  return api.useMutation('post', '/entries/{entryId}/withdraw', ACTION_OPTIONS);
}

export function useLeaveEntryMutation(onLeft: () => void) {
  return api.useMutation('post', '/entries/{entryId}/leave', { onSuccess: onLeft, onError: refetchStaleData });
}

export function useInvitePlayersMutation() {
  return api.useMutation('post', '/entries/{entryId}/invites', FORM_OPTIONS);
}

export function useCancelInviteMutation() {
  return api.useMutation('delete', '/entries/{entryId}/invites/{inviteId}', ACTION_OPTIONS);
}

export function useDropInvitesMutation() {
  return api.useMutation('delete', '/entries/{entryId}/invites', ACTION_OPTIONS);
}

export function useAcceptInviteMutation() {
  return api.useMutation('post', '/invites/{inviteId}/accept', {
    onError: refetchStaleData,
    // Not passed to `mutate`, because `invite:update` can unmount the caller before the response arrives.
    onSuccess(entry) {
      cacheEntry(entry);
      playSuccessHaptic();
      showToast(`You’ve joined the ${entry.categoryName} entry`);
      requestPushPermission();
    },
  });
}

export function useDeclineInviteMutation() {
  return api.useMutation('post', '/invites/{inviteId}/decline', ACTION_OPTIONS);
}
