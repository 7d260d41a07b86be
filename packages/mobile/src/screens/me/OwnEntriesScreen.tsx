import { type EntryResponse, flattenPages } from '@featherline/shared';

import { isEntryCurrent } from '@/components/entries/entryLabels';
import { EntryRow } from '@/components/entries/EntryRow';
import { CardList, ListSkeleton, NavigationBar, QueryState, Screen, SignInGate } from '@/components/ui';
import type { DetailSelection } from '@/hooks/useDetailSelection';
import { useOwnEntriesQuery } from '@/queries/personalArea';
import { groupIntoSections } from '@/utils/sections';

import { EntryPanes } from './EntryPanes';
import { NoEntries } from './NoEntries';

export function OwnEntriesScreen() {
  return <EntryPanes renderList={(selection) => <EntryList {...selection} />} />;
}

function getSectionTitle(entry: EntryResponse): string {
  return isEntryCurrent(entry) ? 'Current' : 'Past';
}

function EntryList(selection: DetailSelection) {
  const entriesQuery = useOwnEntriesQuery();
  return (
    <Screen header={<NavigationBar title="My entries" />}>
      <SignInGate icon="document" title="Follow your entries" message="Sign in to see where each one stands.">
        <QueryState query={entriesQuery} skeleton={<ListSkeleton />} errorTitle="Couldn’t load your entries">
          {(data) => (
            <CardList
              query={entriesQuery}
              sections={groupIntoSections(flattenPages(data), getSectionTitle)}
              renderItem={(entry) => <EntryRow entry={entry} {...selection} />}
              emptyState={<NoEntries />}
            />
          )}
        </QueryState>
      </SignInGate>
    </Screen>
  );
}
