import { formatCount, hasErrorStatus } from '@featherline/shared';
import { router, useLocalSearchParams } from 'expo-router';

import { MatchListSkeleton } from '@/components/matches/MatchListSkeleton';
import { SubscribedMatchRow } from '@/components/matches/SubscribedMatchRow';
import {
  CardList,
  EmptyState,
  HeaderContent,
  IconButton,
  NavigationBar,
  QueryState,
  Screen,
  ScrollContent,
  SegmentedControl,
} from '@/components/ui';
import { SIDE_SIZE_OPTIONS } from '@/constants/sideSizes';
import { useHeadToHeadQuery } from '@/queries/players';

import { buildComparisonParams, type Comparison, isComparisonComplete, parseComparison } from './comparison';
import { TallyCard } from './TallyCard';

export function HeadToHeadScreen() {
  const comparison = parseComparison(useLocalSearchParams());
  const { sideSize, sideA, sideB } = comparison;

  function swapSides(): void {
    router.setParams(buildComparisonParams({ sideSize, sideA: sideB, sideB: sideA }));
  }

  const header = (
    <>
      <NavigationBar
        title="Head-to-head"
        actions={<IconButton icon="swap" accessibilityLabel="Swap sides" onPress={swapSides} />}
      />
      <HeaderContent>
        <SegmentedControl
          options={SIDE_SIZE_OPTIONS}
          value={sideSize}
          onChange={(size) => router.setParams({ sideSize: size })}
        />
      </HeaderContent>
    </>
  );

  return (
    <Screen header={header}>
      {isComparisonComplete(comparison) ? (
        <SharedMatches comparison={comparison} />
      ) : (
        <ScrollContent>
          <TallyCard comparison={comparison} />
          <EmptyState
            icon="headToHead"
            title="Who has the edge?"
            message={`Choose ${formatCount(sideSize, 'player')} for each side to see their record against each other.`}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}

function SharedMatches({ comparison }: { comparison: Comparison }) {
  const query = useHeadToHeadQuery(comparison);
  const pages = query.data?.pages ?? [];

  return (
    <CardList
      query={query}
      header={<TallyCard comparison={comparison} totals={pages[0]} />}
      sections={[{ title: 'Shared matches', items: pages.flatMap((page) => page.matches) }]}
      renderItem={(match) => <SubscribedMatchRow match={match} />}
      emptyState={<NoSharedMatches query={query} />}
    />
  );
}

function NoSharedMatches({ query }: { query: ReturnType<typeof useHeadToHeadQuery> }) {
  // A link can hold an unknown or malformed id, which no retry would fix.
  if (hasErrorStatus(query.error, 404) || hasErrorStatus(query.error, 422)) {
    return (
      <EmptyState icon="search" title="Player not found" message="Change the line-ups to compare other players." />
    );
  }
  return (
    <QueryState
      isInline
      query={query}
      skeleton={<MatchListSkeleton rowCount={2} />}
      errorTitle="Couldn’t load this head-to-head"
    >
      {() => (
        <EmptyState
          icon="shuttle"
          title="They haven’t met yet"
          message="Matches between exactly these line-ups will appear here."
        />
      )}
    </QueryState>
  );
}
