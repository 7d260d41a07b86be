import type { ColumnChoice, ColumnField, ColumnPreview, SheetPreview } from '@featherline/shared';
import { Box, Checkbox, Group, NativeSelect, Stack } from '@mantine/core';
import { range } from '@mantine/hooks';
import { useState } from 'react';

import { ChipSelect, RowList, RowText, Section } from '@/components/ui';
import { buildOptions } from '@/utils/forms';

import {
  changeColumn,
  changeSheet,
  FIELD_LABELS,
  findSheetOptions,
  type ImportOptionsProps,
  PLAYER_FIELD_LABELS,
} from './importOptions';

const MAX_PLAYER_NUMBER = 20;
const HEADER_ROW_OPTION_COUNT = 30;
const FIELD_OPTIONS = buildOptions({ '': 'Ignore', ...FIELD_LABELS });
const PLAYER_OPTIONS = range(1, MAX_PLAYER_NUMBER).map((number) => ({
  value: String(number),
  label: `Player ${number}`,
}));

export function ColumnMapping({ sheets, options, onChange }: ImportOptionsProps & { sheets: SheetPreview[] }) {
  const [selectedName, setSelectedName] = useState(sheets.find((sheet) => sheet.problem)?.name);
  const sheet = sheets.find(({ name }) => name === selectedName) ?? sheets[0];
  if (!sheet) return null;

  const { sheetIndex } = sheet;
  // Corrections show at once, before the report that confirms them arrives.
  const corrections = findSheetOptions(options, sheetIndex);
  const headerRowOptions = range(0, Math.max(HEADER_ROW_OPTION_COUNT, sheet.headerRowNumber)).map((number) => ({
    value: String(number),
    label: number === 0 ? 'No headings' : `Headings in row ${number}`,
  }));

  return (
    <Section title="Columns">
      {sheets.length > 1 && (
        <ChipSelect
          label="Sheet"
          options={sheets.map(({ name }) => ({ value: name, label: name }))}
          value={sheet.name}
          onChange={setSelectedName}
        />
      )}
      <RowList>
        {(sheets.length > 1 || sheet.isSkipped) && (
          <Checkbox
            label="Import this sheet"
            checked={!(corrections?.isSkipped ?? sheet.isSkipped)}
            onChange={(event) =>
              onChange(changeSheet(options, { sheetIndex, isSkipped: !event.currentTarget.checked }))
            }
          />
        )}
        {!sheet.isSkipped && (
          <Stack gap={8}>
            <NativeSelect
              aria-label="Row of headings"
              data={headerRowOptions}
              value={corrections?.headerRowNumber ?? sheet.headerRowNumber}
              onChange={(event) =>
                onChange(changeSheet(options, { sheetIndex, headerRowNumber: Number(event.currentTarget.value) }))
              }
            />
            {sheet.columns.map((column) => (
              <ColumnRow
                key={column.columnIndex}
                column={{
                  ...column,
                  ...corrections?.columns?.find(({ columnIndex }) => columnIndex === column.columnIndex),
                }}
                onChange={(choice) => onChange(changeColumn(options, sheetIndex, choice))}
              />
            ))}
          </Stack>
        )}
      </RowList>
    </Section>
  );
}

function ColumnRow({ column, onChange }: { column: ColumnPreview; onChange: (choice: ColumnChoice) => void }) {
  const { heading, sample, ...choice } = column;
  const title = heading || `Column ${choice.columnIndex + 1}`;

  return (
    <Group gap={4}>
      <Box flex="1 1 7rem">
        <RowText title={title} detail={sample} />
      </Box>
      <Group flex="1 1 14rem" miw={0} gap={4} wrap="nowrap">
        <NativeSelect
          aria-label={`Meaning of ${title}`}
          flex={1}
          data={FIELD_OPTIONS}
          value={choice.field ?? ''}
          onChange={(event) => onChange({ ...choice, field: (event.currentTarget.value as ColumnField | '') || null })}
        />
        {choice.field && choice.field in PLAYER_FIELD_LABELS && (
          <NativeSelect
            aria-label={`Player of ${title}`}
            w={102}
            data={PLAYER_OPTIONS}
            value={choice.playerNumber}
            onChange={(event) => onChange({ ...choice, playerNumber: Number(event.currentTarget.value) })}
          />
        )}
      </Group>
    </Group>
  );
}
