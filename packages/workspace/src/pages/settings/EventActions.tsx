import { Button, Stack } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useNavigate } from 'react-router';

import { RowList, RowText, Section } from '@/components/ui';
import { useManagedEvent } from '@/hooks/useManagedEvent';
import { useProfileQuery } from '@/queries/account';
import { useDeleteEventMutation } from '@/queries/events';
import { useRemoveStaffMutation } from '@/queries/staff';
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
        {role === 'owner' ? <DeleteEventRow /> : <LeaveEventRow />}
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

function LeaveEventRow() {
  const eventId = useManagedEvent().id;
  const userId = useProfileQuery().data?.id;
  const navigate = useNavigate();
  const removeStaff = useRemoveStaffMutation();
  const consequence = 'You lose access until the owner adds you again.';

  async function confirmLeaving() {
    const isConfirmed = await requestConfirmation({
      title: 'Leave the staff?',
      message: consequence,
      confirmLabel: 'Leave',
      isDestructive: true,
    });
    if (isConfirmed && userId)
      removeStaff.mutate({ params: { path: { eventId, userId } } }, { onSuccess: () => navigate('/') });
  }

  return (
    <Stack gap="xs">
      <RowText title="Step down" detail={consequence} />
      <Button variant="danger" loading={removeStaff.isPending} onClick={confirmLeaving}>
        Leave the staff
      </Button>
    </Stack>
  );
}
