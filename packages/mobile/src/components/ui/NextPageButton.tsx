import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import { Button } from './Button';

/** For a paged list inside other content. A `CardList` loads its next page by itself. */
export function NextPageButton({ query, label }: { query: UseInfiniteQueryResult<unknown, unknown>; label: string }) {
  if (!query.hasNextPage) return null;

  return (
    <Button
      variant="secondary"
      label={query.isFetchNextPageError ? 'Retry' : label}
      isBusy={query.isFetchingNextPage}
      onPress={query.fetchNextPage}
    />
  );
}
