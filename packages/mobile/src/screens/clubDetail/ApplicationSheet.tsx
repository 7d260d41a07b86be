import type { ClubResponse } from '@featherline/shared';
import { useForm } from 'react-hook-form';

import { Banner, FormTextField, Sheet, WriteButton } from '@/components/ui';
import { useProfileQuery } from '@/queries/account';
import { buildClubRequest, useApplyToClubMutation } from '@/queries/clubs';
import { requestPushPermission } from '@/store/push';
import { showToast } from '@/store/toast';
import { playSuccessHaptic } from '@/utils/haptics';

interface ApplicationSheetProps {
  club: ClubResponse;
  isOpen: boolean;
  onClose: () => void;
}

export function ApplicationSheet({ club, isOpen, onClose }: ApplicationSheetProps) {
  const currentClubName = useProfileQuery().data?.clubName;
  const form = useForm({ defaultValues: { message: '' } });
  const applyToClub = useApplyToClubMutation();

  function handleApplied(): void {
    playSuccessHaptic();
    showToast('Application sent');
    form.reset();
    onClose();
    requestPushPermission();
  }

  const submitForm = form.handleSubmit((body) =>
    applyToClub.mutate({ ...buildClubRequest(club.id), body }, { onSuccess: handleApplied }),
  );

  return (
    <Sheet title={`Join ${club.name}`} isOpen={isOpen} onClose={onClose}>
      {!!currentClubName && (
        <Banner message={`You can belong to one club. If you’re approved, you’ll leave ${currentClubName}.`} />
      )}
      <FormTextField
        control={form.control}
        name="message"
        label="Message (optional)"
        placeholder="Your level, and when you like to play"
        multiline
      />
      <Banner tone="danger" message={applyToClub.error?.message} />
      <WriteButton label="Send application" isBusy={applyToClub.isPending} onPress={submitForm} />
    </Sheet>
  );
}
