import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';

import type { StartEstimateResponse } from '../api/schema.generated';
import { formatTime } from './dates';

const PRECISION_MINUTES = 5;

/** "About 10:20". Rounded down, so that a player who arrives at the shown time is not late. */
export function formatEstimatedStart({ estimatedStartAt }: StartEstimateResponse, timeZone: string | null): string {
  const startAt = roundToNearestMinutes(estimatedStartAt, { nearestTo: PRECISION_MINUTES, roundingMethod: 'floor' });
  return `About ${formatTime(startAt, timeZone)}`;
}

/** "running 10 min late", "running 5 min early" or "on time". Rounded down like the start beside it. */
export function formatDelay({ delayMinutes }: StartEstimateResponse): string {
  const roundedMinutes = Math.floor(delayMinutes / PRECISION_MINUTES) * PRECISION_MINUTES;
  if (roundedMinutes === 0) return 'on time';
  return `running ${Math.abs(roundedMinutes)} min ${roundedMinutes > 0 ? 'late' : 'early'}`;
}
