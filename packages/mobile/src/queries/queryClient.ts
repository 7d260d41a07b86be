import { createQueryClient, RealtimeConnection } from '@featherline/shared';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, onlineManager } from '@tanstack/react-query';
import type { PersistedClient, PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { AppState } from 'react-native';

import { reportError } from '@/services/registry';
import { showToast } from '@/store/toast';

const CACHE_TIME_MS = 7 * 24 * 60 * 60 * 1000;
const PERSIST_INTERVAL_MS = 3000;

// Android cannot read back an AsyncStorage value of more than about 2 MB.
export const MAX_PERSISTED_LENGTH = 1_500_000;

// Only `isConnected` is used; the reachability probe would contact Google. This runs on import because NetInfo
// starts the probe for its first subscriber, which is Bugsnag, and a later `configure` drops that subscriber.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const queryClient = createQueryClient((message) => showToast(message, 'danger'), CACHE_TIME_MS);
export const realtimeConnection = new RealtimeConnection(queryClient);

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

/** Refetches the queries of the given path templates, such as `/entries/{entryId}`, whatever their parameters. */
export function refetchPaths(...paths: string[]): Promise<void> {
  return queryClient.invalidateQueries({ predicate: ({ queryKey }) => paths.includes(String(queryKey[1])) });
}

export function clearCachedData(): void {
  void queryClient.resetQueries();
  void persistOptions.persister.removeClient();
}

export function watchNetworkState(): void {
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener((state) => setOnline(state.isConnected !== false)),
  );
}

export function watchAppState(): void {
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => {
      setFocused(state === 'active');
      // iOS does not report a change of network that happened while the app was in the background.
      if (state === 'active') NetInfo.refresh().catch(reportError);
    });
    return () => subscription.remove();
  });
}
