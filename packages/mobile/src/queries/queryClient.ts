import { createQueryClient, type paths, RealtimeConnection } from '@featherline/shared';
import NetInfo from '@react-native-community/netinfo';
import { focusManager, type InvalidateOptions, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { reportError } from '@/services/registry';
import { showToast } from '@/store/toast';

export const CACHE_TIME_MS = 7 * 24 * 60 * 60 * 1000;

// Only `isConnected` is used; the reachability probe would contact Google. This runs on import because NetInfo
// starts the probe for its first subscriber, which is Bugsnag, and a later `configure` drops that subscriber.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const queryClient = createQueryClient((message) => showToast(message, 'danger'), CACHE_TIME_MS);
export const realtimeConnection = new RealtimeConnection(queryClient);

/** Refetches the queries of the given path templates, such as `/entries/{entryId}`, whatever their parameters. */
export function refetchPaths(pathTemplates: (keyof paths)[], options?: InvalidateOptions): Promise<void> {
  return queryClient.invalidateQueries(
    { predicate: ({ queryKey }) => pathTemplates.some((path) => path === queryKey[1]) },
    options,
  );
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
