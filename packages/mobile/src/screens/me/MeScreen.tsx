import { flattenPages } from '@featherline/shared';
import { router } from 'expo-router';

import { EntryRow } from '@/components/entries/EntryRow';
import {
  Button,
  CollapsibleHeader,
  Column,
  EmptyState,
  IconButton,
  ListSkeleton,
  QueryState,
  RowGroup,
  Screen,
  ScrollContent,
  Section,
  TitleBar,
} from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { DetailSelection } from '@/hooks/useDetailSelection';
import { refetchPersonalData, useOwnEntriesQuery } from '@/queries/personalArea';
import { openSignIn, useIsSignedIn } from '@/store/auth';

import { EntryPanes } from './EntryPanes';
import { MeLinks } from './MeLinks';
import { NoEntries } from './NoEntries';
import { ProfileHeader } from './ProfileHeader';
import { TodoSection } from './TodoSection';

const PREVIEW_ENTRY_COUNT = 3;

export function MeScreen() {
  return useIsSignedIn() ? <EntryPanes renderList={(selection) => <PersonalArea {...selection} />} /> : <GuestArea />;
}

function MeTitleBar() {
  const settingsButton = (
    <IconButton icon="settings" accessibilityLabel="Settings" onPress={() => router.push('/settings')} />
  );
  return <TitleBar title="Me" actions={settingsButton} />;
}

function GuestArea() {
  return (
    <Screen header={<MeTitleBar />}>
      <ScrollContent>
        <EmptyState
          icon="shuttle"
          title="Your badminton, in one place"
          message="Sign in to enter tournaments, answer invites and see when you’re next on court."
          action={<Button label="Sign in" onPress={openSignIn} />}
        />
        <MeLinks />
      </ScrollContent>
    </Screen>
  );
}

function PersonalArea(selection: DetailSelection) {
  return (
    <Screen
      header={
        <>
          <MeTitleBar />
          <CollapsibleHeader>
            <Column style={{ paddingBottom: spacing.xs }}>
              <ProfileHeader />
            </Column>
          </CollapsibleHeader>
        </>
      }
    >
      <ScrollContent onRefresh={refetchPersonalData}>
        <TodoSection onOpen={selection.onOpen} />
        <EntriesSection {...selection} />
        <MeLinks />
      </ScrollContent>
    </Screen>
  );
}

function EntriesSection(selection: DetailSelection) {
  const entriesQuery = useOwnEntriesQuery();
  const entries = flattenPages(entriesQuery.data).slice(0, PREVIEW_ENTRY_COUNT);
  const totalCount = entriesQuery.data?.pages[0]?.totalCount ?? 0;
  const showAllAction = {
    label: `All ${totalCount}`,
    accessibilityLabel: `All ${totalCount} entries`,
    onPress: () => router.push('/me/entries'),
  };

  return (
    <Section title="My entries" action={totalCount > entries.length ? showAllAction : undefined}>
      <QueryState
        isInline
        query={entriesQuery}
        skeleton={<ListSkeleton rowCount={PREVIEW_ENTRY_COUNT} />}
        errorTitle="Couldn’t load your entries"
      >
        {() => (
          <RowGroup>
            {entries.map((entry) => (
              <EntryRow key={entry.id} entry={entry} {...selection} />
            ))}
            {entries.length === 0 && <NoEntries />}
          </RowGroup>
        )}
      </QueryState>
    </Section>
  );
}
