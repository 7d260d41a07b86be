import { flattenPages } from '@featherline/shared';
import { router } from 'expo-router';

import {
  Button,
  CardList,
  EmptyState,
  HeaderContent,
  ListSkeleton,
  QueryState,
  Screen,
  SearchField,
  SplitPanes,
  TitleBar,
  WriteButton,
} from '@/components/ui';
import { spacing } from '@/constants/theme';
import { type DetailSelection, useDetailSelection } from '@/hooks/useDetailSelection';
import { useSearchText } from '@/hooks/useSearchText';
import { useClubsQuery, useClubUpdates } from '@/queries/clubs';
import { ClubDetailScreen } from '@/screens/clubDetail/ClubDetailScreen';

import { ClubRow } from './ClubRow';

export function ClubsScreen() {
  const { selectedId, onOpen } = useDetailSelection('/clubs');
  useClubUpdates();

  return (
    <SplitPanes
      list={<ClubList selectedId={selectedId} onOpen={onOpen} />}
      detail={selectedId && <ClubDetailScreen key={selectedId} clubId={selectedId} />}
      placeholder={{ icon: 'group', title: 'Choose a club', message: 'Its ranking and members will show here.' }}
    />
  );
}

function ClubList({ selectedId, onOpen }: DetailSelection) {
  const { searchText, setSearchText, query } = useSearchText();
  const clubsQuery = useClubsQuery(query);

  const header = (
    <>
      <TitleBar
        title="Clubs"
        actions={
          <WriteButton
            isCompact
            icon="add"
            label="Create club"
            requiresName
            signInDescription="your new club"
            onPress={() => router.push('/clubs/new')}
            style={{ marginRight: spacing.sm }}
          />
        }
      />
      <HeaderContent>
        <SearchField placeholder="Search by club or city" value={searchText} onChange={setSearchText} />
      </HeaderContent>
    </>
  );

  const emptyState = query ? (
    <EmptyState
      icon="search"
      title="No clubs found"
      message="Try another name or city."
      action={<Button variant="secondary" label="Show all clubs" onPress={() => setSearchText('')} />}
    />
  ) : (
    <EmptyState icon="group" title="No clubs yet" message="Create the first one and invite your players." />
  );

  return (
    <Screen header={header}>
      <QueryState query={clubsQuery} skeleton={<ListSkeleton leading="tile" />} errorTitle="Couldn’t load clubs">
        {(data) => (
          <CardList
            query={clubsQuery}
            sections={[{ title: 'Most wins this year', items: flattenPages(data) }]}
            renderItem={(club) => <ClubRow club={club} isSelected={club.id === selectedId} onOpen={onOpen} />}
            emptyState={emptyState}
          />
        )}
      </QueryState>
    </Screen>
  );
}
