import {
  api,
  CURSOR_PAGINATION,
  fetchAllPages,
  fetchClient,
  type MatchResponse,
  type NextMatchQuery,
} from '@featherline/shared';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { queryClient } from './queryClient';
import { buildSessionRequest, refetchSession } from './sessions';

export function buildSessionMatchRequest(sessionId: string, matchId: string) {
  return { params: { path: { sessionId, matchId } } };
}

/** Lets the match's screens open without waiting for a request. */
export function cacheMatch(match: MatchResponse): void {
  const { queryKey } = api.queryOptions('get', '/matches/{matchId}', { params: { path: { matchId: match.id } } });
  queryClient.setQueryData(queryKey, match);
}

export function useSessionMatchesQuery(sessionId: string) {
  return useQuery({
    queryKey: ['get', '/sessions/{sessionId}/matches', sessionId],
    queryFn: ({ signal }) =>
      fetchAllPages((query) =>
        fetchClient.GET('/sessions/{sessionId}/matches', { params: { path: { sessionId }, query }, signal }),
      ),
  });
}

export function useSessionSummaryQuery(sessionId: string) {
  const request = buildSessionRequest(sessionId);
  return api.useInfiniteQuery('get', '/sessions/{sessionId}/summary', request, CURSOR_PAGINATION);
}

/** A suggestion is out of date after any match, so none is kept once it is off screen. */
export function useMatchSuggestionQuery(sessionId: string, query: NextMatchQuery) {
  return api.useQuery(
    'get',
    '/sessions/{sessionId}/next-match',
    { params: { path: { sessionId }, query } },
    { gcTime: 0, placeholderData: keepPreviousData, meta: { skipPersistence: true } },
  );
}

/** Stays pending until the next suggestion has loaded, so that a second tap cannot start the same line-up again. */
export function useStartMatchMutation(sessionId: string) {
  return api.useMutation('post', '/sessions/{sessionId}/matches', { onSettled: () => refetchSession(sessionId) });
}

export function useAddMatchMutation() {
  return api.useMutation('post', '/sessions/{sessionId}/matches', { meta: { hasInlineError: true } });
}

export function useUpdateMatchMutation() {
  return api.useMutation('put', '/sessions/{sessionId}/matches/{matchId}', { meta: { hasInlineError: true } });
}

export function useFinishAsOneGameMutation(sessionId: string) {
  return api.useMutation('post', '/sessions/{sessionId}/matches/{matchId}/finish-as-one-game', {
    onSettled: () => refetchSession(sessionId),
  });
}

export function useDeleteMatchMutation() {
  return api.useMutation('delete', '/sessions/{sessionId}/matches/{matchId}');
}
