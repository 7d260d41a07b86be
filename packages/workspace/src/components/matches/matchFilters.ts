import { formatPlayerNames, isMatchComplete, type MatchResponse } from '@featherline/shared';

import { hasBothSides } from '@/rules/matchReadiness';
import { matchesSearchQuery } from '@/utils/search';

export const MATCH_PHASES = [
  { value: 'ready', label: 'To play' },
  { value: 'live', label: 'Live' },
  { value: 'complete', label: 'Finished' },
  { value: 'waiting', label: 'Waiting for players' },
] as const;

export function getMatchPhase(match: MatchResponse): (typeof MATCH_PHASES)[number]['value'] {
  if (isMatchComplete(match)) return 'complete';
  if (match.status === 'live') return 'live';
  return hasBothSides(match) ? 'ready' : 'waiting';
}

export function filterMatches(matches: MatchResponse[], categoryId: string | null, query: string): MatchResponse[] {
  return matches.filter(
    (match) => (!categoryId || match.categoryId === categoryId) && matchesSearchQuery(buildSearchText(match), query),
  );
}

function buildSearchText({ sideA, sideB, labelA, labelB, categoryName, round, court }: MatchResponse): string {
  return [formatPlayerNames([...sideA, ...sideB]), labelA, labelB, categoryName, round, court].join(' ');
}
