import { useEffect } from 'react';
import { useBeforeUnload, useBlocker } from 'react-router';

import { requestConfirmation } from '@/utils/feedback';

export function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: 'Discard your changes?',
    message: 'They haven’t been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}

/** Asks before a reload or closing of the tab while `isDirty`. */
export function useUnloadWarning(isDirty: boolean): void {
  useBeforeUnload((event) => {
    if (isDirty) event.preventDefault();
  });
}

/** Asks before any navigation, reload or closing of the tab while `isDirty`. A page can have only one. */
export function useDiscardWarning(isDirty: boolean): void {
  const blocker = useBlocker(isDirty);
  useUnloadWarning(isDirty);

  useEffect(() => {
    if (blocker.state !== 'blocked') return;
    void confirmDiscard().then((isConfirmed) => (isConfirmed ? blocker.proceed() : blocker.reset()));
  }, [blocker]);
}
