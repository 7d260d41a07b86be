import type { MatchResponse } from '@featherline/shared';

/** A rubber's round starts with its discipline, which tells it from the other rubbers of its tie. */
export function formatRound(match: Pick<MatchResponse, 'tieId' | 'discipline' | 'round'>): string {
  return match.tieId ? `${match.discipline} ${match.round}` : match.round;
}
