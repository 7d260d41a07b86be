import { useEffect, useState } from 'react';

const UPDATE_INTERVAL_MS = 15_000;

/** Returns `Date.now()`, and renders the caller again every `UPDATE_INTERVAL_MS`. */
export function useCurrentTime(): number {
  const [currentTime, setCurrentTime] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setCurrentTime(Date.now()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return currentTime;
}
