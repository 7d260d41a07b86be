import type { EntryDetailResponse } from '@featherline/shared';

import { Banner, WriteButton } from '@/components/ui';
import { useCloseDetail } from '@/hooks/useDetailSelection';
import { useLeaveEntryMutation, useWithdrawEntryMutation } from '@/queries/entries';
import { requestConfirmation } from '@/store/confirmation';
import { showToast } from '@/store/toast';

/** The submitter withdraws the whole entry; any other member leaves it. */
export function EntryExitActions({ entry }: { entry: EntryDetailResponse }) {
  const closeDetail = useCloseDetail();
  const withdrawEntry = useWithdrawEntryMutation();
  const leaveEntry = useLeaveEntryMutation(() => {
    showToast('You’ve left the entry');
    closeDetail();
  });
  const request = { params: { path: { entryId: entry.id } } };

  async function confirmWithdrawal(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Withdraw from ${entry.categoryName}?`,
      message: `This gives up your place in ${entry.eventName}${entry.members.length > 1 ? ', for everyone in the entry' : ''}.`,
      confirmLabel: 'Withdraw',
      cancelLabel: 'Keep entry',
      isDestructive: true,
    });
    if (isConfirmed) withdrawEntry.mutate(request, { onSuccess: () => showToast('Entry withdrawn') });
  }

  async function confirmLeaving(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Leave this entry?',
      message: 'We’ll tell the others. To rejoin, you’ll need a new invite.',
      confirmLabel: 'Leave',
      cancelLabel: 'Stay',
      isDestructive: true,
    });
    if (isConfirmed) leaveEntry.mutate(request);
  }

  if (entry.canWithdraw) {
    return (
      <WriteButton
        variant="danger"
        label="Withdraw entry"
        isBusy={withdrawEntry.isPending}
        onPress={confirmWithdrawal}
      />
    );
  }
  if (entry.canLeave) {
    return <WriteButton variant="danger" label="Leave entry" isBusy={leaveEntry.isPending} onPress={confirmLeaving} />;
  }

  const isLocked = entry.canEdit && entry.isDrawPublished && entry.eventStatus !== 'finished';
  return isLocked && <Banner message="The draw is published. Ask the organiser to withdraw or to change players." />;
}
