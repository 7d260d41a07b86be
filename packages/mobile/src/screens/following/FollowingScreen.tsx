import { type EventSummary, flattenPages } from '@featherline/shared';
import { router } from 'expo-router';
import { useState } from 'react';

import { getEventSectionTitle } from '@/components/events/eventLabels';
import { EventRow } from '@/components/events/EventRow';
import { FollowablePlayerRow } from '@/components/follows/FollowablePlayerRow';
import { FollowStar } from '@/components/follows/FollowButton';
import {
  Button,
  CardList,
  Column,
  EmptyState,
  ListSkeleton,
  NavigationBar,
  QueryState,
  Row,
  Screen,
  SignInGate,
  TabStrip,
} from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useFollowedEventsQuery, useFollowedPlayersQuery } from '@/queries/follows';
import { openEvent, openTab } from '@/utils/navigation';
import { groupIntoSections } from '@/utils/sections';

const TABS = [
  { value: 'players', label: 'Players' },
  { value: 'events', label: 'Tournaments' },
];

/** An unfollowed row stays until its list is refetched, so that a mistaken tap can be undone. */
export function FollowingScreen() {
  const [tab, setTab] = useState('players');
  const header = (
    <>
      <NavigationBar title="Following" />
      <TabStrip options={TABS} value={tab} onChange={setTab} />
    </>
  );

  return (
    <Screen header={header}>
      <SignInGate icon="star" title="Keep up with your favourites" message="Sign in to follow players and tournaments.">
        {tab === 'players' ? <FollowedPlayers /> : <FollowedEvents />}
      </SignInGate>
    </Screen>
  );
}

function FollowedPlayers() {
  const query = useFollowedPlayersQuery();
  return (
    <QueryState query={query} skeleton={<ListSkeleton />} errorTitle="Couldn’t load the players you follow">
      {(data) => (
        <CardList
          query={query}
          sections={[{ items: flattenPages(data) }]}
          renderItem={(player) => <FollowablePlayerRow player={player} />}
          emptyState={
            <EmptyState
              icon="star"
              title="No players yet"
              message="Follow a player to see their matches in Discover."
              action={<Button label="Follow players" onPress={() => router.push('/search')} />}
            />
          }
        />
      )}
    </QueryState>
  );
}

function FollowedEvents() {
  const query = useFollowedEventsQuery();
  return (
    <QueryState
      query={query}
      skeleton={<ListSkeleton leading="tile" />}
      errorTitle="Couldn’t load the tournaments you follow"
    >
      {(data) => (
        <CardList
          query={query}
          sections={groupIntoSections(flattenPages(data), getEventSectionTitle)}
          renderItem={(event) => <FollowedEventRow event={event} />}
          emptyState={
            <EmptyState
              icon="trophy"
              title="No tournaments yet"
              message="Follow a tournament to see its scores in Discover."
              action={<Button label="Browse tournaments" onPress={() => openTab('/events')} />}
            />
          }
        />
      )}
    </QueryState>
  );
}

function FollowedEventRow({ event }: { event: EventSummary }) {
  return (
    <Row style={{ gap: 0, paddingRight: spacing.xs }}>
      <Column fill>
        <EventRow event={event} hasChevron={false} onOpen={openEvent} />
      </Column>
      <FollowStar target={{ ...event, type: 'event' }} />
    </Row>
  );
}
