import { flattenPages, type Page } from '@featherline/shared';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { LoadMoreButton } from './LoadMoreButton';
import { QueryState } from './QueryState';
import { RowList, RowListSkeleton } from './RowList';

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<{ pages: Page<Item>[] }, unknown>;
  errorTitle: string;
  emptyState?: ReactNode;
  renderItem: (item: Item) => ReactNode;
}

/** A `RowList` for an infinite query, with each of its states. */
export function PagedList<Item>({ query, errorTitle, emptyState, renderItem }: PagedListProps<Item>) {
  const items = flattenPages(query.data);

  return (
    <>
      <QueryState query={query} errorTitle={errorTitle} skeleton={<RowListSkeleton />}>
        {() => (items.length === 0 ? emptyState : <RowList>{items.map(renderItem)}</RowList>)}
      </QueryState>
      <LoadMoreButton query={query} />
    </>
  );
}
