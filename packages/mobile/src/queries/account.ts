import { api, type UserResponse } from '@featherline/shared';

import { endSession, startSession, useIsSignedIn } from '@/store/auth';
import { clearRegistrationDrafts } from '@/store/registrationDrafts';

import { queryClient } from './queryClient';

const PROFILE_QUERY_KEY = api.queryOptions('get', '/me').queryKey;
const PROFILE_STALE_TIME_MS = 60_000;

function cacheProfile(user: UserResponse): void {
  queryClient.setQueryData(PROFILE_QUERY_KEY, user);
}

/** For a callback that can run after sign-in, when the values that it closed over are stale. */
export function getCachedProfile(): UserResponse | undefined {
  return queryClient.getQueryData(PROFILE_QUERY_KEY);
}

/** Unlike an expired token, signing out also discards the user's drafts. */
function completeSignOut(): void {
  endSession();
  clearRegistrationDrafts();
}

export function useProfileQuery() {
  return api.useQuery('get', '/me', undefined, { enabled: useIsSignedIn(), staleTime: PROFILE_STALE_TIME_MS });
}

export function useOwnPlayerId(): string | undefined {
  return useProfileQuery().data?.playerId;
}

export function useUpdateProfileMutation() {
  return api.useMutation('patch', '/me', { meta: { hasInlineError: true }, onSuccess: cacheProfile });
}

export function useRequestCodeMutation() {
  return api.useMutation('post', '/auth/code', { meta: { hasInlineError: true, skipInvalidation: true } });
}

export function useVerifyCodeMutation() {
  return api.useMutation('post', '/auth/verify', {
    meta: { hasInlineError: true, skipInvalidation: true },
    onSuccess({ token, user }) {
      cacheProfile(user);
      startSession(token);
    },
  });
}

export function useSignOutMutation() {
  return api.useMutation('post', '/auth/sign-out', { meta: { skipInvalidation: true }, onSuccess: completeSignOut });
}

/** Never cached, so that the confirmation cannot show an outdated list. */
export function useDeletionPreviewQuery() {
  return api.useQuery('get', '/me/deletion-preview', undefined, {
    enabled: useIsSignedIn(),
    gcTime: 0,
    meta: { skipPersistence: true },
  });
}

export function useDeleteAccountMutation() {
  return api.useMutation('delete', '/me', {
    meta: { hasInlineError: true, skipInvalidation: true },
    onSuccess: completeSignOut,
  });
}

export function useHandoffMutation() {
  return api.useMutation('post', '/auth/handoff', { meta: { hasInlineError: true, skipInvalidation: true } });
}
