import { Button, Stack } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useNavigate } from 'react-router';

import { RowList, RowText, Section } from '@/components/ui';
import { useLeaveStaff } from '@/hooks/useLeaveStaff';
import { useManagedEvent } from '@/hooks/useManagedEvent';
import { useDeleteEventMutation } from '@/queries/events';
import { requestConfirmation } from '@/utils/feedback';

import { DuplicateEventDialog } from './DuplicateEventDialog';

export function EventActions() {
  const { role } = useManagedEvent();
  const [isDialogOpen, dialog] = useDisclosure();

  return (
    <Section title="Manage">
      <RowList>
        <Stack gap="xs">
          <RowText
            title="Run it again"
            detail="A new draft with the same categories, courts and hours, without entries or staff."
          />
          <Button variant="light" onClick={dialog.open}>
            Duplicate tournament
          </Button>
        </Stack>
        {role === 'owner' ? <DeleteEventRow /> : <LeaveStaffRow />}
      </RowList>
      {isDialogOpen && <DuplicateEventDialog onClose={dialog.close} />}
    </Section>
  );
}

function DeleteEventRow() {
  const event = useManagedEvent();
  const navigate = useNavigate();
  const deleteEvent = useDeleteEventMutation();

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${event.name}?`,
      message: 'Its categories, entries and draws go with it. This can’t be undone.',
      confirmLabel: 'Delete for good',
      isDestructive: true,
    });
    if (isConfirmed)
      deleteEvent.mutate({ params: { path: { eventId: event.id } } }, { onSuccess: () => navigate('/') });
  }

  return (
    <Stack gap="xs">
      <RowText title="Delete" detail="Only a draft can be deleted, so that players never lose an entry or a result." />
      <Button
        variant="danger"
        disabled={event.status !== 'draft'}
        loading={deleteEvent.isPending}
        onClick={confirmDeletion}
      >
        Delete draft
      </Button>
    </Stack>
  );
}

function LeaveStaffRow() {
  const { leaveStaff, isPending } = useLeaveStaff();
  return (
    <Stack gap="xs">
      <RowText title="Step down" detail="You lose access until the owner adds you again." />
      <Button variant="danger" loading={isPending} onClick={leaveStaff}>
        Leave the staff
      </Button>
    </Stack>
  );
}
