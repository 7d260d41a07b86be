import { TextInput } from '@mantine/core';
import { useState } from 'react';

import { useWithdrawalPreviewQuery, useWithdrawEntryMutation } from '@/queries/drawChanges';
import { showToast } from '@/utils/feedback';

import { ConfirmChangeDialog } from './ConfirmChangeDialog';

interface WithdrawEntryDialogProps {
  entryId: string;
  entryName: string;
  onClose: () => void;
}

export function WithdrawEntryDialog({ entryId, entryName, onClose }: WithdrawEntryDialogProps) {
  const [reason, setReason] = useState('');
  const previewQuery = useWithdrawalPreviewQuery(entryId);
  const withdrawEntry = useWithdrawEntryMutation();

  function handleSuccess() {
    showToast(`${entryName} withdrawn`);
    onClose();
  }

  return (
    <ConfirmChangeDialog
      title={`Withdraw ${entryName}?`}
      description="Every remaining opponent gets a walkover. Earlier results stay, but no longer count in an unfinished group. This can’t be undone."
      confirmLabel="Withdraw"
      isDestructive
      previewQuery={previewQuery}
      mutation={withdrawEntry}
      onConfirm={() =>
        withdrawEntry.mutate(
          { params: { path: { entryId } }, body: { reason: reason.trim() || null } },
          { onSuccess: handleSuccess },
        )
      }
      onClose={onClose}
    >
      <TextInput
        label="Reason (optional)"
        description="The entry’s players can see it."
        maxLength={200}
        value={reason}
        onChange={(event) => setReason(event.currentTarget.value)}
      />
    </ConfirmChangeDialog>
  );
}
