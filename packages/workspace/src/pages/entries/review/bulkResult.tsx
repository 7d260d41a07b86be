import type { BulkEntryResult, ManagedEntryResponse } from '@featherline/shared';
import { modals } from '@mantine/modals';

import { formatEntryCount, formatEntryName } from '@/components/entries/entryLabels';
import { RowList, RowText } from '@/components/ui';
import { showToast } from '@/utils/feedback';

/** Confirms what was done, and lists each skipped entry with its reason. `outcome` is a participle, such as "approved". */
export function showBulkResult(
  { succeededCount, skipped }: BulkEntryResult,
  entries: ManagedEntryResponse[],
  outcome: string,
): void {
  if (succeededCount > 0) showToast(`${formatEntryCount(succeededCount)} ${outcome}`);
  if (skipped.length === 0) return;

  const namesById = new Map(entries.map((entry) => [entry.id, formatEntryName(entry)]));
  modals.open({
    title: `${formatEntryCount(skipped.length)} couldn’t be ${outcome}`,
    children: (
      <RowList>
        {skipped.map(({ entryId, message }) => (
          <RowText key={entryId} title={namesById.get(entryId)} detail={message} />
        ))}
      </RowList>
    ),
  });
}
