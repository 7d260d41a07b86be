import { useLocalSearchParams } from 'expo-router';

import { ListSkeleton, NavigationBar, ScreenLoader } from '@/components/ui';
import { buildClubRequest, useClubQuery, useUpdateClubMutation } from '@/queries/clubs';
import { navigateBack } from '@/utils/navigation';

import { ClubForm } from './ClubForm';

const TITLE = 'Edit club';

export function EditClubScreen() {
  const { clubId } = useLocalSearchParams<{ clubId: string }>();
  const clubQuery = useClubQuery(clubId);
  const updateClub = useUpdateClubMutation();

  return (
    <ScreenLoader
      header={<NavigationBar title={TITLE} backIcon="close" />}
      query={clubQuery}
      skeleton={<ListSkeleton rowCount={3} />}
      errorTitle="Couldn’t load this club"
    >
      {({ name, city, logoUrl }) => (
        <ClubForm
          title={TITLE}
          submitLabel="Save changes"
          defaultValues={{ name, city, logoUrl }}
          saveClub={(body) => updateClub.mutateAsync({ ...buildClubRequest(clubId), body })}
          onSaved={navigateBack}
        />
      )}
    </ScreenLoader>
  );
}
