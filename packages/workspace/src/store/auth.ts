import { fetchClient, getErrorMessage } from '@featherline/shared';
import { create } from 'zustand';

import { queryClient } from '@/queries/queryClient';
import { setWebViewFlag } from '@/utils/embedding';
import { showToast } from '@/utils/feedback';

const TOKEN_KEY = 'featherline.workspace-token';

export const useAuthStore = create<{ token: string | null }>(() => ({ token: localStorage.getItem(TOKEN_KEY) }));

export function startSession(token: string): void {
  localStorage.setItem(TOKEN_KEY, token);
  useAuthStore.setState({ token });
}

export function endSession(): void {
  if (useAuthStore.getState().token === null) return;
  localStorage.removeItem(TOKEN_KEY);
  useAuthStore.setState({ token: null });
  void queryClient.resetQueries();
}

/** Signs in with the single-use code that the app puts in the URL's fragment, if there is one. */
export async function redeemHandoffCode(): Promise<void> {
  const code = new URLSearchParams(location.hash.slice(1)).get('handoff');
  if (!code) return;

  setWebViewFlag();
  history.replaceState(null, '', location.pathname + location.search);
  // The web view's storage can still hold the token of whoever used the app before.
  endSession();
  try {
    const { data } = await fetchClient.POST('/auth/handoff/redeem', { body: { code } });
    if (data) startSession(data.token);
  } catch (error) {
    showToast(getErrorMessage(error), 'danger');
  }
}
