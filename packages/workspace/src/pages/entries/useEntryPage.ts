import { useState } from 'react';

import { useManagedEvent } from '@/hooks/useManagedEvent';
import { type EntryQuery, useEntriesQuery } from '@/queries/entries';

const PAGE_SIZE = 100;

export type EntryPagination = ReturnType<typeof useEntryPage>['pagination'];

/** Loads one page at a time, so that neither rendering nor a refetch grows with the event. */
export function useEntryPage(filters: EntryQuery) {
  const filterKey = JSON.stringify(filters);
  const [state, setState] = useState<{ filterKey: string; cursors: string[] }>({ filterKey, cursors: [] });
  if (state.filterKey !== filterKey) setState({ filterKey, cursors: [] });

  const { cursors } = state;
  const entriesQuery = useEntriesQuery(useManagedEvent().id, { ...filters, cursor: cursors.at(-1), limit: PAGE_SIZE });
  const nextCursor = entriesQuery.isPlaceholderData ? null : entriesQuery.data?.nextCursor;

  function showPage(pageCursors: string[]) {
    setState({ filterKey, cursors: pageCursors });
    window.scrollTo(0, 0);
  }

  const pagination = {
    offset: cursors.length * PAGE_SIZE,
    showPreviousPage: cursors.length > 0 ? () => showPage(cursors.slice(0, -1)) : undefined,
    showNextPage: nextCursor ? () => showPage([...cursors, nextCursor]) : undefined,
  };
  return { entriesQuery, pagination, pageKey: `${filterKey}:${cursors.length}` };
}
