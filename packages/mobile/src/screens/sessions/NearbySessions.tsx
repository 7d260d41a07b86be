import { ActivityIndicator } from 'react-native';

import { EmptyState, ListRow, RowGroup } from '@/components/ui';
import { useColors } from '@/constants/theme';
import type { DetailSelection } from '@/hooks/useDetailSelection';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useUpcomingSessionsQuery } from '@/queries/sessions';
import { updateLocation, useLocationStore } from '@/store/location';
import { showToast } from '@/store/toast';

import { CreateSessionButton } from './CreateSessionButton';
import { SessionList } from './SessionList';

export function NearbySessions(props: DetailSelection) {
  const coordinates = useLocationStore((state) => state.coordinates);
  const { query, isSortedByDistance } = useUpcomingSessionsQuery(coordinates);
  const isOffline = useIsOffline();

  return (
    <SessionList
      {...props}
      query={query}
      isSortedByDistance={isSortedByDistance}
      header={!coordinates && !isOffline && <LocationPrompt />}
      emptyState={
        <EmptyState
          icon="shuttle"
          title="No sessions coming up"
          message="Got a court? Post it here and share the link."
          action={<CreateSessionButton label="Host a session" />}
        />
      }
    />
  );
}

function LocationPrompt() {
  const colors = useColors();
  const isLocating = useLocationStore((state) => state.isLocating);

  async function requestLocation(): Promise<void> {
    const isLocated = await updateLocation({ shouldPrompt: true });
    if (!isLocated) showToast('Showing sessions by date. Turn on location in Settings to sort by distance.', 'warning');
  }

  return (
    <RowGroup>
      <ListRow
        icon="locate"
        title="Show closest first"
        titleColor="primary"
        trailing={
          isLocating ? <ActivityIndicator aria-label="Finding your location" color={colors.primary} /> : undefined
        }
        onPress={requestLocation}
      />
    </RowGroup>
  );
}
