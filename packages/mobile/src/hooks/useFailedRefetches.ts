import { ApiError } from '@featherline/shared';
import { notifyManager, type QueryFilters } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { queryClient } from '@/queries/queryClient';

// A query without data, or one that failed on its next page, shows Retry in its own section.
const FAILED_REFETCH_FILTERS: QueryFilters = {
  type: 'active',
  predicate: ({ state: { data, error, fetchMeta } }) =>
    data !== undefined && !fetchMeta?.fetchMore && error instanceof ApiError && error.isTransient,
};

function subscribeToCache(onChange: () => void): () => void {
  return queryClient.getQueryCache().subscribe(notifyManager.batchCalls(onChange));
}

function getRefetchStatus(): 'none' | 'failed' | 'retrying' {
  const queries = queryClient.getQueryCache().findAll(FAILED_REFETCH_FILTERS);
  if (queries.length === 0) return 'none';
  return queries.every(({ state }) => state.fetchStatus === 'fetching') ? 'retrying' : 'failed';
}

function retryRefetches(): void {
  void queryClient.refetchQueries(FAILED_REFETCH_FILTERS);
}

/** Tracks the mounted queries that show cached data because the server was unreachable or answered with a 5xx. */
export function useFailedRefetches() {
  return { status: useSyncExternalStore(subscribeToCache, getRefetchStatus), retryRefetches };
}
