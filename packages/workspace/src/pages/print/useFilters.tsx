import { formatWeekdayDate, getCalendarDate, joinDetails, type MatchResponse } from '@featherline/shared';
import { NativeSelect } from '@mantine/core';

import { useManagedEvent } from '@/hooks/useManagedEvent';
import { useSearchParameter } from '@/hooks/useSearchParameter';
import { buildCategoryOptions } from '@/utils/forms';

/** A select whose value is the URL's parameter `name`. The default option has an empty value. */
export function useSelectFilter(name: string, label: string, options: { value: string; label: string }[]) {
  const [parameter, setParameter] = useSearchParameter(name);
  const { value = '', label: valueLabel } = options.find((option) => option.value === parameter) ?? {};
  const select = (
    <NativeSelect
      key={name}
      label={label}
      data={options}
      value={value}
      onChange={({ currentTarget }) => setParameter(currentTarget.value)}
    />
  );
  return { value, valueLabel, select, acceptsValue: (itemValue: string | null) => !value || itemValue === value };
}

export function useCategoryFilter() {
  return useSelectFilter('category', 'Category', buildCategoryOptions(useManagedEvent().categories, 'All categories'));
}

type DatedMatch = MatchResponse & { date: string | null };

const compareCourts = new Intl.Collator('en', { numeric: true }).compare;

function compareTimesAndCourts(first: MatchResponse, second: MatchResponse): number {
  const getTimestamp = ({ scheduledAt }: MatchResponse) => (scheduledAt ? Date.parse(scheduledAt) : Number.MAX_VALUE);
  return getTimestamp(first) - getTimestamp(second) || compareCourts(first.court ?? '', second.court ?? '');
}

export function listDistinctValues(values: (string | null)[]): string[] {
  return [...new Set(values)].filter((value) => value !== null);
}

/** Filters `matches` by day, category and court, sorts them by time and court, and adds each one's planned date. */
export function useMatchFilters(matches: MatchResponse[]) {
  const datedMatches = matches.toSorted(compareTimesAndCourts).map((match): DatedMatch => ({
    ...match,
    date: match.scheduledAt && getCalendarDate(match.scheduledAt, match.timeZone),
  }));
  const dates = listDistinctValues(datedMatches.map((match) => match.date));
  const courts = listDistinctValues(matches.map((match) => match.court)).sort(compareCourts);

  const day = useSelectFilter('day', 'Day', [
    { value: '', label: 'All days' },
    ...dates.map((value) => ({ value, label: formatWeekdayDate(value) })),
  ]);
  const category = useCategoryFilter();
  const court = useSelectFilter('court', 'Court', [
    { value: '', label: 'All courts' },
    ...courts.map((value) => ({ value, label: value })),
  ]);

  return {
    selects: [day.select, category.select, court.select],
    description: joinDetails(category.valueLabel, court.valueLabel),
    filteredMatches: datedMatches.filter(
      (match) =>
        day.acceptsValue(match.date) && category.acceptsValue(match.categoryId) && court.acceptsValue(match.court),
    ),
  };
}
