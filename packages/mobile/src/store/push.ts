import { create } from 'zustand';

import { getServices, reportError } from '@/services/registry';

export const usePushStore = create(() => ({ isRegistered: false }));

export function registerPush(options: { shouldPrompt: boolean }): void {
  getServices()
    .pushService.register(options)
    .then((isRegistered) => usePushStore.setState({ isRegistered }), reportError);
}

/** Call after an action that makes notifications useful. The user is asked once at most. */
export function requestPushPermission(): void {
  registerPush({ shouldPrompt: true });
}

export function unregisterPush(): void {
  usePushStore.setState({ isRegistered: false });
  getServices().pushService.unregister().catch(reportError);
}
