import { EVENT_STATUSES, type EventStatus, formatDateRange, formatDateTime, type NextStep } from '@featherline/shared';
import { Group, Stack, Text } from '@mantine/core';
import { mdiCheckCircle, mdiCircleOutline, mdiRecordCircleOutline } from '@mdi/js';

import { Icon, RowList, Section } from '@/components/ui';
import { useManagedEvent } from '@/hooks/useManagedEvent';
import { buildOptions } from '@/utils/forms';

import { NEXT_STEPS } from './nextSteps';
import { StatusButton } from './StatusButton';
import { STATUS_CHANGES } from './statusChanges';

const STATUS_STEPS = buildOptions(EVENT_STATUSES);

export function StatusCard({ nextStep }: { nextStep: NextStep }) {
  const event = useManagedEvent();
  const { forward, backward } = STATUS_CHANGES[event.status];
  const currentIndex = STATUS_STEPS.findIndex((step) => step.value === event.status);
  const notes: Partial<Record<EventStatus, string | null>> = {
    registration_open:
      event.registrationClosesAt && `until ${formatDateTime(event.registrationClosesAt, event.timeZone)}`,
    in_progress: formatDateRange(event.startDate, event.endDate),
  };
  const changes = [backward, forward]
    .filter((change) => change !== undefined)
    .filter((change) => change !== NEXT_STEPS[nextStep].action);

  return (
    <Section title="Status">
      <RowList>
        <Stack component="ol" m={0} gap="xs">
          {STATUS_STEPS.map(({ value, label }, index) => (
            <StatusStep
              key={value}
              label={label}
              note={notes[value]}
              isCurrent={index === currentIndex}
              isReached={index <= currentIndex}
            />
          ))}
        </Stack>
        {changes.length > 0 && (
          <Group gap={8} grow preventGrowOverflow={false}>
            {changes.map((change) => (
              <StatusButton key={change.status} change={change} variant="light" />
            ))}
          </Group>
        )}
      </RowList>
    </Section>
  );
}

interface StatusStepProps {
  label: string;
  note?: string | null;
  isCurrent: boolean;
  isReached: boolean;
}

function StatusStep({ label, note, isCurrent, isReached }: StatusStepProps) {
  const reachedIcon = isCurrent ? mdiRecordCircleOutline : mdiCheckCircle;

  return (
    <Group component="li" aria-current={isCurrent && 'step'} gap="xs">
      <Icon
        path={isReached ? reachedIcon : mdiCircleOutline}
        size={20}
        color={isReached ? 'primary' : 'borderStrong'}
      />
      <Text size="sm" fw={isCurrent ? 700 : 500} c={isCurrent ? undefined : 'dimmed'} mr="auto">
        {label}
      </Text>
      <Text size="xs" c="dimmed">
        {note}
      </Text>
    </Group>
  );
}
