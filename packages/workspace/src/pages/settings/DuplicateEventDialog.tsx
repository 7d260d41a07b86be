import type { DuplicateEventRequest } from '@featherline/shared';
import { TextInput } from '@mantine/core';
import { useForm } from 'react-hook-form';
import { useNavigate } from 'react-router';

import { FormDialog } from '@/components/ui';
import { useManagedEvent } from '@/hooks/useManagedEvent';
import { useDuplicateEventMutation } from '@/queries/events';
import { bindField, buildSubmitCallbacks } from '@/utils/forms';

export function DuplicateEventDialog({ onClose }: { onClose: () => void }) {
  const event = useManagedEvent();
  const navigate = useNavigate();
  const form = useForm({ defaultValues: { name: event.name, startDate: '' } });
  const duplicateEvent = useDuplicateEventMutation();

  function submitForm(body: DuplicateEventRequest) {
    duplicateEvent.mutate(
      { params: { path: { eventId: event.id } }, body },
      buildSubmitCallbacks(form, (copy) => {
        onClose();
        return navigate(`/events/${copy.id}/overview`);
      }),
    );
  }

  return (
    <FormDialog
      title="Duplicate tournament"
      form={form}
      submitLabel="Create draft"
      isPending={duplicateEvent.isPending}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <TextInput {...bindField(form, 'name')} label="New name" data-autofocus />
      <TextInput {...bindField(form, 'startDate', { required: 'Choose a date' })} type="date" label="First day" />
    </FormDialog>
  );
}
