import { useLocalSearchParams } from 'expo-router';

import { FormLoader } from '@/components/ui';
import { buildClubRequest, useClubQuery, useUpdateClubMutation } from '@/queries/clubs';
import { navigateBack } from '@/utils/navigation';

import { ClubForm } from './ClubForm';

const TITLE = 'Edit club';

export function EditClubScreen() {
  const { clubId } = useLocalSearchParams<{ clubId: string }>();
  const clubQuery = useClubQuery(clubId);
  const updateClub = useUpdateClubMutation();

  return (
    <FormLoader title={TITLE} query={clubQuery} errorTitle="Couldn’t load this club">
      {({ name, city, logoUrl }) => (
        <ClubForm
          title={TITLE}
          submitLabel="Save changes"
          defaultValues={{ name, city, logoUrl }}
          saveClub={(body) => updateClub.mutateAsync({ ...buildClubRequest(clubId), body })}
          onSaved={navigateBack}
        />
      )}
    </FormLoader>
  );
}
