import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';

import type { StartEstimateResponse } from '../api/schema.generated';
import { formatTime } from './dates';

const PRECISION_MINUTES = 5;

/** "About 10:20" */
export function formatEstimatedStart({ estimatedStartAt }: StartEstimateResponse, timeZone: string | null): string {
  return `About ${formatTime(roundToNearestMinutes(estimatedStartAt, { nearestTo: PRECISION_MINUTES }), timeZone)}`;
}

/** "running 10 min late", "running 5 min early" or "on time" */
export function formatDelay({ delayMinutes }: StartEstimateResponse): string {
  const roundedMinutes = Math.round(delayMinutes / PRECISION_MINUTES) * PRECISION_MINUTES;
  if (roundedMinutes === 0) return 'on time';
  return `running ${Math.abs(roundedMinutes)} min ${roundedMinutes > 0 ? 'late' : 'early'}`;
}
