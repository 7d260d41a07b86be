import { type CapacityResponse, formatCount, type ScheduleSettingsResponse } from '@featherline/shared';
import { Card, Progress, Skeleton, Stack, Table, Text } from '@mantine/core';
import { useState } from 'react';

import { ChipSelect, QueryState, Section } from '@/components/ui';
import { useManagedEvent } from '@/hooks/useManagedEvent';
import { type CapacityBasis, useCapacityQuery } from '@/queries/schedule';
import { getColor } from '@/theme/theme';
import { buildOptions } from '@/utils/forms';

import { formatDuration } from '../scheduleLabels';
import { OverflowAdvice } from './OverflowAdvice';

const BASIS_OPTIONS = buildOptions<CapacityBasis>({ entries: 'Entries so far', max_entries: 'If categories fill' });

export function CapacityPanel({ settings }: { settings: ScheduleSettingsResponse }) {
  const [basis, setBasis] = useState<CapacityBasis>('entries');
  const capacityQuery = useCapacityQuery(useManagedEvent().id, basis);

  function renderCapacity(capacity: CapacityResponse) {
    if (capacity.matchCount === 0) {
      return (
        <Text size="sm" c="dimmed">
          {capacity.categories.length === 0
            ? 'Add a category to see how much time you need.'
            : 'There aren’t enough entries for a match yet. Choose “If categories fill” to plan for a full house.'}
        </Text>
      );
    }
    return (
      <>
        <CapacitySummary capacity={capacity} courtCount={settings.courtNames.length} />
        {capacity.spareMinutes < 0 && (
          <OverflowAdvice settings={settings} overflowMinutes={-capacity.spareMinutes} basis={basis} />
        )}
        <CategoryTable capacity={capacity} />
      </>
    );
  }

  return (
    <Section title="Will it fit?">
      <Card>
        <Stack>
          <ChipSelect label="Entries to count" options={BASIS_OPTIONS} value={basis} onChange={setBasis} />
          <QueryState
            query={capacityQuery}
            skeleton={<Skeleton height={160} />}
            errorTitle="Couldn’t work out the time"
          >
            {renderCapacity}
          </QueryState>
        </Stack>
      </Card>
    </Section>
  );
}

function CapacitySummary({ capacity, courtCount }: { capacity: CapacityResponse; courtCount: number }) {
  const { matchCount, requiredMinutes, availableMinutes, spareMinutes } = capacity;
  const color = getColor(spareMinutes < 0 ? 'danger' : 'success');

  return (
    <Stack role="status" gap={8}>
      <Text fz={20} fw={800} lh={1.25} c={color}>
        {spareMinutes < 0
          ? `No: ${formatDuration(-spareMinutes)} short`
          : `Yes, with ${formatDuration(spareMinutes)} to spare`}
      </Text>
      <Progress
        aria-label="Share of the hours needed"
        color={color}
        value={Math.min((100 * requiredMinutes) / availableMinutes, 100)}
      />
      <Text fz={13} c="dimmed">
        {formatCount(matchCount, 'match needs', 'matches need')} about {formatDuration(requiredMinutes)} on{' '}
        {formatCount(courtCount, 'court')}, and you have {formatDuration(availableMinutes)}. Players in several
        categories can add to that.
      </Text>
    </Stack>
  );
}

function CategoryTable({ capacity }: { capacity: CapacityResponse }) {
  const body = capacity.categories.map(({ name, entryCount, matchCount }) => [name, entryCount, matchCount]);
  return <Table fz={13} horizontalSpacing={0} tabularNums data={{ head: ['Category', 'Entries', 'Matches'], body }} />;
}
