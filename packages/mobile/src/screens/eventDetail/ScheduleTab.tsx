import {
  type EventResponse,
  formatCalendarDate,
  formatEstimatedStart,
  formatForeignTimeZone,
  formatTime,
  getCalendarDate,
  getMatchInstant,
  type MatchResponse,
  type StartEstimateResponse,
} from '@featherline/shared';
import { useState } from 'react';

import { MatchListSkeleton } from '@/components/matches/MatchListSkeleton';
import { MatchRow } from '@/components/matches/MatchRow';
import { Button, CardList, Chip, ChipRow, EmptyState, QueryState, RetryRow, Text } from '@/components/ui';
import { useEventMatchesQuery } from '@/queries/events';
import { useEstimatesQuery } from '@/queries/matchDay';

import { CoverageBanner } from './CoverageBanner';
import { EventOverview } from './EventOverview';
import { MatchFilterChips } from './MatchFilterChips';
import {
  buildScheduleSections,
  filterMatches,
  getDefaultDate,
  listMatchDates,
  type MatchFilters,
} from './matchFilters';

export function ScheduleTab({ event }: { event: EventResponse }) {
  const matchesQuery = useEventMatchesQuery(event.id);
  const hasEstimates = event.source === 'platform' && ['registration_closed', 'in_progress'].includes(event.status);
  const estimatesQuery = useEstimatesQuery(hasEstimates ? event.id : null);
  const estimates = estimatesQuery.data?.estimates;
  const [filters, setFilters] = useState<MatchFilters>({});
  const [preferredDate, setPreferredDate] = useState(() => getCalendarDate(Date.now(), event.timeZone));

  const dates = listMatchDates(matchesQuery.data ?? []);
  const selectedDate = getDefaultDate(dates, preferredDate);
  const timeZoneLabel = formatForeignTimeZone(event.timeZone, event.startDate);

  const header = (
    <>
      <CoverageBanner event={event} />
      <ChipRow>
        {(event.status === 'finished' ? [...dates].reverse() : dates).map((date) => (
          <Chip
            key={date}
            label={formatCalendarDate(date, 'EEE d')}
            isSelected={date === selectedDate}
            onPress={() => setPreferredDate(date)}
          />
        ))}
        <MatchFilterChips event={event} filters={filters} onChange={setFilters} />
      </ChipRow>
      {estimatesQuery.isLoadingError && (
        <RetryRow title="Couldn’t load estimated times" onRetry={estimatesQuery.refetch} />
      )}
      {timeZoneLabel && (
        <Text variant="caption" color="textMuted">
          Times are in {timeZoneLabel}
        </Text>
      )}
    </>
  );

  return (
    <QueryState query={matchesQuery} skeleton={<MatchListSkeleton />} errorTitle="Couldn’t load the schedule">
      {(matches) =>
        matches.length === 0 ? (
          <EventOverview event={event} onRefresh={matchesQuery.refetch} />
        ) : (
          <CardList
            query={matchesQuery}
            header={header}
            sections={buildScheduleSections(filterMatches(matches, filters), selectedDate)}
            renderItem={(match) => <MatchRow match={match} timeLabel={formatScheduleTime(match, estimates)} />}
            emptyState={
              <EmptyState
                icon="calendar"
                title="No matches here"
                message="Try another day or category."
                action={<Button variant="secondary" label="Clear filters" onPress={() => setFilters({})} />}
              />
            }
          />
        )
      }
    </QueryState>
  );
}

function formatScheduleTime(match: MatchResponse, estimates: StartEstimateResponse[] = []): string | null {
  const estimate = estimates.find(({ matchId }) => matchId === match.id);
  if (estimate && match.status === 'scheduled') return formatEstimatedStart(estimate, match.timeZone);

  const instant = getMatchInstant(match);
  return instant && formatTime(instant, match.timeZone);
}
