import { type BoardMatch, formatWeekdayDate, type ScheduleBoardResponse } from '@featherline/shared';
import { NativeSelect, SimpleGrid, Text, TextInput } from '@mantine/core';
import { useForm, useWatch } from 'react-hook-form';

import { buildScheduleRequest, buildScheduleValues } from '@/components/matches/scheduleValues';
import { Banner, FormDialog } from '@/components/ui';
import { useManagedEvent } from '@/hooks/useManagedEvent';
import { bindField } from '@/utils/forms';

import { findSwapPartner, type Slot } from '../draft/draftChanges';
import { formatMatchTitle } from '../scheduleLabels';

interface MoveMatchDialogProps {
  match: BoardMatch;
  board: ScheduleBoardResponse;
  onMove: (slot: Slot) => void;
  onClose: () => void;
}

export function MoveMatchDialog({ match, board, onMove, onClose }: MoveMatchDialogProps) {
  const { days, courtNames, timeZone } = board.settings;
  const defaultValues = buildScheduleValues(match, useManagedEvent());
  const form = useForm({ defaultValues });
  const [date, time, court] = useWatch({ control: form.control, name: ['date', 'time', 'court'] });

  const swapPartner = findSwapPartner(board.matches, match, buildScheduleRequest({ date, time, court }, timeZone));
  const dates = [...new Set([defaultValues.date, ...days.map((day) => day.date)])].sort();
  const courts = courtNames.includes(defaultValues.court) ? courtNames : [defaultValues.court, ...courtNames];

  return (
    <FormDialog
      title="Move match"
      form={form}
      submitLabel={swapPartner ? 'Swap' : 'Move'}
      isPending={false}
      onSubmit={(values) => onMove(buildScheduleRequest(values, timeZone))}
      onClose={onClose}
    >
      <Text size="sm" fw={600}>
        {formatMatchTitle(match)}
      </Text>
      <SimpleGrid cols={2} spacing="sm">
        <NativeSelect
          {...bindField(form, 'date')}
          label="Day"
          data={dates.map((value) => ({ value, label: formatWeekdayDate(value) }))}
        />
        <TextInput
          {...bindField(form, 'time', { required: 'Enter a time' })}
          label="Start time"
          type="time"
          data-autofocus
        />
      </SimpleGrid>
      <NativeSelect
        {...bindField(form, 'court', { required: 'Choose a court' })}
        label="Court"
        data={courts.map((value) => ({ value, label: value || 'Choose a court' }))}
      />
      <Banner message={swapPartner && `It swaps places with ${formatMatchTitle(swapPartner)}.`} />
    </FormDialog>
  );
}
