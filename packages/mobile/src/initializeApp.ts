import { configureApi } from '@featherline/shared';
import * as SplashScreen from 'expo-splash-screen';

import { watchAppState, watchNetworkState } from './queries/queryClient';
import { registerServices } from './services/registry';
import type { Services } from './services/types';
import { handleUnauthorized, restoreSession, useAuthStore } from './store/auth';

export function initializeApp(services: Services): void {
  void SplashScreen.preventAutoHideAsync();
  registerServices(services);

  configureApi({
    baseUrl: services.apiUrl,
    getToken: () => useAuthStore.getState().token,
    onUnauthorized: handleUnauthorized,
    onRequestFailed(error, operation) {
      // A 4xx is an expected response to user input, so it is not reported.
      if (error.isTransient)
        services.crashReporter.reportError(new Error(`${operation} failed with status ${error.status}`));
    },
  });

  watchNetworkState();
  watchAppState();
  void restoreSession();
}
