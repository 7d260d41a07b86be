import type { ManagedEntryResponse } from '@featherline/shared';
import { Button, Textarea } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useForm } from 'react-hook-form';

import { formatEntryCount, isEntryActive } from '@/components/entries/entryLabels';
import { FormDialog } from '@/components/ui';
import { useManagedEvent } from '@/hooks/useManagedEvent';
import { useApproveEntriesMutation, useRejectEntriesMutation } from '@/queries/entries';
import { bindField, buildSubmitCallbacks } from '@/utils/forms';

import { showBulkResult } from './bulkResult';

interface ReviewProps {
  entries: ManagedEntryResponse[];
  onReviewed?: () => void;
}

/** Shows each of Reject and Approve if it applies to at least one of `entries`. */
export function ReviewButtons({ entries, onReviewed }: ReviewProps) {
  const eventId = useManagedEvent().id;
  const approveEntries = useApproveEntriesMutation();
  const [isDialogOpen, dialog] = useDisclosure();

  function submitApproval() {
    approveEntries.mutate(
      { params: { path: { eventId } }, body: { entryIds: entries.map(({ id }) => id) } },
      {
        onSuccess(result) {
          showBulkResult(result, entries, 'approved');
          onReviewed?.();
        },
      },
    );
  }

  return (
    <>
      {entries.some((entry) => isEntryActive(entry) && !entry.isInPublishedDraw) && (
        <Button variant="danger" onClick={dialog.open}>
          Reject
        </Button>
      )}
      {entries.some(({ status }) => status === 'pending_review' || status === 'rejected') && (
        <Button loading={approveEntries.isPending} onClick={submitApproval}>
          Approve
        </Button>
      )}
      {isDialogOpen && <RejectDialog entries={entries} onReviewed={onReviewed} onClose={dialog.close} />}
    </>
  );
}

function RejectDialog({ entries, onReviewed, onClose }: ReviewProps & { onClose: () => void }) {
  const eventId = useManagedEvent().id;
  const form = useForm({ defaultValues: { reason: '' } });
  const rejectEntries = useRejectEntriesMutation();
  const label = `Reject ${formatEntryCount(entries.length)}`;

  function submitForm({ reason }: { reason: string }) {
    rejectEntries.mutate(
      { params: { path: { eventId } }, body: { entryIds: entries.map(({ id }) => id), reason } },
      buildSubmitCallbacks(form, (result) => {
        showBulkResult(result, entries, 'rejected');
        onClose();
        onReviewed?.();
      }),
    );
  }

  return (
    <FormDialog
      title={`${label}?`}
      form={form}
      submitLabel={label}
      isDestructive
      isPending={rejectEntries.isPending}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <Textarea
        {...bindField(form, 'reason')}
        label="Reason (optional)"
        description="Players with the app are told, and see this reason. You can still approve them later."
        autosize
        minRows={3}
        data-autofocus
      />
    </FormDialog>
  );
}
