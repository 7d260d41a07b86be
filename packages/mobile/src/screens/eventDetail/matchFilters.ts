import {
  formatTime,
  formatWeekdayDate,
  getMatchDate,
  getMatchInstant,
  includesPlayer,
  isMatchComplete,
  type MatchResponse,
} from '@featherline/shared';

import { groupIntoSections, type ListSection } from '@/utils/sections';

export interface MatchFilters {
  categoryId?: string;
  playerId?: string;
}

export function filterMatches(matches: MatchResponse[], { categoryId, playerId }: MatchFilters): MatchResponse[] {
  return matches.filter(
    (match) => (!categoryId || match.categoryId === categoryId) && (!playerId || includesPlayer(match, playerId)),
  );
}

export function listMatchDates(matches: MatchResponse[]): string[] {
  return [...new Set(matches.map(getMatchDate))].filter((date) => date !== null).sort();
}

/** Today, else the next playing day, else the last one. */
export function getDefaultDate(dates: string[], today: string): string | undefined {
  return dates.find((date) => date >= today) ?? dates.at(-1);
}

/** Matches on court, then those to come by start time, then finished ones. A match without a date shows on every day. */
export function buildScheduleSections(
  matches: MatchResponse[],
  date: string | undefined,
): ListSection<MatchResponse>[] {
  const dayMatches = matches.filter((match) => (getMatchDate(match) ?? date) === date);
  const upcomingMatches = dayMatches.filter((match) => match.status === 'scheduled');

  return [
    { title: 'On court', items: dayMatches.filter((match) => match.status === 'live') },
    ...groupIntoSections(upcomingMatches, ({ scheduledAt, timeZone }) =>
      scheduledAt ? formatTime(scheduledAt, timeZone) : 'Time to be confirmed',
    ),
    { title: 'Finished', items: dayMatches.filter(isMatchComplete) },
  ];
}

/** Completed matches by day, newest first. */
export function buildResultSections(matches: MatchResponse[]): ListSection<MatchResponse>[] {
  const getSortKey = (match: MatchResponse) => Date.parse(getMatchInstant(match) ?? match.scheduledDate ?? '') || 0;
  const results = matches
    .filter(isMatchComplete)
    .sort((a, b) => getSortKey(b) - getSortKey(a) || b.roundNumber - a.roundNumber);

  return groupIntoSections(results, (match) => {
    const date = getMatchDate(match);
    return date ? formatWeekdayDate(date) : 'Other results';
  });
}
