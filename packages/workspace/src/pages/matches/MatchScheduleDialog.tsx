import type { MatchResponse } from '@featherline/shared';
import { Autocomplete, Card, NativeSelect, SimpleGrid, Text, TextInput } from '@mantine/core';
import { Controller, useForm } from 'react-hook-form';

import { MatchSummary } from '@/components/matches/MatchSummary';
import {
  buildDateOptions,
  buildScheduleRequest,
  buildScheduleValues,
  type ScheduleValues,
} from '@/components/matches/scheduleValues';
import { FormDialog } from '@/components/ui';
import { useManagedEvent } from '@/hooks/useManagedEvent';
import { useScheduleMatchMutation } from '@/queries/matches';
import { useScheduleSettingsQuery } from '@/queries/schedule';
import { getColor } from '@/theme/theme';
import { formatTimeZoneName } from '@/utils/dates';
import { buildSubmitCallbacks } from '@/utils/forms';

export function MatchScheduleDialog({ match, onClose }: { match: MatchResponse; onClose: () => void }) {
  const event = useManagedEvent();
  const courtNames = useScheduleSettingsQuery(event.id).data?.courtNames;
  const defaultValues = buildScheduleValues(match, event);
  const form = useForm({ defaultValues });
  const { errors } = form.formState;
  const scheduleMatch = useScheduleMatchMutation();

  function saveSchedule(values: ScheduleValues) {
    scheduleMatch.mutate(
      { params: { path: { matchId: match.id } }, body: buildScheduleRequest(values, event.timeZone) },
      buildSubmitCallbacks(form, onClose),
    );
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
        <NativeSelect {...form.register('date')} label="Day" data={buildDateOptions(event, defaultValues.date)} />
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
        Times are the venue’s ({event.timeZone && formatTimeZoneName(event.timeZone)}). Players see the change at once.
        Leave the time or court empty to remove it.
      </Text>
    </FormDialog>
  );
}
