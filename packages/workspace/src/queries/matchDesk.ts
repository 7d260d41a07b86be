import { api, POLL_INTERVAL_MS } from '@featherline/shared';
import { keepPreviousData } from '@tanstack/react-query';

import { addInlineError, AWAIT_REFETCH_ON_SETTLED } from './mutationOptions';

/** Polled as well as refetched on `event:update`, because no socket event marks the end of a player's rest. */
export function useMatchDeskQuery(eventId: string, categoryId: string | undefined) {
  return api.useQuery(
    'get',
    '/organiser/events/{eventId}/match-desk',
    { params: { path: { eventId }, query: { categoryId } } },
    { refetchInterval: POLL_INTERVAL_MS, placeholderData: keepPreviousData },
  );
}

export function useCallMatchMutation() {
  return api.useMutation('post', '/organiser/matches/{matchId}/call', addInlineError(AWAIT_REFETCH_ON_SETTLED));
}

export function useStartMatchMutation() {
  return api.useMutation('post', '/organiser/matches/{matchId}/start', AWAIT_REFETCH_ON_SETTLED);
}

export function useUndoCallMutation() {
  return api.useMutation('delete', '/organiser/matches/{matchId}/call', AWAIT_REFETCH_ON_SETTLED);
}
