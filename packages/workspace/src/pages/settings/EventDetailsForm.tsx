import type { ManagedEventResponse } from '@featherline/shared';
import { Button, Card, Checkbox, Stack, Textarea, TextInput } from '@mantine/core';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { EventFields } from '@/components/events/EventFields';
import { buildEventFormValues, buildEventRequest, type EventFormValues } from '@/components/events/eventForm';
import { ActionBar, Section } from '@/components/ui';
import { useDiscardWarning } from '@/hooks/useDiscardWarning';
import { useManagedEvent } from '@/hooks/useManagedEvent';
import { useUpdateEventMutation } from '@/queries/events';
import { formatTimeZoneName } from '@/utils/dates';
import { showToast } from '@/utils/feedback';
import { bindField, buildSubmitCallbacks, pickChangedFields } from '@/utils/forms';

// Without a maximum, the browser accepts a six-digit year.
const MAX_DATE_TIME = '9999-12-31T23:59';

export function EventDetailsForm() {
  const event = useManagedEvent();
  const [initialValues, setInitialValues] = useState(() => buildEventFormValues(event));
  const form = useForm({ defaultValues: initialValues });
  const timeZone = useWatch({ control: form.control, name: 'timeZone' });
  const { isDirty, errors } = form.formState;
  const updateEvent = useUpdateEventMutation();
  useDiscardWarning(isDirty);

  function handleSaved(savedEvent: ManagedEventResponse) {
    const savedValues = buildEventFormValues(savedEvent);
    setInitialValues(savedValues);
    form.reset(savedValues);
    showToast('Changes saved');
  }

  function submitForm(values: EventFormValues) {
    const body = pickChangedFields(buildEventRequest(initialValues), buildEventRequest(values));
    updateEvent.mutate({ params: { path: { eventId: event.id } }, body }, buildSubmitCallbacks(form, handleSaved));
  }

  // The browser's own validation stays on: a half-typed closing time would otherwise be read as an empty one.
  return (
    <Stack component="form" gap="lg" onSubmit={form.handleSubmit(submitForm)}>
      <Section title="Tournament">
        <Card>
          <Stack>
            <EventFields form={form} />
            <Checkbox
              {...bindField(form, 'isPublic')}
              label="List in the app"
              description="An unlisted tournament is found only by people who have its link."
            />
          </Stack>
        </Card>
      </Section>
      <Section title="Entering">
        <Card>
          <Stack>
            <TextInput
              {...bindField(form, 'registrationClosesAt')}
              type="datetime-local"
              max={MAX_DATE_TIME}
              label="Entries close (optional)"
              description={`In the tournament’s time zone, ${formatTimeZoneName(timeZone)}. Leave it empty to close entries yourself.`}
            />
            <Textarea
              {...bindField(form, 'eligibilityText')}
              label="Who can enter (optional)"
              description="Players read this before they enter. You decide on each entry."
              autosize
              minRows={3}
            />
          </Stack>
        </Card>
      </Section>
      {isDirty && (
        <ActionBar label="Unsaved changes" error={errors.root?.message}>
          <Button type="submit" loading={updateEvent.isPending}>
            Save changes
          </Button>
        </ActionBar>
      )}
    </Stack>
  );
}
