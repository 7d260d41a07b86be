import { useLocalSearchParams } from 'expo-router';

import { ListSkeleton, NavigationBar, QueryState, Screen } from '@/components/ui';
import { buildClubRequest, useClubQuery, useUpdateClubMutation } from '@/queries/clubs';
import { navigateBack } from '@/utils/navigation';

import { ClubForm } from './ClubForm';

export function EditClubScreen() {
  const { clubId } = useLocalSearchParams<{ clubId: string }>();
  const clubQuery = useClubQuery(clubId);
  const updateClub = useUpdateClubMutation();

  if (!clubQuery.data) {
    return (
      <Screen header={<NavigationBar title="Edit club" backIcon="close" />}>
        <QueryState query={clubQuery} skeleton={<ListSkeleton rowCount={3} />} errorTitle="Couldn’t load this club">
          {() => null}
        </QueryState>
      </Screen>
    );
  }

  const { name, city, logoUrl } = clubQuery.data;
  return (
    <ClubForm
      title="Edit club"
      submitLabel="Save changes"
      defaultValues={{ name, city, logoUrl }}
      saveClub={(body) => updateClub.mutateAsync({ ...buildClubRequest(clubId), body })}
      onSaved={navigateBack}
    />
  );
}
