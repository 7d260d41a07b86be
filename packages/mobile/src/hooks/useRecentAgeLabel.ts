import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useEffect, useState } from 'react';

const UPDATE_INTERVAL_MS = 30_000;
const MAX_RECENT_MINUTES = 59;

/** Returns "Just now" or "4 min ago", kept current, or undefined once `instant` is an hour old. */
export function useRecentAgeLabel(instant: string): string | undefined {
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  const ageMinutes = differenceInMinutes(nowMs, instant);
  if (ageMinutes > MAX_RECENT_MINUTES) return undefined;
  return ageMinutes < 1 ? 'Just now' : `${ageMinutes} min ago`;
}
