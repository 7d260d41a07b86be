import { api } from '@featherline/shared';

export function useMatchQuery(matchId: string) {
  return api.useQuery('get', '/matches/{matchId}', { params: { path: { matchId } } });
}

export function useRubbersQuery(matchId: string) {
  return api.useQuery('get', '/matches/{matchId}/rubbers', { params: { path: { matchId } } });
}
