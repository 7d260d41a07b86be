import { api, fetchAllPages, fetchClient } from '@featherline/shared';
import { useQuery, useQueryClient } from '@tanstack/react-query';

import { INLINE_ERROR } from './mutationOptions';

/** Every published match of the event that is played on a court, by planned time. */
export function useEventMatchesQuery(eventId: string) {
  return useQuery({
    queryKey: ['eventMatches', eventId],
    queryFn: ({ signal }) =>
      fetchAllPages((query) =>
        fetchClient.GET('/events/{eventId}/matches', { params: { path: { eventId }, query }, signal }),
      ),
  });
}

export function useRubbersQuery(eventId: string, tieId: string) {
  const params = { path: { matchId: tieId } };
  return api.useQuery('get', '/matches/{matchId}/rubbers', { params }, { meta: { eventId } });
}

export function useSetLineupMutation() {
  const queryClient = useQueryClient();
  return api.useMutation('put', '/organiser/matches/{matchId}/lineup', {
    ...INLINE_ERROR,
    // A line-up raises the rubber's version, which the result that follows must carry.
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['get', '/matches/{matchId}/rubbers'] }),
  });
}

export function useScheduleMatchMutation() {
  return api.useMutation('put', '/organiser/matches/{matchId}/schedule', INLINE_ERROR);
}
