import { getCalendarDate, getMatchDate, type MatchDeskResponse, type MatchResponse } from '@featherline/shared';

type Desk = Pick<MatchDeskResponse, 'courts' | 'readyMatches' | 'serverTime'>;

export function getFreeCourtNames({ courts }: Desk): string[] {
  return courts.filter((court) => court.state === 'free').map((court) => court.name);
}

/** Returns the ready matches that can be played at once: none planned for a later day, and no player twice. */
function selectConcurrentMatches({ readyMatches, serverTime }: Desk): MatchResponse[] {
  const selectedMatches: MatchResponse[] = [];
  const selectedPlayerIds = new Set<string>();

  for (const match of readyMatches) {
    const today = getCalendarDate(serverTime, match.timeZone);
    const playerIds = [...match.sideA, ...match.sideB].map((player) => player.id);
    if ((getMatchDate(match) ?? today) > today || playerIds.some((id) => selectedPlayerIds.has(id))) continue;

    selectedMatches.push(match);
    playerIds.forEach((id) => selectedPlayerIds.add(id));
  }
  return selectedMatches;
}

/** Maps free courts' names to the next matches in the order of play. A match keeps its own court if that is free. */
export function suggestMatchesByCourt(desk: Desk): Map<string, MatchResponse> {
  const courtNames = getFreeCourtNames(desk);
  const suggestions = new Map<string, MatchResponse>();
  const movedMatches: MatchResponse[] = [];

  for (const match of selectConcurrentMatches(desk).slice(0, courtNames.length)) {
    const ownCourtName = courtNames.find((name) => name === match.court && !suggestions.has(name));
    if (ownCourtName) suggestions.set(ownCourtName, match);
    else movedMatches.push(match);
  }
  for (const courtName of courtNames.filter((name) => !suggestions.has(name))) {
    const match = movedMatches.shift();
    if (match) suggestions.set(courtName, match);
  }
  return suggestions;
}
