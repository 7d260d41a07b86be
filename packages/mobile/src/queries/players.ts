import { api, CURSOR_PAGINATION } from '@featherline/shared';

const MATCH_PAGE_SIZE = 20;
const SEARCH_PAGE_SIZE = 20;
const SUGGESTION_COUNT = 8;

export function usePlayerQuery(playerId: string) {
  return api.useQuery('get', '/players/{playerId}', { params: { path: { playerId } } });
}

export function usePlayerSearchQuery(query: string) {
  return api.useInfiniteQuery(
    'get',
    '/players',
    { params: { query: { query, limit: SEARCH_PAGE_SIZE } } },
    { ...CURSOR_PAGINATION, meta: { skipPersistence: true } },
  );
}

export function usePlayerMatchesQuery(playerId: string) {
  return api.useInfiniteQuery(
    'get',
    '/players/{playerId}/matches',
    { params: { path: { playerId }, query: { limit: MATCH_PAGE_SIZE } } },
    CURSOR_PAGINATION,
  );
}

export function useCareerStatsQuery(playerId: string) {
  return api.useQuery('get', '/players/{playerId}/career-stats', { params: { path: { playerId } } });
}

/** Popular players, without the user and those whom they follow. */
export function usePlayerSuggestionsQuery() {
  return api.useQuery(
    'get',
    '/players/suggestions',
    { params: { query: { limit: SUGGESTION_COUNT } } },
    { meta: { skipPersistence: true } },
  );
}

/** Every page holds the totals of all the shared matches. */
export function useHeadToHeadQuery(sides: { sideA: string[]; sideB: string[] }, isEnabled = true) {
  return api.useInfiniteQuery(
    'get',
    '/head-to-head',
    { params: { query: { sideA: sides.sideA, sideB: sides.sideB, limit: MATCH_PAGE_SIZE } } },
    { ...CURSOR_PAGINATION, enabled: isEnabled },
  );
}
