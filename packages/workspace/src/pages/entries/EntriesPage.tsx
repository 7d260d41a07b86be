import type { CategoryResponse } from '@featherline/shared';
import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiAccountMultipleOutline, mdiMagnify, mdiPlus, mdiShapeOutline, mdiTrayArrowUp } from '@mdi/js';
import { Link, useSearchParams } from 'react-router';

import { AddEntryDialog } from '@/components/entries/AddEntryDialog';
import { ExportMenu } from '@/components/events/ExportMenu';
import { EmptyState, Icon, Page, QueryState, RowListSkeleton } from '@/components/ui';
import { useManagedEvent } from '@/hooks/useManagedEvent';
import { useSearchParameter, useUpdateSearchParameters } from '@/hooks/useSearchParameter';

import { EntryDrawer } from './detail/EntryDrawer';
import { EntryFilterBar } from './EntryFilterBar';
import { CLEARED_FILTERS, parseEntryFilters } from './entryFilters';
import { EntryList } from './table/EntryList';
import { EntryListFooter } from './table/EntryListFooter';
import { useEntryPage } from './useEntryPage';

export function EntriesPage() {
  const event = useManagedEvent();
  const [entryId, setEntryId] = useSearchParameter('entry');
  const [categoryId] = useSearchParameter('category');
  const category = event.categories.find(({ id }) => id === categoryId) ?? event.categories[0];

  return (
    <Page title="Entries" caption={event.name} actions={category && <EntriesActions category={category} />}>
      {category ? <FilteredEntries /> : <NoCategoriesState />}
      {entryId && <EntryDrawer entryId={entryId} onClose={() => setEntryId(null)} />}
    </Page>
  );
}

function EntriesActions({ category }: { category: CategoryResponse }) {
  const [isDialogOpen, dialog] = useDisclosure();

  return (
    <>
      <Button component={Link} to="import" variant="light" leftSection={<Icon path={mdiTrayArrowUp} />}>
        Import
      </Button>
      <ExportMenu />
      <Button leftSection={<Icon path={mdiPlus} />} onClick={dialog.open}>
        Add entries
      </Button>
      {isDialogOpen && <AddEntryDialog initialCategory={category} onClose={dialog.close} />}
    </>
  );
}

function FilteredEntries() {
  const [searchParameters] = useSearchParams();
  const filters = parseEntryFilters(searchParameters, useManagedEvent().categories);
  const { entriesQuery, pagination, pageKey } = useEntryPage(filters);
  const isFiltered = Object.keys(CLEARED_FILTERS).some((name) => searchParameters.has(name));
  const emptyState = isFiltered ? <NoMatchesState /> : <NoEntriesState />;

  return (
    <>
      <EntryFilterBar filters={filters} statusCounts={entriesQuery.data?.totals.statusCounts} />
      <QueryState
        query={entriesQuery}
        errorTitle="Couldn’t load the entries"
        skeleton={<RowListSkeleton rowCount={8} />}
      >
        {({ items, totals }) => (
          <>
            {items.length > 0 ? (
              <EntryList entries={items} pageKey={pageKey} isStale={entriesQuery.isPlaceholderData} />
            ) : (
              emptyState
            )}
            {totals.entryCount > 0 && <EntryListFooter rowCount={items.length} totals={totals} {...pagination} />}
          </>
        )}
      </QueryState>
    </>
  );
}

function NoCategoriesState() {
  return (
    <EmptyState
      icon={mdiShapeOutline}
      title="Add a category first"
      message="Every entry belongs to a category, such as men’s singles."
      action={
        <Button component={Link} to="../categories">
          Add categories
        </Button>
      }
    />
  );
}

function NoEntriesState() {
  return (
    <EmptyState
      icon={mdiAccountMultipleOutline}
      title="No entries yet"
      message="Entries from the app appear here as they arrive. Already have a list?"
      action={
        <Button component={Link} to="import" variant="light">
          Import a spreadsheet
        </Button>
      }
    />
  );
}

function NoMatchesState() {
  const updateSearchParameters = useUpdateSearchParameters();

  return (
    <EmptyState
      icon={mdiMagnify}
      title="No entries match"
      message="Try another spelling or fewer filters."
      action={
        <Button variant="light" onClick={() => updateSearchParameters(CLEARED_FILTERS)}>
          Clear filters
        </Button>
      }
    />
  );
}
