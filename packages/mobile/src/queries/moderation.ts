import { api, fetchAllPages, fetchClient } from '@featherline/shared';
import { useQuery } from '@tanstack/react-query';

import { useIsSignedIn } from '@/store/auth';

export function useBlockedPlayersQuery() {
  return useQuery({
    queryKey: ['get', '/me/blocks'],
    queryFn: ({ signal }) => fetchAllPages((query) => fetchClient.GET('/me/blocks', { params: { query }, signal })),
    enabled: useIsSignedIn(),
  });
}

export function useBlockPlayerMutation() {
  return api.useMutation('put', '/me/blocks/{playerId}');
}

export function useUnblockPlayerMutation() {
  return api.useMutation('delete', '/me/blocks/{playerId}');
}

export function useCreateFlagMutation() {
  return api.useMutation('post', '/flags', { meta: { hasInlineError: true, skipInvalidation: true } });
}
