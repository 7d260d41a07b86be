import type { EntryDetailResponse } from '@featherline/shared';
import type { ReactNode } from 'react';

import { Column, EmptyState, ListSkeleton, ScreenLoader } from '@/components/ui';
import { useEntryQuery } from '@/queries/entries';

interface EntryLoaderProps {
  entryId: string;
  header: ReactNode;
  children: (entry: EntryDetailResponse) => ReactNode;
}

export function EntryLoader({ entryId, ...loaderProps }: EntryLoaderProps) {
  return (
    <ScreenLoader
      query={useEntryQuery(entryId)}
      skeleton={<EntrySkeleton />}
      errorTitle="Couldn’t load this entry"
      signInPrompt={{
        icon: 'document',
        title: 'See this entry',
        message: 'Sign in with the address that entered or was invited.',
      }}
      notFoundState={
        <EmptyState
          icon="document"
          tone="neutral"
          title="This entry isn’t available"
          message="The invite may have been cancelled, or sent to another email address."
        />
      }
      {...loaderProps}
    />
  );
}

function EntrySkeleton() {
  return (
    <Column gap="lg">
      <ListSkeleton rowCount={1} />
      <ListSkeleton rowCount={1} leading="tile" />
      <ListSkeleton rowCount={2} />
    </Column>
  );
}
