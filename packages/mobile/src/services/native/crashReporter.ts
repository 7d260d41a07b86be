import Bugsnag from '@bugsnag/expo';
import Constants from 'expo-constants';

import type { CrashReporter } from '../types';

export function createCrashReporter(): CrashReporter {
  if (Constants.expoConfig?.extra?.bugsnag?.apiKey) {
    // Request and log breadcrumbs can hold ids, search text and coordinates. The user is never set.
    Bugsnag.start({ enabledBreadcrumbTypes: ['error', 'state'] });
  }

  return {
    reportError(error) {
      if (Bugsnag.isStarted()) Bugsnag.notify(error instanceof Error ? error : new Error(String(error)));
    },
  };
}
