import type { MatchResponse } from '@featherline/shared';

export function hasBothSides(match: MatchResponse): boolean {
  return match.entryAId !== null && match.entryBId !== null;
}

/** False for a team tie and for a rubber that lacks a line-up, which take only a walkover. */
export function acceptsScores({ discipline, tieId, sideA, sideB }: MatchResponse): boolean {
  return discipline !== 'team' && (!tieId || (sideA.length > 0 && sideB.length > 0));
}
