import { Button } from '@mantine/core';

interface LoadMoreButtonProps {
  query: {
    hasNextPage: boolean;
    isFetchingNextPage: boolean;
    isFetchNextPageError: boolean;
    fetchNextPage: () => unknown;
  };
}

export function LoadMoreButton({ query }: LoadMoreButtonProps) {
  if (!query.hasNextPage) return null;

  return (
    <Button variant="light" mx="auto" loading={query.isFetchingNextPage} onClick={() => query.fetchNextPage()}>
      {query.isFetchNextPageError ? 'Couldn’t load more. Retry' : 'Show more'}
    </Button>
  );
}
