import type { ClubResponse } from '@featherline/shared';

import { WriteButton } from '@/components/ui';
import { buildClubRequest, useLeaveClubMutation } from '@/queries/clubs';
import { requestConfirmation } from '@/store/confirmation';

export function LeaveClubButton({ club }: { club: ClubResponse }) {
  const leaveClub = useLeaveClubMutation();
  const isOnlyAdmin = club.myMembership === 'admin' && club.adminIds.length === 1 && club.memberCount > 1;

  async function confirmAndLeave(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Leave ${club.name}?`,
      message: isOnlyAdmin
        ? 'You’re the only admin, so the longest-standing member will take over.'
        : 'To come back, you’ll need to apply again.',
      confirmLabel: 'Leave',
      isDestructive: true,
    });
    if (isConfirmed) leaveClub.mutate(buildClubRequest(club.id));
  }

  return <WriteButton variant="danger" label="Leave club" isBusy={leaveClub.isPending} onPress={confirmAndLeave} />;
}
