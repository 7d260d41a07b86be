import { useWindowEvent } from '@mantine/hooks';
import { useRef } from 'react';

import { useFocusRestoration } from './useFocusRestoration';

const CAPTURE_PHASE = { capture: true };

/** Props for a Mantine modal or drawer that is open while it is mounted. */
export function useDialogProps(onClose: () => void, closeOnEscape = true) {
  const ref = useRef<HTMLDivElement>(null);
  useFocusRestoration();

  // Mantine closes every open dialog on Escape. This closes only the one that has focus.
  useWindowEvent(
    'keydown',
    ({ key, isComposing, target }) => {
      if (key !== 'Escape' || isComposing || !closeOnEscape || !(target instanceof Element)) return;
      const isOnlyDialog = document.querySelectorAll('[role="dialog"]').length === 1;
      const hasOpenDropdown = target.closest('[data-mantine-stop-propagation="true"], [role="menu"]') !== null;
      if (!hasOpenDropdown && (isOnlyDialog || ref.current?.contains(target))) onClose();
    },
    CAPTURE_PHASE,
  );

  return { ref, opened: true, closeOnEscape: false, onClose };
}
