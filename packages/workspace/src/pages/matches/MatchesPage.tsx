import type { MatchResponse } from '@featherline/shared';
import { Button, Group, NativeSelect, Pagination } from '@mantine/core';
import { mdiBadminton, mdiMagnify } from '@mdi/js';
import { useState } from 'react';

import { OpenDrawsButton } from '@/components/draws/OpenDrawsButton';
import { filterMatches, getMatchPhase, MATCH_PHASES } from '@/components/matches/matchFilters';
import { MatchDialog } from '@/components/results/MatchDialog';
import { ChipSelect, EmptyState, Page, QueryState, RowList, RowListSkeleton, SearchInput } from '@/components/ui';
import { useManagedEvent } from '@/hooks/useManagedEvent';
import { usePagedItems } from '@/hooks/usePagedItems';
import { useSearchParameter, useUpdateSearchParameters } from '@/hooks/useSearchParameter';
import { useEventMatchesQuery } from '@/queries/matches';
import { buildCategoryOptions } from '@/utils/forms';

import { MatchRow } from './MatchRow';
import { MatchScheduleDialog } from './MatchScheduleDialog';

const MATCHES_PER_PAGE = 50;

export function MatchesPage() {
  const event = useManagedEvent();
  const matchesQuery = useEventMatchesQuery(event.id);

  const emptyState = (
    <EmptyState
      icon={mdiBadminton}
      title="No matches yet"
      message="Matches appear here once a draw is published."
      action={<OpenDrawsButton />}
    />
  );

  return (
    <Page title="Matches" caption={event.name}>
      <QueryState
        query={matchesQuery}
        skeleton={<RowListSkeleton rowCount={8} />}
        errorTitle="Couldn’t load the matches"
      >
        {(matches) => (matches.length > 0 ? <MatchList matches={matches} /> : emptyState)}
      </QueryState>
    </Page>
  );
}

function MatchList({ matches }: { matches: MatchResponse[] }) {
  const event = useManagedEvent();
  const updateSearchParameters = useUpdateSearchParameters();
  const [categoryId] = useSearchParameter('category');
  const [phase] = useSearchParameter('status');
  const [query, setQuery] = useState('');
  const [resultMatch, setResultMatch] = useState<MatchResponse>();
  const [scheduleMatch, setScheduleMatch] = useState<MatchResponse>();

  const searchResults = filterMatches(matches, categoryId, query);
  const listMatches = (value: string | null) =>
    searchResults.filter((match) => !value || getMatchPhase(match) === value);
  const { pageItems, pagination } = usePagedItems(listMatches(phase), MATCHES_PER_PAGE);

  function changeFilters(parameters: Record<string, string | null>, newQuery = query) {
    setQuery(newQuery);
    pagination.onChange(1);
    updateSearchParameters(parameters);
  }

  function openFirstPlayableMatch() {
    setResultMatch(pageItems.find((match) => ['ready', 'live'].includes(getMatchPhase(match))));
  }

  return (
    <>
      <Group
        component="form"
        role="search"
        gap={8}
        onSubmit={(submitEvent) => {
          submitEvent.preventDefault();
          openFirstPlayableMatch();
        }}
      >
        <SearchInput
          aria-label="Search matches"
          placeholder="Player, team, round or court"
          flex="1 1 14rem"
          maw={{ sm: 380 }}

          value={query}
          onChange={({ currentTarget }) => setQuery(currentTarget.value)}
        />
        <NativeSelect
          aria-label="Category"
          w={{ base: '100%', sm: 200 }}
          data={buildCategoryOptions(event.categories, 'All categories')}
          value={categoryId ?? ''}
          onChange={({ currentTarget }) => changeFilters({ category: currentTarget.value })}
        />
      </Group>
      <ChipSelect
        label="Status"
        options={[{ value: null, label: 'All' }, ...MATCH_PHASES].map(({ value, label }) => ({
          value,
          label: `${label} · ${listMatches(value).length}`,
        }))}
        value={phase}
        onChange={(status) => changeFilters({ status })}
      />

      {pageItems.length > 0 ? (
        <RowList>
          {pageItems.map((match) => (
            <MatchRow
              key={match.id}
              match={match}
              onOpenResult={setResultMatch}
              onOpenSchedule={event.role === 'scorer' ? undefined : setScheduleMatch}
            />
          ))}
        </RowList>
      ) : (
        <EmptyState
          icon={mdiMagnify}
          title="No matches found"
          message="Try another name, category or status."
          action={
            <Button variant="light" onClick={() => changeFilters({ category: null, status: null }, '')}>
              Clear filters
            </Button>
          }
        />
      )}
      <Pagination {...pagination} />

      {resultMatch && <MatchDialog match={resultMatch} onClose={() => setResultMatch(undefined)} />}
      {scheduleMatch && <MatchScheduleDialog match={scheduleMatch} onClose={() => setScheduleMatch(undefined)} />}
    </>
  );
}
