import { formatShortDate, getCalendarDate, type ManagedEntryResponse } from '@featherline/shared';
import { Text } from '@mantine/core';
import { createColumnHelper, type Row, rowSelectionFeature, type Table, tableFeatures } from '@tanstack/react-table';

import { formatEntryClubs } from '@/components/entries/entryLabels';
import { CategoryTag } from '@/components/ui';

import { EntryLink, EntryStatusTags, PaidCheckbox } from './EntryCells';

export const ENTRY_TABLE_FEATURES = tableFeatures({ rowSelectionFeature });

export type EntryTableInstance = Table<typeof ENTRY_TABLE_FEATURES, ManagedEntryResponse>;

export interface EntryRowProps {
  row: Row<typeof ENTRY_TABLE_FEATURES, ManagedEntryResponse>;
  isSelected: boolean;
}

/** Every refetch rebuilds each `row`, while structural sharing keeps `original` for an unchanged entry. */
export function areRowPropsEqual(previous: EntryRowProps, next: EntryRowProps): boolean {
  return previous.row.original === next.row.original && previous.isSelected === next.isSelected;
}

const columnHelper = createColumnHelper<typeof ENTRY_TABLE_FEATURES, ManagedEntryResponse>();

function formatEntryDate(entry: ManagedEntryResponse): string {
  return formatShortDate(getCalendarDate(entry.createdAt));
}

function renderMutedText({ getValue }: { getValue: () => string }) {
  return (
    <Text fz={13} c="dimmed">
      {getValue()}
    </Text>
  );
}

export const ENTRY_COLUMNS = columnHelper.columns([
  columnHelper.display({ header: 'Entry', cell: ({ row }) => <EntryLink entry={row.original} /> }),
  columnHelper.accessor(formatEntryClubs, { header: 'Club', cell: renderMutedText }),
  columnHelper.display({
    header: 'Category',
    cell: ({ row }) => <CategoryTag name={row.original.categoryName} discipline={row.original.discipline} />,
  }),
  columnHelper.accessor('seed', { header: 'Seed' }),
  columnHelper.display({ header: 'Status', cell: ({ row }) => <EntryStatusTags entry={row.original} /> }),
  columnHelper.accessor(formatEntryDate, { header: 'Entered', cell: renderMutedText }),
  columnHelper.display({ header: 'Paid', cell: ({ row }) => <PaidCheckbox entry={row.original} /> }),
]);
