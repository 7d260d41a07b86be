import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { requestConfirmation } from '@/store/confirmation';

/** Asks before the screen closes with unsaved changes. Call `allowNavigation` after a save, before leaving. */
export function useDiscardWarning(hasUnsavedChanges: boolean) {
  const navigation = useNavigation();
  const isNavigationAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const shouldLeave =
      isNavigationAllowed.current ||
      (await requestConfirmation({
        title: 'Discard your changes?',
        message: 'What you’ve entered here hasn’t been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (shouldLeave) navigation.dispatch(data.action);
  });

  function allowNavigation(): void {
    isNavigationAllowed.current = true;
  }

  return { allowNavigation };
}
