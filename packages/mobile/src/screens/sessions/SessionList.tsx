import { flattenPages, type Page, type SessionListItem } from '@featherline/shared';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { CardList, Column, QueryState } from '@/components/ui';
import type { DetailSelection } from '@/hooks/useDetailSelection';

import { SessionCard, SessionCardSkeleton } from './SessionCard';
import { groupByPeriod } from './sessionGroups';

interface SessionListProps extends DetailSelection {
  query: UseInfiniteQueryResult<{ pages: Page<SessionListItem>[] }, unknown>;
  isSortedByDistance?: boolean;
  /** Shown above a list that has sessions. */
  header?: ReactNode;
  emptyState: ReactNode;
}

export function SessionList({ query, isSortedByDistance, header, emptyState, selectedId, onOpen }: SessionListProps) {
  const sessions = flattenPages(query.data);
  const skeleton = (
    <Column gap="md">
      <SessionCardSkeleton />
      <SessionCardSkeleton />
      <SessionCardSkeleton />
    </Column>
  );

  return (
    <QueryState query={query} skeleton={skeleton} errorTitle="Couldn’t load sessions">
      {() => (
        <CardList
          hasSeparateCards
          query={query}
          header={sessions.length > 0 && header}
          sections={isSortedByDistance ? [{ title: 'Closest first', items: sessions }] : groupByPeriod(sessions)}
          renderItem={(session) => (
            <SessionCard
              session={session}
              isSelected={session.id === selectedId}
              showsDate={isSortedByDistance}
              onOpen={onOpen}
            />
          )}
          emptyState={emptyState}
        />
      )}
    </QueryState>
  );
}
