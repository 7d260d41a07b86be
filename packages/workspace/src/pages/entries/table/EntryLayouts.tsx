import { Text } from '@mantine/core';
import { FlexRender } from '@tanstack/react-table';
import { memo } from 'react';

import { formatEntryClubs, formatEntryName } from '@/components/entries/entryLabels';

import { EntryLink, EntryTags, PaidCheckbox, RowCheckbox } from './EntryCells';
import { areRowPropsEqual, type EntryRowProps, type EntryTableInstance } from './entryColumns';
import classes from './EntryList.module.css';

interface TableProps {
  table: Omit<EntryTableInstance, 'store'>;
}

export function EntryTable({ table }: TableProps) {
  return (
    <table aria-label="Entries" className={classes.table}>
      <thead>
        <tr>
          <th>
            <SelectAllCheckbox table={table} />
          </th>
          {table.getFlatHeaders().map((header) => (
            <th key={header.id}>
              <FlexRender header={header} />
            </th>
          ))}
        </tr>
      </thead>
      <tbody>
        {table.getRowModel().rows.map((row) => (
          <EntryTableRow key={row.id} row={row} isSelected={row.getIsSelected()} />
        ))}
      </tbody>
    </table>
  );
}

export function EntryCards({ table }: TableProps) {
  return (
    <>
      <SelectAllCheckbox table={table} label="Select all" />
      {table.getRowModel().rows.map((row) => (
        <EntryCard key={row.id} row={row} isSelected={row.getIsSelected()} />
      ))}
    </>
  );
}

const EntryTableRow = memo(function EntryTableRow({ row, isSelected }: EntryRowProps) {
  return (
    <tr className={classes.row} data-selected={isSelected}>
      <td>
        <SelectRowCheckbox row={row} isSelected={isSelected} />
      </td>
      {row.getAllCells().map((cell) => (
        <td key={cell.id}>
          <FlexRender cell={cell} />
        </td>
      ))}
    </tr>
  );
}, areRowPropsEqual);

const EntryCard = memo(function EntryCard({ row, isSelected }: EntryRowProps) {
  const entry = row.original;

  return (
    <div className={classes.card} data-selected={isSelected}>
      <SelectRowCheckbox row={row} isSelected={isSelected} />
      <div>
        <EntryLink entry={entry} />
        <Text fz={13} c="dimmed" mb={4}>
          {formatEntryClubs(entry)}
        </Text>
        <EntryTags entry={entry} />
      </div>
      <PaidCheckbox entry={entry} label="Paid" />
    </div>
  );
}, areRowPropsEqual);

function SelectAllCheckbox({ table, label }: TableProps & { label?: string }) {
  return (
    <RowCheckbox
      aria-label="Select all on this page"
      label={label}
      checked={table.getIsAllRowsSelected()}
      onChange={table.getToggleAllRowsSelectedHandler()}
    />
  );
}

function SelectRowCheckbox({ row, isSelected }: EntryRowProps) {
  return (
    <RowCheckbox
      aria-label={`Select ${formatEntryName(row.original)}`}
      checked={isSelected}
      onChange={row.getToggleSelectedHandler()}
    />
  );
}
