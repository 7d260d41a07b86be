import { applyServerErrors, type ScheduleSettingsResponse } from '@featherline/shared';
import { Button, Grid, Stack } from '@mantine/core';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { ActionBar, QueryState } from '@/components/ui';
import { useDiscardWarning } from '@/hooks/useDiscardWarning';
import { useManagedEvent } from '@/hooks/useManagedEvent';
import { useSaveScheduleSetupMutation, useScheduleSettingsQuery } from '@/queries/schedule';
import { showToast } from '@/utils/feedback';

import { CapacityPanel } from './CapacityPanel';
import { CourtFields, DurationFields, HoursFields } from './SetupFields';
import { buildSetupRequest, buildSetupValues, remapDayErrors, type SetupValues } from './setupForm';

export function ScheduleSetup() {
  const settingsQuery = useScheduleSettingsQuery(useManagedEvent().id);
  // The form reads its initial values once, so it must not start from a cached response.
  const data = settingsQuery.isFetchedAfterMount ? settingsQuery.data : undefined;

  return (
    <QueryState query={{ ...settingsQuery, data }} errorTitle="Couldn’t load the courts and hours">
      {(settings) => (
        <Grid gap="lg">
          <Grid.Col span={{ base: 12, lg: 4 }} order={{ lg: 2 }}>
            <CapacityPanel settings={settings} />
          </Grid.Col>
          <Grid.Col span={{ base: 12, lg: 8 }} order={{ lg: 1 }}>
            <SetupForm settings={settings} />
          </Grid.Col>
        </Grid>
      )}
    </QueryState>
  );
}

function SetupForm({ settings }: { settings: ScheduleSettingsResponse }) {
  const event = useManagedEvent();
  const [initialValues, setInitialValues] = useState(() => buildSetupValues(event, settings));
  const form = useForm({ defaultValues: initialValues });
  const { isDirty, errors } = form.formState;
  const saveSetup = useSaveScheduleSetupMutation(event.id);
  useDiscardWarning(isDirty);

  function submitForm(values: SetupValues) {
    if (!values.days.some((day) => day.hasPlay)) {
      return form.setError('root', { message: 'Choose at least one day to play on' });
    }
    saveSetup.mutate(buildSetupRequest(initialValues, values), {
      onSuccess() {
        setInitialValues(values);
        form.reset(values);
        showToast('Courts and hours saved');
      },
      onError: (error) => applyServerErrors(form, remapDayErrors(error, values)),
    });
  }

  return (
    <form noValidate onSubmit={form.handleSubmit(submitForm)}>
      <Stack gap="lg">
        <CourtFields form={form} />
        <HoursFields form={form} timeZone={settings.timeZone} />
        <DurationFields form={form} />
        {isDirty && (
          <ActionBar label="Save to see whether it fits" error={errors.root?.message}>
            <Button type="submit" loading={saveSetup.isPending}>
              Save changes
            </Button>
          </ActionBar>
        )}
      </Stack>
    </form>
  );
}
