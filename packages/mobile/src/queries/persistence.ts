import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { PersistedClient, PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { CACHE_TIME_MS, queryClient } from './queryClient';

const PERSIST_INTERVAL_MS = 3000;

// Android cannot read back an AsyncStorage value of more than about 2 MB.
export const MAX_PERSISTED_LENGTH = 1_500_000;

/** Keeps the most recently updated queries that fit in `MAX_PERSISTED_LENGTH`. */
export function serializeCache(client: PersistedClient): string {
  const newestFirst = [...client.clientState.queries].sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  let remainingLength = MAX_PERSISTED_LENGTH;
  const queries = newestFirst.filter((query) => {
    if (remainingLength > 0) remainingLength -= JSON.stringify(query).length;
    return remainingLength > 0;
  });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

export const persistOptions: PersistQueryClientProviderProps['persistOptions'] = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    throttleTime: PERSIST_INTERVAL_MS,
    serialize: serializeCache,
  }),
  maxAge: CACHE_TIME_MS,
  buster: Constants.expoConfig?.version,
  dehydrateOptions: { shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && !meta?.skipPersistence },
};

export function clearCachedData(): void {
  void queryClient.resetQueries();
  void persistOptions.persister.removeClient();
}
