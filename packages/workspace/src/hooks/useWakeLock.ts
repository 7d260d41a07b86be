import { useDocumentVisibility } from '@mantine/hooks';
import { useEffect } from 'react';

/** Returns null when the browser refuses, as it does in battery saver mode. */
async function requestWakeLock(): Promise<WakeLockSentinel | null> {
  try {
    return await navigator.wakeLock.request('screen');
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotAllowedError') return null;
    throw error;
  }
}

/** Keeps the screen on where the browser can. A hidden page loses its lock, so it asks again when it is shown. */
export function useWakeLock(): void {
  const isVisible = useDocumentVisibility() === 'visible';

  useEffect(() => {
    if (!isVisible || !('wakeLock' in navigator)) return;
    const request = requestWakeLock();
    return () => void request.then((sentinel) => sentinel?.release());
  }, [isVisible]);
}
