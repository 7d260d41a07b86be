import { type EntryTotals, joinDetails } from '@featherline/shared';
import { Button, Group, Text } from '@mantine/core';

import { formatEntryCount } from '@/components/entries/entryLabels';

import type { EntryPagination } from '../useEntryPage';

interface EntryListFooterProps extends EntryPagination {
  rowCount: number;
  totals: EntryTotals;
}

export function EntryListFooter({ rowCount, totals, offset, showPreviousPage, showNextPage }: EntryListFooterProps) {
  const hasOtherPages = rowCount < totals.entryCount;
  const rangeLabel = hasOtherPages && rowCount > 0 ? `${offset + 1}–${offset + rowCount} of ` : '';

  return (
    <Group gap={8}>
      <Text role="status" size="sm" c="dimmed" mr="auto">
        {joinDetails(rangeLabel + formatEntryCount(totals.entryCount), `${totals.paidCount} paid`)}
      </Text>
      {hasOtherPages && (
        <Group gap={8}>
          <Button variant="light" disabled={!showPreviousPage} onClick={showPreviousPage}>
            Previous
          </Button>
          <Button variant="light" disabled={!showNextPage} onClick={showNextPage}>
            Next
          </Button>
        </Group>
      )}
    </Group>
  );
}
