import {
  flattenPages,
  formatCalendarDate,
  getMatchDate,
  isMatchComplete,
  type MatchResponse,
  type PlayerResponse,
} from '@featherline/shared';

import { MatchListSkeleton } from '@/components/matches/MatchListSkeleton';
import { SubscribedMatchRow } from '@/components/matches/SubscribedMatchRow';
import { CardList, EmptyState, QueryState } from '@/components/ui';
import type { usePlayerMatchesQuery } from '@/queries/players';
import { removeDuplicateIds } from '@/utils/lists';
import { groupIntoSections } from '@/utils/sections';

import { CoverageNote } from './CoverageNote';

interface MatchHistoryTabProps {
  player: PlayerResponse;
  query: ReturnType<typeof usePlayerMatchesQuery>;
}

export function MatchHistoryTab({ player, query }: MatchHistoryTabProps) {
  return (
    <QueryState query={query} skeleton={<MatchListSkeleton />} errorTitle="Couldn’t load matches">
      {(data) => (
        <CardList
          query={query}
          sections={groupIntoSections(removeDuplicateIds(flattenPages(data)), getSectionTitle)}
          renderItem={(match) => <SubscribedMatchRow match={match} />}
          footer={!query.hasNextPage && <CoverageNote player={player} />}
          emptyState={
            <EmptyState icon="shuttle" title="No matches yet" message="Tournament and session matches appear here." />
          }
        />
      )}
    </QueryState>
  );
}

function getSectionTitle(match: MatchResponse): string {
  const date = getMatchDate(match);
  if (date) return formatCalendarDate(date, 'MMMM yyyy');
  return isMatchComplete(match) ? 'Date not recorded' : 'Time to be confirmed';
}
