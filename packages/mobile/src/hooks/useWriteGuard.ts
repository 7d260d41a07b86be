import { getCachedProfile } from '@/queries/account';
import { openSignIn, useIsSignedIn } from '@/store/auth';
import { showToast } from '@/store/toast';

import { useIsOffline } from './useIsOffline';

const OFFLINE_WRITE_MESSAGE = 'You’re offline. Reconnect to do this.';

/**
 * Every write, and every way into a form, goes through `guardWrite`. Offline, it shows a message. Signed out, it opens
 * sign-in and runs `action` afterwards; `description` completes "Next: …" on that screen. With `requiresName`, an
 * account without a display name is asked for one first.
 */
export function useWriteGuard({ requiresName = false } = {}) {
  const isOffline = useIsOffline();
  const isSignedIn = useIsSignedIn();

  function guardWrite(action: () => void, description?: string): void {
    const isNameMissing = requiresName && getCachedProfile()?.displayName === null;

    if (isOffline) showToast(OFFLINE_WRITE_MESSAGE, 'warning');
    else if (isSignedIn && !isNameMissing) action();
    else openSignIn({ description, resume: action });
  }

  return { guardWrite, isOffline };
}
