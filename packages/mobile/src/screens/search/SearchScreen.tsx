import { flattenPages, type PlayerSummary } from '@featherline/shared';
import { router } from 'expo-router';

import { EventRow } from '@/components/events/EventRow';
import { FollowablePlayerRow } from '@/components/follows/FollowablePlayerRow';
import { PlayerPicker, PlayerResults } from '@/components/players/PlayerPicker';
import { PopularPlayers } from '@/components/players/PopularPlayers';
import {
  EmptyState,
  IconDisc,
  ListRow,
  ListSkeleton,
  NavigationBar,
  NextPageButton,
  QueryState,
  RowGroup,
  Screen,
  ScrollContent,
  Section,
} from '@/components/ui';
import { useEventsQuery } from '@/queries/events';
import { usePlayerSearchQuery } from '@/queries/players';
import { isEmptyList } from '@/utils/lists';
import { openEvent } from '@/utils/navigation';

// Few enough to leave the first players in view.
const EVENT_PAGE_SIZE = 3;

export function SearchScreen() {
  return (
    <Screen header={<NavigationBar title="Search" />}>
      <ScrollContent>
        <PlayerPicker
          autoFocus
          placeholder="Search players and tournaments"
          suggestions={<SearchSuggestions />}
          renderResults={(query) => <SearchResults query={query} />}
        />
      </ScrollContent>
    </Screen>
  );
}

function renderPlayerRow(player: PlayerSummary) {
  return <FollowablePlayerRow key={player.id} player={player} />;
}

function SearchSuggestions() {
  return (
    <>
      <RowGroup>
        <ListRow
          leading={<IconDisc icon="headToHead" size={38} />}
          title="Head-to-head"
          subtitle="Compare two players, pairs or trios."
          onPress={() => router.push('/head-to-head')}
        />
      </RowGroup>
      <PopularPlayers renderRow={renderPlayerRow} />
    </>
  );
}

function SearchResults({ query }: { query: string }) {
  const eventsQuery = useEventsQuery({ query, limit: EVENT_PAGE_SIZE });
  const playersQuery = usePlayerSearchQuery(query);
  const hasNoEvents = isEmptyList(eventsQuery.data);
  const hasNoPlayers = isEmptyList(playersQuery.data);

  if (hasNoEvents && hasNoPlayers) {
    return <EmptyState icon="search" title="Nothing found" message="Check the spelling, or try part of the name." />;
  }
  return (
    <>
      {!hasNoEvents && <EventResults query={eventsQuery} />}
      {!hasNoPlayers && (
        <Section title="Players">
          <PlayerResults query={playersQuery} renderRow={renderPlayerRow} />
        </Section>
      )}
    </>
  );
}

function EventResults({ query }: { query: ReturnType<typeof useEventsQuery> }) {
  return (
    <Section title="Tournaments">
      <QueryState
        isInline
        query={query}
        skeleton={<ListSkeleton rowCount={1} leading="tile" />}
        errorTitle="Couldn’t load tournaments"
      >
        {(data) => (
          <RowGroup>
            {flattenPages(data).map((event) => (
              <EventRow key={event.id} event={event} onOpen={openEvent} />
            ))}
          </RowGroup>
        )}
      </QueryState>
      <NextPageButton query={query} label="Show more tournaments" />
    </Section>
  );
}
