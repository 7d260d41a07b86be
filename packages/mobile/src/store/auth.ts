import { router } from 'expo-router';
import { create } from 'zustand';

import { clearCachedData } from '@/queries/persistence';
import { queryClient } from '@/queries/queryClient';
import { getServices, reportError } from '@/services/registry';

/** What the user was doing when sign-in opened. */
interface PendingAction {
  /** Completes "Next: …" on the sign-in screen, such as "your entry for Northern Doubles Cup". */
  description?: string;
  resume?: () => void;
}

interface AuthState {
  isRestored: boolean;
  token: string | null;
  /** Not null while the sign-in screen is open. */
  pendingAction: PendingAction | null;
}

export const useAuthStore = create<AuthState>(() => ({ isRestored: false, token: null, pendingAction: null }));

export function useIsSignedIn(): boolean {
  return useAuthStore((state) => state.token !== null);
}

export async function restoreSession(): Promise<void> {
  const token = await getServices().tokenStorage.getToken().catch(reportError);
  useAuthStore.setState({ token: token ?? null, isRestored: true });
}

export function startSession(token: string): void {
  useAuthStore.setState({ token });
  getServices().tokenStorage.setToken(token).catch(reportError);
  void queryClient.invalidateQueries();
}

export function endSession(): void {
  useAuthStore.setState({ token: null });
  getServices().tokenStorage.deleteToken().catch(reportError);
  clearCachedData();
}

export function openSignIn(pendingAction: PendingAction = {}): void {
  if (useAuthStore.getState().pendingAction) return;
  useAuthStore.setState({ pendingAction });
  router.push('/sign-in');
}

export function clearPendingAction(): void {
  useAuthStore.setState({ pendingAction: null });
}

/** The token has expired or was revoked. Sign-in opens over the current screen, which it then returns to. */
export function handleUnauthorized(): void {
  if (useAuthStore.getState().token === null) return;
  endSession();
  openSignIn();
}
