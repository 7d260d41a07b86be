import { api, POLL_INTERVAL_MS } from '@featherline/shared';
import { keepPreviousData } from '@tanstack/react-query';

import { queryClient } from './queryClient';

/** Polled as well as refetched on `event:update`, because no socket event marks the end of a player's rest. */
export function useMatchDeskQuery(eventId: string, categoryId: string | undefined) {
  return api.useQuery(
    'get',
    '/organiser/events/{eventId}/match-desk',
    { params: { path: { eventId }, query: { categoryId } } },
    { refetchInterval: POLL_INTERVAL_MS, placeholderData: keepPreviousData },
  );
}

/** Keeps a mutation pending until the desk shows its effect, so that a second click cannot repeat it. */
function buildDeskMutationOptions({ hasInlineError = false } = {}) {
  return { meta: { hasInlineError, skipInvalidation: true }, onSettled: () => queryClient.invalidateQueries() };
}

export function useCallMatchMutation() {
  const options = buildDeskMutationOptions({ hasInlineError: true });
  return api.useMutation('post', '/organiser/matches/{matchId}/call', options);
}

export function useStartMatchMutation() {
  return api.useMutation('post', '/organiser/matches/{matchId}/start', buildDeskMutationOptions());
}

export function useUndoCallMutation() {
  return api.useMutation('delete', '/organiser/matches/{matchId}/call', buildDeskMutationOptions());
}
