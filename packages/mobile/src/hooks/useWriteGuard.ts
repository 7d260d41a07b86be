import { openSignIn, useIsSignedIn } from '@/store/auth';
import { showToast } from '@/store/toast';

import { useIsOffline } from './useIsOffline';

export const OFFLINE_WRITE_MESSAGE = 'You’re offline. Reconnect to do this.';

/**
 * Every write, and every way into a form, goes through `guardWrite`. Offline, it shows a message. Signed out, it opens
 * sign-in and runs `action` afterwards; `description` completes "Next: …" on that screen.
 */
export function useWriteGuard() {
  const isOffline = useIsOffline();
  const isSignedIn = useIsSignedIn();

  function guardWrite(action: () => void, description?: string): void {
    if (isOffline) showToast(OFFLINE_WRITE_MESSAGE, 'warning');
    else if (isSignedIn) action();
    else openSignIn({ description, resume: action });
  }

  return { guardWrite, isOffline };
}
