import { router } from 'expo-router';

import { useProfileQuery } from '@/queries/account';
import { useCreateClubMutation } from '@/queries/clubs';

import { ClubForm } from './ClubForm';

export function CreateClubScreen() {
  const currentClubName = useProfileQuery().data?.clubName;
  const createClub = useCreateClubMutation();

  return (
    <ClubForm
      title="New club"
      submitLabel="Create club"
      notice={
        currentClubName
          ? `You can belong to one club, so you’ll leave ${currentClubName} to run this one.`
          : 'You’ll be its first member and its admin.'
      }
      defaultValues={{ name: '', city: '', logoUrl: null }}
      saveClub={(body) => createClub.mutateAsync({ body })}
      onSaved={(club) => router.replace(`/clubs/${club.id}`)}
    />
  );
}
