import { Button, type ButtonProps } from '@mantine/core';

import { useManagedEvent } from '@/hooks/useManagedEvent';
import { useSetEventStatusMutation } from '@/queries/events';
import { requestConfirmation } from '@/utils/feedback';

import type { StatusChange } from './statusChanges';

export function StatusButton({ change, variant }: { change: StatusChange; variant: ButtonProps['variant'] }) {
  const eventId = useManagedEvent().id;
  const setStatus = useSetEventStatusMutation();
  const { status, label, consequence } = change;

  async function confirmChange() {
    const isConfirmed = await requestConfirmation({ title: `${label}?`, message: consequence, confirmLabel: label });
    if (isConfirmed) setStatus.mutate({ params: { path: { eventId } }, body: { status } });
  }

  return (
    <Button variant={variant} loading={setStatus.isPending} onClick={confirmChange}>
      {label}
    </Button>
  );
}
