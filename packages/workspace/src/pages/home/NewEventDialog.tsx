import { useForm } from 'react-hook-form';
import { useNavigate } from 'react-router';

import { EventFields } from '@/components/events/EventFields';
import { buildEventFormValues, buildEventRequest, type EventFormValues } from '@/components/events/eventForm';
import { FormDialog } from '@/components/ui';
import { useCreateEventMutation } from '@/queries/events';
import { buildSubmitCallbacks } from '@/utils/forms';

export function NewEventDialog({ onClose }: { onClose: () => void }) {
  const navigate = useNavigate();
  const form = useForm({ defaultValues: buildEventFormValues() });
  const createEvent = useCreateEventMutation();

  function submitForm(values: EventFormValues) {
    createEvent.mutate(
      { body: buildEventRequest(values) },
      buildSubmitCallbacks(form, (event) => navigate(`/events/${event.id}/overview`)),
    );
  }

  return (
    <FormDialog
      title="New tournament"
      size="lg"
      form={form}
      submitLabel="Create tournament"
      isPending={createEvent.isPending || createEvent.isSuccess}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <EventFields form={form} />
    </FormDialog>
  );
}
