import type { ManagedEntryResponse } from '@featherline/shared';
import { Card, Group, Text } from '@mantine/core';
import { mdiCashCheck, mdiCashRemove, mdiClose } from '@mdi/js';

import { ActionMenu } from '@/components/ui';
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
    <Card
      role="group"
      aria-label="Selected entries"
      pos="sticky"
      bottom={16}
      padding="sm"
      shadow="md"
      style={{ zIndex: 2 }}
    >
      <Group gap={8}>
        <Text size="sm" fw={700} mr="auto">
          {entries.length} selected
        </Text>
        <ActionMenu label="More actions" actions={actions} />
        <ReviewButtons entries={entries} onReviewed={onClear} />
      </Group>
    </Card>
  );
}
