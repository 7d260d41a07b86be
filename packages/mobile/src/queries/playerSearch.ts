import { api, CURSOR_PAGINATION } from '@featherline/shared';

const PAGE_SIZE = 20;

export function usePlayerSearchQuery(query: string) {
  return api.useInfiniteQuery(
    'get',
    '/players',
    { params: { query: { query, limit: PAGE_SIZE } } },
    { ...CURSOR_PAGINATION, meta: { skipPersistence: true } },
  );
}
