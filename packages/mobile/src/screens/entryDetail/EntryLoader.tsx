import { type EntryDetailResponse, hasErrorStatus } from '@featherline/shared';
import type { ReactNode } from 'react';

import { Column, EmptyState, ListSkeleton, QueryFallback, Screen, ScrollContent, SignInGate } from '@/components/ui';
import { useEntryQuery } from '@/queries/entries';

interface EntryLoaderProps {
  entryId: string;
  /** The header of the signed-out, loading and error states. */
  header: ReactNode;
  /** Returns a whole `Screen`. */
  children: (entry: EntryDetailResponse) => ReactNode;
}

export function EntryLoader({ entryId, header, children }: EntryLoaderProps) {
  const entryQuery = useEntryQuery(entryId);
  const isUnavailable = hasErrorStatus(entryQuery.error, 404);
  if (entryQuery.data && !isUnavailable) return children(entryQuery.data);

  return (
    <Screen header={header}>
      <SignInGate
        icon="document"
        title="See this entry"
        message="Sign in with the address that entered or was invited."
      >
        <ScrollContent>
          {isUnavailable ? (
            <EmptyState
              icon="document"
              tone="neutral"
              title="This entry isn’t available"
              message="The invite may have been cancelled, or sent to another email address."
            />
          ) : (
            <QueryFallback query={entryQuery} skeleton={<EntrySkeleton />} errorTitle="Couldn’t load this entry" />
          )}
        </ScrollContent>
      </SignInGate>
    </Screen>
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
