import { type EventResponse, useRoom } from '@featherline/shared';
import { router } from 'expo-router';
import { useState } from 'react';

import { canRegister } from '@/components/events/eventLabels';
import { MatchListSkeleton } from '@/components/matches/MatchListSkeleton';
import { QueryState, Screen, TabStrip, WriteButton } from '@/components/ui';
import { useIsTablet } from '@/hooks/useIsTablet';
import { useEventMatchesQuery, useEventQuery } from '@/queries/events';

import { DrawsTab } from './draws/DrawsTab';
import { EventHeader } from './EventHeader';
import { ResultsTab } from './ResultsTab';
import { ScheduleTab } from './ScheduleTab';
import { TeamTiesTab } from './TeamTiesTab';

const TABS = [
  { value: 'schedule', label: 'Schedule', Content: ScheduleTab },
  { value: 'draws', label: 'Draws', Content: DrawsTab },
  { value: 'results', label: 'Results', Content: ResultsTab },
  { value: 'team-ties', label: 'Team ties', Content: TeamTiesTab },
] as const;

export function EventDetailScreen({ eventId, initialTab }: { eventId: string; initialTab?: string }) {
  const isTablet = useIsTablet();
  const eventQuery = useEventQuery(eventId);
  const [tabValue, setTabValue] = useState(initialTab);
  // Loads alongside the event rather than after it.
  useEventMatchesQuery(eventId);
  useRoom(`event:${eventId}`);

  const event = eventQuery.data;
  const tab = TABS.find(({ value }) => value === tabValue) ?? TABS[0];

  return (
    <Screen
      header={
        <>
          <EventHeader event={event} isLoading={eventQuery.isLoading} isCompact={tab.value === 'draws' && !isTablet} />
          <TabStrip options={TABS} value={tab.value} onChange={setTabValue} />
        </>
      }
      footer={event && canRegister(event) && <RegisterButton event={event} />}
    >
      <QueryState query={eventQuery} skeleton={<MatchListSkeleton />} errorTitle="Couldn’t load this tournament">
        {(loadedEvent) => <tab.Content event={loadedEvent} />}
      </QueryState>
    </Screen>
  );
}

function RegisterButton({ event }: { event: EventResponse }) {
  return (
    <WriteButton
      fill
      requiresName
      label="Register"
      signInDescription={`your entry for ${event.name}`}
      onPress={() => router.push(`/events/${event.id}/register`)}
    />
  );
}
