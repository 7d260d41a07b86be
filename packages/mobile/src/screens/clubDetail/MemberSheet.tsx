import type { ClubMemberResponse, ClubResponse } from '@featherline/shared';

import { ListRow, RowGroup, Sheet } from '@/components/ui';
import { useWriteGuard } from '@/hooks/useWriteGuard';
import { useAppointAdminMutation, useRemoveMemberMutation } from '@/queries/clubs';
import { requestConfirmation } from '@/store/confirmation';
import { openPlayer } from '@/utils/navigation';

interface MemberSheetProps {
  club: ClubResponse;
  member: ClubMemberResponse;
  onClose: () => void;
}

/** What an admin can do with another member. */
export function MemberSheet({ club, member: { userId, player, isAdmin }, onClose }: MemberSheetProps) {
  const { guardWrite } = useWriteGuard();
  const appointAdmin = useAppointAdminMutation();
  const removeMember = useRemoveMemberMutation();
  const request = { params: { path: { clubId: club.id, userId } } };

  function openProfile(): void {
    onClose();
    openPlayer(player.id);
  }

  async function confirmAndAppoint(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Make ${player.name} an admin?`,
      message: 'Admins edit the club, decide on applications and can remove members.',
      confirmLabel: 'Appoint',
    });
    if (isConfirmed) appointAdmin.mutate(request, { onSuccess: onClose });
  }

  async function confirmAndRemove(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Remove ${player.name}?`,
      message: `We’ll tell them they’re no longer in ${club.name}. They can apply again.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) removeMember.mutate(request, { onSuccess: onClose });
  }

  return (
    <Sheet title={player.name} isOpen onClose={onClose}>
      <RowGroup>
        <ListRow icon="person" title="View profile" onPress={openProfile} />
        {!isAdmin && <ListRow icon="admin" title="Make admin" onPress={() => guardWrite(confirmAndAppoint)} />}
        <ListRow
          icon="removePerson"
          title="Remove from club"
          titleColor="danger"
          onPress={() => guardWrite(confirmAndRemove)}
        />
      </RowGroup>
    </Sheet>
  );
}
