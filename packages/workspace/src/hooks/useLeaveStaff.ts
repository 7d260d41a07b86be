import { useNavigate } from 'react-router';

import { useProfileQuery } from '@/queries/account';
import { useRemoveStaffMutation } from '@/queries/staff';
import { requestConfirmation } from '@/utils/feedback';

import { useManagedEvent } from './useManagedEvent';

/** Removes the user's own role in the event, after a confirmation. */
export function useLeaveStaff() {
  const event = useManagedEvent();
  const userId = useProfileQuery().data?.id;
  const navigate = useNavigate();
  const removeStaff = useRemoveStaffMutation();

  async function leaveStaff() {
    const isConfirmed = await requestConfirmation({
      title: 'Leave the staff?',
      message: `You lose access to ${event.name} until its owner adds you again.`,
      confirmLabel: 'Leave',
      isDestructive: true,
    });
    if (!isConfirmed || !userId) return;
    removeStaff.mutate({ params: { path: { eventId: event.id, userId } } }, { onSuccess: () => navigate('/') });
  }

  return { leaveStaff, isPending: removeStaff.isPending };
}
