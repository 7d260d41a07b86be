import { type EventSummary, formatDateRange, joinDetails } from '@featherline/shared';
import { Button, Card, Stack, TextInput } from '@mantine/core';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { FormDialog, PagedList, RowText, Section } from '@/components/ui';
import { useAssignOwnerMutation, useOwnerlessEventsQuery } from '@/queries/moderation';
import { showToast } from '@/utils/feedback';
import { bindField, buildSubmitCallbacks } from '@/utils/forms';

export function OwnerlessEvents() {
  const eventsQuery = useOwnerlessEventsQuery();
  const [selectedEvent, setSelectedEvent] = useState<EventSummary | null>(null);

  const renderEvent = (event: EventSummary) => (
    <Stack key={event.id} component="article" aria-label={event.name} gap={8}>
      <RowText title={event.name} detail={joinDetails(formatDateRange(event.startDate, event.endDate), event.venue)} />
      <Button variant="light" onClick={() => setSelectedEvent(event)}>
        Assign owner
      </Button>
    </Stack>
  );

  return (
    <Section title="Tournaments without an owner">
      <PagedList
        query={eventsQuery}
        errorTitle="Couldn’t load tournaments"
        renderItem={renderEvent}
        emptyState={
          <Card>
            <RowText
              title="Every tournament has an owner"
              detail="One appears here when its only organiser deletes their account."
            />
          </Card>
        }
      />
      {selectedEvent && <AssignOwnerDialog event={selectedEvent} onClose={() => setSelectedEvent(null)} />}
    </Section>
  );
}

function AssignOwnerDialog({ event, onClose }: { event: EventSummary; onClose: () => void }) {
  const form = useForm({ defaultValues: { email: '' } });
  const assignOwner = useAssignOwnerMutation();
  const callbacks = buildSubmitCallbacks(form, () => {
    showToast(`${event.name} has a new owner`);
    onClose();
  });

  return (
    <FormDialog
      title={`Owner of ${event.name}`}
      form={form}
      submitLabel="Make owner"
      isPending={assignOwner.isPending}
      onSubmit={(body) => assignOwner.mutate({ params: { path: { eventId: event.id } }, body }, callbacks)}
      onClose={onClose}
    >
      <TextInput
        {...bindField(form, 'email')}
        type="email"
        autoComplete="off"
        data-autofocus
        label="Email address"
        description="Check it carefully: the owner sees every entrant’s contact details, and you can’t change it afterwards."
      />
    </FormDialog>
  );
}
