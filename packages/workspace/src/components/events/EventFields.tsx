import { Select, SimpleGrid, TextInput } from '@mantine/core';
import { useController, type UseFormReturn } from 'react-hook-form';

import { FieldGrid } from '@/components/ui';
import { formatTimeZoneName } from '@/utils/dates';
import { bindField } from '@/utils/forms';

import type { EventFormValues } from './eventForm';

export function EventFields({ form }: { form: UseFormReturn<EventFormValues> }) {
  const { field: timeZoneField, fieldState } = useController({ control: form.control, name: 'timeZone' });
  // The browser's list leaves out UTC and aliases of a zone.
  const timeZones = new Set([timeZoneField.value, ...Intl.supportedValuesOf('timeZone')]);

  function advanceEndDate() {
    const { startDate, endDate } = form.getValues();
    if (endDate < startDate) form.setValue('endDate', startDate, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      <TextInput {...bindField(form, 'name', { required: 'Enter a name' })} label="Tournament name" data-autofocus />
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <TextInput {...bindField(form, 'venue', { required: 'Enter the venue' })} label="Venue" />
        <TextInput {...bindField(form, 'city')} label="Town or city (optional)" />
      </SimpleGrid>
      <FieldGrid>
        <TextInput
          {...bindField(form, 'startDate', { required: 'Choose a date', onBlur: advanceEndDate })}
          type="date"
          label="First day"
        />
        <TextInput {...bindField(form, 'endDate', { required: 'Choose a date' })} type="date" label="Last day" />
      </FieldGrid>
      <Select
        {...timeZoneField}
        label="Time zone"
        description="Match times are shown in the venue’s time."
        data={[...timeZones].map((value) => ({ value, label: formatTimeZoneName(value) }))}
        searchable
        allowDeselect={false}
        nothingFoundMessage="Try the nearest large city"
        error={fieldState.error?.message}
      />
    </>
  );
}
