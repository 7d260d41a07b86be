import type { ManagedEntryResponse } from '@featherline/shared';
import { mdiCashCheck, mdiCashRemove, mdiClose } from '@mdi/js';

import { ActionBar, ActionMenu } from '@/components/ui';
import { useManagedEvent } from '@/hooks/useManagedEvent';
import { useMarkEntriesPaidMutation } from '@/queries/entries';

import { showBulkResult } from '../review/bulkResult';
import { ReviewButtons } from '../review/ReviewButtons';

export function BulkActionBar({ entries, onClear }: { entries: ManagedEntryResponse[]; onClear: () => void }) {
  const eventId = useManagedEvent().id;
  const markPaid = useMarkEntriesPaidMutation();
  if (entries.length === 0) return null;

  function savePaidMarks(isPaid: boolean) {
    markPaid.mutate(
      { params: { path: { eventId } }, body: { entryIds: entries.map(({ id }) => id), isPaid } },
      { onSuccess: (result) => showBulkResult(result, entries, isPaid ? 'marked as paid' : 'marked as unpaid') },
    );
  }

  const actions = [
    { label: 'Mark as paid', icon: mdiCashCheck, onClick: () => savePaidMarks(true) },
    { label: 'Mark as unpaid', icon: mdiCashRemove, onClick: () => savePaidMarks(false) },
    { label: 'Clear selection', icon: mdiClose, onClick: onClear },
  ];

  return (
    <ActionBar label={`${entries.length} selected`}>
      <ActionMenu label="More actions" actions={actions} />
      <ReviewButtons entries={entries} onReviewed={onClear} />
    </ActionBar>
  );
}
