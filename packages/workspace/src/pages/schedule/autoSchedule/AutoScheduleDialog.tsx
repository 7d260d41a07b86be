import { formatCount, joinDetails, type ScheduleBoardResponse } from '@featherline/shared';
import { Button, Card, Group, Radio, Stack, Text } from '@mantine/core';
import { isPast } from 'date-fns/isPast';
import { useState } from 'react';
import { Link } from 'react-router';

import { Dialog, DialogFooter, RowText } from '@/components/ui';

import { useAutoSchedule } from './useAutoSchedule';

export function AutoScheduleDialog({ board, onClose }: { board: ScheduleBoardResponse; onClose: () => void }) {
  const { days, courtNames, restMinutes } = board.settings;
  const [hasPlayStarted] = useState(() => days.some((day) => isPast(day.startAt)));
  const [range, setRange] = useState(() =>
    hasPlayStarted && days.some((day) => !isPast(day.endAt)) ? 'now' : 'event',
  );
  const { startJob, isStarting } = useAutoSchedule();
  const earliestStartAt = range === 'event' ? days[0]?.startAt : null;

  return (
    <Dialog title="Auto-schedule" onClose={onClose}>
      <Stack>
        <Text size="sm" c="dimmed">
          Gives every match a time and a court, later rounds included. Pinned, called and started matches stay where
          they are. You see the result before anything changes.
        </Text>
        <Radio.Group aria-label="What to schedule" value={range} onChange={setRange}>
          <Stack gap="sm">
            <Radio
              value="event"
              label="Whole event"
              description={`From the start of the first day${hasPlayStarted ? ', including times that have passed' : ''}.`}
            />
            <Radio
              value="now"
              label="From now onward"
              description="Replans what is left, once play is under way."
              disabled={!hasPlayStarted}
            />
          </Stack>
        </Radio.Group>
        <Card padding="sm">
          <Group wrap="nowrap">
            <RowText
              title={joinDetails(
                formatCount(courtNames.length, 'court'),
                formatCount(days.length, 'day'),
                `${restMinutes} min rest`,
              )}
              detail={[...new Set(days.map((day) => `${day.startTime}–${day.endTime}`))].join(', ')}
            />
            <Button component={Link} to="setup" variant="light">
              Change
            </Button>
          </Group>
        </Card>
        <DialogFooter>
          <Button variant="light" onClick={onClose}>
            Cancel
          </Button>
          <Button data-autofocus loading={isStarting} onClick={() => startJob({ earliestStartAt })}>
            Make a schedule
          </Button>
        </DialogFooter>
      </Stack>
    </Dialog>
  );
}
