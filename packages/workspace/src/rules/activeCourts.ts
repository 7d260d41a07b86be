import type { CourtResponse, MatchResponse } from '@featherline/shared';

/** Builds a court for one of `otherActiveMatches`, which has no court or shares one with another match. */
export function buildOverflowCourt(match: MatchResponse): CourtResponse {
  return { name: match.court ?? 'No court', state: match.status === 'live' ? 'live' : 'called', match, calledAt: null };
}
