import { flattenPages } from '@featherline/shared';
import { router } from 'expo-router';

import { isEntryCurrent } from '@/components/entries/entryLabels';
import { EventRow } from '@/components/events/EventRow';
import {
  Button,
  CardList,
  EmptyState,
  ListSkeleton,
  QueryState,
  Screen,
  SplitPanes,
  WriteButton,
} from '@/components/ui';
import { type DetailSelection, useDetailSelection } from '@/hooks/useDetailSelection';
import { useSearchText } from '@/hooks/useSearchText';
import { useEventsQuery } from '@/queries/events';
import { useOwnEntriesQuery } from '@/queries/personalArea';
import { EventDetailScreen } from '@/screens/eventDetail/EventDetailScreen';
import { countEventFilters, resetEventFilters, useEventFilters } from '@/store/eventFilters';

import { buildEventSections } from './eventSections';
import { EventsHeader } from './EventsHeader';

export function EventsScreen() {
  const { selectedId, onOpen } = useDetailSelection('/events');
  return (
    <SplitPanes
      list={<EventList selectedId={selectedId} onOpen={onOpen} />}
      detail={selectedId && <EventDetailScreen key={selectedId} eventId={selectedId} />}
      placeholder={{
        icon: 'trophy',
        title: 'Choose a tournament',
        message: 'Its schedule, draws and results will show here.',
      }}
    />
  );
}

function EventList({ selectedId, onOpen }: DetailSelection) {
  const filters = useEventFilters();
  const { searchText, setSearchText, query } = useSearchText();
  const eventsQuery = useEventsQuery({ ...filters, query: query || undefined });
  const isFiltered = query !== '' || countEventFilters(filters) > 0;
  const currentEntries = flattenPages(useOwnEntriesQuery().data).filter(isEntryCurrent);

  function clearFilters(): void {
    setSearchText('');
    resetEventFilters();
  }

  return (
    <Screen header={<EventsHeader searchText={searchText} onSearchChange={setSearchText} />}>
      <QueryState query={eventsQuery} skeleton={<ListSkeleton leading="tile" />} errorTitle="Couldn’t load tournaments">
        {(data) => (
          <CardList
            query={eventsQuery}
            sections={buildEventSections(flattenPages(data), {
              isTruncated: !query && !filters.status && !filters.dateFrom,
            })}
            renderItem={(event) => (
              <EventRow
                event={event}
                isSelected={event.id === selectedId}
                isEntered={currentEntries.some((entry) => entry.eventId === event.id)}
                onOpen={onOpen}
              />
            )}
            emptyState={isFiltered ? <NoMatchingEvents onClear={clearFilters} /> : <NoEvents />}
          />
        )}
      </QueryState>
    </Screen>
  );
}

function NoMatchingEvents({ onClear }: { onClear: () => void }) {
  return (
    <EmptyState
      icon="search"
      title="No tournaments found"
      message="Try another name, or fewer filters."
      action={<Button variant="secondary" label="Clear filters" onPress={onClear} />}
    />
  );
}

function NoEvents() {
  return (
    <EmptyState
      icon="trophy"
      title="No tournaments yet"
      message="They appear here as soon as organisers publish them."
      action={<WriteButton label="Organise a tournament" onPress={() => router.push('/organise')} />}
    />
  );
}
