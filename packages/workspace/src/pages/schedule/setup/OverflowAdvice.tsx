import type { ScheduleSettingsResponse } from '@featherline/shared';
import { List, Text } from '@mantine/core';

import { useManagedEvent } from '@/hooks/useManagedEvent';
import { type CapacityBasis, useCapacityQuery } from '@/queries/schedule';

import { formatDuration } from '../scheduleLabels';

interface OverflowAdviceProps {
  settings: ScheduleSettingsResponse;
  overflowMinutes: number;
  basis?: CapacityBasis;
}

/** What to change when the matches do not fit. */
export function OverflowAdvice({ settings, overflowMinutes, basis = 'entries' }: OverflowAdviceProps) {
  const requiredCourtCount = useCapacityQuery(useManagedEvent().id, basis).data?.requiredCourtCount ?? 0;
  const courtCount = settings.courtNames.length;

  return (
    <div>
      <Text size="sm" fw={600} mb={4}>
        What would help
      </Text>
      <List fz={13} spacing={4}>
        <List.Item>Add {formatDuration(overflowMinutes)} to the last day</List.Item>
        {requiredCourtCount > courtCount && (
          <List.Item>
            Use {requiredCourtCount} courts instead of {courtCount}
          </List.Item>
        )}
        <List.Item>Shorten the matches{settings.restMinutes > 0 && ' or the rest'}</List.Item>
      </List>
    </div>
  );
}
