import { flattenPages, type Page, type PlayerResponse } from '@featherline/shared';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { EmptyState, ListSkeleton, NextPageButton, QueryState, RowGroup, SearchField } from '@/components/ui';
import { useSearchText } from '@/hooks/useSearchText';
import { usePlayerSearchQuery } from '@/queries/players';

interface PlayerPickerProps {
  /** Shown until the user types. */
  suggestions: ReactNode;
  /** Usually `PlayerSearchResults`, or `PlayerResults` for another source of players. */
  renderResults: (query: string) => ReactNode;
  placeholder?: string;
  autoFocus?: boolean;
}

/** A search field above suggested or matching players. Place it in a `ScrollContent`. */
export function PlayerPicker({
  suggestions,
  renderResults,
  placeholder = 'Search by name or club',
  autoFocus,
}: PlayerPickerProps) {
  const { searchText, setSearchText, query } = useSearchText();
  return (
    <>
      <SearchField
        isOutlined
        placeholder={placeholder}
        autoFocus={autoFocus}
        value={searchText}
        onChange={setSearchText}
      />
      {query ? renderResults(query) : suggestions}
    </>
  );
}

interface PlayerResultsProps<Item> {
  query: UseInfiniteQueryResult<{ pages: Page<Item>[] }, unknown>;
  /** Returns a `PlayerRow` with a `key`. */
  renderRow: (item: Item) => ReactNode;
}

export function PlayerResults<Item>({ query, renderRow }: PlayerResultsProps<Item>) {
  return (
    <QueryState isInline query={query} skeleton={<ListSkeleton rowCount={3} />} errorTitle="Couldn’t load players">
      {(data) => {
        const items = flattenPages(data);
        if (items.length === 0) {
          return (
            <EmptyState icon="search" title="No players found" message="Check the spelling, or try part of the name." />
          );
        }
        return (
          <>
            <RowGroup>{items.map(renderRow)}</RowGroup>
            <NextPageButton query={query} label="Show more players" />
          </>
        );
      }}
    </QueryState>
  );
}

export function PlayerSearchResults({
  query,
  renderRow,
}: { query: string } & Pick<PlayerResultsProps<PlayerResponse>, 'renderRow'>) {
  return <PlayerResults query={usePlayerSearchQuery(query)} renderRow={renderRow} />;
}
