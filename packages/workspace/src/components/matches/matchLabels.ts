import {
  formatCount,
  formatDateTime,
  formatSideName,
  getMatchSide,
  joinDetails,
  type MatchResponse,
  SIDES,
} from '@featherline/shared';

export function formatMatchCount(count: number): string {
  return formatCount(count, 'match', 'matches');
}

/** "Ann Lowe v Bea Marr" */
export function formatPairing(match: MatchResponse): string {
  return SIDES.map((side) => formatSideName(getMatchSide(match, side))).join(' v ');
}

/** A rubber's round starts with its discipline, which tells it from the other rubbers of its tie. */
export function formatRound(match: Pick<MatchResponse, 'tieId' | 'discipline' | 'round'>): string {
  return match.tieId ? `${match.discipline} ${match.round}` : match.round;
}

/** "Sat 9 Jan, 9:30 · Court 2", or an empty string when neither is set. */
export function formatTimeAndCourt({ scheduledAt, timeZone, court }: MatchResponse): string {
  return joinDetails(scheduledAt && formatDateTime(scheduledAt, timeZone), court);
}
