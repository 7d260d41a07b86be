import { MutationCache, QueryClient, replaceEqualDeep } from '@tanstack/react-query';

import { applyMatchUpdates } from '../realtime/matchUpdates';
import { ApiError, getErrorMessage } from './ApiError';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Refetch on this event's `event:update`. Needed only when the query's key does not hold the event's id. */
      eventId?: string;
      /** Keep the data off the device's storage. */
      skipPersistence?: boolean;
    };
    mutationMeta: {
      /** The mutation updates the cache itself, so nothing is refetched after it. */
      skipInvalidation?: boolean;
      /** The caller shows the error, usually on a form, so no toast appears. */
      hasInlineError?: boolean;
    };
  }
}

/** By default a successful mutation refetches what is on screen, and a failed one calls `showError`. */
export function createQueryClient(showError: (message: string) => void, cacheTimeMs?: number): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: cacheTimeMs,
        retry: (failureCount, error) => failureCount < 1 && error instanceof ApiError && error.status === 0,
        // A response can be older than a socket event that arrived while it was in flight.
        structuralSharing: (previousData, data) => replaceEqualDeep(previousData, applyMatchUpdates(data)),
      },
      // An offline write fails at once; it is not queued to run unseen later.
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      onSuccess(_data, _variables, _context, mutation) {
        if (!mutation.meta?.skipInvalidation) void queryClient.invalidateQueries();
      },
      onError(error, _variables, _context, mutation) {
        if (!mutation.meta?.hasInlineError) showError(getErrorMessage(error));
      },
    }),
  });
  return queryClient;
}
