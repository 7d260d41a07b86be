import { formatWeekdayDate, getCalendarDate } from '@featherline/shared';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { isPast } from 'date-fns/isPast';
import { isSameDay } from 'date-fns/isSameDay';
import { min } from 'date-fns/min';
import { startOfToday } from 'date-fns/startOfToday';
import { type Control, useController } from 'react-hook-form';

import { Banner, Card, DateTimeField, FieldError, Row } from '@/components/ui';

import { computeEndAt, type SessionFields, type SessionFormValues } from './sessionFormValues';

export function ScheduleFields({ control }: { control: Control<SessionFormValues, unknown, SessionFields> }) {
  const start = useController({ control, name: 'startAt' });
  const end = useController({ control, name: 'endAt' });
  const startAt = start.field.value;
  const endAt = end.field.value;

  /** Keeps the session's duration. */
  function setStartAt(newStartAt: Date): void {
    start.field.onChange(newStartAt);
    end.field.onChange(addMilliseconds(endAt, differenceInMilliseconds(newStartAt, startAt)));
  }

  return (
    <Card>
      <DateTimeField
        mode="date"
        label="Date"
        value={startAt}
        minimumDate={min([startOfToday(), startAt])}
        onChange={setStartAt}
      />
      <Row wrap gap="lg" align="flex-start">
        <DateTimeField mode="time" label="Starts" value={startAt} onChange={setStartAt} />
        <DateTimeField
          mode="time"
          label="Ends"
          hint={isSameDay(startAt, endAt) ? undefined : `On ${formatWeekdayDate(getCalendarDate(endAt))}`}
          value={endAt}
          onChange={(endTime) => end.field.onChange(computeEndAt(startAt, endTime))}
        />
      </Row>
      <FieldError message={start.fieldState.error?.message ?? end.fieldState.error?.message} />
      {isPast(startAt) && <Banner message="Nobody can join after the start, but you can still add guests." />}
    </Card>
  );
}
