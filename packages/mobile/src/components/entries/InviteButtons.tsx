import type { InviteResponse } from '@featherline/shared';

import { Row, WriteButton } from '@/components/ui';
import { useAcceptInviteMutation, useDeclineInviteMutation } from '@/queries/entries';
import { requestConfirmation } from '@/store/confirmation';

export function InviteButtons({ invite, isCompact }: { invite: InviteResponse; isCompact?: boolean }) {
  const acceptInvite = useAcceptInviteMutation();
  const declineInvite = useDeclineInviteMutation();
  const params = { path: { inviteId: invite.id } };
  // An answered invite stays on screen until its list has been refetched.
  const isAccepting = acceptInvite.isPending || acceptInvite.isSuccess;
  const isDeclining = declineInvite.isPending || declineInvite.isSuccess;

  async function confirmDecline(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Decline this invite?',
      message: `We’ll tell ${invite.inviter.name}, who can then pick someone else.`,
      confirmLabel: 'Decline invite',
      isDestructive: true,
    });
    if (isConfirmed) declineInvite.mutate({ params });
  }

  return (
    <Row wrap>
      <WriteButton
        requiresName
        label="Accept"
        isCompact={isCompact}
        isBusy={isAccepting}
        isDisabled={isDeclining}
        style={{ flexGrow: 1 }}
        onPress={() => acceptInvite.mutate({ params, body: {} })}
      />
      <WriteButton
        variant="secondary"
        label="Decline"
        isCompact={isCompact}
        isBusy={isDeclining}
        isDisabled={isAccepting}
        style={{ flexGrow: 1 }}
        onPress={confirmDecline}
      />
    </Row>
  );
}
