import { formatCount } from '@featherline/shared';
import { Button, type ButtonProps, Stack } from '@mantine/core';

import { Banner } from '@/components/ui';
import { useManagedEvent } from '@/hooks/useManagedEvent';
import { useEventOverviewQuery, useSetEventStatusMutation } from '@/queries/events';
import { requestConfirmation } from '@/utils/feedback';

import type { StatusChange } from './statusChanges';

export function StatusButton({ change, variant }: { change: StatusChange; variant: ButtonProps['variant'] }) {
  const eventId = useManagedEvent().id;
  const setStatus = useSetEventStatusMutation();
  const categories = useEventOverviewQuery(eventId).data?.categories ?? [];
  const unplayedCount = categories.reduce(
    (sum, category) => sum + category.matchCount - category.completedMatchCount,
    0,
  );
  const { status, label, confirmationMessage } = change;

  const message = (
    <Stack gap="sm">
      {confirmationMessage}
      {status === 'finished' && unplayedCount > 0 && (
        <Banner tone="warning" message={`${formatCount(unplayedCount, 'match has', 'matches have')} no result yet.`} />
      )}
    </Stack>
  );

  async function confirmChange() {
    const isConfirmed = await requestConfirmation({ title: `${label}?`, message, confirmLabel: label });
    if (isConfirmed) setStatus.mutate({ params: { path: { eventId } }, body: { status } });
  }

  return (
    <Button variant={variant} loading={setStatus.isPending} onClick={confirmChange}>
      {label}
    </Button>
  );
}
