import type { EntryTotals } from '@featherline/shared';
import { Button, Group, NativeSelect, type NativeSelectProps, Stack } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { useState } from 'react';

import { Banner, ChipSelect, SearchInput } from '@/components/ui';
import { useManagedEvent } from '@/hooks/useManagedEvent';
import { useSearchParameter, useUpdateSearchParameters } from '@/hooks/useSearchParameter';
import type { EntryQuery } from '@/queries/entries';
import { buildCategoryOptions, buildOptions } from '@/utils/forms';

import { SORT_OPTIONS, STATUS_OPTIONS } from './entryFilters';

const SEARCH_DELAY_MS = 200;
const PAID_OPTIONS = buildOptions({ '': 'Paid or not', yes: 'Paid', no: 'Unpaid' });

interface EntryFilterBarProps {
  filters: EntryQuery;
  statusCounts: EntryTotals['statusCounts'] | undefined;
}

export function EntryFilterBar({ filters, statusCounts = {} }: EntryFilterBarProps) {
  const { categories } = useManagedEvent();
  const updateSearchParameters = useUpdateSearchParameters();
  const statusOptions = STATUS_OPTIONS.map(({ value, label }) => ({
    value,
    label: statusCounts[value] ? `${label} · ${statusCounts[value]}` : label,
  }));

  return (
    <Stack gap="sm">
      <Group gap={8}>
        <SearchFilter />
        <FilterSelect
          parameterName="category"
          aria-label="Filter by category"
          data={buildCategoryOptions(categories, 'All categories')}
        />
        <FilterSelect parameterName="paid" aria-label="Filter by payment" data={PAID_OPTIONS} />
        <FilterSelect parameterName="sort" aria-label="Order" data={SORT_OPTIONS} />
      </Group>
      <ChipSelect
        label="Filter by status"
        options={[{ value: null, label: 'All' }, ...statusOptions]}
        value={filters.status ?? null}
        onChange={(status) => updateSearchParameters({ status })}
      />
      {filters.hasGenderMismatch && (
        <Banner
          tone="warning"
          message="Showing only entries with a gender mismatch."
          action={
            <Button variant="default" size="compact-sm" onClick={() => updateSearchParameters({ mismatch: null })}>
              Show all
            </Button>
          }
        />
      )}
    </Stack>
  );
}

function FilterSelect({ parameterName, ...selectProps }: NativeSelectProps & { parameterName: string }) {
  const [value, setValue] = useSearchParameter(parameterName);
  return (
    <NativeSelect
      {...selectProps}
      flex="1 1 8.5rem"
      miw={0}
      value={value ?? ''}
      onChange={(event) => setValue(event.currentTarget.value)}
    />
  );
}

function SearchFilter() {
  const [appliedText, setAppliedText] = useSearchParameter('search');
  const [pendingText, setPendingText] = useState<string | null>(null);
  const applyText = useDebouncedCallback(setAppliedText, SEARCH_DELAY_MS);
  if (pendingText === (appliedText ?? '')) setPendingText(null);

  return (
    <SearchInput
      aria-label="Search entries"
      placeholder="Name or club"

      flex={{ base: '1 1 8.5rem', md: '4 1 8.5rem' }}
      value={pendingText ?? appliedText ?? ''}
      onChange={(event) => {
        setPendingText(event.currentTarget.value);
        applyText(event.currentTarget.value);
      }}
    />
  );
}
