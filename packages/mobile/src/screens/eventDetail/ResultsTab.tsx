import type { EventResponse } from '@featherline/shared';
import { useState } from 'react';

import { MatchListSkeleton } from '@/components/matches/MatchListSkeleton';
import { MatchRow } from '@/components/matches/MatchRow';
import { CardList, ChipRow, EmptyState, QueryState } from '@/components/ui';
import { useEventMatchesQuery } from '@/queries/events';

import { CoverageBanner } from './CoverageBanner';
import { MatchFilterChips } from './MatchFilterChips';
import { buildResultSections, filterMatches, type MatchFilters } from './matchFilters';

export function ResultsTab({ event }: { event: EventResponse }) {
  const matchesQuery = useEventMatchesQuery(event.id);
  const [filters, setFilters] = useState<MatchFilters>({});

  return (
    <QueryState query={matchesQuery} skeleton={<MatchListSkeleton />} errorTitle="Couldn’t load the results">
      {(matches) => (
        <CardList
          query={matchesQuery}
          header={
            <>
              <CoverageBanner event={event} />
              {matches.length > 0 && (
                <ChipRow>
                  <MatchFilterChips event={event} filters={filters} onChange={setFilters} />
                </ChipRow>
              )}
            </>
          }
          sections={buildResultSections(filterMatches(matches, filters))}
          renderItem={(match) => <MatchRow match={match} timeLabel={null} />}
          emptyState={
            <EmptyState icon="scoreboard" title="No results yet" message="Scores appear here as matches finish." />
          }
        />
      )}
    </QueryState>
  );
}
