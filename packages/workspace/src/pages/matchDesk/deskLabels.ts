import {
  formatMatchDateOrTime,
  formatSideName,
  formatTime,
  getMatchSide,
  type MatchResponse,
  SIDES,
  type UnavailablePlayer,
} from '@featherline/shared';

/** "Ann Lowe v Bea Marr" */
export function formatPairing(match: MatchResponse): string {
  return SIDES.map((side) => formatSideName(getMatchSide(match, side))).join(' v ');
}

/** "Due 10:30", or null for an unscheduled match. */
export function formatPlannedStart(match: MatchResponse): string | null {
  const start = formatMatchDateOrTime(match);
  return start && `Due ${start}`;
}

export function formatUnavailability({ reason, court, availableAt }: UnavailablePlayer, timeZone: string | null) {
  if (availableAt) return `is resting until ${formatTime(availableAt, timeZone)}`;
  return `${reason === 'called' ? 'has been called to' : 'is on'} ${court ?? 'court'}`;
}
