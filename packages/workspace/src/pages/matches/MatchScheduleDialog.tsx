import { type MatchResponse } from '@featherline/shared';
import { Autocomplete, Card, SimpleGrid, Text, TextInput } from '@mantine/core';
import { Controller, useForm } from 'react-hook-form';

import { MatchSummary } from '@/components/matches/MatchSummary';
import { FormDialog } from '@/components/ui';
import { useManagedEvent } from '@/hooks/useManagedEvent';
import { useScheduleMatchMutation, useScheduleSettingsQuery } from '@/queries/matches';
import { getColor } from '@/theme/theme';
import { buildSubmitCallbacks } from '@/utils/forms';

import { buildScheduleRequest, buildScheduleValues, type ScheduleValues } from './scheduleValues';

export function MatchScheduleDialog({ match, onClose }: { match: MatchResponse; onClose: () => void }) {
  const event = useManagedEvent();
  const courtNames = useScheduleSettingsQuery(event.id).data?.courtNames;
  const form = useForm({ defaultValues: buildScheduleValues(match, event) });
  const { errors } = form.formState;
  const scheduleMatch = useScheduleMatchMutation();

  function saveSchedule(values: ScheduleValues) {
    scheduleMatch.mutate(
      { params: { path: { matchId: match.id } }, body: buildScheduleRequest(values, event.timeZone) },
      buildSubmitCallbacks(form, onClose),
    );
  }

  function validateDate(date: string, { time }: ScheduleValues) {
    return !time || (date >= event.startDate && date <= event.endDate) || 'Choose a day of the tournament';
  }

  return (
    <FormDialog
      title="Time and court"
      form={form}
      submitLabel="Save"
      isPending={scheduleMatch.isPending}
      onSubmit={saveSchedule}
      onClose={onClose}
    >
      <Card padding="sm" bg={getColor('background')}>
        <MatchSummary match={match} />
      </Card>
      <SimpleGrid cols={2} spacing="sm">
        <TextInput
          {...form.register('date', { validate: validateDate })}
          label="Day"
          type="date"
          min={event.startDate}
          max={event.endDate}
          error={errors.date?.message}
        />
        <TextInput {...form.register('time')} label="Start time" type="time" data-autofocus />
      </SimpleGrid>
      <Controller
        control={form.control}
        name="court"
        render={({ field }) => (
          <Autocomplete
            {...field}
            label="Court"
            data={courtNames}
            filter={({ options }) => options}
            error={errors.court?.message}
          />
        )}
      />
      <Text size="xs" c="dimmed">
        Times are the venue’s ({event.timeZone?.replaceAll('_', ' ')}). Players see the change at once. Leave a field
        empty to remove it.
      </Text>
    </FormDialog>
  );
}
