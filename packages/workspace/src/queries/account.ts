import { api } from '@featherline/shared';

import { endSession, startSession } from '@/store/auth';

export function useProfileQuery() {
  return api.useQuery('get', '/me', undefined, { staleTime: Infinity });
}

export function useUpdateProfileMutation() {
  return api.useMutation('patch', '/me', { meta: { hasInlineError: true } });
}

export function useRequestCodeMutation() {
  return api.useMutation('post', '/auth/code', { meta: { hasInlineError: true, skipInvalidation: true } });
}

export function useVerifyCodeMutation() {
  return api.useMutation('post', '/auth/verify', {
    meta: { hasInlineError: true, skipInvalidation: true },
    onSuccess: ({ token }) => startSession(token),
  });
}

export function useSignOutMutation() {
  return api.useMutation('post', '/auth/sign-out', { meta: { skipInvalidation: true }, onSuccess: endSession });
}
