import { ENTRY_STATUSES, type ManagedEntryResponse } from '@featherline/shared';
import { type ComponentProps, useState } from 'react';
import { Link, useSearchParams } from 'react-router';

import { formatEntryName, isEntryActive } from '@/components/entries/entryLabels';
import { CategoryTag, Tag } from '@/components/ui';
import { useManagedEvent } from '@/hooks/useManagedEvent';
import { useSetPaidMarkMutation } from '@/queries/entries';

import classes from './EntryList.module.css';

interface EntryProps {
  entry: ManagedEntryResponse;
}

/** A native checkbox: a page has 200 of them, and Mantine's takes several times as long to render. */
export function RowCheckbox({ label, ...inputProps }: ComponentProps<'input'> & { label?: string }) {
  return (
    <label className={classes.checkbox}>
      <input type="checkbox" {...inputProps} />
      {label}
    </label>
  );
}

export function EntryLink({ entry }: EntryProps) {
  const [searchParameters] = useSearchParams();
  const linkParameters = new URLSearchParams(searchParameters);
  linkParameters.set('entry', entry.id);

  return (
    <Link to={`?${linkParameters}`} replace preventScrollReset className={classes.link}>
      {formatEntryName(entry)}
    </Link>
  );
}

export function EntryStatusTags({ entry }: EntryProps) {
  const category = useManagedEvent().categories.find(({ id }) => id === entry.categoryId);
  const isReserve = entry.status === 'approved' && category?.hasPublishedDraw && !entry.isInPublishedDraw;

  return (
    <span className={classes.tags}>
      <Tag {...ENTRY_STATUSES[entry.status]} />
      {isReserve && <Tag label="Reserve" />}
      {entry.hasGenderMismatch && isEntryActive(entry) && <Tag label="Gender mismatch" tone="warning" />}
    </span>
  );
}

export function EntryTags({ entry }: EntryProps) {
  return (
    <span className={classes.tags}>
      <CategoryTag name={entry.categoryName} discipline={entry.discipline} />
      {entry.seed && <Tag label={`Seed ${entry.seed}`} />}
      <EntryStatusTags entry={entry} />
    </span>
  );
}

export function PaidCheckbox({ entry, label }: EntryProps & { label?: string }) {
  const setPaidMark = useSetPaidMarkMutation();
  const [pendingValue, setPendingValue] = useState<boolean | null>(null);

  function savePaidMark(isPaid: boolean) {
    setPendingValue(isPaid);
    setPaidMark.mutate(
      { params: { path: { entryId: entry.id } }, body: { isPaid } },
      { onSettled: () => setPendingValue(null) },
    );
  }

  return (
    <RowCheckbox
      aria-label={`Paid: ${formatEntryName(entry)}`}
      label={label}
      checked={pendingValue ?? entry.isPaid}
      onChange={(event) => savePaidMark(event.currentTarget.checked)}
    />
  );
}
