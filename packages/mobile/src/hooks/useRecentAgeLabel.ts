import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { useCurrentTime } from './useCurrentTime';

const MAX_RECENT_MINUTES = 59;

/** Returns "Just now" or "4 min ago", kept current, or undefined once `instant` is an hour old. */
export function useRecentAgeLabel(instant: string): string | undefined {
  const ageMinutes = differenceInMinutes(useCurrentTime(), instant);
  if (ageMinutes > MAX_RECENT_MINUTES) return undefined;
  return ageMinutes < 1 ? 'Just now' : `${ageMinutes} min ago`;
}
