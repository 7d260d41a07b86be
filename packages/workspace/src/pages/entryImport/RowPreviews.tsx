import { type EntryImportReport, formatCount, type RowOutcome } from '@featherline/shared';
import { Pagination, SimpleGrid, Stack } from '@mantine/core';
import { useState } from 'react';

import { Banner, ChipSelect, RowList, StatCard } from '@/components/ui';
import { usePagedItems } from '@/hooks/usePagedItems';
import { buildOptions } from '@/utils/forms';

import type { ImportOptionsProps } from './importOptions';
import { ROW_OUTCOMES, RowPreviewItem } from './RowPreviewItem';

const PAGE_SIZE = 25;

export function RowPreviews({ report, ...optionsProps }: ImportOptionsProps & { report: EntryImportReport }) {
  const [selectedOutcome, setSelectedOutcome] = useState<RowOutcome | null>(null);
  const { outcomeCounts, sheets } = report;

  const outcomeOptions = buildOptions(ROW_OUTCOMES)
    .filter(({ value }) => outcomeCounts[value])
    .map(({ value, label }) => ({ value, label: `${label} · ${outcomeCounts[value]}` }));
  // A correction can leave the chosen outcome without rows.
  const outcome = selectedOutcome && outcomeCounts[selectedOutcome] ? selectedOutcome : null;
  const rows = report.rows.filter((row) => !outcome || row.outcome === outcome);
  const { pageItems, pagination } = usePagedItems(rows, PAGE_SIZE);

  function selectOutcome(value: RowOutcome | null) {
    setSelectedOutcome(value);
    pagination.onChange(1);
  }

  return (
    <Stack gap="sm">
      <ReportSummary report={report} />
      {rows.length > 0 && (
        <>
          <ChipSelect
            label="Filter rows"
            options={[{ value: null, label: 'All rows' }, ...outcomeOptions]}
            value={outcome}
            onChange={selectOutcome}
          />
          <RowList>
            {pageItems.map((row) => (
              <RowPreviewItem
                key={`${row.sheetIndex}:${row.rowNumber}:${row.categoryLabel}`}
                row={row}
                sheetName={
                  sheets.length > 1 ? sheets.find(({ sheetIndex }) => sheetIndex === row.sheetIndex)?.name : undefined
                }
                {...optionsProps}
              />
            ))}
          </RowList>
          <Pagination {...pagination} />
        </>
      )}
    </Stack>
  );
}

function ReportSummary({ report: { outcomeCounts, newPlayerCount, sheets } }: { report: EntryImportReport }) {
  const { ready = 0, skipped = 0, question = 0, problem = 0 } = outcomeCounts;

  return (
    <>
      <SimpleGrid cols={{ base: 2, xs: 4 }} spacing="xs">
        <StatCard label="Ready to import" value={ready} />
        <StatCard label="New players" value={newPlayerCount} />
        <StatCard label="Skipped" value={skipped} />
        <StatCard label="Problems" value={problem} />
      </SimpleGrid>
      {sheets.map((sheet) => (
        <Banner
          key={sheet.sheetIndex}
          tone="danger"
          message={!sheet.isSkipped && sheet.problem && `${sheet.name}: ${sheet.problem}`}
        />
      ))}
      {question > 0 && (
        <Banner tone="warning" message={`Say who is meant in ${formatCount(question, 'row')} before you import.`} />
      )}
      {problem > 0 && (
        <Banner message="Rows with a problem are left out. You can correct the file and import it again: nobody is entered twice." />
      )}
    </>
  );
}
