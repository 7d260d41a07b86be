import { useEffect, useState } from 'react';

/** On unmount, focuses the element that had focus at mount. Mantine does so only when `opened` changes. */
export function useFocusRestoration(): void {
  const [openerElement] = useState(() => document.activeElement);

  useEffect(
    () => () => {
      if (openerElement instanceof HTMLElement) openerElement.focus({ preventScroll: true });
    },
    [openerElement],
  );
}
