import { getCalendarDate } from '@featherline/shared';
import { addDays } from 'date-fns/addDays';
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import { Chip, DateTimeField, Field, Row } from '@/components/ui';
import { updateEventFilters, useEventFilters } from '@/store/eventFilters';

function buildRangePresets(today: Date) {
  const buildRange = (start: Date, end: Date) => ({ dateFrom: getCalendarDate(start), dateTo: getCalendarDate(end) });
  return [
    { label: 'Any time', range: { dateFrom: undefined, dateTo: undefined } },
    { label: 'This week', range: buildRange(startOfISOWeek(today), endOfISOWeek(today)) },
    { label: 'Next 30 days', range: buildRange(today, addDays(today, 30)) },
    { label: 'Last 30 days', range: buildRange(addDays(today, -30), today) },
  ];
}

export function DateRangeFilter() {
  const { dateFrom, dateTo } = useEventFilters();
  const today = new Date();
  const presets = buildRangePresets(today);
  const selectedPreset = presets.find(({ range }) => range.dateFrom === dateFrom && range.dateTo === dateTo);

  function setStartDate(date: Date): void {
    const startDate = getCalendarDate(date);
    updateEventFilters({ dateFrom: startDate, dateTo: dateTo && dateTo > startDate ? dateTo : startDate });
  }

  return (
    <Field label="Dates">
      <Row wrap style={{ rowGap: 0 }}>
        {presets.map((preset) => (
          <Chip
            key={preset.label}
            label={preset.label}
            isSelected={preset === selectedPreset}
            onPress={() => updateEventFilters(preset.range)}
          />
        ))}
        <Chip
          label="Choose dates"
          isSelected={!selectedPreset}
          onPress={() => updateEventFilters({ dateFrom: getCalendarDate(today), dateTo: getCalendarDate(today) })}
        />
      </Row>
      {!!dateFrom && !!dateTo && (
        <Row wrap gap="lg">
          <DateTimeField mode="date" label="From" value={parseISO(dateFrom)} onChange={setStartDate} />
          <DateTimeField
            mode="date"
            label="To"
            value={parseISO(dateTo)}
            minimumDate={parseISO(dateFrom)}
            onChange={(date) => updateEventFilters({ dateTo: getCalendarDate(date) })}
          />
        </Row>
      )}
    </Field>
  );
}
