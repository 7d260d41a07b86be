import type { ManagedEntryResponse } from '@featherline/shared';
import { Card, useMatches } from '@mantine/core';
import { useDidUpdate } from '@mantine/hooks';
import { useTable } from '@tanstack/react-table';

import { BulkActionBar } from './BulkActionBar';
import { ENTRY_COLUMNS, ENTRY_TABLE_FEATURES } from './entryColumns';
import { EntryCards, EntryTable } from './EntryLayouts';
import classes from './EntryList.module.css';

interface EntryListProps {
  entries: ManagedEntryResponse[];
  /** A change clears the selection. */
  pageKey: string;
  /** `entries` are still those of the previous page or filters. */
  isStale: boolean;
}

export function EntryList({ entries, pageKey, isStale }: EntryListProps) {
  const isWide = useMatches({ base: false, md: true }, { getInitialValueInEffect: false });
  const table = useTable({
    features: ENTRY_TABLE_FEATURES,
    columns: ENTRY_COLUMNS,
    data: entries,
    getRowId: (entry) => entry.id,
  });
  const selectedEntries = table.getSelectedRowModel().rows.map((row) => row.original);
  const clearSelection = () => table.resetRowSelection(true);
  useDidUpdate(clearSelection, [pageKey]);

  return (
    <>
      <Card padding={0} aria-busy={isStale} className={classes.list}>
        {isWide ? <EntryTable table={table} /> : <EntryCards table={table} />}
      </Card>
      <BulkActionBar entries={selectedEntries} onClear={clearSelection} />
    </>
  );
}
