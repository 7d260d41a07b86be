import { formatWeekdayDate } from '@featherline/shared';
import { Card, Checkbox, Group, Input, NativeSelect, SimpleGrid, Stack, Text, TextInput } from '@mantine/core';
import { useController, type UseFormReturn, useWatch } from 'react-hook-form';

import { RowList, Section } from '@/components/ui';
import { formatTimeZoneName } from '@/utils/dates';
import { bindField, bindNumberField } from '@/utils/forms';

import type { SetupValues } from './setupForm';

const COURT_COUNT_OPTIONS = Array.from({ length: 64 }, (_, index) => String(index + 1));
const MAX_COURT_NAME_LENGTH = 40;
const FIELD_COLUMNS = { base: 2, sm: 4 };

// Each length is saved by its own request, so all are validated before the first one is sent.
const MATCH_MINUTES_RULES = {
  valueAsNumber: true,
  validate: (minutes: unknown) =>
    (Number.isInteger(minutes) && Number(minutes) >= 5 && Number(minutes) <= 240) || 'Enter 5 to 240',
} as const;

const MINUTES_INPUT_PROPS = {
  type: 'number',
  inputMode: 'numeric',
  rightSectionWidth: 44,
  rightSection: (
    <Text size="sm" c="dimmed">
      min
    </Text>
  ),
} as const;

interface FieldsProps {
  form: UseFormReturn<SetupValues>;
}

export function CourtFields({ form }: FieldsProps) {
  const { field, fieldState } = useController({
    control: form.control,
    name: 'courtNames',
    rules: { validate: (names) => names.every((name) => name.trim()) || 'Give every court a name' },
  });

  function setCourtCount(length: number) {
    field.onChange(Array.from({ length }, (_, index) => field.value[index] ?? `Court ${index + 1}`));
  }

  return (
    <Section title="Courts">
      <Card>
        <Stack gap="sm">
          <SimpleGrid cols={FIELD_COLUMNS} spacing="sm">
            <NativeSelect
              label="Number of courts"
              data={COURT_COUNT_OPTIONS}
              value={field.value.length}
              onChange={({ currentTarget }) => setCourtCount(Number(currentTarget.value))}
            />
          </SimpleGrid>
          <Input.Wrapper label="Names" labelElement="div" error={fieldState.error?.message}>
            <SimpleGrid cols={FIELD_COLUMNS} spacing="sm" mb={4}>
              {field.value.map((name, index) => (
                <TextInput
                  key={index}
                  aria-label={`Name of court ${index + 1}`}
                  maxLength={MAX_COURT_NAME_LENGTH}
                  value={name}
                  onChange={({ currentTarget }) => field.onChange(field.value.with(index, currentTarget.value))}
                />
              ))}
            </SimpleGrid>
          </Input.Wrapper>
        </Stack>
      </Card>
    </Section>
  );
}

export function HoursFields({ form, timeZone }: FieldsProps & { timeZone: string }) {
  const days = useWatch({ control: form.control, name: 'days' });
  const timeZoneNote = (
    <Text size="xs" c="dimmed">
      {formatTimeZoneName(timeZone)} time
    </Text>
  );

  function renderTimeInput(index: number, name: 'startTime' | 'endTime', label: string) {
    const validate = (time: unknown, values: SetupValues) =>
      Boolean(time) || !values.days[index]?.hasPlay || 'Enter a time';
    return (
      <TextInput {...bindField(form, `days.${index}.${name}`, { validate })} aria-label={label} type="time" flex={1} />
    );
  }

  return (
    <Section title="Playing hours" action={timeZoneNote}>
      <RowList>
        {days.map(({ date, hasPlay }, index) => (
          <Group key={date} role="group" aria-label={formatWeekdayDate(date)} gap="sm" mih={60}>
            <Checkbox
              {...form.register(`days.${index}.hasPlay`)}
              label={formatWeekdayDate(date)}
              fw={600}
              flex="1 0 9rem"
            />
            {hasPlay ? (
              <Group gap={8} wrap="nowrap" align="baseline" flex="1 0 16rem">
                {renderTimeInput(index, 'startTime', 'Play starts')}
                <Text size="sm" c="dimmed">
                  to
                </Text>
                {renderTimeInput(index, 'endTime', 'Play ends')}
              </Group>
            ) : (
              <Text size="sm" c="dimmed">
                No play
              </Text>
            )}
          </Group>
        ))}
      </RowList>
    </Section>
  );
}

export function DurationFields({ form }: FieldsProps) {
  return (
    <Section title="Match length and rest">
      <RowList>
        <Stack gap="sm">
          <Text fz={13} c="dimmed">
            How long each match holds a court, warm-up included. Best of three to 21 usually takes 30 to 40 minutes.
          </Text>
          <SimpleGrid cols={FIELD_COLUMNS} spacing="sm">
            {form.getValues('categories').map(({ id, name }, index) => (
              <TextInput
                key={id}
                {...bindField(form, `categories.${index}.matchMinutes`, MATCH_MINUTES_RULES)}
                {...MINUTES_INPUT_PROPS}
                label={name}
              />
            ))}
          </SimpleGrid>
        </Stack>
        <SimpleGrid cols={FIELD_COLUMNS} spacing="sm">
          <TextInput
            {...bindNumberField(form, 'restMinutes')}
            {...MINUTES_INPUT_PROPS}
            label="Minimum rest"
            description="Between a player’s matches"
          />
        </SimpleGrid>
      </RowList>
    </Section>
  );
}
