import { useWindowEvent } from '@mantine/hooks';
import { useRef } from 'react';

import { useFocusRestoration } from './useFocusRestoration';

const CAPTURE_PHASE = { capture: true };
const DIALOG_SELECTOR = '[role="dialog"]';
const OPEN_DROPDOWN_SELECTOR = '[data-mantine-stop-propagation="true"], [role="menu"]';

/** `target` is outside every dialog once the element that had focus has unmounted. */
function isActiveDialog(root: Element | null, target: Element): boolean {
  if (target.closest(DIALOG_SELECTOR)) return root?.contains(target) ?? false;
  return document.querySelectorAll(DIALOG_SELECTOR).length === 1;
}

/** Props for a Mantine modal or drawer that is open while it is mounted. */
export function useDialogProps(onClose: () => void) {
  const ref = useRef<HTMLDivElement>(null);
  useFocusRestoration();

  // Mantine closes every open dialog on Escape. This closes only the one that has focus.
  useWindowEvent(
    'keydown',
    ({ key, isComposing, target }) => {
      if (key !== 'Escape' || isComposing || !(target instanceof Element)) return;
      if (!target.closest(OPEN_DROPDOWN_SELECTOR) && isActiveDialog(ref.current, target)) onClose();
    },
    CAPTURE_PHASE,
  );

  return { ref, opened: true, closeOnEscape: false, onClose };
}
