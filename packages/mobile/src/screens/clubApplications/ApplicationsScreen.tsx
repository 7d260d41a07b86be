import { flattenPages } from '@featherline/shared';
import { useLocalSearchParams } from 'expo-router';

import { CardList, EmptyState, ListSkeleton, NavigationBar, QueryState, Screen, SignInGate } from '@/components/ui';
import { useClubApplicationsQuery, useClubUpdates } from '@/queries/clubs';

import { ApplicationCard } from './ApplicationCard';

export function ApplicationsScreen() {
  const { clubId } = useLocalSearchParams<{ clubId: string }>();
  useClubUpdates();

  return (
    <Screen header={<NavigationBar title="Applications" />}>
      <SignInGate icon="admin" title="For club admins" message="Sign in to review applications to your club.">
        <ApplicationList clubId={clubId} />
      </SignInGate>
    </Screen>
  );
}

function ApplicationList({ clubId }: { clubId: string }) {
  const applicationsQuery = useClubApplicationsQuery(clubId);
  return (
    <QueryState
      query={applicationsQuery}
      skeleton={<ListSkeleton rowCount={3} />}
      errorTitle="Couldn’t load applications"
    >
      {(data) => (
        <CardList
          hasSeparateCards
          query={applicationsQuery}
          sections={[{ items: flattenPages(data) }]}
          renderItem={(application) => <ApplicationCard key={application.id} application={application} />}
          emptyState={
            <EmptyState
              icon="success"
              title="No applications waiting"
              message="We’ll notify you when a player applies."
            />
          }
        />
      )}
    </QueryState>
  );
}
